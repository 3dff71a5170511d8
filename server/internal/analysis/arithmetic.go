// Package analysis implements the formulas of docs/methods.md as pure functions.
// Arguments are finite, and prices are positive.
package analysis

import (
	"math"

	"github.com/shopspring/decimal"
)

// percentDecimals is the precision of every reported percentage.
const percentDecimals = 1

// Round rounds value half away from zero in decimal arithmetic. It never
// returns negative zero.
func Round(value float64, decimalCount int) float64 {
	if rounded, isExact := roundFloat(value, decimalCount); isExact {
		return rounded
	}
	return decimal.NewFromFloat(value).Round(int32(decimalCount)).InexactFloat64()
}

// ComputeChangePct returns the change from base to value in percent, rounded to
// one decimal. base must not be zero.
func ComputeChangePct(base, value float64) float64 {
	if rounded, isExact := roundFloat(100*(value-base)/base, percentDecimals); isExact {
		return rounded
	}
	decimalBase := decimal.NewFromFloat(base)
	change := decimal.NewFromFloat(value).Sub(decimalBase)
	return change.Shift(2).DivRound(decimalBase, percentDecimals).InexactFloat64()
}

// roundFloat rounds without the allocations of decimal arithmetic. Both give the
// same result unless floating-point error could move value across a tie.
func roundFloat(value float64, decimalCount int) (rounded float64, isExact bool) {
	const maxScaledValue, minTieDistance = 1e9, 1e-4
	scale := math.Pow10(decimalCount)
	scaled := value * scale
	nearest := math.Floor(scaled + 0.5)
	return nearest / scale, decimalCount >= 0 && math.Abs(scaled) < maxScaledValue && math.Abs(scaled-nearest) < 0.5-minTieDistance
}

// ComputeDifference returns value − base after rounding both to decimalCount
// decimals, so that the three figures agree when displayed together.
func ComputeDifference(base, value float64, decimalCount int) float64 {
	return Round(Round(value, decimalCount)-Round(base, decimalCount), decimalCount)
}

// computeMean returns the arithmetic mean of values, which must not be empty.
func computeMean(values []float64) float64 {
	sum := 0.0
	for _, value := range values {
		sum += value
	}
	return sum / float64(len(values))
}

// computeMeanPct returns the mean of ratios as a rounded percentage, or nil if
// ratios is empty.
func computeMeanPct(ratios []float64) *float64 {
	if len(ratios) == 0 {
		return nil
	}
	return new(Round(removeFloatError(100*computeMean(ratios)), percentDecimals))
}

// removeFloatError restores an exact tie, such as 32.5 from 32.49999999999999,
// before a percentage is rounded.
func removeFloatError(percent float64) float64 { return Round(percent, 9) }

// isGreater reports whether value exceeds other by more than floating-point
// error. Means of equal prices can differ in their last bits.
func isGreater(value, other float64) bool { return value > other*(1+1e-12) }
