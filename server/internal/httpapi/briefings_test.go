package httpapi_test

import (
	"encoding/base64"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sheaf/server/internal/briefing/briefingtest"
	"sheaf/server/internal/calendar"
	"sheaf/server/internal/httpapi/apitest"
	"sheaf/server/internal/market/markettest"
	"sheaf/server/internal/news/newstest"
	"sheaf/server/internal/oapi"
	"sheaf/server/internal/pdf/pdftest"
)

func newCurrentBriefing(server *apitest.Server, commodityCodes ...string) oapi.BriefingInput {
	return briefingtest.NewBriefing(calendar.DateOf(server.Clock.Now()).WeekStart(), commodityCodes...)
}

// publishBriefingInput returns the client path of the briefing.
func publishBriefingInput(server *apitest.Server, input oapi.BriefingInput) string {
	return "/briefings/" + apitest.Decode[oapi.BriefingPublication](server.Provider.Post("/provider/briefings", input)).ID.String()
}

func TestContentRoutes_NeverMentionNonEntitledCommodity(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	wheatClient, fullClient := server.SignInNewUser("WHEAT"), server.SignInNewUser("WHEAT", "COCOA")
	now := server.Clock.Now()
	cocoaForecast := markettest.NewForecast("COCOA", now, 210)
	cocoaForecast.Currency, cocoaForecast.Drivers[0].Name = "GBP", "Cocoa arrivals"
	forecasts := oapi.ForecastBatch{Forecasts: []oapi.ForecastInput{cocoaForecast, markettest.NewForecast("WHEAT", now, 205)}}
	server.Provider.Post("/provider/forecasts", forecasts).RequireStatus(http.StatusOK)
	items := publishNewsItems(server, newstest.NewItem("Cocoa crop", now, "COCOA"), newstest.NewItem("Port strike", now, "COCOA", "WHEAT"))
	input := newCurrentBriefing(server, "COCOA", "WHEAT")
	input.NewsIds = &[]uuid.UUID{items[0].ID, items[1].ID}
	briefingPath := publishBriefingInput(server, input)

	readText := func(client *apitest.Client, path string) string {
		body := client.Get(path).RequireStatus(http.StatusOK).Body
		if strings.HasSuffix(path, "/pdf") {
			return strings.ToLower(pdftest.ExtractText(t, body))
		}
		return strings.ToLower(string(body))
	}
	for _, path := range []string{"/briefings", briefingPath, briefingPath + "/pdf", "/key-dates", "/news", "/notifications"} {
		assert.Contains(t, readText(fullClient, path), "cocoa", path)
		assert.Contains(t, readText(wheatClient, path), "wheat", path)
		assert.NotContains(t, readText(wheatClient, path), "cocoa", path)
	}
}

func TestBriefingRoutes_HideBriefingWithoutEntitledSection(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	path := publishBriefingInput(server, newCurrentBriefing(server, "COCOA"))
	client := server.SignInNewUser("WHEAT")

	assert.Empty(t, apitest.Decode[oapi.BriefingList](client.Get("/briefings")).Items)
	assert.Empty(t, apitest.Decode[oapi.KeyDateList](client.Get("/key-dates")).Items)
	client.Get(path).RequireError(http.StatusForbidden, oapi.ErrorCodeNotEntitled)
	client.Get(path+"/pdf").RequireError(http.StatusForbidden, oapi.ErrorCodeNotEntitled)
}

func TestListBriefings_EqualsDetailWithoutSectionsAndNews(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	path := publishBriefingInput(server, newCurrentBriefing(server, "WHEAT"))
	client := server.SignInNewUser("WHEAT")

	detail := apitest.Decode[oapi.Briefing](client.Get(path))
	require.Len(t, *detail.Sections, 1)
	detail.Sections, detail.News = nil, nil

	assert.Equal(t, []oapi.Briefing{detail}, apitest.Decode[oapi.BriefingList](client.Get("/briefings")).Items)
}

func TestListBriefings_RejectsCursorInYearZero(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).SignInNewUser("WHEAT")
	cursor := base64.RawURLEncoding.EncodeToString([]byte(`"0000-01-03"`))

	client.Get("/briefings?cursor="+cursor).RequireError(http.StatusBadRequest, oapi.ErrorCodeInvalidRequest)
}

func TestPublishBriefing_DryRunStoresNothing(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.SignInNewUser("WHEAT")

	response := server.Provider.Post("/provider/briefings?dryRun=true", newCurrentBriefing(server, "WHEAT"))

	assert.Equal(t, []string{"WHEAT"}, apitest.Decode[oapi.BriefingPublication](response).CommodityCodes)
	assert.Empty(t, apitest.Decode[oapi.BriefingPublicationList](server.Provider.Get("/provider/briefings")).Items)
	assert.Empty(t, apitest.Decode[oapi.NotificationList](client.Get("/notifications")).Items)
}

func TestWithdrawBriefing_HidesBriefingAndCachedPDF(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	path := publishBriefingInput(server, newCurrentBriefing(server, "WHEAT"))
	client := server.SignInNewUser("WHEAT")
	client.Get(path + "/pdf").RequireStatus(http.StatusOK)

	server.Provider.Delete("/provider" + path).RequireStatus(http.StatusNoContent)

	assert.Empty(t, apitest.Decode[oapi.BriefingList](client.Get("/briefings")).Items)
	client.Get(path).RequireError(http.StatusNotFound, oapi.ErrorCodeNotFound)
	client.Get(path+"/pdf").RequireError(http.StatusNotFound, oapi.ErrorCodeNotFound)
}
