// Package notation parses dates, numbers and units as publishers and
// spreadsheets write them. Ambiguous text keeps all of its interpretations, so
// that the caller can choose one from a whole column.
package notation

import (
	"regexp"
	"strings"
	"unicode"
)

// maxTextByteCount exceeds the length of every date and number.
const maxTextByteCount = 80

// missingPattern matches the lower-case placeholders of statistical offices and
// databases, and the error values of English and German Excel.
var missingPattern = regexp.MustCompile(`^(?:[-.…/?]*|:(?: ?[a-z]{1,2})?|[cx]|null|nil|none|nan|missing|\\n|<na>|` +
	`n[./]? ?[adv]\.?|k\.? ?a\.?|\((?:na|[dsxz])\)|#(?:n/a(?: n/a)?|nv|div/0!|\pL+[!?]))$`)

// IsMissing reports whether text is empty or stands for a missing value.
func IsMissing(text string) bool {
	return len(text) <= maxTextByteCount && missingPattern.MatchString(strings.ToLower(normalizeText(text)))
}

// normalizeText replaces typographic characters with their ASCII equivalents,
// and removes the markers 'x and ="x" that keep a spreadsheet cell as text.
func normalizeText(text string) string {
	text = strings.Join(strings.Fields(strings.Map(normalizeRune, text)), " ")
	if quoted, isFormula := strings.CutPrefix(text, `="`); isFormula {
		return strings.TrimSuffix(quoted, `"`)
	}
	return strings.TrimPrefix(text, "'")
}

func normalizeRune(character rune) rune {
	switch {
	case character <= unicode.MaxASCII:
		return character
	case character == '−', unicode.Is(unicode.Pd, character):
		return '-'
	case character == '’':
		return '\''
	case unicode.Is(unicode.Cf, character):
		return -1
	default:
		return character
	}
}

// canBeValue is a fast precondition of every date and number.
func canBeValue(text string) bool {
	return len(text) <= maxTextByteCount && strings.ContainsAny(text, "0123456789")
}
