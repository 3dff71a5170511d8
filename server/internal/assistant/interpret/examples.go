package interpret

import (
	"slices"
	"strings"
	"time"

	"sheaf/server/internal/calendar"
	"sheaf/server/internal/oapi"
)

// distractorInterval selects the examples that are also trained with a
// distractor in front: every distractorInterval-th one.
const distractorInterval = 4

// exampleDate is the date on which the examples are asked.
var exampleDate = calendar.NewDate(2027, time.January, 1)

type example struct {
	intent oapi.Intent
	words  []string
}

func loadExamples() []example {
	var examples []example
	for _, intent := range classes {
		for _, words := range readTemplates("examples/" + string(intent) + ".txt") {
			examples = append(examples, example{intent, words})
		}
	}
	return examples
}

// readTemplates returns the words of every phrase in a file with one template a line.
func readTemplates(path string) [][]string {
	var phrases [][]string
	for line := range strings.Lines(readDataFile(path)) {
		if line = strings.TrimSpace(line); line != "" && !strings.HasPrefix(line, "#") {
			for _, phrase := range expandTemplate(line) {
				phrases = append(phrases, splitWords(phrase))
			}
		}
	}
	return phrases
}

// expandTemplate expands "(a|b|c) x (d|e)" to "a x d", "b x e" and "c x d":
// phrase i takes alternative i of every group, cyclically.
func expandTemplate(template string) []string {
	var groups [][]string
	phraseCount := 1
	for _, part := range strings.FieldsFunc(template, func(character rune) bool { return character == '(' || character == ')' }) {
		alternatives := strings.Split(part, "|")
		groups = append(groups, alternatives)
		phraseCount = max(phraseCount, len(alternatives))
	}
	phrases := make([]string, phraseCount)
	for index := range phrases {
		for _, alternatives := range groups {
			phrases[index] += alternatives[index%len(alternatives)]
		}
	}
	return phrases
}

func buildTrainingSet(vocabulary *vocabulary, examples []example) []labeledFeatures {
	distractors := readTemplates("distractors.txt")
	markets := vocabulary.indexMarkets(nil, Query{})
	var trainingSet []labeledFeatures
	addSample := func(intent oapi.Intent, words []string) {
		trainingSet = append(trainingSet, labeledFeatures{intent, extractFeatures(vocabulary.parseWords(words, markets, exampleDate))})
	}
	for index, example := range examples {
		addSample(example.intent, example.words)
		if index%distractorInterval == 0 && example.intent != intentFollowUp {
			distractor := distractors[index/distractorInterval%len(distractors)]
			addSample(example.intent, slices.Concat(distractor, example.words, []string{"?"}))
		}
	}
	return trainingSet
}
