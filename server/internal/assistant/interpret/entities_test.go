package interpret

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"sheaf/server/internal/oapi"
)

func TestParseQuestion_FindsCommodities(t *testing.T) {
	for question, expected := range map[string][]string{
		"rapeseed meal forecast":                              {"RAPESEED_MEAL"},
		"rapseed meel forcast":                                {"RAPESEED_MEAL"},
		"wheatforecast":                                       {"WHEAT"},
		"Crème outlook":                                       {"CREAM"},
		"milk and milk powder compared":                       {"RAW_MILK", "MILK_POWDER"},
		"compare dairy except cream and raw milk":             {"MOZZARELLA", "GOUDA", "MILK_POWDER"},
		"the dairy quoted cream, what is the last price":      {"CREAM"},
		"outlook for wheat no sorry corn":                     {"CORN"},
		"forecast for rapeseed meal, not rapeseed":            {"RAPESEED_MEAL"},
		"Our pigs eat a lot of soymeal. What is the outlook?": {"SOYBEAN_MEAL"},
		"We hedged wheat last month. Where is corn heading?":  {"CORN"},
		"Our butter costs rose 20%. What drives cream?":       {"CREAM"},
		"what is the price":                                   nil,
		"will prices rise":                                    nil,
	} {
		assert.Equal(t, expected, parseQuery(question).CommodityCodes, question)
	}
}

func TestParseQuestion_NeverSubstitutesCoveredCommodity(t *testing.T) {
	for _, question := range []string{
		"soybean oil forecast", "cocoa butter price", "oat milk outlook", "goats price", "beer forecast",
		"what about venison", "and turkey?", "wheat versus barley", "wheat straw price", "natural gas forecast",
	} {
		assert.Equal(t, Query{Intent: oapi.IntentUnsupported}, parseQuery("corn forecast", question), question)
	}
}

func TestParseQuestion_RecognizesPublishedNames(t *testing.T) {
	markets := slices.Concat(testMarkets, []Market{
		newTestMarket("BARLEY_FEED", "Feed barley", oapi.CategoryGrains, "Winter kill", "Saudi tenders"),
		newTestMarket("SUGAR_11", "Sugar No. 11", oapi.CategorySofts),
		newTestMarket("MAASDAM", "Maasdam", oapi.CategoryDairy),
	})
	for question, expected := range map[string]Query{
		"barley outlook":         {Intent: oapi.IntentForecast, CommodityCodes: []string{"BARLEY_FEED"}},
		"sugar no. 11 price now": {Intent: oapi.IntentLastPrice, CommodityCodes: []string{"SUGAR_11"}},
		"why is masdam so firm":  {Intent: oapi.IntentDrivers, CommodityCodes: []string{"MAASDAM"}},
		"compare the softs":      {Intent: oapi.IntentComparison, CommodityCodes: []string{"COCOA", "SUGAR_11"}, IsGroup: true},
		"barley if winter kill rises 10%": {
			Intent: oapi.IntentReaction, CommodityCodes: []string{"BARLEY_FEED"}, Driver: "Winter kill", ShockPct: new(10.0),
		},
	} {
		assert.Equal(t, expected, parseConversation(markets, question).Query, question)
	}
}

func TestParseQuestion_ReadsThresholds(t *testing.T) {
	for question, expected := range map[string]Threshold{
		"chance gouda is above 4,500":                                {Price: 4500},
		"chance gouda is above €4.500":                               {Price: 4500, Currency: "EUR"},
		"chance gouda is above 4.500,50":                             {Price: 4500.5},
		"chance gouda is above 4 500 EUR/t":                          {Price: 4500, Currency: "EUR", Unit: oapi.UnitT},
		"cocoa <4k?":                                                 {Price: 4000, IsBelow: true},
		"odds pork under 1,85":                                       {Price: 1.85, IsBelow: true},
		"odds pork under 1.850 €/kg":                                 {Price: 1.85, Currency: "EUR", Unit: oapi.UnitKg, IsBelow: true},
		"chance beef tops 700 euros per 100 kg":                      {Price: 700, Currency: "EUR", Unit: oapi.UnitN100Kg},
		"how likely is corn below one hundred and ninety point five": {Price: 190.5, IsBelow: true},
		"chance that wheat, now at 215, exceeds 240":                 {Price: 240},
		"chance over the next 12 weeks of corn below 190":            {Price: 190, IsBelow: true},
		"chance that wheat won't fall below 190":                     {Price: 190},
		"chance that wheat does not exceed 220":                      {Price: 220, IsBelow: true},
		"chance SMP drops to 2040":                                   {Price: 2040, IsBelow: true},
		"odds of SMP at 2000 in June 2027":                           {Price: 2000},
		"chance pork tops 8 zł/kg":                                   {Price: 8, Currency: "PLN", Unit: oapi.UnitKg},
		"chance wheat is between 200 and 220":                        {},
		"how likely is pork to fall 10%":                             {ChangePct: new(-10.0), IsBelow: true},
		"chance that wheat exceeds my budget":                        {IsBudget: true},
	} {
		assert.Equal(t, expected, parseQuery(question).Threshold, question)
	}
}

func TestParseQuestion_ReadsAmbiguousNumberByLastPrice(t *testing.T) {
	pork := newTestMarket("PORK", "Pork", oapi.CategoryMeat)
	for lastPrice, expected := range map[float64]float64{1.9: 1.8, 190: 180} {
		pork.LastPrice = lastPrice
		assert.Equal(t, expected, parseConversation([]Market{pork}, "odds of pork under one eighty").Query.Threshold.Price)
	}
}

func TestParseQuestion_ReadsSignedShocks(t *testing.T) {
	for question, expected := range map[string]float64{
		"wheat if stocks drop by a fifth":                -20,
		"wheat with stocks a quarter lower":              -25,
		"wheat if the dollar rises 25% against the euro": -20,
		"wheat if the euro rises 5% against the dollar":  5,
		"wheat with exports off 10%":                     -10,
		"wheat if stocks halve":                          -50,
		"wheat, energy −7,5%":                            -7.5,
		"would wheat fall if stocks rise 10%":            10,
		"if stocks fall 10% does wheat go up":            -10,
		"wheat with energy costs 10-15% higher":          15,
		"wheat if the euro weakens five per cent":        -5,
	} {
		assert.Equal(t, &expected, parseQuery(question).ShockPct, question)
	}
}

func TestParseQuestion_DoesNotMixTwoShocks(t *testing.T) {
	assert.Equal(t, parseQuery("wheat if energy +10%"), parseQuery("wheat if energy +10% and stocks -20%"))
}

func TestParseQuestion_MatchesPublishedDrivers(t *testing.T) {
	markets := []Market{newTestMarket("CORN", "Corn", oapi.CategoryGrains,
		"Ukraine exports", "EU yield", "Feed demand", "Retail demand", "Energy costs", "Butter price")}
	for mention, expected := range map[string]string{
		"gas prices": "Energy costs", "the harvest": "EU yield", "exports": "Ukraine exports", "feed demnad": "Feed demand",
		"butter": "Butter price", "demand": "", "freight costs": "",
	} {
		assert.Equal(t, expected, parseConversation(markets, "corn if "+mention+" rose 10%").Query.Driver, mention)
	}
}

func TestParseQuestion_ReadsCueWordAsDriverOnlyInScenario(t *testing.T) {
	markets := []Market{newTestMarket("CORN", "Corn", oapi.CategoryGrains, "Seasonality", "Weather")}

	assert.Equal(t, oapi.IntentSeasonal, parseConversation(markets, "corn seasonality").Query.Intent)
	assert.Equal(t, "Seasonality", parseConversation(markets, "corn with seasonality +10%").Query.Driver)
	assert.Equal(t, "Weather", parseConversation(markets, "run a scenario on corn", "Weather").Query.Driver)
}

func TestParseQuestion_ReadsHorizons(t *testing.T) {
	for phrase, expected := range map[string]int{
		"12w": 12, "next quarter": 12, "in a month": 4, "in a fortnight": 2, "half a year out": 26,
		"twenty-six weeks": 26, "in 90 days": 12, "in 12 months": 52, "in 4-6 weeks": 6,
	} {
		assert.Equal(t, expected, parseQuery("wheat forecast "+phrase).HorizonWeeks, phrase)
	}
}

func TestParseQuestion_ReadsPeriods(t *testing.T) {
	for question, expected := range map[string]string{
		"wheat by March":                      "2027-03-01 2027-03-31",
		"wheat by the twenty first of May":    "2027-05-21 2027-05-21",
		"wheat in Q3":                         "2027-07-01 2027-09-30",
		"wheat at the end of February":        "2027-02-28 2027-02-28",
		"wheat forecast for week 12":          "2027-03-22 2027-03-28",
		"where may wheat be at year end":      "2027-12-31 2027-12-31",
		"wheat this time last year":           "2026-01-09 2026-01-09",
		"what was wheat on May 15th":          "2026-05-15 2026-05-15",
		"wheat price on 15.03.2025":           "2025-03-15 2025-03-15",
		"how did wheat do over Christmas":     "2026-12-25 2026-12-25",
		"wheat last January":                  "2026-01-01 2026-01-31",
		"average wheat price last quarter":    "2026-10-01 2026-12-31",
		"wheat over the last quarter":         "2026-10-09 2027-01-09",
		"how has wheat moved since June":      "2026-06-01 2027-01-09",
		"how did wheat move from May to July": "2026-05-01 2026-07-31",
	} {
		if period := parseQuery(question).Period; assert.NotNil(t, period, question) {
			assert.Equal(t, expected, period.Start.String()+" "+period.End.String(), question)
		}
	}
}

func TestParseQuestion_IgnoresNumbersThatAreNoParameters(t *testing.T) {
	for _, question := range []string{"gouda 48% forecast", "Our tender closes on the 20th. Where is gouda likely to go?"} {
		assert.Equal(t, parseQuery("gouda forecast"), parseQuery(question), question)
	}
}
