package format_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"sheaf/server/internal/calendar"
	"sheaf/server/internal/format"
	"sheaf/server/internal/oapi"
)

func TestFormatNumber_RoundsDecimalValueAndGroupsDigits(t *testing.T) {
	tests := []struct {
		value        float64
		decimalCount int
		expected     string
	}{
		{1.74, 2, "1.74"},
		{10500, 0, "10,500"},
		{1234567.8, 2, "1,234,567.80"},
		{1.005, 2, "1.01"},
		{999.995, 2, "1,000.00"},
		{-100.25, 1, "−100.3"},
		{-0.04, 1, "0.0"},
	}
	for _, test := range tests {
		assert.Equal(t, test.expected, format.English.FormatNumber(test.value, test.decimalCount))
	}
}

func TestFormatNumber_UsesGivenSeparators(t *testing.T) {
	assert.Equal(t, "4.500,50", format.Formatter{DecimalSeparator: ",", GroupingSeparator: "."}.FormatNumber(4500.5, 2))
	assert.Equal(t, "4500,50", format.Formatter{DecimalSeparator: ","}.FormatNumber(4500.5, 2))
}

func TestFormatSignedPercent_SignsAllButZero(t *testing.T) {
	for percent, expected := range map[float64]string{4.2: "+4.2%", -1.25: "−1.3%", 0.04: "0.0%", -0.04: "0.0%"} {
		assert.Equal(t, expected, format.English.FormatSignedPercent(percent))
	}
}

func TestFormatPercent_OmitsPlusSign(t *testing.T) {
	assert.Equal(t, "4.0%", format.English.FormatPercent(4))
}

func TestFormatPriceWithUnit_UsesDecimalsAndUnitOfCommodity(t *testing.T) {
	for expected, commodity := range map[string]oapi.Commodity{
		"51.20 EUR/100 kg":   {Currency: "EUR", Unit: oapi.UnitN100Kg, PriceDecimals: 2},
		"51 GBP/t":           {Currency: "GBP", Unit: oapi.UnitT},
		"51.2 USD/short ton": {Currency: "USD", Unit: oapi.UnitShortTon, PriceDecimals: 1},
	} {
		assert.Equal(t, expected, format.English.FormatPriceWithUnit(51.2, commodity))
	}
}

func TestDateFormats(t *testing.T) {
	date := calendar.NewDate(2026, time.March, 9)

	assert.Equal(t, "9 Mar", format.ShortDate(date))
	assert.Equal(t, "9 Mar 2026", format.Date(date))
	assert.Equal(t, "9 March 2026", format.LongDate(date))
}
