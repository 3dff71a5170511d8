package market

import (
	"context"
	"fmt"
	"time"

	"sheaf/server/internal/oapi"
	"sheaf/server/internal/pagination"
)

const (
	publicationPageSize = 200
	day                 = 24 * time.Hour
	maxForecastAge      = 14 * day
)

type publicationCursor struct {
	AsOf              time.Time
	PublicationNumber int64
}

type publicationRow struct {
	oapi.ForecastPublication
	PublicationNumber int64
}

// ListForecastPublications returns one page of forecasts by descending asOf,
// withdrawn ones included.
func (s *Service) ListForecastPublications(ctx context.Context, params oapi.ListForecastPublicationsParams) (oapi.ForecastPublicationList, error) {
	db := s.db.WithContext(ctx)
	query := db.Table("forecasts AS forecast").Select(`
		id, commodity_code, as_of, published_at, last_price, publication_number,
		CASE WHEN withdrawn_at IS NOT NULL THEN ? WHEN `+isSupersededSQL+` THEN ? ELSE ? END AS status`,
		oapi.ForecastPublicationStatusWithdrawn, oapi.ForecastPublicationStatusSuperseded, oapi.ForecastPublicationStatusLatest)
	if code := params.Commodity; code != nil && *code != "" {
		if _, err := loadCommodity(db, *code); err != nil {
			return oapi.ForecastPublicationList{}, err
		}
		query = query.Where("commodity_code = ?", *code)
	}
	cursor, err := pagination.DecodeCursor[publicationCursor](params.Cursor)
	if err != nil {
		return oapi.ForecastPublicationList{}, err
	}
	if cursor != nil {
		query = query.Where("(as_of, publication_number) < (?, ?)", cursor.AsOf, cursor.PublicationNumber)
	}

	var rows []publicationRow
	if err := query.Order(newestFirst).Limit(publicationPageSize + 1).Scan(&rows).Error; err != nil {
		return oapi.ForecastPublicationList{}, fmt.Errorf("list forecast publications: %w", err)
	}
	rows, nextCursor, err := pagination.TrimPage(rows, publicationPageSize, func(row publicationRow) publicationCursor {
		return publicationCursor{row.AsOf, row.PublicationNumber}
	})
	items := mapSlice(rows, func(row publicationRow) oapi.ForecastPublication { return row.ForecastPublication })
	return oapi.ForecastPublicationList{Items: items, NextCursor: nextCursor}, err
}

// ListOverdueForecasts returns the commodities that have no forecast, or whose
// latest is older than 14 days, in display order.
func (s *Service) ListOverdueForecasts(ctx context.Context) ([]oapi.OverdueForecast, error) {
	now := s.now()
	var rows []oapi.OverdueForecast
	err := s.db.WithContext(ctx).Raw(`
		SELECT code AS commodity_code, latest.as_of
		FROM commodities, LATERAL (
			SELECT max(as_of) AS as_of FROM forecasts WHERE commodity_code = code AND withdrawn_at IS NULL
		) AS latest
		WHERE latest.as_of IS NULL OR latest.as_of < ?
		ORDER BY display_order`, now.Add(-maxForecastAge)).Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("list overdue forecasts: %w", err)
	}
	return mapSlice(rows, func(overdue oapi.OverdueForecast) oapi.OverdueForecast {
		if overdue.AsOf != nil {
			overdue.AgeDays = new(int(now.Sub(*overdue.AsOf) / day))
		}
		return overdue
	}), nil
}
