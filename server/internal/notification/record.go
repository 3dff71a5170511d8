// Package notification records publications for entitled users, delivers them
// by polling or streaming, and stores device registrations.
package notification

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"sheaf/server/internal/oapi"
)

// listenChannel is the PostgreSQL channel that signals a committed notification.
const listenChannel = "sheaf_notifications"

// Subject is a published forecast, or one section of a published briefing.
type Subject struct {
	CommodityCode string
	// ItemID is the id of the forecast or briefing.
	ItemID uuid.UUID
}

// Publication describes one batch of new content.
type Publication struct {
	Kind      oapi.NotificationKind
	CreatedAt time.Time
	Subjects  []Subject
	// ISOWeek is set for a briefing.
	ISOWeek *int
}

// Record stores one notification for the enabled users who are entitled to at
// least one subject. It does nothing if publication has no subjects.
//
// Call it last in tx: it holds a global lock until tx ends, so that ids
// increase in commit order.
func Record(tx *gorm.DB, publication Publication) error {
	if len(publication.Subjects) == 0 {
		return nil
	}
	var commodityCodes, itemIDs pq.StringArray
	for _, subject := range publication.Subjects {
		commodityCodes = append(commodityCodes, subject.CommodityCode)
		itemIDs = append(itemIDs, subject.ItemID.String())
	}
	err := tx.Exec(`SELECT pg_advisory_xact_lock(hashtext(?)), pg_notify(?, '')`, listenChannel, listenChannel).Error
	if err != nil {
		return fmt.Errorf("lock notification sequence: %w", err)
	}
	// FOR KEY SHARE skips a concurrently erased user, whose row would otherwise
	// violate the foreign key.
	err = tx.Exec(`
		WITH notification AS (
			INSERT INTO notifications (kind, created_at, iso_week) VALUES (?, ?, ?) RETURNING id
		), subjects AS (
			INSERT INTO notification_subjects (notification_id, commodity_code, item_id)
			SELECT notification.id, subject.commodity_code, subject.item_id
			FROM notification, unnest(?::text[], ?::uuid[]) AS subject (commodity_code, item_id)
		)
		INSERT INTO notification_recipients (user_id, notification_id)
		SELECT recipient.id, notification.id
		FROM notification, (
			SELECT id FROM users WHERE NOT is_disabled AND entitlements && ?::text[] FOR KEY SHARE
		) AS recipient`,
		publication.Kind, publication.CreatedAt, publication.ISOWeek, commodityCodes, itemIDs, commodityCodes,
	).Error
	if err != nil {
		return fmt.Errorf("insert %s notification: %w", publication.Kind, err)
	}
	return nil
}

// Withdraw removes the forecast or briefing itemID from all notifications. A
// notification without subjects is not delivered.
func Withdraw(tx *gorm.DB, itemID uuid.UUID) error {
	return RetainSubjects(tx, itemID, []string{})
}

// RetainSubjects removes the subjects of itemID that are not in commodityCodes.
func RetainSubjects(tx *gorm.DB, itemID uuid.UUID, commodityCodes []string) error {
	err := tx.Exec(`DELETE FROM notification_subjects WHERE item_id = ? AND commodity_code <> ALL (?::text[])`,
		itemID, pq.StringArray(commodityCodes)).Error
	if err != nil {
		return fmt.Errorf("delete notification subjects of item %s: %w", itemID, err)
	}
	return nil
}
