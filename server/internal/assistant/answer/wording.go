package answer

import (
	"math"
	"slices"
	"strconv"
	"strings"
	"time"
	"unicode"

	"sheaf/server/internal/assistant/interpret"
	"sheaf/server/internal/calendar"
	"sheaf/server/internal/format"
)

const maxListedNameCount = 3

// emphasize marks a key figure.
func emphasize(text string) string { return "**" + text + "**" }

func capitalize(text string) string {
	characters := []rune(text)
	if len(characters) > 0 {
		characters[0] = unicode.ToUpper(characters[0])
	}
	return string(characters)
}

// truncateText puts text on one line of at most maxLength characters. It drops
// "**", so that quoted text cannot open an emphasis.
func truncateText(text string, maxLength int) string {
	characters := []rune(strings.Join(strings.Fields(strings.ReplaceAll(text, "**", "")), " "))
	if len(characters) <= maxLength {
		return string(characters)
	}
	truncated := string(characters[:maxLength-1])
	if index := strings.LastIndex(truncated, " "); index > 0 {
		truncated = truncated[:index]
	}
	return strings.TrimRight(truncated, ",;:.") + "…"
}

func formatCount(count int, noun string) string {
	if count != 1 {
		noun += "s"
	}
	return strconv.Itoa(count) + " " + noun
}

// joinList returns "a, b and c".
func joinList(items []string) string {
	if len(items) < 2 {
		return strings.Join(items, "")
	}
	return strings.Join(items[:len(items)-1], ", ") + " and " + getLast(items)
}

func joinNames(subjects []subject) string { return joinList(mapSlice(subjects, subject.getInlineName)) }

// getInlineName returns the name for use inside a sentence. A name that differs
// from its code may contain a proper noun, and keeps its capitals.
func (s subject) getInlineName() string {
	if lowerName := strings.ToLower(strings.ReplaceAll(s.Code, "_", " ")); s.Name == capitalize(lowerName) {
		return lowerName
	}
	return s.Name
}

// formatInlineDriver returns a driver's name for use inside a sentence: "export
// demand", but "Ukraine exports".
func formatInlineDriver(name string) string {
	lowerName := strings.ToLower(name)
	if firstWord, _, _ := strings.Cut(lowerName, " "); name == capitalize(lowerName) && interpret.IsOrdinaryWord(firstWord) {
		return lowerName
	}
	return name
}

// addArticle returns "the butter price", but "export demand".
func addArticle(driverName string) string {
	if lastWord := driverName[strings.LastIndex(driverName, " ")+1:]; slices.Contains([]string{"price", "rate", "crop", "harvest", "yield", "area"}, lastWord) {
		return "the " + driverName
	}
	return driverName
}

// summarizeNames returns up to three names, or else their category or count.
func summarizeNames(subjects []subject) string {
	switch {
	case len(subjects) <= maxListedNameCount:
		return joinNames(subjects)
	case !slices.ContainsFunc(subjects, func(s subject) bool { return s.Category != subjects[0].Category }):
		return string(subjects[0].Category)
	default:
		return formatCount(len(subjects), "market")
	}
}

func (s subject) formatUnit() string { return format.PriceUnit(s.Currency, s.Unit) }

// appendVerb returns noun followed by the verb form that agrees with it: "Oats are".
func appendVerb(noun, singularVerb, pluralVerb string) string {
	for _, singularSuffix := range []string{"ss", "us", "is", "as"} {
		if strings.HasSuffix(noun, singularSuffix) {
			return noun + " " + singularVerb
		}
	}
	if strings.HasSuffix(noun, "s") {
		return noun + " " + pluralVerb
	}
	return noun + " " + singularVerb
}

// selectBySign returns the text for a positive, negative or zero value.
func selectBySign(value float64, positive, negative, zero string) string {
	switch {
	case value > 0:
		return positive
	case value < 0:
		return negative
	default:
		return zero
	}
}

// describeChange returns "rise **2.4%**", or flatText for 0.
func (c *composer) describeChange(changePct float64, riseText, fallText, flatText string) string {
	size := " " + emphasize(c.FormatPercent(math.Abs(changePct)))
	return selectBySign(changePct, riseText+size, fallText+size, flatText)
}

func (c *composer) formatKeyPrice(price float64, s subject) string {
	return emphasize(c.FormatPriceWithUnit(price, s.Commodity))
}

// formatTypedNumber keeps the decimals of a number that the user typed, up to four.
func (c *composer) formatTypedNumber(value float64, minDecimalCount int) string {
	_, decimals, _ := strings.Cut(strconv.FormatFloat(value, 'f', -1, 64), ".")
	return c.FormatNumber(value, min(max(len(decimals), minDecimalCount), 4))
}

// formatDate omits the current year ("9 July") until the answer has named a
// date of another year.
func (c *composer) formatDate(date calendar.Date) string {
	c.hasOtherYear = c.hasOtherYear || date.Time().Year() != c.today.Time().Year()
	if c.hasOtherYear {
		return format.LongDate(date)
	}
	return date.Time().Format("2 January")
}

// formatPeriod returns "9 July", "March 2027", "2026" or "1 April to 30 June".
func (c *composer) formatPeriod(period interpret.Period) string {
	year, month, day := period.Start.Time().Date()
	c.hasOtherYear = c.hasOtherYear || year != c.today.Time().Year()
	switch {
	case period.IsSingleDay():
		return c.formatDate(period.Start)
	case day == 1 && period.End == calendar.NewDate(year, month+1, 0):
		return period.Start.Time().Format("January 2006")
	case day == 1 && month == time.January && period.End == calendar.NewDate(year, time.December, 31):
		return strconv.Itoa(year)
	default:
		return c.formatDate(period.Start) + " to " + c.formatDate(period.End)
	}
}
