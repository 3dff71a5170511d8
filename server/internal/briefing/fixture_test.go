package briefing

import (
	"os"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"sheaf/server/internal/account"
	"sheaf/server/internal/briefing/briefingtest"
	"sheaf/server/internal/calendar"
	"sheaf/server/internal/database/databasetest"
	"sheaf/server/internal/market"
	"sheaf/server/internal/market/markettest"
	"sheaf/server/internal/news"
	"sheaf/server/internal/news/newstest"
	"sheaf/server/internal/oapi"
)

var (
	monday      = calendar.NewDate(2026, 3, 30)
	wheatReader = account.Principal{Entitlements: []string{"WHEAT"}}
	grainReader = account.Principal{Entitlements: []string{"WHEAT", "CORN"}}
)

type fixture struct {
	*Service
	t         testing.TB
	today     calendar.Date
	timeOfDay time.Duration
}

func newFixture(t *testing.T) *fixture {
	t.Parallel()
	return newSerialFixture(t)
}

func newSerialFixture(t testing.TB) *fixture {
	f := &fixture{t: t, today: monday, timeOfDay: 9 * time.Hour}
	db, now := databasetest.Open(t), func() time.Time { return f.today.Time().Add(f.timeOfDay) }
	f.Service = NewService(db, now, market.NewService(db, now), news.NewService(db, now), t.TempDir())
	return f
}

func (f *fixture) publishInput(input oapi.BriefingInput) oapi.BriefingPublication {
	publication, err := f.PublishBriefing(f.t.Context(), input, false)
	require.NoError(f.t, err)
	return publication
}

func (f *fixture) publishWeek(weekStart calendar.Date, commodityCodes ...string) uuid.UUID {
	return f.publishInput(briefingtest.NewBriefing(weekStart, commodityCodes...)).ID
}

func (f *fixture) publishForecast(commodityCode string, asOfDate calendar.Date, median float64) uuid.UUID {
	return f.publishForecastInput(markettest.NewForecast(commodityCode, asOfDate.Time(), median))
}

func (f *fixture) publishForecastInput(input oapi.ForecastInput) uuid.UUID {
	batch := oapi.ForecastBatch{Forecasts: []oapi.ForecastInput{input}}
	result, err := f.market.PublishForecasts(f.t.Context(), batch, false)
	require.NoError(f.t, err)
	return result.Items[0].ID
}

func (f *fixture) publishNewsItem(input oapi.NewsItemInput) uuid.UUID {
	list, err := f.news.PublishNews(f.t.Context(), newstest.NewBatch(input), false)
	require.NoError(f.t, err)
	return list.Items[0].ID
}

func (f *fixture) readBriefing(reader account.Principal, id uuid.UUID) oapi.Briefing {
	composed, err := f.GetBriefing(f.t.Context(), reader, id)
	require.NoError(f.t, err)
	return composed
}

func (f *fixture) readPDF(reader account.Principal, id uuid.UUID) string {
	path, err := f.GetPDFPath(f.t.Context(), reader, id)
	require.NoError(f.t, err)
	data, err := os.ReadFile(path)
	require.NoError(f.t, err)
	return string(data)
}

func listFileNames(t testing.TB, directory string) []string {
	entries, err := os.ReadDir(directory)
	require.NoError(t, err)
	var fileNames []string
	for _, entry := range entries {
		fileNames = append(fileNames, entry.Name())
	}
	return fileNames
}
