package pdf

import (
	"math"
	"time"

	"sheaf/server/internal/calendar"
)

const (
	maxValueIntervalCount = 6
	maxMonthTickCount     = 8
	// minRelativeRange gives a constant series an axis.
	minRelativeRange = 0.01
)

// computeValueTicks returns at least two round ticks that enclose low and high,
// both positive, and the number of decimals that the ticks need.
func computeValueTicks(low, high float64) (ticks []float64, decimalCount int) {
	if margin := high * minRelativeRange / 2; high-low < margin {
		low, high = low-margin, high+margin
	}
	exponent := int(math.Floor(math.Log10((high - low) / maxValueIntervalCount)))
	var step float64
	for _, factor := range []float64{1, 2, 5, 10, 20} {
		step = factor * math.Pow10(exponent)
		decimalCount = max(0, -exponent-int(math.Log10(factor)))
		if math.Ceil(high/step)-math.Floor(low/step) <= maxValueIntervalCount {
			break
		}
	}
	for index := range maxValueIntervalCount + 1 {
		tick := (math.Floor(low/step) + float64(index)) * step
		if ticks = append(ticks, tick); tick >= high {
			break
		}
	}
	return ticks, decimalCount
}

// computeMonthTicks returns evenly spaced first days of months from start to end.
func computeMonthTicks(start, end calendar.Date) []calendar.Date {
	var ticks []calendar.Date
	for _, monthStep := range []time.Month{1, 2, 3, 6, 12, 24, 60, 120} {
		ticks = nil
		for month := time.January; len(ticks) <= maxMonthTickCount; month += monthStep {
			tick := calendar.NewDate(start.Time().Year(), month, 1)
			if tick.After(end) {
				return ticks
			}
			if !tick.Before(start) {
				ticks = append(ticks, tick)
			}
		}
	}
	return nil
}

// formatMonthTick shows the year on January and on the first tick.
func formatMonthTick(tick calendar.Date, isFirst bool) string {
	if isFirst || tick.Time().Month() == time.January {
		return tick.Time().Format("Jan ’06")
	}
	return tick.Time().Format("Jan")
}
