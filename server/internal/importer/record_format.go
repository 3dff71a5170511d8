package importer

import (
	"slices"
	"strconv"
	"strings"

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

	t.rows = filterSlice(sheet.Rows[match.rowIndex+1:], func(row table.Row) bool { return f.isRecord(t, row) })
	if len(t.rows) == 0 {
		return nil, problem.New(sheet.Location, "has no rows below its header")
	}
	return t, nil
}

// isRecord is false for a repeated header, a comment, a footnote and a total. A row
// that fills every required column is a record unless it starts with "#".
func (f recordFormat) isRecord(t *recordTable, row table.Row) bool {
	keyColumn := t.columnsByName[f.fields[0].name]
	key, index := keyColumn.getText(row), findAnnotationIndex(row)
	if index < 0 || (index != keyColumn.index && key != "") {
		return key != keyColumn.getText(t.header)
	}
	isEmpty := func(field recordField) bool { return field.isRequired && t.getText(row, field.name) == "" }
	return !strings.HasPrefix(key, "#") && !slices.ContainsFunc(f.fields, isEmpty)
}
