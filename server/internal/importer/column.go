package importer

import (
	"fmt"
	"regexp"
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"

	"sheaf/server/internal/importer/inputfile"
	"sheaf/server/internal/importer/notation"
	"sheaf/server/internal/importer/problem"
	"sheaf/server/internal/importer/table"
)

const maxListedChoiceCount = 40

var bracketedTextPattern = regexp.MustCompile(`(?:\bin )?(?:\([^)]*\)|\[[^\]]*\])`)

// column is a column of a sheet.
type column struct {
	sheet *table.Sheet
	index int
	// headers holds the column's text in each header row, from the top.
	headers []string
	// name is the lowest header that is more than a unit, as toBaseName returns it.
	name string
}

func buildColumns(sheet *table.Sheet, headerRows []table.Row) []column {
	columns := make([]column, table.CountColumns(sheet.Rows))
	for index := range columns {
		current := column{sheet: sheet, index: index}
		for _, row := range headerRows {
			if header := row.GetCell(index).Text; header != "" && !slices.Contains(current.headers, header) {
				current.headers = append(current.headers, header)
				// A hashtag such as "#item+unit" annotates the header above it.
				isTag := current.name != "" && strings.HasPrefix(header, "#")
				if name := toBaseName(header); name != "" && !isTag {
					current.name = name
				}
			}
		}
		columns[index] = current
	}
	return columns
}

func (c column) getText(row table.Row) string { return row.GetCell(c.index).Text }

func (c column) joinHeaders() string { return strings.Join(c.headers, " ") }

func (c column) locateCell(row table.Row) problem.Location {
	return c.sheet.LocateCell(row, c.index, c.joinHeaders())
}

func (c column) selectCells(rows []table.Row) cellRange {
	return cellRange{
		cells:  mapSlice(rows, func(row table.Row) table.Cell { return row.GetCell(c.index) }),
		locate: func(index int) problem.Location { return c.locateCell(rows[index]) },
	}
}

// String returns text such as "G (GOUDA)".
func (c column) String() string {
	if len(c.headers) == 0 {
		return c.sheet.FormatColumn(c.index)
	}
	return fmt.Sprintf("%s (%s)", c.sheet.FormatColumn(c.index), problem.Truncate(c.joinHeaders()))
}

// matchColumns returns the columns that reference names: by a whole header, or
// else by a header without its unit, or else by letter.
func matchColumns(columns []column, reference string) []column {
	name := normalizeName(reference)
	matchers := []func(column) bool{
		func(c column) bool {
			return normalizeName(c.joinHeaders()) == name || slices.Contains(mapSlice(c.headers, normalizeName), name)
		},
		func(c column) bool { return slices.Contains(mapSlice(c.headers, toBaseName), name) },
		func(c column) bool { return strings.EqualFold(c.sheet.FormatColumn(c.index), reference) },
	}
	for _, isMatch := range matchers {
		if matches := filterSlice(columns, isMatch); name != "" && len(matches) > 0 {
			return matches
		}
	}
	return nil
}

// findColumn returns the one column that reference, the value of flag, names.
func findColumn(columns []column, flag, reference string) (column, error) {
	location := columns[0].sheet.Location
	switch matches := matchColumns(columns, reference); len(matches) {
	case 1:
		return matches[0], nil
	case 0:
		similar := preferItems(columns, func(c column) bool { return strings.Contains(normalizeName(c.joinHeaders()), normalizeName(reference)) })
		return column{}, problem.New(location, "has no column %q; pass %s with one of: %s", reference, flag, formatChoices(similar))
	default:
		return column{}, problem.New(location, "has several columns %q; pass %s with the letter of one: %s", reference, flag, formatChoices(matches))
	}
}

func filterColumnsByName(columns []column, pattern *regexp.Regexp) []column {
	return filterSlice(columns, func(c column) bool { return pattern.MatchString(c.name) })
}

// formatChoices lists the first choices, and points out undecodable ones.
func formatChoices[Choice any](choices []Choice) string {
	listed := choices[:min(len(choices), maxListedChoiceCount)]
	text := strings.Join(mapSlice(listed, func(choice Choice) string { return strings.ReplaceAll(fmt.Sprint(choice), "\n", " ") }), ", ")
	if len(listed) < len(choices) {
		text += fmt.Sprintf(" and %d more", len(choices)-len(listed))
	}
	if inputfile.IsUndecodable(text) {
		text += ". One of them " + inputfile.UndecodableMessage
	}
	return text
}

// normalizeName drops letter case, spaces and punctuation: "Last_Price" is "lastprice".
func normalizeName(text string) string {
	return strings.Map(func(character rune) rune {
		if unicode.In(character, unicode.Letter, unicode.Digit, unicode.Sc) || character == '%' {
			return unicode.ToLower(character)
		}
		return -1
	}, norm.NFC.String(text))
}

// toBaseName normalizes a header without its unit: "Price (EUR/t)" is "price".
func toBaseName(header string) string {
	return normalizeName(notation.TrimPriceLabel(bracketedTextPattern.ReplaceAllString(header, "")))
}
