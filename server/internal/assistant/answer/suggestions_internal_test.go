package answer

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"sheaf/server/internal/assistant/interpret"
	"sheaf/server/internal/oapi"
)

func TestQuestionsByIntent_AreInterpretedAsThatIntent(t *testing.T) {
	for intent, question := range questionsByIntent {
		assert.Equal(t, intent, interpret.ParseQuestion(interpret.Input{Question: question}).Query.Intent, question)
	}
}

func TestCompose_OffersCandidatesOfUncertainQuestion(t *testing.T) {
	c := composer{
		query:  interpret.Query{Intent: oapi.IntentNews},
		result: interpret.Result{Candidates: []oapi.Intent{oapi.IntentNews, oapi.IntentHelp, oapi.IntentForecast}},
	}

	assert.NoError(t, c.compose(t.Context()))

	assert.Contains(t, c.answer.Text, "I’m not sure that I understood.")
	assert.Equal(t, []string{questionNews, questionForecast}, c.answer.Suggestions)
}
