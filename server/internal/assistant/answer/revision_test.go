package answer_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"sheaf/server/internal/oapi"
)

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

func TestRevision_DoesNotUseSinceDateAsTarget(t *testing.T) {
	f := newForecastFixture(t)
	f.publishForecasts(newForecast("WHEAT", 1, 200))

	assert.Equal(t, f.askQuestions("what changed for wheat").Text, f.askQuestions("what changed in the wheat forecast since October").Text)
}

func TestRevision_NamesNearestHorizon(t *testing.T) {
	f := newForecastFixture(t)
	f.publishForecasts(newForecast("WHEAT", 1, 200))

	assert.Contains(t, f.askQuestions("wheat revision at 26 weeks").Text, "There is no comparison at 26 weeks; the nearest is at 12 weeks.")
}
