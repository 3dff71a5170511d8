package interpret

import (
	"encoding/json"
	"math/rand/v2"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sheaf/server/internal/oapi"
)

func TestParseQuestion_FollowUpEqualsCompleteQuestion(t *testing.T) {
	for complete, conversation := range map[string][]string{
		"corn forecast for 12 weeks":            {"wheat forecast for 12 weeks", "and corn?"},
		"wheat forecast for 6 months":           {"wheat forecast", "six months"},
		"wheat forecast for 4 weeks":            {"cocoa news", "wheat 4w"},
		"corn forecast for 6 weeks":             {"corn in 4 weeks", "and 6?"},
		"corn forecast for 6 months":            {"corn in 3 months", "and 6?"},
		"rapeseed meal forecast":                {"rapeseed forecast", "and the meal?"},
		"chance SMP is above 2000":              {"chance SMP is above 2500", "2000"},
		"wheat P90":                             {"wheat forecast", "what is the P90?"},
		"wheat drivers":                         {"wheat forecast", "thanks", "why?"},
		"wheat price now":                       {"wheat a year ago", "and now?"},
		"wheat two years ago":                   {"wheat a year ago", "and two years?"},
		"cream forecast for 12 weeks":           {"butter forecast for 12 weeks", "ok, cream then"},
		"compare wheat, corn and oats":          {"wheat forecast", "compare with corn", "and oats?"},
		"compare wheat and oats":                {"wheat vs corn", "oats instead of corn"},
		"compare corn and rice":                 {"wheat vs corn", "swap wheat for rice"},
		"chance wheat is below 250":             {"chance wheat is above 250", "and below?"},
		"probability for corn":                  {"chance wheat is above 250", "and corn?"},
		"chance gouda is above 4000":            {"chance cheese is above 4000", "Gouda"},
		"wheat if energy falls 20%":             {"wheat if energy falls 10%", "make it 20%"},
		"wheat if energy falls 15%":             {"what if energy gets cheaper", "Wheat", "15%"},
		"which dairy product rises most":        {"which market rises most", "and in dairy?"},
		"summarise this week's briefing":        {"wheat forecast", "summarise this week's briefing"},
		"what is the outlook for soybean meal?": {"wheat forecast for 12 weeks", "what is the outlook for soybean meal?"},
	} {
		assert.Equal(t, parseQuery(complete), parseQuery(conversation...), conversation)
	}
}

func TestParseQuestion_FollowsRequestInsteadOfBackground(t *testing.T) {
	for question, expected := range map[string]oapi.Intent{
		"Dear team, we read the briefing and the news with interest. Where do you expect wheat to be in May? Kind regards": oapi.IntentForecast,
		"I saw that the wheat forecast was revised, but what I want to know is how accurate it has been":                   oapi.IntentAccuracy,
		"so um our supplier says cream will go up so I just wanted to check what it cost six months ago":                   oapi.IntentHistory,
		"I'm not asking whether to buy, only why cream is so high":                                                         oapi.IntentDrivers,
		"We buy a lot of wheat. Please proofread the attached letter.":                                                     oapi.IntentUnsupported,
	} {
		assert.Equal(t, expected, parseQuery(question).Intent, question)
	}
}

func TestParseQuestion_UnderstandsStarterQuestionsOfApp(t *testing.T) {
	for question, expected := range map[string]oapi.Intent{
		"Chart raw milk path": oapi.IntentForecast, "Which market rises most?": oapi.IntentRanking,
		"Compare wheat and corn": oapi.IntentComparison, "What drives oats?": oapi.IntentDrivers,
		"What changed for cocoa?": oapi.IntentRevision, "Euro exchange rate +10% for pork": oapi.IntentReaction,
		"Seasonal pattern of cream": oapi.IntentSeasonal, "What’s due this week?": oapi.IntentKeyDates,
	} {
		assert.Equal(t, expected, parseQuery(question).Intent, question)
	}
}

func TestParseQuestion_FindsRankingCriterion(t *testing.T) {
	for question, expected := range map[string]Criterion{
		"which market rises most": CriterionRise, "which grain looks weakest": CriterionFall,
		"biggest movers": CriterionMovement, "which market is least certain": CriterionUncertainty,
		"which market is least volatile": CriterionStability, "overview of my markets": "",
	} {
		assert.Equal(t, expected, parseQuery(question).Criterion, question)
	}
}

func TestParseQuestion_RejectsTextWithoutMeaning(t *testing.T) {
	for _, question := range []string{"", "???", "🌾", "小麦", "xqzt vbnm", strings.Repeat("a", 2000)} {
		assert.Equal(t, oapi.IntentUnsupported, parseQuery("wheat forecast", question).Intent, question)
	}
}

func TestParseQuestion_ReturnsValidQueryForRandomTokens(t *testing.T) {
	words := strings.Fields(`wheat corn dairy butter stocks euro not skip no sorry and or , . ? - + / % € k 0 -0 1 31 53 2026 1.850
		999999999 99999999999999999999 1.2.3 31/02/2026 0001-01-01 9999-12-31 one hundred thousand point a half quarter by last next this
		since ago end of week weeks years may february q4 winter friday tomorrow per kg above if chance seasonal versus news why`)
	random := rand.New(rand.NewPCG(1, 2))
	var result Result
	for range 1500 {
		tokens := make([]string, 1+random.IntN(8))
		for index := range tokens {
			tokens[index] = words[random.IntN(len(words))]
		}
		question := strings.Join(tokens, " ")
		result = ParseQuestion(Input{Question: question, Today: testToday, Markets: testMarkets[:2], Previous: result.Context})

		require.True(t, result.Query.Intent.Valid(), question)
		encoded, err := json.Marshal(result.Context)
		require.NoError(t, err, question)
		require.NoError(t, json.Unmarshal(encoded, &Query{}), question)
	}
}

func TestExpandTemplate_CyclesAlternatives(t *testing.T) {
	assert.Equal(t, []string{"a x d", "b x ", "c x d"}, expandTemplate("(a|b|c) x (d|)"))
}

func TestTrainClassifier_IsDeterministic(t *testing.T) {
	trainingSet := buildTrainingSet(loadModel().vocabulary, loadExamples()[300:500])

	assert.Equal(t, trainClassifier(trainingSet), trainClassifier(trainingSet))
}

func TestParseQuestion_KeepsBestGuessOfUncertainQuestion(t *testing.T) {
	result := parseConversation(testMarkets, "wheat news history accuracy calendar")

	require.NotEmpty(t, result.Candidates)
	assert.Equal(t, result.Candidates[0], result.Query.Intent)
	assert.Equal(t, []string{"WHEAT"}, result.Query.CommodityCodes)
}
