package answer

import (
	"slices"

	"sheaf/server/internal/analysis"
	"sheaf/server/internal/oapi"
)

// maxPriceRatio is the ratio of two prices beyond which their lines look flat on a shared axis.
const maxPriceRatio = 1.5

// newComparisonChart draws one non-empty series per subject: as prices if they
// share a unit and a magnitude, and otherwise indexed to their first value.
func newComparisonChart(subjects []subject, seriesList []analysis.Series) *oapi.ChartSpec {
	basePrices := mapSlice(seriesList, func(series analysis.Series) float64 { return series[0].Value })
	isIndexed := !haveSameUnit(subjects) || slices.Max(basePrices) > maxPriceRatio*slices.Min(basePrices)
	lines := make([]oapi.ChartSeries, len(subjects))
	for index, series := range seriesList {
		if isIndexed {
			series = mapSlice(series, func(observation analysis.Observation) analysis.Observation {
				observation.Value = analysis.Round(analysis.BaseIndex*observation.Value/basePrices[index], chartDecimals)
				return observation
			})
		}
		lines[index] = newLine(subjects[index].Name, "", series)
	}
	if isIndexed {
		return newLineChart("Indexed prices, start = 100", "Index", 1, lines...)
	}
	return newPriceChart(capitalize(joinNames(subjects)), subjects[0], lines...)
}

// setSpreadChart draws the first of two subjects minus the second. It keeps the
// current chart if their dates do not line up.
func (c *composer) setSpreadChart(subjects []subject, histories, medians []analysis.Series) {
	first, second := subjects[0], subjects[1]
	history, median := subtractSeries(histories[0], histories[1], first.PriceDecimals), subtractSeries(medians[0], medians[1], first.PriceDecimals)
	if len(history)+len(median) < 2 {
		return
	}
	c.answer.Chart = newPriceChart("Spread: "+first.getInlineName()+" minus "+second.getInlineName(), first,
		newLine("Spread", oapi.ChartSeriesRoleHistory, history), newLine("Spread of the medians", oapi.ChartSeriesRoleMedian, median))
	if len(median) > 0 {
		c.answer.Chart.DividerDate = &median[0].Date
	}
}

// subtractSeries skips the dates of minuend that have no nearby value in subtrahend.
func subtractSeries(minuend, subtrahend analysis.Series, decimalCount int) analysis.Series {
	var differences analysis.Series
	for _, observation := range minuend {
		nearby := subtrahend.SelectRange(observation.Date.AddDays(-analysis.MaxPointDistanceDays), observation.Date.AddDays(analysis.MaxPointDistanceDays))
		other, isFound := nearby.FindLatest(observation.Date)
		if !isFound {
			other, isFound = nearby.FindNext(observation.Date)
		}
		if isFound {
			observation.Value = analysis.ComputeDifference(other.Value, observation.Value, decimalCount)
			differences = append(differences, observation)
		}
	}
	return differences
}
