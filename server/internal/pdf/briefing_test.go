package pdf

import (
	"bytes"
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sheaf/server/internal/calendar"
	"sheaf/server/internal/oapi"
)

func TestRenderBriefing_PutsDisclaimerAndPageNumberOnEveryPage(t *testing.T) {
	t.Parallel()
	pages := newFixture("Quiet trade.", 15).renderPages(t)

	require.Len(t, pages, 16)
	for index, page := range pages {
		assert.Contains(t, page.JoinText(), "Market analysis, not investment advice.")
		assert.Contains(t, page.JoinText(), fmt.Sprintf("Page %d of 16", index+1))
	}
}

func TestRenderBriefing_ShowsForecastFiguresOnCommodityPage(t *testing.T) {
	t.Parallel()
	var runTexts []string
	for _, run := range newFixture("", 1).renderPages(t)[1] {
		runTexts = append(runTexts, run.Text)
	}

	text := strings.Join(runTexts, "|")
	assert.Contains(t, text, "200.00| EUR/100 kg|Last price, 28 Dec|↓ −1.3%|in 4 weeks|Market 0")
	assert.Contains(t, text, "|170|180|190|200|210|220|230|Jul ’26|Sep|Nov|Jan ’27|Mar|May|")
	assert.Contains(t, text, "4 weeks|25 Jan 2027|197.50|187.50 – 212.50|177.50 – 227.50|↓ −1.3%")
	assert.Contains(t, text, "↑|+0.20|Energy costs|↓|−0.30|Stocks")
}

func TestRenderBriefing_ShowsDatesAndNews(t *testing.T) {
	t.Parallel()
	f := newFixture("", 2)
	f.briefing.Dates = []oapi.KeyDate{{Date: weekStart.AddDays(4), Label: "Crop report"}}
	f.news = []oapi.NewsItem{{
		Headline: "Ports reopen", Source: "Test Wire", PublishedAt: weekStart.Time(), URL: "https://example.com/a",
		CommodityCodes: []string{"C0", "C1"}, Assessment: oapi.AssessmentBearish, Rationale: "More supply.",
	}}

	text := f.renderText(t)

	assert.Contains(t, text, "Fri 1 Jan 2027Crop reportGeneral")
	assert.Contains(t, text, "↓ Bearish Ports reopen More supply. Test Wire · 28 Dec 2026 · Market 0, Market 1")
}

func TestRenderBriefing_OmitsEmptyChapters(t *testing.T) {
	t.Parallel()
	f := newFixture("", 1)
	f.sections[0].Forecast = nil

	pages := f.renderPages(t)

	require.Len(t, pages, 1)
	assert.Contains(t, pages[0].JoinText(), "A rise is expected. No chart is available for this week.")
	assert.NotRegexp(t, "Overview|4-week|Dates|News|Drivers", pages[0].JoinText())
}

func TestRenderBriefing_NamesCommodityOnContinuationPage(t *testing.T) {
	t.Parallel()
	f := newFixture("", 1)
	f.sections[0].Overview = strings.Repeat("A paragraph.\n\n", 25)

	lastPageText := f.renderPages(t)[2].JoinText()

	assert.Contains(t, lastPageText, "Market 0, continued Forecast A rise is expected.")
}

func TestRenderBriefing_IsDeterministic(t *testing.T) {
	t.Parallel()
	f := newFixture("*One* **two** [three](https://example.com)", 2)

	assert.True(t, bytes.Equal(f.renderDocument(t), f.renderDocument(t)), "two renderings differ")
}

func TestRenderBriefing_KeepsMaximalContentInsideMargins(t *testing.T) {
	t.Parallel()
	const marker = "Ж"
	f := newFixture(strings.Repeat(marker, 5000), 1)
	f.commodities["C0"] = oapi.Commodity{Name: strings.Repeat("W", 80), Benchmark: strings.Repeat(marker, 200), Currency: "USD", Unit: oapi.UnitShortTon, PriceDecimals: 4}
	f.sections[0].Overview = "| A | B |\n|---|---|\n| 1 | " + strings.Repeat(marker+" ", 5000) + "|\n\n" + strings.Repeat("> - ", 200) + marker
	f.sections[0].ForecastSummary = strings.Repeat(marker, 2000)
	f.sections[0].Forecast.Drivers = nil
	for range 30 {
		f.sections[0].Forecast.Drivers = append(f.sections[0].Forecast.Drivers, oapi.Driver{Name: strings.Repeat(marker, 80), Contribution: 1})
	}
	f.briefing.Dates = []oapi.KeyDate{{Date: weekStart, Label: strings.Repeat(marker, 200), CommodityCodes: []string{"C0"}}}
	f.news = []oapi.NewsItem{{Headline: strings.Repeat(marker, 300), Rationale: strings.Repeat(marker, 500)}}

	var markerCount int
	measuringCanvas := newCanvas()
	for _, page := range f.renderPages(t) {
		for _, run := range page {
			if strings.Contains(run.Text, marker) {
				markerCount += strings.Count(run.Text, marker)
				require.GreaterOrEqual(t, run.X, pageMargin)
				require.LessOrEqual(t, run.X+measuringCanvas.measureText(run.Text, styleCaption), pageWidth-pageMargin)
				require.Less(t, pageHeight-run.Y, contentBottom)
			}
		}
	}
	assert.Equal(t, 5000+200+5001+2000+30*80+200+300+500, markerCount)
}

func TestRenderBriefing_DrawsConstantForecastWithoutHistory(t *testing.T) {
	t.Parallel()
	f := newFixture("", 1)
	forecast, date := f.sections[0].Forecast, weekStart.AddWeeks(4)
	forecast.History, forecast.HorizonPoints = nil, nil
	forecast.Path = oapi.PathPoints{{Date: date, P50: 200}}
	forecast.Bands = oapi.BandPoints{{Date: date, P10: 200, P25: 200, P75: 200, P90: 200}}

	assert.Contains(t, f.renderText(t), "199.0 199.5 200.0 200.5 201.0")
}

func TestFormatWeekDates(t *testing.T) {
	assert.Equal(t, "4–10 January 2027", formatWeekDates(calendar.NewDate(2027, 1, 4)))
	assert.Equal(t, "30 March – 5 April 2026", formatWeekDates(calendar.NewDate(2026, 3, 30)))
	assert.Equal(t, "28 December 2026 – 3 January 2027", formatWeekDates(weekStart))
}

func BenchmarkRenderBriefing_15Commodities(b *testing.B) {
	f := newFixture("Quiet trade.", 15)
	for b.Loop() {
		b.ReportMetric(float64(len(f.renderDocument(b))), "bytes")
	}
}

func TestRenderBriefing_SummarizesFourWeeksWithoutThatHorizon(t *testing.T) {
	t.Parallel()
	f := newFixture("", 1)
	expectedText := f.renderPages(t)[0].JoinText()
	f.sections[0].Forecast.HorizonPoints[0].HorizonWeeks = 12

	assert.Equal(t, expectedText, f.renderPages(t)[0].JoinText())
}
