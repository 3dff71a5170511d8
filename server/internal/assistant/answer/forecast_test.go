package answer_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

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

func TestForecast_LeadsWithExtremesForPeakQuestion(t *testing.T) {
	assert.Contains(t, newForecastFixture(t).askQuestions("when will corn bottom?").Text,
		"From the last price on, the corn median is highest at **200.00 EUR/t** on 30 March and lowest at **195.00 EUR/t** on 6 April.")
}

func TestForecast_OmitsDriverBeyondFourSentences(t *testing.T) {
	f := newFixture(t)
	f.publishForecasts(newForecast("WHEAT", 3, 210))

	assert.NotContains(t, f.askQuestions("wheat in 40 weeks").Text, "Export demand")
}

func TestForecast_NamesYearAfterPeriodOfAnotherYear(t *testing.T) {
	assert.Contains(t, newForecastFixture(t).askQuestions("wheat next year").Text, "2027 is beyond the wheat forecast, which ends on 28 September 2026.")
}
