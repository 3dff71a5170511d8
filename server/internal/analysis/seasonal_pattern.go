package analysis

import (
	"math"
	"time"

	"sheaf/server/internal/calendar"
)

const (
	minClearAmplitudePct   = 5
	minClearConsistencyPct = 80
)

// SeasonalPattern describes the extremes of the average curve without its trend.
type SeasonalPattern struct {
	LowWeek, HighWeek int
	// AmplitudePct is the change from the low to the high.
	AmplitudePct float64
	// ComparedYearCount years have a price in both weeks. In ConsistentYearCount
	// of them the price of HighWeek was above that of LowWeek.
	ComparedYearCount, ConsistentYearCount int
}

// IsClear reports whether the pattern is both large and regular enough to report.
func (p SeasonalPattern) IsClear() bool {
	return p.AmplitudePct >= minClearAmplitudePct &&
		p.ComparedYearCount > 0 &&
		100*p.ConsistentYearCount >= minClearConsistencyPct*p.ComparedYearCount
}

// SeasonalMonth compares a month's mean price with that of the month before, in
// the YearCount years that have observations in both.
type SeasonalMonth struct {
	Month                time.Month
	YearCount, RiseCount int
	// MeanChangePct is nil if YearCount is 0.
	MeanChangePct *float64
}

func findPattern(seasonal Seasonal) SeasonalPattern {
	var pattern SeasonalPattern
	lowest, highest := math.Inf(1), 0.0
	for weekIndex, average := range seasonal.Avg {
		if average == nil {
			continue
		}
		detrended := *average / *seasonal.Trend[weekIndex]
		if isGreater(lowest, detrended) {
			lowest, pattern.LowWeek = detrended, weekIndex+1
		}
		if isGreater(detrended, highest) {
			highest, pattern.HighWeek = detrended, weekIndex+1
		}
	}
	pattern.AmplitudePct = ComputeChangePct(lowest, highest)

	for _, year := range seasonal.Years {
		low, high := year.Indexes[pattern.LowWeek-1], year.Indexes[pattern.HighWeek-1]
		if low == nil || high == nil {
			continue
		}
		pattern.ComparedYearCount++
		if isGreater(*high, *low) {
			pattern.ConsistentYearCount++
		}
	}
	return pattern
}

func compareMonths(series Series, years []SeasonalYear) []SeasonalMonth {
	var months []SeasonalMonth
	for month := time.January; month <= time.December; month++ {
		summary := SeasonalMonth{Month: month}
		var changes []float64
		for _, year := range years {
			previousPrice, hasPreviousPrice := findMonthlyPrice(series, year.Year, month-1)
			price, hasPrice := findMonthlyPrice(series, year.Year, month)
			if !hasPreviousPrice || !hasPrice {
				continue
			}
			changes = append(changes, price/previousPrice-1)
			if isGreater(price, previousPrice) {
				summary.RiseCount++
			}
		}
		summary.YearCount, summary.MeanChangePct = len(changes), computeMeanPct(changes)
		months = append(months, summary)
	}
	return months
}

// findMonthlyPrice returns a month's mean price. Month 0 is the previous December.
func findMonthlyPrice(series Series, year int, month time.Month) (float64, bool) {
	return series.findMeanPrice(calendar.NewDate(year, month, 1), calendar.NewDate(year, month+1, 0))
}
