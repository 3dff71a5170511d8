// Package market stores commodities, prices, forecasts and budgets, and derives
// the track record, reactions and seasonal curves from them.
//
// Methods that take an account.Principal enforce its entitlements. Their results
// may share memory with a cache, so callers must not modify them.
package market

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sheaf/server/internal/analysis"
	"sheaf/server/internal/oapi"
)

// Cache capacities in entries. An entry takes 10 to 40 KB with weekly forecasts.
const (
	catalogueCacheSize    = 4
	forecastCacheSize     = 4096
	forecastListCacheSize = 1024
	accuracyCacheSize     = 256
	seasonalCacheSize     = 512
	// Entries of the point cache take 1.5 KB.
	pointCacheSize = 32768
)

// Service is the entry point of the package. It is safe for concurrent use.
type Service struct {
	db  *gorm.DB
	now func() time.Time

	catalogueCache    cache[string, []commodityRow]
	forecastCache     cache[forecastCacheKey, *oapi.Forecast]
	forecastListCache cache[string, EncodedForecastList]
	accuracyCache     cache[contentVersion, oapi.ForecastAccuracy]
	seasonalCache     cache[seasonalCacheKey, oapi.SeasonalResult]
	pointCache        cache[uuid.UUID, analysis.Forecast]
}

// NewService returns a Service that reads the current time from now.
func NewService(db *gorm.DB, now func() time.Time) *Service {
	return &Service{
		db:                db,
		now:               now,
		catalogueCache:    newCache[string, []commodityRow](catalogueCacheSize),
		forecastCache:     newCache[forecastCacheKey, *oapi.Forecast](forecastCacheSize),
		forecastListCache: newCache[string, EncodedForecastList](forecastListCacheSize),
		accuracyCache:     newCache[contentVersion, oapi.ForecastAccuracy](accuracyCacheSize),
		seasonalCache:     newCache[seasonalCacheKey, oapi.SeasonalResult](seasonalCacheSize),
		pointCache:        newCache[uuid.UUID, analysis.Forecast](pointCacheSize),
	}
}

// mapSlice returns the converted items. The result is never nil, so it encodes
// as a JSON array.
func mapSlice[Input, Output any](items []Input, convert func(Input) Output) []Output {
	converted := make([]Output, len(items))
	for index, item := range items {
		converted[index] = convert(item)
	}
	return converted
}
