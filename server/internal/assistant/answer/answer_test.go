package answer_test

import (
	"encoding/json"
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sheaf/server/internal/account"
	"sheaf/server/internal/briefing/briefingtest"
	"sheaf/server/internal/format"
	"sheaf/server/internal/news/newstest"
	"sheaf/server/internal/oapi"
)

const notEntitledText = "Not included in your access."

// wheatQuestions has a question about wheat for every intent that has market data.
var wheatQuestions = []string{
	"wheat forecast", "wheat price", "wheat history", "wheat drivers", "wheat vs corn", "rank wheat, corn and oats by upside",
	"chance wheat is above 215 in 4 weeks", "wheat revision", "wheat track record", "wheat if stocks fall 12.5%",
	"wheat seasonality", "wheat news", "wheat briefing", "wheat key dates", "should I buy wheat",
}

var overviewQuestions = []string{
	"prices of all my markets", "overview of my markets", "which market is most uncertain", "which market rose most since January",
	"compare the grains", "how did the grains move last year", "why are grains rising", "any revisions?", "how accurate are you",
	"any news?", "briefing", "key dates", "hello", "which markets do you cover",
}

func newFullFixture(t *testing.T) *fixture {
	f := newFixture(t)
	for _, code := range []string{"WHEAT", "CORN"} {
		f.publishSeasonalPrices(code)
		f.publishWeeklyForecasts(code, 12)
		f.publishNews(newstest.NewItem(code+" exports jump", testTime, code), newstest.NewItem(code+" stocks shrink", testTime, code))
	}
	f.publishBriefing(briefingtest.NewBriefing(testToday, "WHEAT", "CORN"))
	return f
}

func (f *fixture) publishWeeklyForecasts(code string, count int) {
	var forecasts []oapi.ForecastInput
	for ageWeeks := range count {
		forecasts = append(forecasts, newForecast(code, ageWeeks, 210))
	}
	f.publishForecasts(forecasts...)
}

func TestComposeAnswer_RefusesCommodityOutsideEntitlements(t *testing.T) {
	f := newFullFixture(t)
	f.principal.Entitlements = []string{"CORN", "OATS", account.EntitlementReactionLab, account.EntitlementSeasonal}

	for _, question := range append([]string{"dairy news"}, wheatQuestions...) {
		refusal := f.askQuestions(question)
		assert.Equal(t, notEntitledText, refusal.Text, question)
		assert.Nil(t, refusal.Chart, question)
		assert.Empty(t, refusal.Sources, question)
	}
}

func TestComposeAnswer_RefusesToolOutsideEntitlements(t *testing.T) {
	f := newForecastFixture(t)
	f.principal.Entitlements = []string{"WHEAT"}

	assert.Equal(t, notEntitledText, f.askQuestions("wheat seasonality").Text)
	assert.Equal(t, notEntitledText, f.askQuestions("wheat if stocks fall 10%").Text)
}

func TestComposeAnswer_OmitsOtherCommoditiesFromOverviews(t *testing.T) {
	f := newFullFixture(t)
	f.principal.Entitlements = []string{"CORN", "OATS"}

	for _, question := range overviewQuestions {
		encoded, err := json.Marshal(f.askQuestions(question))
		require.NoError(t, err)
		assert.NotContains(t, strings.ToLower(string(encoded)), "wheat", question)
		assert.Contains(t, strings.ToLower(string(encoded)), "corn", question)
	}
}

func TestRestrictTo_WithholdsEveryAnswerAboutRevokedCommodity(t *testing.T) {
	f := newFullFixture(t)
	withoutWheat := account.Principal{Entitlements: f.principal.Entitlements[1:]}

	for _, question := range append([]string{"overview of my markets", "any news?", "briefing"}, wheatQuestions...) {
		composed := f.askQuestions(question)
		assert.NotEqual(t, notEntitledText, composed.RestrictTo(f.principal).Text, question)
		assert.Equal(t, notEntitledText, composed.RestrictTo(withoutWheat).Text, question)
	}
}

func TestComposeAnswer_SaysThatDataIsMissing(t *testing.T) {
	f := newFixture(t)

	for _, question := range wheatQuestions {
		composed := f.askQuestions(question)
		assert.Regexp(t, `(There is no|too few|too little|list no) `, composed.Text, question)
		assert.Nil(t, composed.Chart, question)
	}
}

func TestComposeAnswer_UnderstandsEverySuggestion(t *testing.T) {
	f := newFullFixture(t)
	f.formatter = format.Formatter{DecimalSeparator: ",", GroupingSeparator: "."}
	incompleteQuestions := []string{"forecast", "compare wheat", "odds for wheat", "wheat above 0,21?", "run a scenario on wheat", "wheat if stocks move", "butter"}

	for _, question := range slices.Concat(wheatQuestions, overviewQuestions, incompleteQuestions) {
		first := f.askQuestions(question)
		require.NotEmpty(t, first.Suggestions, question)
		for _, suggestion := range first.Suggestions {
			second := f.askFollowUp(first, suggestion)
			assert.Equal(t, getSuggestedIntent(first.Interpretation, suggestion), second.Interpretation.Intent, "%s → %s", question, suggestion)
			assert.NotEqual(t, first.Label+first.Text, second.Label+second.Text, "%s → %s", question, suggestion)
		}
	}
}

// getSuggestedIntent returns the intent that suggestion stands for. One that
// only changes a detail keeps the previous intent.
func getSuggestedIntent(previous oapi.Interpretation, suggestion string) oapi.Intent {
	for pattern, intent := range map[string]oapi.Intent{
		`Why|drives`: oapi.IntentDrivers, `Compare|spread`: oapi.IntentComparison, `changed`: oapi.IntentRevision,
		`accurate`: oapi.IntentAccuracy, `news`: oapi.IntentNews, `coming up`: oapi.IntentKeyDates, `briefing`: oapi.IntentBriefing,
		`^Which`: oapi.IntentRanking, `history|ago`: oapi.IntentHistory, `What if`: oapi.IntentReaction,
	} {
		if regexp.MustCompile(pattern).MatchString(suggestion) {
			return intent
		}
	}
	switch {
	case strings.HasSuffix(suggestion, "forecast") && len(previous.CommodityCodes) > 1:
		return oapi.IntentComparison
	case strings.HasSuffix(suggestion, "forecast") || previous.Intent == oapi.IntentUnsupported:
		return oapi.IntentForecast
	default:
		return previous.Intent
	}
}

func TestComposeAnswer_AsksForMissingCommodity(t *testing.T) {
	f := newForecastFixture(t)

	clarification := f.askQuestions("what is the outlook for 12 weeks?")

	assert.Equal(t, "Which market do you mean?", clarification.Text)
	assert.Equal(t, []string{"Wheat", "Corn", "Oats", "Beef"}, clarification.Suggestions)
	assert.Equal(t, "Corn · Forecast · 12 weeks", f.askFollowUp(clarification, "Corn").Label)
}

func TestComposeAnswer_AssumesOnlyEntitledCommodity(t *testing.T) {
	f := newForecastFixture(t)
	f.principal.Entitlements = []string{"CORN"}

	assert.Equal(t, "Corn · Forecast · 26 weeks", f.askQuestions("what is the outlook?").Label)
}
