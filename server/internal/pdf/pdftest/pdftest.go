// Package pdftest reads the text back from documents that package pdf renders.
package pdftest

import (
	"bytes"
	"compress/zlib"
	"io"
	"regexp"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"
)

var (
	pageStreamPattern = regexp.MustCompile(`(?s)/Type /Page\n.*?stream\n`)
	textPattern       = regexp.MustCompile(`(?s)BT (\S+) (\S+) Td \(((?:\\.|[^\\)])*)\) Tj ET`)
	stringUnescaper   = strings.NewReplacer(`\\`, `\`, `\(`, `(`, `\)`, `)`, `\r`, "\r")
)

// Run is a piece of text in one style. X and Y locate the start of its baseline,
// in points from the bottom left corner.
type Run struct {
	Text string
	X, Y float64
}

// Page holds runs in drawing order.
type Page []Run

// JoinText concatenates the runs, with a space where the baseline changes.
func (p Page) JoinText() string {
	var builder strings.Builder
	for index, run := range p {
		if index > 0 && run.Y != p[index-1].Y {
			builder.WriteString(" ")
		}
		builder.WriteString(run.Text)
	}
	return builder.String()
}

// ExtractText returns the text of all pages.
func ExtractText(t testing.TB, document []byte) string {
	t.Helper()
	var pageTexts []string
	for _, page := range ExtractPages(t, document) {
		pageTexts = append(pageTexts, page.JoinText())
	}
	return strings.Join(pageTexts, "\n")
}

// ExtractPages returns the pages of a complete document.
func ExtractPages(t testing.TB, document []byte) []Page {
	t.Helper()
	require.True(t, bytes.HasPrefix(document, []byte("%PDF-")), "document has no PDF header")
	require.True(t, bytes.HasSuffix(document, []byte("%%EOF\n")), "document has no end-of-file marker")
	var pages []Page
	for _, location := range pageStreamPattern.FindAllIndex(document, -1) {
		decompressor, err := zlib.NewReader(bytes.NewReader(document[location[1]:]))
		require.NoError(t, err)
		operators, err := io.ReadAll(decompressor)
		require.NoError(t, err)
		require.NotRegexp(t, `NaN|Inf`, string(operators), "a coordinate is not finite")
		pages = append(pages, parsePage(t, string(operators)))
	}
	return pages
}

func parsePage(t testing.TB, operators string) Page {
	t.Helper()
	decoder := unicode.UTF16(unicode.BigEndian, unicode.IgnoreBOM).NewDecoder()
	var page Page
	for _, match := range textPattern.FindAllStringSubmatch(operators, -1) {
		x, err := strconv.ParseFloat(match[1], 64)
		require.NoError(t, err)
		y, err := strconv.ParseFloat(match[2], 64)
		require.NoError(t, err)
		text, err := decoder.String(stringUnescaper.Replace(match[3]))
		require.NoError(t, err)
		page = append(page, Run{Text: text, X: x, Y: y})
	}
	return page
}
