package answer_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestQuotation_RestatesPriceInRequestedUnit(t *testing.T) {
	f := newForecastFixture(t)

	assert.Contains(t, f.askQuestions("beef price per kg").Text, "The last price equals **2 EUR/kg**.")
	assert.Contains(t, f.askQuestions("corn in 4 weeks", "per 100 kg please").Text, "The median equals **19.50 EUR/100 kg**.")
}

func TestQuotation_DoesNotRepeatOwnUnit(t *testing.T) {
	f := newForecastFixture(t)

	assert.Equal(t, f.askQuestions("corn in 4 weeks").Text, f.askQuestions("corn in 4 weeks in €/t").Text)
}

func TestQuotation_RefusesOtherCurrency(t *testing.T) {
	assert.Contains(t, newForecastFixture(t).askQuestions("wheat price in dollars").Text,
		"The last price of wheat was **200.00 EUR/t** on 30 March. Wheat is quoted in EUR/t, and I don’t convert to or from USD.")
}
