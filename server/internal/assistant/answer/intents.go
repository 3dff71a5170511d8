package answer

import (
	"context"
	"strings"

	"sheaf/server/internal/account"
	"sheaf/server/internal/oapi"
)

const maxTitleLength = 60

// intentHandler composes the answers of one intent. compose runs only after the
// preconditions that the other fields state.
type intentHandler struct {
	label string
	// titleNoun follows the commodity in a conversation's title.
	titleNoun string
	compose   func(*composer, context.Context) error
	// isGeneral marks an answer that has no market data.
	isGeneral         bool
	needsOneCommodity bool
	needsForecast     bool
	entitlements      []string
}

var intentHandlers = map[oapi.Intent]intentHandler{
	oapi.IntentForecast:   {label: "Forecast", titleNoun: "outlook", compose: (*composer).composeForecast, needsOneCommodity: true, needsForecast: true},
	oapi.IntentLastPrice:  {label: "Last price", titleNoun: "price", compose: (*composer).composeLastPrice},
	oapi.IntentHistory:    {label: "Price history", titleNoun: "price history", compose: (*composer).composeHistory},
	oapi.IntentDrivers:    {label: "Drivers", titleNoun: "drivers", compose: (*composer).composeDrivers, needsForecast: true},
	oapi.IntentComparison: {label: "Comparison", titleNoun: "compared", compose: (*composer).composeComparison},
	oapi.IntentRanking:    {label: "Ranking", titleNoun: "ranked", compose: (*composer).composeRanking},
	oapi.IntentProbability: {
		label: "Probability", titleNoun: "price risk", compose: (*composer).composeProbability,
		needsOneCommodity: true, needsForecast: true,
	},
	oapi.IntentRevision: {label: "What changed", titleNoun: "forecast changes", compose: (*composer).composeRevision, needsForecast: true},
	oapi.IntentAccuracy: {label: "Track record", titleNoun: "track record", compose: (*composer).composeAccuracy},
	oapi.IntentReaction: {
		label: "Reaction Lab", titleNoun: "scenario", compose: (*composer).composeReaction,
		needsOneCommodity: true, needsForecast: true, entitlements: []string{account.EntitlementReactionLab},
	},
	oapi.IntentSeasonal: {
		label: "Seasonal Analysis", titleNoun: "seasonality", compose: (*composer).composeSeasonal,
		needsOneCommodity: true, entitlements: []string{account.EntitlementSeasonal},
	},
	oapi.IntentNews:        {label: "News", titleNoun: "news", compose: (*composer).composeNews},
	oapi.IntentBriefing:    {label: "Briefing", titleNoun: "briefing", compose: (*composer).composeBriefing},
	oapi.IntentKeyDates:    {label: "Key dates", titleNoun: "dates", compose: (*composer).composeKeyDates},
	oapi.IntentAdvice:      {label: "Facts for a decision", titleNoun: "decision", compose: (*composer).composeAdvice, needsForecast: true},
	oapi.IntentHelp:        {label: "Help", compose: (*composer).composeHelp, isGeneral: true},
	oapi.IntentUnsupported: {label: "Not understood", compose: (*composer).composeUnsupported, isGeneral: true},
}

// selectHandler returns the handler of the query's intent. An uncertain query
// gets that of unsupported, which asks a clarifying question.
func (c *composer) selectHandler() intentHandler {
	if len(c.result.Candidates) > 0 {
		return intentHandlers[oapi.IntentUnsupported]
	}
	return intentHandlers[c.query.Intent]
}

// formatLabel returns the tag that shows how the question was understood:
// "Corn · Forecast · 26 weeks".
func (c *composer) formatLabel() string {
	if c.query.Intent == oapi.IntentUnsupported && c.result.UncoveredName != "" {
		return capitalize(c.result.UncoveredName) + " · Not covered"
	}
	parts := append([]string{c.formatNamedSubjects(), c.selectHandler().label}, c.labelDetails...)
	return strings.Join(filterSlice(parts, func(part string) bool { return part != "" }), " · ")
}

// formatTitle returns "Corn outlook", or the start of question if it names no commodity.
func (c *composer) formatTitle(question string) string {
	if names := c.formatNamedSubjects(); names != "" {
		return names + " " + intentHandlers[c.query.Intent].titleNoun
	}
	return capitalize(truncateText(question, maxTitleLength))
}

func (c *composer) formatNamedSubjects() string {
	return capitalize(summarizeNames(c.findSubjects(c.query.CommodityCodes)))
}
