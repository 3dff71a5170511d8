package importer

import (
	"regexp"
	"slices"

	"sheaf/server/internal/importer/notation"
	"sheaf/server/internal/importer/table"
)

var yearPattern = regexp.MustCompile(`^(?:19|20)\d\d$`)

// datePartIndexes holds the columns of a date that is split. day is -1 for months.
type datePartIndexes struct{ year, month, day int }

// joinDateParts rewrites the month column of a sheet with separate year and month
// columns as whole dates. An empty year repeats the one above. It reports whether
// the sheet has such columns.
func joinDateParts(sheet *table.Sheet) bool {
	indexes, found := findDateParts(sheet.Rows)
	if !found {
		return false
	}
	year := ""
	for _, row := range sheet.Rows {
		if cell := row.GetCell(indexes.year); cell.HasText() {
			year = cell.Text
		}
		month := row.GetCell(indexes.month).Text
		if !yearPattern.MatchString(year) || month == "" {
			continue
		}
		switch {
		case summaryPattern.MatchString(month):
			// The label becomes the row's first text, which marks it as a total.
			row.SetCell(indexes.year, table.Cell{})
		case indexes.day >= 0:
			row.Cells[indexes.month] = table.Cell{Text: year + "-" + month + "-" + row.GetCell(indexes.day).Text}
		default:
			row.Cells[indexes.month] = table.Cell{Text: year + "-" + month}
		}
	}
	return true
}

// findDateParts looks for the headers "year" and "month", or for a year that is
// followed by a month name.
func findDateParts(rows []table.Row) (datePartIndexes, bool) {
	for _, row := range rows {
		findHeader := func(pattern *regexp.Regexp) int {
			return slices.IndexFunc(row.Cells, func(cell table.Cell) bool { return pattern.MatchString(normalizeName(cell.Text)) })
		}
		if year, month := findHeader(yearNamePattern), findHeader(monthNamePattern); year >= 0 && month >= 0 {
			return datePartIndexes{year, month, findHeader(dayNamePattern)}, true
		}
		year := slices.IndexFunc(row.Cells, func(cell table.Cell) bool { return yearPattern.MatchString(cell.Text) })
		month := slices.IndexFunc(row.Cells, func(cell table.Cell) bool {
			_, isMonth := notation.ParseMonthName(cell.Text)
			return isMonth
		})
		if year >= 0 && month > year {
			return datePartIndexes{year, month, -1}, true
		}
	}
	return datePartIndexes{}, false
}
