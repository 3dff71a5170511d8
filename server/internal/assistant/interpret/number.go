package interpret

import (
	"math"
	"strconv"
	"strings"
)

const (
	numberPlaceholder = "@number"
	// maxNumber keeps later integer and date arithmetic from overflowing.
	maxNumber = 1e9
)

// numberEntity is a number in digits or in words.
type numberEntity struct {
	// value is never negative.
	value float64
	// decimalValue is the other reading of "1.850" or "one eighty", and 0 for an
	// unambiguous number.
	decimalValue float64
	// sign is 1 or -1 if one was typed, and 0 otherwise.
	sign float64
}

var numberWords = map[string]float64{
	"zero": 0, "one": 1, "two": 2, "three": 3, "four": 4, "five": 5, "six": 6, "seven": 7, "eight": 8, "nine": 9,
	"ten": 10, "eleven": 11, "twelve": 12, "thirteen": 13, "fourteen": 14, "fifteen": 15, "sixteen": 16,
	"seventeen": 17, "eighteen": 18, "nineteen": 19, "twenty": 20, "thirty": 30, "forty": 40, "fifty": 50,
	"sixty": 60, "seventy": 70, "eighty": 80, "ninety": 90,
}

var ordinalWords = map[string]float64{
	"first": 1, "second": 2, "third": 3, "fourth": 4, "fifth": 5, "sixth": 6, "seventh": 7, "eighth": 8, "ninth": 9,
	"tenth": 10, "eleventh": 11, "twelfth": 12, "thirteenth": 13, "fourteenth": 14, "fifteenth": 15, "sixteenth": 16,
	"seventeenth": 17, "eighteenth": 18, "nineteenth": 19, "twentieth": 20, "thirtieth": 30,
}

func matchNumber(tokens tokenList, start int) (token, int) {
	number, isDigits := parseDigits(tokens[start].text)
	end := start + 1
	if !isDigits {
		number.value, end = parseNumberWords(tokens, start)
		isPronoun := tokens[start].is("one") && end == start+1 && !tokens.at(end).is("%", "euro") && !isTimeUnit(tokens.at(end))
		if end == start || isPronoun {
			return token{}, 0
		}
		if number.value >= 100 && !tokens[start:end].hasWord("hundred", "thousand") {
			number.decimalValue = roundDecimals(number.value / 100)
		}
	}
	if tokens.at(end).is("and") && tokens.at(end+1).is("a") && tokens.at(end+2).is("half") {
		number.value, end = number.value+0.5, end+3
	}
	if tokens.at(end).is("k", "thousand", "grand") {
		number.value, number.decimalValue, end = roundDecimals(number.value*1000), 0, end+1
	}
	return newPlaceholder(numberPlaceholder, number), end
}

// parseDigits reads "4,500", "4.500", "1,85" and "4.500,50". A last separator
// before exactly three digits groups thousands.
func parseDigits(text string) (numberEntity, bool) {
	var number numberEntity
	switch text[0] {
	case '-':
		number.sign, text = -1, text[1:]
	case '+':
		number.sign, text = 1, text[1:]
	}
	if text == "" || text[0] < '0' || text[0] > '9' {
		return numberEntity{}, false
	}
	if _, isDate := parseNumericDate(text); isDate {
		return numberEntity{}, false
	}
	groups := strings.FieldsFunc(text, func(character rune) bool { return strings.ContainsRune(".,'", character) })
	lastGroup := groups[len(groups)-1]
	if len(groups) > 1 {
		groups[len(groups)-1] = "." + lastGroup
	}
	value, err := strconv.ParseFloat(strings.Join(groups, ""), 64)
	number.value = value
	hasBothSeparators := strings.Contains(text, ".") && strings.Contains(text, ",")
	if len(groups) > 1 && len(lastGroup) == 3 && groups[0] != "0" && !hasBothSeparators {
		number.value, number.decimalValue = roundDecimals(value*1000), value
	}
	return number, err == nil && number.value <= maxNumber
}

// parseNumberWords reads "four thousand five hundred", "two fifty" (250) and
// "one point eight five". It returns end == start if there is no number.
func parseNumberWords(tokens tokenList, start int) (value float64, end int) {
	value, end = parseHundreds(tokens, start)
	if end == start {
		return 0, start
	}
	if tokens.at(end).is("thousand") {
		value, end = addRemainder(value*1000, tokens, end+1, parseHundreds)
	}
	if tokens.at(end).is("point", "comma") {
		digits, index := "", end+1
		for part, next := parseTens(tokens, index); next > index; part, next = parseTens(tokens, index) {
			digits, index = digits+strconv.Itoa(int(part)), next
		}
		if fraction, err := strconv.ParseFloat("."+digits, 64); err == nil {
			return roundDecimals(value + fraction), index
		}
	}
	return value, end
}

func parseHundreds(tokens tokenList, start int) (value float64, end int) {
	value, end = parseTens(tokens, start)
	if end == start {
		return 0, start
	}
	if tokens.at(end).is("hundred") {
		return addRemainder(value*100, tokens, end+1, parseTens)
	}
	if tens, next := parseTens(tokens, end); tens >= 10 && !isTimeUnit(tokens.at(next)) {
		return value*100 + tens, next
	}
	return value, end
}

func parseTens(tokens tokenList, start int) (value float64, end int) {
	value, isNumber := numberWords[tokens.at(start).text]
	if !isNumber {
		return 0, start
	}
	if ones := numberWords[tokens.at(start+1).text]; value >= 20 && ones > 0 && ones < 10 {
		return value + ones, start + 2
	}
	return value, start + 1
}

// addRemainder adds the number that may follow "hundred" or "thousand" at start.
func addRemainder(value float64, tokens tokenList, start int, parse func(tokenList, int) (float64, int)) (float64, int) {
	remainderStart := tokens.skipWords(start, "and")
	if remainder, end := parse(tokens, remainderStart); end > remainderStart && !isTimeUnit(tokens.at(end)) {
		return value + remainder, end
	}
	return value, start
}

// roundDecimals removes the binary floating-point error of a sum or product.
func roundDecimals(value float64) float64 { return math.Round(value*1e6) / 1e6 }

// matchOrdinal masks "20th" without a month, so that it is not read as a price.
func matchOrdinal(tokens tokenList, start int) (token, int) {
	if tokens[start].hasConcept(numberPlaceholder) && tokens.at(start+1).is("st", "nd", "rd", "th") {
		return tokens[start+1], start + 2
	}
	return token{}, 0
}
