package importer_test

import (
	"cmp"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"sheaf/server/internal/importer"
	"sheaf/server/internal/oapi"
)

const (
	forecastHeader    = "commodity,as_of,unit,currency,last_price,date,p10,p25,p50,p75,p90\n"
	firstForecastRow  = "WHEAT,2026-03-30,t,EUR,215.5,2026-04-27,200,210,218.5,225,235\n"
	secondForecastRow = "WHEAT,2026-03-30,t,EUR,215.5,2026-06-22,190,205,222,240,255\n"
	forecastTable     = forecastHeader + firstForecastRow + secondForecastRow
	driverTable       = "commodity,driver,contribution\nWHEAT,Ending stocks,-0.25\n"

	expectedForecastJSON = `{
		"commodityCode": "WHEAT", "asOf": "2026-03-30T00:00:00Z", "unit": "t", "currency": "EUR", "lastPrice": 215.5, "horizons": [4, 12],
		"path": [{"date": "2026-04-27", "p50": 218.5}, {"date": "2026-06-22", "p50": 222}],
		"bands": [
			{"date": "2026-04-27", "p10": 200, "p25": 210, "p75": 225, "p90": 235},
			{"date": "2026-06-22", "p10": 190, "p25": 205, "p75": 240, "p90": 255}],
		"drivers": [{"name": "Ending stocks", "direction": "down", "contribution": -0.25}]}`
	expectedForecastBody = `{"allowOutliers": false, "forecasts": [` + expectedForecastJSON + `]}`
)

// forecastFiles default to forecastTable and driverTable.
type forecastFiles struct {
	forecasts, drivers string
	options            importer.ForecastOptions
}

func (f forecastFiles) readBatch(t *testing.T) (*importer.Batch, error) {
	f.options.DriversPath = writeFile(t, "drivers.csv", cmp.Or(f.drivers, driverTable))
	return importer.ReadForecasts(writeFile(t, "forecasts.csv", cmp.Or(f.forecasts, forecastTable)), f.options)
}

func replaceOnce(old, replacement string) string {
	return strings.Replace(forecastTable, old, replacement, 1)
}

func TestReadForecasts_SavedFormsGiveTheSameRequest(t *testing.T) {
	for name, files := range map[string]forecastFiles{
		"clean":                   {},
		"values on the first row": {forecasts: forecastHeader + firstForecastRow + "WHEAT,,,,,2026-06-22,190,205,222,240,255\n"},
		"title, header and notes": {forecasts: "Outlook\n\n" + forecastHeader + firstForecastRow + forecastHeader + secondForecastRow + "Source: Desk\n"},
		"as-of option": {
			forecasts: strings.NewReplacer("as_of,", "", "2026-03-30,", "").Replace(forecastTable),
			options:   importer.ForecastOptions{AsOf: "30.03.2026"},
		},
		"German Excel": {
			forecasts: "Commodity;As of;Einheit;Währung;Last price;Datum;P10;P25;Median;P75;P90 (EUR/t)\r\n" +
				"Wheat;30.03.2026;Tonne;€;215,50 €;27.04.2026;200;210;218,5;225;235\r\nwheat;30.03.2026;t;eur;215,5;22.06.2026;190;205;222;240;255\r\n",
			drivers: "Commodity;Driver;Direction;Contribution\r\nWheat;Ending\u00A0stocks;Down;-25%\r\n",
		},
	} {
		t.Run(name, func(t *testing.T) {
			batch, err := files.readBatch(t)
			require.NoError(t, err)
			assert.JSONEq(t, expectedForecastBody, string(batch.Body))
		})
	}
}

func TestReadForecasts_WorkbookWithDriversSheet(t *testing.T) {
	file := excelize.NewFile()
	for name, content := range map[string]string{"Paths": forecastTable, "Factors": driverTable} {
		var rows [][]any
		for line := range strings.Lines(content) {
			var row []any
			for field := range strings.SplitSeq(line, ",") {
				row = append(row, field)
			}
			rows = append(rows, row)
		}
		addSheet(t, file, name, rows...)
	}

	batch, err := importer.ReadForecasts(saveWorkbook(t, file), importer.ForecastOptions{})

	require.NoError(t, err)
	assert.JSONEq(t, expectedForecastBody, string(batch.Body))
}

func TestReadForecasts_OptionalColumns(t *testing.T) {
	batch, err := forecastFiles{
		forecasts: "horizons,analyst_note,last_price_date,model," + forecastHeader + "4,Firm.,2026-03-27,v2," + firstForecastRow + ",,,," + secondForecastRow,
		drivers:   "commodity,as_of,driver,contribution,elasticity,half_life_weeks\nWHEAT,2026-03-30,Exports,0.4,0.6,4\n",
	}.readBatch(t)
	require.NoError(t, err)

	forecast := decodeBody[oapi.ForecastBatch](t, batch).Forecasts[0]
	assert.Equal(t, []int{4}, forecast.Horizons)
	assert.Equal(t, new("Firm."), forecast.AnalystNote)
	assert.Equal(t, "2026-03-27", forecast.LastPriceDate.String())
	assert.Equal(t, []oapi.Driver{{Name: "Exports", Direction: "up", Contribution: 0.4, Elasticity: new(0.6), HalfLifeWeeks: new(4.0)}}, forecast.Drivers)
	assert.Equal(t, []string{"model"}, batch.IgnoredColumns)
}

func TestReadForecasts_TimeZoneKeepsTheLocalDate(t *testing.T) {
	options := importer.ForecastOptions{Options: importer.Options{TimeZone: time.FixedZone("", 2*60*60)}}
	batch, err := forecastFiles{forecasts: strings.ReplaceAll(forecastTable, "2026-03-30", "2026-03-30 00:30"), options: options}.readBatch(t)

	require.NoError(t, err)
	assert.Contains(t, string(batch.Body), `"asOf":"2026-03-30T00:30:00+02:00"`)
}

func TestReadForecasts_RefusalsNameTheCause(t *testing.T) {
	for expectedMessage, files := range map[string]forecastFiles{
		"the header lacks p90":                             {forecasts: replaceOnce("p90", "high")},
		"could both be p10":                                {forecasts: replaceOnce("p90", "p90,P10")},
		"fill the column as_of, or pass --as-of":           {forecasts: replaceOnce("as_of", "run")},
		"differs from --as-of 2026-03-23":                  {options: importer.ForecastOptions{AsOf: "2026-03-23"}},
		"--time-zone Europe/Berlin":                        {forecasts: replaceOnce("2026-03-30", "2026-03-30 09:00")},
		`value "215.5": differs from row 2`:                {forecasts: replaceOnce("215.5", "216")},
		"row 2, column E (last_price): needs a value":      {forecasts: strings.ReplaceAll(forecastTable, "215.5", "")},
		`column I (p50), value "#N/A": needs a value`:      {forecasts: replaceOnce("218.5", "#N/A")},
		"row 2: has more fields than the header":           {forecasts: replaceOnce("218.5", "218,5")},
		`"$" contradicts the forecast's unit EUR/t`:        {forecasts: replaceOnce("218.5", "$218.5")},
		"has 2 forecasts; fill the column as_of":           {forecasts: replaceOnce("2026-03-30", "2026-03-23")},
		`value "CORN": has no forecast in`:                 {drivers: driverTable + "CORN,Yield,0.1\n"},
		`value "*WHEAT": has no forecast in`:               {drivers: driverTable + "*WHEAT,Yield,0.1\n"},
		"encoding, such as --encoding windows-1252":        {drivers: driverTable + "WHEAT,Roh\xF6l,0.1\n"},
		`value "2026-03-23": matches no forecast of WHEAT`: {drivers: "commodity,as_of,driver,contribution\nWHEAT,2026-03-23,Yield,0.1\n"},
	} {
		_, err := files.readBatch(t)
		assert.ErrorContains(t, err, expectedMessage)
	}
}

func TestReadForecasts_OmittingDriversIsExplicit(t *testing.T) {
	path := writeFile(t, "forecasts.csv", forecastTable)

	_, err := importer.ReadForecasts(path, importer.ForecastOptions{})
	assert.ErrorContains(t, err, "pass --drivers FILE, or --no-drivers")

	batch, err := importer.ReadForecasts(path, importer.ForecastOptions{OmitDrivers: true})
	require.NoError(t, err)
	assert.Contains(t, string(batch.Body), `"drivers":[]`)
}

func TestReadForecasts_LocatesRequestFields(t *testing.T) {
	batch, err := forecastFiles{}.readBatch(t)
	require.NoError(t, err)

	for field, expectedSuffix := range map[string]string{
		"forecasts[0].bands[1]":                "forecasts.csv, row 3",
		"forecasts[0].bands[1].p10":            `row 3, column G (p10), value "190"`,
		"forecasts[0].lastPrice":               `row 2, column E (last_price), value "215.5"`,
		"forecasts[0].horizons[0]":             "forecasts.csv, row 2",
		"forecasts[0].drivers[0].contribution": `drivers.csv, row 2, column C (contribution), value "-0.25"`,
	} {
		location := batch.Locate(field).String()
		assert.True(t, strings.HasSuffix(location, expectedSuffix), "%s is at %s", field, location)
	}
}

func TestReadForecasts_JSONShapes(t *testing.T) {
	for _, content := range []string{expectedForecastBody, "\uFEFF[" + expectedForecastJSON + "]", expectedForecastJSON} {
		batch, err := importer.ReadForecasts(writeFile(t, "forecasts.JSON", content), importer.ForecastOptions{AllowOutliers: true})
		require.NoError(t, err)
		assert.JSONEq(t, strings.Replace(expectedForecastBody, "false", "true", 1), string(batch.Body))
	}
}

func TestReadForecasts_JSONErrorsNameTheLine(t *testing.T) {
	for _, content := range []string{"{\n\"unit\": t\n}", "{\n\"analystNote\": \"M\xE4rz\"\n}"} {
		_, err := importer.ReadForecasts(writeFile(t, "forecasts.json", content), importer.ForecastOptions{})
		assert.ErrorContains(t, err, "forecasts.json, line 2")
	}
}
