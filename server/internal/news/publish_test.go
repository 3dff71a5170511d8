package news_test

import (
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"sheaf/server/internal/apperror"
	"sheaf/server/internal/news/newstest"
	"sheaf/server/internal/oapi"
)

func TestPublishNews_UpsertsByURL(t *testing.T) {
	service := newService(t)
	input := newstest.NewItem("Tender", now, "WHEAT")
	original := publishItems(t, service, input)[0]

	input.Headline, input.CommodityCodes, input.Assessment = "Tender canceled", []string{"CORN"}, oapi.AssessmentBearish
	corrected := publishItems(t, service, newstest.NewItem("Other", now, "COCOA"), input)[1]

	assert.Equal(t, original.ID, corrected.ID)
	assert.Equal(t, []oapi.NewsItem{corrected}, listPage(t, service, grainReader, oapi.ListNewsParams{Assessment: &input.Assessment}).Items)
	assert.Empty(t, listPage(t, service, grainReader, oapi.ListNewsParams{Commodity: new("WHEAT")}).Items)
}

func TestPublishNews_ReturnsStoredIDsInSubmittedOrder(t *testing.T) {
	service := newService(t)
	inputs := newItemsWithTies(2500)

	items := publishItems(t, service, inputs...)

	storedItems, err := service.FindItems(t.Context(), []uuid.UUID{items[0].ID, items[2499].ID})
	require.NoError(t, err)
	assert.Equal(t, []string{"Item 0", "Item 2499"}, newstest.GetHeadlines(storedItems))
}

func TestPublishNews_StoresIdenticalItemsOnce(t *testing.T) {
	service := newService(t)
	input := newstest.NewItem("Tender", now, "WHEAT")

	items := publishItems(t, service, input, input)

	storedItems := listPage(t, service, grainReader, oapi.ListNewsParams{}).Items
	assert.Equal(t, slices.Repeat(storedItems, 2), items)
}

func TestPublishNews_RestoresWithdrawnItem(t *testing.T) {
	service := newService(t)
	input := newstest.NewItem("Tender", now, "WHEAT")
	originalItems := publishItems(t, service, input)
	require.NoError(t, service.WithdrawItem(t.Context(), originalItems[0].ID))

	publishItems(t, service, input)

	assert.Equal(t, originalItems, listPage(t, service, grainReader, oapi.ListNewsParams{}).Items)
}

func TestPublishNews_AcceptsConcurrentBatchesInOppositeOrder(t *testing.T) {
	service := newService(t)
	reversedItems := newItemsWithTies(500)
	slices.Reverse(reversedItems)

	var publishers errgroup.Group
	for _, items := range [][]oapi.NewsItemInput{newItemsWithTies(500), reversedItems} {
		publishers.Go(func() error {
			_, err := service.PublishNews(t.Context(), newstest.NewBatch(items...), false)
			return err
		})
	}

	assert.NoError(t, publishers.Wait())
}

func TestPublishNews_RejectsWholeBatchWithInvalidItem(t *testing.T) {
	service := newService(t)
	validItem := newstest.NewItem("Valid", now, "WHEAT")
	setURL := func(url string) func(*oapi.NewsItemInput) {
		return func(item *oapi.NewsItemInput) { item.URL = url }
	}
	for expectedMessage, modifyItem := range map[string]func(*oapi.NewsItemInput){
		`url: "javascript:alert(1)" is not an http or https URL`:     setURL("javascript:alert(1)"),
		`url: "ftp://example.com/a" is not an http or https URL`:     setURL("ftp://example.com/a"),
		`url: "example.com/a" is not an http or https URL`:           setURL("example.com/a"),
		`url: "https:///a" is not an http or https URL`:              setURL("https:///a"),
		`url: "https://example.com/a b" is not an http or https URL`: setURL("https://example.com/a b"),
		`url: "https://[" is not an http or https URL`:               setURL("https://["),
		"url: contains a user name or password":                      setURL("https://user@example.com"),
		"url: has 2020 bytes; the limit is 2000":                     setURL("https://example.com/" + strings.Repeat("é", 1000)),
		"url: is also the url of items[0], which has other content":  setURL(validItem.URL),

		"headline: is blank": func(item *oapi.NewsItemInput) { item.Headline = " \n" },
		"publishedAt: 2026-03-30T09:06:00Z is in the future": func(item *oapi.NewsItemInput) { item.PublishedAt = now.Add(6 * time.Minute) },
		"publishedAt: 0001-01-01T00:00:00Z is before 1970":   func(item *oapi.NewsItemInput) { item.PublishedAt = time.Time{} },
		`commodityCodes[0]: unknown commodity "GOLD"`:        func(item *oapi.NewsItemInput) { item.CommodityCodes = []string{"GOLD"} },
		`commodityCodes[1]: duplicate commodity "CORN"`:      func(item *oapi.NewsItemInput) { item.CommodityCodes = []string{"CORN", "CORN"} },
	} {
		invalidItem := newstest.NewItem("Invalid", now, "WHEAT")
		modifyItem(&invalidItem)

		_, err := service.PublishNews(t.Context(), newstest.NewBatch(validItem, invalidItem), false)

		assert.EqualError(t, err, "items[1]."+expectedMessage)
	}
	assert.Empty(t, listPage(t, service, grainReader, oapi.ListNewsParams{}).Items)
}

func TestWithdrawItem_RejectsUnknownID(t *testing.T) {
	err := newService(t).WithdrawItem(t.Context(), uuid.New())

	assert.Equal(t, oapi.ErrorCodeNotFound, apperror.CodeOf(err))
}
