package market

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"sheaf/server/internal/account"
	"sheaf/server/internal/apperror"
	"sheaf/server/internal/oapi"
)

// GetForecast returns a forecast that is not withdrawn. A superseded one
// includes the prices that followed it.
func (s *Service) GetForecast(ctx context.Context, principal account.Principal, id uuid.UUID) (oapi.Forecast, error) {
	db := s.db.WithContext(ctx)
	forecasts, err := loadForecasts(db, []uuid.UUID{id})
	if err != nil {
		return oapi.Forecast{}, err
	}
	forecast := forecasts[id]
	if forecast == nil {
		return oapi.Forecast{}, apperror.NotFound("forecast")
	}
	if err := principal.RequireEntitlement(forecast.CommodityCode); err != nil {
		return oapi.Forecast{}, err
	}
	if forecast.IsSuperseded {
		series, err := loadSeries(db, forecast.CommodityCode, forecast.AsOfDate, forecast.Path[len(forecast.Path)-1].Date)
		if err != nil {
			return oapi.Forecast{}, err
		}
		forecast.Actuals = new(toPricePoints(ToAnalysisForecast(*forecast).FindActuals(series)))
	}
	return *forecast, nil
}

// loadForecasts returns those of ids that are not withdrawn, with their revisions.
func loadForecasts(db *gorm.DB, ids []uuid.UUID) (map[uuid.UUID]*oapi.Forecast, error) {
	var rows []struct {
		Forecast     forecastRow `gorm:"embedded"`
		Previous     forecastRow `gorm:"embedded;embeddedPrefix:previous_"`
		IsSuperseded bool
	}
	err := db.Raw(`
		SELECT forecast.*, previous.*, `+isSupersededSQL+` AS is_superseded
		FROM forecasts AS forecast
		LEFT JOIN LATERAL (
			SELECT id AS previous_id, as_of_date AS previous_as_of_date, path AS previous_path,
				bands AS previous_bands, drivers AS previous_drivers
			FROM forecasts
			WHERE commodity_code = forecast.commodity_code AND withdrawn_at IS NULL
				AND as_of < forecast.as_of AND as_of_date < forecast.as_of_date
			ORDER BY `+newestFirst+` LIMIT 1
		) AS previous ON true
		WHERE forecast.id = ANY(?::uuid[]) AND forecast.withdrawn_at IS NULL`,
		pq.StringArray(uuid.UUIDs(ids).Strings())).Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("load %d forecasts: %w", len(ids), err)
	}
	forecasts := make(map[uuid.UUID]*oapi.Forecast, len(rows))
	for _, row := range rows {
		forecast := row.Forecast.toForecast()
		forecast.IsSuperseded = row.IsSuperseded
		if row.Previous.ID != uuid.Nil {
			forecast.Revision = buildRevision(forecast, row.Previous)
		}
		forecasts[forecast.ID] = &forecast
	}
	return forecasts, nil
}
