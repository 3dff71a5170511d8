package main

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sheaf/server/internal/oapi"
	"sheaf/server/internal/pdf/pdftest"
)

const publishForecastTable = "forecasts publish forecasts.csv --drivers drivers.csv"

func TestForecastsPublish_RepeatIsIdempotent(t *testing.T) {
	f := newFixture(t)
	first := decodeResult[oapi.ForecastBatchResult](f, publishForecastTable).Items[0]
	f.Clock.Advance(48 * time.Hour)

	assert.Regexp(t, "WHEAT +unchanged +"+first.ID.String(), f.requireSuccess(publishForecastTable))
}

func TestForecastsPublish_LocatesServerProblemsInBothFiles(t *testing.T) {
	f := newFixture(t)
	f.writeFile("forecasts.csv", readFile(t, "forecasts.csv")+"CORN,,,,,2026-10-05,150,210,200,220,240\n")
	f.replaceInFile("drivers.csv", "0.42", "42")

	message := f.requireFailure(publishForecastTable)

	assert.Contains(t, message, "forecasts.csv, row 16: p25 (210) exceeds p50 (200)")
	assert.Contains(t, message, `drivers.csv, row 2, column C (contribution), value "42": 42 is outside the range -1 to 1`)
	assert.Equal(t, "None.\n", f.requireSuccess("forecasts list"))
}

func TestForecastsList_ReportsTruncation(t *testing.T) {
	f := newFixture(t)
	f.requireSuccess(publishForecastTable)

	_, output, errorOutput := f.runCommand("forecasts list --limit 1")

	assert.NotContains(t, output, "WHEAT")
	assert.Contains(t, errorOutput, "pass --limit 0 for all")
}

func TestForecastsWithdraw_ChangesTheStatus(t *testing.T) {
	f := newFixture(t)
	wheat := decodeResult[oapi.ForecastBatchResult](f, publishForecastTable).Items[0]

	f.requireSuccess("forecasts withdraw " + wheat.ID.String())

	forecasts := decodeResult[oapi.ForecastPublicationList](f, "forecasts list --commodity wheat").Items
	require.Len(t, forecasts, 1)
	assert.Equal(t, oapi.ForecastPublicationStatusWithdrawn, forecasts[0].Status)
}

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

// previewBriefing publishes the example news and writes preview.pdf for a wheat client.
func (f *fixture) previewBriefing() {
	f.requireSuccess("news publish news.csv")
	f.requireSuccess("briefings preview briefing.md --output preview.pdf --user " + f.CreateUser("WHEAT").Email)
}

func TestBriefingsPreview_ShowsOnlyEntitledSectionsAndPublishesNothing(t *testing.T) {
	f := newFixture(t)

	f.previewBriefing()

	text := pdftest.ExtractText(t, []byte(readFile(t, "preview.pdf")))
	assert.Contains(t, text, "Stocks remain ample")
	assert.NotContains(t, text, "Corn")
	assert.Equal(t, "None.\n", f.requireSuccess("briefings list"))
}

func TestBriefingsPreview_DoesNotOverwriteItsInput(t *testing.T) {
	message := newFixture(t).requireFailure("briefings preview briefing.md --output briefing.md --user buyer@example.com")

	assert.Contains(t, message, "must end in .pdf")
}

func TestBriefingsPublish_RefusesUnpublishedNews(t *testing.T) {
	message := newFixture(t).requireFailure("briefings publish briefing.md")

	assert.Contains(t, message, "briefing.md, line 10: no published news item has the URL")
}

func TestBriefingsUploadPDF_ByWeek(t *testing.T) {
	f := newFixture(t)
	f.previewBriefing()
	f.requireSuccess("briefings publish briefing.md")

	assert.Contains(t, f.requireFailure("briefings upload-pdf 2026-W14 news.csv"), "news.csv: ")
	f.requireSuccess("briefings upload-pdf 2026-W14 preview.pdf --dry-run")
	assert.Contains(t, f.requireSuccess("briefings list"), "generated")
	f.requireSuccess("briefings upload-pdf 2026-W14 preview.pdf")
	assert.Contains(t, f.requireSuccess("briefings list"), "uploaded")
}

func TestBriefingsWithdraw_ByAnyDateOfTheWeek(t *testing.T) {
	f := newFixture(t)
	f.requireSuccess("news publish news.csv")
	f.requireSuccess("briefings publish briefing.md")

	f.requireSuccess("briefings withdraw 02.04.2026")

	assert.Contains(t, f.requireFailure("briefings withdraw 2026-W14"), "no briefing is published for the week of 2026-03-30")
}
