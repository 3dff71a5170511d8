package analysis

import "sheaf/server/internal/calendar"

const (
	// MaxPointDistanceDays is how far a point may lie from the date it stands for.
	MaxPointDistanceDays = 3
	// PathChangeWeeks is the horizon of the path change.
	PathChangeWeeks = 4
)

// Point holds the forecast quantiles of the price on a date, in ascending order.
type Point struct {
	Date                    calendar.Date
	P10, P25, P50, P75, P90 float64
}

// Forecast is the numeric part of a published forecast. Points ascend by date.
type Forecast struct {
	AsOfDate  calendar.Date
	LastPrice float64
	Points    []Point
}

// FindPointNear returns the point nearest to date, at most MaxPointDistanceDays
// away. Of two equally near points it returns the earlier.
func (f Forecast) FindPointNear(date calendar.Date) (Point, bool) {
	var nearest Point
	nearestDistance := MaxPointDistanceDays + 1
	for _, point := range f.Points {
		offset := point.Date.DaysSince(date)
		if distance := max(offset, -offset); distance < nearestDistance {
			nearest, nearestDistance = point, distance
		}
	}
	return nearest, nearestDistance <= MaxPointDistanceDays
}

// FindPointAtWeeks returns the point near the date horizonWeeks after AsOfDate.
func (f Forecast) FindPointAtWeeks(horizonWeeks int) (Point, bool) {
	return f.FindPointNear(f.AsOfDate.AddWeeks(horizonWeeks))
}

// FindActuals returns the price at each week after AsOfDate, up to the last
// point. A week that has a point uses its date, so that the price equals the
// outcome in ComputeAccuracy.
func (f Forecast) FindActuals(series Series) Series {
	var actuals Series
	for horizonWeeks := 1; len(f.Points) > 0; horizonWeeks++ {
		date := f.AsOfDate.AddWeeks(horizonWeeks)
		if point, found := f.FindPointAtWeeks(horizonWeeks); found {
			date = point.Date
		}
		if date.After(f.Points[len(f.Points)-1].Date) {
			break
		}
		if price, found := series.FindPriceOn(date); found {
			actuals = append(actuals, Observation{date, price.Value})
		}
	}
	return actuals
}
