package httpapi_test

import (
	"math"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"sheaf/server/internal/apperror"
	"sheaf/server/internal/calendar"
	"sheaf/server/internal/httpapi/apitest"
	"sheaf/server/internal/market/markettest"
	"sheaf/server/internal/oapi"
)

func TestPublishPrices_UpsertsByDateInAnyOrder(t *testing.T) {
	f := newMarketFixture(t)
	f.publishPrices(newPricePoint(-21, 199), newPricePoint(-14, 200), newPricePoint(-7, 201))

	result := f.publishPrices(newPricePoint(0, 203.123456789), newPricePoint(-14, 200), newPricePoint(-7, 202))

	assert.Equal(t, oapi.PriceBatchResult{
		AddedCount: 1, ChangedCount: 1, UnchangedCount: 1,
		FirstDate: marketToday.AddDays(-14), LastDate: marketToday, LastPrice: 203.123456789,
	}, result)
	assert.Equal(t, []oapi.PricePoint{
		newPricePoint(-21, 199), newPricePoint(-14, 200), newPricePoint(-7, 202), newPricePoint(0, 203.123456789),
	}, f.listPrices())
}

func TestPublishPrices_CountsIdenticalDuplicatesOnce(t *testing.T) {
	assert.Equal(t, 1, newMarketFixture(t).publishPrices(newPricePoint(0, 200), newPricePoint(0, 200)).AddedCount)
}

func TestPublishPrices_DryRunReportsAndStoresNothing(t *testing.T) {
	f := newMarketFixture(t)

	response := f.Provider.Post(wheatPricesPath+"?dryRun=true", markettest.NewPriceBatch(newPricePoint(0, 200)))

	assert.Equal(t, 1, apitest.Decode[oapi.PriceBatchResult](response).AddedCount)
	assert.Empty(t, f.listPrices())
}

func TestPublishPrices_ReportsAllViolationsAndStoresNothing(t *testing.T) {
	f := newMarketFixture(t)

	response := f.Provider.Post(wheatPricesPath, oapi.PriceBatch{Unit: "100kg", Currency: "USD", Prices: []oapi.PricePoint{
		newPricePoint(0, 88.95), newPricePoint(1, 4), newPricePoint(-1, 0), newPricePoint(-7, 4.31), newPricePoint(-7, 4.32),
		{Date: calendar.NewDate(26, time.March, 2), Value: 2.5e9},
	}})

	assert.ElementsMatch(t, []oapi.ErrorDetail{
		{Field: "unit", Message: "100kg differs from the unit of WHEAT (t)"},
		{Field: "currency", Message: "USD differs from the currency of WHEAT (EUR)"},
		{Field: "prices[0].value", Message: "88.95 on 2026-03-30 is more than double 4.31 on 2026-03-23; set allowOutliers if it is correct"},
		{Field: "prices[1].date", Message: "2026-03-31 is in the future"},
		{Field: "prices[2].value", Message: "0 is not greater than 0"},
		{Field: "prices[4].value", Message: "4.32 differs from 4.31 in prices[3] for the same date 2026-03-23"},
		{Field: "prices[5].date", Message: "0026-03-02 is before 1000-01-01"},
		{Field: "prices[5].value", Message: "2500000000 is outside the range 1e-06 to 1000000000"},
	}, *response.RequireError(http.StatusUnprocessableEntity, oapi.ErrorCodeValidationFailed).Details)
	assert.Empty(t, f.listPrices())
}

func TestPublishPrices_CapsErrorDetails(t *testing.T) {
	response := newMarketFixture(t).postPrices(slices.Repeat([]oapi.PricePoint{newPricePoint(0, -1)}, 500)...)

	body := response.RequireError(http.StatusUnprocessableEntity, oapi.ErrorCodeValidationFailed)
	assert.Len(t, *body.Details, apperror.MaxDetailCount)
	assert.Contains(t, body.Message, "499 more")
}

func TestPublishPrices_RejectsEmptyBatch(t *testing.T) {
	newMarketFixture(t).postPrices().RequireInvalidField("prices")
}

func TestPublishPrices_AcceptsCurrentDateEastOfUTC(t *testing.T) {
	f := newMarketFixture(t)
	f.Clock.Advance(11 * time.Hour)

	assert.Equal(t, 1, f.publishPrices(newPricePoint(1, 200)).AddedCount)
	f.postPrices(newPricePoint(2, 200)).RequireInvalidField("prices[0].date")
}

func TestPublishPrices_ChecksOutliersAgainstStoredNeighbors(t *testing.T) {
	f := newMarketFixture(t)
	f.publishPrices(newPricePoint(-100, 200))

	assert.Contains(t, f.postPrices(newPricePoint(0, 401)).RequireInvalidField("prices[0].value"), "more than double 200")
	assert.Contains(t, f.postPrices(newPricePoint(-200, 99)).RequireInvalidField("prices[0].value"), "less than half of 200")
}

func TestPublishPrices_AcceptedOutlierDoesNotBlockLaterImports(t *testing.T) {
	f := newMarketFixture(t)
	batch := markettest.NewPriceBatch(newPricePoint(-14, 200), newPricePoint(-7, 500))
	batch.AllowOutliers = new(true)
	f.Provider.Post(wheatPricesPath, batch).RequireStatus(http.StatusOK)

	assert.Equal(t, 1, f.publishPrices(append(batch.Prices, newPricePoint(0, 510))...).AddedCount)
}

func TestPublishPrices_ConcurrentBatchesCannotCombineToOutlier(t *testing.T) {
	f := newMarketFixture(t)

	statusCounts := countConcurrentStatuses(6, func(index int) *apitest.Response {
		return f.postPrices(newPricePoint(-index, math.Pow10(index)))
	})

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusUnprocessableEntity: 5}, statusCounts)
}

func TestPublishPrices_AcceptsMoreValuesThanStatementParameterLimit(t *testing.T) {
	f := newMarketFixture(t)
	prices := markettest.NewPrices(marketToday.AddDays(-22000), marketToday, 1, getConstantPrice)

	f.publishPrices(prices...)

	assert.Equal(t, prices, f.listPrices())
}

func TestDeletePrices(t *testing.T) {
	f := newMarketFixture(t)
	f.publishPrices(markettest.NewPrices(marketToday.AddDays(-3), marketToday, 1, getConstantPrice)...)
	deletePrices := func(query string) int {
		return apitest.Decode[oapi.PriceDeletionResult](f.Provider.Delete(wheatPricesPath + query)).DeletedCount
	}

	t.Run("rejects a reversed range", func(t *testing.T) {
		message := f.Provider.Delete(wheatPricesPath + "?from=2026-03-29&to=2026-03-28").RequireInvalidField("to")
		assert.Equal(t, "2026-03-28 is before from (2026-03-29)", message)
	})
	t.Run("dry run deletes nothing", func(t *testing.T) {
		assert.Equal(t, 4, deletePrices("?from=2026-01-01&to=2026-12-31&dryRun=true"))
		assert.Len(t, f.listPrices(), 4)
	})
	t.Run("includes both bounds", func(t *testing.T) {
		assert.Equal(t, 2, deletePrices("?from=2026-03-28&to=2026-03-29"))
		assert.Equal(t, []oapi.PricePoint{newPricePoint(-3, 200), newPricePoint(0, 200)}, f.listPrices())
	})
}

func TestDeletePrices_AbsentBoundIsOpen(t *testing.T) {
	for query, expectedPrice := range map[string]oapi.PricePoint{
		"?from=2026-03-29": newPricePoint(-2, 200),
		"?to=2026-03-29":   newPricePoint(0, 200),
	} {
		f := newMarketFixture(t)
		f.publishPrices(newPricePoint(-2, 200), newPricePoint(-1, 200), newPricePoint(0, 200))

		f.Provider.Delete(wheatPricesPath + query).RequireStatus(http.StatusOK)

		assert.Equal(t, []oapi.PricePoint{expectedPrice}, f.listPrices(), query)
	}
}

func TestDeletePrices_RequiresOneBound(t *testing.T) {
	response := newMarketFixture(t).Provider.Delete(wheatPricesPath)

	assert.Contains(t, requireInvalidRequest(response).Message, "from or to is required")
}

func TestPriceRoutes_RejectUnknownCommodity(t *testing.T) {
	provider := newMarketFixture(t).Provider
	const path = "/provider/commodities/BARLEY/prices"

	for _, response := range []*apitest.Response{
		provider.Get(path),
		provider.Post(path, markettest.NewPriceBatch(newPricePoint(0, 200))),
		provider.Delete(path + "?from=2026-01-01&to=2026-12-31"),
	} {
		response.RequireError(http.StatusNotFound, oapi.ErrorCodeNotFound)
	}
}
