package analysis_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"sheaf/server/internal/analysis"
)

func TestComputeAccuracy_IncludesBandBounds(t *testing.T) {
	for actual, expectedCounts := range map[float64][]int{
		179.99: {0, 0}, 180: {1, 0}, 190: {1, 1}, 215: {1, 1}, 230: {1, 0}, 230.01: {0, 0},
	} {
		accuracy := analysis.ComputeAccuracy([]analysis.Forecast{newForecast(28)}, analysis.Series{newObservation(28, actual)}, 4)
		assert.Equal(t, expectedCounts, []int{accuracy.P10P90CoverageCount, accuracy.P25P75CoverageCount}, actual)
	}
}

func TestComputeAccuracy_AveragesErrorsRelativeToOutcome(t *testing.T) {
	forecasts := []analysis.Forecast{newForecast(27), newForecast(29)}
	series := analysis.Series{newObservation(27, 250), newObservation(29, 160)}

	accuracy := analysis.ComputeAccuracy(forecasts, series, 4)

	assert.Equal(t, new(22.5), accuracy.MapePct, "mean of 50/250 and 40/160")
	assert.Equal(t, new(21.4), accuracy.NaiveMapePct, "mean of 60/250 and 30/160")
}

func TestComputeAccuracy_SkipsForecastsWithoutPointOrPrice(t *testing.T) {
	forecasts := []analysis.Forecast{newForecast(14), newForecast(28)}

	accuracy := analysis.ComputeAccuracy(forecasts, analysis.Series{newObservation(27, 200)}, 4)

	assert.Equal(t, analysis.Accuracy{}, accuracy)
}

func TestIsBackfilled_StartsAfterSevenDays(t *testing.T) {
	asOf, limit := monday.Time(), monday.AddDays(7).Time()

	assert.False(t, analysis.IsBackfilled(asOf, limit))
	assert.True(t, analysis.IsBackfilled(asOf, limit.Add(time.Second)))
}
