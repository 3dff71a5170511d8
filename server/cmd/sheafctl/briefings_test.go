package main

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"sheaf/server/internal/pdf/pdftest"
)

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

// newUploadFixture has a published briefing and the file preview.pdf.
func newUploadFixture(t *testing.T) *fixture {
	f := newFixture(t)
	f.previewBriefing()
	f.requireSuccess("briefings publish briefing.md")
	return f
}

func TestBriefingsUploadPDF_ByWeek(t *testing.T) {
	f := newUploadFixture(t)

	f.requireSuccess("briefings upload-pdf 2026-W14 preview.pdf")

	assert.Contains(t, f.requireSuccess("briefings list"), "uploaded")
}

func TestBriefingsUploadPDF_DryRunStoresNothing(t *testing.T) {
	f := newUploadFixture(t)

	f.requireSuccess("briefings upload-pdf 2026-W14 preview.pdf --dry-run")

	assert.Contains(t, f.requireSuccess("briefings list"), "generated")
}

func TestBriefingsUploadPDF_RefusesAnotherFileType(t *testing.T) {
	message := newUploadFixture(t).requireFailure("briefings upload-pdf 2026-W14 news.csv")

	assert.Contains(t, message, "news.csv: is not a PDF file")
}

func TestBriefingsWithdraw_ByAnyDateOfTheWeek(t *testing.T) {
	f := newFixture(t)
	f.requireSuccess("news publish news.csv")
	f.requireSuccess("briefings publish briefing.md")

	f.requireSuccess("briefings withdraw 02.04.2026")

	assert.Contains(t, f.requireFailure("briefings withdraw 2026-W14"), "no briefing is published for the week of 2026-03-30")
}
