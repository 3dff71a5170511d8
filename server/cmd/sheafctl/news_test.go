package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sheaf/server/internal/oapi"
)

func TestNewsPublish_DuplicateURLNamesBothRows(t *testing.T) {
	f := newFixture(t)
	f.replaceInFile("news.csv", "spring-rain", "wheat-tenders")

	assert.Regexp(t, `news.csv, row 3, column D \(url\), .*: is also the url of row 2`, f.requireFailure("news publish news.csv"))
}

func TestNewsWithdraw_ByURL(t *testing.T) {
	f := newFixture(t)
	f.requireSuccess("news publish news.csv")

	f.requireSuccess("news withdraw https://news.example.com/wheat-tenders")

	items := decodeResult[oapi.NewsList](f, "news list").Items
	require.Len(t, items, 1)
	assert.Equal(t, "https://news.example.com/spring-rain", items[0].URL)
}
