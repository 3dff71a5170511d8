// Package markettest builds valid provider input for tests.
package markettest

import (
	"time"

	"sheaf/server/internal/calendar"
	"sheaf/server/internal/oapi"
)

// LastPrice is the lastPrice of every forecast from NewForecast.
const LastPrice = 200

const pathWeeks = 26

// NewForecast returns a forecast in EUR/t with 26 weekly points. Each has the
// quantiles median−20, median−10, median, median+15 and median+30. Of its three
// drivers, "Export demand" has no reaction parameters.
func NewForecast(commodityCode string, asOf time.Time, median float64) oapi.ForecastInput {
	forecast := oapi.ForecastInput{
		CommodityCode: commodityCode,
		Unit:          oapi.UnitT,
		Currency:      "EUR",
		AsOf:          asOf,
		LastPrice:     LastPrice,
		Horizons:      []int{4, 12, 26},
		Drivers: []oapi.Driver{
			{Name: "Export demand", Direction: oapi.DirectionUp, Contribution: 0.4},
			{Name: "Energy costs", Direction: oapi.DirectionUp, Contribution: 0.2, Elasticity: new(0.5), HalfLifeWeeks: new(4.0)},
			{Name: "Stocks", Direction: oapi.DirectionDown, Contribution: -0.3, Elasticity: new(-0.8), HalfLifeWeeks: new(6.0)},
		},
	}
	for week := 1; week <= pathWeeks; week++ {
		date := calendar.DateOf(asOf).AddWeeks(week)
		forecast.Path = append(forecast.Path, oapi.PathPoint{Date: date, P50: median})
		forecast.Bands = append(forecast.Bands,
			oapi.BandPoint{Date: date, P10: median - 20, P25: median - 10, P75: median + 15, P90: median + 30})
	}
	return forecast
}

// NewPrices returns one price every stepDays days, from from up to to.
func NewPrices(from, to calendar.Date, stepDays int, getPrice func(calendar.Date) float64) []oapi.PricePoint {
	var prices []oapi.PricePoint
	for date := from; !date.After(to); date = date.AddDays(stepDays) {
		prices = append(prices, oapi.PricePoint{Date: date, Value: getPrice(date)})
	}
	return prices
}

// NewPriceBatch returns a batch of prices in EUR/t.
func NewPriceBatch(prices ...oapi.PricePoint) oapi.PriceBatch {
	return oapi.PriceBatch{Unit: oapi.UnitT, Currency: "EUR", Prices: append([]oapi.PricePoint{}, prices...)}
}
