package analysis_test

import (
	"math"
	"testing"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"sheaf/server/internal/analysis"
)

func TestComputeChangePct_RoundsHalfAwayFromZeroInDecimal(t *testing.T) {
	for value, expected := range map[float64]float64{197.5: -1.3, 197.3: -1.4, 202.5: 1.3, 202.7: 1.4, 200.1: 0.1, 200: 0} {
		assert.Equal(t, expected, analysis.ComputeChangePct(200, value), "200 to %v", value)
	}
}

func TestRounding_NeverReturnsNegativeZero(t *testing.T) {
	assert.False(t, math.Signbit(analysis.ComputeChangePct(200, 199.99)))
	assert.False(t, math.Signbit(analysis.Round(-0.004, 2)))
}

func TestRound_UsesDecimalValue(t *testing.T) {
	assert.Equal(t, 1.01, analysis.Round(1.005, 2))
	assert.Equal(t, -2.68, analysis.Round(-2.675, 2))
}

func TestRound_EqualsDecimalArithmetic(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		decimalCount := rapid.Int32Range(0, 9).Draw(t, "decimalCount")
		firstCoefficient := rapid.Int64Range(-1e13, 1e13).Draw(t, "firstCoefficient")
		// Two further decimals run through all their values, including a tie.
		for offset := range int64(100) {
			value := decimal.New(firstCoefficient+offset, -decimalCount-2)
			assert.Equal(t, value.Round(decimalCount).InexactFloat64(), analysis.Round(value.InexactFloat64(), int(decimalCount)))
		}
	})
}

func TestComputeDifference_AgreesWithRoundedOperands(t *testing.T) {
	assert.Equal(t, 0.01, analysis.ComputeDifference(1.744, 1.746, 2))
}

func TestConvertPrice_ConvertsMassUnits(t *testing.T) {
	tests := []struct {
		price            float64
		fromUnit, toUnit string
		expected         float64
	}{
		{7.2, "kg", "100kg", 720},
		{1.74, "kg", "t", 1740},
		{2392, "t", "100kg", 239.2},
		{1.85, "lb", "cwt", 185},
		{300, "short_ton", "lb", 0.15},
		{1000, "t", "lb", 0.45359237},
		{3.09, "bu", "bu", 3.09},
	}
	for _, test := range tests {
		actual, isConvertible := analysis.ConvertPrice(test.price, test.fromUnit, test.toUnit)
		assert.True(t, isConvertible)
		assert.Equal(t, test.expected, actual, "%s to %s", test.fromUnit, test.toUnit)
	}
}

func TestConvertPrice_RejectsBushelToMass(t *testing.T) {
	_, isConvertible := analysis.ConvertPrice(3.09, "bu", "t")
	assert.False(t, isConvertible)
}

func TestComputeCost_TakesTonnesForMetricUnitsOnly(t *testing.T) {
	for unit, expected := range map[string]float64{"t": 87, "100kg": 870, "kg": 87000, "lb": 87, "bu": 87} {
		assert.Equal(t, expected, analysis.ComputeCost(1.74, unit, 50), unit)
	}
}
