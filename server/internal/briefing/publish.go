package briefing

import (
	"context"
	"fmt"
	"reflect"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sheaf/server/internal/calendar"
	"sheaf/server/internal/database"
	"sheaf/server/internal/notification"
	"sheaf/server/internal/oapi"
)

// PublishBriefing stores the briefing of a week. A correction keeps the id,
// notifies nobody and discards the uploaded PDF.
func (s *Service) PublishBriefing(ctx context.Context, input oapi.BriefingInput, isDryRun bool) (oapi.BriefingPublication, error) {
	submitted, err := s.parseContent(ctx, input)
	if err != nil {
		return oapi.BriefingPublication{}, err
	}
	currentDate, err := s.findCurrentDate(ctx, submitted)
	if err != nil {
		return oapi.BriefingPublication{}, err
	}
	var previous, published briefing
	err = database.RunTransaction(ctx, s.db, isDryRun, func(tx *gorm.DB) (err error) {
		if previous, err = lockBriefing(tx, "week_start = ?", input.WeekStart); err != nil {
			return err
		}
		published = s.applyContent(previous, input.WeekStart, currentDate, submitted)
		if err := tx.Save(&published).Error; err != nil {
			return err
		}
		if previous.isPublished() {
			return notification.RetainSubjects(tx, published.ID, published.CommodityCodes)
		}
		return s.recordNotification(tx, published)
	})
	if err != nil {
		return oapi.BriefingPublication{}, fmt.Errorf("publish briefing of %s: %w", input.WeekStart, err)
	}
	if !isDryRun && published.Upload == nil {
		s.removeUploadFile(previous.Upload)
	}
	return s.describePublication(ctx, published)
}

// ListPublications returns all briefings that are not withdrawn, newest first.
func (s *Service) ListPublications(ctx context.Context) ([]oapi.BriefingPublication, error) {
	rows, err := fetchBriefings(s.db.WithContext(ctx))
	if err != nil {
		return nil, err
	}
	publications := make([]oapi.BriefingPublication, len(rows))
	for index, row := range rows {
		if publications[index], err = s.describePublication(ctx, row); err != nil {
			return nil, err
		}
	}
	return publications, nil
}

// WithdrawBriefing hides a briefing and discards its notification and uploaded PDF.
func (s *Service) WithdrawBriefing(ctx context.Context, id uuid.UUID) error {
	var previous briefing
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if previous, err = lockBriefing(tx, "id = ?", id); err != nil {
			return err
		}
		if previous.ID == uuid.Nil {
			return errNotFound
		}
		err = tx.Exec(`UPDATE briefings SET withdrawn_at = coalesce(withdrawn_at, ?), upload = NULL WHERE id = ?`, s.now(), id).Error
		if err != nil {
			return fmt.Errorf("withdraw briefing %s: %w", id, err)
		}
		return notification.Withdraw(tx, id)
	})
	if err == nil {
		s.removeUploadFile(previous.Upload)
	}
	return err
}

// applyContent returns the row that results from publishing submitted over
// previous, which is the zero value for a new week.
func (s *Service) applyContent(previous briefing, weekStart, currentDate calendar.Date, submitted content) briefing {
	if previous.isPublished() && reflect.DeepEqual(previous.Content, submitted) {
		return previous
	}
	row := briefing{
		ID:             previous.ID,
		WeekStart:      weekStart,
		PublishedAt:    s.now().UTC().Truncate(time.Microsecond),
		ForecastDate:   selectForecastDate(previous, weekStart, currentDate),
		Content:        submitted,
		CommodityCodes: submitted.getCommodityCodes(),
	}
	if row.ID == uuid.Nil {
		row.ID = uuid.New()
	}
	if previous.isPublished() {
		row.PublishedAt = previous.PublishedAt
	}
	if keyDates := collectKeyDates(row.getFullAccessPrincipal(), row); len(keyDates) > 0 {
		row.LastKeyDate = keyDates[len(keyDates)-1].Date
	}
	return row
}

func (s *Service) recordNotification(tx *gorm.DB, row briefing) error {
	if isBackfilled := row.WeekStart.Before(s.getToday().WeekStart()); isBackfilled {
		return nil
	}
	_, isoWeek := row.WeekStart.ISOWeek()
	publication := notification.Publication{Kind: oapi.NotificationKindBriefing, CreatedAt: row.PublishedAt, ISOWeek: &isoWeek}
	for _, code := range row.CommodityCodes {
		publication.Subjects = append(publication.Subjects, notification.Subject{CommodityCode: code, ItemID: row.ID})
	}
	return notification.Record(tx, publication)
}

func (s *Service) describePublication(ctx context.Context, row briefing) (oapi.BriefingPublication, error) {
	publication := oapi.BriefingPublication{
		ID: row.ID, WeekStart: row.WeekStart, PublishedAt: row.PublishedAt, CommodityCodes: row.CommodityCodes,
	}
	if row.Upload == nil {
		return publication, nil
	}
	composition, err := s.composeOne(ctx, row.getFullAccessPrincipal(), row)
	publication.HasUploadedPdf = composition.upload != nil
	return publication, err
}

// lockBriefing serializes all briefing writes, since a new week has no row to
// lock, and then calls findBriefing.
func lockBriefing(tx *gorm.DB, condition string, value any) (briefing, error) {
	if err := tx.Exec(`SELECT pg_advisory_xact_lock(hashtext('briefings'))`).Error; err != nil {
		return briefing{}, fmt.Errorf("lock briefings: %w", err)
	}
	return findBriefing(tx, condition, value)
}

// findBriefing returns the matching row, even if withdrawn, or the zero value.
func findBriefing(db *gorm.DB, condition string, value any) (briefing, error) {
	var row briefing
	if err := db.Where(condition, value).Limit(1).Find(&row).Error; err != nil {
		return briefing{}, fmt.Errorf("select briefing %v: %w", value, err)
	}
	return row, nil
}
