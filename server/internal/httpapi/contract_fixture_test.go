package httpapi_test

import (
	"cmp"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"sheaf/server/internal/briefing/briefingtest"
	"sheaf/server/internal/calendar"
	"sheaf/server/internal/httpapi/apitest"
	"sheaf/server/internal/market/markettest"
	"sheaf/server/internal/news/newstest"
	"sheaf/server/internal/oapi"
)

// contractRequest is a valid request for one operation of the contract.
type contractRequest struct {
	// route is the method and the path template, such as "GET /forecasts/{id}".
	route      string
	parameters openapi3.Parameters
	pathValue  string
	query      url.Values
	body       any
	// client holds the credential that the operation requires.
	client *apitest.Client
}

func (r contractRequest) sendAs(client *apitest.Client) *apitest.Response {
	method, path, _ := strings.Cut(r.route, " ")
	for _, parameter := range r.parameters {
		path = strings.ReplaceAll(path, "{"+parameter.Value.Name+"}", url.PathEscape(r.pathValue))
	}
	return client.Send(method, path+"?"+r.query.Encode(), r.body)
}

// contractFixture holds published content, a user with personal data, and one
// request per operation. The requests that delete something come last.
type contractFixture struct {
	server   *apitest.Server
	owner    *apitest.Client
	requests []contractRequest
}

func newContractFixture(t *testing.T, server *apitest.Server) contractFixture {
	t.Helper()
	fixture := contractFixture{server: server, owner: server.SignInNewUser("WHEAT", "reaction_lab", "seasonal")}
	pathValues, bodies := fixture.createPathValues(), fixture.createBodies(t)
	contract, err := oapi.GetSpec()
	require.NoError(t, err)

	for path, pathItem := range contract.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			pathPrefix, _, _ := strings.Cut(strings.TrimPrefix(path, "/provider"), "{")
			request := contractRequest{
				route:      method + " " + path,
				parameters: slices.Concat(pathItem.Parameters, operation.Parameters),
				pathValue:  pathValues[pathPrefix],
				query:      url.Values{},
				body:       bodies[method+" "+path],
				client:     fixture.selectClient(operation),
			}
			if request.parameters.GetByInAndName(openapi3.ParameterInQuery, "from") != nil {
				request.query = url.Values{"from": {"2026-03-01"}, "to": {"2026-03-31"}}
			}
			require.Equal(t, operation.RequestBody != nil, request.body != nil, "createBodies must match %s", request.route)
			fixture.requests = append(fixture.requests, request)
		}
	}
	slices.SortFunc(fixture.requests, func(a, b contractRequest) int {
		return cmp.Or(cmp.Compare(getExecutionRank(a), getExecutionRank(b)), cmp.Compare(a.route, b.route))
	})
	return fixture
}

func getExecutionRank(request contractRequest) int {
	switch {
	case request.route == "POST /auth/logout":
		return 2
	case strings.HasPrefix(request.route, http.MethodDelete):
		return 1
	default:
		return 0
	}
}

func (f contractFixture) selectClient(operation *openapi3.Operation) *apitest.Client {
	switch {
	case operation.Security == nil:
		return f.owner
	case len(*operation.Security) == 0:
		return f.server.Anonymous
	default:
		return f.server.Provider
	}
}

// listRequestsOf returns the requests that require the credential of client.
func (f contractFixture) listRequestsOf(client *apitest.Client) []contractRequest {
	return slices.DeleteFunc(slices.Clone(f.requests), func(request contractRequest) bool { return request.client != client })
}

func (f contractFixture) createPathValues() map[string]string {
	content := f.server.PublishWheatContent(f.server.Clock.Now())
	return map[string]string{
		"/commodities/":             "WHEAT",
		"/budgets/":                 "WHEAT",
		"/forecasts/":               content.ForecastID.String(),
		"/briefings/":               content.BriefingID.String(),
		"/news/":                    content.NewsID.String(),
		"/assistant/conversations/": f.owner.CreatePersonalData().String(),
		"/users/":                   f.server.CreateUser().ID.String(),
	}
}

func (f contractFixture) createBodies(t *testing.T) map[string]any {
	now := f.server.Clock.Now()
	today := calendar.DateOf(now)
	price := oapi.PricePoint{Date: today, Value: markettest.LastPrice}
	forecast := markettest.NewForecast("WHEAT", now, 220)
	forecast.LastPriceDate, forecast.History, forecast.AnalystNote = &today, &[]oapi.PricePoint{price}, new("Firm demand.")
	briefing := briefingtest.NewBriefing(today.WeekStart(), "WHEAT")
	code := requestResetCode(t, f.server, f.server.CreateUser())

	return map[string]any{
		"POST /auth/login":                  oapi.LoginRequest{Email: f.owner.User.Email, Password: apitest.Password},
		"POST /auth/refresh":                oapi.RefreshRequest{RefreshToken: f.owner.RefreshToken},
		"POST /auth/password-reset":         oapi.PasswordResetRequest{Email: f.owner.User.Email},
		"POST /auth/password-reset/confirm": oapi.PasswordResetConfirmation{Email: code.email, Code: code.digits, Password: replacementPassword},

		"PUT /budgets/{commodityCode}": oapi.BudgetInput{Price: 205},
		"PUT /devices":                 oapi.DeviceInput{PushToken: "installation-token", Platform: oapi.PlatformAndroid},
		"POST /reaction":               oapi.ReactionRequest{CommodityCode: "WHEAT", Driver: "Stocks", ShockPct: 10, Volume: new(500.0)},
		"POST /seasonal":               oapi.SeasonalRequest{CommodityCode: "WHEAT", Years: 3},
		"POST /assistant/ask": oapi.AskRequest{
			Question:     "what rises most?",
			RequestID:    uuid.New(),
			NumberFormat: &oapi.NumberFormat{DecimalSeparator: ",", GroupingSeparator: "."},
		},

		"POST /provider/users":       newUserInput(),
		"PATCH /provider/users/{id}": oapi.UserPatch{Email: new("changed@example.com"), Grant: &[]string{"CORN"}, Password: new(replacementPassword)},
		"PUT /provider/commodities/{code}": oapi.CommodityInput{
			Name: "Wheat", Unit: oapi.UnitT, Currency: "EUR", Category: oapi.CategoryGrains, Benchmark: "Milling wheat", PriceDecimals: 2,
		},
		"POST /provider/commodities/{code}/prices": markettest.NewPriceBatch(price),
		"POST /provider/forecasts":                 oapi.ForecastBatch{Forecasts: []oapi.ForecastInput{forecast}, AllowOutliers: new(true)},
		"POST /provider/briefings":                 briefing,
		"POST /provider/briefing-previews":         oapi.BriefingPreviewRequest{UserID: f.owner.User.ID, Briefing: briefing},
		"PUT /provider/briefings/{id}/pdf":         apitest.File{Content: briefingtest.UploadedPDF},
		"POST /provider/news":                      newstest.NewBatch(newstest.NewItem("Stocks fall", now, "WHEAT")),
	}
}
