package importer

import (
	"fmt"
	"regexp"
	"slices"
	"strconv"
	"strings"

	"sheaf/server/internal/importer/notation"
	"sheaf/server/internal/importer/problem"
	"sheaf/server/internal/importer/table"
)

const (
	monthsPerYear   = 12
	cropYearMessage = "is a crop year, not a date; save the table with one row per day, week or month"
)

var cropYearPattern = regexp.MustCompile(`^(\d{4})[-/](\d\d|\d{4})$`)

// isCropYear is true for 2010/11, which is also a notation of November 2010.
func isCropYear(cell table.Cell) bool {
	match := cropYearPattern.FindStringSubmatch(cell.Text)
	if match == nil {
		return false
	}
	startYear, _ := strconv.Atoi(match[1])
	return strings.HasSuffix(strconv.Itoa(startYear+1), match[2])
}

// monthGrid is a table with one row per year and one column per month.
type monthGrid struct{ yearIndex, januaryIndex int }

// unpivotMonthGrid gives each month its own row, if sheet is a monthGrid.
func unpivotMonthGrid(sheet *table.Sheet) error {
	headerIndex := slices.IndexFunc(sheet.Rows[:min(len(sheet.Rows), maxTitleRowCount)], func(row table.Row) bool {
		return len(filterSlice(row.Cells, isMonthName)) == monthsPerYear
	})
	if headerIndex < 0 {
		return nil
	}
	header, bodyRows := sheet.Rows[headerIndex], sheet.Rows[headerIndex+1:]
	firstMonthIndex := slices.IndexFunc(header.Cells, isMonthName)
	for _, row := range bodyRows {
		labels := row.Cells[:min(len(row.Cells), firstMonthIndex)]
		if index := slices.IndexFunc(labels, isCropYear); index >= 0 {
			return problem.New(sheet.LocateCell(row, index, ""), cropYearMessage)
		}
		// Beside a date, the months are series, such as the delivery months of futures.
		if slices.ContainsFunc(labels, table.Cell.IsDate) {
			return nil
		}
		if yearIndex := slices.IndexFunc(labels, isYear); yearIndex >= 0 {
			return monthGrid{yearIndex, firstMonthIndex}.unpivotRows(sheet, headerIndex)
		}
	}
	return nil
}

func (g monthGrid) unpivotRows(sheet *table.Sheet, headerIndex int) error {
	header := sheet.Rows[headerIndex]
	for offset := range monthsPerYear {
		if month, _ := notation.ParseMonthName(header.GetCell(g.januaryIndex + offset).Text); int(month) != offset+1 {
			return problem.New(sheet.LocateRow(header), "the columns do not run from January to December; save the table with one row per month")
		}
	}
	header = g.selectMonth(header, 0)
	header.SetCell(g.januaryIndex, table.Cell{Text: "January to December"})
	rows := append(slices.Clone(sheet.Rows[:headerIndex]), header)
	for _, row := range sheet.Rows[headerIndex+1:] {
		if !slices.ContainsFunc(row.Cells[min(len(row.Cells), g.januaryIndex):], table.Cell.IsNumber) {
			rows = append(rows, row)
			continue
		}
		for offset := range monthsPerYear {
			monthRow := g.selectMonth(row, offset)
			if year := row.GetCell(g.yearIndex); isYear(year) {
				monthRow.SetCell(g.yearIndex, table.Cell{Text: fmt.Sprintf("%s-%02d", getYear(year), offset+1)})
			}
			if slices.ContainsFunc(monthRow.Cells, table.Cell.HasText) {
				rows = append(rows, monthRow)
			}
		}
	}
	sheet.Rows = rows
	return nil
}

// selectMonth returns the labels of row and the cell offset months after January.
func (g monthGrid) selectMonth(row table.Row, offset int) table.Row {
	var columnIndexes []int
	for index := range g.januaryIndex {
		columnIndexes = append(columnIndexes, index)
	}
	return row.SelectColumns(append(columnIndexes, g.januaryIndex+offset))
}
