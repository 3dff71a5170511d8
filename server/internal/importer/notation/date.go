package notation

import (
	"regexp"
	"strconv"
	"strings"
	"time"

	"golang.org/x/text/unicode/norm"

	"sheaf/server/internal/calendar"
)

// DateOrder is the order of day, month and year in a numeric date.
type DateOrder string

// The date orders. YearFirst is needed only for two-digit years.
const (
	DayFirst   DateOrder = "dmy"
	MonthFirst DateOrder = "mdy"
	YearFirst  DateOrder = "ymd"
)

const (
	minYear = 1700
	maxYear = 2999
	// twoDigitYearPivot is the first two-digit year of the 20th century.
	twoDigitYearPivot = 50
)

// Date is a parsed date with its value under each date order. A month is dated
// on its first day, and an ISO week on its Monday.
type Date struct {
	// IsMonth is true if the text has no day.
	IsMonth         bool
	HasTwoDigitYear bool
	// IsDotted is true for the form 03.04.2026.
	IsDotted bool
	Time     TimeOfDay

	dayFirst, monthFirst, yearFirst interpretation[calendar.Date]
}

// IsValid reports whether the text is valid under at least one date order.
func (d Date) IsValid() bool {
	return d.dayFirst.isValid || d.monthFirst.isValid || d.yearFirst.isValid
}

// NeedsDateOrder is true for 03/04/2026. It is false for 03.04.2026, which is
// day-first by convention.
func (d Date) NeedsDateOrder() bool { return d.dayFirst != d.monthFirst && !d.IsDotted }

// Resolve returns the date under order, and whether the text is valid under it.
func (d Date) Resolve(order DateOrder) (calendar.Date, bool) {
	switch order {
	case MonthFirst:
		return d.monthFirst.value, d.monthFirst.isValid
	case YearFirst:
		return d.yearFirst.value, d.yearFirst.isValid
	default:
		return d.dayFirst.value, d.dayFirst.isValid
	}
}

// orderDependentPattern is the only layout whose meaning depends on the DateOrder.
var orderDependentPattern = regexp.MustCompile(`^(\d{1,2})[-/.] ?(\d{1,2})[-/.] ?(\d{4}|\d{2})$`)

// ParseDate parses a date, a month or an ISO week, with an optional weekday and
// time of day. It reports whether the result is valid.
func ParseDate(text string) (Date, bool) {
	if !canBeValue(text) {
		return Date{}, false
	}
	text = strings.ToLower(norm.NFC.String(normalizeText(text)))
	text, timeOfDay := cutTimeOfDay(strings.Trim(text, "* "))
	text = weekdayPattern.ReplaceAllString(text, "")

	var date Date
	if match := orderDependentPattern.FindStringSubmatch(text); match != nil {
		date = Date{
			HasTwoDigitYear: len(match[3]) == 2,
			IsDotted:        strings.Count(text, ".") == 2,
			dayFirst:        buildDate(string(DayFirst), match[1:]),
			monthFirst:      buildDate(string(MonthFirst), match[1:]),
			yearFirst:       buildDate(string(YearFirst), match[1:]),
		}
	} else {
		date = parseFixedLayout(text)
	}
	date.Time = timeOfDay
	return date, date.IsValid()
}

func parseFixedLayout(text string) Date {
	for _, layout := range fixedLayouts {
		if match := layout.pattern.FindStringSubmatch(text); match != nil {
			parts := match[1:]
			date := buildDate(layout.fields, parts)
			return Date{
				IsMonth:         !strings.ContainsAny(layout.fields, "dw"),
				HasTwoDigitYear: len(parts[strings.IndexByte(layout.fields, 'y')]) == 2,
				dayFirst:        date, monthFirst: date, yearFirst: date,
			}
		}
	}
	return Date{}
}

// buildDate takes one letter in fields for each of parts: y, m, d or w (ISO week).
func buildDate(fields string, parts []string) interpretation[calendar.Date] {
	year := parseYear(parts[strings.IndexByte(fields, 'y')])
	if year < minYear || year > maxYear {
		return interpretation[calendar.Date]{}
	}
	if index := strings.IndexByte(fields, 'w'); index >= 0 {
		date := calendar.ISOWeekStart(year, parseInteger(parts[index]))
		isoYear, _ := date.ISOWeek()
		return interpretation[calendar.Date]{date, isoYear == year}
	}

	day := 1
	if index := strings.IndexByte(fields, 'd'); index >= 0 {
		day = parseInteger(parts[index])
	}
	monthText := parts[strings.IndexByte(fields, 'm')]
	month, isName := ParseMonthName(monthText)
	if !isName {
		month = time.Month(parseInteger(monthText))
	}
	date := calendar.NewDate(year, month, day)
	// NewDate normalizes 31 February into March.
	return interpretation[calendar.Date]{date, date.Time().Month() == month && date.Time().Day() == day}
}

func parseYear(digits string) int {
	year := parseInteger(digits)
	switch {
	case len(digits) != 2:
		return year
	case year >= twoDigitYearPivot:
		return 1900 + year
	default:
		return 2000 + year
	}
}

// parseInteger returns 0 for text that is not an integer.
func parseInteger(text string) int {
	value, _ := strconv.Atoi(text)
	return value
}
