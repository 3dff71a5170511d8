package answer_test

import (
	"math/rand/v2"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"sheaf/server/internal/assistant/answer"
	"sheaf/server/internal/oapi"
)

func TestComposeAnswer_IsWellFormedInRandomConversation(t *testing.T) {
	f := newFullFixture(t)
	starts := slices.Concat([]string{"and", "and corn", "and oats", "and the grains", "show the spread"}, wheatQuestions, overviewQuestions)
	endings := []string{
		"", "tomorrow", "yesterday", "in 0 weeks", "in 999 years", "999 years ago", "on 31 February", "in 2021", "in 2049", "this year",
		"since Monday", "last month", "in September", "ever", "above 0", "below 999999999 per lb", "-100%", "0%", "+50%",
	}
	random := rand.New(rand.NewPCG(1, 2))
	var composed answer.Answer
	for range 500 {
		question := starts[random.IntN(len(starts))] + " " + endings[random.IntN(len(endings))]
		composed = f.askFollowUp(composed, question)

		assert.NotEmpty(t, composed.Text, question)
		assert.NotRegexp(t, `%!|NaN|Inf|  |\.\.`, composed.Text, question)
		assert.Zero(t, strings.Count(composed.Text, "**")%2, question)
		if composed.Chart != nil {
			assertWellFormedChart(t, *composed.Chart, question)
		}
	}
}

func assertWellFormedChart(t *testing.T, chart oapi.ChartSpec, question string) {
	assert.NotEmpty(t, chart.Series, question)
	for _, series := range chart.Series {
		assert.NotEmpty(t, series.Points, question)
		for index := 1; index < len(series.Points) && chart.Type == oapi.ChartSpecTypeLine; index++ {
			assert.Less(t, series.Points[index-1].X, series.Points[index].X, question)
		}
	}
}
