package httpapi

import (
	"bytes"
	"compress/gzip"
	"context"
	"io"
	"net/http"
	"strconv"
	"strings"

	"sheaf/server/internal/market"
	"sheaf/server/internal/oapi/ginserver"
)

func (h *handler) ListForecasts(ctx context.Context, request ginserver.ListForecastsRequestObject) (ginserver.ListForecastsResponseObject, error) {
	list, err := h.Market.EncodeLatestForecasts(ctx, getPrincipal(ctx))
	return forecastListResponse{list, request.Params.IfNoneMatch, acceptsGzip(getGinContext(ctx))}, err
}

func (h *handler) GetForecast(ctx context.Context, request ginserver.GetForecastRequestObject) (ginserver.GetForecastResponseObject, error) {
	forecast, err := h.Market.GetForecast(ctx, getPrincipal(ctx), request.ID)
	return ginserver.GetForecast200JSONResponse(forecast), err
}

func (h *handler) GetForecastAccuracy(ctx context.Context, request ginserver.GetForecastAccuracyRequestObject) (ginserver.GetForecastAccuracyResponseObject, error) {
	accuracy, err := h.Market.GetForecastAccuracy(ctx, getPrincipal(ctx), request.Code)
	return ginserver.GetForecastAccuracy200JSONResponse(accuracy), err
}

func (h *handler) ListForecastPublications(ctx context.Context, request ginserver.ListForecastPublicationsRequestObject) (ginserver.ListForecastPublicationsResponseObject, error) {
	list, err := h.Market.ListForecastPublications(ctx, request.Params)
	return ginserver.ListForecastPublications200JSONResponse(list), err
}

func (h *handler) PublishForecasts(ctx context.Context, request ginserver.PublishForecastsRequestObject) (ginserver.PublishForecastsResponseObject, error) {
	result, err := h.Market.PublishForecasts(ctx, *request.Body, isDryRun(request.Params.DryRun))
	return ginserver.PublishForecasts200JSONResponse(result), err
}

func (h *handler) WithdrawForecast(ctx context.Context, request ginserver.WithdrawForecastRequestObject) (ginserver.WithdrawForecastResponseObject, error) {
	return ginserver.WithdrawForecast204Response{}, h.Market.WithdrawForecast(ctx, request.ID)
}

// forecastListResponse sends a list that is already compressed.
type forecastListResponse struct {
	list        market.EncodedForecastList
	ifNoneMatch *string
	acceptsGzip bool
}

func (r forecastListResponse) VisitListForecastsResponse(w http.ResponseWriter) error {
	opaqueTag := `"` + r.list.Digest + `"`
	header := w.Header()
	// The ETag is weak because both encodings share it.
	header.Set("ETag", "W/"+opaqueTag)
	header.Set("Vary", "Accept-Encoding")
	if r.ifNoneMatch != nil && (*r.ifNoneMatch == "*" || strings.Contains(*r.ifNoneMatch, opaqueTag)) {
		w.WriteHeader(http.StatusNotModified)
		return nil
	}

	header.Set("Content-Type", "application/json")
	if r.acceptsGzip {
		header.Set("Content-Encoding", "gzip")
		header.Set("Content-Length", strconv.Itoa(len(r.list.GzippedJSON)))
		_, err := w.Write(r.list.GzippedJSON)
		return err
	}
	decompressor, err := gzip.NewReader(bytes.NewReader(r.list.GzippedJSON))
	if err != nil {
		return err
	}
	_, err = io.Copy(w, decompressor)
	return err
}
