package httpapi_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"sheaf/server/internal/httpapi/apitest"
	"sheaf/server/internal/oapi"
)

func TestListAllCommodities_HasInitialCatalogue(t *testing.T) {
	f := newMarketFixture(t)

	var actual []string
	for _, commodity := range apitest.Decode[oapi.CommodityList](f.Provider.Get("/provider/commodities")).Items {
		actual = append(actual, fmt.Sprintf("%s %s %s/%s", commodity.Code, commodity.Category, commodity.Currency, commodity.Unit))
	}

	assert.Equal(t, []string{
		"WHEAT grains EUR/t", "CORN grains EUR/t", "OATS grains EUR/t", "RICE grains EUR/t",
		"SOYBEAN_MEAL oilseeds EUR/t", "RAPESEED oilseeds EUR/t", "RAPESEED_MEAL oilseeds EUR/t",
		"RAW_MILK dairy EUR/100kg", "MOZZARELLA dairy EUR/t", "GOUDA dairy EUR/t", "MILK_POWDER dairy EUR/t", "CREAM dairy EUR/t",
		"PORK meat EUR/kg", "BEEF meat EUR/100kg", "COCOA softs GBP/t",
	}, actual)
}

func TestListCommodities_ReturnsOnlyEntitled(t *testing.T) {
	f := newMarketFixture(t)

	assert.Equal(t,
		[]oapi.Commodity{{Code: "WHEAT", Name: "Wheat", Unit: "t", Currency: "EUR", Category: "grains", PriceDecimals: 2}},
		apitest.Decode[oapi.CommodityList](f.client.Get("/commodities")).Items)
	assert.Empty(t, apitest.Decode[oapi.CommodityList](f.SignInNewUser().Get("/commodities")).Items)
}

func TestListCommodities_ReflectsWritesOfOtherProcess(t *testing.T) {
	f := newMarketFixture(t)
	peerClient := f.StartPeer().NewClient(f.client.Token)
	peerClient.Get("/commodities").RequireStatus(http.StatusOK)

	input := oapi.CommodityInput{Name: "Milling wheat", Unit: "t", Currency: "EUR", Category: "grains"}
	f.Provider.Put("/provider/commodities/WHEAT", input).RequireStatus(http.StatusOK)

	assert.Equal(t, input.Name, apitest.Decode[oapi.CommodityList](peerClient.Get("/commodities")).Items[0].Name)
}

func TestSaveCommodity_CreatesAndChanges(t *testing.T) {
	f := newMarketFixture(t)
	input := oapi.CommodityInput{Name: " Feed grain ", Unit: "bu", Currency: "USD", Category: "softs", Benchmark: "Chicago"}

	for _, code := range []string{"BARLEY", "WHEAT"} {
		saved := apitest.Decode[oapi.Commodity](f.Provider.Put("/provider/commodities/"+code, input))

		expected := oapi.Commodity{Code: code, Name: "Feed grain", Unit: "bu", Currency: "USD", Category: "softs", Benchmark: "Chicago"}
		assert.Equal(t, expected, saved)
		assert.Equal(t, []oapi.Commodity{expected}, apitest.Decode[oapi.CommodityList](f.SignInNewUser(code).Get("/commodities")).Items)
	}
}

func TestSaveCommodity_DryRunStoresNothing(t *testing.T) {
	f := newMarketFixture(t)

	f.Provider.Put("/provider/commodities/BARLEY?dryRun=true", newWheatCommodity("t", "EUR")).RequireStatus(http.StatusOK)

	assert.NotContains(t, string(f.Provider.Get("/provider/commodities").Body), "BARLEY")
}

func TestSaveCommodity_RejectsBlankName(t *testing.T) {
	input := newWheatCommodity("t", "EUR")
	input.Name = "  "

	newMarketFixture(t).Provider.Put("/provider/commodities/WHEAT", input).RequireInvalidField("name")
}

func TestSaveCommodity_FixesUnitAndCurrencyWhilePricesExist(t *testing.T) {
	f := newMarketFixture(t)
	f.publishPrices(newPricePoint(0, 200))

	response := f.putWheatUnit("bu", "USD")

	assert.Equal(t, "cannot change from t to bu while WHEAT has prices or forecasts", response.RequireInvalidField("unit"))
	assert.Contains(t, response.RequireInvalidField("currency"), "from EUR to USD")
	f.putWheatUnit("t", "EUR").RequireStatus(http.StatusOK)
}

func TestSaveCommodity_FixesUnitUntilForecastsAreWithdrawn(t *testing.T) {
	f := newMarketFixture(t)
	id := f.publishForecast(newWheatForecast(0, 200))
	f.putWheatUnit("kg", "EUR").RequireInvalidField("unit")

	f.withdrawForecast(id)

	f.putWheatUnit("kg", "EUR").RequireStatus(http.StatusOK)
}
