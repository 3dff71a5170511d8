package main

import (
	"fmt"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"sheaf/server/internal/calendar"
	"sheaf/server/internal/httpapi/apitest"
	"sheaf/server/internal/market/markettest"
	"sheaf/server/internal/oapi"
)

func newDailyPrices(rowCount int) []oapi.PricePoint {
	firstDate := calendar.NewDate(1950, time.January, 1)
	return markettest.NewPrices(firstDate, firstDate.AddDays(rowCount-1), 1, func(calendar.Date) float64 { return 200 })
}

func (f *fixture) exportWheatPrices() []oapi.PricePoint {
	return decodeResult[oapi.PriceList](f, "prices export --commodity WHEAT").Items
}

func TestPricesImport_ReportsTheEffect(t *testing.T) {
	f := newFixture(t)
	f.requireSuccess("prices import wheat-prices.csv" + wheatFlags)
	f.writeFile("update.csv", "Datum;Preis\n30.03.2026;217,25\n29.03.2026;n/a\n27.03.2026;216\n20.03.2026;214,5\n")

	assert.JSONEq(t, `{
		"commodityCode": "WHEAT", "addedCount": 1, "changedCount": 1, "unchangedCount": 1, "skippedCount": 1,
		"skipped": {"missingValueCount": 1, "duplicateCount": 0, "filteredCount": 0, "annotationCount": 0},
		"firstDate": "2026-03-20", "lastDate": "2026-03-30", "lastPrice": 217.25
	}`, f.requireSuccess("prices import update.csv --json"+wheatFlags))
}

func TestPricesImport_OutlierNeedsTheFlag(t *testing.T) {
	f := newFixture(t)
	f.writeFile("prices.csv", "date,price\n2026-03-09,88.95\n2026-03-02,4.31\n")

	message := f.requireFailure("prices import prices.csv" + wheatFlags)

	assert.Contains(t, message, `prices.csv, row 2, column B (price), value "88.95": 88.95 on 2026-03-09 is more than double 4.31`)
	assert.Contains(t, message, "pass --allow-outliers")
	assert.Empty(t, f.exportWheatPrices())
	assert.Equal(t, 2, decodeResult[importReport](f, "prices import prices.csv --allow-outliers"+wheatFlags).AddedCount)
}

func TestPricesImport_ReportsServerProblemsAsJSON(t *testing.T) {
	f := newFixture(t)
	f.writeFile("prices.csv", "date,price\n2026-03-02,0\n")

	assert.JSONEq(t, `{
		"message": "prices.csv, row 2, column B (price), value \"0\": 0 is not greater than 0",
		"hints": ["if 0 stands for \"no price\" in a price history, pass --missing-value with the value as written"],
		"problems": [{"file": "prices.csv", "row": 2, "column": "B", "header": "price", "value": "0", "message": "0 is not greater than 0"}]
	}`, f.requireFailure("prices import prices.csv --json"+wheatFlags))
}

// BenchmarkPriceImport covers larger files, which are slow to parse under the race detector.
func TestPricesImport_SendsAllRowsInOneRequest(t *testing.T) {
	f := newFixture(t)
	prices := newDailyPrices(1_500)
	var content strings.Builder
	for _, price := range prices {
		fmt.Fprintf(&content, "%s,%v\n", price.Date, price.Value)
	}
	f.writeFile("prices.csv", content.String())

	report := decodeResult[importReport](f, "prices import prices.csv"+wheatFlags)

	// The report repeats the counts of one response.
	assert.Equal(t, len(prices), report.AddedCount)
}

func TestPublishPrices_Accepts20000RowsInOneRequest(t *testing.T) {
	batch := oapi.PriceBatch{Unit: oapi.UnitT, Currency: "EUR", Prices: newDailyPrices(20_000)}

	response := apitest.NewServer(t).Provider.Post("/provider/commodities/WHEAT/prices", batch)

	assert.Equal(t, len(batch.Prices), apitest.Decode[oapi.PriceBatchResult](response).AddedCount)
}

func TestPricesExport_ImportsAgainUnchanged(t *testing.T) {
	f := newFixture(t)
	f.writeFile("prices.csv", "2026-03-02,4.125\n2026-03-09,4.375\n")
	f.requireSuccess("prices import prices.csv --decimal-separator ." + wheatFlags)

	for name, flags := range map[string]string{"point.csv": "", "comma.csv": " --decimal-separator ,", "book.xlsx": ""} {
		f.requireSuccess("prices export --commodity WHEAT --output " + name + flags)
		assert.Equal(t, 2, decodeResult[importReport](f, "prices import "+name+wheatFlags).UnchangedCount, name)
	}
}

func TestPricesDelete_NeedsConfirmation(t *testing.T) {
	f := newFixture(t)
	f.requireSuccess("prices import wheat-prices.csv" + wheatFlags)
	const commandLine = "prices delete --commodity WHEAT --from 2026-01-01 --to 2026-01-31"

	assert.Contains(t, f.requireFailure(commandLine), "pass --yes")
	assert.Equal(t, "Deleted prices of WHEAT: 5\n", f.requireSuccess(commandLine+" --yes"))
	assert.Len(t, f.exportWheatPrices(), 8)
}
