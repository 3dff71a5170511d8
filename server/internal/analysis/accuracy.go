package analysis

import (
	"math"
	"time"
)

const maxPublicationDelay = 7 * 24 * time.Hour

// Outcome compares one forecast point with the price on its date.
type Outcome struct {
	// ForecastIndex is the index in the forecasts passed to ComputeAccuracy.
	ForecastIndex int
	Point         Point
	Actual        float64
}

// IsInsideP10P90 reports whether the outer band, bounds included, held the price.
func (o Outcome) IsInsideP10P90() bool { return o.Point.P10 <= o.Actual && o.Actual <= o.Point.P90 }

// IsInsideP25P75 reports whether the inner band, bounds included, held the price.
func (o Outcome) IsInsideP25P75() bool { return o.Point.P25 <= o.Actual && o.Actual <= o.Point.P75 }

// Accuracy is the track record at one horizon. The mean absolute percentage
// errors are nil without outcomes.
type Accuracy struct {
	Outcomes            []Outcome
	P10P90CoverageCount int
	P25P75CoverageCount int
	MapePct             *float64
	NaiveMapePct        *float64
}

// ComputeAccuracy scores the forecasts that have a point at horizonWeeks and a
// price on that point's date.
func ComputeAccuracy(forecasts []Forecast, series Series, horizonWeeks int) Accuracy {
	var accuracy Accuracy
	var medianErrors, naiveErrors []float64
	for index, forecast := range forecasts {
		point, hasPoint := forecast.FindPointAtWeeks(horizonWeeks)
		if !hasPoint {
			continue
		}
		actual, hasPrice := series.FindPriceOn(point.Date)
		if !hasPrice {
			continue
		}
		outcome := Outcome{ForecastIndex: index, Point: point, Actual: actual.Value}
		accuracy.Outcomes = append(accuracy.Outcomes, outcome)
		if outcome.IsInsideP10P90() {
			accuracy.P10P90CoverageCount++
		}
		if outcome.IsInsideP25P75() {
			accuracy.P25P75CoverageCount++
		}
		medianErrors = append(medianErrors, math.Abs(point.P50-actual.Value)/actual.Value)
		naiveErrors = append(naiveErrors, math.Abs(forecast.LastPrice-actual.Value)/actual.Value)
	}
	accuracy.MapePct = computeMeanPct(medianErrors)
	accuracy.NaiveMapePct = computeMeanPct(naiveErrors)
	return accuracy
}

// IsBackfilled reports whether publishedAt is more than 7 days after asOf.
func IsBackfilled(asOf, publishedAt time.Time) bool {
	return publishedAt.Sub(asOf) > maxPublicationDelay
}
