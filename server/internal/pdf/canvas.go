package pdf

import (
	"codeberg.org/go-pdf/fpdf"
	"golang.org/x/image/font/sfnt"
)

const (
	pillHeight  = 16.0
	pillPadding = 7.0
)

// alignment is the fraction of the free width that lies left of a text.
type alignment float64

const (
	alignLeft   alignment = 0
	alignCenter alignment = 0.5
	alignRight  alignment = 1
)

type point = fpdf.PointType

// canvas adds styled drawing primitives to an fpdf document.
type canvas struct {
	*fpdf.Fpdf
	fonts map[fontName]*sfnt.Font
}

func newCanvas() *canvas {
	document := fpdf.New("P", "pt", "A4", "")
	document.SetAutoPageBreak(false, 0)
	document.SetLineCapStyle("round")
	document.SetLineJoinStyle("round")
	return &canvas{Fpdf: document, fonts: map[fontName]*sfnt.Font{}}
}

func (c *canvas) selectFont(style textStyle) {
	c.loadFont(style.font)
	var decorations string
	if style.isUnderlined {
		decorations += "U"
	}
	if style.isStrikethrough {
		decorations += "S"
	}
	c.SetFont(string(style.font), decorations, style.size)
}

// measureText returns the width of text, which has only supported characters.
func (c *canvas) measureText(text string, style textStyle) float64 {
	c.selectFont(style)
	return c.GetStringWidth(text)
}

// drawText draws one line that has only supported characters, vertically
// centered on centerY, and returns its width. Published text goes through
// layOutText instead.
func (c *canvas) drawText(text string, style textStyle, x, centerY float64, align alignment) float64 {
	width := c.measureText(text, style)
	x -= width * float64(align)
	// fpdf omits the text color if it equals the fill color that it last set,
	// which the end of a clip or transformation may have undone.
	c.SetFillColor(style.color.toRGB())
	c.SetTextColor(style.color.toRGB())
	c.Text(x, centerY+style.size*capHeightRatio/2, text)
	if style.linkURL != "" {
		c.LinkString(x, centerY-style.lineHeight/2, width, style.lineHeight, style.linkURL)
	}
	return width
}

func (c *canvas) setOpacity(opacity float64) {
	c.SetAlpha(opacity, "Normal")
}

func (c *canvas) fillRectangle(x, y, width, height, cornerRadius float64, fill color) {
	c.SetFillColor(fill.toRGB())
	c.RoundedRect(x, y, width, height, min(cornerRadius, width/2, height/2), "1234", "F")
}

func (c *canvas) fillCircle(center point, radius float64, fill color) {
	c.SetFillColor(fill.toRGB())
	c.Circle(center.X, center.Y, radius, "F")
}

// strokePolyline draws a single point as a dot.
func (c *canvas) strokePolyline(points []point, lineWidth float64, stroke color) {
	if len(points) == 1 {
		c.fillCircle(points[0], lineWidth, stroke)
		return
	}
	c.SetDrawColor(stroke.toRGB())
	c.SetLineWidth(lineWidth)
	c.MoveTo(points[0].XY())
	for _, vertex := range points[1:] {
		c.LineTo(vertex.XY())
	}
	c.DrawPath("D")
}

func (c *canvas) drawHairline(x, y, width float64) {
	c.strokePolyline([]point{{X: x, Y: y}, {X: x + width, Y: y}}, hairlineWidth, colorBorder)
}

// drawPill draws label with the arrow and colors of pillTone, ending at rightX.
func (c *canvas) drawPill(label string, pillTone tone, rightX, centerY float64) {
	width := c.measurePill(label, pillTone)
	c.fillRectangle(rightX-width, centerY-pillHeight/2, width, pillHeight, pillHeight/2, pillTone.background)
	c.drawText(pillTone.prependArrow(label), styleLabel.withColor(pillTone.foreground), rightX-pillPadding, centerY, alignRight)
}

func (c *canvas) measurePill(label string, pillTone tone) float64 {
	return c.measureText(pillTone.prependArrow(label), styleLabel) + 2*pillPadding
}
