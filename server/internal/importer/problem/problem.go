// Package problem describes the faults of an input file by their location.
package problem

import (
	"cmp"
	"fmt"
	"slices"
	"strings"
)

const (
	// MaxCount bounds the number of problems that one error lists.
	MaxCount           = 50
	maxQuotedRuneCount = 60
)

// Location identifies a part of a file. Fields that do not apply are zero.
type Location struct {
	File  string `json:"file,omitempty"`
	Sheet string `json:"sheet,omitempty"`
	// Row is set for a table and Line for other text. Both start at 1.
	Row  int `json:"row,omitempty"`
	Line int `json:"line,omitempty"`
	// Column is the letter that a spreadsheet shows.
	Column string `json:"column,omitempty"`
	Header string `json:"header,omitempty"`
	// Field is a JSON path or a flag.
	Field string `json:"field,omitempty"`
	Value string `json:"value,omitempty"`
}

// String returns text such as `prices.csv, row 4, column B (Price), value "x"`.
func (l Location) String() string {
	var parts []string
	addPart := func(isSet bool, format string, value any) {
		if isSet {
			parts = append(parts, fmt.Sprintf(format, value))
		}
	}
	column := l.Column
	if l.Header != "" {
		column += " (" + Truncate(l.Header) + ")"
	}
	addPart(l.File != "", "%s", l.File)
	addPart(l.Sheet != "", "sheet %q", l.Sheet)
	addPart(l.Row > 0, "row %d", l.Row)
	addPart(l.Line > 0, "line %d", l.Line)
	addPart(l.Column != "", "column %s", column)
	addPart(l.Field != "", "%s", l.Field)
	addPart(l.Value != "", "value %q", Truncate(l.Value))
	return strings.Join(parts, ", ")
}

// Truncate returns text as one line that is short enough for a message.
func Truncate(text string) string {
	runes := []rune(strings.Join(strings.Fields(text), " "))
	if len(runes) > maxQuotedRuneCount {
		return string(runes[:maxQuotedRuneCount]) + "..."
	}
	return string(runes)
}

// Problem is one fault. Its message names the cause and, if there is one, the fix.
type Problem struct {
	Location
	Message string `json:"message"`
}

// List collects problems and is the error that reports them. The zero value is empty.
type List struct {
	Problems     []Problem `json:"problems,omitempty"`
	OmittedCount int       `json:"omittedCount,omitempty"`
}

// New returns an error with one problem.
func New(location Location, format string, args ...any) error {
	var list List
	list.Add(location, format, args...)
	return &list
}

// Add records a problem once. Beyond MaxCount, problems are only counted.
func (l *List) Add(location Location, format string, args ...any) {
	if len(l.Problems) == MaxCount {
		l.OmittedCount++
		return
	}
	if problem := (Problem{location, fmt.Sprintf(format, args...)}); !slices.Contains(l.Problems, problem) {
		l.Problems = append(l.Problems, problem)
	}
}

// Err returns the list in file order, or nil if it is empty.
func (l *List) Err() error {
	if len(l.Problems) == 0 {
		return nil
	}
	slices.SortStableFunc(l.Problems, func(a, b Problem) int {
		return cmp.Or(cmp.Compare(a.File, b.File), cmp.Compare(a.Sheet, b.Sheet), a.Row-b.Row, a.Line-b.Line)
	})
	return l
}

// Error returns one line per problem.
func (l *List) Error() string {
	var lines []string
	for _, problem := range l.Problems {
		lines = append(lines, problem.String()+": "+problem.Message)
	}
	if l.OmittedCount > 0 {
		lines = append(lines, fmt.Sprintf("and %d more", l.OmittedCount))
	}
	return strings.Join(lines, "\n")
}
