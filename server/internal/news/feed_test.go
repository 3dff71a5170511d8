package news_test

import (
	"fmt"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sheaf/server/internal/account"
	"sheaf/server/internal/database/databasetest"
	"sheaf/server/internal/news"
	"sheaf/server/internal/news/newstest"
	"sheaf/server/internal/oapi"
)

var (
	now         = time.Date(2026, 3, 30, 9, 0, 0, 0, time.UTC)
	grainReader = account.Principal{Entitlements: []string{"WHEAT", "CORN"}}
)

func getNow() time.Time { return now }

func newService(t *testing.T) *news.Service {
	t.Parallel()
	return news.NewService(databasetest.Open(t), getNow)
}

func publishItems(t testing.TB, service *news.Service, items ...oapi.NewsItemInput) []oapi.NewsItem {
	list, err := service.PublishNews(t.Context(), newstest.NewBatch(items...), false)
	require.NoError(t, err)
	return list.Items
}

func listPage(t testing.TB, service *news.Service, reader account.Principal, params oapi.ListNewsParams) oapi.NewsList {
	page, err := service.ListNews(t.Context(), reader, params)
	require.NoError(t, err)
	return page
}

// newItemsWithTies returns items for both grains, seven per timestamp.
func newItemsWithTies(itemCount int) []oapi.NewsItemInput {
	items := make([]oapi.NewsItemInput, itemCount)
	for index := range items {
		items[index] = newstest.NewItem(fmt.Sprint("Item ", index), now.Add(-time.Duration(1+index/7)*time.Hour), "WHEAT", "CORN")
	}
	return items
}

func TestListNews_OmitsNonEntitledItemsAndCodes(t *testing.T) {
	service := newService(t)
	publishItems(t, service, newstest.NewItem("Cocoa crop", now, "COCOA"), newstest.NewItem("Port strike", now, "COCOA", "CORN"))

	items := listPage(t, service, grainReader, oapi.ListNewsParams{}).Items

	require.Equal(t, []string{"Port strike"}, newstest.GetHeadlines(items))
	assert.Equal(t, []string{"CORN"}, items[0].CommodityCodes)
}

func TestListNews_IsEmptyWithoutEntitlements(t *testing.T) {
	service := newService(t)
	publishItems(t, service, newstest.NewItem("Tender", now, "WHEAT"))

	assert.Equal(t, []oapi.NewsItem{}, listPage(t, service, account.Principal{}, oapi.ListNewsParams{}).Items)
}

func TestListNews_KeepsOtherEntitledCodesUnderCommodityFilter(t *testing.T) {
	service := newService(t)
	publishItems(t, service, newstest.NewItem("Port strike", now, "WHEAT", "CORN"))

	items := listPage(t, service, grainReader, oapi.ListNewsParams{Commodity: new("CORN")}).Items

	assert.Equal(t, []string{"WHEAT", "CORN"}, items[0].CommodityCodes)
}

func TestListNews_PaginatesStablyWhileItemsArriveAndAreWithdrawn(t *testing.T) {
	service := newService(t)
	expectedItems := publishItems(t, service, newItemsWithTies(3*news.PageSize)...)

	var items []oapi.NewsItem
	var params oapi.ListNewsParams
	for pageIndex := range 3 {
		page := listPage(t, service, grainReader, params)
		items, params.Cursor = append(items, page.Items...), page.NextCursor
		publishItems(t, service, newstest.NewItem(fmt.Sprint("Arrival ", pageIndex), now, "WHEAT"))
		require.NoError(t, service.WithdrawItem(t.Context(), items[len(items)-1].ID))
	}

	assert.Nil(t, params.Cursor)
	assert.ElementsMatch(t, expectedItems, items)
	assert.True(t, slices.IsSortedFunc(items, func(first, second oapi.NewsItem) int { return second.PublishedAt.Compare(first.PublishedAt) }))
}

func TestListAllNews_PaginatesAllItems(t *testing.T) {
	service := newService(t)
	expectedItems := publishItems(t, service, newItemsWithTies(news.PageSize+3)...)

	firstPage, err := service.ListAllNews(t.Context(), nil)
	require.NoError(t, err)
	secondPage, err := service.ListAllNews(t.Context(), firstPage.NextCursor)
	require.NoError(t, err)

	assert.Nil(t, secondPage.NextCursor)
	assert.ElementsMatch(t, expectedItems, slices.Concat(firstPage.Items, secondPage.Items))
}

// BenchmarkListNews compares each filter at two table sizes. COCOA and the
// neutral assessment occur only among the oldest items.
func BenchmarkListNews(b *testing.B) {
	for _, itemCount := range []int{5_000, 50_000} {
		db := databasetest.Open(b)
		service := news.NewService(db, getNow)
		var reader account.Principal
		require.NoError(b, db.Table("commodities").Order("display_order").Pluck("code", &reader.Entitlements).Error)
		items := newItemsWithTies(itemCount)
		for index := range items {
			items[index].CommodityCodes = []string{reader.Entitlements[index%14]}
			if index >= itemCount-100 {
				items[index].CommodityCodes, items[index].Assessment = []string{"COCOA"}, oapi.AssessmentNeutral
			}
		}
		publishItems(b, service, items...)
		require.NoError(b, db.Exec("VACUUM ANALYZE").Error)

		rareCommodity := oapi.ListNewsParams{Commodity: new("COCOA")}
		for name, params := range map[string]oapi.ListNewsParams{
			"unfiltered":      {},
			"rare commodity":  rareCommodity,
			"rare assessment": {Assessment: new(oapi.AssessmentNeutral)},
			"deep cursor":     {Cursor: listPage(b, service, reader, rareCommodity).NextCursor},
		} {
			b.Run(fmt.Sprintf("%s/%d", name, itemCount), func(b *testing.B) {
				for b.Loop() {
					require.Len(b, listPage(b, service, reader, params).Items, news.PageSize)
				}
			})
		}
	}
}
