package httpapi_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sheaf/server/internal/oapi"
)

func TestAskAssistant_StreamsTextAndLineChart(t *testing.T) {
	t.Parallel()
	answer := newAssistantFixture(t).askQuestion("chart corn path")

	assert.Greater(t, len(answer.eventNames), 5)
	assert.Equal(t, []string{"start", "delta", "chart", "done"}, slices.Compact(answer.eventNames))
	assert.Equal(t, oapi.Interpretation{Intent: oapi.IntentForecast, CommodityCodes: []string{"CORN"}}, answer.Interpretation)
	assert.Equal(t, "Corn · Forecast · 26 weeks", answer.InterpretationLabel)
	assert.Equal(t, "Corn outlook", answer.ConversationTitle)
	assert.Contains(t, answer.text, "Corn is forecast to fall **2.5%** to **195.00 EUR/t** by 28 September")
	assert.Equal(t, oapi.ChartSpecTypeLine, answer.chart.Type)
}

func TestAskAssistant_DisablesCompressionAndProxyBuffering(t *testing.T) {
	t.Parallel()
	f := newAssistantFixture(t)

	stream := f.client.WithHeader("Accept-Encoding", "gzip").OpenStream(http.MethodPost, askPath, newAskRequest("hello"))

	assert.Empty(t, stream.Header.Get("Content-Encoding"))
	assert.Equal(t, "no", stream.Header.Get("X-Accel-Buffering"))
	assert.Equal(t, "start", stream.ReadAllEvents()[0].Name)
}

func TestAskAssistant_StreamsToClientWithoutGzip(t *testing.T) {
	t.Parallel()
	client := newAssistantFixture(t).client.WithHeader("Accept-Encoding", "identity")

	events := client.OpenStream(http.MethodPost, askPath, newAskRequest("hello")).ReadAllEvents()

	assert.Equal(t, "done", events[len(events)-1].Name)
}

func TestAskAssistant_UsesNumberFormat(t *testing.T) {
	t.Parallel()
	request := newAskRequest("wheat forecast")
	request.NumberFormat = &oapi.NumberFormat{DecimalSeparator: ",", GroupingSeparator: "."}

	assert.Contains(t, newAssistantFixture(t).sendRequest(request).text, "**5,0%** to **210,00 EUR/t**")
}

func TestAskAssistant_ContinuesConversationOnAnotherProcess(t *testing.T) {
	t.Parallel()
	f := newAssistantFixture(t)
	first := f.askQuestion("wheat forecast for 12 weeks")
	f.client = f.StartPeer().SignIn(f.client.User)

	second := f.sendRequest(newFollowUpRequest(first, "and corn?"))

	assert.Equal(t, "Corn · Forecast · 12 weeks", second.InterpretationLabel)
	assert.Equal(t, first.ConversationID, second.ConversationID)
	assert.Equal(t, "Wheat outlook", second.ConversationTitle)
}

func TestAskAssistant_UsesContextCommodityUntilAnotherIsNamed(t *testing.T) {
	t.Parallel()
	f := newAssistantFixture(t)
	sendWithContext := func(request oapi.AskRequest) streamedAnswer {
		request.ContextCommodityCode = new("CORN")
		return f.sendRequest(request)
	}

	first := sendWithContext(newAskRequest("why?"))
	sendWithContext(newFollowUpRequest(first, "wheat forecast"))
	third := sendWithContext(newFollowUpRequest(first, "why?"))

	assert.Equal(t, "Corn · Drivers", first.InterpretationLabel)
	assert.Equal(t, "Wheat · Drivers", third.InterpretationLabel)
}

func TestAskAssistant_LimitsLengthInCharacters(t *testing.T) {
	t.Parallel()
	f := newAssistantFixture(t)
	question := strings.Repeat("€", 2000)

	assert.Equal(t, question, f.getMessages(f.askQuestion(question))[0].Text)
	f.client.Post(askPath, newAskRequest(question+"€")).RequireInvalidField("question")
}

func TestAskAssistant_RejectsBlankQuestionWithoutCountingIt(t *testing.T) {
	t.Parallel()
	f := newAssistantFixture(t)

	f.client.Post(askPath, newAskRequest(" \n")).RequireInvalidField("question")

	assert.Equal(t, 29, f.askQuestion("hello").RemainingQuestionCount)
}

func TestAskAssistant_ReplaysRepeatedRequestID(t *testing.T) {
	t.Parallel()
	f := newAssistantFixture(t)
	request := newAskRequest("wheat forecast")

	first, second := f.sendRequest(request), f.sendRequest(request)

	assert.Equal(t, first, second)
	assert.Len(t, f.listConversations(), 1)
	assert.Len(t, f.getMessages(first), 2)
}

func TestAskAssistant_ScopesRequestIDToUser(t *testing.T) {
	t.Parallel()
	f := newAssistantFixture(t)
	request := newAskRequest("wheat forecast")
	first := f.sendRequest(request)
	f.client, request.Question = f.SignInNewUser("CORN"), "corn forecast"

	second := f.sendRequest(request)

	assert.NotEqual(t, first.ConversationID, second.ConversationID)
	assert.Equal(t, []string{"CORN"}, second.Interpretation.CommodityCodes)
}

func TestAskAssistant_WithholdsReplayAfterRevocation(t *testing.T) {
	t.Parallel()
	f := newAssistantFixture(t)
	request := newAskRequest("wheat forecast")
	require.NotNil(t, f.sendRequest(request).chart)
	f.SetEntitlements(f.client.User, "CORN")

	replayed := f.sendRequest(request)

	assert.Equal(t, "Not included in your access.", replayed.text)
	assert.Nil(t, replayed.chart)
}
