package analysis_test

import (
	"math"
	"math/rand/v2"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"sheaf/server/internal/analysis"
	"sheaf/server/internal/calendar"
)

const currentYear = 2027

// generateWeeklySeries returns a price for each Monday of 2021 to 2026 for which
// getPrice is positive.
func generateWeeklySeries(getPrice func(isoYear, isoWeek int) float64) analysis.Series {
	var series analysis.Series
	for date := calendar.ISOWeekStart(2021, 1); date.Before(calendar.ISOWeekStart(currentYear, 1)); date = date.AddWeeks(1) {
		if price := getPrice(date.ISOWeek()); price > 0 {
			series = append(series, analysis.Observation{Date: date, Value: price})
		}
	}
	return series
}

// weekRange sets the price of some weeks of one year. The price 0 is a gap.
type weekRange struct {
	isoYear, firstWeek, lastWeek int
	price                        float64
}

// generateFlatSeries returns weekly prices of 200, except in the given ranges.
func generateFlatSeries(ranges ...weekRange) analysis.Series {
	return generateWeeklySeries(func(isoYear, isoWeek int) float64 {
		for _, weeks := range ranges {
			if isoYear == weeks.isoYear && weeks.firstWeek <= isoWeek && isoWeek <= weeks.lastWeek {
				return weeks.price
			}
		}
		return 200
	})
}

// drawRandomWalk returns a weekly series with a gap of up to 12 weeks in each year.
func drawRandomWalk(t *rapid.T) analysis.Series {
	random := rand.New(rand.NewPCG(rapid.Uint64().Draw(t, "seed"), 0))
	volatility := rapid.Float64Range(0, 0.1).Draw(t, "volatility")
	gapWeeks := rapid.IntRange(0, 12).Draw(t, "gapWeeks")
	price := priceGenerator.Draw(t, "startPrice")
	return generateWeeklySeries(func(isoYear, isoWeek int) float64 {
		price *= math.Exp(volatility * random.NormFloat64())
		if gapStart := isoYear % 10; gapStart <= isoWeek && isoWeek < gapStart+gapWeeks {
			return 0
		}
		return price
	})
}

func requireSeasonal(t require.TestingT, series analysis.Series, yearCount int) analysis.Seasonal {
	seasonal, isSufficient := analysis.ComputeSeasonal(series, currentYear, yearCount)
	require.True(t, isSufficient)
	return seasonal
}

func listUsableYears(series analysis.Series) []int {
	seasonal, _ := analysis.ComputeSeasonal(series, currentYear, 15)
	var years []int
	for _, year := range seasonal.Years {
		years = append(years, year.Year)
	}
	return years
}

func TestComputeSeasonal_AveragesGeometrically(t *testing.T) {
	seasonal := requireSeasonal(t, generateFlatSeries(weekRange{2024, 26, 26, 100}, weekRange{2025, 26, 26, 400}), 3)

	assert.InDelta(t, 100, *seasonal.Avg[25], 1e-9)
	assert.Equal(t, []float64{50, 200}, []float64{*seasonal.Min[25], *seasonal.Max[25]})
}

func TestComputeSeasonal_BaseIsWeeks49To52WithoutWeek53(t *testing.T) {
	series := generateFlatSeries(weekRange{2026, 48, 49, 280}, weekRange{2026, 53, 53, 390})

	assert.Equal(t, new(220.0), requireSeasonal(t, series, 3).CurrentBasePrice)
}

func TestComputeSeasonal_YearNeeds40ValuesIncludingCarriedOnes(t *testing.T) {
	// The first four weeks of a gap are carried forward.
	assert.Equal(t, []int{2022, 2023, 2024, 2025, 2026}, listUsableYears(generateFlatSeries(weekRange{2024, 11, 26, 0})))
	assert.Equal(t, []int{2022, 2023, 2025, 2026}, listUsableYears(generateFlatSeries(weekRange{2024, 11, 27, 0})))
}

func TestComputeSeasonal_MissingBaseExcludesBothAdjacentYears(t *testing.T) {
	assert.Equal(t, []int{2022, 2025, 2026}, listUsableYears(generateFlatSeries(weekRange{2023, 45, 52, 0})))
}

func TestComputeSeasonal_NeedsThreeYears(t *testing.T) {
	_, isSufficient := analysis.ComputeSeasonal(generateFlatSeries(weekRange{2025, 1, 30, 0}), currentYear, 3)
	assert.False(t, isSufficient)
}

func TestComputeSeasonal_WeekWithTwoValuesIsNil(t *testing.T) {
	seasonal := requireSeasonal(t, generateFlatSeries(weekRange{2025, 22, 26, 0}), 3)

	assert.NotNil(t, seasonal.Avg[24])
	assert.Equal(t, []*float64{nil, nil, nil}, []*float64{seasonal.Avg[25], seasonal.Min[25], seasonal.Max[25]})
}

func TestComputeSeasonal_SteadyInflationIsNoPattern(t *testing.T) {
	seasonal := requireSeasonal(t, generateWeeklySeries(func(isoYear, isoWeek int) float64 {
		return 100 * math.Pow(1.2, float64(isoYear-2021)+float64(isoWeek)/52)
	}), 5)

	assert.InDelta(t, 120.63, *seasonal.Avg[51], 0.01)
	assert.InDelta(t, 120.63, *seasonal.Trend[51], 0.01)
	assert.Zero(t, seasonal.Pattern.AmplitudePct)
}

func TestComputeSeasonal_CountsYearsThatFollowedPattern(t *testing.T) {
	series := generateFlatSeries(
		weekRange{2022, 30, 30, 260}, weekRange{2023, 30, 30, 260}, weekRange{2024, 10, 10, 150},
		weekRange{2025, 30, 30, 190}, weekRange{2026, 5, 10, 0})

	pattern := requireSeasonal(t, series, 5).Pattern

	assert.Equal(t, analysis.SeasonalPattern{
		LowWeek: 10, HighWeek: 30, AmplitudePct: 18.1, ComparedYearCount: 4, ConsistentYearCount: 3,
	}, pattern)
}

func TestIsClear_Needs5PctAmplitudeAnd80PctOfYears(t *testing.T) {
	for pattern, expected := range map[analysis.SeasonalPattern]bool{
		{AmplitudePct: 5, ConsistentYearCount: 8, ComparedYearCount: 10}:    true,
		{AmplitudePct: 4.9, ConsistentYearCount: 10, ComparedYearCount: 10}: false,
		{AmplitudePct: 25, ConsistentYearCount: 7, ComparedYearCount: 9}:    false,
		{AmplitudePct: 25}: false,
	} {
		assert.Equal(t, expected, pattern.IsClear(), "%+v", pattern)
	}
}

func TestComputeSeasonal_ComparesEachMonthWithPrevious(t *testing.T) {
	series := generateFlatSeries()
	for index, observation := range series {
		if year, month, _ := observation.Date.Time().Date(); month == time.January && year >= 2025 {
			series[index].Value = 230
		}
	}

	months := requireSeasonal(t, series, 3).Months

	assert.Equal(t, []analysis.SeasonalMonth{
		{Month: time.January, YearCount: 3, RiseCount: 2, MeanChangePct: new(10.0)},
		{Month: time.February, YearCount: 3, MeanChangePct: new(-8.7)},
		{Month: time.March, YearCount: 3, MeanChangePct: new(0.0)},
	}, months[:3])
}

func TestComputeSeasonal_ConstantDailyPriceNeverRises(t *testing.T) {
	var series analysis.Series
	for dayOffset := -2000; dayOffset < 310; dayOffset++ {
		series = append(series, newObservation(dayOffset, 1.74))
	}

	for _, month := range requireSeasonal(t, series, 5).Months {
		assert.Zero(t, month.RiseCount, month.Month)
	}
}

func TestGetSeasonalStartDate_IncludesPriceCarriedIntoFirstBase(t *testing.T) {
	series := generateFlatSeries(weekRange{2023, 45, 45, 160}, weekRange{2023, 46, 52, 0})
	window := series.SelectRange(analysis.GetSeasonalStartDate(currentYear, 3), series[len(series)-1].Date)

	assert.Equal(t, requireSeasonal(t, series, 3), requireSeasonal(t, window, 3))
}

func TestComputeSeasonal_AverageLiesBetweenExtremes(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		seasonal := requireSeasonal(t, drawRandomWalk(t), rapid.IntRange(3, 15).Draw(t, "yearCount"))
		for weekIndex, average := range seasonal.Avg {
			if average != nil {
				assert.IsNonDecreasing(t, []float64{*seasonal.Min[weekIndex], *average, *seasonal.Max[weekIndex]})
			}
		}
	})
}

func TestComputeSeasonal_ScalingPricesChangesNoIndex(t *testing.T) {
	listIndexes := func(seasonal analysis.Seasonal) []*float64 {
		return slices.Concat(seasonal.Avg[:], seasonal.Min[:], seasonal.Max[:], seasonal.Trend[:], seasonal.Years[0].Indexes[:])
	}
	rapid.Check(t, func(t *rapid.T) {
		series := drawRandomWalk(t)
		expected := listIndexes(requireSeasonal(t, series, 5))
		factor := rapid.Float64Range(0.001, 1000).Draw(t, "factor")
		for index := range series {
			series[index].Value *= factor
		}

		for position, actual := range listIndexes(requireSeasonal(t, series, 5)) {
			require.Equal(t, expected[position] == nil, actual == nil)
			if actual != nil {
				assert.InEpsilon(t, *expected[position], *actual, 1e-9)
			}
		}
	})
}
