package importer_test

import (
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sheaf/server/internal/importer"
	"sheaf/server/internal/importer/inputfile"
	"sheaf/server/internal/importer/problem"
)

func TestReadPrices_RefusalsNameTheCause(t *testing.T) {
	const header = "date,price\n"
	for name, testCase := range map[string]struct{ content, expectedMessage string }{
		"ambiguous date order":      {header + "03/04/2026,1\n04/04/2026,1\n", "--date-order dmy for 2026-04-03 or --date-order mdy for 2026-03-04"},
		"mixed date orders":         {header + "13/01/2026,1\n01/14/2026,1\n", `value "01/14/2026": needs another --date-order than "13/01/2026" in row 2`},
		"year possibly first":       {header + "26-01-05,1\n26-01-12,1\n", "--date-order dmy, mdy or ymd"},
		"month and day only":        {header + "Jan-05,1\nJan-12,1\n", "could be a day or a year"},
		"weeks written like months": {"KW,price\n01/2026,1\n02/2026,1\n", "could be a week or a month"},
		"ambiguous separator":       {header + "2026-01-05,4.100\n2026-01-12,980\n", `--decimal-separator "." for 4.1 or --decimal-separator "," for 4100`},
		"mixed separators":          {"2026-01-05;4.1\n2026-01-12;4,2\n", `needs another --decimal-separator than "4.1" in row 1`},
		"several price columns":     {"Date,Open,Close,Volume\n2026-01-05,1,2,3\n", "--value-column with one of: B (Open), C (Close)"},
		"price beside settlement":   {"Date,Price,Settle\n2026-01-05,1,2\n", "--value-column"},
		"price above two series":    {",Price,\nDate,Wheat,Corn\n2026-01-05,1,2\n", "--value-column"},
		"unreadable first series":   {"Date,Wheat,Corn\n2026-01-05,545'2,440\n", "--value-column"},
		"only a volume":             {"Date,Volume\n2026-01-05,1\n", "no column looks like prices"},
		"several date columns":      {"begin,end,price\n2026-01-05,2026-01-11,1\n", "--date-column with one of: A (begin), B (end)"},
		"conflicting prices":        {header + "2026-01-05,1\n2026-01-05,2\n", `row 3, column B (price), value "2": row 2 has another price (1)`},
		"series in any column":      {"port,date,price\nRouen,2026-01-05,1\nGhent,2026-01-05,2\n", `--filter "A=Rouen"`},
		"series on distinct dates":  {"product,date,price\nRye,2026-01-05,1\nOats,2026-01-06,1\n", "names several series: Rye, Oats"},
		"another commodity":         {"commodity,date,price\nCorn,2026-01-05,1\n", "names Corn, but --commodity is WHEAT"},
		"price above the header":    {"2027-01-04,1\n" + header + cleanRows, "starts a second table"},
		"second unnamed table":      {",wheat\n2026-01-05,1\n\n,corn\n2026-01-12,1\n", "starts a second table"},
		"second table":              {"date,wheat\n2026-01-05,1\n\ndate,corn\n2026-01-12,1\n", "starts a second table"},
		"unquoted decimal comma":    {header + "2026-01-05,72,01\n", "row 2: has more fields than the header"},
		"unquoted thousands":        {"date,price,note\n2026-01-05,2,392.00,\n", "row 2: has more fields than the header"},
		"unquoted comma in text":    {"date,port,low,price\n2026-01-05,Rouen, FR,1.5,2.5\n", "row 2: has more fields than the header"},
		"date moved by a comma":     {"port,date,price\nRouen,2026-01-05,1\nRouen, FR,2026-01-12,2\n", "row 3"},
		"row with other delimiter":  {header + cleanRows + "2027-01-07;2405\n", "row 4"},
		"unclosed quote":            {"date,price,note\n2026-01-05,1,\"late\n2026-01-12,2,\n", "row 2: has an opening quotation mark"},
		"invalid first date":        {header + "2026-13-01,1\n" + cleanRows, `row 2, column A (date), value "2026-13-01": is not a date`},
		"price without a date":      {header + cleanRows + ",4793.5\n", `row 4, column A (date): the price "4793.5" has no date`},
		"date serial":               {header + "46022,1\n", "format the column as dates"},
		"quarters":                  {header + "2026-Q1,1\n", `value "2026-Q1": is not a date`},
		"crop years":                {header + "2009/10,1\n2010/11,1\n", `value "2009/10": is a crop year`},
		"month grid of crop years":  {"," + monthHeaders + "\n2010/11,1,2\n", `value "2010/11": is a crop year`},
		"month grid from July":      {",Jul,Aug,Sep,Oct,Nov,Dec,Jan,Feb,Mar,Apr,May,Jun\n2025,1,2\n", "do not run from January to December"},
		"month grid with text":      {"," + monthHeaders + "\n2026,1,2,high\n", `row 2, column D (January to December), value "high"`},
		"month grid without a year": {"," + monthHeaders + "\n2025,1,2\n,,3\n", `row 3, column A: the price "3" has no date`},
		"price index":               {"date,Wheat (2020=100)\n2026-01-05,104\n", `"2020=100" contradicts`},
		"unit above a hashtag row":  {"date,price,unit\n#date,#value,#item+unit\n2026-01-05,1,KG\n", `"KG" contradicts`},
		"price per bag":             {"date,price,unit\n2026-01-05,1,90 KG\n", `"90 KG" contradicts`},
		"percentage":                {header + "2026-01-05,1.5%\n", "must not be a percentage"},
		"undecodable price":         {header + "2026-01-05,\x8044.00\n", "--encoding windows-1252"},
		"undecodable month":         {header + "2. M\xE4rz 2026,44\n", "--encoding windows-1252"},
		"undecodable, no header":    {"M\xE4rz 2026,44\n", "--encoding windows-1252"},
		"unit column":               {"date,price,unit\n2026-01-05,1,100kg\n", `"100kg" contradicts --unit t`},
		"currency column":           {"date,price,currency\n2026-01-05,1,KES\n", `"KES" contradicts`},
		"currency sign":             {header + "2026-01-05,$44\n", `"$" contradicts`},
		"subunit in the header":     {"date,Price (ct/t)\n2026-01-05,44\n", `"ct" contradicts`},
		"unit in a title":           {"Prices in EUR/100 kg\n\n" + header + cleanRows, `"100 kg" contradicts`},
		"unit in a title only":      {"Prices in EUR/100 kg\n" + cleanRows, `"100 kg" contradicts`},
		"only missing values":       {"date,price,extra\n2026-01-05,n/a,7\n", "column B (price) has no prices"},
		"empty file":                {"", "is empty"},
		"prose":                     {"Nothing to report.\n", "has no row with both a date"},
		"binary file":               {"%PDF-1.7\x00\x01", "is not a text file"},
		"xls workbook":              {"\xD0\xCF\x11\xE0\xA1\xB1\x1A\xE1", "save it as .xlsx"},
		"web page":                  {"<html><table></table></html>", "is HTML or XML"},
		"truncated workbook":        {"PK\x03\x04", "is damaged or not an xlsx workbook"},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := readPrices(writeFile(t, "prices.csv", testCase.content), importer.PriceOptions{})
			assert.ErrorContains(t, err, testCase.expectedMessage)
		})
	}
}

func TestReadPrices_RefusesOptionsThatDoNotFitTheFile(t *testing.T) {
	path := writeFile(t, "prices.csv", "date,price,grade\n12/31/2026,4.5,A\n")
	for expectedMessage, options := range map[string]importer.PriceOptions{
		`has no column "Gouda"; pass --value-column with one of: A (date), B (price)`: {ValueColumn: "Gouda"},
		"--value-column names the date column":                                        {ValueColumn: "A"},
		"is not in the form COLUMN=VALUE":                                             {Filters: []string{"A"}},
		`has no value "B"; pass --filter with one of: A`:                              {Filters: []string{"grade=B"}},
		`is not valid with --date-order "dmy"`:                                        {Options: importer.Options{DateOrder: "dmy"}},
		`is not valid with --decimal-separator ","`:                                   {Options: importer.Options{DecimalSeparator: ","}},
		`--encoding "ansi" is unknown`:                                                {Options: importer.Options{Encoding: "ansi"}},
		"is not an xlsx workbook":                                                     {Options: importer.Options{Sheet: "Prices"}},
	} {
		_, err := readPrices(path, options)
		assert.ErrorContains(t, err, expectedMessage)
	}
}

func TestReadPrices_BoundsTheListOfProblems(t *testing.T) {
	content := "date,price\n" + cleanRows + strings.Repeat("2026-01-05,high\n", problem.MaxCount+7)

	_, err := readPrices(writeFile(t, "prices.csv", content), importer.PriceOptions{})

	var problems *problem.List
	require.ErrorAs(t, err, &problems)
	assert.Len(t, problems.Problems, problem.MaxCount)
	assert.ErrorContains(t, err, "and 7 more")
}

func TestReadPrices_RefusesAnOversizedFile(t *testing.T) {
	path := writeFile(t, "prices.csv", cleanRows)
	require.NoError(t, os.Truncate(path, inputfile.MaxByteCount+1))

	_, err := readPrices(path, importer.PriceOptions{})

	assert.ErrorContains(t, err, "is larger than 20 MB")
}
