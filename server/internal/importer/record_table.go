package importer

import (
	"maps"
	"slices"
	"strconv"
	"strings"

	"sheaf/server/internal/importer/inputfile"
	"sheaf/server/internal/importer/notation"
	"sheaf/server/internal/importer/problem"
	"sheaf/server/internal/importer/table"
)

// maxTitleRowCount bounds the search for the header of a record table.
const maxTitleRowCount = 100

// recordField is a column of a file format.
type recordField struct {
	name string
	// aliases are other headers, in the form that toBaseName returns.
	aliases    []string
	isRequired bool
}

// recordFormat describes a table whose columns are identified by their headers.
type recordFormat struct {
	// sheetFlag is the flag that selects the table's sheet.
	sheetFlag string
	// fields starts with the field that every record fills.
	fields []recordField
}

// recordTable is a sheet in a recordFormat.
type recordTable struct {
	sheet         *table.Sheet
	header        table.Row
	rows          []table.Row
	columnsByName map[string]column
	// ignoredHeaders belong to no field.
	ignoredHeaders []string
}

// headerMatch is the row of a sheet that names the most required fields.
type headerMatch struct {
	sheet        *table.Sheet
	rowIndex     int
	missingNames []string
}

// findFieldName returns "" if header names no field.
func (f recordFormat) findFieldName(header string) string {
	name := toBaseName(header)
	for _, field := range f.fields {
		if name == normalizeName(field.name) || slices.Contains(field.aliases, name) {
			return field.name
		}
	}
	return ""
}

// matchHeaders returns the match of each sheet that has rows, best first.
func (f recordFormat) matchHeaders(sheets []*table.Sheet) []headerMatch {
	compareMatches := func(a, b headerMatch) int { return len(a.missingNames) - len(b.missingNames) }
	var bestMatches []headerMatch
	for _, sheet := range sheets {
		var matches []headerMatch
		for rowIndex, row := range sheet.Rows[:min(len(sheet.Rows), maxTitleRowCount)] {
			names := mapSlice(row.Cells, func(cell table.Cell) string { return f.findFieldName(cell.Text) })
			missing := filterSlice(f.fields, func(field recordField) bool { return field.isRequired && !slices.Contains(names, field.name) })
			matches = append(matches, headerMatch{sheet, rowIndex, mapSlice(missing, func(field recordField) string { return field.name })})
		}
		if len(matches) > 0 {
			bestMatches = append(bestMatches, slices.MinFunc(matches, compareMatches))
		}
	}
	slices.SortStableFunc(bestMatches, compareMatches)
	return bestMatches
}

func (m headerMatch) isComplete() bool { return len(m.missingNames) == 0 }

// findTable returns the table of the only sheet that has all required columns.
func (f recordFormat) findTable(sheets []*table.Sheet) (*recordTable, error) {
	location := problem.Location{File: sheets[0].Location.File}
	matches := f.matchHeaders(sheets)
	if len(matches) == 0 {
		return nil, problem.New(location, "is empty")
	}
	if complete := filterSlice(matches, headerMatch.isComplete); len(complete) > 1 {
		names := mapSlice(complete, func(match headerMatch) string { return strconv.Quote(match.sheet.Location.Sheet) })
		return nil, problem.New(location, "several sheets have the required columns; pass %s with one of: %s", f.sheetFlag, formatChoices(names))
	}
	return f.buildTable(matches[0])
}

func (f recordFormat) buildTable(match headerMatch) (*recordTable, error) {
	sheet, header := match.sheet, match.sheet.Rows[match.rowIndex]
	columns := buildColumns(sheet, []table.Row{header})
	if !match.isComplete() {
		return nil, problem.New(sheet.LocateRow(header), "the header lacks %s; its columns are: %s",
			strings.Join(match.missingNames, ", "), formatChoices(columns))
	}

	t := &recordTable{sheet: sheet, header: header, columnsByName: map[string]column{}}
	for _, c := range columns {
		name := f.findFieldName(c.getText(header))
		if other, isDuplicate := t.columnsByName[name]; isDuplicate {
			return nil, problem.New(sheet.LocateRow(header), "columns %s and %s could both be %s; rename or remove one", other, c, name)
		} else if name != "" {
			t.columnsByName[name] = c
		} else {
			t.ignoredHeaders = append(t.ignoredHeaders, c.headers...)
		}
	}

	keyColumn := t.columnsByName[f.fields[0].name]
	t.rows = filterSlice(sheet.Rows[match.rowIndex+1:], func(row table.Row) bool {
		index, key := findAnnotationIndex(row), keyColumn.getText(row)
		isAnnotation := index == keyColumn.index || (index >= 0 && key == "")
		return !isAnnotation && key != keyColumn.getText(header)
	})
	if len(t.rows) == 0 {
		return nil, problem.New(sheet.Location, "has no rows below its header")
	}
	return t, nil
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
