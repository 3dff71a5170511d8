package pdf

import (
	"slices"

	"sheaf/server/internal/calendar"
	"sheaf/server/internal/format"
	"sheaf/server/internal/oapi"
)

const (
	chartHeight  = 236.0
	chartPadding = 16.0

	historyWeekCount = 26
	// The history line is interrupted between observations that are further apart.
	maxHistoryGapDays = 35

	outerBandOpacity = 0.16
	innerBandOpacity = 0.26
	historyLineWidth = 1.3
	medianLineWidth  = 2.0
)

// fanSeries holds the lines of a fan chart. All quantile lines start at lastPrice.
type fanSeries struct {
	lastPrice                        oapi.PricePoint
	history, p10, p25, p50, p75, p90 []oapi.PricePoint
}

func buildFanSeries(forecast oapi.Forecast) fanSeries {
	lastPrice := oapi.PricePoint{Date: forecast.LastPriceDate, Value: forecast.LastPrice}
	series := fanSeries{lastPrice: lastPrice}
	historyStart := forecast.AsOfDate.AddWeeks(-historyWeekCount)
	for _, price := range forecast.History {
		if !price.Date.Before(historyStart) && price.Date.Before(lastPrice.Date) {
			series.history = append(series.history, price)
		}
	}
	series.history = append(series.history, lastPrice)

	lines := []*[]oapi.PricePoint{&series.p10, &series.p25, &series.p50, &series.p75, &series.p90}
	for _, line := range lines {
		*line = []oapi.PricePoint{lastPrice}
	}
	for index, band := range forecast.Bands {
		if !band.Date.After(lastPrice.Date) {
			continue
		}
		for lineIndex, value := range []float64{band.P10, band.P25, forecast.Path[index].P50, band.P75, band.P90} {
			*lines[lineIndex] = append(*lines[lineIndex], oapi.PricePoint{Date: band.Date, Value: value})
		}
	}
	return series
}

// splitAtGaps returns the runs of prices that are at most maxHistoryGapDays apart.
func splitAtGaps(prices []oapi.PricePoint) [][]oapi.PricePoint {
	var segments [][]oapi.PricePoint
	startIndex := 0
	for index := 1; index <= len(prices); index++ {
		if index == len(prices) || prices[index].Date.DaysSince(prices[index-1].Date) > maxHistoryGapDays {
			segments, startIndex = append(segments, prices[startIndex:index]), index
		}
	}
	return segments
}

// plot maps dates and prices to page coordinates.
type plot struct {
	left, top, right, bottom float64
	startDate, endDate       calendar.Date
	valueTicks               []float64
	tickDecimalCount         int
}

func newPlot(series fanSeries) plot {
	area := plot{startDate: series.lastPrice.Date, endDate: series.lastPrice.Date}
	low, high := series.lastPrice.Value, series.lastPrice.Value
	for _, price := range slices.Concat(series.history, series.p10, series.p90) {
		low, high = min(low, price.Value), max(high, price.Value)
		if price.Date.Before(area.startDate) {
			area.startDate = price.Date
		}
		if price.Date.After(area.endDate) {
			area.endDate = price.Date
		}
	}
	area.valueTicks, area.tickDecimalCount = computeValueTicks(low, high)
	return area
}

func (p plot) scaleDate(date calendar.Date) float64 {
	return p.left + (p.right-p.left)*float64(date.DaysSince(p.startDate))/float64(p.endDate.DaysSince(p.startDate))
}

func (p plot) scaleValue(value float64) float64 {
	low, high := p.valueTicks[0], p.valueTicks[len(p.valueTicks)-1]
	return p.bottom - (p.bottom-p.top)*((value-low)/(high-low))
}

func (p plot) scalePrices(prices []oapi.PricePoint) []point {
	points := make([]point, len(prices))
	for index, price := range prices {
		points[index] = point{X: p.scaleDate(price.Date), Y: p.scaleValue(price.Value)}
	}
	return points
}

func (p plot) formatTick(value float64) string {
	return format.English.FormatNumber(value, p.tickDecimalCount)
}

func (c *canvas) layOutFanChart(forecast oapi.Forecast, commodity oapi.Commodity) block {
	const cornerRadius, titleCenterY, plotTop, plotBottom, legendCenterY = 12, 21, 42, chartHeight - 48, chartHeight - 18
	return block{height: chartHeight, draw: func(x, y float64) {
		c.SetDrawColor(colorBorder.toRGB())
		c.SetLineWidth(hairlineWidth)
		c.RoundedRect(x, y, contentWidth, chartHeight, cornerRadius, "1234", "D")
		left, right := x+chartPadding, x+contentWidth-chartPadding
		c.drawText("As of "+format.Date(forecast.AsOfDate), styleTable.withFont(fontBold), left, y+titleCenterY, alignLeft)
		c.drawText(format.PriceUnit(commodity.Currency, commodity.Unit), styleAxis, right, y+titleCenterY, alignRight)

		series := buildFanSeries(forecast)
		area := newPlot(series)
		labelWidth := c.measureText(area.formatTick(slices.Max(area.valueTicks)), styleAxis)
		area.left, area.top, area.right, area.bottom = left, y+plotTop, right-labelWidth-chartPadding/2, y+plotBottom
		c.drawAxes(area, right)
		c.drawFan(area, series)
		for _, horizon := range forecast.HorizonPoints {
			c.drawMarker(point{X: area.scaleDate(horizon.Date), Y: area.scaleValue(horizon.P50)}, colorPrimary)
		}
		c.drawLegend(left, y+legendCenterY)
	}}
}

func (c *canvas) drawAxes(area plot, labelRightX float64) {
	const tickLength, labelOffset = 3, 10
	for _, tick := range area.valueTicks {
		c.drawHairline(area.left, area.scaleValue(tick), area.right-area.left)
		c.drawText(area.formatTick(tick), styleAxis, labelRightX, area.scaleValue(tick), alignRight)
	}
	for index, tick := range computeMonthTicks(area.startDate, area.endDate) {
		tickX, label := area.scaleDate(tick), formatMonthTick(tick, index == 0)
		c.strokePolyline([]point{{X: tickX, Y: area.bottom}, {X: tickX, Y: area.bottom + tickLength}}, hairlineWidth, colorBorder)
		c.drawText(label, styleAxis, max(area.left, tickX-c.measureText(label, styleAxis)/2), area.bottom+labelOffset, alignLeft)
	}
}

func (c *canvas) drawFan(area plot, series fanSeries) {
	c.fillBand(area.scalePrices(series.p10), area.scalePrices(series.p90), outerBandOpacity)
	c.fillBand(area.scalePrices(series.p25), area.scalePrices(series.p75), innerBandOpacity)

	median := area.scalePrices(series.p50)
	c.SetDashPattern([]float64{1.5, 2.5}, 0)
	c.strokePolyline([]point{{X: median[0].X, Y: area.top}, {X: median[0].X, Y: area.bottom}}, hairlineWidth, colorTextSecondary)
	c.SetDashPattern(nil, 0)

	for _, segment := range splitAtGaps(series.history) {
		c.strokePolyline(area.scalePrices(segment), historyLineWidth, colorText)
	}
	c.strokePolyline(median, medianLineWidth, colorPrimary)
	c.drawMarker(median[0], colorText)
}

func (c *canvas) drawMarker(center point, fill color) {
	const radius, borderWidth = 2.5, 1
	c.fillCircle(center, radius+borderWidth, colorSurface)
	c.fillCircle(center, radius, fill)
}

func (c *canvas) fillBand(lowerEdge, upperEdge []point, opacity float64) {
	outline := slices.Clone(upperEdge)
	slices.Reverse(outline)
	c.setOpacity(opacity)
	c.SetFillColor(colorPrimary.toRGB())
	c.Polygon(append(outline, lowerEdge...), "F")
	c.setOpacity(1)
}

func (c *canvas) drawLegend(x, centerY float64) {
	const swatchWidth, swatchHeight, labelGap, entryGap = 9.0, 6.0, 4.0, 12.0
	getEdge := func(offsetY float64) []point {
		return []point{{X: x, Y: centerY + offsetY}, {X: x + swatchWidth, Y: centerY + offsetY}}
	}
	fillSwatch := func(opacity float64) { c.fillBand(getEdge(swatchHeight/2), getEdge(-swatchHeight/2), opacity) }
	drawLabel := func(label string) {
		x += swatchWidth + labelGap
		x += c.drawText(label, styleAxis, x, centerY, alignLeft) + entryGap
	}
	c.strokePolyline(getEdge(0), historyLineWidth, colorText)
	drawLabel("History")
	c.strokePolyline(getEdge(0), medianLineWidth, colorPrimary)
	drawLabel("Median")
	fillSwatch(outerBandOpacity)
	fillSwatch(innerBandOpacity)
	drawLabel("P25–P75")
	fillSwatch(outerBandOpacity)
	drawLabel("P10–P90")
}
