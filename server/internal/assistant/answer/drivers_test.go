package answer_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"sheaf/server/internal/oapi"
)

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

func TestDrivers_SaysThatPastMoveIsNotExplained(t *testing.T) {
	assert.Contains(t, newForecastFixture(t).askQuestions("why did wheat fall last month?").Text, "I have no reasons for past moves")
}

func TestDrivers_NamesUnpublishedDriver(t *testing.T) {
	assert.Contains(t, newForecastFixture(t).askQuestions("is freight driving wheat?").Text, "The wheat forecast has no driver called “freight”.")
}
