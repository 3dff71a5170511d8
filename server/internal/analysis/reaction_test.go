package analysis_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"sheaf/server/internal/analysis"
)

var (
	costRise  = analysis.Shock{Percent: 20, Elasticity: 0.5, HalfLifeWeeks: 4}
	stockFall = analysis.Shock{Percent: -50, Elasticity: -0.8, HalfLifeWeeks: 6}
)

func TestShiftPrice_MatchesReferenceValues(t *testing.T) {
	for shock, expectedByWeeks := range map[analysis.Shock]map[int]float64{
		costRise:  {4: 209.33, 12: 216.61, 26: 218.87},
		stockFall: {4: 245.55, 12: 303.14, 26: 338.77},
	} {
		for weekCount, expected := range expectedByWeeks {
			assert.Equal(t, expected, analysis.Round(shock.ShiftPrice(200, 7*weekCount), 2))
		}
	}
}

func TestShiftPrice_LeavesPricesUpToShockUnchanged(t *testing.T) {
	assert.Equal(t, 200.0, costRise.ShiftPrice(200, 0))
	assert.Equal(t, 200.0, costRise.ShiftPrice(200, -3))
}

func TestShiftPrice_ZeroShockEqualsBaseline(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		baseline := priceGenerator.Draw(t, "baseline")
		shock := analysis.Shock{
			Elasticity:    rapid.Float64Range(-20, 20).Draw(t, "elasticity"),
			HalfLifeWeeks: rapid.Float64Range(0.01, 104).Draw(t, "halfLifeWeeks"),
		}
		assert.Equal(t, baseline, shock.ShiftPrice(baseline, rapid.IntRange(0, 728).Draw(t, "elapsedDays")))
	})
}

func TestComputeFullEffectPct_IsLimitOfShift(t *testing.T) {
	assert.Equal(t, 9.5, costRise.ComputeFullEffectPct())
	assert.Equal(t, 74.1, stockFall.ComputeFullEffectPct())
}

func TestComputeEffect_DifferenceAgreesWithRoundedPrices(t *testing.T) {
	assert.Equal(t,
		analysis.Effect{Baseline: 1.74, Shifted: 1.83, Difference: 0.09, DifferencePct: 4.7},
		costRise.ComputeEffect(1.744, 28, 2))
}

func TestComputeEffect_PercentageIsIndependentOfPriceAndDecimals(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		baseline, decimalCount := priceGenerator.Draw(t, "baseline"), rapid.IntRange(0, 4).Draw(t, "decimalCount")
		assert.Equal(t, 4.7, costRise.ComputeEffect(baseline, 28, decimalCount).DifferencePct)
	})
}
