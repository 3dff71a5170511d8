package briefing

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sheaf/server/internal/account"
	"sheaf/server/internal/briefing/briefingtest"
	"sheaf/server/internal/news/newstest"
	"sheaf/server/internal/oapi"
)

// scenario is a published wheat and corn briefing with a wheat forecast and a
// wheat news item.
type scenario struct {
	*fixture
	input                  oapi.BriefingInput
	newsInput              oapi.NewsItemInput
	id, forecastID, newsID uuid.UUID
}

func newScenario(t *testing.T) *scenario {
	s := &scenario{
		fixture:   newFixture(t),
		input:     briefingtest.NewBriefing(monday, "WHEAT", "CORN"),
		newsInput: newstest.NewItem("Tender", monday.Time(), "WHEAT"),
	}
	s.forecastID, s.newsID = s.publishForecast("WHEAT", monday, 205), s.publishNewsItem(s.newsInput)
	s.input.NewsIds = &[]uuid.UUID{s.newsID}
	s.id = s.publishInput(s.input).ID
	return s
}

func (s *scenario) uploadFile(data string) {
	require.NoError(s.t, s.UploadPDF(s.t.Context(), s.id, []byte(data), false))
}

var contentChanges = map[string]func(*scenario){
	"corrected text": func(s *scenario) {
		s.input.Sections[0].ForecastSummary = "WHEAT should fall."
		s.publishInput(s.input)
	},
	"corrected date": func(s *scenario) {
		(*s.input.Dates)[0].Date = monday.AddDays(3)
		s.publishInput(s.input)
	},
	"corrected news": func(s *scenario) {
		s.newsInput.Assessment = oapi.AssessmentBearish
		s.publishNewsItem(s.newsInput)
	},
	"corrected forecast": func(s *scenario) { s.publishForecast("WHEAT", monday, 210) },
	"withdrawn forecast": func(s *scenario) { require.NoError(s.t, s.market.WithdrawForecast(s.t.Context(), s.forecastID)) },
	"withdrawn news":     func(s *scenario) { require.NoError(s.t, s.news.WithdrawItem(s.t.Context(), s.newsID)) },
}

func TestContentVersion_ChangesWithRenderedPDF(t *testing.T) {
	for name, changeContent := range contentChanges {
		t.Run(name, func(t *testing.T) {
			s := newScenario(t)
			previousVersion, previousPDF := s.readBriefing(wheatReader, s.id).ContentVersion, s.readPDF(wheatReader, s.id)

			changeContent(s)

			assert.NotEqual(t, previousVersion, s.readBriefing(wheatReader, s.id).ContentVersion)
			assert.False(t, previousPDF == s.readPDF(wheatReader, s.id), "the PDF is unchanged")
		})
	}
}

func TestContentVersion_ChangesWithEntitlementsCommodityAndUpload(t *testing.T) {
	s := newScenario(t)
	versions := map[string]bool{s.readBriefing(wheatReader, s.id).ContentVersion: true}
	addVersion := func() { versions[s.readBriefing(grainReader, s.id).ContentVersion] = true }

	addVersion()
	require.NoError(t, s.db.Exec("UPDATE commodities SET price_decimals = 1, content_version = gen_random_uuid()").Error)
	addVersion()
	s.uploadFile(briefingtest.UploadedPDF)
	addVersion()
	s.uploadFile(briefingtest.UploadedPDF + "\n")
	addVersion()

	assert.Len(t, versions, 5)
}

func TestContentVersion_IgnoresChangesThatReaderCannotSee(t *testing.T) {
	s := newScenario(t)
	expectedVersion := s.readBriefing(wheatReader, s.id).ContentVersion

	s.today = monday.AddWeeks(1)
	s.publishForecast("WHEAT", s.today, 215)
	s.publishForecast("CORN", monday, 205)
	s.input.Sections[1].Overview = "CORN is weaker."
	s.publishInput(s.input)
	s.uploadFile(briefingtest.UploadedPDF)

	assert.Equal(t, expectedVersion, s.readBriefing(wheatReader, s.id).ContentVersion)
}

func TestGetPDFPath_SharesFileAmongReadersOfSameContent(t *testing.T) {
	s := newScenario(t)

	for _, reader := range []account.Principal{wheatReader, {Entitlements: []string{"COCOA", "WHEAT", "seasonal"}}, grainReader} {
		s.readPDF(reader, s.id)
	}

	assert.Len(t, listFileNames(t, s.pdfCache.directory), 2)
}

func TestUploadPDF_IsNotServedAfterContentChange(t *testing.T) {
	for name, changeContent := range contentChanges {
		t.Run(name, func(t *testing.T) {
			s := newScenario(t)
			s.uploadFile(briefingtest.UploadedPDF)
			require.Equal(t, briefingtest.UploadedPDF, s.readPDF(grainReader, s.id))

			changeContent(s)

			publications, err := s.ListPublications(t.Context())
			require.NoError(t, err)
			assert.False(t, publications[0].HasUploadedPdf)
			assert.NotEqual(t, briefingtest.UploadedPDF, s.readPDF(grainReader, s.id))
		})
	}
}

func TestUploadPDF_IsServedAfterRepeatAndDryRuns(t *testing.T) {
	s := newScenario(t)
	s.uploadFile(briefingtest.UploadedPDF)

	_, err := s.PublishBriefing(t.Context(), briefingtest.NewBriefing(monday, "OATS"), true)
	require.NoError(t, err)
	require.NoError(t, s.UploadPDF(t.Context(), s.id, []byte(briefingtest.UploadedPDF+"\n"), true))

	assert.True(t, s.publishInput(s.input).HasUploadedPdf)
	assert.Equal(t, briefingtest.UploadedPDF, s.readPDF(grainReader, s.id))
}

func TestUploadPDF_LeavesNoUnreferencedFile(t *testing.T) {
	s := newScenario(t)
	s.uploadFile(briefingtest.UploadedPDF)
	s.uploadFile(briefingtest.UploadedPDF)
	require.Len(t, listFileNames(t, s.uploadDirectory), 1)

	s.publishWeek(monday, "WHEAT")
	require.Empty(t, listFileNames(t, s.uploadDirectory))

	s.uploadFile(briefingtest.UploadedPDF)
	require.NoError(t, s.WithdrawBriefing(t.Context(), s.id))
	assert.ErrorIs(t, s.UploadPDF(t.Context(), s.id, []byte(briefingtest.UploadedPDF), false), errNotFound)
	assert.Empty(t, listFileNames(t, s.uploadDirectory))
}
