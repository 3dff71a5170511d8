package main

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
)

func TestErrors_NameTheNextStep(t *testing.T) {
	f := newFixture(t)
	f.requireSuccess("prices import wheat-prices.csv" + wheatFlags)
	f.replaceInFile("forecasts.json", "RAPESEED", "RAPS")
	email := f.CreateUser().Email

	for _, testCase := range []struct{ commandLine, expectedHint string }{
		{"prices import wheat-prices.csv --commodity CORN --unit 100kg --currency EUR", "commodities set CODE --unit"},
		{"prices import wheat-prices.csv --commodity CORN --unit t --currency USD", "commodities set CODE --unit"},
		{"prices import wheat prices.csv" + wheatFlags, "quotation marks"},
		{"prices import wheat-prices.csv --dryrun", "--help"},
		{"commodities set WHEAT --unit kg", "add a second commodity"},
		{"commodities set CORN --currency euro", "three letters"},
		{"commodities set KÄSE --name Käse --category dairy --unit t --currency EUR", "letters A to Z"},
		{"forecasts publish forecasts.json", "commodities list"},
		{"forecasts list --commodity RAPS", "commodities list"},
		{"forecasts withdraw " + uuid.NewString(), "forecasts list"},
		{"briefings withdraw 2026-W14", "briefings list"},
		{"briefings publish briefing.md", "news list"},
		{"users disable absent@example.com", "users list"},
		{"users create --name Other " + email, "users grant"},
	} {
		assert.Regexp(t, "\nhint: .*"+testCase.expectedHint, f.requireFailure(testCase.commandLine))
	}
}
