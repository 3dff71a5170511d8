package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"sheaf/server/internal/calendar"
	"sheaf/server/internal/oapi"
)

func TestPublishForecasts_RejectsWholeBatchAndNamesFieldAndValues(t *testing.T) {
	type input = oapi.ForecastInput
	tests := []struct {
		field, expectedMessage string
		mutate                 func(*input)
	}{
		{"commodityCode", "BARLEY is not a commodity", func(in *input) { in.CommodityCode = "BARLEY" }},
		{"unit", "kg differs from the unit of WHEAT (t)", func(in *input) { in.Unit = "kg" }},
		{"currency", "USD differs from the currency of WHEAT (EUR)", func(in *input) { in.Currency = "USD" }},
		{"asOf", "2026-03-30T09:01:01Z is in the future", func(in *input) { in.AsOf = in.AsOf.Add(61 * time.Second) }},
		{"asOf", "0001-01-01 is before 1000-01-01", func(in *input) { in.AsOf = time.Time{} }},
		{"lastPrice", "0 is not greater than 0", func(in *input) { in.LastPrice = 0 }},
		{"lastPriceDate", "2026-03-31 is in the future", func(in *input) { in.LastPriceDate = new(marketToday.AddDays(1)) }},
		{"lastPriceDate", "2026-03-30 is after the date of asOf (2026-03-29)", func(in *input) {
			in.AsOf, in.LastPriceDate = in.AsOf.AddDate(0, 0, -1), &marketToday
		}},
		{"path[2].p50", "-5 is not greater than 0", func(in *input) { in.Path[2].P50 = -5 }},
		{"path[1].date", "2026-04-06 occurs twice in path", func(in *input) { in.Path[1] = in.Path[0] }},
		{"path[0].date", "2062-03-30 is more than 1098 days from", func(in *input) { in.Path[0].Date = calendar.NewDate(2062, 3, 30) }},
		{"bands[0].p10", "0 is not greater than 0", func(in *input) { in.Bands[0].P10 = 0 }},
		{"bands[3]", "p10 (191) exceeds p25 (190)", func(in *input) { in.Bands[3].P10 = 191 }},
		{"bands[3]", "p25 (201.4) exceeds p50 (200)", func(in *input) { in.Bands[3].P25 = 201.4 }},
		{"bands[3]", "p50 (200) exceeds p75 (199)", func(in *input) { in.Bands[3].P75 = 199 }},
		{"bands[25]", "p75 (215) exceeds p90 (214)", func(in *input) { in.Bands[25].P90 = 214 }},
		{"bands[0].date", "2026-04-07 is not a date of path", func(in *input) { in.Bands[0].Date = marketToday.AddDays(8) }},
		{"bands[26].date", "2026-04-06 occurs twice in bands", func(in *input) { in.Bands = append(in.Bands, in.Bands[0]) }},
		{"bands", "has no entry for the date of path[0] (2026-04-06)", func(in *input) { in.Bands = in.Bands[1:] }},
		{"horizons[1]", "no point for 52 weeks, within 3 days of 2027-03-29", func(in *input) { in.Horizons = []int{4, 52} }},
		{"path", "no point for 4 weeks, within 3 days of 2026-04-27", func(in *input) {
			in.Horizons, in.Path, in.Bands = []int{12}, in.Path[4:], in.Bands[4:]
		}},
		{"drivers[0].contribution", "1.01 is outside the range -1 to 1", func(in *input) { in.Drivers[0].Contribution = 1.01 }},
		{"drivers[0].contribution", "-0.4 contradicts direction (up)", func(in *input) { in.Drivers[0].Contribution = -0.4 }},
		{"drivers[2].contribution", "0.3 contradicts direction (down)", func(in *input) { in.Drivers[2].Contribution = 0.3 }},
		{"drivers[0].name", "must not be blank", func(in *input) { in.Drivers[0].Name = " " }},
		{"drivers[2].name", `"Stocks" occurs twice in drivers`, func(in *input) { in.Drivers[0].Name = "stocks " }},
		{"drivers[1].elasticity", "50 is outside the range -20 to 20", func(in *input) { in.Drivers[1].Elasticity = new(50.0) }},
		{"drivers[1].halfLifeWeeks", "0 is not greater than 0", func(in *input) { in.Drivers[1].HalfLifeWeeks = new(0.0) }},
		{"history[0].date", "2026-04-01 is in the future", func(in *input) { in.History = &[]oapi.PricePoint{newPricePoint(2, 200)} }},
		{"history[0].value", "0 is not greater than 0", func(in *input) { in.History = &[]oapi.PricePoint{newPricePoint(0, 0)} }},
		{"history[0].value", "200 on 2026-03-30 is more than double 20 on 2026-03-23", func(in *input) {
			in.History = &[]oapi.PricePoint{newPricePoint(0, 200), newPricePoint(-7, 20)}
		}},
		{"lastPrice", "200 on 2026-03-30 is less than half of 2000", func(in *input) { in.History = &[]oapi.PricePoint{newPricePoint(0, 2000)} }},
	}
	f := newMarketFixture(t)
	for _, test := range tests {
		invalid := newWheatForecast(0, 200)
		test.mutate(&invalid)

		response := f.postForecasts(newWheatForecast(-7, 200), invalid)

		assert.Contains(t, response.RequireInvalidField("forecasts[1]."+test.field), test.expectedMessage)
	}
	assert.Empty(t, f.listPublications("").Items)
}

func TestPublishForecasts_ReportsViolationsOfSeveralForecasts(t *testing.T) {
	f := newMarketFixture(t)
	f.publishPrices(newPricePoint(-14, 200))
	first, second := newWheatForecast(-7, 200), newWheatForecast(0, 200)
	first.Bands[0].P25, second.LastPrice = 300, 20

	response := f.postForecasts(first, second)

	response.RequireInvalidField("forecasts[0].bands[0]")
	response.RequireInvalidField("forecasts[1].lastPrice")
}

func TestPublishForecasts_AcceptsBoundaryValues(t *testing.T) {
	input := newWheatForecast(0, 200)
	input.AsOf = input.AsOf.Add(time.Minute)
	input.Bands[0] = oapi.BandPoint{Date: input.Bands[0].Date, P10: 200, P25: 200, P75: 200, P90: 200}
	input.Drivers[0].Contribution, input.Drivers[1].Contribution, input.Drivers[2].Contribution = 1, 0, -1

	newMarketFixture(t).postForecasts(input).RequireStatus(http.StatusOK)
}

func TestPublishForecasts_RejectsOutlierLastPriceUnlessAllowed(t *testing.T) {
	f := newMarketFixture(t)
	f.publishPrices(newPricePoint(-900, 2400))
	input := newWheatForecast(0, 200)

	assert.Contains(t, f.postForecasts(input).RequireInvalidField("forecasts[0].lastPrice"), "less than half of 2400")

	batch := oapi.ForecastBatch{Forecasts: []oapi.ForecastInput{input}, AllowOutliers: new(true)}
	f.Provider.Post(providerForecastsPath, batch).RequireStatus(http.StatusOK)
}

func TestPublishForecasts_ComparesBackfilledLastPriceWithPriceOfItsDate(t *testing.T) {
	f := newMarketFixture(t)
	f.publishPrices(newPricePoint(-400, 200), newPricePoint(-200, 390), newPricePoint(0, 700))

	f.postForecasts(newWheatForecast(-399, 200)).RequireStatus(http.StatusOK)
}

func TestPublishForecasts_RejectsConflictingDuplicatesInBatch(t *testing.T) {
	response := newMarketFixture(t).postForecasts(newWheatForecast(0, 200), newWheatForecast(0, 210))

	assert.Contains(t, response.RequireInvalidField("forecasts[1]"), "differs from forecasts[0]")
}
