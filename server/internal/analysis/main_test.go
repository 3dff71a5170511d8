package analysis_test

import (
	"flag"
	"log"
	"testing"
	"time"

	"pgregory.net/rapid"

	"sheaf/server/internal/analysis"
	"sheaf/server/internal/calendar"
)

// TestMain seeds the property tests. The flag -rapid.seed overrides the seed.
func TestMain(m *testing.M) {
	if err := flag.Set("rapid.seed", "1"); err != nil {
		log.Fatal(err)
	}
	m.Run()
}

var (
	monday         = calendar.NewDate(2026, time.March, 2)
	priceGenerator = rapid.Float64Range(0.01, 20000)
)

// newObservation returns a price dated dayOffset days after monday.
func newObservation(dayOffset int, value float64) analysis.Observation {
	return analysis.Observation{Date: monday.AddDays(dayOffset), Value: value}
}

// newForecast returns a forecast as of monday with a point at each day offset.
func newForecast(dayOffsets ...int) analysis.Forecast {
	forecast := analysis.Forecast{AsOfDate: monday, LastPrice: 190}
	for _, dayOffset := range dayOffsets {
		forecast.Points = append(forecast.Points,
			analysis.Point{Date: monday.AddDays(dayOffset), P10: 180, P25: 190, P50: 200, P75: 215, P90: 230})
	}
	return forecast
}
