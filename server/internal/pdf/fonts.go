package pdf

import (
	"embed"
	"strings"
	"unicode"

	"golang.org/x/image/font/sfnt"
	"golang.org/x/text/unicode/norm"
)

//go:embed fonts/*.ttf
var fontFiles embed.FS

type fontName string

const (
	fontRegular        fontName = "Inter-Regular"
	fontItalic         fontName = "Inter-Italic"
	fontSemiBold       fontName = "Inter-SemiBold"
	fontSemiBoldItalic fontName = "Inter-SemiBoldItalic"
	fontBold           fontName = "Inter-Bold"
)

const (
	// capHeightRatio is the height of a capital in Inter, relative to the font size.
	capHeightRatio = 0.727
	// maxSupportedRune is the limit of fpdf's width table and text encoding.
	maxSupportedRune = 0xFFFD
	replacementRune  = '□'
	omittedRune      = -1
)

// loadFont embeds a font on its first use. On failure it sets the document's
// error and returns nil.
func (c *canvas) loadFont(name fontName) *sfnt.Font {
	if font, isLoaded := c.fonts[name]; isLoaded {
		return font
	}
	// ReadFile returns a copy, which fpdf modifies when it subsets the font.
	data, err := fontFiles.ReadFile("fonts/" + string(name) + ".ttf")
	if err == nil {
		c.AddUTF8FontFromBytes(string(name), "", data)
		c.fonts[name], err = sfnt.Parse(data)
	}
	c.SetError(err)
	return c.fonts[name]
}

// replaceUnsupportedRunes returns text with only characters that the font has.
// Control characters and missing emoji are omitted; a missing letter becomes
// replacementRune, so that the reader sees that something is missing.
func (c *canvas) replaceUnsupportedRunes(text string, name fontName) string {
	font := c.loadFont(name)
	if font == nil {
		return ""
	}
	var buffer sfnt.Buffer
	return strings.Map(func(character rune) rune {
		glyphIndex, err := font.GlyphIndex(&buffer, character)
		switch {
		case character == '\n':
			return character
		case character == '\t':
			return ' '
		case unicode.In(character, unicode.Cc, unicode.Cf, unicode.Me, unicode.Variation_Selector):
			return omittedRune
		case err == nil && glyphIndex != 0 && character <= maxSupportedRune:
			return character
		case unicode.IsSpace(character):
			return ' '
		case unicode.In(character, unicode.So, unicode.Sk, unicode.Mn):
			return omittedRune
		}
		return replacementRune
	}, norm.NFC.String(text))
}
