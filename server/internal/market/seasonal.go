package market

import (
	"context"

	"sheaf/server/internal/account"
	"sheaf/server/internal/analysis"
	"sheaf/server/internal/apperror"
	"sheaf/server/internal/calendar"
	"sheaf/server/internal/oapi"
)

const (
	// MaxSeasonalYears is the longest window that ComputeSeasonal accepts.
	MaxSeasonalYears = 15

	indexDecimals = 2
	// extraCurveDecimals keeps the curve of a price such as 1.74 free of steps.
	extraCurveDecimals = 2
)

type seasonalCacheKey struct {
	version     contentVersion
	currentYear int
	yearCount   int
}

// ComputeSeasonal returns a commodity's seasonal curve over the ISO years before
// the current one in UTC.
func (s *Service) ComputeSeasonal(ctx context.Context, principal account.Principal, request oapi.SeasonalRequest) (oapi.SeasonalResult, error) {
	if err := principal.RequireEntitlement(account.EntitlementSeasonal); err != nil {
		return oapi.SeasonalResult{}, err
	}
	commodity, err := s.loadEntitledCommodity(ctx, principal, request.CommodityCode)
	if err != nil {
		return oapi.SeasonalResult{}, err
	}
	if request.Years < analysis.MinSeasonalYears || request.Years > MaxSeasonalYears {
		return oapi.SeasonalResult{}, apperror.InvalidField("years", "%d is outside the range %d to %d",
			request.Years, analysis.MinSeasonalYears, MaxSeasonalYears)
	}
	currentYear, currentWeek := s.now().UTC().ISOWeek()
	key := seasonalCacheKey{commodity.ContentVersion, currentYear, request.Years}
	result, err := s.seasonalCache.getOrLoad(key, func() (oapi.SeasonalResult, error) {
		return s.loadSeasonal(ctx, commodity.Commodity, currentYear, request.Years)
	})
	result.CurrentWeek = currentWeek
	return result, err
}

func (s *Service) loadSeasonal(ctx context.Context, commodity oapi.Commodity, currentYear, yearCount int) (oapi.SeasonalResult, error) {
	series, err := loadSeries(s.db.WithContext(ctx), commodity.Code, analysis.GetSeasonalStartDate(currentYear, yearCount), maxDate)
	if err != nil {
		return oapi.SeasonalResult{}, err
	}
	seasonal, isSufficient := analysis.ComputeSeasonal(series, currentYear, yearCount)
	if !isSufficient {
		return oapi.SeasonalResult{}, apperror.New(oapi.ErrorCodeInsufficientHistory,
			"%s has enough prices in %d of the last %d years; at least %d are required",
			commodity.Code, len(seasonal.Years), yearCount, analysis.MinSeasonalYears)
	}

	indexes := toCurves(seasonal, analysis.BaseIndex, indexDecimals)
	pattern := seasonal.Pattern
	result := oapi.SeasonalResult{
		CommodityCode:    commodity.Code,
		Years:            yearCount,
		IncludedYears:    mapSlice(seasonal.Years, func(year analysis.SeasonalYear) int { return year.Year }),
		CurrentYear:      currentYear,
		WeekStartDates:   mapSlice(indexes.Avg, func(point oapi.WeekPoint) calendar.Date { return calendar.ISOWeekStart(currentYear, point.Week) }),
		Avg:              indexes.Avg,
		Min:              indexes.Min,
		Max:              indexes.Max,
		Trend:            indexes.Trend,
		Current:          indexes.Current,
		PastYears:        indexes.PastYears,
		DetrendedMinWeek: pattern.LowWeek,
		DetrendedMaxWeek: pattern.HighWeek,
		Pattern: oapi.SeasonalPattern{
			IsClear:             pattern.IsClear(),
			LowMonth:            int(analysis.GetMonthOfWeek(currentYear, pattern.LowWeek)),
			HighMonth:           int(analysis.GetMonthOfWeek(currentYear, pattern.HighWeek)),
			AmplitudePct:        pattern.AmplitudePct,
			ConsistentYearCount: pattern.ConsistentYearCount,
			ComparedYearCount:   pattern.ComparedYearCount,
		},
		Months: mapSlice(seasonal.Months, toSeasonalMonth),
	}
	if basePrice := seasonal.CurrentBasePrice; basePrice != nil {
		result.Prices = new(toCurves(seasonal, *basePrice, commodity.PriceDecimals+extraCurveDecimals))
	}
	return result, nil
}

// toCurves returns all curves on the scale where the index 100 equals base.
func toCurves(seasonal analysis.Seasonal, base float64, decimalCount int) oapi.SeasonalPrices {
	scale := func(indexes analysis.Curve) oapi.WeeklyValues {
		scaled := indexes.Scale(base, decimalCount)
		return scaled[:]
	}
	current := toWeekPoints(scale(seasonal.Current))
	for len(current) > 0 && current[len(current)-1].Value == nil {
		current = current[:len(current)-1]
	}
	return oapi.SeasonalPrices{
		BasePrice: analysis.Round(base, decimalCount),
		Avg:       toWeekPoints(scale(seasonal.Avg)),
		Min:       scale(seasonal.Min),
		Max:       scale(seasonal.Max),
		Trend:     scale(seasonal.Trend),
		Current:   current,
		PastYears: mapSlice(seasonal.Years, func(year analysis.SeasonalYear) oapi.SeasonalYear {
			return oapi.SeasonalYear{Year: year.Year, Values: scale(year.Indexes)}
		}),
	}
}

func toWeekPoints(values oapi.WeeklyValues) []oapi.WeekPoint {
	points := make([]oapi.WeekPoint, len(values))
	for index, value := range values {
		points[index] = oapi.WeekPoint{Week: index + 1, Value: value}
	}
	return points
}

func toSeasonalMonth(month analysis.SeasonalMonth) oapi.SeasonalMonth {
	return oapi.SeasonalMonth{
		Month:         int(month.Month),
		YearCount:     month.YearCount,
		RiseCount:     month.RiseCount,
		MeanChangePct: month.MeanChangePct,
	}
}
