package main

import (
	"regexp"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sheaf/server/internal/httpapi/apitest"
	"sheaf/server/internal/mail/mailtest"
	"sheaf/server/internal/oapi"
)

func TestProviderGuide_LeadsToAClientReadingAForecast(t *testing.T) {
	guide := readFile(t, docsDirectory+"/provider-guide.md")
	for name, elapsedYears := range map[string]int{"on the examples' date": 0, "twenty years later": 20} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			f.Clock.Set(apitest.StartTime.AddDate(elapsedYears, 0, 0))
			var outputs []string
			for _, match := range regexp.MustCompile(`(?m)^sheafctl (.+)$`).FindAllStringSubmatch(guide, -1) {
				outputs = append(outputs, f.requireSuccess(match[1]))
			}
			assert.Contains(t, outputs, regexp.MustCompile("(?s)```text\n(.*?)```").FindStringSubmatch(guide)[1])

			user := oapi.User{Email: "buyer@example.com"}
			code := mailtest.ExtractCode(t, f.DeliverMail()[0])
			f.Anonymous.Post("/auth/password-reset/confirm", oapi.PasswordResetConfirmation{Email: user.Email, Code: code, Password: apitest.Password})
			forecasts := apitest.Decode[oapi.ForecastList](f.SignIn(user).Get("/forecasts")).Items

			require.Len(t, forecasts, 1)
			assert.Equal(t, 215.5, forecasts[0].LastPrice)
			assert.Equal(t, []int{4, 12, 26}, forecasts[0].Horizons)
			assert.Len(t, forecasts[0].History, 13)
			assert.Len(t, forecasts[0].Drivers, 3)
		})
	}
}

func TestDryRun_StoresNothing(t *testing.T) {
	f := newFixture(t)
	f.writeFile("short.md", "---\nweek: 2026-W14\n---\n## Wheat\nFirm.")
	for writeCommand, readCommand := range map[string]string{
		"prices import wheat-prices.csv" + wheatFlags: "prices export --commodity WHEAT",
		"forecasts publish forecasts.json":            "forecasts list",
		"news publish news.csv":                       "news list",
		"briefings publish short.md":                  "briefings list",
		"commodities set WHEAT --name Weizen":         "commodities list",
	} {
		expectedOutput := f.requireSuccess(readCommand)

		assert.Contains(t, f.requireSuccess(writeCommand+" --dry-run"), "Dry run: nothing was stored.")
		assert.Equal(t, expectedOutput, f.requireSuccess(readCommand))
	}
}

func TestUsageErrors_ExitWithAFailure(t *testing.T) {
	f := newFixture(t)
	for commandLine, expectedMessage := range map[string]string{
		"prices upload":                  `unknown command "upload"`,
		"prices import":                  "usage: sheafctl prices import FILE",
		"prices import wheat-prices.csv": `"commodity", "currency", "unit" not set`,
		"prices import a.csv --unit ton": "must be one of",
		"prices export --commodity RYE":  `"RYE" is not a commodity; the codes are WHEAT,`,
		"news publish absent.csv":        "absent.csv",
		"forecasts withdraw WHEAT":       "is not a forecast id",
		"briefings withdraw 03/04/2026":  "is not a week",
	} {
		assert.Contains(t, f.requireFailure(commandLine), expectedMessage)
	}
}

func TestAPIKey_ErrorsNameTheVariable(t *testing.T) {
	f := newFixture(t)
	for _, apiKey := range []string{"", "wrong-key"} {
		f.environment[apiKeyVariable] = apiKey
		assert.Contains(t, f.requireFailure("status"), apiKeyVariable)
	}
}

func TestHelp_ShowsExamplesWithoutAServer(t *testing.T) {
	f := &fixture{t: t}

	assert.Contains(t, f.requireSuccess("prices import --help"), "Examples:\n  sheafctl prices import")
	assert.Contains(t, f.requireSuccess("users --help"), "  sheafctl users erase buyer@example.com")
}

func TestStatus_ShowsAges(t *testing.T) {
	f := newFixture(t)
	f.requireSuccess("forecasts publish forecasts.json")
	client := f.SignInNewUser()
	client.Post("/me/deletion", nil)
	f.Clock.Set(apitest.StartTime.AddDate(0, 0, 20))

	output := f.requireSuccess("status")

	assert.Regexp(t, `RAPESEED +2026-03-30 06:00 UTC +20\n`, output)
	assert.Regexp(t, client.User.Email+` +2026-03-30 09:00 UTC +20\n`, output)
	assert.Contains(t, output, "Failed jobs\nKIND")
}

func TestCommoditiesSet_KeepsTheOtherSettings(t *testing.T) {
	f := newFixture(t)
	expected := decodeResult[oapi.Commodity](f, `commodities set gouda --benchmark "EU average"`)
	expected.Unit = oapi.UnitN100Kg

	assert.Equal(t, expected, decodeResult[oapi.Commodity](f, "commodities set GOUDA --unit 100kg"))
	assert.Zero(t, expected.PriceDecimals)
}

func TestCommoditiesSet_NewCommodityNeedsAllSettings(t *testing.T) {
	f := newFixture(t)

	assert.Contains(t, f.requireFailure("commodities set BARLEY --name Barley"), "pass --name, --category, --unit and --currency")
	f.requireSuccess("commodities set BARLEY --name Barley --category grains --unit t --currency eur")
	assert.Regexp(t, `BARLEY +Barley +grains +EUR +t +2`, f.requireSuccess("commodities list"))
}
