package httpapi

import (
	"bytes"
	"context"
	"errors"
	"io"
	"mime/multipart"
	"net/http"

	"github.com/gin-gonic/gin"

	"sheaf/server/internal/account"
	"sheaf/server/internal/apperror"
	"sheaf/server/internal/oapi"
	"sheaf/server/internal/oapi/ginserver"
)

func (h *handler) GetBriefingPdf(ctx context.Context, request ginserver.GetBriefingPdfRequestObject) (ginserver.GetBriefingPdfResponseObject, error) {
	path, err := h.Briefings.GetPDFPath(ctx, getPrincipal(ctx), request.ID)
	return pdfFileResponse{getGinContext(ctx), path}, err
}

func (h *handler) PreviewBriefing(ctx context.Context, request ginserver.PreviewBriefingRequestObject) (ginserver.PreviewBriefingResponseObject, error) {
	user, err := h.Accounts.GetUser(ctx, request.Body.UserID)
	if err != nil {
		return nil, err
	}
	reader := account.Principal{UserID: user.ID, Entitlements: user.Entitlements}
	data, err := h.Briefings.RenderPreview(ctx, reader, request.Body.Briefing)
	var response ginserver.PreviewBriefing200ApplicationPdfResponse
	response.Body, response.ContentLength = bytes.NewReader(data), int64(len(data))
	return response, err
}

func (h *handler) UploadBriefingPdf(ctx context.Context, request ginserver.UploadBriefingPdfRequestObject) (ginserver.UploadBriefingPdfResponseObject, error) {
	data, err := readFilePart(request.Body)
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return nil, err
	}
	if err != nil {
		return nil, apperror.New(oapi.ErrorCodeInvalidRequest, "the multipart body has no complete file part")
	}
	return ginserver.UploadBriefingPdf204Response{}, h.Briefings.UploadPDF(ctx, request.ID, data, isDryRun(request.Params.DryRun))
}

// readFilePart returns the first part that has a file name or the form name "file".
func readFilePart(reader *multipart.Reader) ([]byte, error) {
	for {
		part, err := reader.NextPart()
		if err != nil {
			return nil, err
		}
		if part.FileName() != "" || part.FormName() == "file" {
			return io.ReadAll(part)
		}
	}
}

type pdfFileResponse struct {
	ginContext *gin.Context
	path       string
}

func (r pdfFileResponse) VisitGetBriefingPdfResponse(http.ResponseWriter) error {
	// The URL maps to different files over time, so their modification times do
	// not show whether a client's copy is current.
	r.ginContext.Request.Header.Del("If-Modified-Since")
	r.ginContext.File(r.path)
	return nil
}
