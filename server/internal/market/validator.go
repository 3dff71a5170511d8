package market

import (
	"cmp"
	"fmt"
	"slices"
	"strconv"
	"time"

	"sheaf/server/internal/analysis"
	"sheaf/server/internal/apperror"
	"sheaf/server/internal/calendar"
	"sheaf/server/internal/oapi"
)

// The price limits keep every derived ratio finite.
const (
	minPrice = 1e-6
	maxPrice = 1e9
)

// easternmostZone is the time zone in which a date begins first.
var easternmostZone = time.FixedZone("UTC+14", 14*60*60)

// validator collects the violations of one provider batch.
type validator struct {
	apperror.Violations
	now time.Time
	// latestDate is the latest date that has begun in any time zone.
	latestDate    calendar.Date
	allowOutliers bool
}

func newValidator(now time.Time, allowOutliers *bool) *validator {
	return &validator{
		now:           now,
		latestDate:    calendar.DateOf(now.In(easternmostZone)),
		allowOutliers: allowOutliers != nil && *allowOutliers,
	}
}

// submittedPrice is a valid price with its index in the request.
type submittedPrice struct {
	analysis.Observation
	index int
}

func toSeries(prices []submittedPrice) analysis.Series {
	return mapSlice(prices, func(price submittedPrice) analysis.Observation { return price.Observation })
}

func (v *validator) checkUnitAndCurrency(fieldPrefix string, commodity oapi.Commodity, unit oapi.Unit, currency string) {
	if unit != commodity.Unit {
		v.Add(fieldPrefix+"unit", "%s differs from the unit of %s (%s)", unit, commodity.Code, commodity.Unit)
	}
	if currency != commodity.Currency {
		v.Add(fieldPrefix+"currency", "%s differs from the currency of %s (%s)", currency, commodity.Code, commodity.Currency)
	}
}

func (v *validator) checkPrice(field string, price float64) bool {
	switch {
	case price <= 0:
		v.Add(field, "%s is not greater than 0", formatNumber(price))
	case price < minPrice || price > maxPrice:
		v.Add(field, "%s is outside the range %s to %s", formatNumber(price), formatNumber(minPrice), formatNumber(maxPrice))
	default:
		return true
	}
	return false
}

func (v *validator) checkPriceDate(field string, date calendar.Date) bool {
	switch {
	case date.After(v.latestDate):
		v.Add(field, "%s is in the future", date)
	case date.Before(minDate):
		v.Add(field, "%s is before %s", date, minDate)
	default:
		return true
	}
	return false
}

// checkSeries returns the valid points in date order, without repetitions.
func (v *validator) checkSeries(field string, points []oapi.PricePoint) []submittedPrice {
	prices := make([]submittedPrice, 0, len(points))
	for index, point := range points {
		isDateValid := v.checkPriceDate(formatItemField(field, index)+".date", point.Date)
		isValueValid := v.checkPrice(formatItemField(field, index)+".value", point.Value)
		if isDateValid && isValueValid {
			prices = append(prices, submittedPrice{analysis.Observation(point), index})
		}
	}
	slices.SortFunc(prices, func(a, b submittedPrice) int { return cmp.Or(a.Date.Compare(b.Date), a.index-b.index) })
	for sortedIndex := 1; sortedIndex < len(prices); sortedIndex++ {
		if previous, price := prices[sortedIndex-1], prices[sortedIndex]; previous.Date == price.Date && previous.Value != price.Value {
			v.Add(formatItemField(field, price.index)+".value", "%s differs from %s in %s for the same date %s",
				formatNumber(price.Value), formatNumber(previous.Value), formatItemField(field, previous.index), price.Date)
		}
	}
	return slices.CompactFunc(prices, func(a, b submittedPrice) bool { return a.Date == b.Date })
}

// checkSeriesOutliers checks each pair of neighbors that merging prices into
// stored creates. Both arguments are in date order.
func (v *validator) checkSeriesOutliers(field string, prices []submittedPrice, stored analysis.Series) {
	for sortedIndex, price := range prices {
		valueField := formatItemField(field, price.index) + ".value"

		previous, hasPrevious := stored.FindLatest(price.Date.AddDays(-1))
		if sortedIndex > 0 && (!hasPrevious || !previous.Date.After(prices[sortedIndex-1].Date)) {
			previous, hasPrevious = prices[sortedIndex-1].Observation, true
		}
		if hasPrevious && !v.checkOutlier(valueField, price.Observation, previous) {
			continue
		}

		// A submitted successor checks this pair in its own iteration.
		next, hasNext := stored.FindNext(price.Date)
		if hasNext && (sortedIndex == len(prices)-1 || next.Date.Before(prices[sortedIndex+1].Date)) {
			v.checkOutlier(valueField, price.Observation, next)
		}
	}
}

func (v *validator) checkOutlier(field string, price, neighbor analysis.Observation) bool {
	if v.allowOutliers || !analysis.IsOutlier(neighbor.Value, price.Value) {
		return true
	}
	relation := "more than double"
	if price.Value < neighbor.Value {
		relation = "less than half of"
	}
	v.Add(field, "%s on %s is %s %s on %s; set allowOutliers if it is correct",
		formatNumber(price.Value), price.Date, relation, formatNumber(neighbor.Value), neighbor.Date)
	return false
}

func formatItemField(field string, index int) string { return fmt.Sprintf("%s[%d]", field, index) }

// formatNumber renders 2500000 without the exponent that %v would use.
func formatNumber(value float64) string { return strconv.FormatFloat(value, 'g', 15, 64) }
