package analysis

import (
	"math"

	"sheaf/server/internal/calendar"
)

// Shock is a lasting change of one driver by Percent, which must exceed −100.
type Shock struct {
	Percent       float64
	Elasticity    float64
	HalfLifeWeeks float64
}

// Effect is the result of a Shock on one date. Difference follows from the
// rounded Baseline and Shifted, and DifferencePct from the unrounded prices.
type Effect struct {
	Baseline      float64
	Shifted       float64
	Difference    float64
	DifferencePct float64
}

// ShiftPrice returns baseline as it is elapsedDays after the shock. A price
// before the shock is unchanged.
func (s Shock) ShiftPrice(baseline float64, elapsedDays int) float64 {
	elapsedWeeks := float64(max(elapsedDays, 0)) / calendar.DaysPerWeek
	return baseline * s.computeMultiplier(1-math.Exp2(-elapsedWeeks/s.HalfLifeWeeks))
}

// ComputeEffect returns the effect on baseline after elapsedDays, with prices
// rounded to decimalCount decimals.
func (s Shock) ComputeEffect(baseline float64, elapsedDays, decimalCount int) Effect {
	shifted := s.ShiftPrice(baseline, elapsedDays)
	return Effect{
		Baseline:      Round(baseline, decimalCount),
		Shifted:       Round(shifted, decimalCount),
		Difference:    ComputeDifference(baseline, shifted, decimalCount),
		DifferencePct: ComputeChangePct(baseline, shifted),
	}
}

// ComputeFullEffectPct returns the price change that the shock converges to.
func (s Shock) ComputeFullEffectPct() float64 {
	return ComputeChangePct(1, s.computeMultiplier(1))
}

// computeMultiplier returns the price ratio once the share passThrough (0..1)
// of the shock has reached the price.
func (s Shock) computeMultiplier(passThrough float64) float64 {
	return math.Pow(1+s.Percent/100, s.Elasticity*passThrough)
}
