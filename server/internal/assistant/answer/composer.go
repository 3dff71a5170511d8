package answer

import (
	"fmt"
	"slices"

	"sheaf/server/internal/account"
	"sheaf/server/internal/assistant/interpret"
	"sheaf/server/internal/calendar"
	"sheaf/server/internal/format"
	"sheaf/server/internal/oapi"
)

const (
	maxSourceCount   = 4
	maxSentenceCount = 4
)

// composer builds one Answer.
type composer struct {
	Services
	format.Formatter
	principal account.Principal
	today     calendar.Date
	result    interpret.Result
	query     interpret.Query

	// catalog has all commodities, entitled those of the user, and subjects
	// those that the answer is about.
	catalog, entitled, subjects []subject

	answer        Answer
	labelDetails  []string
	sentenceCount int
	isAfterList   bool
	hasOtherYear  bool
}

// addSentence continues the current paragraph, or starts one after a list.
func (c *composer) addSentence(template string, arguments ...any) {
	separator := " "
	if c.isAfterList {
		separator = "\n\n"
	}
	c.appendText(separator, fmt.Sprintf(template, arguments...))
	c.isAfterList = false
	c.sentenceCount++
}

// addOptionalSentence omits the sentence if the answer has maxSentenceCount already.
func (c *composer) addOptionalSentence(template string, arguments ...any) {
	if c.sentenceCount < maxSentenceCount {
		c.addSentence(template, arguments...)
	}
}

func (c *composer) addListItem(template string, arguments ...any) {
	c.appendText("\n", "• "+fmt.Sprintf(template, arguments...))
	c.isAfterList = true
}

func (c *composer) appendText(separator, text string) {
	if c.answer.Text != "" {
		c.answer.Text += separator
	}
	c.answer.Text += text
}

// askQuestion asks for a missing detail. The user's reply is a follow-up.
func (c *composer) askQuestion(question string, options ...string) {
	c.addSentence("%s", question)
	c.addSuggestions(options...)
}

func (c *composer) addSuggestions(questions ...string) {
	c.answer.Suggestions = append(c.answer.Suggestions, questions...)
}

func (c *composer) addLabelDetail(detail string) { c.labelDetails = append(c.labelDetails, detail) }

func (c *composer) addSource(source oapi.AnswerSource) {
	isListed := slices.ContainsFunc(c.answer.Sources, func(other oapi.AnswerSource) bool { return other.Label == source.Label })
	if !isListed && len(c.answer.Sources) < maxSourceCount {
		c.answer.Sources = append(c.answer.Sources, source)
	}
}

func (c *composer) addForecastSources(subjects ...subject) {
	for _, s := range filterSlice(subjects, subject.hasForecast) {
		c.addSource(oapi.AnswerSource{
			Kind: oapi.AnswerSourceKindForecast, ID: &s.forecast.ID, CommodityCode: &s.Code,
			Label: s.Name + " forecast of " + format.ShortDate(s.forecast.AsOfDate),
		})
	}
}

// findSubjects returns the catalog's entries for codes, in that order.
func (c *composer) findSubjects(codes []string) []subject {
	var subjects []subject
	for _, code := range codes {
		subjects = append(subjects, filterSlice(c.catalog, func(s subject) bool { return s.Code == code })...)
	}
	return subjects
}

// narrowPrincipal returns the principal with only the subjects as entitlements,
// which makes a domain service filter by them.
func (c *composer) narrowPrincipal() account.Principal {
	narrowed := c.principal
	narrowed.Entitlements = mapSlice(c.subjects, subject.getCode)
	return narrowed
}

// describeScope returns the named subjects for use inside a sentence.
func (c *composer) describeScope() string {
	if len(c.query.CommodityCodes) == 0 {
		return "your markets"
	}
	return summarizeNames(c.subjects)
}
