// Package importer converts the files of provider staff into requests of the
// provider API. It refuses what it cannot read with certainty, and leaves the
// rules about content to the server.
package importer

import (
	"fmt"
	"regexp"
	"strings"
	"time"

	"sheaf/server/internal/importer/notation"
	"sheaf/server/internal/importer/problem"
	"sheaf/server/internal/oapi"
)

// Options settle what a file leaves ambiguous. Every field is optional.
type Options struct {
	Sheet            string
	Encoding         string
	DateOrder        notation.DateOrder
	DecimalSeparator notation.DecimalSeparator
	// TimeZone applies to timestamps without a UTC offset.
	TimeZone *time.Location
}

// Batch is the request for a file of forecasts or news.
type Batch struct {
	// Body is JSON. A JSON file does not pass through the generated models, which
	// would turn a missing field into a zero.
	Body   []byte
	Locate Locator
	// IgnoredColumns holds the headers that have no meaning in the file's format.
	IgnoredColumns []string
}

// Locator returns the origin of a request field such as "prices[3].value".
type Locator func(field string) problem.Location

// itemReferencePattern matches another item's field inside a server message.
var itemReferencePattern = regexp.MustCompile(`\b(?:prices|forecasts|items|sections)\[\d+\](?:\.\w+)?`)

// TranslateDetails converts the server's error details to problems of the file.
func (locate Locator) TranslateDetails(details []oapi.ErrorDetail) error {
	var problems problem.List
	for _, detail := range details {
		message := itemReferencePattern.ReplaceAllStringFunc(detail.Message, func(field string) string {
			switch location := locate(field); {
			case location.Row > 0:
				return fmt.Sprintf("row %d", location.Row)
			case location.Line > 0:
				return fmt.Sprintf("line %d", location.Line)
			default:
				return field
			}
		})
		problems.Add(locate(detail.Field), "%s", strings.ReplaceAll(message, "set allowOutliers", "pass --allow-outliers"))
	}
	return problems.Err()
}

// sourceMap holds the origins of request fields.
type sourceMap map[string]problem.Location

// toLocator resolves a field without an entry to its closest parent, and then to the file.
func (m sourceMap) toLocator(path string) Locator {
	return func(field string) problem.Location {
		for end := len(field); end > 0; end = strings.LastIndexAny(field[:end], ".[") {
			if location, found := m[field[:end]]; found {
				return location
			}
		}
		return problem.Location{File: path, Field: field}
	}
}

// NormalizeCommodityCode converts "Milk powder" to "MILK_POWDER".
func NormalizeCommodityCode(text string) string {
	return strings.ToUpper(strings.Join(strings.Fields(strings.ReplaceAll(text, "-", " ")), "_"))
}
