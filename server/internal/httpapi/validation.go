package httpapi

import (
	"bytes"
	"encoding/json"
	"errors"
	"io"
	"net/http"
	"net/url"
	"slices"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"sheaf/server/internal/apperror"
	"sheaf/server/internal/oapi"
)

// maxMultiErrorBodyBytes is the body size above which validation stops at the
// first error. kin-openapi would otherwise hold one error per value in memory.
const maxMultiErrorBodyBytes = 512 << 10

var uuidFormat = openapi3.WithStringFormatValidator("uuid", openapi3.NewCallbackValidator(uuid.Validate))

// validatedBody lets the generated server bind the value that was validated
// instead of decoding the body a second time.
type validatedBody struct {
	io.ReadCloser
	value any
}

func (b validatedBody) ValidatedValue() any { return b.value }

// validateRequest checks the path, the query and a JSON body against the contract.
func validateRequest(c *gin.Context) error {
	operation := getOperation(c)
	if err := validatePath(c, operation.parameters); err != nil {
		return err
	}
	if err := validateQuery(c.Request, operation); err != nil {
		return err
	}
	if operation.bodySchema == nil {
		return nil
	}
	return validateBody(c.Request, operation.bodySchema)
}

func validatePath(c *gin.Context, parameters openapi3.Parameters) error {
	for _, segment := range c.Params {
		schema := parameters.GetByInAndName(openapi3.ParameterInPath, segment.Key).Schema.Value
		if schema.VisitJSON(segment.Value, uuidFormat) != nil {
			return apperror.NotFound(segment.Key + " " + formatValue(segment.Value))
		}
	}
	return nil
}

// validateQuery also removes the empty values that the contract allows: they
// mean absent. A bare "?dryRun" is therefore an error, not a real write.
func validateQuery(request *http.Request, operation *operation) error {
	query, err := url.ParseQuery(request.URL.RawQuery)
	if err != nil {
		return apperror.New(oapi.ErrorCodeInvalidRequest, "the query string cannot be parsed: %v", err)
	}
	var violations contractViolations
	if operation.isProviderWrite {
		// Ignoring a misspelled or unsupported dryRun would perform the write.
		violations.addUnknownParameters(query, operation.parameters)
	}
	input := &openapi3filter.RequestValidationInput{Request: request, QueryParams: query}
	for _, reference := range operation.parameters {
		parameter := reference.Value
		if parameter.In != openapi3.ParameterInQuery {
			continue
		}
		value := query.Get(parameter.Name)
		if valueCount := len(query[parameter.Name]); valueCount > 1 {
			violations.addMalformedField(parameter.Name, "must occur once, got %d values", valueCount)
		} else if value == "" && parameter.AllowEmptyValue {
			query.Del(parameter.Name)
		} else if err := openapi3filter.ValidateParameter(request.Context(), input, parameter); err != nil {
			violations.addParameterError(parameter, value, err)
		} else {
			violations.addInvalidText([]string{parameter.Name}, value)
		}
	}
	request.URL.RawQuery = query.Encode()
	return violations.toError()
}

func validateBody(request *http.Request, schema *openapi3.Schema) error {
	data, err := io.ReadAll(request.Body)
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return err
	}
	if err != nil {
		return apperror.New(oapi.ErrorCodeInvalidRequest, "the request body is incomplete")
	}
	if !utf8.Valid(data) {
		return apperror.New(oapi.ErrorCodeInvalidRequest, "the request body is not valid UTF-8")
	}
	var value any
	if err := json.Unmarshal(data, &value); err != nil {
		return newJSONError(err)
	}
	deleteOptionalNulls(schema, value)

	options := []openapi3.SchemaValidationOption{uuidFormat}
	if len(data) <= maxMultiErrorBodyBytes {
		options = append(options, openapi3.MultiErrors())
	}
	var violations contractViolations
	if err := schema.VisitJSON(value, options...); err != nil {
		violations.addSchemaErrors(err)
	} else if bytes.Contains(data, []byte(`\u0000`)) {
		violations.addInvalidText(nil, value)
	}
	request.Body = validatedBody{ReadCloser: io.NopCloser(bytes.NewReader(data)), value: value}
	return violations.toError()
}

// deleteOptionalNulls makes an optional member that is null equivalent to an
// absent one, since many serializers write null for an unset field.
func deleteOptionalNulls(schema *openapi3.Schema, value any) {
	if items, isArray := value.([]any); isArray && schema.Items != nil {
		for _, item := range items {
			deleteOptionalNulls(schema.Items.Value, item)
		}
	}
	if members, isObject := value.(map[string]any); isObject {
		for name, property := range schema.Properties {
			if members[name] != nil {
				deleteOptionalNulls(property.Value, members[name])
			} else if !slices.Contains(schema.Required, name) {
				delete(members, name)
			}
		}
	}
}

func newJSONError(err error) error {
	if syntaxError, ok := errors.AsType[*json.SyntaxError](err); ok {
		return apperror.New(oapi.ErrorCodeInvalidRequest, "the request body is not valid JSON at byte offset %d", syntaxError.Offset)
	}
	return apperror.New(oapi.ErrorCodeInvalidRequest, "the request body contains a number outside the range of a double")
}
