// Package table reads CSV files and xlsx workbooks into rows of cells.
package table

import (
	"bytes"
	"slices"
	"strconv"
	"strings"
	"unicode"

	"github.com/xuri/excelize/v2"
	"golang.org/x/text/unicode/norm"

	"sheaf/server/internal/importer/inputfile"
	"sheaf/server/internal/importer/notation"
	"sheaf/server/internal/importer/problem"
)

// maxCellCount bounds the memory of a sheet. Empty cells before a filled one count.
const maxCellCount = 10_000_000

var (
	zipSignature = []byte("PK\x03\x04")
	// oleSignature starts an .xls file and an encrypted .xlsx file.
	oleSignature = []byte("\xD0\xCF\x11\xE0")
)

// Cell is the content of a cell, trimmed and in Unicode NFC. A
// workbook's date cell is ISO 8601 text.
type Cell struct {
	Text string
	// IsNumeric marks a workbook's number cell, whose Text is a Go float literal.
	IsNumeric bool
}

func newTextCells(texts []string) []Cell {
	cells := make([]Cell, len(texts))
	for index, text := range texts {
		cells[index].Text = strings.TrimFunc(norm.NFC.String(text), func(character rune) bool {
			return unicode.IsSpace(character) || character == '\u200B' || character == '\uFEFF'
		})
	}
	return cells
}

// ParseNumber returns the cell's number, and whether it holds one.
func (c Cell) ParseNumber() (notation.Number, bool) {
	if !c.IsNumeric {
		return notation.ParseNumber(c.Text)
	}
	value, err := strconv.ParseFloat(c.Text, 64)
	return notation.NewNumber(value), err == nil
}

// IsNumber reports whether the cell holds a number. It ignores undecodable
// characters, so that a column with an undecodable currency sign is still found.
func (c Cell) IsNumber() bool {
	c.Text = strings.ReplaceAll(strings.ToValidUTF8(c.Text, ""), "\uFFFD", "")
	_, isNumber := c.ParseNumber()
	return isNumber
}

// IsDate reports whether the cell holds a date.
func (c Cell) IsDate() bool {
	_, isDate := notation.ParseDate(c.Text)
	return isDate
}

// HasText reports whether the cell is not empty.
func (c Cell) HasText() bool { return c.Text != "" }

// Row is a row with at least one cell that is not empty.
type Row struct {
	// Number is the row number in a workbook, or the line number in a CSV file.
	Number int
	Cells  []Cell
	// sourceIndexes holds the file's column index of each cell after SelectColumns.
	sourceIndexes []int
}

// GetCell returns the cell at columnIndex, which is empty outside of the row.
func (r Row) GetCell(columnIndex int) Cell {
	if columnIndex < 0 || columnIndex >= len(r.Cells) {
		return Cell{}
	}
	return r.Cells[columnIndex]
}

// SetCell stores cell at columnIndex, extending the row if necessary.
func (r *Row) SetCell(columnIndex int, cell Cell) {
	r.Cells = append(r.Cells, make([]Cell, max(columnIndex+1-len(r.Cells), 0))...)
	r.Cells[columnIndex] = cell
}

// SelectColumns returns a row of the cells at columnIndexes, whose locations
// still refer to the file.
func (r Row) SelectColumns(columnIndexes []int) Row {
	selected := Row{Number: r.Number, sourceIndexes: columnIndexes}
	for _, columnIndex := range columnIndexes {
		selected.Cells = append(selected.Cells, r.GetCell(columnIndex))
	}
	return selected
}

// Sheet is a worksheet, or the content of a CSV file.
type Sheet struct {
	// Location holds the file and, for a workbook, the sheet name.
	Location problem.Location
	Rows     []Row
	// Delimiter is 0 for a workbook.
	Delimiter rune
	// sourceRowNumbers holds the row number of each column of a transposed sheet.
	sourceRowNumbers []int
}

// ReadSheets returns the sheet named sheetName or, if that is empty, all visible
// sheets. The content determines the format; the file extension is ignored.
func ReadSheets(path, sheetName, encodingName string) ([]*Sheet, error) {
	content, err := inputfile.Read(path)
	if err != nil {
		return nil, err
	}
	location := problem.Location{File: path}
	switch {
	case bytes.HasPrefix(content, zipSignature):
		return readWorkbook(location, content, sheetName)
	case bytes.HasPrefix(content, oleSignature):
		return nil, problem.New(location, "is an Excel 97-2003 (.xls) or password-protected workbook; save it as .xlsx without a password, or as CSV")
	case sheetName != "":
		return nil, problem.New(location, "is not an xlsx workbook, so it has no sheet %q", sheetName)
	}
	text, err := inputfile.Decode(path, content, encodingName)
	if err != nil {
		return nil, err
	}
	sheet, err := readCSV(location, text)
	return []*Sheet{sheet}, err
}

func (s *Sheet) appendRow(row Row) {
	if slices.ContainsFunc(row.Cells, Cell.HasText) {
		s.Rows = append(s.Rows, row)
	}
}

// CountColumns returns the length of the longest of rows.
func CountColumns(rows []Row) int {
	columnCount := 0
	for _, row := range rows {
		columnCount = max(columnCount, len(row.Cells))
	}
	return columnCount
}

// Transpose returns a copy with rows and columns exchanged, whose locations
// still refer to the file.
func (s *Sheet) Transpose() (*Sheet, error) {
	columnCount := CountColumns(s.Rows)
	if err := s.checkCellCount(columnCount * len(s.Rows)); err != nil {
		return nil, err
	}
	transposed := &Sheet{Location: s.Location}
	for _, row := range s.Rows {
		transposed.sourceRowNumbers = append(transposed.sourceRowNumbers, row.Number)
	}
	for columnIndex := range columnCount {
		cells := make([]Cell, len(s.Rows))
		for rowIndex, row := range s.Rows {
			cells[rowIndex] = row.GetCell(columnIndex)
		}
		transposed.appendRow(Row{Number: columnIndex + 1, Cells: cells})
	}
	return transposed, nil
}

// FormatColumn returns the letter of a column or, if the sheet is transposed,
// its row number in the file.
func (s *Sheet) FormatColumn(columnIndex int) string {
	if s.sourceRowNumbers != nil {
		return strconv.Itoa(s.sourceRowNumbers[columnIndex])
	}
	return formatColumnLetter(columnIndex + 1)
}

// LocateCell returns the location of a cell in the file.
func (s *Sheet) LocateCell(row Row, columnIndex int, header string) problem.Location {
	rowNumber, columnNumber := row.Number, columnIndex+1
	if s.sourceRowNumbers != nil {
		rowNumber, columnNumber = s.sourceRowNumbers[columnIndex], row.Number
	} else if columnIndex < len(row.sourceIndexes) {
		columnNumber = row.sourceIndexes[columnIndex] + 1
	}
	location := s.Location
	location.Row, location.Column = rowNumber, formatColumnLetter(columnNumber)
	location.Header, location.Value = header, row.GetCell(columnIndex).Text
	return location
}

// LocateRow returns the location of a row of a sheet that is not transposed.
func (s *Sheet) LocateRow(row Row) problem.Location {
	location := s.Location
	location.Row = row.Number
	return location
}

func (s *Sheet) checkCellCount(cellCount int) error {
	if cellCount > maxCellCount {
		return problem.New(s.Location, "has more than %d cells; remove the unused columns", maxCellCount)
	}
	return nil
}

// formatColumnLetter returns the number itself beyond Excel's last column.
func formatColumnLetter(columnNumber int) string {
	letter, err := excelize.ColumnNumberToName(columnNumber)
	if err != nil {
		return strconv.Itoa(columnNumber)
	}
	return letter
}
