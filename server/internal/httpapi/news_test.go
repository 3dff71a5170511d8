package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"sheaf/server/internal/httpapi/apitest"
	"sheaf/server/internal/news/newstest"
	"sheaf/server/internal/oapi"
)

func publishNewsItems(server *apitest.Server, items ...oapi.NewsItemInput) []oapi.NewsItem {
	return apitest.Decode[oapi.NewsList](server.Provider.Post("/provider/news", newstest.NewBatch(items...))).Items
}

func listNewsHeadlines(client *apitest.Client, path string) []string {
	return newstest.GetHeadlines(apitest.Decode[oapi.NewsList](client.Get(path)).Items)
}

func TestListNews_AppliesQueryFilters(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	bearishItem := newstest.NewItem("Wheat down", server.Clock.Now(), "WHEAT")
	bearishItem.Assessment = oapi.AssessmentBearish
	publishNewsItems(server, bearishItem,
		newstest.NewItem("Wheat up", server.Clock.Now(), "WHEAT"), newstest.NewItem("Corn up", server.Clock.Now(), "CORN"))
	client := server.SignInNewUser("WHEAT", "CORN")

	for query, expectedHeadlines := range map[string][]string{
		"commodity=&assessment=&cursor=":     {"Wheat down", "Wheat up", "Corn up"},
		"commodity=WHEAT":                    {"Wheat down", "Wheat up"},
		"assessment=bullish":                 {"Wheat up", "Corn up"},
		"commodity=WHEAT&assessment=bullish": {"Wheat up"},
		"assessment=neutral":                 {},
	} {
		assert.ElementsMatch(t, expectedHeadlines, listNewsHeadlines(client, "/news?"+query), query)
	}
}

func TestListNews_RejectsNonEntitledFilter(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).SignInNewUser("WHEAT")

	client.Get("/news?commodity=COCOA").RequireError(http.StatusForbidden, oapi.ErrorCodeNotEntitled)
}

func TestListNews_RejectsMalformedCursor(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).SignInNewUser("WHEAT")

	client.Get("/news?cursor=abc").RequireError(http.StatusBadRequest, oapi.ErrorCodeInvalidRequest)
}

func TestPublishNews_DryRunStoresNothing(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	batch := newstest.NewBatch(newstest.NewItem("Tender", server.Clock.Now(), "WHEAT"))

	result := apitest.Decode[oapi.NewsList](server.Provider.Post("/provider/news?dryRun=true", batch))

	assert.Len(t, result.Items, 1)
	assert.Empty(t, listNewsHeadlines(server.Provider, "/provider/news"))
}

func TestPublishNews_AcceptsEmptyBatch(t *testing.T) {
	t.Parallel()

	response := apitest.NewServer(t).Provider.Post("/provider/news", `{"items": []}`)

	assert.Empty(t, apitest.Decode[oapi.NewsList](response).Items)
}

func TestWithdrawNewsItem_IsIdempotent(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	item := publishNewsItems(server, newstest.NewItem("Tender", server.Clock.Now(), "WHEAT"))[0]

	server.Provider.Delete("/provider/news/" + item.ID.String()).RequireStatus(http.StatusNoContent)
	server.Provider.Delete("/provider/news/" + item.ID.String()).RequireStatus(http.StatusNoContent)

	assert.Empty(t, listNewsHeadlines(server.SignInNewUser("WHEAT"), "/news"))
	assert.Empty(t, listNewsHeadlines(server.Provider, "/provider/news"))
}
