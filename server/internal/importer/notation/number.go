package notation

import (
	"regexp"
	"strconv"
	"strings"
)

// DecimalSeparator is the character before a number's fraction.
type DecimalSeparator string

// The decimal separators.
const (
	DecimalPoint DecimalSeparator = "."
	DecimalComma DecimalSeparator = ","
)

var (
	// statusFlagPattern matches a footnote mark, or a flag such as p (provisional).
	statusFlagPattern    = regexp.MustCompile(`(?: ?\*+| [bdeprsu]{1,2}| ?\([bdeprsu]{1,2}\))$`)
	trailingMinusPattern = regexp.MustCompile(`^(.*\d)-$`)
	// numberPattern captures sign, prefix, sign, digits, exponent and suffix.
	// The ",-" of a German whole amount is dropped.
	numberPattern = regexp.MustCompile(`^([-+]?)([^\d.,+-]*)([-+]?)([.,]?\d(?:[\d.,' ]*\d)?)(?:[.,]-{1,2})?([eE][-+]?\d{1,2})?(.*)$`)

	// Both patterns capture the integer digits and the fraction.
	decimalPointPattern = regexp.MustCompile(`^(\d*|[1-9]\d{0,2}(?:(?:,\d{3})+|(?: \d{3})+|(?:'\d{3})+))(?:\.(\d+))?$`)
	decimalCommaPattern = regexp.MustCompile(`^(\d*|[1-9]\d{0,2}(?:(?:\.\d{3})+|(?: \d{3})+|(?:'\d{3})+))(?:,(\d+))?$`)

	groupSeparatorRemover = strings.NewReplacer(",", "", ".", "", " ", "", "'", "")
)

// Number is a parsed number with its value under each decimal separator.
type Number struct {
	// Label is the currency written with the number, such as "€" or "EUR/t".
	Label string
	// IsPercent is true for "42%", whose value is 0.42.
	IsPercent bool

	withPoint, withComma interpretation[float64]
}

type interpretation[T any] struct {
	value   T
	isValid bool
}

// NewNumber returns a Number that has value under both separators.
func NewNumber(value float64) Number {
	exact := interpretation[float64]{value, true}
	return Number{withPoint: exact, withComma: exact}
}

// IsValid reports whether the text is valid under at least one decimal separator.
func (n Number) IsValid() bool { return n.withPoint.isValid || n.withComma.isValid }

// Resolve returns the value under separator, and whether the text is valid under it.
func (n Number) Resolve(separator DecimalSeparator) (float64, bool) {
	if separator == DecimalComma {
		return n.withComma.value, n.withComma.isValid
	}
	return n.withPoint.value, n.withPoint.isValid
}

// ParseNumber parses text such as "2,392.00", "2.392,00", "€44.00" or "72,01 p".
// It reports whether the result is valid.
func ParseNumber(text string) (Number, bool) {
	if !canBeValue(text) {
		return Number{}, false
	}
	text = statusFlagPattern.ReplaceAllString(normalizeText(text), "")
	if strings.HasPrefix(text, "(") && strings.HasSuffix(text, ")") {
		text = "-" + text[1:len(text)-1]
	} else if strings.HasSuffix(text, "-") {
		text = trailingMinusPattern.ReplaceAllString(text, "-$1")
	}
	match := numberPattern.FindStringSubmatch(text)
	if match == nil {
		return Number{}, false
	}
	sign, digits, exponent := match[1]+match[3], match[4], match[5]

	number := Number{Label: strings.TrimSpace(match[2] + match[6])}
	if number.Label == "%" && exponent == "" {
		number, exponent = Number{IsPercent: true}, "e-2"
	} else if number.Label != "" && !priceLabelPattern.MatchString(number.Label) {
		return Number{}, false
	}
	number.withPoint = parseDigits(decimalPointPattern, sign, digits, exponent)
	number.withComma = parseDigits(decimalCommaPattern, sign, digits, exponent)
	return number, number.IsValid()
}

func parseDigits(pattern *regexp.Regexp, sign, digits, exponent string) interpretation[float64] {
	match := pattern.FindStringSubmatch(digits)
	if match == nil {
		return interpretation[float64]{}
	}
	value, err := strconv.ParseFloat(sign+groupSeparatorRemover.Replace(match[1])+"."+match[2]+exponent, 64)
	return interpretation[float64]{value, err == nil}
}
