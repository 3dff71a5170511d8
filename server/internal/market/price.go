package market

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"sheaf/server/internal/account"
	"sheaf/server/internal/analysis"
	"sheaf/server/internal/calendar"
	"sheaf/server/internal/oapi"
)

// The range of stored dates. A year of fewer than four digits is a parsing mistake.
var (
	minDate = calendar.NewDate(1000, time.January, 1)
	maxDate = calendar.NewDate(9999, time.December, 31)
)

// GetPriceSeries returns the prices dated from..to, both included.
func (s *Service) GetPriceSeries(ctx context.Context, principal account.Principal, code string, from, to calendar.Date) (analysis.Series, error) {
	series, err := s.loadEntitledSeries(ctx, principal, code, from, to)
	return series.SelectRange(from, to), err
}

// FindLatestPrice returns the last observation of the series.
func (s *Service) FindLatestPrice(ctx context.Context, principal account.Principal, code string) (analysis.Observation, bool, error) {
	series, err := s.loadEntitledSeries(ctx, principal, code, maxDate, maxDate)
	observation, found := series.FindLatest(maxDate)
	return observation, found, err
}

// ListPrices returns a commodity's whole series, oldest first.
func (s *Service) ListPrices(ctx context.Context, code string) ([]oapi.PricePoint, error) {
	db := s.db.WithContext(ctx)
	if _, err := loadCommodity(db, code); err != nil {
		return nil, err
	}
	series, err := loadSeries(db, code, minDate, maxDate)
	return toPricePoints(series), err
}

func (s *Service) loadEntitledSeries(ctx context.Context, principal account.Principal, code string, from, to calendar.Date) (analysis.Series, error) {
	if err := principal.RequireEntitlement(code); err != nil {
		return nil, err
	}
	return loadSeries(s.db.WithContext(ctx), code, from, to)
}

// loadSeries returns the prices dated from..to plus the nearest one on each
// side. A lookup within the range then equals one in the whole series.
func loadSeries(db *gorm.DB, code string, from, to calendar.Date) (analysis.Series, error) {
	rows, err := db.Raw(`
		SELECT date, value FROM prices
		WHERE commodity_code = @code AND date BETWEEN
			coalesce((SELECT max(date) FROM prices WHERE commodity_code = @code AND date < @from), @from) AND
			coalesce((SELECT min(date) FROM prices WHERE commodity_code = @code AND date > @to), @to)
		ORDER BY date`,
		map[string]any{"code": code, "from": from, "to": to}).Rows()
	if err != nil {
		return nil, fmt.Errorf("load prices of %s from %s to %s: %w", code, from, to, err)
	}
	defer rows.Close()

	// A series has thousands of rows, so it bypasses GORM's reflective scanning.
	var series analysis.Series
	var observation analysis.Observation
	for rows.Next() {
		if err := rows.Scan(&observation.Date, &observation.Value); err != nil {
			return nil, fmt.Errorf("scan price of %s: %w", code, err)
		}
		series = append(series, observation)
	}
	return series, rows.Err()
}

func toPricePoints(series analysis.Series) []oapi.PricePoint {
	return mapSlice(series, func(observation analysis.Observation) oapi.PricePoint { return oapi.PricePoint(observation) })
}
