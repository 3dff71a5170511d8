package pdf

import "slices"

// span is a piece of text in one style.
type span struct {
	text  string
	style textStyle
}

type glyph struct {
	character rune
	width     float64
	style     *textStyle
}

func (c *canvas) measureGlyphs(spans []span) []glyph {
	var glyphs []glyph
	for _, span := range spans {
		c.selectFont(span.style)
		for _, character := range c.replaceUnsupportedRunes(span.text, span.style.font) {
			glyphs = append(glyphs, glyph{character: character, width: c.GetStringWidth(string(character)), style: &span.style})
		}
	}
	return glyphs
}

func sumWidths(glyphs []glyph) (width float64) {
	for _, glyph := range glyphs {
		width += glyph.width
	}
	return width
}

// wrapGlyphs splits glyphs into lines of at most maxWidth, without trailing spaces.
func wrapGlyphs(glyphs []glyph, maxWidth float64) [][]glyph {
	var lines [][]glyph
	for len(glyphs) > 0 {
		line := glyphs[:findLineEnd(glyphs, maxWidth)]
		glyphs = glyphs[len(line):]
		for len(line) > 0 && (line[len(line)-1].character == ' ' || line[len(line)-1].character == '\n') {
			line = line[:len(line)-1]
		}
		lines = append(lines, line)
	}
	return lines
}

// findLineEnd returns the number of glyphs on the first line, at least 1. A word
// that is wider than maxWidth breaks between characters.
func findLineEnd(glyphs []glyph, maxWidth float64) int {
	var width float64
	var wordStartIndex int
	for index, glyph := range glyphs {
		width += glyph.width
		switch {
		case glyph.character == '\n':
			return index + 1
		case glyph.character == ' ':
			wordStartIndex = index + 1
		case width > maxWidth && wordStartIndex > 0:
			return wordStartIndex
		case width > maxWidth:
			return max(index, 1)
		}
	}
	return len(glyphs)
}

// drawLine aligns line within width, starting at x.
func (c *canvas) drawLine(line []glyph, x, centerY, width float64, align alignment) {
	x += (width - sumWidths(line)) * float64(align)
	var run []rune
	for index, glyph := range line {
		run = append(run, glyph.character)
		if index == len(line)-1 || *line[index+1].style != *glyph.style {
			x += c.drawText(string(run), *glyph.style, x, centerY, alignLeft)
			run = run[:0]
		}
	}
}

// layOutSpans returns one block per line. A page break leaves at least two lines
// on either side.
func (c *canvas) layOutSpans(spans []span, width float64) []block {
	lines := wrapGlyphs(c.measureGlyphs(spans), width)
	blocks := make([]block, len(lines))
	for index, line := range lines {
		height := spans[0].style.lineHeight
		blocks[index] = block{
			height:       height,
			keepWithNext: len(lines) > 1 && (index == 0 || index == len(lines)-2),
			draw:         func(x, y float64) { c.drawLine(line, x, y+height/2, width, alignLeft) },
		}
	}
	return blocks
}

func (c *canvas) layOutText(text string, style textStyle, width float64) []block {
	return c.layOutSpans([]span{{text: text, style: style}}, width)
}

// layOutChapter returns body under a bookmarked title, or nothing if body is empty.
func (c *canvas) layOutChapter(title string, body []block) []block {
	if len(body) == 0 {
		return nil
	}
	heading := keepWithNext(c.layOutBookmark(title), c.layOutText(title, styleHeading, contentWidth), newSpacer(paragraphGap))
	return slices.Concat(newSpacer(sectionGap), heading, c.addContinuationLabel(title, body))
}

// addContinuationLabel names title at the top of every further page of body.
func (c *canvas) addContinuationLabel(title string, body []block) []block {
	label := slices.Concat(c.layOutText(title+", continued", styleLabel, contentWidth), newSpacer(paragraphGap))
	for index := range body {
		body[index].continuationHeader = slices.Concat(label, body[index].continuationHeader)
	}
	return body
}

func (c *canvas) layOutBookmark(title string) []block {
	return []block{{draw: func(_, y float64) { c.Bookmark(c.replaceUnsupportedRunes(title, fontRegular), 0, y) }}}
}
