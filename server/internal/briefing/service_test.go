package briefing

import (
	"fmt"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sheaf/server/internal/account"
	"sheaf/server/internal/briefing/briefingtest"
	"sheaf/server/internal/calendar"
	"sheaf/server/internal/news/newstest"
	"sheaf/server/internal/oapi"
)

func TestGetBriefing_ComposesEntitledSectionsInSubmittedOrder(t *testing.T) {
	f := newFixture(t)

	composed := f.readBriefing(grainReader, f.publishWeek(monday, "CORN", "COCOA", "WHEAT"))

	assert.Equal(t, []string{"CORN", "WHEAT"}, composed.CommodityCodes)
	assert.Equal(t, "CORN is firmer. WHEAT is firmer.", composed.Summary)
	assert.Equal(t, "Corn: CORN should rise.\nWheat: WHEAT should rise.", composed.ForecastSummary)
	assert.Equal(t, "Freight rates **eased** this week.\n\n## Corn\n\nCORN is **firmer**. Stocks are ample."+
		"\n\n## Wheat\n\nWHEAT is **firmer**. Stocks are ample.", composed.Overview)
}

func TestGetBriefing_TakesDriversFromSectionsWithForecast(t *testing.T) {
	f := newFixture(t)
	f.publishForecast("WHEAT", monday, 205)

	composed := f.readBriefing(grainReader, f.publishWeek(monday, "CORN", "WHEAT"))

	assert.Nil(t, (*composed.Sections)[0].Forecast)
	require.Len(t, composed.Drivers, 3)
	assert.Contains(t, composed.Drivers, oapi.BriefingDriver{CommodityCode: "WHEAT", Name: "Stocks", Direction: oapi.DirectionDown, Contribution: -0.3})
}

func TestGetBriefing_UsesISOWeeks(t *testing.T) {
	f := newFixture(t)
	for weekStart, expectedWeek := range map[calendar.Date][2]int{
		calendar.NewDate(2026, 12, 28): {2026, 53},
		calendar.NewDate(2025, 12, 29): {2026, 1},
	} {
		composed := f.readBriefing(wheatReader, f.publishWeek(weekStart, "WHEAT"))

		assert.Equal(t, expectedWeek, [2]int{composed.IsoYear, composed.IsoWeek})
	}
}

func TestListBriefings_PaginatesEntitledWeeksNewestFirst(t *testing.T) {
	f := newFixture(t)
	var expectedIDs, ids []uuid.UUID
	for index := range PageSize + 2 {
		expectedIDs = append(expectedIDs, f.publishWeek(monday.AddWeeks(-2*index), "WHEAT"))
		f.publishWeek(monday.AddWeeks(-2*index-1), "COCOA")
	}

	firstPage, err := f.ListBriefings(t.Context(), wheatReader, nil)
	require.NoError(t, err)
	f.publishWeek(monday.AddWeeks(1), "WHEAT")
	secondPage, err := f.ListBriefings(t.Context(), wheatReader, firstPage.NextCursor)
	require.NoError(t, err)

	for _, item := range append(firstPage.Items, secondPage.Items...) {
		ids = append(ids, item.ID)
	}
	assert.Equal(t, expectedIDs, ids)
	assert.Nil(t, secondPage.NextCursor)
}

func TestFindLatestBriefing_SkipsWeeksWithoutEntitledSection(t *testing.T) {
	f := newFixture(t)
	f.publishWeek(monday, "COCOA")
	_, isFoundBefore, err := f.FindLatestBriefing(t.Context(), wheatReader)
	require.NoError(t, err)

	expectedID := f.publishWeek(monday.AddWeeks(-1), "WHEAT")
	f.publishWeek(monday.AddWeeks(-2), "WHEAT")
	latest, isFound, err := f.FindLatestBriefing(t.Context(), wheatReader)

	require.NoError(t, err)
	assert.False(t, isFoundBefore)
	assert.True(t, isFound)
	assert.Equal(t, expectedID, latest.ID)
}

func TestListKeyDates_ReturnsEntitledDatesFromTodayOn(t *testing.T) {
	f := newFixture(t)
	oldInput := briefingtest.NewBriefing(monday.AddWeeks(-30), "WHEAT")
	*oldInput.Dates = append(*oldInput.Dates, oapi.KeyDateInput{Date: monday.AddDays(20), Label: "Trade fair"})
	oldID, currentID := f.publishInput(oldInput).ID, f.publishWeek(monday, "WHEAT", "CORN")
	f.today = monday.AddDays(4)

	keyDates, err := f.ListKeyDates(t.Context(), wheatReader)

	require.NoError(t, err)
	assert.Equal(t, []oapi.KeyDate{
		{BriefingID: currentID, Date: f.today, Label: "WHEAT report", CommodityCodes: []string{"WHEAT"}},
		{BriefingID: oldID, Date: monday.AddDays(20), Label: "Trade fair", CommodityCodes: []string{}},
	}, keyDates)
}

func TestCollectKeyDates_MergesEqualDateAndLabel(t *testing.T) {
	report, holiday := oapi.KeyDateInput{Date: monday, Label: "Crop report"}, oapi.KeyDateInput{Date: monday.AddDays(1), Label: "Holiday"}
	newer := briefing{ID: uuid.New(), Content: content{Sections: []section{{CommodityCode: "WHEAT", Dates: []oapi.KeyDateInput{holiday, report}}}}}
	older := briefing{ID: uuid.New(), Content: content{Dates: []oapi.KeyDateInput{holiday}, Sections: []section{
		{CommodityCode: "WHEAT", Dates: []oapi.KeyDateInput{report}},
		{CommodityCode: "CORN", Dates: []oapi.KeyDateInput{{Date: monday, Label: "Crop Report"}}},
	}}}

	assert.Equal(t, []oapi.KeyDate{
		{BriefingID: newer.ID, Date: report.Date, Label: report.Label, CommodityCodes: []string{"WHEAT", "CORN"}},
		{BriefingID: newer.ID, Date: holiday.Date, Label: holiday.Label, CommodityCodes: []string{}},
	}, collectKeyDates(grainReader, newer, older))
}

// BenchmarkListBriefings compares the first page at 2 and 20 years of briefings.
func BenchmarkListBriefings(b *testing.B) {
	reader := account.Principal{Entitlements: []string{
		"WHEAT", "CORN", "OATS", "RICE", "SOYBEAN_MEAL", "RAPESEED", "RAPESEED_MEAL", "MOZZARELLA", "GOUDA", "CREAM",
	}}
	for _, weekCount := range []int{104, 1040} {
		f := newSerialFixture(b)
		for index := range weekCount {
			input := briefingtest.NewBriefing(monday.AddWeeks(-index), reader.Entitlements...)
			input.NewsIds = &[]uuid.UUID{f.publishNewsItem(newstest.NewItem(fmt.Sprint(index), input.WeekStart.Time(), "WHEAT"))}
			for _, code := range reader.Entitlements {
				if index < PageSize {
					f.publishForecast(code, input.WeekStart, 205)
				}
			}
			f.publishInput(input)
		}
		require.NoError(b, f.db.Exec("VACUUM ANALYZE").Error)
		b.Run(fmt.Sprint(weekCount), func(b *testing.B) {
			for b.Loop() {
				_, err := f.ListBriefings(b.Context(), reader, nil)
				require.NoError(b, err)
			}
		})
	}
}
