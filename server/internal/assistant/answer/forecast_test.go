package answer_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"sheaf/server/internal/calendar"
	"sheaf/server/internal/oapi"
)

func TestForecast_StatesMedianRangeAndDriver(t *testing.T) {
	composed := newForecastFixture(t).askQuestions("corn in 4 weeks")

	assert.Equal(t, "Corn is forecast to fall **2.5%** to **195.00 EUR/t** by 27 April, with an 80% range of 175.00 to 225.00. "+
		"The last price was 200.00 on 30 March. Stocks push the price down most.", composed.Text)
	assert.Equal(t, "Corn forecast of 30 Mar", composed.Sources[0].Label)
}

func TestForecast_DrawsFanUpToHorizon(t *testing.T) {
	f := newFixture(t)
	f.publishPrices("WHEAT", 190, 200)
	f.publishForecasts(newForecast("WHEAT", 0, 210))

	chart := f.askQuestions("wheat in 4 weeks").Chart

	assert.Equal(t, map[string]float64{"History": 200, "Median": 210}, getLastValues(chart))
	assert.Equal(t, []oapi.ChartBandPoint{{X: testToday.AddWeeks(4), Low: 190, High: 240}}, (*chart.Bands)[0].Points[4:])
	assert.Equal(t, []oapi.ChartBandPoint{{X: testToday.AddWeeks(4), Low: 200, High: 225}}, (*chart.Bands)[1].Points[4:])
}

func TestForecast_JoinsHistoryAndMedianAtLastPrice(t *testing.T) {
	f := newFixture(t)
	f.publishPrices("WHEAT", 190, 200, 204)
	forecast := newForecast("WHEAT", 0, 210)
	forecast.LastPriceDate = new(testToday.AddWeeks(-1))
	f.publishForecasts(forecast)

	series := f.askQuestions("wheat forecast").Chart.Series

	assert.Equal(t, []oapi.ChartPoint{{X: "2026-03-16", Y: 190}, {X: "2026-03-23", Y: 200}}, series[0].Points)
	assert.Equal(t, series[0].Points[1], series[1].Points[0])
}

func TestForecast_LeadsWithQuantilesForRangeQuestion(t *testing.T) {
	assert.Contains(t, newForecastFixture(t).askQuestions("worst case for wheat in 12 weeks").Text,
		"On 22 June, wheat has an 80% chance of being between **190.00** (P10) and **240.00 EUR/t** (P90)")
}

func TestForecast_SaysWhenDateIsBeyondHorizon(t *testing.T) {
	f := newForecastFixture(t)

	assert.Contains(t, f.askQuestions("wheat by December").Text, "December 2026 is beyond the wheat forecast, which ends on 28 September.")
	assert.Contains(t, f.askQuestions("wheat in 40 weeks").Text, "40 weeks ahead is beyond the wheat forecast")
}

func TestForecast_NamesNearestPointOfSparsePath(t *testing.T) {
	f := newFixture(t)
	sparse := newForecast("OATS", 0, 200)
	sparse.Horizons = []int{4, 12}
	sparse.Path, sparse.Bands = []oapi.PathPoint{sparse.Path[3], sparse.Path[11]}, []oapi.BandPoint{sparse.Bands[3], sparse.Bands[11]}
	f.publishForecasts(sparse)

	assert.Contains(t, f.askQuestions("oats in 6 weeks").Text,
		"The oats forecast has no figure for 6 weeks ahead; the nearest is for 27 April. Oats are forecast to be unchanged at **200.00 EUR/t**")
}

func TestForecast_WarnsAboutOldForecast(t *testing.T) {
	f := newFixture(t)
	f.publishForecasts(newForecast("WHEAT", 3, 210))

	assert.Contains(t, f.askQuestions("wheat forecast").Text, "Note that the wheat forecast dates from 9 March.")
}

func TestDrivers_SortsByStrength(t *testing.T) {
	composed := newForecastFixture(t).askQuestions("why is wheat rising")

	assert.Contains(t, composed.Text, "Export demand pushes the wheat forecast up with a contribution of **+0.40**, the strongest of its 3 drivers. "+
		"Energy costs add to that (+0.20), while stocks pull the other way (−0.30).")
	assert.Equal(t, []oapi.ChartPoint{{X: "Export demand", Y: 0.4}, {X: "Stocks", Y: -0.3}, {X: "Energy costs", Y: 0.2}}, composed.Chart.Series[0].Points)
}

func TestDrivers_LeadsWithNamedDriver(t *testing.T) {
	assert.Contains(t, newForecastFixture(t).askQuestions("how much do stocks matter for wheat").Text,
		"Stocks push the wheat forecast down with a contribution of **−0.30**.")
}

func TestRevision_ComparesAtSameDate(t *testing.T) {
	f := newForecastFixture(t)
	previous := newForecast("WHEAT", 1, 200)
	previous.Drivers = previous.Drivers[1:]
	f.publishForecasts(previous)

	composed := f.askQuestions("what changed for wheat")

	assert.Equal(t, "Since the wheat forecast of 23 March, the median for 27 April has been raised **5.0%** from 200.00 to **210.00 EUR/t**. "+
		"The change is +5.0% at 12 weeks. Export demand is new among the drivers, at +0.40.", composed.Text)
	assert.Equal(t, map[string]float64{"Forecast of 30 Mar": 210, "Forecast of 23 Mar": 200}, getLastValues(composed.Chart))
}

func TestRevision_RanksAllMarketsBySize(t *testing.T) {
	f := newForecastFixture(t)
	f.publishForecasts(newForecast("WHEAT", 1, 200), newForecast("CORN", 1, 250))

	assert.Equal(t, []oapi.ChartPoint{{X: "Corn", Y: -22}, {X: "Wheat", Y: 5}}, f.askQuestions("any revisions?").Chart.Series[0].Points)
}

func TestAccuracy_ShowsNaiveErrorAlsoWhenForecastLoses(t *testing.T) {
	f := newFixture(t)
	f.publishPricesSince("WHEAT", testToday.AddWeeks(-12), func(calendar.Date) float64 { return 200 })
	f.publishWeeklyForecasts("WHEAT", 12)

	assert.Equal(t, "The 4-week wheat forecasts missed the price by **5.0%** on average, worse than the **0.0%** of assuming no change. "+
		"The price ended inside the 80% range **8 of 8** times, and inside the 50% range 8 times. "+
		"Forecasts that were back-filled, over a week after their date: 10.", f.askQuestions("wheat track record").Text)
}

func TestAccuracy_RefusesToJudgeSevenOutcomes(t *testing.T) {
	f := newFixture(t)
	f.publishPricesSince("WHEAT", testToday.AddWeeks(-12), func(calendar.Date) float64 { return 200 })
	f.publishWeeklyForecasts("WHEAT", 11)

	assert.Contains(t, f.askQuestions("wheat track record").Text, "There are too few past 4-week forecasts for wheat")
}

func TestAdvice_GivesFactsWithoutRecommendation(t *testing.T) {
	f := newForecastFixture(t)
	f.saveBudget("WHEAT", 225)

	assert.Equal(t, "I can’t make that decision for you, but here are the facts. "+
		"Wheat is forecast to rise **5.0%** to **210.00 EUR/t** by 22 June, with an 80% range of 190.00 to 240.00. "+
		"On that date, the chance of being above the last price of 200.00 is **about 75%**, and of being above your budget of 225.00 is **about 25%**. "+
		"Export demand pushes the price up most.", f.askQuestions("should I buy wheat now?").Text)
}

func TestAdvice_UsesOfferedPriceOnlyInSameCurrency(t *testing.T) {
	f := newForecastFixture(t)

	assert.Contains(t, f.askQuestions("should I fix wheat at €210?").Text, "above your price of 210.00 is **about 50%**")
	assert.NotContains(t, f.askQuestions("should I fix wheat at $210?").Text, "your price")
}
