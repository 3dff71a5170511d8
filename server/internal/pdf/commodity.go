package pdf

import (
	"fmt"
	"math"
	"slices"

	"sheaf/server/internal/format"
	"sheaf/server/internal/oapi"
)

const (
	columnGap = 16.0
	figureGap = 10.0
)

// layOutCommodity starts a new page if the section has a forecast.
func (c *canvas) layOutCommodity(section oapi.BriefingSection, commodity oapi.Commodity) []block {
	heading := keepWithNext(c.layOutBookmark(commodity.Name), c.layOutCommodityHeading(section.Forecast, commodity), newSpacer(columnGap))
	heading[0].startsPage = section.Forecast != nil

	body := c.layOutMarkdown(section.Overview, contentWidth)
	body = c.appendSubsection(body, "Forecast", c.layOutForecast(section, commodity))
	if section.Forecast != nil {
		body = c.appendSubsection(body, "Drivers", c.layOutDrivers(section.Forecast.Drivers))
	}
	return slices.Concat(newSpacer(sectionGap), heading, c.addContinuationLabel(commodity.Name, body))
}

func (c *canvas) appendSubsection(blocks []block, title string, body []block) []block {
	if len(body) == 0 {
		return blocks
	}
	heading := keepWithNext(c.layOutText(title, styleSubheading, contentWidth), newSpacer(paragraphGap/2))
	return appendWithGap(blocks, columnGap, keepTogether(heading, body))
}

func (c *canvas) layOutForecast(section oapi.BriefingSection, commodity oapi.Commodity) []block {
	blocks := c.layOutText(section.ForecastSummary, styleBody, contentWidth)
	if section.Forecast == nil {
		return append(blocks, c.layOutText("No chart is available for this week.", styleCaption, contentWidth)...)
	}
	blocks = appendWithGap(blocks, figureGap, []block{c.layOutFanChart(*section.Forecast, commodity)})
	return appendWithGap(blocks, figureGap, c.layOutTable(buildHorizonTable(*section.Forecast, commodity), contentWidth))
}

func (c *canvas) layOutCommodityHeading(forecast *oapi.Forecast, commodity oapi.Commodity) []block {
	layOutTitle := func(width float64) []block {
		return slices.Concat(c.layOutText(commodity.Name, styleMetric, width), c.layOutText(commodity.Benchmark, styleCaption, width))
	}
	if forecast == nil {
		return layOutTitle(contentWidth)
	}
	price, unit := format.English.FormatPrice(forecast.LastPrice, commodity), " "+format.PriceUnit(commodity.Currency, commodity.Unit)
	priceCaption := "Last price, " + format.ShortDate(forecast.LastPriceDate)
	change, changeTone := format.English.FormatSignedPercent(forecast.PathChangePct), selectTone(forecast.PathChangePct)
	priceRight := contentWidth - c.measurePill(change, changeTone) - columnGap
	priceWidth := max(c.measureText(price, styleMetric)+c.measureText(unit, styleCaption), c.measureText(priceCaption, styleCaption))

	title := layOutTitle(priceRight - priceWidth - columnGap)
	return decorateFirstBlock(title, styleMetric.lineHeight+styleCaption.lineHeight, func(x, y float64) {
		centerY, captionY := y+styleMetric.lineHeight/2, y+styleMetric.lineHeight+styleCaption.lineHeight/2
		// The unit shares the baseline of the price.
		unitCenterY := centerY + (styleMetric.size-styleCaption.size)*capHeightRatio/2
		unitLeft := x + priceRight - c.measureText(unit, styleCaption)
		c.drawText(price, styleMetric, unitLeft, centerY, alignRight)
		c.drawText(unit, styleCaption, unitLeft, unitCenterY, alignLeft)
		c.drawText(priceCaption, styleCaption, x+priceRight, captionY, alignRight)
		c.drawPill(change, changeTone, x+contentWidth, centerY)
		c.drawText("in 4 weeks", styleCaption, x+contentWidth-c.measurePill(change, changeTone)/2, captionY, alignCenter)
	})
}

// layOutDrivers draws each contribution from the center of a track from −1 to 1.
func (c *canvas) layOutDrivers(drivers []oapi.Driver) []block {
	const driverGap, arrowWidth, valueWidth, halfTrackWidth, barHeight = 4, 16, 44, 110, 7.0
	const trackCenter = contentWidth - valueWidth - halfTrackWidth
	var blocks []block
	for _, driver := range drivers {
		driverTone := toneUp
		if driver.Direction == oapi.DirectionDown {
			driverTone = toneDown
		}
		name := indentBlocks(c.layOutText(driver.Name, styleBody, trackCenter-halfTrackWidth-columnGap-arrowWidth), arrowWidth)
		blocks = appendWithGap(blocks, driverGap, decorateFirstBlock(name, styleBody.lineHeight, func(x, y float64) {
			centerY, zeroX, style := y+styleBody.lineHeight/2, x+trackCenter, styleBody.withFont(fontSemiBold)
			barTop, barLength := centerY-barHeight/2, halfTrackWidth*driver.Contribution
			c.fillRectangle(zeroX-halfTrackWidth, barTop, 2*halfTrackWidth, barHeight, barHeight, colorTint)
			c.fillRectangle(zeroX+min(barLength, 0), barTop, math.Abs(barLength), barHeight, barHeight, driverTone.foreground)
			c.drawText(driverTone.arrow, style.withColor(driverTone.foreground), x, centerY, alignLeft)
			c.drawText(format.English.FormatSignedNumber(driver.Contribution, 2), style, x+contentWidth, centerY, alignRight)
		}))
	}
	return blocks
}

func buildHorizonTable(forecast oapi.Forecast, commodity oapi.Commodity) table {
	horizons := table{
		alignments: []alignment{alignLeft, alignLeft, alignRight, alignRight, alignRight, alignRight},
		rows:       [][]cell{newHeaderRow("Horizon", "Date", "Median", "P25–P75", "P10–P90", "Change")},
	}
	for _, point := range forecast.HorizonPoints {
		horizon := fmt.Sprintf("%d weeks", point.HorizonWeeks)
		if point.HorizonWeeks == 1 {
			horizon = "1 week"
		}
		horizons.rows = append(horizons.rows, []cell{
			newCell(horizon, styleTable),
			newCell(format.Date(point.Date), styleTable),
			newCell(format.English.FormatPrice(point.P50, commodity), styleTable.withFont(fontSemiBold)),
			newRangeCell(point.P25, point.P75, commodity),
			newRangeCell(point.P10, point.P90, commodity),
			newChangeCell(point.ChangePct),
		})
	}
	return horizons
}

func newRangeCell(low, high float64, commodity oapi.Commodity) cell {
	return newCell(format.English.FormatPrice(low, commodity)+" – "+format.English.FormatPrice(high, commodity), styleTable)
}

func newChangeCell(changePct float64) cell {
	changeTone := selectTone(changePct)
	return newCell(changeTone.prependArrow(format.English.FormatSignedPercent(changePct)), styleTable.withFont(fontSemiBold).withColor(changeTone.foreground))
}
