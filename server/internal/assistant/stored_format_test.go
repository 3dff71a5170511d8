package assistant

import (
	"encoding/json"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sheaf/server/internal/assistant/answer"
	"sheaf/server/internal/assistant/interpret"
)

// These documents exist in users' databases. A change that fails this test needs a migration.
const (
	storedContext = `{
		"intent": "probability", "commodityCodes": ["WHEAT"], "isGroup": true, "horizonWeeks": 12,
		"period": {"start": "2027-03-01", "end": "2027-03-31"}, "isPast": true,
		"threshold": {"price": 230, "unit": "t", "currency": "EUR", "changePct": -5, "isBudget": true, "isBelow": true},
		"driver": "Stocks", "shockPct": -10, "shockSign": -1, "years": 5, "criterion": "rise", "assessment": "bullish", "subjectCode": "CORN"
	}`
	storedAnswer = `{
		"interpretation": {"intent": "drivers", "commodityCodes": ["WHEAT"]}, "label": "Wheat · Drivers", "text": "Stocks push it down.",
		"chart": {"type": "bar", "title": "Wheat drivers", "series": [{"name": "Wheat drivers", "points": [{"x": "Stocks", "y": -0.3}]}]},
		"sources": [{"kind": "accuracy", "label": "Wheat track record", "commodityCode": "WHEAT"}],
		"suggestions": ["Why?"], "entitlements": ["WHEAT"]
	}`
)

func TestStoredDocuments_DecodeWithoutLoss(t *testing.T) {
	for document, target := range map[string]any{storedContext: &interpret.Query{}, storedAnswer: &answer.Answer{}} {
		require.NoError(t, json.Unmarshal([]byte(document), target))
		encoded, err := json.Marshal(target)
		require.NoError(t, err)
		assert.JSONEq(t, document, string(encoded))
	}
}
