package market

import (
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"sheaf/server/internal/analysis"
	"sheaf/server/internal/notification"
	"sheaf/server/internal/oapi"
)

const forecastInsertBatchSize = 500

// publicationPlan is the effect of a batch on the stored forecasts.
type publicationPlan struct {
	items []oapi.ForecastBatchItem
	// additions have content that is not stored yet.
	additions []*submission
	// reinstatements are stored, but were superseded by a correction with the same asOf.
	reinstatements []forecastRow
}

// planPublication takes stored in order of publication.
func planPublication(submissions []*submission, stored []forecastRow) publicationPlan {
	idsByHash := make(map[string]uuid.UUID)
	lastIDs := make(map[asOfKey]uuid.UUID)
	for _, row := range stored {
		idsByHash[row.ContentHash], lastIDs[row.getAsOfKey()] = row.ID, row.ID
	}
	var plan publicationPlan
	for _, submission := range submissions {
		row := submission.row
		storedID, isStored := idsByHash[row.ContentHash]
		if isStored {
			row.ID = storedID
		}
		isNew := row.ID != lastIDs[row.getAsOfKey()]
		if !isStored {
			plan.additions = append(plan.additions, submission)
		} else if isNew {
			plan.reinstatements = append(plan.reinstatements, row)
		}
		idsByHash[row.ContentHash], lastIDs[row.getAsOfKey()] = row.ID, row.ID
		plan.items = append(plan.items, oapi.ForecastBatchItem{ID: row.ID, CommodityCode: row.CommodityCode, IsNew: isNew})
	}
	return plan
}

func (p publicationPlan) store(tx *gorm.DB, now time.Time) error {
	addedRows := mapSlice(p.additions, func(addition *submission) forecastRow { return addition.row })
	changedRows := slices.Concat(addedRows, p.reinstatements)
	if len(changedRows) == 0 {
		return nil
	}
	if err := tx.CreateInBatches(addedRows, forecastInsertBatchSize).Error; err != nil {
		return fmt.Errorf("insert %d forecasts: %w", len(addedRows), err)
	}
	for _, row := range p.reinstatements {
		err := tx.Exec(`UPDATE forecasts SET publication_number = DEFAULT, published_at = ? WHERE id = ?`, now, row.ID).Error
		if err != nil {
			return fmt.Errorf("reinstate forecast %s: %w", row.ID, err)
		}
	}
	codes := mapSlice(changedRows, func(row forecastRow) string { return row.CommodityCode })
	if err := replaceContentVersions(tx, codes...); err != nil {
		return err
	}
	return recordNotification(tx, changedRows, now)
}

// recordNotification announces the rows that are now the latest of their
// commodity, unless they are back-filled.
func recordNotification(tx *gorm.DB, rows []forecastRow, now time.Time) error {
	var recentIDs pq.StringArray
	for _, row := range rows {
		if !analysis.IsBackfilled(row.AsOf, now) {
			recentIDs = append(recentIDs, row.ID.String())
		}
	}
	var subjects []notification.Subject
	err := tx.Raw(`
		SELECT commodity_code, id AS item_id FROM forecasts AS forecast
		WHERE id = ANY(?::uuid[]) AND NOT `+isSupersededSQL, recentIDs).Scan(&subjects).Error
	if err != nil {
		return fmt.Errorf("find the latest of %d forecasts: %w", len(recentIDs), err)
	}
	return notification.Record(tx, notification.Publication{Kind: oapi.NotificationKindForecast, CreatedAt: now, Subjects: subjects})
}
