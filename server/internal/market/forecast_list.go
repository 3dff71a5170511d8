package market

import (
	"bytes"
	"compress/gzip"
	"context"
	"crypto/sha256"
	"encoding/json"
	"errors"
	"fmt"
	"strings"

	"sheaf/server/internal/account"
	"sheaf/server/internal/oapi"
)

// EncodedForecastList is an oapi.ForecastList that is ready to be sent.
type EncodedForecastList struct {
	// Digest is hexadecimal, and equal for equal content in all server processes.
	Digest      string
	GzippedJSON []byte
}

// EncodeLatestForecasts returns the result of ListLatestForecasts in encoded
// form. Users with the same entitlements share one cache entry.
func (s *Service) EncodeLatestForecasts(ctx context.Context, principal account.Principal) (EncodedForecastList, error) {
	commodities, err := s.loadEntitledCommodities(ctx, principal)
	if err != nil {
		return EncodedForecastList{}, err
	}
	// Content versions are unique across commodities, so the key also identifies
	// the set of entitlements.
	key := strings.Join(mapSlice(commodities, func(row commodityRow) string { return string(row.ContentVersion) }), "")
	return s.forecastListCache.getOrLoad(key, func() (EncodedForecastList, error) {
		forecasts, err := s.findLatestForecasts(ctx, commodities...)
		if err != nil {
			return EncodedForecastList{}, err
		}
		return encodeForecastList(forecasts)
	})
}

func encodeForecastList(forecasts []oapi.Forecast) (EncodedForecastList, error) {
	var body bytes.Buffer
	compressor := gzip.NewWriter(&body)
	err := json.NewEncoder(compressor).Encode(oapi.ForecastList{Items: forecasts})
	if err := errors.Join(err, compressor.Close()); err != nil {
		return EncodedForecastList{}, fmt.Errorf("encode %d forecasts: %w", len(forecasts), err)
	}
	return EncodedForecastList{Digest: computeDigest(body.Bytes()), GzippedJSON: body.Bytes()}, nil
}

func computeDigest(content []byte) string { return fmt.Sprintf("%x", sha256.Sum256(content)) }
