package answer_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"sheaf/server/internal/oapi"
)

func TestLastPrice_StatesWeeklyChange(t *testing.T) {
	f := newFixture(t)
	f.publishPrices("WHEAT", 200, 197.3)

	assert.Equal(t, "The last price of wheat was **197.30 EUR/t** on 30 March. That is down **1.4%** from 200.00 on 23 March.",
		f.askQuestions("wheat price").Text)
}

func TestLastPrice_NamesForecastPriceWhenSeriesIsNewer(t *testing.T) {
	f := newFixture(t)
	f.publishForecasts(newForecast("WHEAT", 1, 210))
	f.publishPrices("WHEAT", 204)

	assert.Equal(t, "The last price of wheat was **204.00 EUR/t** on 30 March. The latest forecast starts from 200.00 on 23 March.",
		f.askQuestions("wheat price").Text)
}

func TestLastPrice_ListsGroup(t *testing.T) {
	assert.Equal(t, "The last prices for wheat, corn and oats:\n• Wheat: **200.00 EUR/t** on 30 March\n• Corn: **200.00 EUR/t** on 30 March\n• Oats: no price yet",
		newForecastFixture(t).askQuestions("current grain prices").Text)
}

func TestHistory_AnswersQuestionFirst(t *testing.T) {
	f := newFixture(t)
	f.publishPrices("WHEAT", 180, 190, 230, 200, 160, 170, 210, 190, 200) // From 2 February.

	for question, expected := range map[string]string{
		"what was wheat on 18 February": "Wheat was **230.00 EUR/t** on 16 February, the last price before 18 February. " +
			"The latest price, 200.00 on 30 March, is down **13.0%** since then.",
		"wheat over the last 4 weeks": "Wheat rose **25.0%** from 160.00 on 2 March to **200.00 EUR/t** on 30 March. " +
			"The high was 210.00 on 16 March, and the low 160.00 on 2 March.",
		"wheat 52 week high": "Since 2 February, the high for wheat was **230.00 EUR/t** on 16 February, and the low **160.00 EUR/t** on 2 March. " +
			"The latest price, 200.00 on 30 March, is down **13.0%** from that high.",
		"what did wheat cost in February": "For February 2026, the 4 published wheat prices average **200.00 EUR/t**. " +
			"The price rose **11.1%** from 180.00 on 2 February to **200.00 EUR/t** on 23 February. " +
			"The high was 230.00 on 16 February, and the low 180.00 on 2 February.",
		"wheat a year ago": "There is no wheat price for 30 March 2025. The first one after that was **180.00 EUR/t** on 2 February 2026.",
	} {
		assert.Equal(t, expected, f.askQuestions(question).Text)
	}
}

func TestHistory_UsesHistoryOfForecastWithoutSeries(t *testing.T) {
	f := newFixture(t)
	forecast := newForecast("WHEAT", 0, 210)
	forecast.History = &[]oapi.PricePoint{{Date: testToday.AddWeeks(-4), Value: 160}}
	f.publishForecasts(forecast)

	assert.Equal(t, "Wheat rose **25.0%** from 160.00 on 2 March to **200.00 EUR/t** on 30 March.", f.askQuestions("wheat history").Text)
}
