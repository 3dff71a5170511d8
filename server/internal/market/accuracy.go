package market

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"sheaf/server/internal/account"
	"sheaf/server/internal/analysis"
	"sheaf/server/internal/oapi"
)

// maxListedOutcomes bounds the response. The counts and errors cover all outcomes.
const maxListedOutcomes = 104

// GetForecastAccuracy compares the last forecast of each ISO week with the
// prices that followed, at every horizon that one of them lists.
func (s *Service) GetForecastAccuracy(ctx context.Context, principal account.Principal, code string) (oapi.ForecastAccuracy, error) {
	commodity, err := s.loadEntitledCommodity(ctx, principal, code)
	if err != nil {
		return oapi.ForecastAccuracy{}, err
	}
	return s.accuracyCache.getOrLoad(commodity.ContentVersion, func() (oapi.ForecastAccuracy, error) {
		return s.loadAccuracy(s.db.WithContext(ctx), code)
	})
}

func (s *Service) loadAccuracy(db *gorm.DB, code string) (oapi.ForecastAccuracy, error) {
	accuracy := oapi.ForecastAccuracy{CommodityCode: code, Horizons: []oapi.HorizonAccuracy{}}
	err := db.Raw(`SELECT count(*) FROM forecasts WHERE commodity_code = ? AND withdrawn_at IS NOT NULL`, code).
		Scan(&accuracy.WithdrawnCount).Error
	if err != nil {
		return accuracy, fmt.Errorf("count withdrawn forecasts of %s: %w", code, err)
	}
	rows, err := loadWeeklyForecasts(db, code)
	if err != nil || len(rows) == 0 {
		return accuracy, err
	}
	forecasts, err := s.loadPoints(db, mapSlice(rows, func(row forecastRow) uuid.UUID { return row.ID }))
	if err != nil {
		return accuracy, err
	}
	series, err := loadSeries(db, code, rows[0].AsOfDate, maxDate)
	if err != nil {
		return accuracy, err
	}

	var horizons []int
	for _, row := range rows {
		horizons = append(horizons, row.Horizons...)
		if analysis.IsBackfilled(row.AsOf, row.PublishedAt) {
			accuracy.BackfilledCount++
		}
	}
	slices.Sort(horizons)
	accuracy.Horizons = mapSlice(slices.Compact(horizons), func(horizonWeeks int) oapi.HorizonAccuracy {
		return toHorizonAccuracy(horizonWeeks, analysis.ComputeAccuracy(forecasts, series, horizonWeeks), rows)
	})
	return accuracy, nil
}

// loadWeeklyForecasts returns the last forecast of each ISO week that is not
// withdrawn, oldest first and without its prices.
func loadWeeklyForecasts(db *gorm.DB, code string) ([]forecastRow, error) {
	var rows []forecastRow
	err := db.Raw(`
		SELECT DISTINCT ON (date_trunc('week', as_of_date)) id, as_of, as_of_date, published_at, horizons
		FROM forecasts
		WHERE commodity_code = ? AND withdrawn_at IS NULL
		ORDER BY date_trunc('week', as_of_date), `+newestFirst, code).Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("load weekly forecasts of %s: %w", code, err)
	}
	return rows, nil
}

// loadPoints returns the forecasts in the order of ids. Points never change, so
// their cache spares decoding years of forecasts after each price import.
func (s *Service) loadPoints(db *gorm.DB, ids []uuid.UUID) ([]analysis.Forecast, error) {
	forecasts := make(map[uuid.UUID]analysis.Forecast, len(ids))
	var missingIDs pq.StringArray
	for _, id := range ids {
		if forecast, isCached := s.pointCache.Get(id); isCached {
			forecasts[id] = forecast
		} else {
			missingIDs = append(missingIDs, id.String())
		}
	}
	var rows []forecastRow
	err := db.Select("id", "as_of_date", "last_price", "path", "bands").Where("id = ANY(?::uuid[])", missingIDs).Find(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("load points of %d forecasts: %w", len(missingIDs), err)
	}
	for _, row := range rows {
		forecasts[row.ID] = row.toAnalysisForecast()
		s.pointCache.Add(row.ID, forecasts[row.ID])
	}
	return mapSlice(ids, func(id uuid.UUID) analysis.Forecast { return forecasts[id] }), nil
}

func toHorizonAccuracy(horizonWeeks int, accuracy analysis.Accuracy, rows []forecastRow) oapi.HorizonAccuracy {
	listedOutcomes := accuracy.Outcomes[max(len(accuracy.Outcomes)-maxListedOutcomes, 0):]
	return oapi.HorizonAccuracy{
		HorizonWeeks:        horizonWeeks,
		OutcomeCount:        len(accuracy.Outcomes),
		P10P90CoverageCount: accuracy.P10P90CoverageCount,
		P25P75CoverageCount: accuracy.P25P75CoverageCount,
		MapePct:             accuracy.MapePct,
		NaiveMapePct:        accuracy.NaiveMapePct,
		Outcomes: mapSlice(listedOutcomes, func(outcome analysis.Outcome) oapi.ForecastOutcome {
			return oapi.ForecastOutcome{
				ForecastID:     rows[outcome.ForecastIndex].ID,
				AsOfDate:       rows[outcome.ForecastIndex].AsOfDate,
				TargetDate:     outcome.Point.Date,
				P10:            outcome.Point.P10,
				P50:            outcome.Point.P50,
				P90:            outcome.Point.P90,
				Actual:         outcome.Actual,
				ErrorPct:       analysis.ComputeChangePct(outcome.Actual, outcome.Point.P50),
				IsInsideP10P90: outcome.IsInsideP10P90(),
				IsInsideP25P75: outcome.IsInsideP25P75(),
			}
		}),
	}
}
