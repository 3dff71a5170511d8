// Package interpret converts an English question into a Query.
//
// It tokenizes the question, corrects typos, replaces commodities, drivers,
// prices and dates with placeholders, classifies the intent, and fills the
// query from those entities and from the previous query. The vocabulary and
// the classifier's example phrases are the files in data/.
package interpret

import (
	"cmp"
	"slices"
	"sync"

	"sheaf/server/internal/calendar"
	"sheaf/server/internal/oapi"
)

// The probabilities below which the best intent is not accepted. In cross-validation,
// about half of the predictions below minConfidence are wrong.
const (
	minConfidence        = 0.55
	minRefusalConfidence = 0.7
)

// HelpTopicUnknownTerm is the HelpTopic of a request to define a term that has no topic.
const HelpTopicUnknownTerm = "unknown_term"

// Market is a published commodity. LastPrice and DriverNames come from its
// latest forecast and may be empty.
type Market struct {
	oapi.Commodity
	LastPrice   float64
	DriverNames []string
}

// Input is a question with everything that its meaning depends on.
type Input struct {
	Question string
	Today    calendar.Date
	Markets  []Market
	// Previous is the Result.Context of the conversation's previous question.
	Previous Query
}

// Result is an interpreted question.
type Result struct {
	Query Query
	// Context is the Input.Previous of the conversation's next question.
	Context Query
	// HelpTopic is a key of data/vocabulary/help_topics.yaml, for the intent help.
	HelpTopic string
	// UncoveredName is a named commodity that the provider does not publish.
	UncoveredName string
	// IsCommand marks a request to change something, such as to set an alert.
	IsCommand bool
	// Candidates are the most probable intents of an uncertain question. If it is
	// set, Query is only the best guess and must not be answered.
	Candidates []oapi.Intent
	// Keywords narrow a question about news or key dates.
	Keywords Keywords
	// UnmatchedDriver is a mentioned driver that matches no published one.
	UnmatchedDriver string
	// HasSeveralShocks reports that Query holds only one of the question's shocks.
	HasSeveralShocks bool
}

type model struct {
	vocabulary *vocabulary
	classifier *classifier
}

var loadModel = sync.OnceValue(func() model {
	examples := loadExamples()
	vocabulary := loadVocabulary(examples)
	return model{vocabulary, trainClassifier(buildTrainingSet(vocabulary, examples))}
})

// TrainModel trains the classifier, once per process. Without a call, the
// first ParseQuestion does so.
func TrainModel() { loadModel() }

// ParseQuestion interprets input.Question. It is safe for concurrent use.
func ParseQuestion(input Input) Result {
	model := loadModel()
	markets := model.vocabulary.indexMarkets(input.Markets, input.Previous)
	parsed := model.vocabulary.parseText(input.Question, markets, input.Today)
	predictions := model.classifier.predict(extractFeatures(parsed))
	if isDoubtfulRefusal(predictions[0], parsed) {
		predictions = predictions[1:]
	}
	query := buildQuery(parsed, predictions[0].intent, input)
	confidence := sumProbabilities(predictions, predictions[0].intent, query.Intent, intentFollowUp)
	isOffTopic := query.Intent == oapi.IntentUnsupported || confidence < minConfidence && isUnfamiliar(parsed)
	unsupported := Query{Intent: oapi.IntentUnsupported}

	switch {
	case isCommand(parsed.getRequest()):
		return Result{Query: unsupported, Context: input.Previous, IsCommand: true}
	case query.Intent == oapi.IntentHelp && !isOffTopic:
		return Result{Query: query, Context: input.Previous, HelpTopic: parsed.helpTopic}
	case isOffTopic:
		return Result{Query: unsupported, Context: input.Previous, UncoveredName: findPricedDriver(parsed.getRequest())}
	case isAboutOtherSubject(parsed, query, predictions[0].intent):
		query.CommodityCodes, query.IsGroup, query.Threshold = nil, false, Threshold{}
		name := cmp.Or(findUncoveredName(parsed.findSubjects()), findPricedDriver(parsed.getRequest()))
		return Result{Query: unsupported, Context: query, UncoveredName: name}
	case confidence < minConfidence:
		return Result{Query: query, Context: query, Candidates: []oapi.Intent{query.Intent, predictions[1].intent, predictions[2].intent}}
	default:
		return Result{
			Query: query, Context: query, UncoveredName: findUncoveredName(parsed.getRequest()), Keywords: parsed.findKeywords(),
			UnmatchedDriver: parsed.findUnmatchedDriver(query), HasSeveralShocks: parsed.hasSeveralShocks(),
		}
	}
}

// isDoubtfulRefusal reports whether best rejects a question that names a published
// commodity with less than minRefusalConfidence and without an off-topic word.
func isDoubtfulRefusal(best prediction, parsed parsedText) bool {
	codes, _ := listNamedCodes(parsed.findSubjects())
	return best.intent == oapi.IntentUnsupported && best.probability < minRefusalConfidence && len(codes) > 0 && !parsed.hasConcept("off_topic")
}

// isCommand detects "alert me when…" and "can you set my budget…".
func isCommand(request tokenList) bool {
	return request.at(request.skipWords(0, "can", "could", "will", "would", "you", "and", "now")).hasConcept("app_action")
}

// isUnfamiliar reports whether the request has a rare word and the question mentions no market.
func isUnfamiliar(parsed parsedText) bool {
	return slices.ContainsFunc(parsed.getRequest(), func(t token) bool { return t.isRare }) &&
		!parsed.hasConcept(commodityPlaceholder, groupPlaceholder, "all_markets", "market", "price", "forecast")
}

func sumProbabilities(predictions []prediction, intents ...oapi.Intent) (sum float64) {
	for _, prediction := range predictions {
		if slices.Contains(intents, prediction.intent) {
			sum += prediction.probability
		}
	}
	return sum
}
