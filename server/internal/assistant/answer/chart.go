package answer

import (
	"sheaf/server/internal/analysis"
	"sheaf/server/internal/calendar"
	"sheaf/server/internal/market"
	"sheaf/server/internal/oapi"
)

const (
	chartHistoryWeeks = 26
	// chartDecimals is the most decimals that a commodity's prices can have.
	chartDecimals = 4
)

// newLine returns a chart series. An empty role leaves the color to the app.
func newLine(name string, role oapi.ChartSeriesRole, series analysis.Series) oapi.ChartSeries {
	line := oapi.ChartSeries{Name: name, Points: mapSlice(series, func(observation analysis.Observation) oapi.ChartPoint {
		return oapi.ChartPoint{X: observation.Date.String(), Y: observation.Value}
	})}
	if role != "" {
		line.Role = &role
	}
	return line
}

// newLineChart omits lines without points.
func newLineChart(title, unit string, decimalCount int, lines ...oapi.ChartSeries) *oapi.ChartSpec {
	lines = filterSlice(lines, func(line oapi.ChartSeries) bool { return len(line.Points) > 0 })
	return &oapi.ChartSpec{Type: oapi.ChartSpecTypeLine, Title: title, Unit: &unit, ValueDecimals: &decimalCount, Series: lines}
}

func newPriceChart(title string, s subject, lines ...oapi.ChartSeries) *oapi.ChartSpec {
	return newLineChart(title, s.formatUnit(), s.PriceDecimals, lines...)
}

func newBarChart(title string, decimalCount int, bars []oapi.ChartPoint) *oapi.ChartSpec {
	return &oapi.ChartSpec{
		Type: oapi.ChartSpecTypeBar, Title: title, ValueDecimals: &decimalCount,
		Series: []oapi.ChartSeries{{Name: title, Points: bars}},
	}
}

func newPercentBarChart(title string, bars []oapi.ChartPoint) *oapi.ChartSpec {
	chart := newBarChart(title, 1, bars)
	chart.Unit = new("%")
	return chart
}

// newFanChart shows the recent history, and the median with both bands up to endDate.
func newFanChart(s subject, endDate calendar.Date) *oapi.ChartSpec {
	points := s.listPointsUntil(endDate)
	newBand := func(name string, getBounds func(analysis.Point) (low, high float64)) oapi.ChartBand {
		return oapi.ChartBand{Name: name, Points: mapSlice(points, func(point analysis.Point) oapi.ChartBandPoint {
			low, high := getBounds(point)
			return oapi.ChartBandPoint{X: point.Date, Low: low, High: high}
		})}
	}
	chart := newPriceChart(s.Name+" forecast", s,
		newLine("History", oapi.ChartSeriesRoleHistory, s.getRecentHistory()),
		newLine("Median", oapi.ChartSeriesRoleMedian, s.getMedianUntil(endDate)))
	chart.DividerDate = &s.forecast.LastPriceDate
	chart.Bands = &[]oapi.ChartBand{
		newBand("P10–P90", func(point analysis.Point) (float64, float64) { return point.P10, point.P90 }),
		newBand("P25–P75", func(point analysis.Point) (float64, float64) { return point.P25, point.P75 }),
	}
	return chart
}

// listPointsUntil returns the last price, followed by the forecast's points up to endDate.
func (s subject) listPointsUntil(endDate calendar.Date) []analysis.Point {
	price, startDate := s.forecast.LastPrice, s.forecast.LastPriceDate
	origin := analysis.Point{Date: startDate, P10: price, P25: price, P50: price, P75: price, P90: price}
	return append([]analysis.Point{origin}, filterSlice(market.ToAnalysisForecast(*s.forecast).Points, func(point analysis.Point) bool {
		return point.Date.After(startDate) && !point.Date.After(endDate)
	})...)
}

func (s subject) getMedianUntil(endDate calendar.Date) analysis.Series {
	return mapSlice(s.listPointsUntil(endDate), func(point analysis.Point) analysis.Observation {
		return analysis.Observation{Date: point.Date, Value: point.P50}
	})
}

// getHistory returns the weekly prices that were published with the forecast.
func (s subject) getHistory() analysis.Series {
	return mapSlice(s.forecast.History, func(point oapi.PricePoint) analysis.Observation { return analysis.Observation(point) })
}

// getRecentHistory ends with the last price, where the fan opens.
func (s subject) getRecentHistory() analysis.Series {
	last := s.getLastPrice()
	return append(s.getHistory().SelectRange(last.Date.AddWeeks(-chartHistoryWeeks), last.Date.AddDays(-1)), last)
}

func convertPath(path []oapi.PathPoint) analysis.Series {
	return mapSlice(path, func(point oapi.PathPoint) analysis.Observation {
		return analysis.Observation{Date: point.Date, Value: point.P50}
	})
}
