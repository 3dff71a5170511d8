package importer

import (
	"fmt"
	"slices"
	"strings"

	"sheaf/server/internal/calendar"
	"sheaf/server/internal/importer/notation"
	"sheaf/server/internal/importer/problem"
	"sheaf/server/internal/importer/table"
	"sheaf/server/internal/oapi"
)

// PriceOptions describe the series to read. CommodityCode, Unit and Currency are required.
type PriceOptions struct {
	Options
	CommodityCode string
	Unit          oapi.Unit
	Currency      string
	// KnownCommodityCodes lets a file's own commodity column contradict CommodityCode.
	KnownCommodityCodes []string
	// DateColumn and ValueColumn are headers or column letters.
	DateColumn  string
	ValueColumn string
	// Filters select rows, each in the form COLUMN=VALUE.
	Filters []string
	// MissingValues extend the placeholders of notation.IsMissing.
	MissingValues   []string
	IgnoreFileUnits bool
	AllowOutliers   bool
}

// SkippedRows counts the rows below the header that add no price, apart from empty ones.
type SkippedRows struct {
	MissingValueCount int `json:"missingValueCount"`
	DuplicateCount    int `json:"duplicateCount"`
	FilteredCount     int `json:"filteredCount"`
	// AnnotationCount covers comments, footnotes, totals and repeated headers.
	AnnotationCount int `json:"annotationCount"`
}

// CountAll returns the number of skipped rows.
func (s SkippedRows) CountAll() int {
	return s.MissingValueCount + s.DuplicateCount + s.FilteredCount + s.AnnotationCount
}

// Prices is the request for a price file.
type Prices struct {
	Batch   oapi.PriceBatch
	Locate  Locator
	Skipped SkippedRows
	// Sheet, DateColumn and ValueColumn describe what was read.
	Sheet, DateColumn, ValueColumn string
}

type priceReader struct {
	cellReader
	*priceTable
	priceOptions            PriceOptions
	dateColumn, valueColumn column
	annotationRows          []table.Row
	skipped                 SkippedRows
}

// ReadPrices reads one price series from a CSV file or an xlsx workbook.
func ReadPrices(path string, options PriceOptions) (*Prices, error) {
	sheets, err := table.ReadSheets(path, options.Sheet, options.Encoding)
	if err != nil {
		return nil, err
	}
	reader := priceReader{cellReader: cellReader{options: options.Options}, priceOptions: options}
	if reader.priceTable, err = selectPriceTable(sheets, options); err != nil {
		return nil, err
	}
	if reader.dateColumn, err = reader.chooseDateColumn(options.DateColumn); err != nil {
		return nil, err
	}
	if reader.valueColumn, err = reader.chooseValueColumn(options.ValueColumn, reader.dateColumn); err != nil {
		return nil, err
	}
	filter, err := parseRowFilter(reader.priceTable, options.Filters)
	if err != nil {
		return nil, err
	}
	return reader.readSeries(filter)
}

func (r *priceReader) readSeries(filter rowFilter) (*Prices, error) {
	rows := r.selectPriceRows(filter)
	if err := r.checkSingleSeries(rows, filter); err != nil {
		return nil, err
	}
	if len(rows) > 1 && !slices.ContainsFunc(rows, func(row table.Row) bool { return !isCropYear(row.GetCell(r.dateColumn.index)) }) {
		return nil, problem.New(r.dateColumn.locateCell(rows[0]), cropYearMessage)
	}
	r.checkHeadings(rows)
	valueCells := r.valueColumn.selectCells(rows)
	numbers := r.parseNumbers(valueCells, false)
	if !r.priceOptions.IgnoreFileUnits {
		r.checkFileUnits(rows, numbers)
	}
	points, pointRows := r.buildPoints(rows, r.readPriceDates(rows), r.resolveNumbers(valueCells, numbers))
	if err := r.problems.Err(); err != nil {
		return nil, err
	}
	if len(points) == 0 {
		return nil, problem.New(r.sheet.Location, "column %s has no prices", r.valueColumn)
	}
	options := r.priceOptions
	return &Prices{
		Batch:       oapi.PriceBatch{Unit: options.Unit, Currency: options.Currency, Prices: points, AllowOutliers: &options.AllowOutliers},
		Locate:      r.newLocator(pointRows),
		Skipped:     r.skipped,
		Sheet:       r.sheet.Location.Sheet,
		DateColumn:  r.dateColumn.String(),
		ValueColumn: r.valueColumn.String(),
	}, nil
}

func (r *priceReader) readPriceDates(rows []table.Row) []*calendar.Date {
	source := r.dateColumn.selectCells(rows)
	dates := r.parseDates(source)
	holdsWeeks := weekNamePattern.MatchString(r.dateColumn.name)
	for index, date := range dates {
		if !date.IsValid() && notation.IsMissing(source.cells[index].Text) {
			r.problems.Add(source.locate(index), "the price %q has no date", r.valueColumn.getText(rows[index]))
		} else if holdsWeeks && date.IsMonth {
			r.problems.Add(source.locate(index), "could be a week or a month; write a week as 2026-W05")
		}
	}
	return r.resolveDates(source, dates)
}

// buildPoints returns one point per date, and the row of each point.
func (r *priceReader) buildPoints(rows []table.Row, dates []*calendar.Date, values []*float64) ([]oapi.PricePoint, []table.Row) {
	points, pointRows := make([]oapi.PricePoint, 0, len(rows)), make([]table.Row, 0, len(rows))
	indexByDate := make(map[calendar.Date]int, len(rows))
	for rowIndex, row := range rows {
		date, value := dates[rowIndex], values[rowIndex]
		if date == nil || value == nil {
			continue
		}
		switch index, isDuplicate := indexByDate[*date]; {
		case !isDuplicate:
			indexByDate[*date] = len(points)
			points, pointRows = append(points, oapi.PricePoint{Date: *date, Value: *value}), append(pointRows, row)
		case points[index].Value == *value:
			r.skipped.DuplicateCount++
		default:
			first := r.valueColumn.locateCell(pointRows[index])
			r.problems.Add(r.valueColumn.locateCell(row), "row %d has another price (%s) for the same date %s%s",
				first.Row, first.Value, *date, r.suggestFilter(pointRows[index], row))
		}
	}
	return points, pointRows
}

func (r *priceReader) newLocator(pointRows []table.Row) Locator {
	return func(field string) problem.Location {
		if field == "unit" || field == "currency" {
			return problem.Location{Field: "--" + field}
		}
		var index int
		if _, err := fmt.Sscanf(field, "prices[%d]", &index); err != nil || index >= len(pointRows) {
			return problem.Location{File: r.sheet.Location.File, Field: field}
		}
		if strings.HasSuffix(field, ".date") {
			return r.dateColumn.locateCell(pointRows[index])
		}
		return r.valueColumn.locateCell(pointRows[index])
	}
}
