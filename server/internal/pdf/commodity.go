package pdf

import (
	"fmt"
	"math"
	"slices"

	"sheaf/server/internal/format"
	"sheaf/server/internal/oapi"
)

const (
	columnGap    = 16.0
	figureGap    = 10.0
	driversWidth = contentWidth - chartWidth - columnGap
)

func (c *canvas) layOutCommodity(section oapi.BriefingSection, commodity oapi.Commodity) []block {
	blocks := keepWithNext(c.layOutBookmark(commodity.Name), c.layOutCommodityHeading(section.Forecast, commodity))
	blocks = appendWithGap(blocks, paragraphGap, c.layOutText(section.ForecastSummary, styleBody.withFont(fontSemiBold), contentWidth))
	if forecast := section.Forecast; forecast != nil {
		drivers := indentBlocks(c.layOutDrivers(forecast.Drivers), chartWidth+columnGap)
		blocks = appendWithGap(keepWithNext(blocks), figureGap, joinColumns(c.layOutFanChart(*forecast, commodity), drivers))
		blocks = appendWithGap(blocks, figureGap, keepTogether(c.layOutTable(buildHorizonTable(*forecast, commodity), contentWidth)))
	} else {
		blocks = appendWithGap(blocks, paragraphGap, c.layOutText("No forecast is available for this week.", styleCaption, contentWidth))
	}
	blocks = appendWithGap(blocks, figureGap, c.layOutMarkdown(section.Overview, contentWidth))
	return slices.Concat(newSpacer(sectionGap), blocks)
}

func (c *canvas) layOutCommodityHeading(forecast *oapi.Forecast, commodity oapi.Commodity) []block {
	const titleWidth, itemGap = 280, 4
	title := slices.Concat(
		c.layOutText(commodity.Name, styleHeading, titleWidth),
		c.layOutText(commodity.Benchmark, styleCaption, titleWidth),
	)
	if forecast == nil {
		return title
	}
	price := block{height: styleHeading.lineHeight + styleCaption.lineHeight, draw: func(x, y float64) {
		centerY, captionY := y+styleHeading.lineHeight/2, y+styleHeading.lineHeight+styleCaption.lineHeight/2
		rightX := x + contentWidth
		rightX -= columnGap + max(
			c.drawPill(format.English.FormatSignedPercent(forecast.PathChangePct), selectTone(forecast.PathChangePct), rightX, centerY),
			c.drawText("in 4 weeks", styleCaption, rightX-itemGap, captionY, alignRight),
		)
		c.drawText("Last price, "+format.ShortDate(forecast.LastPriceDate), styleCaption, rightX, captionY, alignRight)
		unitCenterY := centerY + (styleHeading.size-styleCaption.size)*capHeightRatio/2
		rightX -= itemGap + c.drawText(format.PriceUnit(commodity.Currency, commodity.Unit), styleCaption, rightX, unitCenterY, alignRight)
		c.drawText(format.English.FormatPrice(forecast.LastPrice, commodity), styleHeading, rightX, centerY, alignRight)
	}}
	return joinColumns(price, title)
}

func (c *canvas) layOutDrivers(drivers []oapi.Driver) []block {
	const titleTop, driverGap, arrowWidth, valueWidth = 11, 6, 12, 32
	if len(drivers) == 0 {
		return nil
	}
	blocks := keepWithNext(newSpacer(titleTop), c.layOutText("Drivers", styleTable.withFont(fontBold), driversWidth))
	for _, driver := range drivers {
		driverTone := toneUp
		if driver.Direction == oapi.DirectionDown {
			driverTone = toneDown
		}
		figures := block{height: styleTable.lineHeight, draw: func(x, y float64) {
			centerY, style := y+styleTable.lineHeight/2, styleTable.withFont(fontSemiBold)
			c.drawText(driverTone.arrow, style.withColor(driverTone.foreground), x, centerY, alignLeft)
			c.drawText(format.English.FormatSignedNumber(driver.Contribution, 2), style, x+driversWidth, centerY, alignRight)
		}}
		name := indentBlocks(c.layOutText(driver.Name, styleTable, driversWidth-arrowWidth-valueWidth), arrowWidth)
		blocks = appendWithGap(blocks, driverGap, keepTogether(joinColumns(figures, name), c.layOutDriverBar(driver.Contribution, driverTone)))
	}
	return blocks
}

// layOutDriverBar draws contribution from the center of a track from −1 to 1.
func (c *canvas) layOutDriverBar(contribution float64, barTone tone) []block {
	const barTop, barHeight, halfWidth = 2.5, 5, driversWidth / 2
	return []block{{height: barTop + barHeight, draw: func(x, y float64) {
		c.fillRectangle(x, y+barTop, driversWidth, barHeight, barHeight, colorTint)
		c.fillRectangle(x+halfWidth*(1+min(contribution, 0)), y+barTop, halfWidth*math.Abs(contribution), barHeight, barHeight, barTone.foreground)
	}}}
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
	return newCell(changeTone.arrow+" "+format.English.FormatSignedPercent(changePct), styleTable.withFont(fontSemiBold).withColor(changeTone.foreground))
}
