package httpapi_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sheaf/server/internal/httpapi/apitest"
	"sheaf/server/internal/market/markettest"
	"sheaf/server/internal/oapi"
)

func publishNotifiedForecasts(server *apitest.Server, commodityCodes ...string) []oapi.ForecastBatchItem {
	var batch oapi.ForecastBatch
	for _, code := range commodityCodes {
		batch.Forecasts = append(batch.Forecasts, markettest.NewForecast(code, server.Clock.Now(), 205))
	}
	return apitest.Decode[oapi.ForecastBatchResult](server.Provider.Post("/provider/forecasts", batch)).Items
}

func readNotification(t *testing.T, stream *apitest.Stream) oapi.Notification {
	event, isOpen := stream.ReadEvent()
	require.True(t, isOpen, "the stream ended")
	require.Equal(t, "notification", event.Name)
	return apitest.DecodeEvent[oapi.Notification](t, event)
}

func TestListNotifications_HasOneItemPerForecastBatch(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.SignInNewUser("WHEAT", "CORN")

	publishNotifiedForecasts(server, "OATS", "CORN", "WHEAT")
	publishNotifiedForecasts(server, "OATS", "CORN", "WHEAT")

	list := apitest.Decode[oapi.NotificationList](client.Get("/notifications?afterId="))
	assert.Equal(t, []oapi.Notification{{
		ID:             list.LatestID,
		Kind:           oapi.NotificationKindForecast,
		CreatedAt:      server.Clock.Now(),
		CommodityCodes: []string{"WHEAT", "CORN"},
		CommodityNames: []string{"Wheat", "Corn"},
	}}, list.Items)
}

func TestListNotifications_OmitsWithdrawnForecast(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.SignInNewUser("WHEAT")
	forecastID := publishNotifiedForecasts(server, "WHEAT")[0].ID

	server.Provider.Delete("/provider/forecasts/" + forecastID.String()).RequireStatus(http.StatusNoContent)

	assert.Empty(t, apitest.Decode[oapi.NotificationList](client.Get("/notifications?afterId=0")).Items)
}

func TestStreamNotifications_DeliversBriefingPublishedOnPeer(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	stream := server.SignInNewUser("WHEAT").OpenStream(http.MethodGet, "/notifications/stream", nil)

	path := publishBriefingInput(server.StartPeer(), newCurrentBriefing(server, "WHEAT"))

	notification := readNotification(t, stream)
	assert.Equal(t, oapi.NotificationKindBriefing, notification.Kind)
	assert.Equal(t, path, "/briefings/"+notification.BriefingID.String())
	assert.Equal(t, 14, *notification.IsoWeek)
}

func TestStreamNotifications_StreamsToClientWithoutGzip(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	stream := server.SignInNewUser("WHEAT").WithHeader("Accept-Encoding", "identity").OpenStream(http.MethodGet, "/notifications/stream", nil)

	publishNotifiedForecasts(server, "WHEAT")

	assert.Equal(t, oapi.NotificationKindForecast, readNotification(t, stream).Kind)
}

func TestStreamNotifications_ResumesAfterId(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.SignInNewUser("WHEAT", "CORN", "OATS")
	stream := client.OpenStream(http.MethodGet, "/notifications/stream", nil)
	publishNotifiedForecasts(server, "WHEAT")
	lastID := readNotification(t, stream).ID
	stream.Close()

	publishNotifiedForecasts(server, "CORN")
	stream = client.OpenStream(http.MethodGet, fmt.Sprintf("/notifications/stream?afterId=%d", lastID), nil)
	publishNotifiedForecasts(server, "OATS")

	assert.Equal(t, []string{"CORN"}, readNotification(t, stream).CommodityCodes)
	assert.Equal(t, []string{"OATS"}, readNotification(t, stream).CommodityCodes)
}

func TestStreamNotifications_EndsAfterLogout(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.SignInNewUser("WHEAT")
	stream := client.OpenStream(http.MethodGet, "/notifications/stream", nil)

	client.Post("/auth/logout", nil).RequireStatus(http.StatusNoContent)
	publishNotifiedForecasts(server, "WHEAT")

	assert.Empty(t, stream.ReadAllEvents())
}

func TestRegisterDevice_ReturnsRegistration(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).SignInNewUser("WHEAT")

	response := client.Put("/devices", oapi.DeviceInput{PushToken: "installation-1", Platform: oapi.PlatformIos})

	assert.Equal(t, oapi.DeviceRegistration{UserID: client.User.ID, PushToken: "installation-1", Platform: oapi.PlatformIos},
		apitest.Decode[oapi.DeviceRegistration](response))
}

func TestUnregisterDevice_SucceedsWithoutRegistration(t *testing.T) {
	t.Parallel()

	apitest.NewServer(t).SignInNewUser("WHEAT").Delete("/devices").RequireStatus(http.StatusNoContent)
}
