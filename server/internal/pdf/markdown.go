package pdf

import (
	"cmp"
	"net/url"
	"strconv"
	"strings"

	"github.com/yuin/goldmark/ast"
	extensionast "github.com/yuin/goldmark/extension/ast"
	"github.com/yuin/goldmark/util"

	"sheaf/server/internal/markdown"
)

const (
	listIndent    = 15.0
	listMarkerGap = 5.0
	listItemGap   = 2.5
	quoteIndent   = 12.0
	quoteBarWidth = 2.5
	// Below minNestedWidth, lists and quotes are not indented any further.
	minNestedWidth = 300.0
)

var (
	italicFonts = map[fontName]fontName{fontRegular: fontItalic, fontSemiBold: fontSemiBoldItalic, fontBold: fontSemiBoldItalic}
	strongFonts = map[fontName]fontName{fontRegular: fontSemiBold, fontItalic: fontSemiBoldItalic}

	cellAlignments = map[extensionast.Alignment]alignment{extensionast.AlignCenter: alignCenter, extensionast.AlignRight: alignRight}
)

type markdownLayout struct {
	*canvas
	source []byte
}

func (c *canvas) layOutMarkdown(source string, width float64) []block {
	layout := markdownLayout{canvas: c, source: []byte(source)}
	return layout.layOutChildren(markdown.Parse(layout.source), width, paragraphGap)
}

func (m markdownLayout) layOutChildren(parent ast.Node, width, gap float64) []block {
	var blocks []block
	for child := parent.FirstChild(); child != nil; child = child.NextSibling() {
		gapBefore := gap
		if child.Kind() == ast.KindHeading || child.Kind() == extensionast.KindTable ||
			child.PreviousSibling() != nil && child.PreviousSibling().Kind() == extensionast.KindTable {
			gapBefore = 1.5 * paragraphGap
		}
		blocks = appendWithGap(blocks, gapBefore, m.layOutNode(child, width))
	}
	return blocks
}

func (m markdownLayout) layOutNode(node ast.Node, width float64) []block {
	switch node := node.(type) {
	case *ast.Paragraph, *ast.TextBlock:
		return m.layOutSpans(m.appendSpans(nil, node, styleBody), width)
	case *ast.Heading:
		style := styleSubheading
		if node.Level > 2 {
			style = styleBody.withFont(fontBold)
		}
		return keepWithNext(m.layOutSpans(m.appendSpans(nil, node, style), width))
	case *ast.CodeBlock, *ast.FencedCodeBlock:
		return m.addQuoteBar(m.layOutText(string(node.Lines().Value(m.source)), styleTable, width-quoteIndent))
	case *ast.ThematicBreak:
		return []block{{height: paragraphGap, draw: func(x, y float64) { m.drawHairline(x, y+paragraphGap/2, width) }}}
	case *extensionast.Table:
		return m.layOutTable(m.convertTable(node), width)
	case *ast.Blockquote:
		if width > minNestedWidth {
			return m.addQuoteBar(m.layOutChildren(node, width-quoteIndent, paragraphGap))
		}
	case *ast.List:
		if width > minNestedWidth {
			return m.layOutList(node, width)
		}
	}
	return m.layOutChildren(node, width, listItemGap)
}

func (m markdownLayout) addQuoteBar(content []block) []block {
	blocks := indentBlocks(content, quoteIndent)
	for index, line := range blocks {
		blocks[index] = addUnderlay(line, func(x, y float64) { m.fillRectangle(x, y, quoteBarWidth, line.height, 0, colorBorder) })
	}
	return blocks
}

func (m markdownLayout) layOutList(list *ast.List, width float64) []block {
	markerStyle := styleBody.withFont(fontSemiBold).withColor(colorPrimary)
	indent := max(listIndent, m.measureText(formatListMarker(list, list.ChildCount()-1), markerStyle)+listMarkerGap)
	var blocks []block
	for itemIndex, item := 0, list.FirstChild(); item != nil; itemIndex, item = itemIndex+1, item.NextSibling() {
		itemBlocks := indentBlocks(m.layOutChildren(item, width-indent, listItemGap), indent)
		itemBlocks = decorateFirstBlock(itemBlocks, styleBody.lineHeight, func(x, y float64) {
			m.drawText(formatListMarker(list, itemIndex), markerStyle, x+indent-listMarkerGap, y+styleBody.lineHeight/2, alignRight)
		})
		blocks = appendWithGap(blocks, listItemGap, itemBlocks)
	}
	return blocks
}

func formatListMarker(list *ast.List, itemIndex int) string {
	if list.IsOrdered() {
		return strconv.Itoa(list.Start+itemIndex) + "."
	}
	return "•"
}

func (m markdownLayout) convertTable(node *extensionast.Table) table {
	var converted table
	for _, align := range node.Alignments {
		converted.alignments = append(converted.alignments, cellAlignments[align])
	}
	style := styleLabel
	for row := node.FirstChild(); row != nil; row = row.NextSibling() {
		var cells []cell
		for cellNode := row.FirstChild(); cellNode != nil; cellNode = cellNode.NextSibling() {
			cells = append(cells, m.appendSpans(nil, cellNode, style))
		}
		converted.rows, style = append(converted.rows, cells), styleTable
	}
	return converted
}

// appendSpans appends the inline content of node. An image contributes only its
// alternative text.
func (m markdownLayout) appendSpans(spans []span, node ast.Node, style textStyle) []span {
	switch node := node.(type) {
	case *ast.Emphasis:
		fonts := strongFonts
		if node.Level == 1 {
			fonts = italicFonts
		}
		style.font = cmp.Or(fonts[style.font], style.font)
	case *extensionast.Strikethrough:
		style.isStrikethrough = true
	case *ast.CodeSpan:
		style.color = colorTextSecondary
	case *ast.Link:
		style = applyLink(style, string(util.URLEscape(node.Destination, true)))
	case *ast.AutoLink:
		destination := string(util.URLEscape(node.URL(m.source), false))
		if node.AutoLinkType == ast.AutoLinkEmail {
			destination = "mailto:" + strings.TrimPrefix(destination, "mailto:")
		}
		style = applyLink(style, destination)
	}
	if text := markdown.GetLeafText(node, m.source); text != "" {
		spans = append(spans, span{text: text, style: style})
	}
	for child := node.FirstChild(); child != nil; child = child.NextSibling() {
		spans = m.appendSpans(spans, child, style)
	}
	return spans
}

// applyLink leaves style unchanged unless destination is a web or email address.
func applyLink(style textStyle, destination string) textStyle {
	parsedURL, err := url.Parse(destination)
	if err == nil && (parsedURL.Scheme == "http" || parsedURL.Scheme == "https" || parsedURL.Scheme == "mailto") {
		style.linkURL, style.color, style.isUnderlined = destination, colorPrimary, true
	}
	return style
}
