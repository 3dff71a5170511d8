package pdf

import (
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestLayOutMarkdown_RendersText(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct{ source, expectedText string }{
		"emphasis":           {"A **bold**, *slanted* and ~~old~~ `word`.", "A bold, slanted and old word."},
		"ordered list":       {"9. Nine\n10. Ten\n    - Nested", "9.Nine 10.Ten •Nested"},
		"code block":         {"```\n**literal**\n```", "**literal**"},
		"inline HTML":        {"A <b>tag</b> stays.", "A <b>tag</b> stays."},
		"HTML block":         {"<script>\nalert(1)\n</script>", "<script> alert(1) </script>"},
		"PDF syntax":         {`) Tj ET \\ ( {nb}`, `) Tj ET \ ( {nb}`},
		"accents":            {"€12 in Côte d’Ivoire, Łódź, Şanlıurfa, Одеса", "€12 in Côte d’Ivoire, Łódź, Şanlıurfa, Одеса"},
		"decomposed accent":  {"Cre\u0300me", "Crème"},
		"emoji":              {"Good🌾👩🏽\u200d🌾🇫🇷\ufe0f harvest", "Good harvest"},
		"missing letters":    {"Wheat 小麦 𠀀", "Wheat □□ □"},
		"control characters": {"A\x07\u00ad\u202eB\tC", "AB C"},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Contains(t, newFixture(testCase.source, 0).renderText(t), testCase.expectedText)
		})
	}
}

func TestLayOutMarkdown_LinksOnlyWebAndEmailAddresses(t *testing.T) {
	t.Parallel()
	source := "[Web](https://example.com/ä?a=1&amp;b=2) desk@example.com [script](javascript:alert) " +
		"[file](file:///report.pdf) ![image](https://example.com/chart.png)"

	var linkURLs []string
	for _, match := range regexp.MustCompile(`/URI \((.*?)\)`).FindAllSubmatch(newFixture(source, 0).renderDocument(t), -1) {
		linkURLs = append(linkURLs, string(match[1]))
	}

	assert.Equal(t, []string{"https://example.com/%C3%A4?a=1&b=2", "mailto:desk@example.com"}, linkURLs)
}

func TestLayOutTable_RepeatsHeaderAfterPageBreak(t *testing.T) {
	t.Parallel()
	pages := newFixture("| Origin |\n|---|\n"+strings.Repeat("| France |\n", 50), 0).renderPages(t)

	require.Len(t, pages, 2)
	assert.Contains(t, pages[1].JoinText(), "Overview, continued Origin France")
}

func TestLayOutTable_ContinuesWideTableWithFirstColumn(t *testing.T) {
	t.Parallel()
	text := newFixture("|A|B|C|D|E|F|G|H|I|J|\n"+strings.Repeat("|-", 10)+"|\n|0|1|2|3|4|5|6|7|8|9|", 0).renderText(t)

	assert.Contains(t, text, "ABCDEFGH 01234567 AIJ 089")
}

func TestLayOutTable_AcceptsRowsWithMissingOrExtraCells(t *testing.T) {
	t.Parallel()
	assert.Contains(t, newFixture("|A|B|\n|-|-|\n|1|\n|2|3|4|", 0).renderText(t), "AB 1 23")
}
