package calendar_test

import (
	"encoding/json"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sheaf/server/internal/calendar"
)

func TestDateOf_UsesOffsetOfTimestamp(t *testing.T) {
	instant := time.Date(2026, time.March, 29, 23, 30, 0, 0, time.UTC)

	assert.Equal(t, "2026-03-29", calendar.DateOf(instant).String())
	assert.Equal(t, "2026-03-30", calendar.DateOf(instant.In(time.FixedZone("", 2*60*60))).String())
}

func TestParseDate_RejectsInvalidText(t *testing.T) {
	for _, text := range []string{"", "2026-02-29", "2026-3-1", "29.03.2026", "2026-03-29T00:00:00Z", "0000-01-01"} {
		_, err := calendar.ParseDate(text)
		assert.ErrorContains(t, err, "YYYY-MM-DD", text)
	}
}

func TestDate_RoundTripsThroughJSON(t *testing.T) {
	for _, encoded := range []string{`"0001-01-01"`, `"1969-12-31"`, `"1970-01-01"`, `"2024-02-29"`, `"9999-12-31"`} {
		var date calendar.Date
		require.NoError(t, json.Unmarshal([]byte(encoded), &date))
		actual, err := json.Marshal(date)
		require.NoError(t, err)
		assert.Equal(t, encoded, string(actual))
	}
}

func TestDaysSince_CountsLeapDay(t *testing.T) {
	assert.Equal(t, 2, calendar.NewDate(2024, time.March, 1).DaysSince(calendar.NewDate(2024, time.February, 28)))
}

func TestScan_RejectsNonTimestamp(t *testing.T) {
	var date calendar.Date
	assert.ErrorContains(t, date.Scan(42), "cannot scan int")
}

func TestISOWeek_CrossesYearBoundaries(t *testing.T) {
	tests := []struct {
		date, monday     string
		isoYear, isoWeek int
	}{
		{"2027-01-01", "2026-12-28", 2026, 53},
		{"2027-01-03", "2026-12-28", 2026, 53},
		{"2027-01-04", "2027-01-04", 2027, 1},
		{"2025-12-29", "2025-12-29", 2026, 1},
		{"1969-12-31", "1969-12-29", 1970, 1},
	}
	for _, test := range tests {
		t.Run(test.date, func(t *testing.T) {
			date, err := calendar.ParseDate(test.date)
			require.NoError(t, err)

			isoYear, isoWeek := date.ISOWeek()

			assert.Equal(t, []int{test.isoYear, test.isoWeek}, []int{isoYear, isoWeek})
			assert.Equal(t, test.monday, date.WeekStart().String())
			assert.Equal(t, test.monday, calendar.ISOWeekStart(isoYear, isoWeek).String())
		})
	}
}
