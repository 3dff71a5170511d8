package importer_test

import (
	"encoding/json"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sheaf/server/internal/importer"
	"sheaf/server/internal/oapi"
)

const briefingText = `---
week: 2026-W14
dates:
  - { date: 2026-04-02, label: Rates }
  - { date: 09.04.2026, label: Auction, commodity: Skimmed milk powder }
news: [3f2b8c1e-7a54-4d09-9b6e-0c1d2e3f4a5b]
---
For **all**.

## Wheat

Firm.

### Forecast
Up.

### Risks
Rain.

## MILK_POWDER
Flat.
`

func readBriefing(t *testing.T, text string) (*importer.Briefing, error) {
	return importer.ReadBriefing(writeFile(t, "briefing.md", text), importer.BriefingOptions{
		Commodities: []oapi.Commodity{{Code: "WHEAT", Name: "Wheat"}, {Code: "MILK_POWDER", Name: "Skimmed milk powder"}},
		FindNewsID:  uuid.Parse,
	})
}

func TestReadBriefing_SavedFormsGiveTheSameRequest(t *testing.T) {
	for name, text := range map[string]string{
		"clean":              briefingText,
		"BOM and CRLF":       "\uFEFF" + strings.ReplaceAll(briefingText, "\n", "\r\n"),
		"week as a date":     strings.Replace(briefingText, "2026-W14", "2026-03-30", 1),
		"underlined heading": strings.Replace(briefingText, "## Wheat", "Wheat\n-----", 1),
		"bold heading":       strings.Replace(briefingText, "## Wheat", "## **wheat** ##", 1),
	} {
		t.Run(name, func(t *testing.T) {
			briefing, err := readBriefing(t, text)
			require.NoError(t, err)
			body, err := json.Marshal(briefing.Input)
			require.NoError(t, err)
			assert.JSONEq(t, `{
				"weekStart": "2026-03-30", "overview": "For **all**.", "dates": [{"date": "2026-04-02", "label": "Rates"}],
				"newsIds": ["3f2b8c1e-7a54-4d09-9b6e-0c1d2e3f4a5b"],
				"sections": [
					{"commodityCode": "WHEAT", "overview": "Firm.\n\n### Risks\nRain.", "forecastSummary": "Up."},
					{"commodityCode": "MILK_POWDER", "overview": "Flat.", "forecastSummary": "", "dates": [{"date": "2026-04-09", "label": "Auction"}]}
				]}`, string(body))
		})
	}
}

func TestReadBriefing_RefusalsNameTheCause(t *testing.T) {
	for _, testCase := range []struct{ old, replacement, expectedMessage string }{
		{"---\nweek", "week", "must start with front matter"},
		{"week: 2026-W14\n", "", "lacks the week"},
		{"2026-W14", "12/2026", `line 2, value "12/2026": the week and each entry of dates need a day`},
		{"commodity:", "comodity:", "line 5: field comodity not found"},
		{"Skimmed milk powder", "Corn", `line 5: the commodity "Corn" has no section`},
		{"3f2b8c1e-", "", "line 6: invalid UUID"},
		{"## MILK_POWDER", "## Dairy", `line 20, value "## Dairy": a "##" heading must name a commodity`},
		{"## MILK_POWDER", "### MILK_POWDER", `start the section of a commodity with "## MILK_POWDER"`},
		{"## MILK_POWDER", "##MILK_POWDER", "is not a heading"},
		{"Rain.", "```", "is not a heading"},
		{"Rain.", "D\xFCrre", "--encoding windows-1252"},
	} {
		_, err := readBriefing(t, strings.Replace(briefingText, testCase.old, testCase.replacement, 1))
		assert.ErrorContains(t, err, testCase.expectedMessage)
	}
}

func TestReadBriefing_LocatesRequestFields(t *testing.T) {
	briefing, err := readBriefing(t, briefingText)
	require.NoError(t, err)

	for field, expectedLine := range map[string]int{
		"weekStart": 2, "sections[1].dates[0].label": 5, "newsIds[0]": 6,
		"briefing.sections[0].forecastSummary": 14, "sections[1].overview": 20,
	} {
		assert.Equal(t, expectedLine, briefing.Locate(field).Line, field)
	}
}
