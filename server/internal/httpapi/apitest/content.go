package apitest

import (
	"net/http"
	"time"

	"github.com/google/uuid"

	"sheaf/server/internal/briefing/briefingtest"
	"sheaf/server/internal/calendar"
	"sheaf/server/internal/market/markettest"
	"sheaf/server/internal/news/newstest"
	"sheaf/server/internal/oapi"
)

const priceHistoryWeeks = 5 * 52

// Content identifies one published item of each kind.
type Content struct {
	ForecastID uuid.UUID
	BriefingID uuid.UUID
	NewsID     uuid.UUID
}

// PublishWheatContent publishes prices, a forecast, a news item and a briefing
// for WHEAT, all current at now.
func (s *Server) PublishWheatContent(now time.Time) Content {
	s.t.Helper()
	today := calendar.DateOf(now)
	prices := markettest.NewPrices(today.AddWeeks(-priceHistoryWeeks), today, 7, func(calendar.Date) float64 { return markettest.LastPrice })
	s.Provider.Post("/provider/commodities/WHEAT/prices", markettest.NewPriceBatch(prices...)).RequireStatus(http.StatusOK)

	forecasts := oapi.ForecastBatch{Forecasts: []oapi.ForecastInput{markettest.NewForecast("WHEAT", now, 210)}}
	news := newstest.NewBatch(newstest.NewItem("Exports rise", now, "WHEAT"))
	briefing := briefingtest.NewBriefing(today.WeekStart(), "WHEAT")
	return Content{
		ForecastID: Decode[oapi.ForecastBatchResult](s.Provider.Post("/provider/forecasts", forecasts)).Items[0].ID,
		NewsID:     Decode[oapi.NewsList](s.Provider.Post("/provider/news", news)).Items[0].ID,
		BriefingID: Decode[oapi.BriefingPublication](s.Provider.Post("/provider/briefings", briefing)).ID,
	}
}

// CreatePersonalData stores a WHEAT budget, a device and a conversation, and
// returns the conversation's id.
func (c *Client) CreatePersonalData() uuid.UUID {
	c.server.t.Helper()
	c.Put("/budgets/WHEAT", oapi.BudgetInput{Price: 215}).RequireStatus(http.StatusOK)
	c.Put("/devices", oapi.DeviceInput{PushToken: uuid.NewString(), Platform: oapi.PlatformAndroid}).RequireStatus(http.StatusOK)
	c.Post("/assistant/ask", oapi.AskRequest{Question: "wheat forecast", RequestID: uuid.New()}).RequireStatus(http.StatusOK)
	return Decode[oapi.ConversationList](c.Get("/assistant/conversations")).Items[0].ID
}
