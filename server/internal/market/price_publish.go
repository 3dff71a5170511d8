package market

import (
	"cmp"
	"context"
	"fmt"

	"github.com/lib/pq"
	"gorm.io/gorm"

	"sheaf/server/internal/analysis"
	"sheaf/server/internal/apperror"
	"sheaf/server/internal/calendar"
	"sheaf/server/internal/database"
	"sheaf/server/internal/oapi"
)

// PublishPrices upserts a batch of prices by date, in any order. It stores all
// of them or, if one is invalid, none.
func (s *Service) PublishPrices(ctx context.Context, code string, batch oapi.PriceBatch, isDryRun bool) (oapi.PriceBatchResult, error) {
	var result oapi.PriceBatchResult
	if len(batch.Prices) == 0 {
		return result, apperror.InvalidField("prices", "must contain at least one price")
	}
	err := database.RunTransaction(ctx, s.db, isDryRun, func(tx *gorm.DB) error {
		commodity, err := lockCommodity(tx, code)
		if err != nil {
			return err
		}
		validator := newValidator(s.now(), batch.AllowOutliers)
		validator.checkUnitAndCurrency("", commodity, batch.Unit, batch.Currency)
		prices := validator.checkSeries("prices", batch.Prices)
		if len(prices) == 0 {
			return validator.Err()
		}
		stored, err := loadSeries(tx, code, prices[0].Date, prices[len(prices)-1].Date)
		if err != nil {
			return err
		}
		var changes []submittedPrice
		changes, result = compareWithStored(prices, stored)
		// Only changes are checked, so an outlier that was accepted once does not
		// block every later import of the same file.
		validator.checkSeriesOutliers("prices", changes, stored)
		if err := validator.Err(); err != nil {
			return err
		}
		return upsertPrices(tx, code, changes)
	})
	return result, err
}

// DeletePrices deletes the prices from firstDate to lastDate, both included. One
// of them may be nil; deleting a whole series by omitting both is refused.
func (s *Service) DeletePrices(ctx context.Context, code string, firstDate, lastDate *calendar.Date, isDryRun bool) (oapi.PriceDeletionResult, error) {
	var result oapi.PriceDeletionResult
	if firstDate == nil && lastDate == nil {
		return result, apperror.New(oapi.ErrorCodeInvalidRequest, "from or to is required; to=%s deletes the whole series", maxDate)
	}
	from, to := *cmp.Or(firstDate, &minDate), *cmp.Or(lastDate, &maxDate)
	if to.Before(from) {
		return result, apperror.InvalidField("to", "%s is before from (%s)", to, from)
	}
	err := database.RunTransaction(ctx, s.db, isDryRun, func(tx *gorm.DB) error {
		if _, err := lockCommodity(tx, code); err != nil {
			return err
		}
		deletion := tx.Exec(`DELETE FROM prices WHERE commodity_code = ? AND date BETWEEN ? AND ?`, code, from, to)
		if deletion.Error != nil {
			return fmt.Errorf("delete prices of %s: %w", code, deletion.Error)
		}
		result.DeletedCount = int(deletion.RowsAffected)
		return replaceContentVersions(tx, code)
	})
	return result, err
}

// compareWithStored returns the prices that are new or differ from stored.
// prices is in date order and not empty.
func compareWithStored(prices []submittedPrice, stored analysis.Series) ([]submittedPrice, oapi.PriceBatchResult) {
	last := prices[len(prices)-1]
	result := oapi.PriceBatchResult{FirstDate: prices[0].Date, LastDate: last.Date, LastPrice: last.Value}
	changes := make([]submittedPrice, 0, len(prices))
	for _, price := range prices {
		existing, found := stored.FindLatest(price.Date)
		switch {
		case !found || existing.Date != price.Date:
			result.AddedCount++
		case existing.Value != price.Value:
			result.ChangedCount++
		default:
			result.UnchangedCount++
			continue
		}
		changes = append(changes, price)
	}
	return changes, result
}

// upsertPrices sends two arrays, since a statement is limited to 65,535 parameters.
func upsertPrices(tx *gorm.DB, code string, prices []submittedPrice) error {
	if len(prices) == 0 {
		return nil
	}
	dates := mapSlice(prices, func(price submittedPrice) string { return price.Date.String() })
	values := mapSlice(prices, func(price submittedPrice) float64 { return price.Value })
	err := tx.Exec(`
		INSERT INTO prices (commodity_code, date, value)
		SELECT ?, unnest(?::date[]), unnest(?::double precision[])
		ON CONFLICT (commodity_code, date) DO UPDATE SET value = excluded.value`,
		code, pq.StringArray(dates), pq.Float64Array(values)).Error
	if err != nil {
		return fmt.Errorf("upsert %d prices of %s: %w", len(prices), code, err)
	}
	return replaceContentVersions(tx, code)
}
