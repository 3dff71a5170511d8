package analysis_test

import (
	"fmt"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"sheaf/server/internal/analysis"
)

func formatProbability(probability analysis.Probability) string {
	return fmt.Sprintf("%s %d", probability.Qualifier, probability.Percent)
}

func TestComputeProbabilityAbove_InterpolatesInsideAndBoundsOutside(t *testing.T) {
	point := analysis.Point{P10: 180, P25: 190, P50: 200, P75: 215, P90: 230}
	for price, expected := range map[float64]string{
		179.99: "over 90", 180: "about 90", 185: "about 85", 200: "about 50",
		210: "about 35", 230: "about 10", 230.01: "under 10",
	} {
		assert.Equal(t, expected, formatProbability(analysis.ComputeProbabilityAbove(point, price)), price)
	}
}

func TestComputeProbabilityAbove_AveragesTiedQuantiles(t *testing.T) {
	for expected, point := range map[string]analysis.Point{
		"about 50": {P10: 200, P25: 200, P50: 200, P75: 200, P90: 200},
		"about 70": {P10: 200, P25: 200, P50: 200, P75: 210, P90: 220},
		"about 20": {P10: 170, P25: 180, P50: 190, P75: 200, P90: 200},
	} {
		assert.Equal(t, expected, formatProbability(analysis.ComputeProbabilityAbove(point, 200)))
	}
}

func TestComputeProbabilityAbove_RoundsExactTieUpAtAnyPriceLevel(t *testing.T) {
	for cents := 100.0; cents < 300; cents++ {
		point := analysis.Point{P10: 0.5, P25: 0.6, P50: cents / 100, P75: (cents + 10) / 100, P90: 4}
		assert.Equal(t, 40, analysis.ComputeProbabilityAbove(point, (cents+5)/100).Percent, point.P50)
	}
}

func TestComputeProbabilityBelow_IsComplement(t *testing.T) {
	point := newForecast(28).Points[0]
	for price, expected := range map[float64]string{100: "under 10", 185: "about 15", 300: "over 90"} {
		assert.Equal(t, expected, formatProbability(analysis.ComputeProbabilityBelow(point, price)), price)
	}
}

func TestComputeProbabilityAbove_NeverRisesWithPrice(t *testing.T) {
	// Few distinct values make tied quantiles frequent.
	quantileGenerator := rapid.OneOf(rapid.SampledFrom([]float64{2, 4, 6, 8}), rapid.Float64Range(1, 9))
	rapid.Check(t, func(t *rapid.T) {
		quantiles := rapid.SliceOfN(quantileGenerator, 5, 5).Draw(t, "quantiles")
		slices.Sort(quantiles)
		point := analysis.Point{P10: quantiles[0], P25: quantiles[1], P50: quantiles[2], P75: quantiles[3], P90: quantiles[4]}

		previousPercent := 90
		for price := 0.5; price <= 10; price += 0.125 {
			percent := analysis.ComputeProbabilityAbove(point, price).Percent
			assert.LessOrEqual(t, percent, previousPercent, "price %v", price)
			previousPercent = percent
		}
	})
}
