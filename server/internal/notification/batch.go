package notification

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"sheaf/server/internal/oapi"
)

const maxBatchSize = 100

// cursor is the read position of a session.
type cursor struct {
	sessionID uuid.UUID
	afterID   int
}

// batch holds the notifications after a cursor, oldest first.
type batch struct {
	isSessionActive bool
	notifications   []oapi.Notification
}

func (b batch) isFull() bool { return len(b.notifications) == maxBatchSize }

// getLastID returns 0 for an empty batch.
func (b batch) getLastID() int {
	if len(b.notifications) == 0 {
		return 0
	}
	return b.notifications[len(b.notifications)-1].ID
}

// batchQuery returns no row for an ended session, and one row with a NULL id for
// an active session without notifications.
const batchQuery = `
	SELECT request.ordinality - 1 AS cursor_index, notification.*
	FROM unnest(?::uuid[], ?::bigint[]) WITH ORDINALITY AS request (session_id, after_id)
	JOIN sessions ON sessions.id = request.session_id AND sessions.revoked_at IS NULL
	JOIN users ON users.id = sessions.user_id AND NOT users.is_disabled
	LEFT JOIN LATERAL (
		SELECT notifications.*, entitled.*
		FROM notification_recipients AS recipient
		JOIN notifications ON notifications.id = recipient.notification_id
		JOIN LATERAL (
			SELECT array_agg(code ORDER BY display_order) AS commodity_codes,
				array_agg(name ORDER BY display_order) AS commodity_names,
				(array_agg(item_id))[1] AS item_id
			FROM (
				SELECT DISTINCT ON (commodity_code) commodity_code, item_id FROM notification_subjects
				WHERE notification_id = notifications.id AND commodity_code = ANY (users.entitlements)
			) AS subject
			JOIN commodities ON commodities.code = subject.commodity_code
		) AS entitled ON entitled.item_id IS NOT NULL
		WHERE recipient.user_id = users.id AND recipient.notification_id > request.after_id
		ORDER BY recipient.notification_id
		LIMIT ?
	) AS notification ON true
	ORDER BY notification.id`

type batchRow struct {
	CursorIndex    int
	ID             *int
	Kind           oapi.NotificationKind
	CreatedAt      time.Time
	ISOWeek        *int
	ItemID         *uuid.UUID
	CommodityCodes pq.StringArray `gorm:"type:text[]"`
	CommodityNames pq.StringArray `gorm:"type:text[]"`
}

// fetchBatches returns one batch per cursor with a single query. It applies the
// session state and entitlements that the database holds now.
func fetchBatches(ctx context.Context, db *gorm.DB, cursors []cursor) ([]batch, error) {
	sessionIDs, afterIDs := make(pq.StringArray, len(cursors)), make(pq.Int64Array, len(cursors))
	for index, cursor := range cursors {
		sessionIDs[index], afterIDs[index] = cursor.sessionID.String(), int64(cursor.afterID)
	}
	var rows []batchRow
	if err := db.WithContext(ctx).Raw(batchQuery, sessionIDs, afterIDs, maxBatchSize).Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("select notifications of %d sessions: %w", len(cursors), err)
	}
	batches := make([]batch, len(cursors))
	for _, row := range rows {
		batch := &batches[row.CursorIndex]
		batch.isSessionActive = true
		if row.ID != nil {
			batch.notifications = append(batch.notifications, row.toNotification())
		}
	}
	return batches, nil
}

func (r batchRow) toNotification() oapi.Notification {
	notification := oapi.Notification{
		ID:             *r.ID,
		Kind:           r.Kind,
		CreatedAt:      r.CreatedAt,
		CommodityCodes: r.CommodityCodes,
		CommodityNames: r.CommodityNames,
		IsoWeek:        r.ISOWeek,
	}
	if r.Kind == oapi.NotificationKindBriefing {
		notification.BriefingID = r.ItemID
	}
	return notification
}
