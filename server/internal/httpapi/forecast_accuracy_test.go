package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sheaf/server/internal/httpapi/apitest"
	"sheaf/server/internal/market/markettest"
	"sheaf/server/internal/oapi"
)

func (f *marketFixture) getAccuracy() oapi.ForecastAccuracy {
	return apitest.Decode[oapi.ForecastAccuracy](f.client.Get("/commodities/WHEAT/forecast-accuracy"))
}

func TestForecastAccuracy_IsEmptyWithoutForecasts(t *testing.T) {
	assert.Equal(t, oapi.ForecastAccuracy{CommodityCode: "WHEAT", Horizons: []oapi.HorizonAccuracy{}}, newMarketFixture(t).getAccuracy())
}

func TestForecastAccuracy_ScoresHorizonsThatHaveOutcomes(t *testing.T) {
	f := newMarketFixture(t)
	items := f.publishForecasts(newWheatForecast(-35, 210), newWheatForecast(-28, 250), newWheatForecast(-21, 200))
	require.Zero(t, f.getAccuracy().Horizons[0].OutcomeCount)

	f.publishPrices(newPricePoint(-10, 240), newPricePoint(0, 200))

	assert.Equal(t, []oapi.HorizonAccuracy{
		{
			HorizonWeeks: 4, OutcomeCount: 2, P10P90CoverageCount: 1, MapePct: new(18.8), NaiveMapePct: new(8.3),
			Outcomes: []oapi.ForecastOutcome{
				{
					ForecastID: items[0].ID, AsOfDate: marketToday.AddDays(-35), TargetDate: marketToday.AddDays(-7),
					P10: 190, P50: 210, P90: 240, Actual: 240, ErrorPct: -12.5, IsInsideP10P90: true,
				},
				{
					ForecastID: items[1].ID, AsOfDate: marketToday.AddDays(-28), TargetDate: marketToday,
					P10: 230, P50: 250, P90: 280, Actual: 200, ErrorPct: 25,
				},
			},
		},
		{HorizonWeeks: 12, Outcomes: []oapi.ForecastOutcome{}},
		{HorizonWeeks: 26, Outcomes: []oapi.ForecastOutcome{}},
	}, f.getAccuracy().Horizons)
}

func TestForecastAccuracy_UsesLastForecastOfWeekThatIsNotWithdrawn(t *testing.T) {
	f := newMarketFixture(t)
	f.publishPrices(newPricePoint(-10, 200), newPricePoint(0, 200))
	monday, wednesday, sunday := newWheatForecast(-35, 200), newWheatForecast(-33, 200), newWheatForecast(-29, 200)
	items := f.publishForecasts(sunday, wednesday, monday)

	for withdrawnCount, expected := range items {
		accuracy := f.getAccuracy()
		require.Equal(t, 1, accuracy.Horizons[0].OutcomeCount)
		assert.Equal(t, expected.ID, accuracy.Horizons[0].Outcomes[0].ForecastID)
		assert.Equal(t, withdrawnCount, accuracy.WithdrawnCount)

		f.withdrawForecast(expected.ID)
	}
}

func TestForecastAccuracy_CountsLateCorrectionAsBackfilled(t *testing.T) {
	f := newMarketFixture(t)
	f.publishForecast(newWheatForecast(-7, 200))
	require.Zero(t, f.getAccuracy().BackfilledCount)
	f.Clock.Advance(time.Second)

	f.publishForecast(newWheatForecast(-7, 210))

	assert.Equal(t, 1, f.getAccuracy().BackfilledCount)
}

func TestForecastAccuracy_ListsLatest104OutcomesAndCountsAll(t *testing.T) {
	f := newMarketFixture(t)
	f.publishPrices(markettest.NewPrices(marketToday.AddWeeks(-120), marketToday, 7, getConstantPrice)...)
	var inputs []oapi.ForecastInput
	for index := range 110 {
		inputs = append(inputs, newWheatForecast(-28-7*index, 200))
	}
	f.publishForecasts(inputs...)

	horizon := f.getAccuracy().Horizons[0]

	assert.Equal(t, []int{110, 110}, []int{horizon.OutcomeCount, horizon.P25P75CoverageCount})
	require.Len(t, horizon.Outcomes, 104)
	assert.Equal(t, marketToday, horizon.Outcomes[103].TargetDate)
}

func TestForecastAccuracy_RequiresEntitlement(t *testing.T) {
	newMarketFixture(t).client.Get("/commodities/CORN/forecast-accuracy").RequireError(http.StatusForbidden, oapi.ErrorCodeNotEntitled)
}
