package market

import (
	"time"

	"github.com/google/uuid"

	"sheaf/server/internal/analysis"
	"sheaf/server/internal/calendar"
	"sheaf/server/internal/oapi"
)

// newestFirst orders forecasts so that the latest comes first.
const newestFirst = "as_of DESC, publication_number DESC"

// isSupersededSQL is true unless the row with the alias forecast is the latest
// of its commodity.
const isSupersededSQL = `(forecast.id <> (
	SELECT id FROM forecasts
	WHERE commodity_code = forecast.commodity_code AND withdrawn_at IS NULL
	ORDER BY ` + newestFirst + ` LIMIT 1))`

// forecastRow is a published forecast. Its content never changes. Horizons, Path,
// Bands and History ascend, and Bands has the dates of Path.
type forecastRow struct {
	ID                uuid.UUID
	CommodityCode     string
	AsOf              time.Time
	AsOfDate          calendar.Date
	PublicationNumber int64 `gorm:"->"`
	PublishedAt       time.Time
	WithdrawnAt       *time.Time
	ContentHash       string
	LastPrice         float64
	LastPriceDate     calendar.Date
	Horizons          []int             `gorm:"serializer:json"`
	Path              []oapi.PathPoint  `gorm:"serializer:json"`
	Bands             []oapi.BandPoint  `gorm:"serializer:json"`
	Drivers           []oapi.Driver     `gorm:"serializer:json"`
	History           []oapi.PricePoint `gorm:"serializer:json"`
	AnalystNote       *string
}

func (forecastRow) TableName() string { return "forecasts" }

// ToAnalysisForecast returns the points of a published forecast for lookups by
// horizon or date.
func ToAnalysisForecast(forecast oapi.Forecast) analysis.Forecast {
	row := forecastRow{AsOfDate: forecast.AsOfDate, LastPrice: forecast.LastPrice, Path: forecast.Path, Bands: forecast.Bands}
	return row.toAnalysisForecast()
}

func (row forecastRow) toAnalysisForecast() analysis.Forecast {
	points := make([]analysis.Point, len(row.Bands))
	for index, band := range row.Bands {
		points[index] = analysis.Point{
			Date: band.Date, P10: band.P10, P25: band.P25, P50: row.Path[index].P50, P75: band.P75, P90: band.P90,
		}
	}
	return analysis.Forecast{AsOfDate: row.AsOfDate, LastPrice: row.LastPrice, Points: points}
}

// toForecast returns the forecast without the fields that depend on other rows.
func (row forecastRow) toForecast() oapi.Forecast {
	points := row.toAnalysisForecast()
	getHorizonPoint := func(horizonWeeks int) oapi.HorizonPoint {
		// Publication requires a point for the path change and for each horizon.
		point, _ := points.FindPointAtWeeks(horizonWeeks)
		return oapi.HorizonPoint{
			HorizonWeeks: horizonWeeks,
			Date:         point.Date,
			P10:          point.P10,
			P25:          point.P25,
			P50:          point.P50,
			P75:          point.P75,
			P90:          point.P90,
			ChangePct:    analysis.ComputeChangePct(row.LastPrice, point.P50),
		}
	}
	return oapi.Forecast{
		ID:            row.ID,
		CommodityCode: row.CommodityCode,
		AsOf:          row.AsOf,
		AsOfDate:      row.AsOfDate,
		LastPrice:     row.LastPrice,
		LastPriceDate: row.LastPriceDate,
		PathChangePct: getHorizonPoint(analysis.PathChangeWeeks).ChangePct,
		History:       row.History,
		Horizons:      row.Horizons,
		HorizonPoints: mapSlice(row.Horizons, getHorizonPoint),
		Path:          row.Path,
		Bands:         row.Bands,
		Drivers:       row.Drivers,
		AnalystNote:   row.AnalystNote,
	}
}
