// Package answer composes the reply to an interpreted question. Every figure
// comes from the domain services that also serve the app's screens.
package answer

import (
	"context"
	"slices"

	"sheaf/server/internal/account"
	"sheaf/server/internal/assistant/interpret"
	"sheaf/server/internal/briefing"
	"sheaf/server/internal/calendar"
	"sheaf/server/internal/format"
	"sheaf/server/internal/market"
	"sheaf/server/internal/news"
	"sheaf/server/internal/oapi"
)

const notEntitledText = "Not included in your access."

// Services are the sources of an answer's data.
type Services struct {
	Market    *market.Service
	News      *news.Service
	Briefings *briefing.Service
}

// Question is a user's question in its conversation.
type Question struct {
	Text      string
	Previous  interpret.Query
	Today     calendar.Date
	Formatter format.Formatter
}

// Answer is a complete reply. Conversations store it as JSON, so the JSON names
// must not change.
type Answer struct {
	Interpretation oapi.Interpretation `json:"interpretation"`
	Label          string              `json:"label"`
	Text           string              `json:"text"`
	Chart          *oapi.ChartSpec     `json:"chart,omitempty"`
	Sources        []oapi.AnswerSource `json:"sources"`
	Suggestions    []string            `json:"suggestions"`
	// Entitlements are those that a reader needs for this content.
	Entitlements []string `json:"entitlements"`

	// Title names a conversation that starts with this answer.
	Title string `json:"-"`
	// Context is the Question.Previous of the conversation's next question.
	Context interpret.Query `json:"-"`
}

// RestrictTo returns the answer, or a refusal if principal lacks one of its entitlements.
func (a Answer) RestrictTo(principal account.Principal) Answer {
	if !hasEntitlements(principal, a.Entitlements) {
		a.Text, a.Chart, a.Sources, a.Suggestions = notEntitledText, nil, []oapi.AnswerSource{}, []string{}
		a.Label = intentHandlers[a.Interpretation.Intent].label // The full label can hold a level derived from the last price.
	}
	return a
}

func hasEntitlements(principal account.Principal, codes []string) bool {
	return principal.RequireEntitlement(codes...) == nil
}

// ComposeAnswer interprets question and answers it from the data that principal may see.
func (s Services) ComposeAnswer(ctx context.Context, principal account.Principal, question Question) (Answer, error) {
	catalog, err := s.loadCatalog(ctx, principal)
	if err != nil {
		return Answer{}, err
	}
	result := interpret.ParseQuestion(interpret.Input{
		Question: question.Text, Today: question.Today, Previous: question.Previous,
		Markets: mapSlice(catalog, subject.toMarket),
	})
	c := &composer{
		Services: s, Formatter: question.Formatter, principal: principal, today: question.Today,
		result: result, query: result.Query, catalog: catalog,
		entitled: filterSlice(catalog, func(s subject) bool { return principal.HasEntitlement(s.Code) }),
		answer:   Answer{Sources: []oapi.AnswerSource{}, Suggestions: []string{}, Context: result.Context},
	}
	if err := c.compose(ctx); err != nil {
		return Answer{}, err
	}
	c.answer.Interpretation = c.query.ToInterpretation(c.today)
	c.answer.Label, c.answer.Title = c.formatLabel(), c.formatTitle(question.Text)
	return c.answer, nil
}

// subject is a commodity with its latest forecast, which is nil if there is
// none or the user is not entitled to it.
type subject struct {
	oapi.Commodity
	forecast *oapi.Forecast
}

func (s subject) getCode() string { return s.Code }

func (s subject) getName() string { return s.Name }

func (s subject) hasForecast() bool { return s.forecast != nil }

func (s subject) toMarket() interpret.Market {
	converted := interpret.Market{Commodity: s.Commodity}
	if s.hasForecast() {
		converted.LastPrice = s.forecast.LastPrice
		converted.DriverNames = mapSlice(s.forecast.Drivers, getDriverName)
	}
	return converted
}

func (s Services) loadCatalog(ctx context.Context, principal account.Principal) ([]subject, error) {
	commodities, err := s.Market.ListAllCommodities(ctx)
	if err != nil {
		return nil, err
	}
	forecasts, err := s.Market.ListLatestForecasts(ctx, principal)
	return mapSlice(commodities, func(commodity oapi.Commodity) subject {
		return subject{commodity, findInSlice(forecasts, func(f oapi.Forecast) bool { return f.CommodityCode == commodity.Code })}
	}), err
}

func (c *composer) compose(ctx context.Context) error {
	handler := c.selectHandler()
	if handler.isGeneral {
		return handler.compose(c, ctx)
	}
	c.selectSubjects()
	if len(c.entitled) == 0 || !hasEntitlements(c.principal, slices.Concat(c.query.CommodityCodes, handler.entitlements)) {
		c.addSentence(notEntitledText)
		c.suggestStarters()
		return nil
	}
	isUnnamed := len(c.query.CommodityCodes) == 0 && interpret.NeedsCommodity(c.query.Intent)
	if isUnnamed || handler.needsOneCommodity && len(c.subjects) > 1 {
		c.askQuestion("Which market do you mean?", mapSlice(c.subjects, subject.getName)...)
		return nil
	}
	c.answer.Entitlements = slices.Concat(mapSlice(c.subjects, subject.getCode), handler.entitlements)
	if handler.needsForecast && !c.keepSubjectsWithForecast() {
		return nil
	}
	if err := handler.compose(c, ctx); err != nil {
		return err
	}
	if c.result.UncoveredName != "" && c.query.Driver == "" {
		c.addSentence("Your provider doesn’t cover %s.", c.result.UncoveredName)
	}
	return nil
}

// selectSubjects sets the named commodities, or all entitled ones if none is
// named. A group stands for its entitled members.
func (c *composer) selectSubjects() {
	entitledCodes := filterSlice(c.query.CommodityCodes, c.principal.HasEntitlement)
	if c.query.IsGroup && len(entitledCodes) > 0 {
		c.query.CommodityCodes, c.answer.Context.CommodityCodes = entitledCodes, entitledCodes
	}
	if len(c.query.CommodityCodes) == 0 && len(c.entitled) == 1 && interpret.NeedsCommodity(c.query.Intent) {
		c.query.CommodityCodes = []string{c.entitled[0].Code}
	}
	c.subjects = c.entitled
	if len(c.query.CommodityCodes) > 0 {
		c.subjects = c.findSubjects(c.query.CommodityCodes)
	}
}

// keepSubjectsWithForecast names the subjects without a forecast, drops them,
// and reports whether any remain.
func (c *composer) keepSubjectsWithForecast() bool {
	missing := filterSlice(c.subjects, func(s subject) bool { return !s.hasForecast() })
	c.subjects = filterSlice(c.subjects, subject.hasForecast)
	if len(missing) > 0 && len(c.query.CommodityCodes) > 0 {
		c.addSentence("There is no forecast for %s yet.", joinNames(missing))
	} else if len(c.subjects) == 0 {
		c.addSentence("There is no forecast for your markets yet.")
	}
	return len(c.subjects) > 0
}
