package answer_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"sheaf/server/internal/calendar"
)

func TestAccuracy_ShowsNaiveErrorAlsoWhenForecastLoses(t *testing.T) {
	f := newFixture(t)
	f.publishPricesSince("WHEAT", testToday.AddWeeks(-12), func(calendar.Date) float64 { return 200 })
	f.publishWeeklyForecasts("WHEAT", 12)

	assert.Equal(t, "The 4-week wheat forecasts missed the price by **5.0%** on average, worse than the **0.0%** of assuming no change. "+
		"The price ended inside the 80% range **8 of 8** times, and inside the 50% range 8 times. "+
		"Across the whole record, 10 forecasts were back-filled (published over a week late).", f.askQuestions("wheat track record").Text)
}

func TestAccuracy_RefusesToJudgeSevenOutcomes(t *testing.T) {
	f := newFixture(t)
	f.publishPricesSince("WHEAT", testToday.AddWeeks(-12), func(calendar.Date) float64 { return 200 })
	f.publishWeeklyForecasts("WHEAT", 11)

	assert.Contains(t, f.askQuestions("wheat track record").Text, "There are too few past 4-week forecasts for wheat")
}
