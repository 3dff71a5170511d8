package importer_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/xuri/excelize/v2"

	"sheaf/server/internal/importer"
)

const monthHeaders = "Jan,Feb,Mar,Apr,May,Jun,Jul,Aug,Sep,Oct,Nov,Dec"

func TestReadPrices_RefusesStackedSeries(t *testing.T) {
	for name, content := range map[string]string{
		"labels below one header":  "date,price\nWheat\n2026-01-05,1\nCorn\n2026-01-12,1\n",
		"labels above each header": "Wheat\ndate,price\n2026-01-05,1\n\nCorn\ndate,price\n2026-01-12,1\n",
		"labels without a header":  "Wheat\n2026-01-05,1\nCorn\n2026-01-12,1\n",
		"only a second label":      "date,price\n2026-01-05,1\nCorn,\n2026-01-12,1\n",
		"labels with a key":        "Product: Wheat\n2026-01-05,1\nProduct: Corn\n2026-01-12,1\n",
		"labels in their column":   ",date,price\nWheat\n,2026-01-05,1\nCorn\n,2026-01-12,1\n",
	} {
		t.Run(name, func(t *testing.T) {
			_, err := readPrices(writeFile(t, "prices.csv", content), importer.PriceOptions{})
			assert.ErrorContains(t, err, `Corn": starts a second table or series`)
		})
	}
}

func TestReadPrices_SkipsHeadingsThatNameNoOtherSeries(t *testing.T) {
	for _, heading := range []string{"Wheat", "2026", "Dezember", "Q4 2026", "____", "Note: revised", ",,see the chart", "Holiday"} {
		path := writeFile(t, "prices.csv", "Wheat\ndate,price\n2026-12-24,2392.5\n"+heading+"\n2026-12-31,2401\nEnd of report\n")

		assert.Equal(t, expectedSeries, readSeries(t, path, importer.PriceOptions{MissingValues: []string{"holiday"}}), heading)
	}
}

func TestReadPrices_MonthGrid(t *testing.T) {
	path := writeFile(t, "prices.csv", "Wheat\nYear,"+monthHeaders+",Average\n2025 1)....,201,,,,,,,,,,,212,206.5\n2026*,213,214\nSource: Desk\n")

	expected := map[string]float64{"2025-01-01": 201, "2025-12-01": 212, "2026-01-01": 213, "2026-02-01": 214}
	assert.Equal(t, expected, readSeries(t, path, importer.PriceOptions{}))
}

func TestReadPrices_MonthColumnsBesideADateAreSeries(t *testing.T) {
	path := writeFile(t, "prices.csv", "Year,Date,"+monthHeaders+"\n2026,2026-12-24,1,2,2392.5\n2026,2026-12-31,1,2,2401\n")

	assert.Equal(t, expectedSeries, readSeries(t, path, importer.PriceOptions{ValueColumn: "Mar"}))
}

func TestReadPrices_YearAndWeekColumns(t *testing.T) {
	path := writeFile(t, "prices.csv", "Jahr;KW;Preis\n2026;1;215,5\n;KW 2;218\n")

	assert.Equal(t, map[string]float64{"2025-12-29": 215.5, "2026-01-05": 218}, readSeries(t, path, importer.PriceOptions{}))
}

func TestReadPrices_UnknownColumnListsSimilarOnes(t *testing.T) {
	content := fmt.Sprintf("date%s,Hard wheat\n2026-01-05%s\n", strings.Repeat(",other", 50), strings.Repeat(",1", 51))

	_, err := readPrices(writeFile(t, "prices.csv", content), importer.PriceOptions{ValueColumn: "wheat"})

	assert.ErrorContains(t, err, "one of: AZ (Hard wheat)")
}

func TestReadPrices_WorkbookWithoutDatesGetsNoAdviceOnText(t *testing.T) {
	file := excelize.NewFile()
	addSheet(t, file, "Sheet1", []any{"Wheat", 215.5})

	_, err := readPrices(saveWorkbook(t, file), importer.PriceOptions{})

	assert.Regexp(t, "and a number$", err)
}
