package news

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"sheaf/server/internal/account"
	"sheaf/server/internal/oapi"
	"sheaf/server/internal/pagination"
)

// PageSize is the number of items on a page of a news list.
const PageSize = 30

type sortKey struct {
	PublishedAt time.Time
	ID          uuid.UUID
}

// ListNews returns one page of the items that have an entitled commodity, newest first.
func (s *Service) ListNews(ctx context.Context, principal account.Principal, params oapi.ListNewsParams) (oapi.NewsList, error) {
	commodityCodes := principal.CommodityCodes()
	if params.Commodity != nil {
		if err := principal.RequireEntitlement(*params.Commodity); err != nil {
			return oapi.NewsList{}, err
		}
		commodityCodes = []string{*params.Commodity}
	}
	key, err := pagination.DecodeCursor[sortKey](params.Cursor)
	if err != nil {
		return oapi.NewsList{}, err
	}

	commodityPage := s.db.Table("news_feed_entries").Select("published_at, news_item_id AS id").
		Where("commodity_code = requested.code").Order(newestFirstOrder).Limit(PageSize + 1)
	if params.Assessment != nil {
		commodityPage = commodityPage.Where("assessment = ?", *params.Assessment)
	}
	if key != nil {
		commodityPage = commodityPage.Where("(published_at, news_item_id) < (?, ?)", key.PublishedAt, key.ID)
	}
	page, err := fetchPage(s.db.WithContext(ctx).Where(`id = ANY (ARRAY (
		SELECT id FROM unnest(?::text[]) AS requested (code), LATERAL (?) AS entry
		GROUP BY published_at, id ORDER BY published_at DESC, id DESC LIMIT ?))`,
		pq.StringArray(commodityCodes), commodityPage, PageSize+1))
	page.Items = FilterEntitled(principal, page.Items)
	return page, err
}

// ListAllNews returns one page of all items for the provider, newest first.
func (s *Service) ListAllNews(ctx context.Context, cursor *string) (oapi.NewsList, error) {
	key, err := pagination.DecodeCursor[sortKey](cursor)
	if err != nil {
		return oapi.NewsList{}, err
	}
	query := s.db.WithContext(ctx).Where("withdrawn_at IS NULL")
	if key != nil {
		query = query.Where("(published_at, id) < (?, ?)", key.PublishedAt, key.ID)
	}
	return fetchPage(query)
}

func fetchPage(query *gorm.DB) (oapi.NewsList, error) {
	var rows []newsItem
	if err := query.Order(newestFirstOrder).Limit(PageSize + 1).Find(&rows).Error; err != nil {
		return oapi.NewsList{}, fmt.Errorf("select news page: %w", err)
	}
	rows, nextCursor, err := pagination.TrimPage(rows, PageSize, func(row newsItem) sortKey {
		return sortKey{PublishedAt: row.PublishedAt, ID: row.ID}
	})
	return oapi.NewsList{Items: toItems(rows), NextCursor: nextCursor}, err
}
