package analysis_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"sheaf/server/internal/analysis"
)

func TestFindPointAtWeeks_SelectsNearestThenEarlier(t *testing.T) {
	for expectedOffset, dayOffsets := range map[int][]int{28: {27, 28, 29}, 29: {26, 29}, 25: {25, 31}, 31: {24, 31}} {
		point, found := newForecast(dayOffsets...).FindPointAtWeeks(4)
		assert.True(t, found)
		assert.Equal(t, monday.AddDays(expectedOffset), point.Date, dayOffsets)
	}
}

func TestFindPointAtWeeks_IgnoresPointsOverThreeDaysAway(t *testing.T) {
	_, found := newForecast(24, 32).FindPointAtWeeks(4)
	assert.False(t, found)
}

func TestFindActuals_UsesPointDatesAndEndsAtLastPoint(t *testing.T) {
	series := analysis.Series{newObservation(4, 201), newObservation(15, 202), newObservation(22, 203), newObservation(40, 204)}

	actuals := newForecast(16, 23).FindActuals(series)

	assert.Equal(t, analysis.Series{newObservation(7, 201), newObservation(16, 202), newObservation(23, 203)}, actuals)
}

func TestCompareDrivers_ListsAddedChangedAndRemoved(t *testing.T) {
	previous := []analysis.Driver{{Name: "Stocks", Contribution: -0.3}, {Name: "Weather", Contribution: 0.1}, {Name: "Energy costs", Contribution: 0.2}}
	current := []analysis.Driver{{Name: "Freight", Contribution: 0}, {Name: "Stocks", Contribution: 0.1}, {Name: "energy costs", Contribution: 0.2}}

	assert.Equal(t, []analysis.DriverChange{
		{Name: "Freight", Contribution: new(0.0)},
		{Name: "Stocks", PreviousContribution: new(-0.3), Contribution: new(0.1)},
		{Name: "Weather", PreviousContribution: new(0.1)},
	}, analysis.CompareDrivers(previous, current))
}

func TestCompareDrivers_IgnoresChangeBelowDisplayedPrecision(t *testing.T) {
	previous, current := analysis.Driver{Name: "Stocks", Contribution: 0.401}, analysis.Driver{Name: "Stocks", Contribution: 0.404}

	assert.Empty(t, analysis.CompareDrivers([]analysis.Driver{previous}, []analysis.Driver{current}))
}
