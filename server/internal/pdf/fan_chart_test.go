package pdf

import (
	"math"
	"math/rand/v2"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sheaf/server/internal/calendar"
	"sheaf/server/internal/oapi"
)

func TestComputeValueTicks_ReturnsRoundValues(t *testing.T) {
	for _, testCase := range []struct {
		low, high            float64
		expectedTicks        []float64
		expectedDecimalCount int
	}{
		{210, 260.5, []float64{210, 220, 230, 240, 250, 260, 270}, 0},
		{1.62, 1.84, []float64{1.6, 1.65, 1.7, 1.75, 1.8, 1.85}, 2},
		{1.41, 1.79, []float64{1.4, 1.5, 1.6, 1.7, 1.8}, 1},
		{7900, 10500, []float64{7500, 8000, 8500, 9000, 9500, 10000, 10500}, 0},
	} {
		ticks, decimalCount := computeValueTicks(testCase.low, testCase.high)

		assert.InDeltaSlice(t, testCase.expectedTicks, ticks, 1e-9)
		assert.Len(t, ticks, len(testCase.expectedTicks))
		assert.Equal(t, testCase.expectedDecimalCount, decimalCount)
	}
}

func TestComputeValueTicks_EnclosesAnyRange(t *testing.T) {
	random := rand.New(rand.NewPCG(3, 4))
	for range 2000 {
		low := math.Pow(10, random.Float64()*10-4)
		high := low * (1 + math.Pow(10, random.Float64()*6-5))

		ticks, _ := computeValueTicks(low, high)

		require.LessOrEqual(t, ticks[0], low)
		require.GreaterOrEqual(t, ticks[len(ticks)-1], high)
	}
}

func TestComputeMonthTicks_WidensStepForLongRange(t *testing.T) {
	ticks := computeMonthTicks(calendar.NewDate(2026, 6, 15), calendar.NewDate(2028, 12, 20))

	assert.Equal(t, []calendar.Date{
		calendar.NewDate(2026, 7, 1), calendar.NewDate(2027, 1, 1), calendar.NewDate(2027, 7, 1),
		calendar.NewDate(2028, 1, 1), calendar.NewDate(2028, 7, 1),
	}, ticks)
}

func TestBuildFanSeries_JoinsHistoryAndQuantilesAtLastPrice(t *testing.T) {
	series := buildFanSeries(*newForecast())

	lastPrice := oapi.PricePoint{Date: weekStart, Value: 200}
	assert.Equal(t, []oapi.PricePoint{lastPrice}, series.history[historyWeekCount:])
	for expectedValue, line := range map[float64][]oapi.PricePoint{
		177.5: series.p10, 187.5: series.p25, 197.5: series.p50, 212.5: series.p75, 227.5: series.p90,
	} {
		assert.Equal(t, []oapi.PricePoint{lastPrice, {Date: weekStart.AddWeeks(1), Value: expectedValue}}, line[:2])
	}
}

func TestSplitAtGaps_ConnectsMonthlyPricesOnly(t *testing.T) {
	prices := []oapi.PricePoint{{Date: weekStart}, {Date: weekStart.AddDays(31)}, {Date: weekStart.AddDays(90)}}

	assert.Equal(t, [][]oapi.PricePoint{prices[:2], prices[2:]}, splitAtGaps(prices))
}

func TestBuildFanSeries_OmitsPathPointsUpToLastPriceDate(t *testing.T) {
	forecast := newForecast()
	forecast.LastPriceDate = forecast.Path[1].Date

	median := buildFanSeries(*forecast).p50

	assert.Equal(t, forecast.Path[2].Date, median[1].Date)
}
