package table

import (
	"encoding/csv"
	"errors"
	"io"
	"regexp"
	"strings"

	"sheaf/server/internal/importer/problem"
)

const (
	// delimiters is in order of preference. The comma is last because it also
	// occurs inside numbers.
	delimiters               = "\t;|,"
	delimiterSampleByteCount = 64 << 10
)

var (
	delimiterDirectivePattern = regexp.MustCompile(`(?i)^"?sep=([\t;|,])"?[\t;|, ]*\n`)
	// markupPattern matches the web pages and XML that some sites serve as ".xls".
	markupPattern = regexp.MustCompile(`(?i)^\s*<(?:!doctype|\?xml|html|head|meta|table)`)
)

func readCSV(location problem.Location, text string) (*Sheet, error) {
	if markupPattern.MatchString(text) {
		return nil, problem.New(location, "is HTML or XML; open it in Excel and save it as .xlsx or CSV")
	}
	sheet := &Sheet{Location: location}
	if directive := delimiterDirectivePattern.FindStringSubmatch(text); directive != nil {
		// The empty line keeps the line numbers.
		sheet.Delimiter, text = rune(directive[1][0]), "\n"+text[len(directive[0]):]
	} else {
		sheet.Delimiter = detectDelimiter(text)
	}
	return sheet, sheet.parseCSV(text)
}

// detectDelimiter returns the delimiter that yields the most dates and numbers.
// Counting the characters instead would mistake decimal commas for delimiters.
func detectDelimiter(text string) rune {
	sampleText := text[:min(len(text), delimiterSampleByteCount)]
	bestDelimiter, bestValueCount := ',', -1
	for _, delimiter := range delimiters {
		if !strings.ContainsRune(sampleText, delimiter) {
			continue
		}
		valueCount := 0
		for line := range strings.SplitSeq(sampleText, "\n") {
			for _, cell := range newTextCells(splitLine(line, delimiter)) {
				if cell.IsNumber() || cell.IsDate() {
					valueCount++
				}
			}
		}
		if valueCount > bestValueCount {
			bestDelimiter, bestValueCount = delimiter, valueCount
		}
	}
	return bestDelimiter
}

// parseCSV does not set LazyQuotes, with which one stray quote would join all
// following rows into one field.
func (s *Sheet) parseCSV(text string) error {
	reader := newCSVReader(text, s.Delimiter)
	cellCount := 0
	for {
		startOffset := reader.InputOffset()
		fields, err := reader.Read()
		if errors.Is(err, io.EOF) {
			return nil
		}
		var row Row
		if parseError, isMalformed := errors.AsType[*csv.ParseError](err); isMalformed {
			row.Number = parseError.StartLine
			if parseError.Line != parseError.StartLine {
				return problem.New(s.LocateRow(row), "has an opening quotation mark without a closing one")
			}
			fields = splitLine(strings.Trim(text[startOffset:reader.InputOffset()], "\n"), s.Delimiter)
		} else {
			row.Number, _ = reader.FieldPos(0)
		}

		cellCount += len(fields)
		if err := s.checkCellCount(cellCount); err != nil {
			return err
		}
		row.Cells = newTextCells(fields)
		s.appendRow(row)
	}
}

// splitLine splits one line, keeping quotes that do not enclose a field as text.
func splitLine(line string, delimiter rune) []string {
	fields := strings.Split(line, string(delimiter))
	if !strings.Contains(line, `"`) {
		return fields
	}
	if _, err := newCSVReader(line, delimiter).Read(); errors.Is(err, csv.ErrQuote) {
		return fields
	}
	reader := newCSVReader(line, delimiter)
	reader.LazyQuotes = true
	// With LazyQuotes, a line that is not empty cannot fail.
	fields, _ = reader.Read()
	return fields
}

func newCSVReader(text string, delimiter rune) *csv.Reader {
	reader := csv.NewReader(strings.NewReader(text))
	reader.Comma = delimiter
	reader.FieldsPerRecord = -1
	reader.ReuseRecord = true
	// TrimLeadingSpace would drop the empty fields of a tab-separated row.
	reader.TrimLeadingSpace = delimiter != '\t'
	return reader
}
