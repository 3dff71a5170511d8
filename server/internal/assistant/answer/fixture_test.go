package answer_test

import (
	"cmp"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"sheaf/server/internal/account"
	"sheaf/server/internal/account/accounttest"
	"sheaf/server/internal/assistant/answer"
	"sheaf/server/internal/briefing"
	"sheaf/server/internal/calendar"
	"sheaf/server/internal/database/databasetest"
	"sheaf/server/internal/format"
	"sheaf/server/internal/market"
	"sheaf/server/internal/market/markettest"
	"sheaf/server/internal/news"
	"sheaf/server/internal/news/newstest"
	"sheaf/server/internal/oapi"
)

// testTime is a Monday.
var (
	testTime  = time.Date(2026, time.March, 30, 9, 0, 0, 0, time.UTC)
	testToday = calendar.DateOf(testTime)
)

// fixture is an empty database with a user who may see wheat, corn, oats, beef and both tools.
type fixture struct {
	answer.Services
	t         *testing.T
	principal account.Principal
	formatter format.Formatter
}

func newFixture(t *testing.T) *fixture {
	t.Parallel()
	db, now := databasetest.Open(t), func() time.Time { return testTime }
	services := answer.Services{Market: market.NewService(db, now), News: news.NewService(db, now)}
	services.Briefings = briefing.NewService(db, now, services.Market, services.News, t.TempDir())
	principal := accounttest.CreatePrincipal(t, db, "WHEAT", "CORN", "OATS", "BEEF", account.EntitlementReactionLab, account.EntitlementSeasonal)
	return &fixture{services, t, principal, format.English}
}

// newForecastFixture adds forecasts from a last price of 200 to medians of 210
// for wheat, 195 for corn, and 200 for beef, which is in EUR/100 kg.
func newForecastFixture(t *testing.T) *fixture {
	f := newFixture(t)
	beef := newForecast("BEEF", 0, 200)
	beef.Unit = oapi.UnitN100Kg
	f.publishForecasts(newForecast("WHEAT", 0, 210), newForecast("CORN", 0, 195), beef)
	return f
}

func newForecast(code string, ageWeeks int, median float64) oapi.ForecastInput {
	return markettest.NewForecast(code, testTime.AddDate(0, 0, -7*ageWeeks), median)
}

func (f *fixture) publishForecasts(forecasts ...oapi.ForecastInput) {
	_, err := f.Market.PublishForecasts(f.t.Context(), oapi.ForecastBatch{Forecasts: forecasts}, false)
	require.NoError(f.t, err)
}

// publishPrices publishes one price a week, of which the last is dated testToday.
func (f *fixture) publishPrices(code string, values ...float64) {
	start := testToday.AddWeeks(1 - len(values))
	f.publishPricesSince(code, start, func(date calendar.Date) float64 { return values[date.DaysSince(start)/7] })
}

func (f *fixture) publishPricesSince(code string, start calendar.Date, getPrice func(calendar.Date) float64) {
	batch := markettest.NewPriceBatch(markettest.NewPrices(start, testToday, 7, getPrice)...)
	_, err := f.Market.PublishPrices(f.t.Context(), code, batch, false)
	require.NoError(f.t, err)
}

// publishSeasonalPrices publishes five full years of 200, with 180 in week 6 and 225 in week 28.
func (f *fixture) publishSeasonalPrices(code string) {
	f.publishPricesSince(code, calendar.NewDate(2020, time.November, 2), func(date calendar.Date) float64 {
		_, week := date.ISOWeek()
		return cmp.Or(map[int]float64{6: 180, 28: 225}[week], 200)
	})
}

func (f *fixture) publishNews(items ...oapi.NewsItemInput) {
	_, err := f.News.PublishNews(f.t.Context(), newstest.NewBatch(items...), false)
	require.NoError(f.t, err)
}

func (f *fixture) publishBriefing(input oapi.BriefingInput) oapi.BriefingPublication {
	publication, err := f.Briefings.PublishBriefing(f.t.Context(), input, false)
	require.NoError(f.t, err)
	return publication
}

func (f *fixture) saveBudget(code string, price float64) {
	_, err := f.Market.SaveBudget(f.t.Context(), f.principal, code, price)
	require.NoError(f.t, err)
}

// askQuestions returns the answer to the last question of a new conversation.
func (f *fixture) askQuestions(questions ...string) (last answer.Answer) {
	for _, question := range questions {
		last = f.askFollowUp(last, question)
	}
	return last
}

func (f *fixture) askFollowUp(previous answer.Answer, text string) answer.Answer {
	question := answer.Question{Text: text, Previous: previous.Context, Today: testToday, Formatter: f.formatter}
	composed, err := f.ComposeAnswer(f.t.Context(), f.principal, question)
	require.NoError(f.t, err, text)
	return composed
}

// getLastValues returns the last value of each series by its name.
func getLastValues(chart *oapi.ChartSpec) map[string]float64 {
	values := map[string]float64{}
	for _, series := range chart.Series {
		values[series.Name] = series.Points[len(series.Points)-1].Y
	}
	return values
}
