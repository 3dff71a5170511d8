package market_test

import (
	"flag"
	"fmt"
	"log"
	"maps"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"sheaf/server/internal/account"
	"sheaf/server/internal/analysis"
	"sheaf/server/internal/apperror"
	"sheaf/server/internal/market/markettest"
	"sheaf/server/internal/oapi"
)

// TestMain seeds the property tests, and runs fewer cases because each uses the database.
func TestMain(m *testing.M) {
	for name, value := range map[string]string{"rapid.seed": "1", "rapid.checks": "40"} {
		if err := flag.Set(name, value); err != nil {
			log.Fatal(err)
		}
	}
	m.Run()
}

// createCommodity isolates one case of a property test, and returns the code.
func (f fixture) createCommodity() string {
	code := fmt.Sprintf("C%X", uuid.New().ID())
	input := oapi.CommodityInput{Name: code, Unit: oapi.UnitT, Currency: "EUR", Category: oapi.CategoryGrains}
	_, err := f.SaveCommodity(f.t.Context(), code, input, false)
	require.NoError(f.t, err)
	return code
}

// readFigures returns the track record and the latest revision, without ids.
func (f fixture) readFigures(code string) ([]oapi.HorizonAccuracy, oapi.Revision) {
	principal := account.Principal{Entitlements: []string{code}}
	accuracy, err := f.GetForecastAccuracy(f.t.Context(), principal, code)
	require.NoError(f.t, err)
	for _, horizon := range accuracy.Horizons {
		for index := range horizon.Outcomes {
			horizon.Outcomes[index].ForecastID = uuid.Nil
		}
	}
	latest, err := f.ListLatestForecasts(f.t.Context(), principal)
	require.NoError(f.t, err)
	var revision oapi.Revision
	if len(latest) > 0 && latest[0].Revision != nil {
		revision = *latest[0].Revision
		revision.PreviousForecastID = uuid.Nil
	}
	return accuracy.Horizons, revision
}

func TestWithdrawnForecast_CountsAsNeverPublished(t *testing.T) {
	f := newFixture(t)
	rapid.Check(t, func(t *rapid.T) {
		withdrawalsCode, controlCode := f.createCommodity(), f.createCommodity()
		f.publishWeeklyPrices(withdrawalsCode)
		f.publishWeeklyPrices(controlCode)
		var withdrawnIDs []uuid.UUID
		for index, ageDays := range rapid.SliceOfN(rapid.IntRange(28, 50), 1, 6).Draw(t, "ageDays") {
			asOf, median := now.AddDate(0, 0, -ageDays), float64(260+10*index)
			id := f.publishForecast(withdrawalsCode, asOf, median)
			if rapid.Bool().Draw(t, "isWithdrawn") {
				withdrawnIDs = append(withdrawnIDs, id)
			} else {
				f.publishForecast(controlCode, asOf, median)
			}
		}
		for _, id := range withdrawnIDs {
			require.NoError(t, f.WithdrawForecast(t.Context(), id))
		}

		expectedHorizons, expectedRevision := f.readFigures(controlCode)
		horizons, revision := f.readFigures(withdrawalsCode)

		assert.Equal(t, expectedHorizons, horizons)
		assert.Equal(t, expectedRevision, revision)
	})
}

func TestPublishPrices_RejectsExactlyTheBatchesThatCreateAnOutlier(t *testing.T) {
	f := newFixture(t)
	seriesGenerator := rapid.MapOfN(rapid.IntRange(-6, 0), rapid.SampledFrom([]float64{100, 190, 360}), 1, 4)
	rapid.Check(t, func(t *rapid.T) {
		code := f.createCommodity()
		publishPrices := func(pricesByDayOffset map[int]float64, allowOutliers bool) error {
			batch := markettest.NewPriceBatch()
			batch.AllowOutliers = &allowOutliers
			for dayOffset, price := range pricesByDayOffset {
				batch.Prices = append(batch.Prices, oapi.PricePoint{Date: today.AddDays(dayOffset), Value: price})
			}
			_, err := f.PublishPrices(t.Context(), code, batch, false)
			return err
		}
		stored, submitted := seriesGenerator.Draw(t, "stored"), seriesGenerator.Draw(t, "submitted")
		require.NoError(t, publishPrices(stored, true))

		merged := maps.Clone(stored)
		maps.Copy(merged, submitted)
		dayOffsets := slices.Sorted(maps.Keys(merged))
		var expectedCode oapi.ErrorCode
		for index, later := range dayOffsets[1:] {
			earlier := dayOffsets[index]
			isNewPair := merged[earlier] != stored[earlier] || merged[later] != stored[later]
			if isNewPair && analysis.IsOutlier(merged[earlier], merged[later]) {
				expectedCode = oapi.ErrorCodeValidationFailed
			}
		}

		assert.Equal(t, expectedCode, apperror.CodeOf(publishPrices(submitted, false)))
	})
}
