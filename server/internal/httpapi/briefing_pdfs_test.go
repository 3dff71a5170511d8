package httpapi_test

import (
	"bytes"
	"io"
	"mime/multipart"
	"net/http"
	"os"
	"strconv"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sheaf/server/internal/briefing/briefingtest"
	"sheaf/server/internal/httpapi/apitest"
	"sheaf/server/internal/oapi"
	"sheaf/server/internal/pdf/pdftest"
)

// encodePDFUpload returns a provider client with the multipart Content-Type, and the body.
func encodePDFUpload(t *testing.T, server *apitest.Server, partName, content string) (*apitest.Client, []byte) {
	var body bytes.Buffer
	writer := multipart.NewWriter(&body)
	part, err := writer.CreateFormFile(partName, "briefing.pdf")
	require.NoError(t, err)
	_, err = io.WriteString(part, content)
	require.NoError(t, err)
	require.NoError(t, writer.Close())
	return server.Provider.WithHeader("Content-Type", writer.FormDataContentType()), body.Bytes()
}

func TestGetBriefingPdf_SendsRenderedFileWithContentLength(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	path := publishBriefingInput(server, newCurrentBriefing(server, "WHEAT"))
	client := server.SignInNewUser("WHEAT").WithHeader("Accept-Encoding", "gzip")

	response := client.Get(apitest.Decode[oapi.Briefing](client.Get(path)).PdfURL).RequireStatus(http.StatusOK)

	assert.Equal(t, "application/pdf", response.Header.Get("Content-Type"))
	assert.Equal(t, strconv.Itoa(len(response.Body)), response.Header.Get("Content-Length"))
	assert.Contains(t, pdftest.ExtractText(t, response.Body), "WHEAT is firmer. Stocks are ample.")
}

func TestGetBriefingPdf_SendsCorrectionFromPeerDespiteIfModifiedSince(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	input := newCurrentBriefing(server, "WHEAT")
	path := publishBriefingInput(server, input) + "/pdf"
	client := server.SignInNewUser("WHEAT")
	lastModified := client.Get(path).Header.Get("Last-Modified")

	input.Overview = "Freight rates rose."
	publishBriefingInput(server.StartPeer(), input)

	response := client.WithHeader("If-Modified-Since", lastModified).Get(path).RequireStatus(http.StatusOK)
	assert.Contains(t, pdftest.ExtractText(t, response.Body), "Freight rates rose.")
}

func TestUploadBriefingPdf_ReachesOnlyReadersOfAllSections(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	path := publishBriefingInput(server, newCurrentBriefing(server, "WHEAT", "COCOA")) + "/pdf"
	provider, body := encodePDFUpload(t, server.StartPeer(), "file", briefingtest.UploadedPDF)

	provider.Put("/provider"+path, body).RequireStatus(http.StatusNoContent)

	assert.Equal(t, briefingtest.UploadedPDF, string(server.SignInNewUser("WHEAT", "COCOA", "CORN").Get(path).Body))
	assert.Contains(t, pdftest.ExtractText(t, server.SignInNewUser("WHEAT", "CORN").Get(path).Body), "WHEAT is firmer.")
}

func TestUploadBriefingPdf_AcceptsFileUnderAnyPartName(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	path := publishBriefingInput(server, newCurrentBriefing(server, "WHEAT")) + "/pdf"
	provider, body := encodePDFUpload(t, server, "pdf", briefingtest.UploadedPDF)

	provider.Put("/provider"+path, body).RequireStatus(http.StatusNoContent)

	assert.Equal(t, briefingtest.UploadedPDF, string(server.SignInNewUser("WHEAT").Get(path).Body))
}

func TestUploadBriefingPdf_RejectsBodyWithoutFile(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	path := "/provider" + publishBriefingInput(server, newCurrentBriefing(server, "WHEAT")) + "/pdf"
	provider := server.Provider.WithHeader("Content-Type", "multipart/form-data; boundary=b")

	requireInvalidRequest(provider.Put(path, "--b\r\nContent-Disposition: form-data; name=title\r\n\r\nWeek 14\r\n--b--\r\n"))
}

func TestUploadBriefingPdf_RejectsInvalidBody(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	path := "/provider" + publishBriefingInput(server, newCurrentBriefing(server, "WHEAT")) + "/pdf"
	sendUpload := func(partName, content string, omittedByteCount int) *apitest.Response {
		provider, body := encodePDFUpload(t, server, partName, content)
		return provider.Put(path, body[:len(body)-omittedByteCount])
	}

	sendUpload("file", briefingtest.UploadedPDF, 70).RequireError(http.StatusBadRequest, oapi.ErrorCodeInvalidRequest)
	assert.Equal(t, "is not a PDF file", sendUpload("file", "<html>", 0).RequireInvalidField("file"))
	assert.Contains(t, sendUpload("file", strings.TrimSuffix(briefingtest.UploadedPDF, "EOF\n"), 0).RequireInvalidField("file"), "truncated")
}

func TestPreviewBriefing_EqualsPublishedPDF(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client, input := server.SignInNewUser("WHEAT"), newCurrentBriefing(server, "WHEAT", "COCOA")

	preview := server.Provider.Post("/provider/briefing-previews", oapi.BriefingPreviewRequest{UserID: client.User.ID, Briefing: input})

	published := client.Get(publishBriefingInput(server, input) + "/pdf")
	assert.Equal(t, pdftest.ExtractPages(t, published.Body), pdftest.ExtractPages(t, preview.Body))
}

func TestPreviewBriefing_StoresNothing(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	request := oapi.BriefingPreviewRequest{UserID: server.CreateUser("WHEAT").ID, Briefing: newCurrentBriefing(server, "WHEAT")}

	server.Provider.Post("/provider/briefing-previews", request).RequireStatus(http.StatusOK)

	mediaEntries, err := os.ReadDir(server.MediaDirectory)
	require.NoError(t, err)
	assert.Empty(t, mediaEntries)
	assert.Empty(t, apitest.Decode[oapi.BriefingPublicationList](server.Provider.Get("/provider/briefings")).Items)
}

func TestPreviewBriefing_RejectsUserWhoWouldGetNoPDF(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	requestPreview := func(userID uuid.UUID) *apitest.Response {
		return server.Provider.Post("/provider/briefing-previews",
			oapi.BriefingPreviewRequest{UserID: userID, Briefing: newCurrentBriefing(server, "COCOA")})
	}

	requestPreview(server.CreateUser("WHEAT").ID).RequireInvalidField("userId")
	requestPreview(uuid.New()).RequireError(http.StatusNotFound, oapi.ErrorCodeNotFound)
}
