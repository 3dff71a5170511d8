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

// joinDateParts moves each year into the month column, if the sheet has separate
// columns for them, and reports whether it has. An empty year repeats the one above.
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
		row.SetCell(indexes.year, table.Cell{})
		if summaryPattern.MatchString(month) {
			continue
		}
		date := year + "-" + month
		if indexes.day >= 0 {
			date += "-" + row.GetCell(indexes.day).Text
		}
		row.SetCell(indexes.month, table.Cell{Text: date})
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
