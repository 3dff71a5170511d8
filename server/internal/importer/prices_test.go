package importer_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"

	"sheaf/server/internal/importer"
	"sheaf/server/internal/oapi"
)

const cleanRows = "2026-12-24,2392.50\n2026-12-31,2401\n"

func TestReadPrices_SavedFormsGiveTheSameSeries(t *testing.T) {
	utf16Text, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().
		String("Datum\tPreis\r\n24.12.2026\t2.392,50 €\r\n31.12.2026\t2.401,00 €\r\n")
	require.NoError(t, err)

	for name, content := range map[string]string{
		"clean":                      "date,price\n" + cleanRows,
		"no header":                  cleanRows,
		"no header, decimal comma":   "24.12.2026;2392,50\n31.12.2026;2401,00",
		"BOM, CRLF and upper case":   "\uFEFFDATE,PRICE\r\n2026-12-24,2392.50\r\n2026-12-31,2401\r\n",
		"lone CR":                    "date,price\r2026-12-24,2392.50\r2026-12-31,2401\r",
		"UTF-16 with tabs":           utf16Text,
		"delimiter directive":        "sep=;\nDatum;Preis\n24.12.2026;2.392,50\n31.12.2026;2.401\n",
		"pipes":                      "date|price\n2026-12-24|2392.5\n2026-12-31|2401\n",
		"spaces around fields":       "date , price\n2026-12-24 , \"2,392.50\"\n 2026-12-31, 2401 \n",
		"newest first":               "date,price\n12/31/2026,2401\n12/24/2026,2392.5\n",
		"two-digit years":            "date,price\n24/12/26,2392.5\n31/12/26,2401\n",
		"price before date":          "wheat,day\n2392.5,2026-12-24\n2401,2026-12-31\n",
		"title and empty rows":       "Wheat, weekly\nExported:,2027-01-04\nRows:,2\n,,\n\ndate,price\n,\n" + cleanRows,
		"quotes in a title":          "\"Wheat\" prices\ndate,price,note\n2026-12-24,\"2,392.5\",5\" rain\n2026-12-31,2401,\n",
		"undecodable unused text":    "M\xE4rkte\ndate,Preis \x80,note\n2026-12-24,2392.5,K\xF6ln\n2026-12-31,2401,\n",
		"comments and footnotes":     "# export\ndate,price\n# 2026-12-17,1\n" + cleanRows + "Source: Desk, 2026\n1) provisional, may change\n",
		"repeated header":            "date,price\n2026-12-24,2392.5\nPage 2\ndate,price\n2026-12-31,2401\n",
		"totals":                     "date,price\n" + cleanRows + "Average,2396.75\nSumme,4793.5\n",
		"row counter":                ",date,wheat\n0,2026-12-24,2392.5\n1,2026-12-31,2401\n",
		"numeric header":             "date,2026\n" + cleanRows,
		"volume and week columns":    "KW;Datum;Weizen;Umsatz\n52;24.12.2026;2392,5;10\n53;31.12.2026;2401;20\n",
		"extra numeric column":       "date,price,extra\n2026-12-24,2392.5,7\n2026-12-31,2401,8\n",
		"unnamed note column":        "date,price\n2026-12-24,2392.5,holiday\n2026-12-31,2401,\n",
		"constant second date":       "updated,week ending,price\n2027-01-04,2026-12-24,2392.5\n2027-01-04,2026-12-31,2401\n",
		"date and period columns":    "DATE,TIME PERIOD,Wheat (X.EUR.A)\n2026-12-24,24 Dec 2026,2392.5\n2026-12-31,31 Dec 2026,2401\n",
		"matching unit columns":      "date,value,unit,currency\n2026-12-24,2392.5,tonne,EUR\n2026-12-31,2401,t,€\n",
		"price beside open and high": "Date,Price,Open,High,Vol.,Change %\n\"Dec 31, 2026\",\"2,401.00\",1,2,1.2K,0.4%\n\"Dec 24, 2026\",\"2,392.50\",1,2,,-0.1%\n",
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, expectedSeries, readSeries(t, writeFile(t, "prices.csv", content), importer.PriceOptions{}))
		})
	}
}

type priceFile struct {
	content string
	options importer.PriceOptions
}

func TestReadPrices_OptionsSelectTheSeries(t *testing.T) {
	const quotes = "Date,Open,Close (EUR/t),Adj Close\n2026-12-24,1,2392.5,2\n2026-12-31,1,2401,2\n"
	for name, file := range map[string]priceFile{
		"column by header": {quotes, importer.PriceOptions{ValueColumn: "close"}},
		"column by letter": {quotes, importer.PriceOptions{ValueColumn: "C"}},
		"three header rows": {
			"Price,Close,High\nTicker,W,W\nDate,,\n2026-12-24,2392.5,1\n2026-12-31,2401,1\n",
			importer.PriceOptions{ValueColumn: "Close"},
		},
		"date column": {
			"begin,end,price\n2026-12-18,2026-12-24,2392.5\n2026-12-25,2026-12-31,2401\n",
			importer.PriceOptions{DateColumn: "end"},
		},
		"filter": {
			"product,date,price\nWheat,2026-12-24,2392.5\nCorn,2026-12-24,5\nWheat,2026-12-31,2401\n",
			importer.PriceOptions{Filters: []string{"Product=wheat"}},
		},
		"filter with two values": {
			"market,date,price\nOld,2026-12-24,2392.5\nNew,2026-12-31,2401\n",
			importer.PriceOptions{Filters: []string{"A=Old", "A=New"}},
		},
		"missing value":     {cleanRows + "2027-01-07,0\n", importer.PriceOptions{MissingValues: []string{"0"}}},
		"ignored file unit": {"date,USD/bu\n" + cleanRows, importer.PriceOptions{IgnoreFileUnits: true}},
		"encoding": {
			"2026-12-24;2392,5 \x80\n2026-12-31;2401 \x80\n2027-01-07;\x85\n",
			importer.PriceOptions{Options: importer.Options{Encoding: "windows-1252"}},
		},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, expectedSeries, readSeries(t, writeFile(t, "prices.csv", file.content), file.options))
		})
	}
}

func TestReadPrices_MonthlyStatistics(t *testing.T) {
	for name, file := range map[string]priceFile{
		"series id as header": {content: "observation_date,PWHEAMT\n2026-10-01,.\n2026-11-01,215.5\n2026-12-01,218\n"},
		"dotted first days":   {content: "01.11.2026;215,5\n01.12.2026;218\n"},
		"two-digit years":     {content: "Month,Price\nNov-26,215.5\nDec-26,218\n"},
		"names, units and codes": {
			"Monthly prices\nUpdated on January 04, 2027\n\n,Crude oil,\"Wheat, EU\"\n,($/bbl),(€/mt)\n,OIL,WHEAT_EU\n" +
				"2026M10,70,…\n2026M11,71,215.5\n2026M12,72,218\n",
			importer.PriceOptions{ValueColumn: "Wheat, EU"},
		},
		"SDMX": {content: "DATAFLOW,LAST UPDATE,geo,TIME_PERIOD,OBS_VALUE,OBS_FLAG,DECIMALS\n" +
			"X(1.0),04/01/27 11:00:00,DE,2026-11,215.5,,2\nX(1.0),04/01/27 11:00:00,DE,2026-12,218,p,2\n"},
		"dates across the columns": {
			"freq,geo\\TIME_PERIOD\t2026-10 \t2026-11 \t2026-12 \nM,DE\t: \t215.5 \t218 p\nM,FR\t1\t2\t3\n",
			importer.PriceOptions{ValueColumn: "M,DE"},
		},
		"year and month names": {content: "Erzeugerpreise;;\n;;Weizen;Veränderung\n;;EUR/t;in (%)\n2026;November;215,5;+0,4\n;Dezember;218\n;Jahresdurchschnitt;216\n" +
			"2027;Januar;...\n__________\n© Amt, 2027\nStand: 04.01.2027\n"},
		"year and month codes":   {content: "Year,Period,Value\n2026,M11,215.5\n2026,M12,218\n"},
		"marketing year rows":    {content: "Program,Year,Period,Value\nSURVEY,2026,MARKETING YEAR,216\nSURVEY,2026,NOV,215.5\nSURVEY,2026,DEC,218\n"},
		"French headers":         {content: "Année;Mois;Valeur\n2026;11;215,5\n2026;12;218\n"},
		"year and month numbers": {content: "Year,Month,Wheat\n2026,11,215.5\n2026,12,218\n"},
		"year, month and day":    {content: "Year,Month,Day,Wheat\n2026,11,1,215.5\n2026,12,1,218\n"},
	} {
		t.Run(name, func(t *testing.T) {
			series := readSeries(t, writeFile(t, "prices.csv", file.content), file.options)
			assert.Equal(t, map[string]float64{"2026-11-01": 215.5, "2026-12-01": 218}, series)
		})
	}
}

func TestReadPrices_OneValueSettlesItsColumn(t *testing.T) {
	path := writeFile(t, "prices.csv", "date;price\n03/04/2026;4.100\n03/25/2026;4.150,5\n")

	assert.Equal(t, map[string]float64{"2026-03-04": 4100, "2026-03-25": 4150.5}, readSeries(t, path, importer.PriceOptions{}))
}

func TestReadPrices_OptionsSettleAmbiguousColumns(t *testing.T) {
	path := writeFile(t, "prices.csv", "03/04/05;4.100\n")
	options := importer.PriceOptions{Options: importer.Options{DateOrder: "ymd", DecimalSeparator: ","}}

	assert.Equal(t, map[string]float64{"2003-04-05": 4100}, readSeries(t, path, options))
}

func TestReadPrices_CountsSkippedRows(t *testing.T) {
	content := "date,price,grade\n2026-12-24,200,A\n2026-12-24,200.0,A\n2026-12-24,190,B\n\n2026-12-31,#N/A,A\n2099-01-01,,A\nTotal,590\n"

	prices, err := readPrices(writeFile(t, "prices.csv", content), importer.PriceOptions{Filters: []string{"grade=A"}})

	require.NoError(t, err)
	assert.Equal(t, importer.SkippedRows{MissingValueCount: 2, DuplicateCount: 1, FilteredCount: 1, AnnotationCount: 1}, prices.Skipped)
}

func TestReadPrices_TranslatesServerDetails(t *testing.T) {
	path := writeFile(t, "prices.csv", "Title\n\ndate,price\n2026-12-17,.\n"+cleanRows)
	prices, err := readPrices(path, importer.PriceOptions{})
	require.NoError(t, err)

	err = prices.Locate.TranslateDetails([]oapi.ErrorDetail{
		{Field: "prices[1].value", Message: "differs from prices[0]; set allowOutliers"},
		{Field: "prices[0].date", Message: "is in the future"},
		{Field: "unit", Message: "differs"},
	})

	assert.EqualError(t, err, "--unit: differs\n"+
		path+`, row 5, column A (date), value "2026-12-24": is in the future`+"\n"+
		path+`, row 6, column B (price), value "2401": differs from row 5; pass --allow-outliers`)
}
