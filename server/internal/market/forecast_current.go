package market

import (
	"context"
	"database/sql"
	"fmt"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"sheaf/server/internal/account"
	"sheaf/server/internal/calendar"
	"sheaf/server/internal/oapi"
)

// ForecastKey selects the latest forecast of a commodity whose asOfDate is not
// after Date. Withdrawn forecasts are ignored.
type ForecastKey struct {
	CommodityCode string
	Date          calendar.Date
}

type forecastCacheKey struct {
	version contentVersion
	date    calendar.Date
}

// ListLatestForecasts returns the latest forecast of each entitled commodity
// that has one, in display order.
func (s *Service) ListLatestForecasts(ctx context.Context, principal account.Principal) ([]oapi.Forecast, error) {
	commodities, err := s.loadEntitledCommodities(ctx, principal)
	if err != nil {
		return nil, err
	}
	return s.findLatestForecasts(ctx, commodities...)
}

// FindForecastsOnDates returns the forecast of each key. A key is absent if it
// has no forecast or its commodity is not entitled.
func (s *Service) FindForecastsOnDates(ctx context.Context, principal account.Principal, keys []ForecastKey) (map[ForecastKey]oapi.Forecast, error) {
	commodities, err := s.loadEntitledCommodities(ctx, principal)
	if err != nil {
		return nil, err
	}
	return s.findCurrentForecasts(ctx, commodities, keys)
}

func (s *Service) findLatestForecasts(ctx context.Context, commodities ...commodityRow) ([]oapi.Forecast, error) {
	keys := mapSlice(commodities, func(commodity commodityRow) ForecastKey { return ForecastKey{commodity.Code, maxDate} })
	forecastsByKey, err := s.findCurrentForecasts(ctx, commodities, keys)
	if err != nil {
		return nil, err
	}
	forecasts := make([]oapi.Forecast, 0, len(forecastsByKey))
	for _, key := range keys {
		if forecast, found := forecastsByKey[key]; found {
			forecasts = append(forecasts, forecast)
		}
	}
	return forecasts, nil
}

// findCurrentForecasts resolves the keys that belong to commodities, from the
// cache where possible. The cache holds nil for a key without a forecast.
func (s *Service) findCurrentForecasts(ctx context.Context, commodities []commodityRow, keys []ForecastKey) (map[ForecastKey]oapi.Forecast, error) {
	versions := make(map[string]contentVersion, len(commodities))
	for _, commodity := range commodities {
		versions[commodity.Code] = commodity.ContentVersion
	}
	forecasts := make(map[ForecastKey]oapi.Forecast, len(keys))
	var missingKeys []ForecastKey
	for _, key := range keys {
		version, isEntitled := versions[key.CommodityCode]
		if !isEntitled {
			continue
		}
		if forecast, isCached := s.forecastCache.Get(forecastCacheKey{version, key.Date}); !isCached {
			missingKeys = append(missingKeys, key)
		} else if forecast != nil {
			forecasts[key] = *forecast
		}
	}
	if len(missingKeys) == 0 {
		return forecasts, nil
	}

	loaded, err := loadCurrentForecasts(s.db.WithContext(ctx), missingKeys)
	if err != nil {
		return nil, err
	}
	for _, key := range missingKeys {
		s.forecastCache.Add(forecastCacheKey{versions[key.CommodityCode], key.Date}, loaded[key])
		if loaded[key] != nil {
			forecasts[key] = *loaded[key]
		}
	}
	return forecasts, nil
}

// loadCurrentForecasts reads from one snapshot, so that a concurrent withdrawal
// cannot remove a forecast between the two queries.
func loadCurrentForecasts(db *gorm.DB, keys []ForecastKey) (map[ForecastKey]*oapi.Forecast, error) {
	type match struct {
		ForecastKey
		ID uuid.UUID
	}
	codes := mapSlice(keys, func(key ForecastKey) string { return key.CommodityCode })
	dates := mapSlice(keys, func(key ForecastKey) string { return key.Date.String() })
	forecastsByKey := make(map[ForecastKey]*oapi.Forecast, len(keys))

	err := db.Transaction(func(tx *gorm.DB) error {
		var matches []match
		// The bound on as_of holds in every UTC offset and starts the index scan at the date.
		err := tx.Raw(`
			SELECT requested.commodity_code, requested.date, latest.id
			FROM unnest(?::text[], ?::date[]) AS requested (commodity_code, date), LATERAL (
				SELECT id FROM forecasts
				WHERE commodity_code = requested.commodity_code AND withdrawn_at IS NULL
					AND as_of_date <= requested.date AND as_of < requested.date + 2
				ORDER BY `+newestFirst+` LIMIT 1
			) AS latest`,
			pq.StringArray(codes), pq.StringArray(dates)).Scan(&matches).Error
		if err != nil {
			return fmt.Errorf("find forecasts for %d keys: %w", len(keys), err)
		}
		forecasts, err := loadForecasts(tx, mapSlice(matches, func(match match) uuid.UUID { return match.ID }))
		for _, match := range matches {
			forecastsByKey[match.ForecastKey] = forecasts[match.ID]
		}
		return err
	}, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
	return forecastsByKey, err
}
