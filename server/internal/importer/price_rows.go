package importer

import (
	"slices"

	"sheaf/server/internal/importer/notation"
	"sheaf/server/internal/importer/table"
)

const extraFieldsFormat = "has more fields than the header; put quotation marks around a value that contains %q, or give each column a header"

// selectPriceRows returns the rows that are meant to hold a price, valid or not,
// and counts the others as skipped.
func (r *priceReader) selectPriceRows(filter rowFilter) []table.Row {
	rows := make([]table.Row, 0, len(r.bodyRows))
	for _, row := range r.bodyRows {
		switch {
		case r.isAnnotation(row):
			r.annotationRows = append(r.annotationRows, row)
			r.skipped.AnnotationCount++
		case !filter.matches(row):
			r.skipped.FilteredCount++
		case r.hasShiftedValue(row):
			r.problems.Add(r.sheet.LocateRow(row), extraFieldsFormat, r.sheet.Delimiter)
		case r.isMissingValue(r.valueColumn.getText(row)) && row.GetCell(r.dateColumn.index).IsDate():
			r.skipped.MissingValueCount++
		default:
			rows = append(rows, row)
		}
	}
	return rows
}

func (r *priceReader) isMissingValue(text string) bool {
	return notation.IsMissing(text) || containsFold(r.priceOptions.MissingValues, text)
}

// isAnnotation is false for a row with a number and no known label, because that
// may be a price with a mistyped date.
func (r *priceReader) isAnnotation(row table.Row) bool {
	dateCell := row.GetCell(r.dateColumn.index)
	if dateShapePattern.MatchString(dateCell.Text) || dateCell.IsDate() {
		return false
	}
	if summaryPattern.MatchString(dateCell.Text) && !slices.ContainsFunc(row.Cells, table.Cell.IsDate) {
		return true
	}
	if index := findAnnotationIndex(row); index >= 0 && (index == r.dateColumn.index || !dateCell.HasText()) {
		return true
	}
	// A date in another column shows a row whose cells have moved.
	hasDateAndNumber := slices.ContainsFunc(row.Cells, table.Cell.IsDate) && slices.ContainsFunc(row.Cells, table.Cell.IsNumber)
	return !hasDateAndNumber && !row.GetCell(r.valueColumn.index).IsNumber()
}

// hasShiftedValue reports whether an unquoted delimiter has split the price of a
// CSV row, as in 2026-01-05,72,01, or has moved it to the next column.
func (r *priceReader) hasShiftedValue(row table.Row) bool {
	headerCount := table.CountColumns(r.headerRows[max(len(r.headerRows)-1, 0):])
	if r.sheet.Delimiter == 0 || r.valueColumn.index >= headerCount || len(row.Cells) <= headerCount {
		return false
	}
	nextCell := row.GetCell(r.valueColumn.index + 1)
	joinedCell := table.Cell{Text: r.valueColumn.getText(row) + string(r.sheet.Delimiter) + nextCell.Text}
	isSplit := r.sheet.Delimiter == ',' && joinedCell.IsNumber()
	return nextCell.IsNumber() && (isSplit || slices.ContainsFunc(row.Cells[headerCount:], table.Cell.HasText))
}
