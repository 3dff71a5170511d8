package market_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sheaf/server/internal/account"
	"sheaf/server/internal/analysis"
	"sheaf/server/internal/calendar"
	"sheaf/server/internal/database/databasetest"
	"sheaf/server/internal/market"
	"sheaf/server/internal/market/markettest"
	"sheaf/server/internal/oapi"
)

// These tests cover the methods that have no route of their own. The tests of
// package httpapi cover the others.

var (
	now         = time.Date(2026, time.March, 30, 9, 0, 0, 0, time.UTC)
	today       = calendar.DateOf(now)
	wheatClient = account.Principal{Entitlements: []string{"WHEAT", account.EntitlementReactionLab, account.EntitlementSeasonal}}
)

type fixture struct {
	*market.Service
	t *testing.T
}

func newFixture(t *testing.T) fixture {
	return fixture{market.NewService(databasetest.Open(t), func() time.Time { return now }), t}
}

func (f fixture) publishForecast(code string, asOf time.Time, median float64) uuid.UUID {
	batch := oapi.ForecastBatch{Forecasts: []oapi.ForecastInput{markettest.NewForecast(code, asOf, median)}}
	result, err := f.PublishForecasts(f.t.Context(), batch, false)
	require.NoError(f.t, err)
	return result.Items[0].ID
}

// publishWeeklyPrices stores 300 for today, and 7 less for each of the 20 weeks before.
func (f fixture) publishWeeklyPrices(code string) {
	prices := markettest.NewPrices(today.AddWeeks(-20), today, 7, func(date calendar.Date) float64 {
		return float64(300 + date.DaysSince(today))
	})
	_, err := f.PublishPrices(f.t.Context(), code, markettest.NewPriceBatch(prices...), false)
	require.NoError(f.t, err)
}

func (f fixture) findForecastIDOn(code string, date calendar.Date) uuid.UUID {
	key := market.ForecastKey{CommodityCode: code, Date: date}
	forecasts, err := f.FindForecastsOnDates(f.t.Context(), wheatClient, []market.ForecastKey{key})
	require.NoError(f.t, err)
	return forecasts[key].ID
}

func TestFindForecastsOnDates_SelectsLatestUpToDate(t *testing.T) {
	f := newFixture(t)
	olderID := f.publishForecast("WHEAT", now.AddDate(0, 0, -14), 200)
	newerID := f.publishForecast("WHEAT", now.AddDate(0, 0, -7), 200)

	for dayOffset, expectedID := range map[int]uuid.UUID{-15: uuid.Nil, -14: olderID, -8: olderID, -7: newerID, 0: newerID} {
		assert.Equal(t, expectedID, f.findForecastIDOn("WHEAT", today.AddDays(dayOffset)), dayOffset)
	}
}

func TestFindForecastsOnDates_UsesDateInSubmittedOffset(t *testing.T) {
	f := newFixture(t)
	asOf := time.Date(2026, time.March, 22, 23, 30, 0, 0, time.FixedZone("", -11*60*60))
	id := f.publishForecast("WHEAT", asOf, 200)

	assert.Equal(t, id, f.findForecastIDOn("WHEAT", calendar.NewDate(2026, time.March, 22)))
}

func TestFindForecastsOnDates_WithdrawalRestoresPredecessor(t *testing.T) {
	f := newFixture(t)
	olderID := f.publishForecast("WHEAT", now.AddDate(0, 0, -7), 200)
	newerID := f.publishForecast("WHEAT", now, 200)
	require.Equal(t, newerID, f.findForecastIDOn("WHEAT", today))

	require.NoError(t, f.WithdrawForecast(t.Context(), newerID))

	assert.Equal(t, olderID, f.findForecastIDOn("WHEAT", today))
}

func TestFindForecastsOnDates_OmitsCommodityWithoutEntitlement(t *testing.T) {
	f := newFixture(t)
	f.publishForecast("CORN", now, 200)

	assert.Equal(t, uuid.Nil, f.findForecastIDOn("CORN", today))
}

func TestPriceReads(t *testing.T) {
	f := newFixture(t)
	f.publishWeeklyPrices("WHEAT")
	lastWeek := analysis.Observation{Date: today.AddDays(-7), Value: 293}

	t.Run("GetPriceSeries returns only the range", func(t *testing.T) {
		series, err := f.GetPriceSeries(t.Context(), wheatClient, "WHEAT", today.AddDays(-13), today.AddDays(-1))
		require.NoError(t, err)
		assert.Equal(t, analysis.Series{lastWeek}, series)
	})
	t.Run("FindLatestPrice returns the last observation", func(t *testing.T) {
		price, _, err := f.FindLatestPrice(t.Context(), wheatClient, "WHEAT")
		require.NoError(t, err)
		assert.Equal(t, analysis.Observation{Date: today, Value: 300}, price)
	})
}

func TestPriceReads_RequireEntitlement(t *testing.T) {
	f, ctx := newFixture(t), t.Context()

	_, seriesErr := f.GetPriceSeries(ctx, wheatClient, "CORN", today, today)
	_, _, latestPriceErr := f.FindLatestPrice(ctx, wheatClient, "CORN")

	assert.ErrorIs(t, seriesErr, account.ErrNotEntitled)
	assert.ErrorIs(t, latestPriceErr, account.ErrNotEntitled)
}

func TestTools_CheckRangesWithoutRequestValidation(t *testing.T) {
	f := newFixture(t)

	_, reactionErr := f.ComputeReaction(t.Context(), wheatClient, oapi.ReactionRequest{CommodityCode: "WHEAT", ShockPct: -100})
	_, seasonalErr := f.ComputeSeasonal(t.Context(), wheatClient, oapi.SeasonalRequest{CommodityCode: "WHEAT", Years: 16})

	assert.EqualError(t, reactionErr, "shockPct: -100 is outside the range -50 to 50")
	assert.EqualError(t, seasonalErr, "years: 16 is outside the range 3 to 15")
}

func TestListOverdueForecasts_ListsOldWithdrawnAndMissing(t *testing.T) {
	f := newFixture(t)
	limit := now.AddDate(0, 0, -14)
	f.publishForecast("WHEAT", limit, 200)
	f.publishForecast("CORN", limit.Add(-25*time.Hour), 200)
	require.NoError(t, f.WithdrawForecast(t.Context(), f.publishForecast("OATS", now, 200)))

	overdue, err := f.ListOverdueForecasts(t.Context())

	require.NoError(t, err)
	require.Len(t, overdue, 14)
	assert.Equal(t, []oapi.OverdueForecast{
		{CommodityCode: "CORN", AsOf: new(limit.Add(-25 * time.Hour)), AgeDays: new(15)},
		{CommodityCode: "OATS"},
		{CommodityCode: "RICE"},
	}, overdue[:3])
}
