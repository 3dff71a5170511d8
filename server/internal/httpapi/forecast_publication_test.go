package httpapi_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sheaf/server/internal/httpapi/apitest"
	"sheaf/server/internal/market/markettest"
	"sheaf/server/internal/oapi"
)

// listNotifiedCodes returns the commodity codes of each of the client's notifications.
func (f *marketFixture) listNotifiedCodes() [][]string {
	var codes [][]string
	for _, notification := range apitest.Decode[oapi.NotificationList](f.client.Get("/notifications?afterId=0")).Items {
		codes = append(codes, notification.CommodityCodes)
	}
	return codes
}

func TestPublishForecasts_EquivalentContentReturnsExistingID(t *testing.T) {
	f := newMarketFixture(t)
	input := newWheatForecast(0, 200)
	id := f.publishForecast(input)
	input.AsOf = input.AsOf.In(time.FixedZone("", 2*60*60))
	slices.Reverse(input.Path)
	slices.Reverse(input.Horizons)

	assert.Equal(t, []oapi.ForecastBatchItem{{ID: id, CommodityCode: "WHEAT"}}, f.publishForecasts(input))
}

func TestPublishForecasts_RepeatSucceedsAfterPriceSeriesChanged(t *testing.T) {
	f := newMarketFixture(t)
	input := newWheatForecast(0, 200)
	input.AsOf = input.AsOf.Add(-time.Nanosecond)
	id := f.publishForecast(input)
	f.publishPrices(newPricePoint(-1, 900))

	assert.Equal(t, id, f.publishForecast(input))
}

func TestPublishForecasts_StoresIdenticalDuplicatesOnce(t *testing.T) {
	items := newMarketFixture(t).publishForecasts(newWheatForecast(0, 200), newWheatForecast(0, 200))

	assert.Equal(t, items[0].ID, items[1].ID)
	assert.Equal(t, []bool{true, false}, []bool{items[0].IsNew, items[1].IsNew})
}

func TestPublishForecasts_CorrectionSupersedesAndKeepsOriginal(t *testing.T) {
	f := newMarketFixture(t)
	originalID := f.publishForecast(newWheatForecast(0, 200))

	correctionID := f.publishForecast(newWheatForecast(0, 210))

	assert.Equal(t, correctionID, f.getLatestForecast().ID)
	original := f.getForecast(originalID)
	assert.True(t, original.IsSuperseded)
	assert.Equal(t, 200.0, original.Path[0].P50)
}

func TestPublishForecasts_OriginalSupersedesItsCorrectionUnderExistingID(t *testing.T) {
	f := newMarketFixture(t)
	originalID := f.publishForecast(newWheatForecast(0, 200))
	correctionID := f.publishForecast(newWheatForecast(0, 210))

	items := f.publishForecasts(newWheatForecast(0, 200))

	assert.Equal(t, []oapi.ForecastBatchItem{{ID: originalID, CommodityCode: "WHEAT", IsNew: true}}, items)
	assert.Equal(t, originalID, f.getLatestForecast().ID)
	assert.True(t, f.getForecast(correctionID).IsSuperseded)
}

func TestPublishForecasts_WithdrawnContentGetsNewID(t *testing.T) {
	f := newMarketFixture(t)
	withdrawnID := f.publishForecast(newWheatForecast(0, 200))
	f.withdrawForecast(withdrawnID)

	id := f.publishForecast(newWheatForecast(0, 200))

	assert.NotEqual(t, withdrawnID, id)
	assert.Equal(t, id, f.getLatestForecast().ID)
}

func TestPublishForecasts_EarlierAsOfDoesNotBecomeLatest(t *testing.T) {
	f := newMarketFixture(t)
	latestID := f.publishForecast(newWheatForecast(0, 200))

	f.publishForecast(newWheatForecast(-1, 210))

	assert.Equal(t, latestID, f.getLatestForecast().ID)
}

func TestPublishForecasts_DryRunStoresAndNotifiesNothing(t *testing.T) {
	f := newMarketFixture(t)
	batch := oapi.ForecastBatch{Forecasts: []oapi.ForecastInput{newWheatForecast(0, 200)}}

	result := apitest.Decode[oapi.ForecastBatchResult](f.Provider.Post(providerForecastsPath+"?dryRun=true", batch))

	assert.True(t, result.Items[0].IsNew)
	assert.Empty(t, f.listPublications("").Items)
	assert.Empty(t, f.listNotifiedCodes())
}

func TestPublishForecasts_ConcurrentRepeatsStoreAndNotifyOnce(t *testing.T) {
	f := newMarketFixture(t)
	wheat, corn := newWheatForecast(0, 200), markettest.NewForecast("CORN", apitest.StartTime, 200)
	batches := [][]oapi.ForecastInput{{wheat, corn}, {corn, wheat}}

	statusCounts := countConcurrentStatuses(8, func(index int) *apitest.Response { return f.postForecasts(batches[index%2]...) })

	assert.Equal(t, map[int]int{http.StatusOK: 8}, statusCounts)
	assert.Len(t, f.listPublications("").Items, 2)
	assert.Len(t, f.listNotifiedCodes(), 1)
}

func TestPublishForecasts_NotifiesOncePerBatch(t *testing.T) {
	f := newMarketFixture(t)
	f.SetEntitlements(f.client.User, "WHEAT", "CORN")

	f.publishForecasts(newWheatForecast(-1, 200), newWheatForecast(0, 200), markettest.NewForecast("CORN", apitest.StartTime, 200))

	assert.Equal(t, [][]string{{"WHEAT", "CORN"}}, f.listNotifiedCodes())
}

func TestPublishForecasts_DoesNotNotifyOfBackfilledForecast(t *testing.T) {
	f := newMarketFixture(t)

	f.publishForecast(newWheatForecast(-8, 200))

	assert.Empty(t, f.listNotifiedCodes())
}

func TestPublishForecasts_DoesNotNotifyUnlessLatestChanges(t *testing.T) {
	f := newMarketFixture(t)
	f.publishForecast(newWheatForecast(0, 200))

	f.publishForecasts(newWheatForecast(0, 200), newWheatForecast(-1, 200))

	assert.Len(t, f.listNotifiedCodes(), 1)
}

func TestWithdrawForecast_RestoresPredecessorAndIsIdempotent(t *testing.T) {
	f := newMarketFixture(t)
	items := f.publishForecasts(newWheatForecast(-7, 200), newWheatForecast(0, 210))

	f.withdrawForecast(items[1].ID)
	f.withdrawForecast(items[1].ID)

	latest := f.getLatestForecast()
	assert.Equal(t, items[0].ID, latest.ID)
	assert.False(t, latest.IsSuperseded)
	f.client.Get("/forecasts/"+items[1].ID.String()).RequireError(http.StatusNotFound, oapi.ErrorCodeNotFound)
}

func TestWithdrawForecast_RemovesItsNotification(t *testing.T) {
	f := newMarketFixture(t)

	f.withdrawForecast(f.publishForecast(newWheatForecast(0, 200)))

	assert.Empty(t, f.listNotifiedCodes())
}

func TestWithdrawForecast_RejectsUnknownID(t *testing.T) {
	newMarketFixture(t).Provider.Delete(providerForecastsPath+"/"+uuid.NewString()).RequireError(http.StatusNotFound, oapi.ErrorCodeNotFound)
}

func TestListForecastPublications_FiltersAndReportsStatus(t *testing.T) {
	f := newMarketFixture(t)
	items := f.publishForecasts(newWheatForecast(0, 200), newWheatForecast(-7, 200), newWheatForecast(-14, 200),
		markettest.NewForecast("CORN", apitest.StartTime, 200))
	f.withdrawForecast(items[0].ID)

	var expected []oapi.ForecastPublication
	for index, status := range []oapi.ForecastPublicationStatus{"withdrawn", "latest", "superseded"} {
		expected = append(expected, oapi.ForecastPublication{
			ID: items[index].ID, CommodityCode: "WHEAT", LastPrice: 200, Status: status,
			AsOf: apitest.StartTime.AddDate(0, 0, -7*index), PublishedAt: apitest.StartTime,
		})
	}
	assert.Equal(t, expected, f.listPublications("?commodity=WHEAT").Items)
}

func TestListForecastPublications_PaginatesAcrossEqualAsOf(t *testing.T) {
	f := newMarketFixture(t)
	var inputs []oapi.ForecastInput
	for ageDays := range 68 {
		for _, code := range []string{"WHEAT", "CORN", "OATS"} {
			inputs = append(inputs, markettest.NewForecast(code, apitest.StartTime.AddDate(0, 0, -ageDays), 200))
		}
	}
	f.publishForecasts(inputs...)

	firstPage := f.listPublications("")
	require.NotNil(t, firstPage.NextCursor)
	lastPage := f.listPublications("?cursor=" + *firstPage.NextCursor)

	assert.Nil(t, lastPage.NextCursor)
	assert.Len(t, lastPage.Items, len(inputs)-len(firstPage.Items))
	for _, publication := range lastPage.Items {
		assert.NotContains(t, firstPage.Items, publication)
	}
}
