package answer_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestProbability_StatesChanceOnDate(t *testing.T) {
	f := newForecastFixture(t)
	f.saveBudget("BEEF", 215)

	for question, expected := range map[string]string{
		"chance beef is above 210 in 4 weeks":          "The chance that beef is above 210.00 EUR/100 kg is **about 35%** on 27 April.",
		"chance beef is below 210 in 4 weeks":          "below 210.00 EUR/100 kg is **about 65%**",
		"chance beef is above €2.10/kg in 4 weeks":     "above 210.00 EUR/100 kg (2.10 EUR/kg) is **about 35%**",
		"chance beef falls 5% in 4 weeks":              "below 190.00 EUR/100 kg (5% under the last price) is **about 25%**",
		"chance beef exceeds my budget in 4 weeks":     "above 215.00 EUR/100 kg (your budget) is **about 25%**",
		"chance beef is above 231":                     "is **under 10%** on 27 April, 22 June and 28 September.",
		"chance beef is above 210 at the end of 2027?": "31 December 2027 is beyond the beef forecast",
	} {
		assert.Contains(t, f.askQuestions(question).Text, expected)
	}
}

func TestProbability_DrawsThreshold(t *testing.T) {
	chart := newForecastFixture(t).askQuestions("chance wheat is above 230").Chart

	assert.Equal(t, map[string]float64{"History": 200, "Median": 210, "230.00 EUR/t": 230}, getLastValues(chart))
}

func TestProbability_AsksAgainForOtherCurrency(t *testing.T) {
	f := newForecastFixture(t)

	clarification := f.askQuestions("chance wheat is below $215 in 12 weeks")

	assert.Equal(t, "Wheat is quoted in EUR/t, and I don’t convert to or from USD. Which price in EUR/t should I check?", clarification.Text)
	assert.Equal(t, []string{"Below 200 EUR/t", "Below 190 EUR/t", "Below 180 EUR/t"}, clarification.Suggestions)
	assert.Contains(t, f.askFollowUp(clarification, "200").Text, "below 200.00 EUR/t is **about 25%** on 22 June")
}

func TestProbability_DoesNotConvertBushels(t *testing.T) {
	assert.Contains(t, newForecastFixture(t).askQuestions("chance wheat is above 6 per bushel").Text, "I can’t convert a price per bu")
}

func TestProbability_AsksForUnitOfImplausiblePrice(t *testing.T) {
	assert.Equal(t, []string{"Above 2.10 EUR/kg", "Above 2.10 EUR/100 kg"}, newForecastFixture(t).askQuestions("chance beef is above 2.10").Suggestions)
}

func TestProbability_AsksForPriceWithoutBudget(t *testing.T) {
	assert.Equal(t, "You haven’t set a budget price for wheat. Which price in EUR/t should I check?",
		newForecastFixture(t).askQuestions("chance that wheat exceeds my budget").Text)
}

func TestProbability_TakesMissingDirectionFromLastPrice(t *testing.T) {
	f := newForecastFixture(t)

	for question, expected := range map[string]string{
		"will wheat hit 180?":        "is below 180.00 EUR/t",
		"will wheat hit 230?":        "is above 230.00 EUR/t",
		"could beef reach €2.30/kg?": "is above 230.00 EUR/100 kg",
	} {
		assert.Contains(t, f.askQuestions(question).Text, expected)
	}
}

func TestProbability_WithholdsDerivedLevelFromLabelAfterRevocation(t *testing.T) {
	f := newForecastFixture(t)
	composed := f.askQuestions("chance wheat rises 10%")
	f.principal.Entitlements = []string{"CORN"}

	assert.Equal(t, "Probability", composed.RestrictTo(f.principal).Label)
}
