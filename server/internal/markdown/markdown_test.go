package markdown_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"sheaf/server/internal/markdown"
)

func TestExtractFirstParagraph(t *testing.T) {
	for source, expectedText := range map[string]string{
		"# Title\n\nWheat is **firm**,\nsee [this](https://example.com).\n\nSecond.": "Wheat is firm, see this.",
		"- First item\n- Second item":                         "First item",
		"| A | B |\n|---|---|\n| 1 | 2 |\n\nAfter the table.": "After the table.",
		"![Chart](https://example.com/a.png)\n\nAfter it.":    "After it.",
		"<div>Raw <b>HTML</b></div>":                          "<div>Raw <b>HTML</b></div>",
		"S&amp;D at &#8364;5 \\* 2, `a\\*b`":                  "S&D at €5 * 2, a\\*b",
		"## Only a heading":                                   "",
	} {
		assert.Equal(t, expectedText, markdown.ExtractFirstParagraph([]byte(source)))
	}
}

func TestHasOversizedTable_AllowsExactlyMaxTableColumnCount(t *testing.T) {
	row := strings.Repeat("| cell ", markdown.MaxTableColumnCount) + "|"

	assert.False(t, markdown.HasOversizedTable("Text\n"+row+"\r\n"))
	assert.True(t, markdown.HasOversizedTable("Text\n"+row+" cell |\r\n"))
}
