package pdf

import (
	"fmt"

	"sheaf/server/internal/calendar"
	"sheaf/server/internal/format"
	"sheaf/server/internal/oapi"
)

const (
	productName = "Sheaf"
	disclaimer  = "Market analysis, not investment advice."

	coverHeaderHeight   = 148.0
	runningHeaderHeight = 42.0
	headerGap           = 24.0
	footerTop           = pageHeight - 44
	contentBottom       = footerTop - 12
)

// drawPages paginates blocks and adds the headers and footers.
func (c *canvas) drawPages(briefing oapi.Briefing, blocks []block) {
	pages := paginateBlocks(blocks, contentBottom-coverHeaderHeight-headerGap, contentBottom-runningHeaderHeight-headerGap)
	for index, page := range pages {
		c.AddPage()
		if index == 0 {
			c.drawCoverHeader(briefing)
			drawBlocks(page, pageMargin, coverHeaderHeight+headerGap)
		} else {
			c.drawRunningHeader(briefing)
			drawBlocks(page, pageMargin, runningHeaderHeight+headerGap)
		}
		c.drawFooter(index+1, len(pages))
	}
}

func (c *canvas) drawCoverHeader(briefing oapi.Briefing) {
	const cornerRadius, logoSize, brandY, titleY, datesY = 24, 36, 42, 92, 120
	secondaryStyle := styleSubheading.withFont(fontRegular).withColor(colorOnHeaderSecondary)
	c.fillHeader(coverHeaderHeight, cornerRadius)
	c.drawBrand(logoSize, brandY, styleHeading)
	c.drawText("Weekly briefing", secondaryStyle.withFont(fontSemiBold), pageWidth-pageMargin, brandY, alignRight)
	c.drawText(fmt.Sprintf("Week %d", briefing.IsoWeek), styleTitle, pageMargin, titleY, alignLeft)
	c.drawText(formatWeekDates(briefing.WeekStart), secondaryStyle, pageMargin, datesY, alignLeft)
	c.drawText("Published "+format.Date(calendar.DateOf(briefing.PublishedAt)),
		styleCaption.withColor(colorOnHeaderSecondary), pageWidth-pageMargin, datesY, alignRight)
}

func (c *canvas) drawRunningHeader(briefing oapi.Briefing) {
	const cornerRadius, logoSize, centerY = 14, 20, 23
	c.fillHeader(runningHeaderHeight, cornerRadius)
	c.drawBrand(logoSize, centerY, styleSubheading)
	c.drawText(fmt.Sprintf("Weekly briefing · Week %d · %s", briefing.IsoWeek, formatWeekDates(briefing.WeekStart)),
		styleCaption.withColor(colorOnHeaderSecondary), pageWidth-pageMargin, centerY, alignRight)
}

func (c *canvas) fillHeader(height, cornerRadius float64) {
	startRed, startGreen, startBlue := colorHeaderStart.toRGB()
	endRed, endGreen, endBlue := colorHeaderEnd.toRGB()
	c.ClipRoundedRectExt(0, 0, pageWidth, height, 0, 0, cornerRadius, cornerRadius, false)
	c.LinearGradient(0, 0, pageWidth, height, startRed, startGreen, startBlue, endRed, endGreen, endBlue, 0, 1, 1, 0)
	c.ClipEnd()
}

func (c *canvas) drawBrand(logoSize, centerY float64, nameStyle textStyle) {
	c.drawLogo(pageMargin, centerY-logoSize/2, logoSize)
	c.drawText(productName, nameStyle.withColor(colorOnHeader), pageMargin+logoSize*1.25, centerY, alignLeft)
}

// drawLogo draws the geometry of the app's Logo component, from its 96 × 96 view box.
func (c *canvas) drawLogo(x, y, size float64) {
	const viewBoxSize = 96
	c.SetFillColor(colorLogo.toRGB())
	for _, stalk := range []struct{ angle, opacity float64 }{{-44, 0.6}, {44, 0.6}, {-22, 0.8}, {22, 0.8}, {0, 1}} {
		c.setOpacity(stalk.opacity)
		c.TransformBegin()
		c.TransformTranslate(x, y)
		c.TransformScaleXY(100*size/viewBoxSize, 0, 0)
		c.TransformRotate(stalk.angle, 48, 69)
		c.MoveTo(48, 4)
		c.CurveBezierCubicTo(54.5, 14, 56, 24, 49.8, 32)
		c.LineTo(49.8, 87.2)
		c.CurveBezierCubicTo(49.8, 89.6, 46.2, 89.6, 46.2, 87.2)
		c.LineTo(46.2, 32)
		c.CurveBezierCubicTo(40, 24, 41.5, 14, 48, 4)
		c.DrawPath("F")
		c.TransformEnd()
	}
}

func (c *canvas) drawFooter(pageNumber, pageCount int) {
	const centerY = footerTop + 14
	c.drawHairline(pageMargin, footerTop, contentWidth)
	c.drawText(disclaimer, styleCaption, pageMargin, centerY, alignLeft)
	c.drawText(fmt.Sprintf("Page %d of %d", pageNumber, pageCount), styleCaption, pageWidth-pageMargin, centerY, alignRight)
}

// formatWeekDates names a shared month or year once: "4–10 January 2027".
func formatWeekDates(weekStart calendar.Date) string {
	weekEnd := weekStart.AddDays(6)
	startLayout := "2–"
	if weekStart.Time().Year() != weekEnd.Time().Year() {
		startLayout = "2 January 2006 – "
	} else if weekStart.Time().Month() != weekEnd.Time().Month() {
		startLayout = "2 January – "
	}
	return weekStart.Time().Format(startLayout) + format.LongDate(weekEnd)
}
