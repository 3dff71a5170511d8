package httpapi_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sheaf/server/internal/calendar"
	"sheaf/server/internal/httpapi/apitest"
	"sheaf/server/internal/market/markettest"
	"sheaf/server/internal/oapi"
)

func TestForecast_HasSubmittedAndDerivedFields(t *testing.T) {
	f := newMarketFixture(t)
	input := newWheatForecast(0, 200)
	input.Horizons, input.AnalystNote = []int{12}, new("Exports beat expectations.")
	input.Path[3].P50, input.Path[11].P50 = 197.3, 202.5

	id := f.publishForecast(input)

	expected := oapi.Forecast{
		ID: id, CommodityCode: "WHEAT", AsOf: apitest.StartTime, AsOfDate: marketToday,
		LastPrice: 200, LastPriceDate: marketToday, PathChangePct: -1.4, History: []oapi.PricePoint{},
		Horizons: input.Horizons, Path: input.Path, Bands: input.Bands, Drivers: input.Drivers, AnalystNote: input.AnalystNote,
		HorizonPoints: []oapi.HorizonPoint{
			{HorizonWeeks: 12, Date: marketToday.AddWeeks(12), P10: 180, P25: 190, P50: 202.5, P75: 215, P90: 230, ChangePct: 1.3},
		},
	}
	assert.Equal(t, expected, f.getLatestForecast())
	assert.Equal(t, expected, f.getForecast(id))
}

func TestForecast_SortsSubmittedLists(t *testing.T) {
	f := newMarketFixture(t)
	input, expected := newWheatForecast(0, 200), newWheatForecast(0, 200)
	input.Horizons = []int{26, 4, 12, 4}
	slices.Reverse(input.Path)
	slices.Reverse(input.Bands[:10])

	forecast := f.getForecast(f.publishForecast(input))

	assert.Equal(t, []any{expected.Horizons, expected.Path, expected.Bands}, []any{forecast.Horizons, forecast.Path, forecast.Bands})
}

func TestForecast_AsOfDateIsInSubmittedOffset(t *testing.T) {
	f := newMarketFixture(t)
	for _, timestamp := range []string{"2026-03-29T00:30:00+13:00", "2026-03-29T23:30:00-07:00"} {
		asOf, err := time.Parse(time.RFC3339, timestamp)
		require.NoError(t, err)

		forecast := f.getForecast(f.publishForecast(markettest.NewForecast("WHEAT", asOf, 200)))

		assert.Equal(t, "2026-03-29", forecast.AsOfDate.String())
		assert.Equal(t, asOf.UTC(), forecast.AsOf)
	}
}

func TestForecastHistory_Has104WeeklyPointsUpToAsOf(t *testing.T) {
	f := newMarketFixture(t)
	f.publishPrices(markettest.NewPrices(marketToday.AddDays(-1000), marketToday, 1, getConstantPrice)...)

	history := f.getForecast(f.publishForecast(newWheatForecast(-5, 200))).History

	lastSunday := marketToday.AddDays(-8)
	expected := markettest.NewPrices(lastSunday.AddWeeks(-102), lastSunday, 7, getConstantPrice)
	assert.Equal(t, append(expected, newPricePoint(-5, 200)), history)
}

func TestForecastHistory_IsFixedAtPublication(t *testing.T) {
	f := newMarketFixture(t)
	f.publishPrices(newPricePoint(-7, 199))
	f.publishForecast(newWheatForecast(0, 200))

	f.publishPrices(newPricePoint(-7, 150), newPricePoint(0, 151))

	assert.Equal(t, []oapi.PricePoint{newPricePoint(-7, 199)}, f.getLatestForecast().History)
}

func TestForecastHistory_SubmittedHistoryStaysOnItsForecast(t *testing.T) {
	f := newMarketFixture(t)
	f.publishPrices(newPricePoint(-14, 180))
	input := newWheatForecast(0, 200)
	input.History = &[]oapi.PricePoint{newPricePoint(-3, 199), newPricePoint(-4, 198), newPricePoint(-800, 197)}

	f.publishForecast(input)

	assert.Equal(t, []oapi.PricePoint{newPricePoint(-3, 199)}, f.getLatestForecast().History)
	assert.Equal(t, []oapi.PricePoint{newPricePoint(-14, 180)}, f.listPrices())
}

func TestForecast_LastPriceDate(t *testing.T) {
	f := newMarketFixture(t)
	f.publishPrices(newPricePoint(-58, 200))
	tests := []struct {
		name          string
		lastPrice     float64
		submittedDate *calendar.Date
		expected      calendar.Date
	}{
		{"is kept as submitted", 200, new(marketToday.AddDays(-3)), marketToday.AddDays(-3)},
		{"defaults to the date of an equal last observation", 200, nil, marketToday.AddDays(-58)},
		{"defaults to asOfDate otherwise", 205, nil, marketToday},
	}
	for _, test := range tests {
		input := newWheatForecast(0, 200)
		input.LastPrice, input.LastPriceDate = test.lastPrice, test.submittedDate

		assert.Equal(t, test.expected, f.getForecast(f.publishForecast(input)).LastPriceDate, test.name)
	}
}

func TestForecastRevision_ComparesSameTargetDates(t *testing.T) {
	f := newMarketFixture(t)
	previous := newWheatForecast(-5, 200)
	// Week 5 of the previous forecast is two days from week 4 of the current one.
	previous.Path[4].P50 = 208
	items := f.publishForecasts(previous, newWheatForecast(0, 210))

	assert.Equal(t, &oapi.Revision{
		PreviousForecastID: items[0].ID,
		PreviousAsOfDate:   marketToday.AddDays(-5),
		PreviousPath:       previous.Path,
		DriverChanges:      []oapi.DriverChange{},
		Changes: []oapi.MedianChange{
			{HorizonWeeks: 4, Date: marketToday.AddWeeks(4), PreviousP50: 208, P50: 210, ChangePct: 1},
			{HorizonWeeks: 12, Date: marketToday.AddWeeks(12), PreviousP50: 200, P50: 210, ChangePct: 5},
		},
	}, f.getLatestForecast().Revision)
}

func TestForecastRevision_ListsDriverChanges(t *testing.T) {
	f := newMarketFixture(t)
	current := newWheatForecast(0, 200)
	current.Drivers[0].Name, current.Drivers[2].Contribution = "Freight", -0.5

	f.publishForecasts(newWheatForecast(-7, 200), current)

	assert.Equal(t, []oapi.DriverChange{
		{Name: "Freight", Kind: "added", Contribution: new(0.4)},
		{Name: "Stocks", Kind: "changed", PreviousContribution: new(-0.3), Contribution: new(-0.5)},
		{Name: "Export demand", Kind: "removed", PreviousContribution: new(0.4)},
	}, f.getLatestForecast().Revision.DriverChanges)
}

func TestForecastRevision_SkipsSameDateAndWithdrawnForecasts(t *testing.T) {
	f := newMarketFixture(t)
	sameDate := markettest.NewForecast("WHEAT", apitest.StartTime.Add(-time.Hour), 205)
	items := f.publishForecasts(newWheatForecast(-14, 200), newWheatForecast(-7, 200), sameDate, newWheatForecast(0, 210))
	require.Equal(t, items[1].ID, f.getLatestForecast().Revision.PreviousForecastID)

	f.withdrawForecast(items[1].ID)

	assert.Equal(t, items[0].ID, f.getLatestForecast().Revision.PreviousForecastID)
}

func TestGetForecast_SupersededForecastHasActuals(t *testing.T) {
	f := newMarketFixture(t)
	f.publishPrices(newPricePoint(-21, 200), newPricePoint(-17, 204), newPricePoint(-7, 208), newPricePoint(-3, 212))
	items := f.publishForecasts(newWheatForecast(-21, 200), newWheatForecast(0, 210))

	assert.Equal(t, &[]oapi.PricePoint{newPricePoint(-14, 204), newPricePoint(-7, 208)}, f.getForecast(items[0].ID).Actuals)
}

func TestGetForecast_RequiresEntitlement(t *testing.T) {
	f := newMarketFixture(t)
	id := f.publishForecast(markettest.NewForecast("CORN", apitest.StartTime, 200))

	f.client.Get("/forecasts/"+id.String()).RequireError(http.StatusForbidden, oapi.ErrorCodeNotEntitled)
}
