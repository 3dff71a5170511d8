package answer_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"sheaf/server/internal/calendar"
)

func TestReaction_StatesShiftedPrice(t *testing.T) {
	composed := newForecastFixture(t).askQuestions("beef in 12 weeks if energy rises by a fifth")

	assert.Contains(t, composed.Text,
		"If energy costs rose 20%, beef would be at **216.61 EUR/100 kg** on 22 June instead of 200.00, a difference of +16.61 (**+8.3%**).")
	assert.InDeltaMapValues(t, map[string]float64{"With shock": 216.61, "Baseline": 200}, getLastValues(composed.Chart), 0.005)
}

func TestReaction_AsksForEachMissingDetail(t *testing.T) {
	composed := newForecastFixture(t).askQuestions("run a scenario", "Wheat", "Stocks", "−10%")

	assert.Equal(t, "Wheat · Reaction Lab · Stocks −10% · 26 weeks", composed.Label)
}

func TestReaction_RefusesDriverWithoutParameters(t *testing.T) {
	composed := newForecastFixture(t).askQuestions("wheat if exports rise 10%")

	assert.Contains(t, composed.Text, "Your provider hasn’t published how the wheat price reacts to export demand.")
	assert.Equal(t, []string{"Energy costs", "Stocks"}, composed.Suggestions)
}

func TestReaction_RefusesShockAbove50Percent(t *testing.T) {
	assert.Equal(t, "I can test a shock between −50% and +50%. By how much should energy costs change?",
		newForecastFixture(t).askQuestions("wheat if energy rises 70%").Text)
}

func TestSeasonal_NamesLowAndHighMonth(t *testing.T) {
	f := newFixture(t)
	f.publishSeasonalPrices("WHEAT")

	composed := f.askQuestions("wheat seasonality")

	assert.Equal(t, "Wheat is usually lowest in **February** and highest in **July**, going by 5 years with the trend removed. "+
		"The high averages **25.0%** above the low, and it really was higher in 5 of 5 years. Only 5 of the last 10 years have enough prices.", composed.Text)
	assert.Equal(t, map[string]float64{"5-year average": 100, "2026": 100}, getLastValues(composed.Chart))
}

func TestSeasonal_LeadsWithNamedMonth(t *testing.T) {
	f := newFixture(t)
	f.publishSeasonalPrices("WHEAT")

	assert.Contains(t, f.askQuestions("does wheat usually rise in July").Text, "Against the month before, wheat rose in July in **5 of 5** years")
}

func TestSeasonal_DeniesWeakPattern(t *testing.T) {
	f := newFixture(t)
	f.publishPricesSince("WHEAT", testToday.AddWeeks(-200), func(calendar.Date) float64 { return 200 })

	assert.Contains(t, f.askQuestions("wheat seasonality over 2 years").Text,
		"The analysis covers 3 to 15 years, so I used 3. Wheat shows **no clear seasonal pattern** over 3 years.")
}

func TestToolSources_CarryInputsOfAnswer(t *testing.T) {
	f := newForecastFixture(t)
	f.publishSeasonalPrices("WHEAT")

	reaction := f.askQuestions("wheat if stocks fall 10%").Sources[0]

	assert.Equal(t, new("Stocks"), reaction.Driver)
	assert.Equal(t, new(-10.0), reaction.ShockPct)
	assert.Equal(t, new(5), f.askQuestions("wheat seasonality over 5 years").Sources[0].Years)
}

func TestReaction_SaysThatSecondShockIsOmitted(t *testing.T) {
	assert.Contains(t, newForecastFixture(t).askQuestions("wheat if stocks fall 20% and energy rises 10%").Text, "leaves out the other change")
}
