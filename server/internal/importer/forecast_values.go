package importer

import (
	"fmt"
	"slices"
	"strconv"

	"sheaf/server/internal/analysis"
	"sheaf/server/internal/calendar"
	"sheaf/server/internal/importer/notation"
	"sheaf/server/internal/importer/table"
	"sheaf/server/internal/oapi"
)

var (
	quantileNames       = []string{"p10", "p25", "p50", "p75", "p90"}
	defaultHorizonWeeks = []int{4, 12, 26}

	pathColumnsByProperty = map[string]string{"date": "date", "p50": "p50"}
	bandColumnsByProperty = map[string]string{"date": "date", "p10": "p10", "p25": "p25", "p75": "p75", "p90": "p90"}
)

// readProperties reads the columns that have one value per forecast.
func (r *forecastReader) readProperties() {
	units := readTexts(r.records, "unit", func(text string) oapi.Unit { return getSoleItem(notation.ResolveUnit(text), oapi.Unit(text)) })
	currencies := readTexts(r.records, "currency", func(text string) string { return getSoleItem(notation.ResolveCurrency(text), text) })
	notes := readTexts(r.records, "analyst_note", func(text string) string { return text })
	horizonLists := readTexts(r.records, "horizons", func(text string) string { return text })
	lastPrices := r.readNumbers(r.records.selectCells("last_price"), false)
	lastPriceDates := r.readDates(r.records.selectCells("last_price_date"))

	for _, group := range r.groups {
		r.requireProperties(group, "unit", "currency", "last_price")
		input := &group.input
		input.Unit = dereference(selectProperty(r, group, "unit", "unit", units))
		input.Currency = dereference(selectProperty(r, group, "currency", "currency", currencies))
		input.LastPrice = dereference(selectProperty(r, group, "lastPrice", "last_price", lastPrices))
		input.LastPriceDate = selectProperty(r, group, "lastPriceDate", "last_price_date", lastPriceDates)
		input.AnalystNote = selectProperty(r, group, "analystNote", "analyst_note", notes)
		for _, text := range splitList(dereference(selectProperty(r, group, "horizons", "horizons", horizonLists)), ",;|/ ") {
			weeks, err := strconv.Atoi(text)
			if err != nil {
				r.problems.Add(r.sources[group.field+".horizons"], `is not a list of weeks such as "4 12 26"`)
			}
			input.Horizons = append(input.Horizons, weeks)
		}
		r.checkPriceLabels(group)
	}
}

func (r *forecastReader) requireProperties(group *forecastGroup, columnNames ...string) {
	for _, name := range columnNames {
		hasValue := func(index int) bool { return !notation.IsMissing(r.records.getText(r.records.rows[index], name)) }
		if !slices.ContainsFunc(group.rowIndexes, hasValue) {
			r.problems.Add(r.records.locateCell(r.records.rows[group.rowIndexes[0]], name), "needs a value")
		}
	}
}

// selectProperty returns the first value in the rows of group, or nil. It reports
// the rows that have another value.
func selectProperty[Value comparable](r *forecastReader, group *forecastGroup, property, columnName string, values []*Value) *Value {
	var selected *Value
	field := group.field + "." + property
	for _, index := range group.rowIndexes {
		if values[index] == nil {
			continue
		}
		location := r.records.locateCell(r.records.rows[index], columnName)
		if selected == nil {
			selected, r.sources[field] = values[index], location
		} else if *values[index] != *selected {
			r.problems.Add(location, "differs from row %d of the same forecast", r.sources[field].Row)
		}
	}
	return selected
}

// checkPriceLabels refuses a price such as "$215" in a forecast in EUR.
func (r *forecastReader) checkPriceLabels(group *forecastGroup) {
	for _, index := range group.rowIndexes {
		for _, name := range append([]string{"last_price"}, quantileNames...) {
			location := r.records.locateCell(r.records.rows[index], name)
			number, _ := notation.ParseNumber(location.Value)
			if stated := parsePriceLabel(number.Label, location).findContradiction(group.input.Currency, group.input.Unit); stated != "" {
				r.problems.Add(location, "%q contradicts the forecast's unit %s/%s", stated, group.input.Currency, group.input.Unit)
			}
		}
	}
}

func (r *forecastReader) readPaths() {
	dates := r.readDates(r.records.selectCells("date"))
	quantiles := map[string][]*float64{}
	for _, name := range quantileNames {
		quantiles[name] = r.readNumbers(r.records.selectCells(name), false)
	}
	for _, group := range r.groups {
		input := &group.input
		for pointIndex, rowIndex := range group.rowIndexes {
			date, row := dereference(dates[rowIndex]), r.records.rows[rowIndex]
			getQuantile := func(name string) float64 { return dereference(quantiles[name][rowIndex]) }
			input.Path = append(input.Path, oapi.PathPoint{Date: date, P50: getQuantile("p50")})
			input.Bands = append(input.Bands, oapi.BandPoint{
				Date: date, P10: getQuantile("p10"), P25: getQuantile("p25"), P75: getQuantile("p75"), P90: getQuantile("p90"),
			})
			r.records.mapFields(r.sources, fmt.Sprintf("%s.path[%d]", group.field, pointIndex), row, pathColumnsByProperty)
			r.records.mapFields(r.sources, fmt.Sprintf("%s.bands[%d]", group.field, pointIndex), row, bandColumnsByProperty)
		}
		if input.Horizons == nil {
			input.Horizons = selectDefaultHorizons(*input)
		}
	}
}

// selectDefaultHorizons returns the default horizons that the path reaches. The
// first is always included, so that the server reports a path that is too short.
func selectDefaultHorizons(input oapi.ForecastInput) []int {
	forecast := analysis.Forecast{
		AsOfDate: calendar.DateOf(input.AsOf),
		Points:   mapSlice(input.Path, func(point oapi.PathPoint) analysis.Point { return analysis.Point{Date: point.Date} }),
	}
	return filterSlice(defaultHorizonWeeks, func(weeks int) bool {
		_, found := forecast.FindPointAtWeeks(weeks)
		return found || weeks == defaultHorizonWeeks[0]
	})
}

// readTexts returns one converted value per row, which is nil for a missing value.
func readTexts[Value any](records *recordTable, columnName string, convert func(string) Value) []*Value {
	return mapSlice(records.selectCells(columnName).cells, func(cell table.Cell) *Value {
		if notation.IsMissing(cell.Text) {
			return nil
		}
		return new(convert(cell.Text))
	})
}
