package answer_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestComparison_DrawsPricesAndStatesSpreadForSameUnit(t *testing.T) {
	composed := newForecastFixture(t).askQuestions("corn vs wheat")

	assert.Contains(t, composed.Text, "Corn is level with wheat at the last prices, and forecast to be **15.00 EUR/t** below it on 28 September.")
	assert.Equal(t, map[string]float64{"Corn": 195, "Wheat": 210}, getLastValues(composed.Chart))
}

func TestComparison_DrawsSpreadOnRequest(t *testing.T) {
	f := newFixture(t)
	wheat := newForecast("WHEAT", 0, 210)
	wheat.LastPrice = 203
	f.publishForecasts(wheat, newForecast("CORN", 0, 195))

	assert.Equal(t, map[string]float64{"Spread": 3, "Spread of the medians": 15}, getLastValues(f.askQuestions("wheat corn spread").Chart))
}

func TestComparison_IndexesDifferentUnits(t *testing.T) {
	composed := newForecastFixture(t).askQuestions("wheat beef spread")

	assert.Contains(t, composed.Text, "Wheat is quoted in EUR/t and beef in EUR/100 kg, so I compare their changes instead of a spread.")
	assert.Equal(t, map[string]float64{"Wheat": 105, "Beef": 100}, getLastValues(composed.Chart))
}

func TestComparison_NamesCommodityWithoutForecast(t *testing.T) {
	assert.Contains(t, newForecastFixture(t).askQuestions("wheat vs oats").Text, "There is no forecast for oats yet. Wheat is forecast to rise")
}

func TestComparison_UsesPastPricesForPastPeriod(t *testing.T) {
	f := newFixture(t)
	f.publishPrices("WHEAT", 200, 210, 220)
	f.publishPrices("CORN", 205, 200, 190)

	assert.Contains(t, f.askQuestions("wheat corn spread over the last 2 weeks").Text,
		"Wheat ended the period **30.00 EUR/t** above corn, after starting **5.00 EUR/t** below it. Wheat rose **10.0%**")
}
