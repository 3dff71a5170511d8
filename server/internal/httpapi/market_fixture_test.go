package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"sheaf/server/internal/calendar"
	"sheaf/server/internal/httpapi/apitest"
	"sheaf/server/internal/market/markettest"
	"sheaf/server/internal/oapi"
)

const (
	wheatPricesPath       = "/provider/commodities/WHEAT/prices"
	providerForecastsPath = "/provider/forecasts"
)

// marketToday is Monday, 30 March 2026.
var marketToday = calendar.DateOf(apitest.StartTime)

// marketFixture is a server with a client entitled to wheat and both tools.
type marketFixture struct {
	*apitest.Server
	t      *testing.T
	client *apitest.Client
}

func newMarketFixture(t *testing.T) *marketFixture {
	server := apitest.NewServer(t)
	return &marketFixture{server, t, server.SignInNewUser("WHEAT", "reaction_lab", "seasonal")}
}

// newWheatForecast returns a forecast made dayOffset days from marketToday.
func newWheatForecast(dayOffset int, median float64) oapi.ForecastInput {
	return markettest.NewForecast("WHEAT", apitest.StartTime.AddDate(0, 0, dayOffset), median)
}

// newPricePoint returns a price dated dayOffset days from marketToday.
func newPricePoint(dayOffset int, value float64) oapi.PricePoint {
	return oapi.PricePoint{Date: marketToday.AddDays(dayOffset), Value: value}
}

func newWheatCommodity(unit oapi.Unit, currency string) oapi.CommodityInput {
	return oapi.CommodityInput{Name: "Wheat", Unit: unit, Currency: currency, Category: oapi.CategoryGrains, PriceDecimals: 2}
}

func getConstantPrice(calendar.Date) float64 { return markettest.LastPrice }

func (f *marketFixture) putWheatUnit(unit oapi.Unit, currency string) *apitest.Response {
	return f.Provider.Put("/provider/commodities/WHEAT", newWheatCommodity(unit, currency))
}

func (f *marketFixture) postPrices(prices ...oapi.PricePoint) *apitest.Response {
	return f.Provider.Post(wheatPricesPath, markettest.NewPriceBatch(prices...))
}

func (f *marketFixture) publishPrices(prices ...oapi.PricePoint) oapi.PriceBatchResult {
	return apitest.Decode[oapi.PriceBatchResult](f.postPrices(prices...))
}

func (f *marketFixture) listPrices() []oapi.PricePoint {
	return apitest.Decode[oapi.PriceList](f.Provider.Get(wheatPricesPath)).Items
}

func (f *marketFixture) postForecasts(inputs ...oapi.ForecastInput) *apitest.Response {
	return f.Provider.Post(providerForecastsPath, oapi.ForecastBatch{Forecasts: inputs})
}

func (f *marketFixture) publishForecasts(inputs ...oapi.ForecastInput) []oapi.ForecastBatchItem {
	return apitest.Decode[oapi.ForecastBatchResult](f.postForecasts(inputs...)).Items
}

func (f *marketFixture) publishForecast(input oapi.ForecastInput) uuid.UUID {
	return f.publishForecasts(input)[0].ID
}

func (f *marketFixture) withdrawForecast(id uuid.UUID) {
	f.Provider.Delete(providerForecastsPath + "/" + id.String()).RequireStatus(http.StatusNoContent)
}

func (f *marketFixture) listPublications(query string) oapi.ForecastPublicationList {
	return apitest.Decode[oapi.ForecastPublicationList](f.Provider.Get(providerForecastsPath + query))
}

func (f *marketFixture) getLatestForecast() oapi.Forecast {
	forecasts := apitest.Decode[oapi.ForecastList](f.client.Get("/forecasts")).Items
	require.Len(f.t, forecasts, 1)
	return forecasts[0]
}

func (f *marketFixture) getForecast(id uuid.UUID) oapi.Forecast {
	return apitest.Decode[oapi.Forecast](f.client.Get("/forecasts/" + id.String()))
}
