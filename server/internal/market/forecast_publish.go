package market

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"sheaf/server/internal/analysis"
	"sheaf/server/internal/apperror"
	"sheaf/server/internal/calendar"
	"sheaf/server/internal/database"
	"sheaf/server/internal/notification"
	"sheaf/server/internal/oapi"
)

// PublishForecasts stores all forecasts of a batch or, if one is invalid, none.
//
// Content that is stored and not withdrawn keeps its id. If a correction with
// the same asOf has superseded it since, it supersedes that correction in turn,
// so clients always see what the provider sent last. Content that was withdrawn
// is published as a new forecast.
func (s *Service) PublishForecasts(ctx context.Context, batch oapi.ForecastBatch, isDryRun bool) (oapi.ForecastBatchResult, error) {
	var result oapi.ForecastBatchResult
	codes := mapSlice(batch.Forecasts, func(input oapi.ForecastInput) string { return input.CommodityCode })
	err := database.RunTransaction(ctx, s.db, isDryRun, func(tx *gorm.DB) error {
		commodities, err := lockCommodities(tx, codes)
		if err != nil {
			return err
		}
		validator := newValidator(s.now(), batch.AllowOutliers)
		submissions, err := parseSubmissions(validator, batch.Forecasts, commodities)
		if err != nil {
			return err
		}
		stored, err := loadRowsWithSameAsOf(tx, submissions)
		if err != nil {
			return err
		}
		plan := planPublication(submissions, stored)
		if err := completeSubmissions(tx, validator, plan.additions); err != nil {
			return err
		}
		if err := validator.Err(); err != nil {
			return err
		}
		result.Items = plan.items
		return plan.store(tx, validator.now)
	})
	return result, err
}

// WithdrawForecast hides a forecast from clients, which restores its
// predecessor. Withdrawing it again has no effect.
func (s *Service) WithdrawForecast(ctx context.Context, id uuid.UUID) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var codes []string
		if err := tx.Model(&forecastRow{}).Where("id = ?", id).Pluck("commodity_code", &codes).Error; err != nil {
			return fmt.Errorf("find forecast %s: %w", id, err)
		}
		if len(codes) == 0 {
			return apperror.NotFound("forecast")
		}
		// This update comes first because it also takes the commodity's write lock.
		if err := replaceContentVersions(tx, codes...); err != nil {
			return err
		}
		err := tx.Model(&forecastRow{}).Where("id = ? AND withdrawn_at IS NULL", id).Update("withdrawn_at", s.now()).Error
		if err != nil {
			return fmt.Errorf("withdraw forecast %s: %w", id, err)
		}
		return notification.Withdraw(tx, id)
	})
}

// loadRowsWithSameAsOf returns the identifying columns of the forecasts that the
// submissions may repeat, in order of publication.
func loadRowsWithSameAsOf(tx *gorm.DB, submissions []*submission) ([]forecastRow, error) {
	codes := mapSlice(submissions, func(s *submission) string { return s.row.CommodityCode })
	timestamps := mapSlice(submissions, func(s *submission) string { return s.row.AsOf.Format(time.RFC3339Nano) })
	var rows []forecastRow
	err := tx.Select("id", "commodity_code", "as_of", "content_hash").
		Where("(commodity_code, as_of) IN (SELECT * FROM unnest(?::text[], ?::timestamptz[]))",
			pq.StringArray(codes), pq.StringArray(timestamps)).
		Where("withdrawn_at IS NULL").Order("publication_number").Find(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("load forecasts with the submitted asOf: %w", err)
	}
	return rows, nil
}

// completeSubmissions loads each commodity's prices once for all its submissions.
func completeSubmissions(tx *gorm.DB, validator *validator, submissions []*submission) error {
	datesByCode := make(map[string][]calendar.Date)
	for _, submission := range submissions {
		code := submission.row.CommodityCode
		datesByCode[code] = append(datesByCode[code], submission.row.AsOfDate, getHistoryStartDate(submission.row.AsOfDate))
		if submission.lastPriceDate != nil {
			datesByCode[code] = append(datesByCode[code], *submission.lastPriceDate)
		}
	}
	seriesByCode := make(map[string]analysis.Series)
	for code, dates := range datesByCode {
		series, err := loadSeries(tx, code, slices.MinFunc(dates, calendar.Date.Compare), slices.MaxFunc(dates, calendar.Date.Compare))
		if err != nil {
			return err
		}
		seriesByCode[code] = series
	}
	for _, submission := range submissions {
		submission.complete(validator, seriesByCode[submission.row.CommodityCode])
	}
	return nil
}
