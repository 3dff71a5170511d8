package pdf

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/require"

	"sheaf/server/internal/calendar"
	"sheaf/server/internal/market/markettest"
	"sheaf/server/internal/oapi"
	"sheaf/server/internal/pdf/pdftest"
)

var weekStart = calendar.NewDate(2026, 12, 28)

type fixture struct {
	briefing    oapi.Briefing
	sections    []oapi.BriefingSection
	news        []oapi.NewsItem
	commodities map[string]oapi.Commodity
}

// newFixture returns a briefing whose sections have the codes C0, C1 and so on.
func newFixture(generalOverview string, sectionCount int) *fixture {
	f := &fixture{
		briefing:    oapi.Briefing{WeekStart: weekStart, IsoYear: 2026, IsoWeek: 53, PublishedAt: weekStart.Time(), GeneralOverview: generalOverview},
		commodities: map[string]oapi.Commodity{},
	}
	for index := range sectionCount {
		code := fmt.Sprintf("C%d", index)
		f.commodities[code] = oapi.Commodity{Name: fmt.Sprintf("Market %d", index), Currency: "EUR", Unit: oapi.UnitN100Kg, PriceDecimals: 2}
		f.sections = append(f.sections, oapi.BriefingSection{
			CommodityCode: code, Overview: "Prices are firm.", ForecastSummary: "A rise is expected.", Forecast: newForecast(),
		})
	}
	return f
}

func newForecast() *oapi.Forecast {
	input := markettest.NewForecast("C0", weekStart.Time(), 197.5)
	return &oapi.Forecast{
		AsOfDate: weekStart, LastPriceDate: weekStart, LastPrice: input.LastPrice, PathChangePct: -1.3,
		Path: input.Path, Bands: input.Bands, Drivers: input.Drivers,
		History: markettest.NewPrices(weekStart.AddWeeks(-104), weekStart, 7, func(calendar.Date) float64 { return 190 }),
		HorizonPoints: []oapi.HorizonPoint{
			{HorizonWeeks: 4, Date: weekStart.AddWeeks(4), P10: 177.5, P25: 187.5, P50: 197.5, P75: 212.5, P90: 227.5, ChangePct: -1.3},
		},
	}
}

func (f *fixture) renderDocument(t testing.TB) []byte {
	f.briefing.Sections, f.briefing.News = &f.sections, &f.news
	document, err := RenderBriefing(f.briefing, f.commodities)
	require.NoError(t, err)
	return document
}

func (f *fixture) renderPages(t *testing.T) []pdftest.Page {
	return pdftest.ExtractPages(t, f.renderDocument(t))
}

func (f *fixture) renderText(t *testing.T) string {
	return pdftest.ExtractText(t, f.renderDocument(t))
}
