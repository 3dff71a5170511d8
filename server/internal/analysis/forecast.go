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
