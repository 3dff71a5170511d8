package notation_test

import (
	"math/rand/v2"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sheaf/server/internal/calendar"
	"sheaf/server/internal/importer/notation"
)

const generatedSeedCount = 100

var dateTextsByExpectedDate = map[string][]string{
	"2026-12-31": {
		"2026-12-31", "31.12.2026", "31. 12. 2026", "31.12.26", "31/12/2026", "20261231", "2026.12.31", "2026‑12‑31",
		"31-Dec-2026", "31-DEC-26", "31DEC2026", "31st December 2026", "31. Dezember 2026", "31. Dez. 2026",
		"Dec 31, 2026", "December 31st, 2026", "2026-Dec-31", "Thu, 31 Dec 2026", "Donnerstag, 31. Dezember 2026",
		"Do. 31.12.2026", "2026-12-31 (Thu)", "2026-12-31 00:00:00", "2026-12-31T23:30:00.000Z", "2026-12-31 23:00:00-05:00",
		"31.12.2026 17:30 Uhr", "Dec 31, 2026 5:30 PM CST", "2026-12-31*", "*2026-12-31", "'2026-12-31", `="2026-12-31"`,
	},
	"2026-01-05": {"2026/1/5", "2026-W02", "KW 2/2026"},
	"2026-03-02": {"2. März 2026", "02-Mrz-2026", "2. Ma\u0308rz 2026"},
	"2026-12-01": {"2026-12", "12/2026", "12.2026", "2026M12", "2026m12", "2026-M12", "2026Dec", "Dec 2026", "Dez 26", "Dezember 2026", "déc. 2026", "dic-2026"},
	"1960-01-01": {"Jan-60"},
	"2024-02-29": {"29.02.2024"},
}

var invalidDateTexts = []string{
	"", "Total", "2026", "46022", "215.50", "4.1875", "2026-Q1", "2026-13", "2026-02-30", "29.02.2026", "32.01.2026",
	"0.1.2026", "2025-W53", "2026-W00", "31-Dex-2026", "31.12.202", "2026-12-31 25:00", "2026-01-05 - 2026-01-11",
}

func TestParseDate_Formats(t *testing.T) {
	for expected, texts := range dateTextsByExpectedDate {
		for _, text := range texts {
			parsed, _ := notation.ParseDate(text)
			date, isValid := parsed.Resolve(notation.DayFirst)
			assert.True(t, isValid, text)
			assert.Equal(t, expected, date.String(), text)
		}
	}
}

func TestParseDate_RejectsInvalidText(t *testing.T) {
	for _, text := range invalidDateTexts {
		_, isDate := notation.ParseDate(text)
		assert.False(t, isDate, text)
	}
}

func TestParseDate_KeepsEveryDateOrder(t *testing.T) {
	parsed, _ := notation.ParseDate("03/04/05")
	for order, expected := range map[notation.DateOrder]string{
		notation.DayFirst: "2005-04-03", notation.MonthFirst: "2005-03-04", notation.YearFirst: "2003-04-05",
	} {
		date, _ := parsed.Resolve(order)
		assert.Equal(t, expected, date.String())
	}
}

func TestParseDate_TimeOfDay(t *testing.T) {
	for text, expected := range map[string]notation.TimeOfDay{
		"2026-03-30":                {},
		"3/30/2026 12:15:00 AM":     {Minute: 15},
		"3/30/2026 12:15 PM":        {Hour: 12, Minute: 15},
		"30.03.2026 09:30 CEST":     {Hour: 9, Minute: 30},
		"2026-03-30T09:30:05Z":      {Hour: 9, Minute: 30, Second: 5, Zone: time.UTC},
		"2026-03-30 09:30:00+0200":  {Hour: 9, Minute: 30, Zone: time.FixedZone("", 120*60)},
		"2026-03-30T09:30:00-03:30": {Hour: 9, Minute: 30, Zone: time.FixedZone("", -210*60)},
	} {
		parsed, _ := notation.ParseDate(text)
		assert.Equal(t, expected, parsed.Time, text)
	}
}

func FuzzParseDate_ResultParsesToItself(f *testing.F) {
	for _, texts := range dateTextsByExpectedDate {
		addSeeds(f, texts)
	}
	addSeeds(f, invalidDateTexts)
	f.Fuzz(func(t *testing.T, text string) {
		parsed, _ := notation.ParseDate(text)
		for _, order := range []notation.DateOrder{notation.DayFirst, notation.MonthFirst, notation.YearFirst} {
			if date, isValid := parsed.Resolve(order); isValid {
				requireDate(t, date, date.String(), order)
			}
		}
	})
}

func FuzzParseDate_RoundTrip(f *testing.F) {
	random := rand.New(rand.NewPCG(1, 1))
	for range generatedSeedCount {
		f.Add(uint16(random.Uint32()))
	}
	f.Fuzz(func(t *testing.T, dayCount uint16) {
		date := calendar.NewDate(1900, time.January, 1).AddDays(int(dayCount))
		for _, layout := range []string{time.DateOnly, time.RFC3339, time.RFC1123, "2.1.2006", "20060102", "2006/1/2", "Monday, January 2, 2006"} {
			requireDate(t, date, date.Time().Format(layout), notation.DayFirst)
		}
		requireDate(t, date, date.Time().Format("1/2/2006 3:04 PM"), notation.MonthFirst)
	})
}

func requireDate(t *testing.T, expected calendar.Date, text string, order notation.DateOrder) {
	t.Helper()
	parsed, _ := notation.ParseDate(text)
	date, isValid := parsed.Resolve(order)
	require.True(t, isValid, text)
	require.Equal(t, expected, date, text)
}

func addSeeds(f *testing.F, texts []string) {
	for _, text := range texts {
		f.Add(text)
	}
}
