// Package news stores assessed news items and serves them per entitlements.
package news

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"sheaf/server/internal/account"
	"sheaf/server/internal/oapi"
)

const newestFirstOrder = "published_at DESC, id DESC"

// Service publishes and reads news items.
type Service struct {
	db  *gorm.DB
	now func() time.Time
}

// NewService returns a Service.
func NewService(db *gorm.DB, now func() time.Time) *Service {
	return &Service{db: db, now: now}
}

type newsItem struct {
	ID             uuid.UUID `gorm:"default:gen_random_uuid()"`
	URL            string
	Headline       string
	Source         string
	PublishedAt    time.Time
	CommodityCodes pq.StringArray `gorm:"type:text[]"`
	Assessment     oapi.Assessment
	Rationale      string
	WithdrawnAt    *time.Time
}

func toItems(rows []newsItem) []oapi.NewsItem {
	items := make([]oapi.NewsItem, len(rows))
	for index, row := range rows {
		items[index] = oapi.NewsItem{
			ID:             row.ID,
			URL:            row.URL,
			Headline:       row.Headline,
			Source:         row.Source,
			PublishedAt:    row.PublishedAt,
			CommodityCodes: row.CommodityCodes,
			Assessment:     row.Assessment,
			Rationale:      row.Rationale,
		}
	}
	return items
}

// FindItems returns the items among ids that are not withdrawn, newest first.
// It does not apply entitlements: pass the result to FilterEntitled for a client.
func (s *Service) FindItems(ctx context.Context, ids []uuid.UUID) ([]oapi.NewsItem, error) {
	if len(ids) == 0 {
		return nil, nil
	}
	var rows []newsItem
	err := s.db.WithContext(ctx).Where("id = ANY (?::uuid[]) AND withdrawn_at IS NULL", pq.Array(ids)).
		Order(newestFirstOrder).Find(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("select %d news items: %w", len(ids), err)
	}
	return toItems(rows), nil
}

// FindKnownIDs returns those of ids that were published, even if withdrawn since.
func (s *Service) FindKnownIDs(ctx context.Context, ids []uuid.UUID) ([]uuid.UUID, error) {
	var knownIDs []uuid.UUID
	if err := s.db.WithContext(ctx).Model(&newsItem{}).Where("id IN ?", ids).Pluck("id", &knownIDs).Error; err != nil {
		return nil, fmt.Errorf("select %d news item ids: %w", len(ids), err)
	}
	return knownIDs, nil
}

// FilterEntitled returns the items that have an entitled commodity, without
// their other commodity codes.
func FilterEntitled(principal account.Principal, items []oapi.NewsItem) []oapi.NewsItem {
	entitledItems := make([]oapi.NewsItem, 0, len(items))
	for _, item := range items {
		item.CommodityCodes = slices.DeleteFunc(slices.Clone(item.CommodityCodes), func(code string) bool {
			return !principal.HasEntitlement(code)
		})
		if len(item.CommodityCodes) > 0 {
			entitledItems = append(entitledItems, item)
		}
	}
	return entitledItems
}
