package answer_test

import (
	"os"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"go.yaml.in/yaml/v3"
)

func TestHelp_HasTextForEveryTopic(t *testing.T) {
	f := newFixture(t)
	content, err := os.ReadFile("../interpret/data/vocabulary/help_topics.yaml")
	require.NoError(t, err)
	var phrasesByTopic map[string]string
	require.NoError(t, yaml.Unmarshal(content, &phrasesByTopic))
	questions := []string{"hello", "thanks", "what can you do", "where does the data come from", "which markets do you cover", "what does contango mean"}
	for topic, phrases := range phrasesByTopic {
		if !slices.Contains([]string{"greeting", "thanks", "abilities", "data_source", "markets"}, topic) {
			questions = append(questions, "what does "+strings.Split(phrases, ",")[0]+" mean?")
		}
	}

	questionsByText := map[string]string{}
	for _, question := range questions {
		composed := f.askQuestions(question)
		assert.Equal(t, "Help", composed.Label, question)
		assert.Empty(t, questionsByText[composed.Text], question)
		questionsByText[composed.Text] = question
	}
}

func TestUnsupported_NamesUncoveredCommodity(t *testing.T) {
	composed := newFixture(t).askQuestions("soybean oil forecast")

	assert.Equal(t, "Soybean oil · Not covered", composed.Label)
	assert.Contains(t, composed.Text, "Your provider doesn’t cover soybean oil")
}

func TestUnsupported_NamesDriverThatIsAskedAsCommodity(t *testing.T) {
	assert.Equal(t, "Natural gas · Not covered", newFixture(t).askQuestions("natural gas forecast").Label)
}

func TestUnsupported_OffersAbilities(t *testing.T) {
	composed := newFixture(t).askQuestions("tell me a joke")

	assert.Contains(t, composed.Text, "I didn’t understand that as a question about your markets. I can show forecasts")
	assert.Contains(t, composed.Suggestions, "Wheat forecast")
}
