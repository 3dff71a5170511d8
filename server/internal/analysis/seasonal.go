package analysis

import (
	"math"
	"slices"
	"time"

	"sheaf/server/internal/calendar"
)

const (
	// WeeksPerYear is the length of a Curve. ISO week 53 is omitted.
	WeeksPerYear = 52
	// MinSeasonalYears is the number of years that a curve, and each of its weeks, needs.
	MinSeasonalYears = 3
	// BaseIndex is the index of a year's base price.
	BaseIndex = 100

	minWeeksPerYear = 40
	firstBaseWeek   = 49
	// baseOffsetWeeks is the distance from the middle of the base weeks to week 0.
	baseOffsetWeeks = 1.5
)

// Curve holds the value of ISO week w at index w−1, or nil if there is none.
type Curve [WeeksPerYear]*float64

// SeasonalYear is one year's prices as an index of its base price.
type SeasonalYear struct {
	Year    int
	Indexes Curve
}

// Seasonal is the yearly pattern of a series, as indexes where 100 is the mean
// price of the previous year's weeks 49 to 52.
type Seasonal struct {
	// Years are the usable years of the window, oldest first.
	Years                []SeasonalYear
	Avg, Min, Max, Trend Curve
	// CurrentBasePrice is nil if the current year has no base; Current is then empty.
	CurrentBasePrice *float64
	Current          Curve
	Pattern          SeasonalPattern
	Months           []SeasonalMonth
}

// GetSeasonalStartDate returns a date before which no observation affects
// ComputeSeasonal.
func GetSeasonalStartDate(currentYear, yearCount int) calendar.Date {
	return calendar.ISOWeekStart(currentYear-yearCount-1, firstBaseWeek).AddDays(-MaxPriceAgeDays)
}

// GetMonthOfWeek returns the month that contains most days of an ISO week.
func GetMonthOfWeek(isoYear, isoWeek int) time.Month {
	thursday := calendar.ISOWeekStart(isoYear, isoWeek).AddDays(3)
	return thursday.Time().Month()
}

// ComputeSeasonal analyzes the yearCount ISO years before currentYear. With
// fewer than MinSeasonalYears usable years it reports false and sets only Years.
func ComputeSeasonal(series Series, currentYear, yearCount int) (Seasonal, bool) {
	var seasonal Seasonal
	var growthRates []float64
	basePrice := findBasePrice(computeWeeklyPrices(series, currentYear-yearCount-1))
	for year := currentYear - yearCount; year < currentYear; year++ {
		prices := computeWeeklyPrices(series, year)
		nextBasePrice := findBasePrice(prices)
		if basePrice != nil && nextBasePrice != nil && len(collectValues(prices[:])) >= minWeeksPerYear {
			seasonal.Years = append(seasonal.Years, SeasonalYear{year, convertToIndexes(prices, *basePrice)})
			growthRates = append(growthRates, math.Log(*nextBasePrice / *basePrice))
		}
		basePrice = nextBasePrice
	}
	if len(seasonal.Years) < MinSeasonalYears {
		return seasonal, false
	}

	seasonal.Avg, seasonal.Min, seasonal.Max = aggregateYears(seasonal.Years)
	seasonal.Trend = computeTrend(computeMean(growthRates))
	seasonal.Pattern = findPattern(seasonal)
	seasonal.Months = compareMonths(series, seasonal.Years)
	if basePrice != nil {
		seasonal.CurrentBasePrice = basePrice
		seasonal.Current = convertToIndexes(computeWeeklyPrices(series, currentYear), *basePrice)
	}
	return seasonal, true
}

// Scale returns the index curve on the scale where BaseIndex equals base,
// rounded to decimalCount decimals.
func (c Curve) Scale(base float64, decimalCount int) Curve {
	return c.mapValues(func(index float64) float64 { return Round(index*(base/BaseIndex), decimalCount) })
}

func (c Curve) mapValues(transform func(float64) float64) Curve {
	for weekIndex, value := range c {
		if value != nil {
			c[weekIndex] = new(transform(*value))
		}
	}
	return c
}

func convertToIndexes(prices Curve, basePrice float64) Curve {
	return prices.mapValues(func(price float64) float64 { return BaseIndex * price / basePrice })
}

// computeWeeklyPrices returns each week's mean price or, for a week without
// observations, the price on its Monday.
func computeWeeklyPrices(series Series, isoYear int) Curve {
	var prices Curve
	firstMonday := calendar.ISOWeekStart(isoYear, 1)
	for weekIndex := range prices {
		monday := firstMonday.AddWeeks(weekIndex)
		if mean, found := series.findMeanPrice(monday, monday.AddDays(calendar.DaysPerWeek-1)); found {
			prices[weekIndex] = &mean
		} else if carried, found := series.FindPriceOn(monday); found {
			prices[weekIndex] = &carried.Value
		}
	}
	return prices
}

// findBasePrice returns the base price of the year that follows previousPrices.
func findBasePrice(previousPrices Curve) *float64 {
	values := collectValues(previousPrices[firstBaseWeek-1:])
	if len(values) == 0 {
		return nil
	}
	return new(computeMean(values))
}

func aggregateYears(years []SeasonalYear) (average, minimum, maximum Curve) {
	for weekIndex := range WeeksPerYear {
		var indexes, logarithms []float64
		for _, year := range years {
			if index := year.Indexes[weekIndex]; index != nil {
				indexes = append(indexes, *index)
				logarithms = append(logarithms, math.Log(*index))
			}
		}
		if len(indexes) < MinSeasonalYears {
			continue
		}
		lowest, highest := slices.Min(indexes), slices.Max(indexes)
		// exp(log(x)) can differ from x in the last bit, so the mean is clamped.
		geometricMean := min(max(math.Exp(computeMean(logarithms)), lowest), highest)
		average[weekIndex], minimum[weekIndex], maximum[weekIndex] = &geometricMean, &lowest, &highest
	}
	return average, minimum, maximum
}

func computeTrend(annualGrowthRate float64) Curve {
	var trend Curve
	for weekIndex := range trend {
		elapsedYears := (float64(weekIndex+1) + baseOffsetWeeks) / WeeksPerYear
		trend[weekIndex] = new(100 * math.Exp(annualGrowthRate*elapsedYears))
	}
	return trend
}

func collectValues(optionalValues []*float64) []float64 {
	values := make([]float64, 0, len(optionalValues))
	for _, value := range optionalValues {
		if value != nil {
			values = append(values, *value)
		}
	}
	return values
}
