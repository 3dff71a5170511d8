package interpret

import (
	"testing"

	"sheaf/server/internal/calendar"
	"sheaf/server/internal/oapi"
)

// testToday is a Saturday.
var testToday = calendar.NewDate(2027, 1, 9)

func newTestMarket(code, name string, category oapi.Category, driverNames ...string) Market {
	if len(driverNames) == 0 {
		driverNames = []string{"Energy costs", "Export demand", "Stocks", "Euro exchange rate"}
	}
	return Market{Commodity: oapi.Commodity{Code: code, Name: name, Category: category}, DriverNames: driverNames}
}

var testMarkets = []Market{
	newTestMarket("WHEAT", "Wheat", oapi.CategoryGrains),
	newTestMarket("CORN", "Corn", oapi.CategoryGrains),
	newTestMarket("OATS", "Oats", oapi.CategoryGrains),
	newTestMarket("RICE", "Rice", oapi.CategoryGrains),
	newTestMarket("SOYBEAN_MEAL", "Soybean meal", oapi.CategoryOilseeds),
	newTestMarket("RAPESEED", "Rapeseed", oapi.CategoryOilseeds),
	newTestMarket("RAPESEED_MEAL", "Rapeseed meal", oapi.CategoryOilseeds),
	newTestMarket("RAW_MILK", "Raw milk", oapi.CategoryDairy),
	newTestMarket("MOZZARELLA", "Mozzarella", oapi.CategoryDairy),
	newTestMarket("GOUDA", "Gouda", oapi.CategoryDairy),
	newTestMarket("MILK_POWDER", "Milk powder", oapi.CategoryDairy),
	newTestMarket("CREAM", "Cream", oapi.CategoryDairy),
	newTestMarket("PORK", "Pork", oapi.CategoryMeat),
	newTestMarket("BEEF", "Beef", oapi.CategoryMeat),
	newTestMarket("COCOA", "Cocoa", oapi.CategorySofts),
}

// parseConversation returns the result for the last of questions.
func parseConversation(markets []Market, questions ...string) (result Result) {
	for _, question := range questions {
		result = ParseQuestion(Input{Question: question, Today: testToday, Markets: markets, Previous: result.Context})
	}
	return result
}

func parseQuery(questions ...string) Query { return parseConversation(testMarkets, questions...).Query }

func BenchmarkParseQuestion(b *testing.B) {
	TrainModel()
	for b.Loop() {
		parseQuery("How likley is Matif wheat to be above €250 in three months?")
	}
}

func BenchmarkTrainModel(b *testing.B) {
	for b.Loop() {
		examples := loadExamples()
		trainClassifier(buildTrainingSet(loadVocabulary(examples), examples))
	}
}
