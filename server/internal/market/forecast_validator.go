package market

import (
	"math"
	"slices"
	"strings"
	"time"

	"sheaf/server/internal/analysis"
	"sheaf/server/internal/calendar"
	"sheaf/server/internal/oapi"
)

const (
	// maxClockSkew is how far the provider's clock may run ahead of the server's.
	maxClockSkew = time.Minute
	// maxPathDays is how far a path date may lie from asOfDate.
	maxPathDays   = 3 * 366
	maxElasticity = 20
)

// checkForecast applies the rules that need no stored prices. It reports whether
// asOf and lastPrice are valid, which the remaining rules require.
func (v *validator) checkForecast(field string, input oapi.ForecastInput, commodity oapi.Commodity) bool {
	v.checkUnitAndCurrency(field+".", commodity, input.Unit, input.Currency)
	isAsOfValid := v.checkAsOf(field+".asOf", input.AsOf)
	isLastPriceValid := v.checkPrice(field+".lastPrice", input.LastPrice)

	asOfDate := calendar.DateOf(input.AsOf)
	if date := input.LastPriceDate; date != nil && v.checkPriceDate(field+".lastPriceDate", *date) {
		// A provider east of UTC may send asOf in UTC and a price of the local date.
		if date.After(calendar.DateOf(input.AsOf.In(easternmostZone))) {
			v.Add(field+".lastPriceDate", "%s is after the date of asOf (%s)", date, asOfDate)
		}
	}

	medians := v.checkPath(field+".path", input.Path, asOfDate)
	v.checkBands(field+".bands", input, medians)
	v.checkHorizons(field, input)
	v.checkDrivers(field+".drivers", input.Drivers)
	return isAsOfValid && isLastPriceValid
}

func (v *validator) checkAsOf(field string, asOf time.Time) bool {
	if asOf.After(v.now.Add(maxClockSkew)) {
		v.Add(field, "%s is in the future; the server time is %s", asOf.Format(time.RFC3339), v.now.UTC().Format(time.RFC3339))
		return false
	}
	return v.checkPriceDate(field, calendar.DateOf(asOf))
}

// checkPath returns the p50 of each path date.
func (v *validator) checkPath(field string, path []oapi.PathPoint, asOfDate calendar.Date) map[calendar.Date]float64 {
	medians := make(map[calendar.Date]float64, len(path))
	for index, point := range path {
		pointField := formatItemField(field, index)
		if _, isDuplicate := medians[point.Date]; isDuplicate {
			v.Add(pointField+".date", "%s occurs twice in path", point.Date)
			continue
		}
		if offset := point.Date.DaysSince(asOfDate); max(offset, -offset) > maxPathDays {
			v.Add(pointField+".date", "%s is more than %d days from the date of asOf (%s)", point.Date, maxPathDays, asOfDate)
		}
		v.checkPrice(pointField+".p50", point.P50)
		medians[point.Date] = point.P50
	}
	return medians
}

func (v *validator) checkBands(field string, input oapi.ForecastInput, medians map[calendar.Date]float64) {
	bandDates := make(map[calendar.Date]bool, len(input.Bands))
	for index, band := range input.Bands {
		bandField := formatItemField(field, index)
		median, isPathDate := medians[band.Date]
		switch {
		case !isPathDate:
			v.Add(bandField+".date", "%s is not a date of path", band.Date)
		case bandDates[band.Date]:
			v.Add(bandField+".date", "%s occurs twice in bands", band.Date)
		default:
			v.checkQuantiles(bandField, band, median)
		}
		bandDates[band.Date] = true
	}
	for index, point := range input.Path {
		if !bandDates[point.Date] {
			v.Add(field, "has no entry for the date of path[%d] (%s)", index, point.Date)
		}
	}
}

func (v *validator) checkQuantiles(field string, band oapi.BandPoint, median float64) {
	names := []string{"p10", "p25", "p50", "p75", "p90"}
	values := []float64{band.P10, band.P25, median, band.P75, band.P90}
	// The order bounds the inner quantiles.
	v.checkPrice(field+".p10", band.P10)
	v.checkPrice(field+".p90", band.P90)
	for upper := 1; upper < len(values); upper++ {
		if lower := upper - 1; values[lower] > values[upper] {
			v.Add(field, "%s (%s) exceeds %s (%s)",
				names[lower], formatNumber(values[lower]), names[upper], formatNumber(values[upper]))
		}
	}
}

func (v *validator) checkHorizons(field string, input oapi.ForecastInput) {
	forecast := analysis.Forecast{
		AsOfDate: calendar.DateOf(input.AsOf),
		Points:   mapSlice(input.Path, func(point oapi.PathPoint) analysis.Point { return analysis.Point{Date: point.Date} }),
	}
	requirePoint := func(field string, horizonWeeks int) {
		if _, found := forecast.FindPointAtWeeks(horizonWeeks); !found {
			v.Add(field, "path has no point for %d weeks, within %d days of %s",
				horizonWeeks, analysis.MaxPointDistanceDays, forecast.AsOfDate.AddWeeks(horizonWeeks))
		}
	}
	if !slices.Contains(input.Horizons, analysis.PathChangeWeeks) {
		requirePoint(field+".path", analysis.PathChangeWeeks)
	}
	for index, horizonWeeks := range input.Horizons {
		requirePoint(formatItemField(field+".horizons", index), horizonWeeks)
	}
}

func (v *validator) checkDrivers(field string, drivers []oapi.Driver) {
	for index, driver := range drivers {
		driverField := formatItemField(field, index)
		if strings.TrimSpace(driver.Name) == "" {
			v.Add(driverField+".name", "must not be blank")
		} else if findDriverIndex(drivers, driver.Name) < index {
			v.Add(driverField+".name", "%q occurs twice in drivers", driver.Name)
		}

		contribution := driver.Contribution
		if math.Abs(contribution) > 1 {
			v.Add(driverField+".contribution", "%s is outside the range -1 to 1", formatNumber(contribution))
		} else if contribution != 0 && (contribution > 0) != (driver.Direction == oapi.DirectionUp) {
			v.Add(driverField+".contribution", "%s contradicts direction (%s)", formatNumber(contribution), driver.Direction)
		}

		if driver.Elasticity != nil && math.Abs(*driver.Elasticity) > maxElasticity {
			v.Add(driverField+".elasticity", "%s is outside the range %d to %d",
				formatNumber(*driver.Elasticity), -maxElasticity, maxElasticity)
		}
		if driver.HalfLifeWeeks != nil && *driver.HalfLifeWeeks <= 0 {
			v.Add(driverField+".halfLifeWeeks", "%s is not greater than 0", formatNumber(*driver.HalfLifeWeeks))
		}
	}
}

// findDriverIndex ignores letter case and surrounding space. It returns -1
// without a match.
func findDriverIndex(drivers []oapi.Driver, name string) int {
	return slices.IndexFunc(drivers, func(driver oapi.Driver) bool {
		return strings.EqualFold(strings.TrimSpace(driver.Name), strings.TrimSpace(name))
	})
}
