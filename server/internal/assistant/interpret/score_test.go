package interpret

import (
	"encoding/json"
	"os"
	"path/filepath"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sheaf/server/internal/oapi"
)

const minExactShare = 0.97

// labeledQuestion is a line of a file in testdata. A field that the line omits
// is not compared.
type labeledQuestion struct {
	oapi.Interpretation
	Question          string   `json:"question"`
	PreviousQuestions []string `json:"previousQuestions"`
}

func readLabeledQuestions(t *testing.T, path string) []labeledQuestion {
	t.Helper()
	content, err := os.ReadFile(path)
	require.NoError(t, err)
	var questions []labeledQuestion
	for line := range strings.Lines(string(content)) {
		var question labeledQuestion
		require.NoError(t, json.Unmarshal([]byte(line), &question))
		questions = append(questions, question)
	}
	return questions
}

func matchesOptional[T comparable](expected, actual *T) bool {
	return expected == nil || actual != nil && *expected == *actual
}

func (l labeledQuestion) matches(actual oapi.Interpretation) bool {
	return l.Intent == actual.Intent &&
		slices.Equal(slices.Sorted(slices.Values(l.CommodityCodes)), slices.Sorted(slices.Values(actual.CommodityCodes))) &&
		matchesOptional(l.HorizonWeeks, actual.HorizonWeeks) &&
		matchesOptional(l.TargetDate, actual.TargetDate) &&
		matchesOptional(l.ThresholdPrice, actual.ThresholdPrice) &&
		matchesOptional(l.ThresholdUnit, actual.ThresholdUnit) &&
		matchesOptional(l.ThresholdCurrency, actual.ThresholdCurrency) &&
		matchesOptional(l.ComparisonOperator, actual.ComparisonOperator) &&
		matchesOptional(l.Driver, actual.Driver) &&
		matchesOptional(l.ShockPct, actual.ShockPct) &&
		matchesOptional(l.Years, actual.Years)
}

func TestParseQuestion_InterpretsLabeledSetsExactly(t *testing.T) {
	paths, err := filepath.Glob("testdata/*.jsonl")
	require.NoError(t, err)
	require.NotEmpty(t, paths)
	for _, path := range paths {
		t.Run(filepath.Base(path), func(t *testing.T) {
			questions := readLabeledQuestions(t, path)
			exactCount := 0
			for _, labeled := range questions {
				actual := parseQuery(append(labeled.PreviousQuestions, labeled.Question)...).ToInterpretation(testToday)
				if labeled.matches(actual) {
					exactCount++
					continue
				}
				mismatch, err := json.Marshal(map[string]any{"expected": labeled, "actual": actual})
				require.NoError(t, err)
				t.Log(string(mismatch))
			}
			t.Logf("%d of %d exact", exactCount, len(questions))
			assert.GreaterOrEqual(t, float64(exactCount)/float64(len(questions)), minExactShare)
		})
	}
}
