package importer

import (
	"errors"
	"fmt"
	"slices"
	"time"

	"sheaf/server/internal/importer/notation"
	"sheaf/server/internal/importer/problem"
	"sheaf/server/internal/importer/table"
	"sheaf/server/internal/oapi"
)

var (
	commodityField = recordField{name: "commodity", aliases: []string{"commoditycode"}, isRequired: true}
	asOfField      = recordField{name: "as_of", aliases: []string{"asofdate"}}

	forecastFormat = recordFormat{sheetFlag: "--sheet", fields: []recordField{
		commodityField,
		asOfField,
		{name: "unit", aliases: []string{"einheit"}, isRequired: true},
		{name: "currency", aliases: []string{"währung"}, isRequired: true},
		{name: "last_price", isRequired: true},
		{name: "last_price_date"},
		{name: "date", aliases: []string{"targetdate", "datum"}, isRequired: true},
		{name: "p10", isRequired: true},
		{name: "p25", isRequired: true},
		{name: "p50", aliases: []string{"median"}, isRequired: true},
		{name: "p75", isRequired: true},
		{name: "p90", isRequired: true},
		{name: "horizons"},
		{name: "analyst_note"},
	}}
)

// ForecastOptions describe a forecast file. Only Encoding and AllowOutliers apply to JSON.
type ForecastOptions struct {
	Options
	// AsOf is a date or a timestamp, for a table without the column as_of.
	AsOf string
	// DriversPath defaults to the forecasts' own workbook.
	DriversPath   string
	DriversSheet  string
	OmitDrivers   bool
	AllowOutliers bool
}

// forecastGroup is the rows of one commodity and as-of time.
type forecastGroup struct {
	// field is the forecast's name in the server's error details.
	field      string
	rowIndexes []int
	input      oapi.ForecastInput
}

type forecastKey struct {
	commodityCode string
	asOfUnix      int64
}

type forecastReader struct {
	cellReader
	records     *recordTable
	groups      []*forecastGroup
	groupsByKey map[forecastKey]*forecastGroup
	sources     sourceMap
}

// ReadForecasts reads forecasts from a .json file, or from a table with one row
// per commodity and date and a table of drivers.
func ReadForecasts(path string, options ForecastOptions) (*Batch, error) {
	if isJSONFile(path) {
		return readJSONForecasts(path, options)
	}
	sheets, err := table.ReadSheets(path, options.Sheet, options.Encoding)
	if err != nil {
		return nil, err
	}
	records, err := forecastFormat.findTable(sheets)
	if err != nil {
		return nil, err
	}
	driverRecords, err := findDriverTable(records.sheet, options)
	if err != nil {
		return nil, err
	}

	reader := forecastReader{
		cellReader: cellReader{options: options.Options}, records: records,
		groupsByKey: map[forecastKey]*forecastGroup{}, sources: sourceMap{},
	}
	records.checkRows(&reader.problems, slices.Concat([]string{"commodity", "date"}, quantileNames)...)
	isGrouped := reader.groupRows(reader.readAsOfTimes(options.AsOf))
	reader.readProperties()
	reader.readPaths()
	if isGrouped {
		reader.readDrivers(driverRecords)
	}
	if err := reader.problems.Err(); err != nil {
		return nil, err
	}
	batch := oapi.ForecastBatch{
		Forecasts:     mapSlice(reader.groups, func(group *forecastGroup) oapi.ForecastInput { return group.input }),
		AllowOutliers: &options.AllowOutliers,
	}
	return newBatch(path, batch, reader.sources, slices.Concat(records.ignoredHeaders, driverRecords.ignoredHeaders))
}

func readJSONForecasts(path string, options ForecastOptions) (*Batch, error) {
	if options.AsOf != "" || options.DriversPath != "" || options.OmitDrivers {
		return nil, errors.New("--as-of, --drivers and --no-drivers apply to tables; a JSON file holds its own asOf and drivers")
	}
	overrides := map[string]any{}
	if options.AllowOutliers {
		overrides["allowOutliers"] = true
	}
	return readJSONBatch(path, options.Encoding, "forecasts", overrides)
}

// readAsOfTimes returns the as-of time of each row. An empty cell repeats the time
// of the commodity's previous row, or else takes flagValue. The current time is
// never a default, because a repeat would then publish a new forecast.
func (r *forecastReader) readAsOfTimes(flagValue string) []*time.Time {
	flagTime := r.readTimestamps(cellRange{
		cells:  []table.Cell{{Text: flagValue}},
		locate: func(int) problem.Location { return problem.Location{Field: "--as-of", Value: flagValue} },
	})[0]
	times := r.readTimestamps(r.records.selectCells("as_of"))
	previousByCode := map[string]*time.Time{}
	for index, row := range r.records.rows {
		code, text := getCommodityCode(r.records, row), r.records.getText(row, "as_of")
		previous, hasPrevious := previousByCode[code]
		switch {
		case text == "" && hasPrevious:
			times[index] = previous
		case text == "" && !notation.IsMissing(flagValue):
			times[index] = flagTime
		case notation.IsMissing(text):
			r.problems.Add(r.records.locateCell(row, "as_of"), "needs the date of the forecast; fill the column as_of, or pass --as-of")
		case times[index] != nil && flagTime != nil && !times[index].Equal(*flagTime):
			r.problems.Add(r.records.locateCell(row, "as_of"), "differs from --as-of %s", flagValue)
		}
		previousByCode[code] = times[index]
	}
	return times
}

// groupRows reports whether every row belongs to a forecast.
func (r *forecastReader) groupRows(asOfTimes []*time.Time) bool {
	for index, row := range r.records.rows {
		code, asOf := getCommodityCode(r.records, row), asOfTimes[index]
		if asOf == nil {
			continue
		}
		key := forecastKey{code, asOf.Unix()}
		group := r.groupsByKey[key]
		if group == nil {
			group = &forecastGroup{
				field: fmt.Sprintf("forecasts[%d]", len(r.groups)),
				input: oapi.ForecastInput{CommodityCode: code, AsOf: *asOf, Drivers: []oapi.Driver{}},
			}
			r.groups, r.groupsByKey[key] = append(r.groups, group), group
			r.records.mapFields(r.sources, group.field, row, map[string]string{"commodityCode": "commodity", "asOf": "as_of"})
		}
		group.rowIndexes = append(group.rowIndexes, index)
	}
	return !slices.Contains(asOfTimes, nil)
}

func getCommodityCode(records *recordTable, row table.Row) string {
	return NormalizeCommodityCode(records.getText(row, commodityField.name))
}
