package briefing

import (
	"context"

	"sheaf/server/internal/account"
	"sheaf/server/internal/calendar"
)

const daysFromMondayToSunday = 6

// findCurrentDate returns today in UTC, or the next day if the forecast of a
// section already has that date, as happens with a provider east of UTC.
func (s *Service) findCurrentDate(ctx context.Context, submitted content) (calendar.Date, error) {
	forecasts, err := s.market.ListLatestForecasts(ctx, account.Principal{Entitlements: submitted.getCommodityCodes()})
	if err != nil {
		return calendar.Date{}, err
	}
	currentDate := s.getToday()
	for _, forecast := range forecasts {
		if forecast.AsOfDate.After(currentDate) {
			currentDate = forecast.AsOfDate
		}
	}
	return currentDate, nil
}

// selectForecastDate returns today, clamped to the briefing's week, so that the
// charts are those that the text describes. A correction after the end of the
// week keeps the previous date.
func selectForecastDate(previous briefing, weekStart, today calendar.Date) calendar.Date {
	weekEnd := weekStart.AddDays(daysFromMondayToSunday)
	switch {
	case today.Before(weekStart):
		return weekStart
	case !today.After(weekEnd):
		return today
	case previous.isPublished():
		return previous.ForecastDate
	}
	return weekEnd
}
