package notation

import (
	"regexp"
	"slices"
	"strings"
	"time"
)

const (
	dayExpression       = `(\d{1,2})(?:st|nd|rd|th)?`
	monthNameExpression = `(\pL{3,9})`
	yearExpression      = `'?(\d{4}|\d{2})`
	separatorExpression = `[-/., ]`
)

// fixedLayouts match lower-case text. fields names the capture groups for
// buildDate. The layouts that can also be numbers accept fewer years.
var fixedLayouts = []struct {
	fields  string
	pattern *regexp.Regexp
}{
	{"ymd", regexp.MustCompile(`^(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})$`)},
	{"ymd", regexp.MustCompile(`^(19\d\d|20\d\d)(\d{2})(\d{2})$`)},
	{"ym", regexp.MustCompile(`^(\d{4})(?:[-/]|[- ]?m)(\d{1,2})$`)},
	{"my", regexp.MustCompile(`^(\d{1,2})[-/.](19\d\d|20\d\d)$`)},
	{"yw", regexp.MustCompile(`^(\d{4})[-/ ]?k?w ?(\d{1,2})$`)},
	{"wy", regexp.MustCompile(`^(?:k?w|week|woche) ?(\d{1,2})[-/., ]+(\d{4})$`)},
	{"dmy", compileLayout(dayExpression, monthNameExpression, yearExpression)},
	{"mdy", compileLayout(monthNameExpression, dayExpression+separatorExpression, yearExpression)},
	{"ymd", compileLayout(`(\d{4})`, monthNameExpression, dayExpression)},
	{"my", compileLayout(monthNameExpression, yearExpression)},
	{"ym", compileLayout(`(\d{4})`, monthNameExpression)},
}

func compileLayout(parts ...string) *regexp.Regexp {
	return regexp.MustCompile("^" + strings.Join(parts, separatorExpression+"*") + "$")
}

const weekdayExpression = `(?:(?:mon|tues|wednes|thurs|fri|satur|sun)day|(?:mon|diens|donners|frei|sams|sonn)tag|mittwoch|` +
	`mon|tues?|wed|thu(?:rs?)?|fri|sat|sun|mo|di|mi|do|fr|sa|so)\.?`

var weekdayPattern = regexp.MustCompile(`^` + weekdayExpression + `[, ]+|[, ]+\(?` + weekdayExpression + `\)?$`)

// monthNames holds the English, German, French and Spanish names of each month.
var monthNames = [12][]string{
	{"jan", "january", "januar", "jän", "jänner", "janv", "janvier", "ene", "enero"},
	{"feb", "february", "februar", "febr", "févr", "février", "febrero"},
	{"mar", "march", "mär", "märz", "mrz", "maerz", "mars", "marzo"},
	{"apr", "april", "avr", "avril", "abr", "abril"},
	{"may", "mai", "mayo"},
	{"jun", "june", "juni", "juin", "junio"},
	{"jul", "july", "juli", "juil", "juillet", "julio"},
	{"aug", "august", "août", "ago", "agosto"},
	{"sep", "sept", "september", "septembre", "septiembre"},
	{"oct", "october", "okt", "oktober", "octobre", "octubre"},
	{"nov", "november", "novembre", "noviembre"},
	{"dec", "december", "dez", "dezember", "déc", "décembre", "dic", "diciembre"},
}

// ParseMonthName parses a month name or its abbreviation.
func ParseMonthName(text string) (time.Month, bool) {
	name := strings.TrimSuffix(strings.ToLower(text), ".")
	index := slices.IndexFunc(monthNames[:], func(names []string) bool { return slices.Contains(names, name) })
	return time.Month(index + 1), index >= 0
}
