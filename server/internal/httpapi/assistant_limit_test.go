package httpapi_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"sheaf/server/internal/account/accounttest"
	"sheaf/server/internal/apperror"
	"sheaf/server/internal/assistant"
	"sheaf/server/internal/httpapi/apitest"
	"sheaf/server/internal/oapi"
)

// requireLimitReached returns the Retry-After header of the refusal.
func (f *assistantFixture) requireLimitReached() string {
	response := f.client.Post(askPath, newAskRequest("hello"))
	assert.Equal(f.t, "limit reached", response.RequireError(http.StatusTooManyRequests, oapi.ErrorCodeRateLimited).Message)
	return response.Header.Get("Retry-After")
}

func (f *assistantFixture) advanceClock(duration time.Duration) {
	f.Clock.Advance(duration)
	f.signInAgain()
}

// askConcurrently sends the requests of one new user to two processes at once.
// It returns the remainingQuestionCount of each accepted request.
func askConcurrently(t *testing.T, requestCount int, newRequest func() oapi.AskRequest) []int {
	server := apitest.NewServer(t)
	services := []*assistant.Service{server.Services.Assistant, server.StartPeer().Services.Assistant}
	principal := accounttest.CreatePrincipal(t, server.DB, "WHEAT")
	var remainingCounts []int
	var mutex sync.Mutex
	var group sync.WaitGroup
	for index := range requestCount {
		group.Go(func() {
			reply, err := services[index%2].AskQuestion(t.Context(), principal, newRequest())
			if apperror.CodeOf(err) != oapi.ErrorCodeRateLimited && assert.NoError(t, err) {
				mutex.Lock()
				defer mutex.Unlock()
				remainingCounts = append(remainingCounts, reply.Done.RemainingQuestionCount)
			}
		})
	}
	group.Wait()
	return remainingCounts
}

func TestAssistantLimit_RefusesQuestion31WithoutStoringIt(t *testing.T) {
	t.Parallel()
	f := newAssistantFixture(t)

	assert.Zero(t, f.askQuestions(30).RemainingQuestionCount)

	assert.Equal(t, "3600", f.requireLimitReached())
	assert.Nil(t, apitest.Decode[oapi.ConversationList](f.client.Get(conversationsPath)).NextCursor)
}

func TestAssistantLimit_UsesSlidingWindow(t *testing.T) {
	t.Parallel()
	f := newAssistantFixture(t)
	f.askQuestions(2)
	f.advanceClock(40 * time.Minute)
	f.askQuestions(28)
	assert.Equal(t, "1200", f.requireLimitReached())

	f.advanceClock(20 * time.Minute)

	assert.Zero(t, f.askQuestions(2).RemainingQuestionCount)
	assert.Equal(t, "2400", f.requireLimitReached())
}

func TestAssistantLimit_CountsPerUser(t *testing.T) {
	t.Parallel()
	f := newAssistantFixture(t)
	f.askQuestions(3)
	f.client = f.SignInNewUser("WHEAT")

	assert.Equal(t, 29, f.askQuestions(1).RemainingQuestionCount)
}

func TestAssistantLimit_PersistsAfterDeletionAndLogout(t *testing.T) {
	t.Parallel()
	f := newAssistantFixture(t)
	f.client.Delete(f.askQuestions(2).getConversationPath()).RequireStatus(http.StatusNoContent)
	f.logOut()
	f.signInAgain()

	assert.Equal(t, 27, f.askQuestions(1).RemainingQuestionCount)
}

func TestAssistantLimit_AllowsRetryOfLastQuestion(t *testing.T) {
	t.Parallel()
	f := newAssistantFixture(t)
	f.askQuestions(29)
	request := newAskRequest("wheat forecast")
	first := f.sendRequest(request)

	assert.Equal(t, first, f.sendRequest(request))
}

func TestAssistantLimit_IsExactAcrossConcurrentProcesses(t *testing.T) {
	t.Parallel()
	var expected []int
	for remainingCount := range 30 {
		expected = append(expected, remainingCount)
	}

	assert.ElementsMatch(t, expected, askConcurrently(t, 50, func() oapi.AskRequest { return newAskRequest("hello") }))
}

func TestAssistantLimit_CountsConcurrentRepeatsOnce(t *testing.T) {
	t.Parallel()
	request := newAskRequest("hello")

	assert.Equal(t, []int{29, 29, 29, 29, 29, 29}, askConcurrently(t, 6, func() oapi.AskRequest { return request }))
}
