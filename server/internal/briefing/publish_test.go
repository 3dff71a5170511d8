package briefing

import (
	"fmt"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"sheaf/server/internal/account"
	"sheaf/server/internal/account/accounttest"
	"sheaf/server/internal/briefing/briefingtest"
	"sheaf/server/internal/calendar"
	"sheaf/server/internal/market/markettest"
	"sheaf/server/internal/news/newstest"
	"sheaf/server/internal/notification"
	"sheaf/server/internal/oapi"
)

func (f *fixture) listNotifications(reader account.Principal) []oapi.Notification {
	list, err := notification.NewService(f.db, f.now).ListNotifications(f.t.Context(), reader, nil)
	require.NoError(f.t, err)
	return list.Items
}

func (f *fixture) getWheatForecastID(briefingID uuid.UUID) uuid.UUID {
	return (*f.readBriefing(wheatReader, briefingID).Sections)[0].Forecast.ID
}

func TestPublishBriefing_ReplacesWeekAndKeepsIDAndPublicationTime(t *testing.T) {
	f := newFixture(t)
	expectedPublication := f.publishInput(briefingtest.NewBriefing(monday, "WHEAT"))
	expectedPublication.CommodityCodes = []string{"CORN"}
	f.today = monday.AddDays(1)

	f.publishWeek(monday, "CORN")

	publications, err := f.ListPublications(t.Context())
	require.NoError(t, err)
	assert.Equal(t, []oapi.BriefingPublication{expectedPublication}, publications)
}

func TestPublishBriefing_KeepsForecastWhenLaterOnesArrive(t *testing.T) {
	f := newFixture(t)
	expectedForecastID := f.publishForecast("WHEAT", monday.AddDays(-3), 205)
	id := f.publishWeek(monday, "WHEAT")

	f.today = monday.AddWeeks(2)
	f.publishForecast("WHEAT", monday.AddDays(4), 210)
	f.publishForecast("WHEAT", f.today, 215)

	assert.Equal(t, expectedForecastID, f.getWheatForecastID(id))
}

func TestPublishBriefing_FollowsForecastCorrectionAndWithdrawal(t *testing.T) {
	f := newFixture(t)
	predecessorID := f.publishForecast("WHEAT", monday, 205)
	id := f.publishWeek(monday, "WHEAT")
	f.today = monday.AddWeeks(2)

	correctionID := f.publishForecast("WHEAT", monday, 206)
	require.Equal(t, correctionID, f.getWheatForecastID(id))

	require.NoError(t, f.market.WithdrawForecast(t.Context(), correctionID))
	assert.Equal(t, predecessorID, f.getWheatForecastID(id))
}

func TestPublishBriefing_UsesForecastDatedAheadOfUTC(t *testing.T) {
	f := newFixture(t)
	f.timeOfDay = 23 * time.Hour
	tuesdayInBerlin := f.now().In(time.FixedZone("UTC+2", 2*60*60))
	expectedForecastID := f.publishForecastInput(markettest.NewForecast("WHEAT", tuesdayInBerlin, 210))
	f.publishForecast("WHEAT", monday.AddDays(-6), 205)

	id := f.publishWeek(monday, "WHEAT")

	assert.Equal(t, expectedForecastID, f.getWheatForecastID(id))
}

func TestPublishBriefing_AcceptsRepeatAfterNewsWithdrawal(t *testing.T) {
	f := newFixture(t)
	newsID := f.publishNewsItem(newstest.NewItem("Tender", f.now(), "WHEAT"))
	input := briefingtest.NewBriefing(monday, "WHEAT")
	input.NewsIds = &[]uuid.UUID{newsID}
	expectedPublication := f.publishInput(input)
	require.NoError(t, f.news.WithdrawItem(t.Context(), newsID))

	assert.Equal(t, expectedPublication, f.publishInput(input))
}

func TestSelectForecastDate(t *testing.T) {
	published := briefing{ID: uuid.New(), ForecastDate: monday.AddDays(1)}
	for name, testCase := range map[string]struct {
		previous            briefing
		today, expectedDate calendar.Date
	}{
		"published in advance":      {briefing{}, monday.AddDays(-3), monday},
		"published during the week": {briefing{}, monday.AddDays(2), monday.AddDays(2)},
		"back-filled":               {briefing{}, monday.AddDays(7), monday.AddDays(6)},
		"corrected during the week": {published, monday.AddDays(6), monday.AddDays(6)},
		"corrected after the week":  {published, monday.AddDays(7), monday.AddDays(1)},
	} {
		assert.Equal(t, testCase.expectedDate, selectForecastDate(testCase.previous, monday, testCase.today), name)
	}
}

func TestPublishBriefing_NotifiesOnceForConcurrentRepeatsAndCorrections(t *testing.T) {
	f := newFixture(t)
	reader := accounttest.CreatePrincipal(t, f.db, "WHEAT")

	var publishers errgroup.Group
	for index := range 6 {
		publishers.Go(func() error {
			input := briefingtest.NewBriefing(monday, "WHEAT", "CORN")
			input.Overview = fmt.Sprint("Version ", index/2)
			_, err := f.PublishBriefing(t.Context(), input, false)
			return err
		})
	}

	require.NoError(t, publishers.Wait())
	assert.Len(t, f.listNotifications(reader), 1)
}

func TestPublishBriefing_NotifiesNobodyOfPastWeek(t *testing.T) {
	f := newFixture(t)
	reader := accounttest.CreatePrincipal(t, f.db, "WHEAT")

	f.publishWeek(monday.AddWeeks(-1), "WHEAT")

	assert.Empty(t, f.listNotifications(reader))
}

func TestPublishBriefing_RemovesNotificationOfRemovedSection(t *testing.T) {
	f := newFixture(t)
	reader := accounttest.CreatePrincipal(t, f.db, "WHEAT")
	f.publishWeek(monday, "WHEAT", "CORN")

	f.publishWeek(monday, "CORN")

	assert.Empty(t, f.listNotifications(reader))
}

func TestPublishBriefing_NotifiesAgainAfterWithdrawal(t *testing.T) {
	f := newFixture(t)
	reader := accounttest.CreatePrincipal(t, f.db, "WHEAT")
	id := f.publishWeek(monday, "WHEAT")
	require.NoError(t, f.WithdrawBriefing(t.Context(), id))
	require.Empty(t, f.listNotifications(reader))

	f.publishWeek(monday, "WHEAT")

	assert.Equal(t, f.readBriefing(reader, id).ID, *f.listNotifications(reader)[0].BriefingID)
}

func TestPublishBriefing_RejectsInvalidCorrectionAndKeepsBriefing(t *testing.T) {
	f := newFixture(t)
	expectedBriefing := f.readBriefing(wheatReader, f.publishWeek(monday, "WHEAT"))
	unknownID := uuid.New()
	for _, testCase := range []struct {
		modifyInput     func(*oapi.BriefingInput)
		expectedMessage string
	}{
		{func(input *oapi.BriefingInput) { input.WeekStart = monday.AddDays(6) }, "weekStart: 2026-04-05 is not a Monday; its week starts on 2026-03-30"},
		{func(input *oapi.BriefingInput) { input.Sections[1].CommodityCode = "GOLD" }, `sections[1].commodityCode: unknown commodity "GOLD"`},
		{func(input *oapi.BriefingInput) { input.Sections[1].CommodityCode = "WHEAT" }, "sections[1].commodityCode: WHEAT duplicates sections[0]"},
		{func(input *oapi.BriefingInput) { (*input.Sections[1].Dates)[0].Label = " " }, "sections[1].dates[0].label: is blank"},
		{func(input *oapi.BriefingInput) { input.Overview = strings.Repeat("|a", 31) }, "overview: has a table with more than 30 columns"},
		{func(input *oapi.BriefingInput) { input.Sections[0].Overview = strings.Repeat(">", 21) }, "sections[0].overview: nests lists or quotes more than 20 levels deep"},
		{func(input *oapi.BriefingInput) { input.NewsIds = &[]uuid.UUID{unknownID} }, fmt.Sprintf("newsIds[0]: news item %s is unknown", unknownID)},
	} {
		input := briefingtest.NewBriefing(monday, "WHEAT", "CORN")
		testCase.modifyInput(&input)

		_, err := f.PublishBriefing(t.Context(), input, false)

		assert.EqualError(t, err, testCase.expectedMessage)
	}
	assert.Equal(t, expectedBriefing, f.readBriefing(grainReader, expectedBriefing.ID))
}

func TestWithdrawBriefing_AcceptsRepeatAndRejectsUnknownID(t *testing.T) {
	f := newFixture(t)
	id := f.publishWeek(monday, "WHEAT")
	require.NoError(t, f.WithdrawBriefing(t.Context(), id))

	assert.NoError(t, f.WithdrawBriefing(t.Context(), id))
	assert.ErrorIs(t, f.WithdrawBriefing(t.Context(), uuid.New()), errNotFound)
}
