package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"sheaf/server/internal/assistant/interpret"
	"sheaf/server/internal/httpapi/apitest"
	"sheaf/server/internal/market/markettest"
	"sheaf/server/internal/oapi"
)

const (
	askPath           = "/assistant/ask"
	conversationsPath = "/assistant/conversations"
)

func TestMain(m *testing.M) {
	// Under the race detector, training inside the first request could exceed its timeout.
	interpret.TrainModel()
	m.Run()
}

// assistantFixture is a server with wheat and corn forecasts, and a client entitled to both.
type assistantFixture struct {
	*apitest.Server
	t      *testing.T
	client *apitest.Client
}

// streamedAnswer is the content of all events of one answer.
type streamedAnswer struct {
	oapi.AssistantStartEvent
	oapi.AssistantDoneEvent
	eventNames []string
	text       string
	chart      *oapi.ChartSpec
}

func (a streamedAnswer) getConversationPath() string {
	return conversationsPath + "/" + a.ConversationID.String()
}

func newAssistantFixture(t *testing.T) *assistantFixture {
	server := apitest.NewServer(t)
	server.Provider.Post(providerForecastsPath, oapi.ForecastBatch{Forecasts: []oapi.ForecastInput{
		markettest.NewForecast("WHEAT", apitest.StartTime, 210),
		markettest.NewForecast("CORN", apitest.StartTime, 195),
	}}).RequireStatus(http.StatusOK)
	return &assistantFixture{server, t, server.SignInNewUser("WHEAT", "CORN")}
}

func newAskRequest(question string) oapi.AskRequest {
	return oapi.AskRequest{Question: question, RequestID: uuid.New()}
}

func newFollowUpRequest(previous streamedAnswer, question string) oapi.AskRequest {
	return oapi.AskRequest{Question: question, RequestID: uuid.New(), ConversationID: &previous.ConversationID}
}

func (f *assistantFixture) askQuestion(question string) streamedAnswer {
	return f.sendRequest(newAskRequest(question))
}

func (f *assistantFixture) askQuestions(count int) (last streamedAnswer) {
	for range count {
		last = f.askQuestion("hello")
	}
	return last
}

func (f *assistantFixture) sendRequest(request oapi.AskRequest) (answer streamedAnswer) {
	for _, event := range f.client.OpenStream(http.MethodPost, askPath, request).ReadAllEvents() {
		answer.eventNames = append(answer.eventNames, event.Name)
		switch event.Name {
		case "start":
			answer.AssistantStartEvent = apitest.DecodeEvent[oapi.AssistantStartEvent](f.t, event)
		case "delta":
			answer.text += apitest.DecodeEvent[oapi.AssistantDeltaEvent](f.t, event).Text
		case "chart":
			answer.chart = new(apitest.DecodeEvent[oapi.ChartSpec](f.t, event))
		case "done":
			answer.AssistantDoneEvent = apitest.DecodeEvent[oapi.AssistantDoneEvent](f.t, event)
		}
	}
	return answer
}

func (f *assistantFixture) listConversations() []oapi.ConversationSummary {
	return apitest.Decode[oapi.ConversationList](f.client.Get(conversationsPath)).Items
}

func (f *assistantFixture) getMessages(answer streamedAnswer) []oapi.Message {
	return apitest.Decode[oapi.Conversation](f.client.Get(answer.getConversationPath())).Messages
}

func (f *assistantFixture) signInAgain() { f.client = f.SignIn(f.client.User) }

func (f *assistantFixture) logOut() {
	f.client.Post("/auth/logout", nil).RequireStatus(http.StatusNoContent)
}
