package importer

import (
	"regexp"
	"slices"

	"sheaf/server/internal/importer/notation"
	"sheaf/server/internal/importer/table"
)

var (
	// yearPattern allows a footnote mark and the dot leader of a printed table.
	yearPattern      = regexp.MustCompile(`^((?:19|20)\d\d)(?: \d\))?[* .…]*$`)
	monthCodePattern = regexp.MustCompile(`^M(?:0[1-9]|1[0-2])$`)
)

func isYear(cell table.Cell) bool { return yearPattern.MatchString(cell.Text) }

// getYear returns the digits of a cell for which isYear is true.
func getYear(cell table.Cell) string { return yearPattern.ReplaceAllString(cell.Text, "$1") }

func isMonthName(cell table.Cell) bool {
	_, isName := notation.ParseMonthName(cell.Text)
	return isName
}

// dateParts holds the columns of a date that is split. The period is a month or
// an ISO week. dayIndex is -1 if there is no day.
type dateParts struct {
	yearIndex, periodIndex, dayIndex int
	isWeekly                         bool
}

// joinDateParts moves each year into the period column, if the sheet has separate
// columns for them, and reports whether it has. An empty year repeats the one above.
func joinDateParts(sheet *table.Sheet) bool {
	parts, found := findDateParts(sheet.Rows)
	if !found {
		return false
	}
	var year table.Cell
	for _, row := range sheet.Rows {
		if cell := row.GetCell(parts.yearIndex); cell.HasText() {
			year = cell
		}
		period := row.GetCell(parts.periodIndex)
		if !isYear(year) || !period.HasText() {
			continue
		}
		row.SetCell(parts.yearIndex, table.Cell{})
		if !summaryPattern.MatchString(period.Text) {
			row.SetCell(parts.periodIndex, table.Cell{Text: parts.formatDate(getYear(year), row)})
		}
	}
	return true
}

func (p dateParts) formatDate(year string, row table.Row) string {
	switch period := row.GetCell(p.periodIndex); {
	case p.isWeekly && period.IsNumber():
		return year + "-W" + period.Text
	case p.dayIndex >= 0:
		return year + "-" + period.Text + "-" + row.GetCell(p.dayIndex).Text
	default:
		return year + "-" + period.Text
	}
}

// findDateParts looks for the header "year" beside "month" or "week", or for a
// year that is followed by a month such as "Jan" or "M01".
func findDateParts(rows []table.Row) (dateParts, bool) {
	for _, row := range rows {
		findHeader := func(pattern *regexp.Regexp) int {
			return slices.IndexFunc(row.Cells, func(cell table.Cell) bool { return pattern.MatchString(normalizeName(cell.Text)) })
		}
		if yearIndex := findHeader(yearNamePattern); yearIndex >= 0 {
			if monthIndex := findHeader(monthNamePattern); monthIndex >= 0 {
				return dateParts{yearIndex: yearIndex, periodIndex: monthIndex, dayIndex: findHeader(dayNamePattern)}, true
			}
			if weekIndex := findHeader(weekNamePattern); weekIndex >= 0 {
				return dateParts{yearIndex: yearIndex, periodIndex: weekIndex, dayIndex: -1, isWeekly: true}, true
			}
		}
		yearIndex := slices.IndexFunc(row.Cells, isYear)
		monthIndex := slices.IndexFunc(row.Cells, func(cell table.Cell) bool { return isMonthName(cell) || monthCodePattern.MatchString(cell.Text) })
		if yearIndex >= 0 && monthIndex > yearIndex {
			return dateParts{yearIndex: yearIndex, periodIndex: monthIndex, dayIndex: -1}, true
		}
	}
	return dateParts{}, false
}
