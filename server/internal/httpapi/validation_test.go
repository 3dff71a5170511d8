package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sheaf/server/internal/apperror"
	"sheaf/server/internal/httpapi/apitest"
	"sheaf/server/internal/oapi"
)

func formatPriceBatchJSON(prices string) string {
	return `{"unit": "t", "currency": "EUR", "prices": [` + prices + `]}`
}

func requireInvalidRequest(response *apitest.Response) oapi.Error {
	return response.RequireError(http.StatusBadRequest, oapi.ErrorCodeInvalidRequest)
}

func TestMalformedBodyIsInvalidRequest(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for _, testCase := range []struct{ body, expectedMessage string }{
		{``, "the request body is not valid JSON at byte offset 0"},
		{`{"unit": t}`, "the request body is not valid JSON at byte offset 11"},
		{`{} {}`, "the request body is not valid JSON at byte offset 4"},
		{"\"\xff\"", "the request body is not valid UTF-8"},
		{`1e999`, "the request body contains a number outside the range of a double"},
		{`null`, "body: must not be null"},
		{`[]`, "body: value must be an object, got an array of 0 items"},
		{`{"unit": "t", "prices": []}`, "currency: is required"},
		{`{"unit": 1, "currency": "EUR", "prices": []}`, "unit: value is not one of the allowed values"},
		{formatPriceBatchJSON(`{"date": "2026-03-02", "value": null}`), "prices[0].value: must not be null"},
		{formatPriceBatchJSON(`{"date": "2026-03-02", "value": "1"}`), `prices[0].value: value must be a number, got "1"`},
		{formatPriceBatchJSON(`{"date": "2026-02-30", "value": 1}`), `prices[0].date: value must be a date in the format YYYY-MM-DD, got "2026-02-30"`},
	} {
		assert.Contains(t, requireInvalidRequest(server.Provider.Post(wheatPricesPath, testCase.body)).Message, testCase.expectedMessage)
	}
}

func TestValueRuleViolationsNameEveryFieldAndValue(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	response := server.Provider.Post("/provider/forecasts", `{"forecasts": [{
		"commodityCode": "WHEAT", "unit": "tonne", "currency": "eur", "asOf": "2026-03-30T08:00:00Z", "lastPrice": 200,
		"horizons": [4, 105], "path": [], "bands": [], "drivers": [], "analystNote": "`+strings.Repeat("a", 4001)+`"}]}`)

	assert.Equal(t, "number must be at most 104, got 105", response.RequireInvalidField("forecasts[0].horizons[1]"))
	assert.Contains(t, response.RequireInvalidField("forecasts[0].unit"), `got "tonne"`)
	assert.Contains(t, response.RequireInvalidField("forecasts[0].currency"), `got "eur"`)
	assert.Equal(t, "maximum string length is 4000, got a string of 4001 characters", response.RequireInvalidField("forecasts[0].analystNote"))
}

func TestViolationDoesNotQuotePassword(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	tooShort := postResetConfirmation(server, "client@example.com", "12345678", "7654321")
	wrongType := server.Anonymous.Post("/auth/login", `{"email": "client@example.com", "password": 7654321}`)

	assert.Equal(t, "minimum string length is 8", tooShort.RequireInvalidField("password"))
	assert.Equal(t, "password: value must be a string", requireInvalidRequest(wrongType).Message)
}

func TestErrorDetailsAreBounded(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for invalidItemCount, expectedDetailCount := range map[int]int{1_000: apperror.MaxDetailCount, 300_000: 1} {
		response := server.Provider.Post(wheatPricesPath, formatPriceBatchJSON(strings.Repeat("1,", invalidItemCount)+"1"))

		assert.Len(t, *requireInvalidRequest(response).Details, expectedDetailCount)
	}
}

func TestNULCharacterInBodyIsRefusedWithItsField(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	input := newUserInput()
	input.Entitlements = []string{"WHEAT", "CORN\x00"}

	assert.Contains(t, server.Provider.Post(usersPath, input).RequireInvalidField("entitlements[1]"), "NUL")
}

func TestEscapedBackslashIsNotMistakenForNULCharacter(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	user := server.UpdateUser(server.CreateUser(), oapi.UserPatch{Company: new(`\u0000`)})

	assert.Equal(t, `\u0000`, user.Company)
}

func TestMemberNameInOtherCaseDoesNotBypassValidation(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.CreateUser()

	response := server.Provider.Patch(formatUserPath(user.ID), `{"COMPANY": "`+strings.Repeat("a", 201)+`"}`)

	assert.Equal(t, user, apitest.Decode[oapi.User](response))
}

func TestIntegerMayHaveZeroFraction(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	response := server.Provider.Put("/provider/commodities/BARLEY",
		`{"name": "Barley", "unit": "t", "currency": "EUR", "category": "grains", "benchmark": "Feed barley", "priceDecimals": 2.0}`)

	assert.Equal(t, 2, apitest.Decode[oapi.Commodity](response).PriceDecimals)
}

func TestNullOptionalFieldsMeanAbsent(t *testing.T) {
	t.Parallel()
	f := newMarketFixture(t)

	f.Provider.Post(providerForecastsPath, `{"allowOutliers": null, "forecasts": [{
		"commodityCode": "WHEAT", "unit": "t", "currency": "EUR", "asOf": "2026-03-27T08:00:00Z", "lastPrice": 200,
		"lastPriceDate": null, "history": null, "analystNote": null, "horizons": [4],
		"path": [{"date": "2026-04-24", "p50": 200}],
		"bands": [{"date": "2026-04-24", "p10": 180, "p25": 190, "p75": 215, "p90": 230}],
		"drivers": [{"name": "Stocks", "direction": "up", "contribution": 0.2, "elasticity": null, "halfLifeWeeks": null}]
	}]}`).RequireStatus(http.StatusOK)

	assert.Equal(t, []oapi.Driver{{Name: "Stocks", Direction: oapi.DirectionUp, Contribution: 0.2}}, f.getLatestForecast().Drivers)
}

func TestNullInPatchKeepsStoredValue(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.CreateUser("WHEAT")

	response := server.Provider.Patch(formatUserPath(user.ID), `{"entitlements": null, "company": null}`)

	assert.Equal(t, user, apitest.Decode[oapi.User](response))
}

func TestUnsupportedDryRunDoesNotErase(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.SignInNewUser("WHEAT")

	response := server.Provider.Delete(formatUserPath(client.User.ID) + "?dryRun=true")

	assert.Equal(t, "dryRun: is not a parameter of this route", requireInvalidRequest(response).Message)
	client.Get("/me").RequireStatus(http.StatusOK)
}

func TestMisspelledDryRunDoesNotPublish(t *testing.T) {
	t.Parallel()
	f := newMarketFixture(t)

	requireInvalidRequest(f.Provider.Post(wheatPricesPath+"?dryrun=true", formatPriceBatchJSON(`{"date": "2026-03-02", "value": 200}`)))

	assert.Empty(t, f.listPrices())
}

func TestEmptyQueryValuesMeanAbsent(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).SignInNewUser("WHEAT")

	client.Get("/news?commodity=&assessment=&cursor=").RequireStatus(http.StatusOK)
	client.Get("/notifications?afterId=").RequireStatus(http.StatusOK)
}

func TestMalformedQueryIsInvalidRequest(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for query, expectedMessage := range map[string]string{
		"from=2026-03-02&to=":                                    "to: requires a value",
		"from=2.3.2026&to=2026-03-02":                            `from: value must be a date in the format YYYY-MM-DD, got "2.3.2026"`,
		"from=2026-03-02&to=2026-03-02&dryRun=maybe":             `dryRun: value must be of type boolean, got "maybe"`,
		"from=2026-03-02&to=2026-03-02&dryRun":                   "dryRun: requires a value",
		"from=2026-03-02&to=2026-03-02&dryRun=false&dryRun=true": "dryRun: must occur once, got 2 values",
		"from=%zz": "the query string cannot be parsed",
	} {
		assert.Contains(t, requireInvalidRequest(server.Provider.Delete(wheatPricesPath+"?"+query)).Message, expectedMessage)
	}
}

func TestQueryValueRuleViolationNamesParameter(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).SignInNewUser("WHEAT")

	require.Contains(t, client.Get("/news?assessment=positive").RequireInvalidField("assessment"), `got "positive"`)
	require.Contains(t, client.Get("/notifications?afterId=-1").RequireInvalidField("afterId"), "got -1")
}
