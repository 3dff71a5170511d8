package answer_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"sheaf/server/internal/oapi"
)

func TestRanking_SortsByCriterion(t *testing.T) {
	f := newForecastFixture(t)

	for question, expected := range map[string][]oapi.ChartPoint{
		"which market rises most":        {{X: "Wheat", Y: 5}, {X: "Beef", Y: 0}, {X: "Corn", Y: -2.5}},
		"which market falls most":        {{X: "Corn", Y: -2.5}, {X: "Beef", Y: 0}, {X: "Wheat", Y: 5}},
		"which market is most uncertain": {{X: "Corn", Y: 25.6}, {X: "Beef", Y: 25}, {X: "Wheat", Y: 23.8}},
	} {
		assert.Equal(t, expected, f.askQuestions(question).Chart.Series[0].Points, question)
	}
}

func TestRanking_SaysWhenNothingFalls(t *testing.T) {
	f := newFixture(t)
	f.publishForecasts(newForecast("WHEAT", 0, 210), newForecast("CORN", 0, 202))

	assert.Equal(t, "None of these markets has a forecast fall. Corn has the smallest forecast rise: **+1.0%** to 202.00 EUR/t by 27 April.",
		f.askQuestions("which market falls most").Text)
}

func TestRanking_UsesPastPricesForPastPeriod(t *testing.T) {
	f := newFixture(t)
	f.publishPrices("WHEAT", 200, 190)
	f.publishPrices("CORN", 200, 220)

	assert.Equal(t, []oapi.ChartPoint{{X: "Corn", Y: 10}, {X: "Wheat", Y: -5}}, f.askQuestions("which market rose most last week").Chart.Series[0].Points)
}

func TestRanking_MakesLeaderSubjectOfFollowUp(t *testing.T) {
	assert.Equal(t, "Corn · Drivers", newForecastFixture(t).askQuestions("which market falls most", "why?").Label)
}

func TestRanking_SortsPastVolatilityByRange(t *testing.T) {
	f := newFixture(t)
	f.publishPrices("WHEAT", 200, 250, 200)
	f.publishPrices("CORN", 200, 210, 220)

	assert.Equal(t, []oapi.ChartPoint{{X: "Wheat", Y: 25}, {X: "Corn", Y: 10}},
		f.askQuestions("which market was most volatile over the last 2 weeks").Chart.Series[0].Points)
}
