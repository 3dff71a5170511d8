package importer_test

import (
	"archive/zip"
	"bytes"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"sheaf/server/internal/importer"
)

const priceSheet = "Prices"

var (
	firstDate  = time.Date(2026, time.December, 24, 0, 0, 0, 0, time.UTC)
	secondDate = time.Date(2026, time.December, 31, 17, 30, 0, 0, time.UTC)
)

// addPriceSheet adds expectedSeries below a title, with an unnamed date column.
func addPriceSheet(t *testing.T, file *excelize.File) *excelize.File {
	addSheet(t, file, priceSheet, []any{"Weekly prices"}, []any{nil, "Wheat"}, []any{firstDate, 2392.5}, []any{secondDate, 2401})
	return file
}

func setNumberFormat(t *testing.T, file *excelize.File, columnLetter, numberFormat string) error {
	style, err := file.NewStyle(&excelize.Style{CustomNumFmt: &numberFormat})
	require.NoError(t, err)
	return file.SetColStyle(priceSheet, columnLetter, style)
}

func TestReadPrices_WorkbookFormsGiveTheSameSeries(t *testing.T) {
	for name, modify := range map[string]func(*excelize.File) error{
		"rounding number format": func(file *excelize.File) error { return setNumberFormat(t, file, "B", `#,##0 "EUR/day"`) },
		"currency number format": func(file *excelize.File) error { return setNumberFormat(t, file, "B", `#,##0\ [$€-407];[Red]\-0`) },
		"month date format":      func(file *excelize.File) error { return setNumberFormat(t, file, "A", "[$-407]mmm yy") },
		"number stored as text":  func(file *excelize.File) error { return file.SetCellStr(priceSheet, "B4", "2.401,00") },
		"date stored as text":    func(file *excelize.File) error { return file.SetCellStr(priceSheet, "A4", "31.12.2026") },
		"merged title":           func(file *excelize.File) error { return file.MergeCell(priceSheet, "A1", "B1") },
		"date without a price": func(file *excelize.File) error {
			return file.SetCellValue(priceSheet, "A5", firstDate.AddDate(50, 0, 0))
		},
		"hidden sheet": func(file *excelize.File) error {
			addSheet(t, file, "Parameters", []any{firstDate, 1})
			return file.SetSheetVisible("Parameters", false)
		},
		"sheet of notes": func(file *excelize.File) error {
			addSheet(t, file, "Notes", []any{"Date", firstDate})
			return nil
		},
	} {
		t.Run(name, func(t *testing.T) {
			file := addPriceSheet(t, excelize.NewFile())
			require.NoError(t, modify(file))
			assert.Equal(t, expectedSeries, readSeries(t, saveWorkbook(t, file), importer.PriceOptions{}))
		})
	}
}

func TestReadPrices_Workbook1904DateSystem(t *testing.T) {
	file := excelize.NewFile()
	require.NoError(t, file.SetWorkbookProps(&excelize.WorkbookPropsOptions{Date1904: new(true)}))

	assert.Equal(t, expectedSeries, readSeries(t, saveWorkbook(t, addPriceSheet(t, file)), importer.PriceOptions{}))
}

func TestReadPrices_WorkbookWithCSVExtension(t *testing.T) {
	content, err := addPriceSheet(t, excelize.NewFile()).WriteToBuffer()
	require.NoError(t, err)

	assert.Equal(t, expectedSeries, readSeries(t, writeFile(t, "prices.csv", content.String()), importer.PriceOptions{}))
}

func TestReadPrices_NumberCellIgnoresTheDecimalSeparator(t *testing.T) {
	file := excelize.NewFile()
	addSheet(t, file, priceSheet, []any{firstDate, 4.125})
	options := importer.PriceOptions{Options: importer.Options{DecimalSeparator: ","}}

	assert.Equal(t, map[string]float64{"2026-12-24": 4.125}, readSeries(t, saveWorkbook(t, file), options))
}

func TestReadPrices_MergedGroupHeaders(t *testing.T) {
	file := excelize.NewFile()
	addSheet(t, file, priceSheet,
		[]any{"Date", "Corn", nil, "Wheat"}, []any{nil, "Bid", "Ask", "Bid", "Ask"},
		[]any{firstDate, 1, 2, 3, 2392.5}, []any{secondDate, 1, 2, 3, 2401})
	for start, end := range map[string]string{"A1": "A2", "B1": "C1", "D1": "E1"} {
		require.NoError(t, file.MergeCell(priceSheet, start, end))
	}

	assert.Equal(t, expectedSeries, readSeries(t, saveWorkbook(t, file), importer.PriceOptions{ValueColumn: "Wheat Ask"}))
}

func TestReadPrices_SeveralSheetsNeedTheSheetOption(t *testing.T) {
	file := addPriceSheet(t, excelize.NewFile())
	addSheet(t, file, "Monthly", []any{firstDate, 1})
	path := saveWorkbook(t, file)

	_, err := readPrices(path, importer.PriceOptions{})

	assert.ErrorContains(t, err, `pass --sheet with one of: "Prices", "Monthly"`)
	assert.Equal(t, expectedSeries, readSeries(t, path, importer.PriceOptions{Options: importer.Options{Sheet: "prices"}}))
}

func TestReadPrices_RefusesBooleansAndFormulasWithoutResult(t *testing.T) {
	file := addPriceSheet(t, excelize.NewFile())
	require.NoError(t, file.SetCellBool(priceSheet, "B4", true))
	require.NoError(t, file.SetCellValue(priceSheet, "A5", firstDate))
	require.NoError(t, file.SetCellFormula(priceSheet, "B5", "B3*2"))

	// excelize saves a formula with an empty string as its result; other writers save none.
	file, err := excelize.OpenFile(saveWorkbook(t, file))
	require.NoError(t, err)
	const sheetPath = "xl/worksheets/sheet2.xml"
	sheetXML, _ := file.Pkg.Load(sheetPath)
	file.Pkg.Store(sheetPath, bytes.ReplaceAll(sheetXML.([]byte), []byte(` t="str"`), nil))

	_, err = readPrices(saveWorkbook(t, file), importer.PriceOptions{})

	assert.ErrorContains(t, err, `sheet "Prices", row 4, column B (Wheat), value "TRUE": is not a number`)
	assert.ErrorContains(t, err, `value "=B3*2": is a formula without a saved result`)
}

func TestReadPrices_RefusesAWorkbookThatUnpacksBeyondTheLimit(t *testing.T) {
	var content strings.Builder
	archive := zip.NewWriter(&content)
	_, err := archive.CreateRaw(&zip.FileHeader{Name: "xl/worksheets/sheet1.xml", UncompressedSize64: 200<<20 + 1})
	require.NoError(t, err)
	require.NoError(t, archive.Close())

	_, err = readPrices(writeFile(t, "book.xlsx", content.String()), importer.PriceOptions{})

	assert.ErrorContains(t, err, "unpacks to more than 200 MB")
}
