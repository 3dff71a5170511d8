package importer

import (
	"slices"
	"strings"
	"unicode"

	"sheaf/server/internal/importer/table"
)

// checkHeadings refuses a heading between priceRows that does not occur above
// the first price, because the rows below it may belong to another series.
func (r *priceReader) checkHeadings(priceRows []table.Row) {
	firstIndex := slices.IndexFunc(r.bodyRows, func(row table.Row) bool { return row.GetCell(r.dateColumn.index).IsDate() })
	if firstIndex < 0 || len(priceRows) == 0 {
		return
	}
	isKnown := map[string]bool{}
	for _, row := range slices.Concat(r.titleRows, r.headerRows, r.bodyRows[:firstIndex+1]) {
		for _, cell := range row.Cells {
			isKnown[normalizeName(cell.Text)] = true
		}
	}
	for _, row := range r.annotationRows {
		firstColumn := r.columns[slices.IndexFunc(row.Cells, table.Cell.HasText)]
		isBetweenPrices := r.bodyRows[firstIndex].Number < row.Number && row.Number < priceRows[len(priceRows)-1].Number
		if text := firstColumn.getText(row); !isBetweenPrices || commentPattern.MatchString(text) || summaryPattern.MatchString(text) {
			continue
		}
		for _, c := range []column{r.valueColumn, firstColumn} {
			if r.canNameSeries(row, c) && !isKnown[normalizeName(c.getText(row))] {
				r.problems.Add(c.locateCell(row), "starts a second table or series; save each in its own file, "+
					"or pass --missing-value %q if the row is only a note", c.getText(row))
				break
			}
		}
	}
}

// canNameSeries is false for a margin note and for a period such as "Q1 2026".
func (r *priceReader) canNameSeries(row table.Row, c column) bool {
	cell := row.GetCell(c.index)
	isMarginNote := c.index > max(r.dateColumn.index, r.valueColumn.index)
	isPeriod := cell.IsDate() || isMonthName(cell) || periodNamePattern.MatchString(normalizeName(cell.Text))
	return strings.ContainsFunc(cell.Text, unicode.IsLetter) && !isMarginNote && !isPeriod && !r.isMissingValue(cell.Text)
}
