package pdf

// All lengths are in points, on an A4 page whose origin is the top left corner.
const (
	pageWidth    = 595.28
	pageHeight   = 841.89
	pageMargin   = 48.0
	contentWidth = pageWidth - 2*pageMargin

	hairlineWidth = 0.6
	paragraphGap  = 7.0
	sectionGap    = 24.0
)

// color is 0xRRGGBB.
type color int

func (c color) toRGB() (red, green, blue int) {
	return int(c >> 16), int(c >> 8 & 0xFF), int(c & 0xFF)
}

// The app's light palette.
const (
	colorHeaderStart       color = 0x1E3A18
	colorHeaderEnd         color = 0x33592A
	colorOnHeader          color = 0xFFFFFF
	colorOnHeaderSecondary color = 0xD8E8C4
	colorLogo              color = 0xEBC877
	colorPrimary           color = 0x3F7330
	colorBackground        color = 0xF5F8EC
	colorSurface           color = 0xFFFFFF
	colorTint              color = 0xEDF3DF
	colorBorder            color = 0xE0E9CB
	colorText              color = 0x1B2412
	colorTextSecondary     color = 0x58684A
)

// tone shows a direction by color and by arrow, so that it survives a gray print.
type tone struct {
	foreground, background color
	arrow                  string
}

var (
	toneUp      = tone{foreground: 0x1B7343, background: 0xE1F3E7, arrow: "↑"}
	toneDown    = tone{foreground: 0xB3382A, background: 0xFBE8E4, arrow: "↓"}
	toneNeutral = tone{foreground: colorTextSecondary, background: colorTint, arrow: "→"}
)

func (t tone) prependArrow(label string) string { return t.arrow + " " + label }

func selectTone(change float64) tone {
	switch {
	case change > 0:
		return toneUp
	case change < 0:
		return toneDown
	}
	return toneNeutral
}

type textStyle struct {
	font            fontName
	size            float64
	lineHeight      float64
	color           color
	isUnderlined    bool
	isStrikethrough bool
	linkURL         string
}

var (
	styleTitle      = textStyle{font: fontBold, size: 32, lineHeight: 38, color: colorOnHeader}
	styleMetric     = textStyle{font: fontBold, size: 22, lineHeight: 28, color: colorText}
	styleHeading    = textStyle{font: fontBold, size: 16, lineHeight: 21, color: colorText}
	styleSubheading = textStyle{font: fontBold, size: 12, lineHeight: 17, color: colorText}
	styleBody       = textStyle{font: fontRegular, size: 10, lineHeight: 15, color: colorText}
	styleTable      = textStyle{font: fontRegular, size: 9, lineHeight: 12.5, color: colorText}
	styleLabel      = textStyle{font: fontSemiBold, size: 8.5, lineHeight: 12.5, color: colorTextSecondary}
	styleCaption    = textStyle{font: fontRegular, size: 8.5, lineHeight: 12.5, color: colorTextSecondary}
	styleAxis       = textStyle{font: fontRegular, size: 8, lineHeight: 11, color: colorTextSecondary}
)

func (s textStyle) withColor(textColor color) textStyle {
	s.color = textColor
	return s
}

func (s textStyle) withFont(font fontName) textStyle {
	s.font = font
	return s
}
