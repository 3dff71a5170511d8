package answer_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestAdvice_GivesFactsWithoutRecommendation(t *testing.T) {
	f := newForecastFixture(t)
	f.saveBudget("WHEAT", 225)

	assert.Equal(t, "I can’t make that decision for you, but here are the facts. "+
		"Wheat is forecast to rise **5.0%** to **210.00 EUR/t** by 22 June, with an 80% range of 190.00 to 240.00. "+
		"On 22 June, the chance of being above the last price of 200.00 is **about 75%**, and of being above your budget of 225.00 is **about 25%**. "+
		"Export demand pushes the price up most.", f.askQuestions("should I buy wheat now?").Text)
}

func TestAdvice_ComparesOfferedPrice(t *testing.T) {
	assert.Contains(t, newForecastFixture(t).askQuestions("should I fix wheat at €210?").Text, "above your price of 210.00 is **about 50%**")
}

func TestAdvice_RefusesToCompareOtherCurrency(t *testing.T) {
	text := newForecastFixture(t).askQuestions("should I fix wheat at $210?").Text

	assert.Contains(t, text, "Wheat is quoted in EUR/t, and I don’t convert to or from USD.")
	assert.NotContains(t, text, "your price")
}
