package main

import (
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"strconv"
	"strings"
	"text/tabwriter"
	"time"
	"unicode"

	"sheaf/server/internal/importer"
	"sheaf/server/internal/importer/problem"
	"sheaf/server/internal/oapi"
	"sheaf/server/internal/providerclient"
)

// printer writes results to output, and errors and prompts to errorOutput.
type printer struct {
	output, errorOutput io.Writer
	isJSON              bool
	isDryRun            bool
}

// errorReport is the JSON form of an error.
type errorReport struct {
	Message string   `json:"message"`
	Hints   []string `json:"hints,omitempty"`
	*problem.List
}

// idReport is the JSON result of a command whose route returns no body.
type idReport struct {
	ID oapi.ID `json:"id"`
}

// printResult prints result with --json, and text otherwise.
func (p *printer) printResult(result any, text string) error {
	if p.isJSON {
		return writeJSON(p.output, result)
	}
	if p.isDryRun {
		text = "Dry run: nothing was stored. The result would be:\n" + text
	}
	_, err := fmt.Fprintln(p.output, text)
	return err
}

func (p *printer) printError(err error) {
	message := err.Error()
	if apiError, ok := errors.AsType[*providerclient.APIError](err); ok && apiError.Code == oapi.ErrorCodeUnauthenticated {
		message = "the server does not accept " + apiKeyVariable + ": " + message
	}
	hints := findHints(message)
	if p.isJSON {
		problems, _ := errors.AsType[*problem.List](err)
		// A failure to write to errorOutput cannot be reported.
		_ = writeJSON(p.errorOutput, errorReport{message, hints, problems})
		return
	}
	for line := range strings.SplitSeq(message, "\n") {
		fmt.Fprintln(p.errorOutput, "sheafctl:", replaceControlCharacters(line))
	}
	for _, hint := range hints {
		fmt.Fprintln(p.errorOutput, "hint:", hint)
	}
}

func (p *printer) printIgnoredColumns(batch *importer.Batch) {
	if len(batch.IgnoredColumns) > 0 && !p.isJSON {
		fmt.Fprintf(p.errorOutput, "sheafctl: ignoring the columns %q\n", batch.IgnoredColumns)
	}
}

// locateError converts the details of an API error to locations in the input file.
func locateError(err error, locate importer.Locator) error {
	if apiError, ok := errors.AsType[*providerclient.APIError](err); ok && len(apiError.Details) > 0 {
		return locate.TranslateDetails(apiError.Details)
	}
	return err
}

func writeJSON(writer io.Writer, value any) error {
	encoder := json.NewEncoder(writer)
	encoder.SetIndent("", "  ")
	encoder.SetEscapeHTML(false)
	return encoder.Encode(value)
}

// formatTable returns one aligned row per item below header.
func formatTable[Item any](header []string, items []Item, formatRow func(Item) []string) string {
	if len(items) == 0 {
		return "None."
	}
	rows := [][]string{header}
	for _, item := range items {
		rows = append(rows, formatRow(item))
	}
	return alignRows(rows)
}

func alignRows(rows [][]string) string {
	var text strings.Builder
	writer := tabwriter.NewWriter(&text, 0, 0, 2, ' ', 0)
	for _, row := range rows {
		cells := make([]string, len(row))
		for index, cell := range row {
			cells[index] = escapeCell(cell)
		}
		fmt.Fprintln(writer, strings.Join(cells, "\t"))
	}
	writer.Flush()
	return strings.TrimSuffix(text.String(), "\n")
}

// escapeCell keeps text from acting as a formula in a spreadsheet, or as a
// control sequence in a terminal.
func escapeCell(text string) string {
	text = strings.TrimSpace(replaceControlCharacters(text))
	if strings.IndexAny(text, "=+-@") == 0 {
		return "'" + text
	}
	return text
}

func replaceControlCharacters(text string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsControl(character) {
			return ' '
		}
		return character
	}, text)
}

func formatNumber(value float64) string { return strconv.FormatFloat(value, 'f', -1, 64) }

func formatTimestamp(timestamp time.Time) string {
	return timestamp.UTC().Format("2006-01-02 15:04 MST")
}
