package httpapi_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sheaf/server/internal/calendar"
	"sheaf/server/internal/httpapi/apitest"
	"sheaf/server/internal/market/markettest"
	"sheaf/server/internal/oapi"
)

// getSummerPeakPrice is 240 from May to August and 200 otherwise.
func getSummerPeakPrice(date calendar.Date) float64 {
	if month := date.Time().Month(); time.May <= month && month <= time.August {
		return 240
	}
	return 200
}

// newSummerPeakPrices starts on Monday, 2 November 2020.
func newSummerPeakPrices(to calendar.Date, stepDays int) []oapi.PricePoint {
	return markettest.NewPrices(calendar.NewDate(2020, time.November, 2), to, stepDays, getSummerPeakPrice)
}

func (f *marketFixture) postSeasonal(yearCount int) *apitest.Response {
	return f.client.Post("/seasonal", oapi.SeasonalRequest{CommodityCode: "WHEAT", Years: yearCount})
}

func (f *marketFixture) computeSeasonal(yearCount int) oapi.SeasonalResult {
	return apitest.Decode[oapi.SeasonalResult](f.postSeasonal(yearCount))
}

func (f *marketFixture) setDate(date calendar.Date) {
	f.Clock.Set(date.Time())
	f.client = f.SignIn(f.client.User)
}

func (f *marketFixture) deletePrices(from, to string) {
	f.Provider.Delete(wheatPricesPath + "?from=" + from + "&to=" + to).RequireStatus(http.StatusOK)
}

func TestSeasonal_FindsSamePatternAtEachFrequency(t *testing.T) {
	isNotFirstOfMonth := func(price oapi.PricePoint) bool { return price.Date.Time().Day() != 1 }
	for frequency, prices := range map[string][]oapi.PricePoint{
		"daily":   newSummerPeakPrices(marketToday, 1),
		"weekly":  newSummerPeakPrices(marketToday, 7),
		"monthly": slices.DeleteFunc(newSummerPeakPrices(marketToday, 1), isNotFirstOfMonth),
	} {
		t.Run(frequency, func(t *testing.T) {
			f := newMarketFixture(t)
			f.publishPrices(prices...)

			result := f.computeSeasonal(10)

			assert.Equal(t, 10, result.Years)
			assert.Equal(t, []int{2021, 2022, 2023, 2024, 2025}, result.IncludedYears)
			assert.NotContains(t, result.Min, (*float64)(nil))
			assert.Equal(t, oapi.WeekPoint{Week: 26, Value: new(120.0)}, result.Avg[25])
			assert.Equal(t, oapi.WeekPoint{Week: 26, Value: new(240.0)}, result.Prices.Avg[25])
			assert.Equal(t, oapi.SeasonalMonth{Month: 5, RiseCount: 5, YearCount: 5, MeanChangePct: new(20.0)}, result.Months[4])
			assert.True(t, result.Pattern.IsClear)
		})
	}
}

func TestSeasonal_ReportsWeeksAndMonthsOfExtremes(t *testing.T) {
	f := newMarketFixture(t)
	f.publishPrices(markettest.NewPrices(marketToday.AddWeeks(-300), marketToday, 7, func(date calendar.Date) float64 {
		_, isoWeek := date.ISOWeek()
		return 200 + map[int]float64{1: -40, 28: 40}[isoWeek]
	})...)

	result := f.computeSeasonal(5)

	assert.Equal(t, []int{1, 28}, []int{result.DetrendedMinWeek, result.DetrendedMaxWeek})
	assert.Equal(t, oapi.SeasonalPattern{
		IsClear: true, LowMonth: 1, HighMonth: 7, AmplitudePct: 50, ConsistentYearCount: 5, ComparedYearCount: 5,
	}, result.Pattern)
}

func TestSeasonal_CurrentYearChangesWithISOYear(t *testing.T) {
	f := newMarketFixture(t)
	newYearsDay := calendar.NewDate(2027, time.January, 1)
	f.setDate(newYearsDay)
	f.publishPrices(newSummerPeakPrices(newYearsDay, 1)...)

	week53 := f.computeSeasonal(3)
	assert.Equal(t, []int{2026, 53}, []int{week53.CurrentYear, week53.CurrentWeek})
	assert.Equal(t, []int{2023, 2024, 2025}, week53.IncludedYears)
	assert.Equal(t, "2025-12-29", week53.WeekStartDates[0].String())
	assert.Len(t, week53.Current, 52)

	f.setDate(newYearsDay.AddDays(3))

	week1 := f.computeSeasonal(3)
	assert.Equal(t, []int{2027, 1}, []int{week1.CurrentYear, week1.CurrentWeek})
	assert.Equal(t, []int{2024, 2025, 2026}, week1.IncludedYears)
	assert.Empty(t, week1.Current)
	assert.Equal(t, 200.0, week1.Prices.BasePrice)
}

func TestSeasonal_CurrentYearEndsAtLastObservationAndIsNotAveraged(t *testing.T) {
	f := newMarketFixture(t)
	f.publishPrices(newSummerPeakPrices(marketToday.AddDays(-14), 7)...)
	require.Len(t, f.computeSeasonal(5).Current, 12)

	f.publishPrices(newPricePoint(-7, 300))

	result := f.computeSeasonal(5)
	assert.Equal(t, []oapi.WeekPoint{{Week: 13, Value: new(150.0)}}, result.Current[12:])
	assert.Equal(t, []oapi.WeekPoint{{Week: 13, Value: new(300.0)}}, result.Prices.Current[12:])
	assert.Equal(t, []float64{100, 100}, []float64{*result.Avg[12].Value, *result.Max[12]})
}

func TestSeasonal_LongGapExcludesYearAndShortGapIsNull(t *testing.T) {
	f := newMarketFixture(t)
	f.publishPrices(newSummerPeakPrices(marketToday, 7)...)
	require.Len(t, f.computeSeasonal(4).IncludedYears, 4)

	f.deletePrices("2023-03-01", "2023-09-20")
	f.deletePrices("2024-05-10", "2024-07-10")

	result := f.computeSeasonal(4)
	assert.Equal(t, []int{2022, 2024, 2025}, result.IncludedYears)
	assert.Len(t, result.Avg, 52)
	assert.Equal(t, make([]*float64, 4), []*float64{result.Avg[25].Value, result.Min[25], result.Max[25], result.PastYears[1].Values[25]})
	assert.Equal(t, 2, result.Months[5].YearCount)
}

func TestSeasonal_OmitsOverlayAndPricesWithoutCurrentBase(t *testing.T) {
	f := newMarketFixture(t)
	f.publishPrices(newSummerPeakPrices(marketToday, 7)...)
	f.deletePrices("2025-10-15", "2025-12-31")

	result := f.computeSeasonal(5)

	assert.Empty(t, result.Current)
	assert.Nil(t, result.Prices)
}

func TestSeasonal_ReportsInsufficientHistory(t *testing.T) {
	f := newMarketFixture(t)
	f.publishPrices(newSummerPeakPrices(calendar.NewDate(2023, time.June, 1), 7)...)

	body := f.postSeasonal(15).RequireError(http.StatusUnprocessableEntity, oapi.ErrorCodeInsufficientHistory)

	assert.Equal(t, "WHEAT has enough prices in 2 of the last 15 years; at least 3 are required", body.Message)
}

func TestSeasonal_RejectsYearsOutOfRange(t *testing.T) {
	f := newMarketFixture(t)
	for _, yearCount := range []int{2, 16} {
		f.postSeasonal(yearCount).RequireInvalidField("years")
	}
}

func TestSeasonal_RequiresToolAndCommodityEntitlement(t *testing.T) {
	f := newMarketFixture(t)
	f.publishPrices(newSummerPeakPrices(marketToday, 7)...)
	f.postSeasonal(5).RequireStatus(http.StatusOK)

	for _, entitlements := range [][]string{{"WHEAT", "reaction_lab"}, {"CORN", "seasonal"}} {
		f.SetEntitlements(f.client.User, entitlements...)
		f.postSeasonal(5).RequireError(http.StatusForbidden, oapi.ErrorCodeNotEntitled)
	}
}
