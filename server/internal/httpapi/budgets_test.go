package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"sheaf/server/internal/httpapi/apitest"
	"sheaf/server/internal/oapi"
)

func (f *marketFixture) saveBudget(price float64) oapi.Budget {
	return apitest.Decode[oapi.Budget](f.client.Put("/budgets/WHEAT", oapi.BudgetInput{Price: price}))
}

func listBudgets(client *apitest.Client) []oapi.Budget {
	return apitest.Decode[oapi.BudgetList](client.Get("/budgets")).Items
}

func TestSaveBudget_ReturnsProbabilityPerHorizon(t *testing.T) {
	f := newMarketFixture(t)
	input := newWheatForecast(0, 200)
	higher, lower := newWheatForecast(0, 231), newWheatForecast(0, 179)
	input.Path[11], input.Bands[11] = higher.Path[11], higher.Bands[11]
	input.Path[25], input.Bands[25] = lower.Path[25], lower.Bands[25]
	id := f.publishForecast(input)

	assert.Equal(t, oapi.Budget{CommodityCode: "WHEAT", Price: 210, ForecastID: &id, Probabilities: []oapi.BudgetProbability{
		{HorizonWeeks: 4, Date: marketToday.AddWeeks(4), Qualifier: "about", ProbabilityAbovePct: 35},
		{HorizonWeeks: 12, Date: marketToday.AddWeeks(12), Qualifier: "over", ProbabilityAbovePct: 90},
		{HorizonWeeks: 26, Date: marketToday.AddWeeks(26), Qualifier: "under", ProbabilityAbovePct: 10},
	}}, f.saveBudget(210))
}

func TestSaveBudget_ReplacesPriceAndNeedsNoForecast(t *testing.T) {
	f := newMarketFixture(t)
	f.saveBudget(210)

	f.saveBudget(220.5)

	assert.Equal(t, []oapi.Budget{{CommodityCode: "WHEAT", Price: 220.5, Probabilities: []oapi.BudgetProbability{}}}, listBudgets(f.client))
}

func TestSaveBudget_RejectsPriceOutOfRange(t *testing.T) {
	f := newMarketFixture(t)
	for _, price := range []float64{-1, 0, 1e-300, 2e9} {
		f.client.Put("/budgets/WHEAT", oapi.BudgetInput{Price: price}).RequireInvalidField("price")
	}
}

func TestListBudgets_FollowsLatestForecast(t *testing.T) {
	f := newMarketFixture(t)
	f.publishForecast(newWheatForecast(-7, 200))
	f.saveBudget(210)

	f.publishForecast(newWheatForecast(0, 210))

	assert.Equal(t, 50, listBudgets(f.client)[0].Probabilities[0].ProbabilityAbovePct)
}

func TestBudgets_ArePrivateToTheirUser(t *testing.T) {
	f := newMarketFixture(t)
	f.saveBudget(210)
	otherClient := f.SignInNewUser("WHEAT")

	assert.Empty(t, listBudgets(otherClient))
	otherClient.Delete("/budgets/WHEAT").RequireStatus(http.StatusNoContent)
	assert.Len(t, listBudgets(f.client), 1)
}

func TestDeleteBudget_IsIdempotent(t *testing.T) {
	f := newMarketFixture(t)
	f.saveBudget(210)

	for range 2 {
		f.client.Delete("/budgets/WHEAT").RequireStatus(http.StatusNoContent)
		assert.Empty(t, listBudgets(f.client))
	}
}

func TestBudgets_AreInaccessibleWhileEntitlementIsRevoked(t *testing.T) {
	f := newMarketFixture(t)
	saved := f.saveBudget(210)

	f.SetEntitlements(f.client.User)
	assert.Empty(t, listBudgets(f.client))
	f.client.Put("/budgets/WHEAT", oapi.BudgetInput{Price: 1}).RequireError(http.StatusForbidden, oapi.ErrorCodeNotEntitled)
	f.client.Delete("/budgets/WHEAT").RequireError(http.StatusForbidden, oapi.ErrorCodeNotEntitled)

	f.SetEntitlements(f.client.User, "WHEAT")
	assert.Equal(t, []oapi.Budget{saved}, listBudgets(f.client))
}

func TestBudgets_AreConvertedWhenMassUnitChanges(t *testing.T) {
	f := newMarketFixture(t)
	f.saveBudget(212)

	f.putWheatUnit("100kg", "EUR").RequireStatus(http.StatusOK)

	assert.Equal(t, 21.2, listBudgets(f.client)[0].Price)
}

func TestBudgets_AreDeletedWhenCurrencyChanges(t *testing.T) {
	f := newMarketFixture(t)
	f.saveBudget(212)

	f.putWheatUnit("t", "USD").RequireStatus(http.StatusOK)

	assert.Empty(t, listBudgets(f.client))
}
