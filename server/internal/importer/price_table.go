package importer

import (
	"regexp"
	"slices"
	"strconv"

	"sheaf/server/internal/importer/inputfile"
	"sheaf/server/internal/importer/notation"
	"sheaf/server/internal/importer/problem"
	"sheaf/server/internal/importer/table"
)

const maxHeaderRowCount = 5

var (
	// dateShapePattern matches text that starts like a day or a month, valid or not.
	dateShapePattern = regexp.MustCompile(`^(?:\d{1,4}[-/.]\S{1,9}[-/.]\d{1,5}|\d{4}[-/mM][01]?\d|\d{1,2}[/.]\d{4})\b`)
	// numberShapePattern matches a price in an unsupported notation, such as 545'2.
	numberShapePattern = regexp.MustCompile(`^\d[-\d'.,/ ]*$`)
)

// priceTable is a sheet that is divided into titles, header and body.
type priceTable struct {
	sheet      *table.Sheet
	titleRows  []table.Row
	headerRows []table.Row
	bodyRows   []table.Row
	columns    []column
	profile    sheetProfile
}

// sheetProfile counts the cells of each column by type, in the data rows: those
// with both a date and a number.
type sheetProfile struct {
	dataRowCount             int
	dateCounts, numberCounts []int
}

// selectPriceTable returns the table of the only sheet that holds prices.
func selectPriceTable(sheets []*table.Sheet, options PriceOptions) (*priceTable, error) {
	var tables []*priceTable
	for _, sheet := range sheets {
		found, err := findPriceTable(sheet, options.DateColumn)
		if err != nil {
			return nil, err
		}
		if found != nil {
			tables = append(tables, found)
		}
	}
	tables = preferItems(tables, func(t *priceTable) bool { return t.profile.dataRowCount > 0 })
	tables = preferItems(tables, func(t *priceTable) bool { return len(matchColumns(t.columns, options.ValueColumn)) > 0 })

	location := problem.Location{File: sheets[0].Location.File}
	switch len(tables) {
	case 1:
		return tables[0], nil
	case 0:
		if len(sheets) == 1 {
			location = sheets[0].Location
		}
		return nil, problem.New(location, "has no row with both a date, such as 2026-12-31, and a number%s", suggestTextFix(sheets[0]))
	default:
		names := mapSlice(tables, func(t *priceTable) string { return strconv.Quote(t.sheet.Location.Sheet) })
		return nil, problem.New(location, "several sheets could hold the prices; pass --sheet with one of: %s", formatChoices(names))
	}
}

// suggestTextFix names the likely reason why a text file has no data row, or returns "".
func suggestTextFix(sheet *table.Sheet) string {
	isUndecodable := func(row table.Row) bool {
		return slices.ContainsFunc(row.Cells, func(cell table.Cell) bool { return inputfile.IsUndecodable(cell.Text) })
	}
	switch {
	case sheet.Delimiter == 0:
		return ""
	case slices.ContainsFunc(sheet.Rows, isUndecodable):
		return "; it " + inputfile.UndecodableMessage
	case table.CountColumns(sheet.Rows) == 1:
		return ", separated by a comma, a semicolon or a tab"
	default:
		return ""
	}
}

// findPriceTable returns nil if sheet has neither a data row nor a date header.
func findPriceTable(sheet *table.Sheet, dateHeader string) (*priceTable, error) {
	if err := unpivotMonthGrid(sheet); err != nil {
		return nil, err
	}
	profile := profileSheet(sheet)
	if profile.dataRowCount == 0 && joinDateParts(sheet) {
		profile = profileSheet(sheet)
	}
	if profile.dataRowCount > 0 {
		return splitAboveData(sheet, profile), nil
	}

	if slices.ContainsFunc(sheet.Rows, func(row table.Row) bool { return len(filterSlice(row.Cells, table.Cell.IsDate)) > 1 }) {
		transposed, err := sheet.Transpose()
		if err != nil {
			return nil, err
		}
		if transposedProfile := profileSheet(transposed); transposedProfile.dataRowCount > 0 {
			return splitAboveData(transposed, transposedProfile), nil
		}
	}

	// With a header, each unreadable cell can be reported.
	headerIndex := slices.IndexFunc(sheet.Rows, func(row table.Row) bool {
		return slices.ContainsFunc(row.Cells, func(cell table.Cell) bool {
			name := normalizeName(cell.Text)
			return dateNamePattern.MatchString(name) || (name != "" && name == normalizeName(dateHeader))
		})
	})
	if headerIndex < 0 {
		return nil, nil
	}
	return newPriceTable(sheet, profile, headerIndex, headerIndex+1), nil
}

func profileSheet(sheet *table.Sheet) sheetProfile {
	columnCount := table.CountColumns(sheet.Rows)
	profile := sheetProfile{dateCounts: make([]int, columnCount), numberCounts: make([]int, columnCount)}
	var counters []*int
	for _, row := range sheet.Rows {
		counters = counters[:0]
		hasDate, hasNumber := false, false
		for index, cell := range row.Cells {
			switch isNumber := cell.IsNumber(); {
			// After a date, 4.2015 is a price and not April 2015.
			case (!isNumber || !hasDate) && cell.IsDate():
				counters, hasDate = append(counters, &profile.dateCounts[index]), true
			case isNumber:
				counters, hasNumber = append(counters, &profile.numberCounts[index]), true
			case numberShapePattern.MatchString(cell.Text):
				counters = append(counters, &profile.numberCounts[index])
			}
		}
		if hasDate && hasNumber {
			profile.dataRowCount++
			for _, counter := range counters {
				*counter++
			}
		}
	}
	return profile
}

// splitAboveData takes the nearest header rows above the first data row as the
// header. Without any, all rows are the body.
func splitAboveData(sheet *table.Sheet, profile sheetProfile) *priceTable {
	rows := sheet.Rows
	dateIndex := slices.Index(profile.dateCounts, slices.Max(profile.dateCounts))
	bodyStart := slices.IndexFunc(rows, func(row table.Row) bool {
		return row.GetCell(dateIndex).IsDate() && slices.ContainsFunc(row.Cells, table.Cell.IsNumber)
	})
	for bodyStart > 0 && !profile.isHeaderRow(rows[bodyStart-1], dateIndex) {
		bodyStart--
	}
	headerStart := max(bodyStart-1, 0)
	for headerStart > 0 && bodyStart-headerStart < maxHeaderRowCount &&
		rows[headerStart-1].Number == rows[headerStart].Number-1 && profile.isHeaderRow(rows[headerStart-1], dateIndex) {
		headerStart--
	}
	return newPriceTable(sheet, profile, headerStart, bodyStart)
}

// isHeaderRow reports whether row names the date column, or has mostly text in
// the columns that hold numbers.
func (p sheetProfile) isHeaderRow(row table.Row, dateIndex int) bool {
	dateCell := row.GetCell(dateIndex)
	if dateNamePattern.MatchString(toBaseName(dateCell.Text)) {
		return true
	}
	if dateCell.IsDate() || dateShapePattern.MatchString(dateCell.Text) || notePattern.MatchString(dateCell.Text) {
		return false
	}
	textCount, numberCount := 0, 0
	for index, cell := range row.Cells {
		if p.numberCounts[index] == 0 || notation.IsMissing(cell.Text) {
			continue
		}
		if cell.IsNumber() {
			numberCount++
		} else {
			textCount++
		}
	}
	return textCount > numberCount
}

func newPriceTable(sheet *table.Sheet, profile sheetProfile, headerStart, bodyStart int) *priceTable {
	headerRows := sheet.Rows[headerStart:bodyStart]
	return &priceTable{
		sheet:      sheet,
		titleRows:  sheet.Rows[:headerStart],
		headerRows: headerRows,
		bodyRows:   sheet.Rows[bodyStart:],
		columns:    buildColumns(sheet, headerRows),
		profile:    profile,
	}
}
