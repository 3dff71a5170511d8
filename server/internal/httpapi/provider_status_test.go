package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sheaf/server/internal/httpapi/apitest"
	"sheaf/server/internal/oapi"
)

func getProviderStatus(server *apitest.Server) oapi.ProviderStatus {
	return apitest.Decode[oapi.ProviderStatus](server.Provider.Get("/provider/status"))
}

func TestStatusListsCommodityWithoutForecast(t *testing.T) {
	t.Parallel()
	assert.Contains(t, getProviderStatus(apitest.NewServer(t)).OverdueForecasts, oapi.OverdueForecast{CommodityCode: "WHEAT"})
}

func TestStatusListsDeletionRequestUntilUserIsErased(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.SignInNewUser()
	client.Post("/me/deletion", nil).RequireStatus(http.StatusOK)
	server.Clock.Advance(95 * time.Hour)

	expected := oapi.DeletionRequest{UserID: client.User.ID, Email: client.User.Email, RequestedAt: apitest.StartTime, AgeDays: 3}
	assert.Equal(t, []oapi.DeletionRequest{expected}, getProviderStatus(server).DeletionRequests)
	server.Provider.Delete(formatUserPath(client.User.ID)).RequireStatus(http.StatusNoContent)
	assert.Empty(t, getProviderStatus(server).DeletionRequests)
}

func TestStatusListsMailThatNoWorkerDeliveredWithinOneMinute(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	inviteUser(server)
	require.Empty(t, getProviderStatus(server).FailedJobs)

	server.Clock.Advance(time.Minute)

	failedJobs := getProviderStatus(server).FailedJobs
	require.Len(t, failedJobs, 1)
	assert.Equal(t, "mail:invitation", failedJobs[0].Kind)
	assert.Contains(t, failedJobs[0].LastError, "REDIS_URL")
}
