package importer

import (
	"maps"
	"slices"

	"sheaf/server/internal/importer/inputfile"
	"sheaf/server/internal/importer/notation"
	"sheaf/server/internal/importer/problem"
	"sheaf/server/internal/importer/table"
)

// recordTable is a sheet in a recordFormat.
type recordTable struct {
	sheet         *table.Sheet
	header        table.Row
	rows          []table.Row
	columnsByName map[string]column
	// ignoredHeaders belong to no field.
	ignoredHeaders []string
}

// checkRows reports rows with extra fields, undecodable cells, and missing values
// in the columns requiredNames.
func (t *recordTable) checkRows(problems *problem.List, requiredNames ...string) {
	columns := slices.SortedFunc(maps.Values(t.columnsByName), func(a, b column) int { return a.index - b.index })
	for _, row := range t.rows {
		extraCells := row.Cells[min(len(row.Cells), len(t.header.Cells)):]
		if t.sheet.Delimiter != 0 && slices.ContainsFunc(extraCells, table.Cell.HasText) {
			problems.Add(t.sheet.LocateRow(row), extraFieldsFormat, t.sheet.Delimiter)
		}
		for _, c := range columns {
			if inputfile.IsUndecodable(c.getText(row)) {
				problems.Add(c.locateCell(row), inputfile.UndecodableMessage)
			}
		}
		for _, name := range requiredNames {
			if notation.IsMissing(t.getText(row, name)) {
				problems.Add(t.locateCell(row, name), "needs a value")
			}
		}
	}
}

// getText returns "" if the table lacks the column.
func (t *recordTable) getText(row table.Row, name string) string {
	if c, found := t.columnsByName[name]; found {
		return c.getText(row)
	}
	return ""
}

// locateCell returns the location of row if the table lacks the column.
func (t *recordTable) locateCell(row table.Row, name string) problem.Location {
	if c, found := t.columnsByName[name]; found {
		return c.locateCell(row)
	}
	return t.sheet.LocateRow(row)
}

// selectCells returns empty cells if the table lacks the column.
func (t *recordTable) selectCells(name string) cellRange {
	if c, found := t.columnsByName[name]; found {
		return c.selectCells(t.rows)
	}
	return cellRange{cells: make([]table.Cell, len(t.rows))}
}

// mapFields records row as the origin of field, and its cells as the origins of
// the field's properties.
func (t *recordTable) mapFields(sources sourceMap, field string, row table.Row, namesByProperty map[string]string) {
	sources[field] = t.sheet.LocateRow(row)
	for property, name := range namesByProperty {
		sources[field+"."+property] = t.locateCell(row, name)
	}
}
