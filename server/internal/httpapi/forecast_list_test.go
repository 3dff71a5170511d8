package httpapi_test

import (
	"math"
	"math/rand/v2"
	"net/http"
	"strconv"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sheaf/server/internal/httpapi/apitest"
	"sheaf/server/internal/market/markettest"
	"sheaf/server/internal/oapi"
)

func listForecastCodes(client *apitest.Client) []string {
	var codes []string
	for _, forecast := range apitest.Decode[oapi.ForecastList](client.Get("/forecasts")).Items {
		codes = append(codes, forecast.CommodityCode)
	}
	return codes
}

func TestListForecasts_FollowsEntitlementsOnNextRequest(t *testing.T) {
	f := newMarketFixture(t)
	f.publishForecasts(markettest.NewForecast("CORN", apitest.StartTime, 200), newWheatForecast(0, 200))
	assert.Equal(t, []string{"WHEAT"}, listForecastCodes(f.client))

	f.SetEntitlements(f.client.User, "CORN", "OATS", "WHEAT")
	assert.Equal(t, []string{"WHEAT", "CORN"}, listForecastCodes(f.client))

	f.SetEntitlements(f.client.User)
	assert.Empty(t, listForecastCodes(f.client))
}

func TestListForecasts_Returns304WhileContentIsUnchanged(t *testing.T) {
	f := newMarketFixture(t)
	f.publishForecast(newWheatForecast(0, 200))
	etag := f.client.Get("/forecasts").Header.Get("ETag")
	f.publishPrices(newPricePoint(0, 201))
	f.publishForecast(markettest.NewForecast("CORN", apitest.StartTime, 200))
	peerClient := f.StartPeer().NewClient(f.client.Token)

	for _, ifNoneMatch := range []string{etag, `"other", ` + etag, etag[len("W/"):], "*"} {
		response := peerClient.WithHeader("If-None-Match", ifNoneMatch).Get("/forecasts").RequireStatus(http.StatusNotModified)
		assert.Equal(t, etag, response.Header.Get("ETag"))
	}
}

func TestListForecasts_ETagChangesWithContentAndEntitlements(t *testing.T) {
	f := newMarketFixture(t)
	var id uuid.UUID
	for _, applyChange := range []func(){
		func() { id = f.publishForecast(newWheatForecast(0, 200)) },
		func() { f.publishForecast(newWheatForecast(-30, 200)) }, // changes only the revision
		func() { f.withdrawForecast(id) },
		func() { f.SetEntitlements(f.client.User, "CORN") },
	} {
		etag := f.client.Get("/forecasts").Header.Get("ETag")

		applyChange()

		f.client.WithHeader("If-None-Match", etag).Get("/forecasts").RequireStatus(http.StatusOK)
	}
}

func TestListForecasts_ReflectsWritesOfOtherProcess(t *testing.T) {
	f := newMarketFixture(t)
	peerClient := f.StartPeer().NewClient(f.client.Token)
	require.Empty(t, listForecastCodes(peerClient))

	id := f.publishForecast(newWheatForecast(0, 200))
	assert.Equal(t, []string{"WHEAT"}, listForecastCodes(peerClient))

	f.withdrawForecast(id)
	assert.Empty(t, listForecastCodes(peerClient))
}

func TestListForecasts_CompressesOnlyIfAccepted(t *testing.T) {
	f := newMarketFixture(t)
	f.publishForecast(newWheatForecast(0, 200))

	compressed := f.client.WithHeader("Accept-Encoding", "br, gzip").Get("/forecasts")
	uncompressed := f.client.WithHeader("Accept-Encoding", "identity").Get("/forecasts")

	assert.Equal(t, "gzip", compressed.Header.Get("Content-Encoding"))
	assert.Empty(t, uncompressed.Header.Get("Content-Encoding"))
	assert.Equal(t, compressed.Body, uncompressed.Body)
}

func TestListForecasts_15CommoditiesCompressTo40KB(t *testing.T) {
	f := newMarketFixture(t)
	random := rand.New(rand.NewPCG(1, 1))
	addNoise := func(price *float64) { *price = math.Round((*price+10*random.Float64())*1e4) / 1e4 }
	var codes []string
	for index, commodity := range apitest.Decode[oapi.CommodityList](f.Provider.Get("/provider/commodities")).Items {
		codes = append(codes, commodity.Code)
		for _, dayOffset := range []int{-7 - index, -index} {
			input := newWheatForecast(dayOffset, 200)
			input.CommodityCode, input.Unit, input.Currency = commodity.Code, commodity.Unit, commodity.Currency
			history := markettest.NewPrices(marketToday.AddDays(-800-index), marketToday, 7, getConstantPrice)
			for week := range history {
				addNoise(&history[week].Value)
			}
			for week := range input.Path {
				band := &input.Bands[week]
				for _, quantile := range []*float64{&band.P10, &band.P25, &input.Path[week].P50, &band.P75, &band.P90} {
					addNoise(quantile)
				}
			}
			input.History = &history
			f.publishForecast(input)
		}
	}

	response := f.SignInNewUser(codes...).WithHeader("Accept-Encoding", "gzip").Get("/forecasts")

	require.Len(t, apitest.Decode[oapi.ForecastList](response).Items, 15)
	byteCount, err := strconv.Atoi(response.Header.Get("Content-Length"))
	require.NoError(t, err)
	assert.LessOrEqual(t, byteCount, 40_000)
}
