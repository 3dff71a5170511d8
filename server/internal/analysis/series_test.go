package analysis_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"sheaf/server/internal/analysis"
)

func TestFindPriceOn(t *testing.T) {
	series := analysis.Series{newObservation(0, 100), newObservation(60, 110)}
	tests := []struct {
		name      string
		dayOffset int
		expected  float64
	}{
		{"none before the first observation", -1, 0},
		{"observation on the date", 0, 100},
		{"carried forward for 31 days", 31, 100},
		{"none after 32 days", 32, 0},
		{"last observation", 60, 110},
		{"none after the last observation", 61, 0},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			observation, found := series.FindPriceOn(monday.AddDays(test.dayOffset))
			assert.Equal(t, test.expected != 0, found)
			assert.Equal(t, test.expected, observation.Value)
		})
	}
}

func TestSelectRange_IncludesBothBounds(t *testing.T) {
	series := analysis.Series{newObservation(0, 1), newObservation(1, 2), newObservation(2, 3), newObservation(3, 4)}

	assert.Equal(t, series[1:3], series.SelectRange(monday.AddDays(1), monday.AddDays(2)))
	assert.Empty(t, series.SelectRange(monday.AddDays(3), monday))
}

func TestSampleWeekly_KeepsLastObservationOfEachISOWeek(t *testing.T) {
	series := analysis.Series{newObservation(0, 1), newObservation(6, 2), newObservation(7, 3), newObservation(30, 4)}

	assert.Equal(t, series[1:], series.SampleWeekly())
}

func TestIsOutlier_AcceptsExactlyDoubleAndHalf(t *testing.T) {
	for price, expected := range map[float64]bool{8.62: false, 8.63: true, 2.155: false, 2.15: true} {
		assert.Equal(t, expected, analysis.IsOutlier(4.31, price), price)
	}
}
