package httpapi

import (
	"cmp"
	"errors"
	"fmt"
	"maps"
	"net/url"
	"slices"
	"strconv"
	"strings"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"

	"sheaf/server/internal/apperror"
	"sheaf/server/internal/oapi"
)

const maxQuotedRuneCount = 60

var (
	// structuralKeywords are the schema keywords whose violation is 400, not 422.
	structuralKeywords = []string{"type", "nullable", "format", "required"}
	// secretFields are the body fields whose values are never quoted.
	secretFields = []string{"password", "code", "refreshToken"}

	descriptionByFormat = map[string]string{
		"date":      "a date in the format YYYY-MM-DD",
		"date-time": "an RFC 3339 timestamp with a UTC offset",
		"uuid":      "a UUID",
	}
)

// contractViolations translates the errors of kin-openapi to error details.
type contractViolations struct {
	apperror.Violations
	isMalformed bool
}

func (v *contractViolations) toError() error {
	if v.isMalformed {
		return v.ErrWithCode(oapi.ErrorCodeInvalidRequest)
	}
	return v.Err()
}

func (v *contractViolations) addSchemaErrors(err error) {
	if nestedErrors, ok := errors.AsType[openapi3.MultiError](err); ok {
		for _, nestedError := range nestedErrors {
			v.addSchemaErrors(nestedError)
		}
	} else if schemaError, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		v.addSchemaError(formatFieldPath(schemaError.JSONPointer()), schemaError)
	} else {
		v.Add("body", "does not match the API contract")
	}
}

func (v *contractViolations) addSchemaError(field string, schemaError *openapi3.SchemaError) {
	keyword := schemaError.SchemaField
	_, isString := schemaError.Value.(string)
	// kin-openapi checks enum before type, and every enum of the contract is a string.
	if slices.Contains(structuralKeywords, keyword) || (keyword == "enum" && !isString) {
		v.isMalformed = true
	}
	reason := schemaError.Reason
	if description, ok := descriptionByFormat[schemaError.Schema.Format]; ok {
		reason = "value must be " + description
	}
	switch {
	case keyword == "required":
		v.Add(field, "is required")
	case schemaError.Value == nil:
		v.Add(field, "must not be null")
	case slices.Contains(secretFields, field):
		v.Add(field, "%s", reason)
	default:
		v.Add(field, "%s, got %s", reason, formatValue(schemaError.Value))
	}
}

func (v *contractViolations) addParameterError(parameter *openapi3.Parameter, value string, err error) {
	if value == "" {
		v.addMalformedField(parameter.Name, "requires a value")
	} else if schemaError, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		v.addSchemaError(parameter.Name, schemaError)
	} else {
		v.addMalformedField(parameter.Name, "value must be of type %s, got %s", parameter.Schema.Value.Type.Slice()[0], formatValue(value))
	}
}

func (v *contractViolations) addUnknownParameters(query url.Values, parameters openapi3.Parameters) {
	for _, name := range slices.Sorted(maps.Keys(query)) {
		if parameters.GetByInAndName(openapi3.ParameterInQuery, name) == nil {
			v.addMalformedField(name, "is not a parameter of this route")
		}
	}
}

func (v *contractViolations) addMalformedField(field, format string, args ...any) {
	v.isMalformed = true
	v.Add(field, format, args...)
}

// addInvalidText reports each string in value that PostgreSQL cannot store.
func (v *contractViolations) addInvalidText(path []string, value any) {
	switch typed := value.(type) {
	case string:
		if strings.ContainsRune(typed, 0) || !utf8.ValidString(typed) {
			v.Add(formatFieldPath(path), "must be valid UTF-8 without NUL characters")
		}
	case []any:
		for index, item := range typed {
			v.addInvalidText(append(path, strconv.Itoa(index)), item)
		}
	case map[string]any:
		for _, key := range slices.Sorted(maps.Keys(typed)) {
			v.addInvalidText(append(path, key), typed[key])
		}
	}
}

// formatFieldPath formats JSON pointer segments as "forecasts[0].horizons[1]".
func formatFieldPath(segments []string) string {
	var path strings.Builder
	for _, segment := range segments {
		if _, err := strconv.Atoi(segment); err == nil {
			path.WriteString("[" + segment + "]")
		} else {
			path.WriteString("." + segment)
		}
	}
	return cmp.Or(strings.TrimPrefix(path.String(), "."), "body")
}

// formatValue describes a JSON value in a bounded length.
func formatValue(value any) string {
	switch typed := value.(type) {
	case string:
		if runeCount := utf8.RuneCountInString(typed); runeCount > maxQuotedRuneCount {
			return fmt.Sprintf("a string of %d characters", runeCount)
		}
		return strconv.Quote(typed)
	case []any:
		return fmt.Sprintf("an array of %d items", len(typed))
	case map[string]any:
		return "an object"
	default:
		return fmt.Sprint(typed)
	}
}
