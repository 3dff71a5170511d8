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

func TestCheckLimits_AllowsExactlyTheLimit(t *testing.T) {
	for _, testCase := range []struct {
		element         string
		maxCount        int
		expectedMessage string
	}{
		{"| cell ", 30, "more than 30 columns"},
		{"cell |", 30, "more than 30 columns"},
		{">", 20, "more than 20 levels"},
		{"- ", 20, "more than 20 levels"},
		{" 1. > ", 10, "more than 20 levels"},
		{"[a](", 2000, "more than 2000 emphasis and link delimiters"},
		{"**a_\n", 1000, "more than 2000 emphasis and link delimiters"},
	} {
		source := "Text\n" + strings.Repeat(testCase.element, testCase.maxCount)

		assert.NoError(t, markdown.CheckLimits(source+"\r\n"), testCase.element)
		assert.ErrorContains(t, markdown.CheckLimits(source+testCase.element+"\r\n"), testCase.expectedMessage)
	}
}

func TestCheckLimits_CountsDelimitersPerBlock(t *testing.T) {
	assert.NoError(t, markdown.CheckLimits(strings.Repeat("Wheat is **firm**.\r\n\r\n", 2000)))
}
