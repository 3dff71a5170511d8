// Package format renders prices, percentages, units and dates as the app does,
// for text that the server composes.
package format

import (
	"strings"

	"github.com/shopspring/decimal"

	"sheaf/server/internal/oapi"
)

const (
	minusSign      = "\u2212"
	digitGroupSize = 3
)

// Formatter renders numbers with a reader's separators. An oapi.NumberFormat
// converts to it.
type Formatter oapi.NumberFormat

// English is the Formatter for a reader whose number format is unknown.
var English = Formatter{DecimalSeparator: ".", GroupingSeparator: ","}

// FormatNumber renders value with decimalCount decimals, rounded half away from
// zero: "10,500.00", "−1.3".
func (f Formatter) FormatNumber(value float64, decimalCount int) string {
	return f.formatWithSign(value, decimalCount, "")
}

// FormatSignedNumber is like FormatNumber, with a plus sign on a positive
// result. A value that rounds to zero has no sign.
func (f Formatter) FormatSignedNumber(value float64, decimalCount int) string {
	return f.formatWithSign(value, decimalCount, "+")
}

// FormatPercent renders a percentage with one decimal: "4.2%".
func (f Formatter) FormatPercent(percent float64) string {
	return f.FormatNumber(percent, 1) + "%"
}

// FormatSignedPercent renders a change with one decimal: "+4.2%", "−1.3%", "0.0%".
func (f Formatter) FormatSignedPercent(percent float64) string {
	return f.FormatSignedNumber(percent, 1) + "%"
}

// FormatPrice renders price with the commodity's decimals: "215.50".
func (f Formatter) FormatPrice(price float64, commodity oapi.Commodity) string {
	return f.FormatNumber(price, commodity.PriceDecimals)
}

// FormatPriceWithUnit renders price with the commodity's unit: "51.20 EUR/100 kg".
func (f Formatter) FormatPriceWithUnit(price float64, commodity oapi.Commodity) string {
	return f.FormatPrice(price, commodity) + " " + PriceUnit(commodity.Currency, commodity.Unit)
}

func (f Formatter) formatWithSign(value float64, decimalCount int, positiveSign string) string {
	rounded := decimal.NewFromFloat(value).Round(int32(decimalCount))
	integerDigits, fractionDigits, hasFraction := strings.Cut(rounded.Abs().StringFixed(int32(decimalCount)), ".")

	var text strings.Builder
	if rounded.IsNegative() {
		text.WriteString(minusSign)
	} else if rounded.IsPositive() {
		text.WriteString(positiveSign)
	}
	for index, digit := range integerDigits {
		if index > 0 && (len(integerDigits)-index)%digitGroupSize == 0 {
			text.WriteString(f.GroupingSeparator)
		}
		text.WriteRune(digit)
	}
	if hasFraction {
		text.WriteString(f.DecimalSeparator + fractionDigits)
	}
	return text.String()
}
