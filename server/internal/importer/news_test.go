package importer_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sheaf/server/internal/importer"
)

const newsRowPrefix = "Headline,Date,Source,Link,Commodities,Assessment,Rationale\n" +
	"Report: total stocks fall,27.03.2026,Wire,https://example.com/a,Wheat; milk powder,Bullish,"

func TestReadNews_Table(t *testing.T) {
	path := writeFile(t, "news.csv", newsRowPrefix+"\"Less K\xE4se, too.\"\n")

	batch, err := importer.ReadNews(path, importer.Options{Encoding: "windows-1252"})

	require.NoError(t, err)
	assert.JSONEq(t, `{"items": [{
		"headline": "Report: total stocks fall", "publishedAt": "2026-03-27T00:00:00Z", "source": "Wire", "url": "https://example.com/a",
		"commodityCodes": ["WHEAT", "MILK_POWDER"], "assessment": "bullish", "rationale": "Less Käse, too."}]}`, string(batch.Body))
}

func TestReadNews_RefusesUndecodableText(t *testing.T) {
	_, err := importer.ReadNews(writeFile(t, "news.csv", newsRowPrefix+"K\xE4se\n"), importer.Options{})

	assert.ErrorContains(t, err, "row 2, column G (Rationale)")
	assert.ErrorContains(t, err, "--encoding windows-1252")
}

func TestReadNews_RefusesTextThatADelimiterWouldTruncate(t *testing.T) {
	_, err := importer.ReadNews(writeFile(t, "news.csv", newsRowPrefix+"Firm, but not for long\n"), importer.Options{})

	assert.ErrorContains(t, err, "row 2: has more fields than the header")
}
