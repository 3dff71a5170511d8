package answer_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"sheaf/server/internal/oapi"
)

func TestPriceOrder_ConvertsToOneUnit(t *testing.T) {
	assert.Contains(t, newForecastFixture(t).askQuestions("which is cheaper, beef or wheat?").Text,
		"• Wheat: **20.00 EUR/100 kg**\n• Beef: **200.00 EUR/100 kg**")
}

func TestPriceOrder_UsesMediansAtHorizon(t *testing.T) {
	assert.Equal(t, []oapi.ChartPoint{{X: "Corn", Y: 195}, {X: "Wheat", Y: 210}},
		newForecastFixture(t).askQuestions("which grain is cheapest in 12 weeks?").Chart.Series[0].Points)
}

func TestPriceOrder_OmitsOtherCurrency(t *testing.T) {
	f := newForecastFixture(t)
	cocoa := newForecast("COCOA", 0, 200)
	cocoa.Currency = "GBP"
	f.publishForecasts(cocoa)
	f.principal.Entitlements = []string{"WHEAT", "CORN", "COCOA"}

	composed := f.askQuestions("which market is cheapest?")

	assert.Contains(t, composed.Text, "Cocoa is quoted in GBP/t, which I can’t compare with EUR/t.")
	assert.Len(t, composed.Chart.Series[0].Points, 2)
}
