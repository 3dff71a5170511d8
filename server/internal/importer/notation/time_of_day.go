package notation

import (
	"regexp"
	"strings"
	"time"
)

// TimeOfDay is the time that follows a date. It is zero if the text has none.
type TimeOfDay struct {
	Hour, Minute, Second int
	// Zone is nil unless the text names UTC or a UTC offset. Other abbreviations,
	// such as CST, do not identify one zone.
	Zone *time.Location
}

// timeOfDayPattern captures hour, minute, second, meridiem, zone name, and the
// offset's sign, hours and minutes.
var timeOfDayPattern = regexp.MustCompile(`(?:t|,? (?:at |um )?)([01]?\d|2[0-3]):([0-5]\d)(?::([0-5]\d)(?:[.,]\d+)?)?` +
	` ?(am|pm|uhr)? ?(z|[a-z]{3,4})? ?(?:([-+])(1[0-4]|0?\d):?([0-5]\d)?)?$`)

// cutTimeOfDay splits lower-case text into its date and its time of day.
func cutTimeOfDay(text string) (string, TimeOfDay) {
	if !strings.Contains(text, ":") {
		return text, TimeOfDay{}
	}
	match := timeOfDayPattern.FindStringSubmatch(text)
	if match == nil {
		return text, TimeOfDay{}
	}
	timeOfDay := TimeOfDay{Hour: parseInteger(match[1]), Minute: parseInteger(match[2]), Second: parseInteger(match[3])}
	switch meridiem := match[4]; meridiem {
	case "am":
		timeOfDay.Hour %= 12
	case "pm":
		timeOfDay.Hour = timeOfDay.Hour%12 + 12
	}
	if zoneName, sign := match[5], match[6]; sign != "" {
		offsetMinutes := parseInteger(sign+match[7])*60 + parseInteger(sign+match[8])
		timeOfDay.Zone = time.FixedZone("", offsetMinutes*60)
	} else if zoneName == "z" || zoneName == "utc" || zoneName == "gmt" {
		timeOfDay.Zone = time.UTC
	}
	return strings.TrimSuffix(text, match[0]), timeOfDay
}
