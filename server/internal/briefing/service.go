// Package briefing stores weekly briefings and composes them, as JSON and as
// PDF, from the sections that a reader is entitled to.
package briefing

import (
	"context"
	"fmt"
	"path/filepath"
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"sheaf/server/internal/account"
	"sheaf/server/internal/calendar"
	"sheaf/server/internal/market"
	"sheaf/server/internal/news"
	"sheaf/server/internal/oapi"
	"sheaf/server/internal/pagination"
)

// PageSize is the number of briefings on a page of the list.
const PageSize = 10

// Service publishes and reads briefings.
type Service struct {
	db              *gorm.DB
	now             func() time.Time
	market          *market.Service
	news            *news.Service
	uploadDirectory string
	pdfCache        *fileCache
}

// NewService returns a Service that stores its files under mediaDirectory.
func NewService(db *gorm.DB, now func() time.Time, marketService *market.Service, newsService *news.Service, mediaDirectory string) *Service {
	return &Service{
		db:              db,
		now:             now,
		market:          marketService,
		news:            newsService,
		uploadDirectory: filepath.Join(mediaDirectory, "uploads"),
		pdfCache:        &fileCache{directory: filepath.Join(mediaDirectory, "cache"), maxByteCount: maxCacheByteCount},
	}
}

// ListBriefings returns one page of the briefings that have an entitled section,
// newest first, without Sections and News.
func (s *Service) ListBriefings(ctx context.Context, principal account.Principal, cursor *string) (oapi.BriefingList, error) {
	lastWeekStart, err := pagination.DecodeCursor[calendar.Date](cursor)
	if err != nil {
		return oapi.BriefingList{}, err
	}
	query := s.selectEntitled(ctx, principal).Limit(PageSize + 1)
	if lastWeekStart != nil {
		query = query.Where("week_start < ?", *lastWeekStart)
	}
	rows, err := fetchBriefings(query)
	if err != nil {
		return oapi.BriefingList{}, err
	}
	rows, nextCursor, err := pagination.TrimPage(rows, PageSize, func(row briefing) calendar.Date { return row.WeekStart })
	if err != nil {
		return oapi.BriefingList{}, err
	}
	compositions, err := s.composeAll(ctx, principal, rows)
	if err != nil {
		return oapi.BriefingList{}, err
	}
	items := make([]oapi.Briefing, len(compositions))
	for index, composition := range compositions {
		items[index] = composition.briefing
		items[index].Sections, items[index].News = nil, nil
	}
	return oapi.BriefingList{Items: items, NextCursor: nextCursor}, nil
}

// GetBriefing returns a briefing with Sections and News.
func (s *Service) GetBriefing(ctx context.Context, principal account.Principal, id uuid.UUID) (oapi.Briefing, error) {
	composition, err := s.composeByID(ctx, principal, id)
	return composition.briefing, err
}

// FindLatestBriefing returns the newest briefing that has an entitled section,
// with Sections and News, and whether one exists.
func (s *Service) FindLatestBriefing(ctx context.Context, principal account.Principal) (oapi.Briefing, bool, error) {
	rows, err := fetchBriefings(s.selectEntitled(ctx, principal).Limit(1))
	if err != nil || len(rows) == 0 {
		return oapi.Briefing{}, false, err
	}
	composition, err := s.composeOne(ctx, principal, rows[0])
	return composition.briefing, err == nil, err
}

func (s *Service) getToday() calendar.Date {
	return calendar.DateOf(s.now().UTC())
}

func (s *Service) selectEntitled(ctx context.Context, principal account.Principal) *gorm.DB {
	return s.db.WithContext(ctx).Where("commodity_codes && ?::text[]", pq.StringArray(principal.CommodityCodes()))
}

func (s *Service) fetchBriefing(ctx context.Context, id uuid.UUID) (briefing, error) {
	rows, err := fetchBriefings(s.db.WithContext(ctx).Where("id = ?", id))
	if err != nil {
		return briefing{}, err
	}
	if len(rows) == 0 {
		return briefing{}, errNotFound
	}
	return rows[0], nil
}

// fetchBriefings returns the matches of query that are not withdrawn, newest first.
func fetchBriefings(query *gorm.DB) ([]briefing, error) {
	var rows []briefing
	if err := query.Where("withdrawn_at IS NULL").Order("week_start DESC").Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("select briefings: %w", err)
	}
	return rows, nil
}
