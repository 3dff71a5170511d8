// Package pdf renders a briefing as an A4 document. The layOut functions measure
// content into blocks, which are then paginated and drawn.
package pdf

import (
	"bytes"
	"cmp"
	"fmt"
	"slices"
	"strings"

	"github.com/yuin/goldmark/util"

	"sheaf/server/internal/analysis"
	"sheaf/server/internal/calendar"
	"sheaf/server/internal/format"
	"sheaf/server/internal/market"
	"sheaf/server/internal/oapi"
)

// LayoutVersion is part of every briefing's content version. Increment it with
// any change to the output, so that cached and downloaded files are replaced.
const LayoutVersion = 2

const quantileExplanation = "The price is as likely to end above the median as below it. It is expected to end inside " +
	"P25–P75 in 5 of 10 cases and inside P10–P90 in 8 of 10. Change compares the median with the last price."

var assessmentPills = map[oapi.Assessment]struct {
	label string
	tone  tone
}{
	oapi.AssessmentBullish: {"Bullish", toneUp},
	oapi.AssessmentBearish: {"Bearish", toneDown},
	oapi.AssessmentNeutral: {"Neutral", toneNeutral},
}

// RenderBriefing returns the PDF of a briefing that has Sections and News.
// commodities holds, by code, every commodity that they name.
func RenderBriefing(briefing oapi.Briefing, commodities map[string]oapi.Commodity) ([]byte, error) {
	c := newCanvas()
	c.SetTitle(fmt.Sprintf("%s weekly briefing: week %d, %d", productName, briefing.IsoWeek, briefing.IsoYear), true)
	c.SetCreator(productName, true)
	c.SetLang("en")
	// Fixed dates and a sorted catalog make all processes render the same bytes.
	c.SetCreationDate(briefing.PublishedAt)
	c.SetModificationDate(briefing.PublishedAt)
	c.SetCatalogSort(true)

	chapters := [][]block{
		c.layOutChapter("Overview", c.layOutMarkdown(briefing.GeneralOverview, contentWidth)),
		c.layOutChapter("4-week forecasts", c.layOutForecastSummary(*briefing.Sections, commodities)),
		c.layOutChapter("Dates", c.layOutKeyDates(briefing.Dates, commodities)),
		c.layOutChapter("News", c.layOutNews(*briefing.News, commodities)),
	}
	for _, section := range *briefing.Sections {
		chapters = append(chapters, c.layOutCommodity(section, commodities[section.CommodityCode]))
	}
	c.drawPages(briefing, slices.Concat(chapters...))

	var output bytes.Buffer
	if err := c.Output(&output); err != nil {
		return nil, fmt.Errorf("render briefing of %s: %w", briefing.WeekStart, err)
	}
	return output.Bytes(), nil
}

func (c *canvas) layOutForecastSummary(sections []oapi.BriefingSection, commodities map[string]oapi.Commodity) []block {
	summary := table{
		alignments: []alignment{alignLeft, alignLeft, alignLeft, alignRight, alignRight, alignRight, alignRight},
		rows:       [][]cell{newHeaderRow("Market", "As of", "Unit", "Last price", "Median", "P10–P90", "Change")},
	}
	for _, section := range sections {
		forecast, commodity := section.Forecast, commodities[section.CommodityCode]
		if forecast == nil {
			continue
		}
		// Publication requires this point even if horizons does not list it.
		point, _ := market.ToAnalysisForecast(*forecast).FindPointAtWeeks(analysis.PathChangeWeeks)
		summary.rows = append(summary.rows, []cell{
			newCell(commodity.Name, styleTable.withFont(fontSemiBold)),
			newCell(format.ShortDate(forecast.AsOfDate), styleTable.withColor(colorTextSecondary)),
			newCell(format.PriceUnit(commodity.Currency, commodity.Unit), styleTable.withColor(colorTextSecondary)),
			newCell(format.English.FormatPrice(forecast.LastPrice, commodity), styleTable),
			newCell(format.English.FormatPrice(point.P50, commodity), styleTable.withFont(fontSemiBold)),
			newRangeCell(point.P10, point.P90, commodity),
			newChangeCell(forecast.PathChangePct),
		})
	}
	if len(summary.rows) == 1 {
		return nil
	}
	return appendWithGap(c.layOutTable(summary, contentWidth), paragraphGap, c.layOutText(quantileExplanation, styleCaption, contentWidth))
}

func (c *canvas) layOutKeyDates(keyDates []oapi.KeyDate, commodities map[string]oapi.Commodity) []block {
	if len(keyDates) == 0 {
		return nil
	}
	dates := table{
		alignments: []alignment{alignLeft, alignLeft, alignRight},
		rows:       [][]cell{newHeaderRow("Date", "Event", "Markets")},
	}
	for _, keyDate := range keyDates {
		dates.rows = append(dates.rows, []cell{
			newCell(keyDate.Date.Time().Format("Mon ")+format.Date(keyDate.Date), styleTable.withFont(fontSemiBold)),
			newCell(keyDate.Label, styleTable),
			newCell(cmp.Or(joinNames(keyDate.CommodityCodes, commodities), "General"), styleTable.withColor(colorTextSecondary)),
		})
	}
	return c.layOutTable(dates, contentWidth)
}

func (c *canvas) layOutNews(items []oapi.NewsItem, commodities map[string]oapi.Commodity) []block {
	const textWidth = contentWidth - 70
	var blocks []block
	for _, item := range items {
		headlineStyle := styleBody.withFont(fontSemiBold)
		headlineStyle.linkURL = string(util.URLEscape([]byte(item.URL), false))
		byline := []string{item.Source, format.Date(calendar.DateOf(item.PublishedAt)), joinNames(item.CommodityCodes, commodities)}
		text := slices.Concat(
			c.layOutText(item.Headline, headlineStyle, textWidth),
			c.layOutText(item.Rationale, styleBody, textWidth),
			c.layOutText(strings.Join(byline, " · "), styleCaption, textWidth),
		)
		text = decorateFirstBlock(text, styleBody.lineHeight, func(x, y float64) {
			assessment := assessmentPills[item.Assessment]
			c.drawPill(assessment.label, assessment.tone, x+contentWidth, y+styleBody.lineHeight/2)
		})
		separator := []block{{height: paragraphGap, draw: func(x, y float64) { c.drawHairline(x, y, contentWidth) }}}
		blocks = appendWithGap(blocks, paragraphGap, keepTogether(separator, text))
	}
	return blocks
}

func joinNames(codes []string, commodities map[string]oapi.Commodity) string {
	names := make([]string, len(codes))
	for index, code := range codes {
		names[index] = commodities[code].Name
	}
	return strings.Join(names, ", ")
}
