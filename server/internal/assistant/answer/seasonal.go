package answer

import (
	"cmp"
	"context"
	"fmt"
	"strconv"
	"time"

	"sheaf/server/internal/analysis"
	"sheaf/server/internal/apperror"
	"sheaf/server/internal/market"
	"sheaf/server/internal/oapi"
)

const (
	defaultSeasonalYears = 10
	maxNamedMonthDays    = 92
)

func (c *composer) composeSeasonal(ctx context.Context) error {
	s := c.subjects[0]
	requestedYears := cmp.Or(c.query.Years, defaultSeasonalYears)
	years := min(max(requestedYears, analysis.MinSeasonalYears), market.MaxSeasonalYears)
	if years != requestedYears {
		c.addSentence("The analysis covers %d to %d years, so I used %d.", analysis.MinSeasonalYears, market.MaxSeasonalYears, years)
	}
	c.addLabelDetail(formatCount(years, "year"))
	result, err := c.Market.ComputeSeasonal(ctx, c.principal, oapi.SeasonalRequest{CommodityCode: s.Code, Years: years})
	if apperror.CodeOf(err) == oapi.ErrorCodeInsufficientHistory {
		c.addSentence("There is too little price history for %s: a seasonal pattern needs at least %d complete years among the last %d.",
			s.getInlineName(), analysis.MinSeasonalYears, years)
		c.addSuggestions(questionHistory, questionForecast)
		return nil
	}
	if err != nil {
		return err
	}

	c.addNamedMonths(s, result.Months)
	c.addSeasonalPattern(s, result)
	if len(result.IncludedYears) < years {
		c.addSentence("Only %d of the last %d years have enough prices.", len(result.IncludedYears), years)
	}
	c.answer.Chart = newSeasonalChart(s, result)
	c.addSource(oapi.AnswerSource{Kind: oapi.AnswerSourceKindSeasonal, CommodityCode: &s.Code, Years: &years, Label: s.Name + " in Seasonal Analysis"})
	for _, otherYears := range filterSlice([]int{5, defaultSeasonalYears, market.MaxSeasonalYears}, func(other int) bool { return other != years }) {
		c.addSuggestions("Use " + formatCount(otherYears, "year"))
	}
	c.addSuggestions(questionForecast)
	return nil
}

func (c *composer) addSeasonalPattern(s subject, result oapi.SeasonalResult) {
	pattern, span := result.Pattern, formatCount(len(result.IncludedYears), "year")
	lowMonth, highMonth := time.Month(pattern.LowMonth).String(), time.Month(pattern.HighMonth).String()
	if pattern.IsClear {
		c.addSentence("%s usually lowest in %s and highest in %s, going by %s with the trend removed.",
			appendVerb(s.Name, "is", "are"), emphasize(lowMonth), emphasize(highMonth), span)
		c.addSentence("The high averages %s above the low, and it really was higher in %d of %d years.",
			emphasize(c.FormatPercent(pattern.AmplitudePct)), pattern.ConsistentYearCount, pattern.ComparedYearCount)
		return
	}
	c.addSentence("%s %s over %s.", appendVerb(s.Name, "shows", "show"), emphasize("no clear seasonal pattern"), span)
	c.addSentence("With the trend removed, the high in %s averages %s above the low in %s, and it really was higher in %d of %d years.",
		highMonth, c.FormatPercent(pattern.AmplitudePct), lowMonth, pattern.ConsistentYearCount, pattern.ComparedYearCount)
}

// addNamedMonths answers "does it usually rise in spring?" for a period of up to three months.
func (c *composer) addNamedMonths(s subject, months []oapi.SeasonalMonth) {
	period := c.query.Period
	if period == nil || period.End.DaysSince(period.Start) > maxNamedMonthDays {
		return
	}
	var clauses []string
	year, firstMonth, _ := period.Start.Time().Date()
	for start := time.Date(year, firstMonth, 1, 0, 0, 0, 0, time.UTC); !start.After(period.End.Time()); start = start.AddDate(0, 1, 0) {
		if month := months[start.Month()-1]; month.MeanChangePct != nil {
			clauses = append(clauses, fmt.Sprintf("in %s in %s years (average change %s)", start.Month(),
				emphasize(fmt.Sprintf("%d of %d", month.RiseCount, month.YearCount)), c.FormatSignedPercent(*month.MeanChangePct)))
		}
	}
	if len(clauses) > 0 {
		c.addSentence("Against the month before, %s rose %s.", s.getInlineName(), joinList(clauses))
	}
}

func newSeasonalChart(s subject, result oapi.SeasonalResult) *oapi.ChartSpec {
	convertCurve := func(points []oapi.WeekPoint) analysis.Series {
		return mapSlice(filterSlice(points, func(point oapi.WeekPoint) bool { return point.Value != nil }), func(point oapi.WeekPoint) analysis.Observation {
			return analysis.Observation{Date: result.WeekStartDates[point.Week-1], Value: *point.Value}
		})
	}
	band := oapi.ChartBand{Name: "Min–max", Points: []oapi.ChartBandPoint{}}
	for index, date := range result.WeekStartDates {
		if low, high := result.Min[index], result.Max[index]; low != nil && high != nil {
			band.Points = append(band.Points, oapi.ChartBandPoint{X: date, Low: *low, High: *high})
		}
	}
	chart := newLineChart(s.Name+" through the year, December before = 100", "Index", 1,
		newLine(strconv.Itoa(len(result.IncludedYears))+"-year average", oapi.ChartSeriesRoleMedian, convertCurve(result.Avg)),
		newLine(strconv.Itoa(result.CurrentYear), oapi.ChartSeriesRoleHighlight, convertCurve(result.Current)))
	chart.Bands = &[]oapi.ChartBand{band}
	return chart
}
