// Package markdown parses the markdown of briefings.
package markdown

import (
	"strings"

	"github.com/yuin/goldmark"
	"github.com/yuin/goldmark/ast"
	"github.com/yuin/goldmark/extension"
	"github.com/yuin/goldmark/parser"
	"github.com/yuin/goldmark/text"
	"github.com/yuin/goldmark/util"
)

// documentParser has goldmark's default parsers and priorities, except for the
// two that recognize HTML.
var documentParser = goldmark.New(
	goldmark.WithParser(parser.NewParser(
		parser.WithBlockParsers(
			util.Prioritized(parser.NewSetextHeadingParser(), 100),
			util.Prioritized(parser.NewThematicBreakParser(), 200),
			util.Prioritized(parser.NewListParser(), 300),
			util.Prioritized(parser.NewListItemParser(), 400),
			util.Prioritized(parser.NewCodeBlockParser(), 500),
			util.Prioritized(parser.NewATXHeadingParser(), 600),
			util.Prioritized(parser.NewFencedCodeBlockParser(), 700),
			util.Prioritized(parser.NewBlockquoteParser(), 800),
			util.Prioritized(parser.NewParagraphParser(), 1000),
		),
		parser.WithInlineParsers(
			util.Prioritized(parser.NewCodeSpanParser(), 100),
			util.Prioritized(parser.NewLinkParser(), 200),
			util.Prioritized(parser.NewAutoLinkParser(), 300),
			util.Prioritized(parser.NewEmphasisParser(), 500),
		),
		parser.WithParagraphTransformers(parser.DefaultParagraphTransformers()...),
	)),
	goldmark.WithExtensions(extension.Table, extension.Strikethrough, extension.Linkify),
).Parser()

// Parse returns the syntax tree of source. Raw HTML is parsed as text.
func Parse(source []byte) ast.Node {
	return documentParser.Parse(text.NewReader(source))
}

// GetLeafText returns the text of an inline node without that of its children.
// A soft line break is a space, and a hard line break is a newline.
func GetLeafText(node ast.Node, source []byte) string {
	switch node := node.(type) {
	case *ast.AutoLink:
		return string(node.Label(source))
	case *ast.Text:
		value := node.Value(source)
		if !node.IsRaw() {
			value = util.UnescapePunctuations(util.ResolveEntityNames(util.ResolveNumericReferences(value)))
		}
		switch {
		case node.HardLineBreak():
			return string(value) + "\n"
		case node.SoftLineBreak():
			return string(value) + " "
		}
		return string(value)
	}
	return ""
}

// ExtractFirstParagraph returns the first paragraph or list item as plain text.
func ExtractFirstParagraph(source []byte) string {
	return findParagraphText(Parse(source), source)
}

func findParagraphText(node ast.Node, source []byte) string {
	if node.Kind() == ast.KindParagraph || node.Kind() == ast.KindTextBlock {
		var builder strings.Builder
		writePlainText(&builder, node, source)
		return strings.TrimSpace(builder.String())
	}
	for child := node.FirstChild(); child != nil; child = child.NextSibling() {
		if paragraphText := findParagraphText(child, source); paragraphText != "" {
			return paragraphText
		}
	}
	return ""
}

func writePlainText(builder *strings.Builder, node ast.Node, source []byte) {
	builder.WriteString(GetLeafText(node, source))
	for child := node.FirstChild(); child != nil; child = child.NextSibling() {
		if child.Kind() != ast.KindImage {
			writePlainText(builder, child, source)
		}
	}
}
