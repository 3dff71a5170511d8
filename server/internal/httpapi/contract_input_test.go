package httpapi_test

import (
	"encoding/json"
	"maps"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sheaf/server/internal/httpapi/apitest"
)

var (
	invalidTexts  = []string{"\x00", "a\x00b", "\xff\xfe", "' OR 1=1 --", strings.Repeat("9", 3000)}
	boundaryTexts = []string{
		"", " ", "%_\\?@name", "🌾\u202e", "0000-01-01", "9999-12-31", "0000-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59",
		"2026-03-01T23:59:60Z", uuid.Nil.String(), "9223372036854775807",
	}
	boundaryNumbers = []any{0, -1, 0.5, 5e-324, 1 << 62, 1.7e308, -1.7e308}
	wrongTypeValues = []any{nil, true, []any{}, map[string]any{}}
)

// listMutations returns copies of a JSON value in each of which one node is
// replaced. Of an array's items, only the first is mutated.
func listMutations(value any) []any {
	mutations := slices.Clone(wrongTypeValues)
	switch typed := value.(type) {
	case string:
		for _, text := range slices.Concat(invalidTexts, boundaryTexts) {
			mutations = append(mutations, text)
		}
	case float64:
		mutations = append(mutations, boundaryNumbers...)
	case []any:
		mutations = append(mutations, slices.Concat(typed, typed))
		for _, item := range listMutations(typed[0]) {
			mutations = append(mutations, append([]any{item}, typed[1:]...))
		}
	case map[string]any:
		for _, key := range slices.Sorted(maps.Keys(typed)) {
			for _, member := range listMutations(typed[key]) {
				object := maps.Clone(typed)
				object[key] = member
				mutations = append(mutations, object)
			}
		}
	}
	return mutations
}

func TestMalformedPathParameterIsNotFoundOnEveryRoute(t *testing.T) {
	t.Parallel()
	for _, request := range newContractFixture(t, apitest.NewServer(t)).requests {
		if request.pathValue == "" {
			continue
		}
		for _, request.pathValue = range invalidTexts {
			assert.Equal(t, http.StatusNotFound, request.sendAs(request.client).Status, "%s with %.40q", request.route, request.pathValue)
		}
	}
}

func TestNoQueryValueCausesServerError(t *testing.T) {
	t.Parallel()
	for _, request := range newContractFixture(t, apitest.NewServer(t)).requests {
		validQuery, texts := request.query, invalidTexts
		if request.route != subscriptionRoute {
			texts = slices.Concat(invalidTexts, boundaryTexts)
		}
		for _, parameter := range request.parameters {
			if parameter.Value.In != openapi3.ParameterInQuery {
				continue
			}
			for _, text := range texts {
				request.query = maps.Clone(validQuery)
				request.query.Set(parameter.Value.Name, text)

				assert.Less(t, request.sendAs(request.client).Status, http.StatusInternalServerError, "%s?%.100s", request.route, request.query.Encode())
			}
		}
	}
}

func TestNoBodyValueCausesServerError(t *testing.T) {
	t.Parallel()
	for _, request := range newContractFixture(t, apitest.NewServer(t)).requests {
		if request.body == nil {
			continue
		}
		validJSON, err := json.Marshal(request.body)
		require.NoError(t, err)
		var validBody any
		require.NoError(t, json.Unmarshal(validJSON, &validBody))

		for _, request.body = range listMutations(validBody) {
			assert.Less(t, request.sendAs(request.client).Status, http.StatusInternalServerError, "%s with %.60v", request.route, request.body)
		}
	}
}

func TestUnparsableBodyIsInvalidRequestOnEveryRoute(t *testing.T) {
	t.Parallel()
	for _, request := range newContractFixture(t, apitest.NewServer(t)).requests {
		if request.body == nil {
			continue
		}
		for _, request.body = range []any{"", "{", "\x00", "\xff", strings.Repeat("[", 20_000)} {
			assert.Equal(t, http.StatusBadRequest, request.sendAs(request.client).Status, "%s with %.20q", request.route, request.body)
		}
	}
}
