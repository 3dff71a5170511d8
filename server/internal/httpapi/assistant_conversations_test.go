package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sheaf/server/internal/assistant"
	"sheaf/server/internal/httpapi/apitest"
	"sheaf/server/internal/oapi"
)

func (f *assistantFixture) listTitles() (titles []string) {
	for _, conversation := range f.listConversations() {
		titles = append(titles, conversation.Title)
	}
	return titles
}

func TestGetConversation_ReturnsMessagesAsStreamed(t *testing.T) {
	t.Parallel()
	f := newAssistantFixture(t)
	first := f.askQuestion("wheat forecast")
	second := f.sendRequest(newFollowUpRequest(first, "why?"))

	messages := f.getMessages(first)

	require.Len(t, messages, 4)
	assert.Equal(t, []string{"wheat forecast", first.text, "why?"}, []string{messages[0].Text, messages[1].Text, messages[2].Text})
	assert.Equal(t, oapi.Message{
		ID: second.MessageID, Role: oapi.MessageRoleAssistant, Status: oapi.MessageStatusDone, CreatedAt: apitest.StartTime,
		Text: second.text, Chart: second.chart, InterpretationLabel: &second.InterpretationLabel,
		Sources: second.Sources, Suggestions: second.Suggestions,
	}, messages[3])
}

func TestGetConversation_WithholdsAnswersAboutRevokedCommodity(t *testing.T) {
	t.Parallel()
	f := newAssistantFixture(t)
	corn := f.askQuestion("corn forecast")
	f.sendRequest(newFollowUpRequest(corn, "wheat forecast"))
	f.sendRequest(newFollowUpRequest(corn, "which market rises most?"))
	f.SetEntitlements(f.client.User, "CORN")

	messages := f.getMessages(corn)

	assert.Equal(t, corn.text, messages[1].Text)
	for _, message := range []oapi.Message{messages[3], messages[5]} {
		assert.Equal(t, "Not included in your access.", message.Text)
		assert.Nil(t, message.Chart)
		assert.Empty(t, message.Sources)
	}
}

func TestGetConversation_RestoresAnswerWithEntitlement(t *testing.T) {
	t.Parallel()
	f := newAssistantFixture(t)
	answer := f.askQuestion("wheat forecast")
	f.SetEntitlements(f.client.User, "CORN")
	f.SetEntitlements(f.client.User, "WHEAT")

	assert.Equal(t, answer.text, f.getMessages(answer)[1].Text)
}

func TestConversations_AreHiddenFromOtherUsers(t *testing.T) {
	t.Parallel()
	f := newAssistantFixture(t)
	answer := f.askQuestion("wheat forecast")
	other := f.SignInNewUser("WHEAT")

	for _, response := range []*apitest.Response{
		other.Get(answer.getConversationPath()),
		other.Delete(answer.getConversationPath()),
		other.Post(askPath, newFollowUpRequest(answer, "why?")),
	} {
		response.RequireError(http.StatusNotFound, oapi.ErrorCodeNotFound)
	}
	assert.Empty(t, apitest.Decode[oapi.ConversationList](other.Get(conversationsPath)).Items)
	assert.Len(t, f.getMessages(answer), 2)
}

func TestListConversations_OrdersByLastUse(t *testing.T) {
	t.Parallel()
	f := newAssistantFixture(t)
	wheat := f.askQuestion("wheat forecast")
	f.Clock.Advance(time.Minute)
	f.askQuestion("which market rises most?")
	f.Clock.Advance(time.Minute)
	f.sendRequest(newFollowUpRequest(wheat, "why?"))

	assert.Equal(t, []string{"Wheat outlook", "Which market rises most?"}, f.listTitles())
}

func TestListConversations_Paginates(t *testing.T) {
	t.Parallel()
	f := newAssistantFixture(t)
	oldest := f.askQuestion("wheat forecast")
	f.advanceClock(time.Hour)
	f.askQuestions(assistant.PageSize)

	firstPage := apitest.Decode[oapi.ConversationList](f.client.Get(conversationsPath))
	secondPage := apitest.Decode[oapi.ConversationList](f.client.Get(conversationsPath + "?cursor=" + *firstPage.NextCursor))

	assert.Len(t, firstPage.Items, assistant.PageSize)
	require.Len(t, secondPage.Items, 1)
	assert.Equal(t, oldest.ConversationID, secondPage.Items[0].ID)
}

func TestDeleteConversation_DeletesOnlyThatOne(t *testing.T) {
	t.Parallel()
	f := newAssistantFixture(t)
	f.askQuestion("corn forecast")

	f.client.Delete(f.askQuestion("wheat forecast").getConversationPath()).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []string{"Corn outlook"}, f.listTitles())
}

func TestLogout_DeletesOnlyConversationsOfThatSession(t *testing.T) {
	t.Parallel()
	f := newAssistantFixture(t)
	f.askQuestion("corn forecast")
	f.signInAgain()
	f.askQuestion("wheat forecast")

	f.logOut()
	f.signInAgain()

	assert.Equal(t, []string{"Corn outlook"}, f.listTitles())
}
