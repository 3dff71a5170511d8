package notation_test

import (
	"math"
	"math/rand/v2"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/language"
	"golang.org/x/text/message"

	"sheaf/server/internal/importer/notation"
)

var decimalSeparators = []notation.DecimalSeparator{notation.DecimalPoint, notation.DecimalComma}

var numberTextsByExpectedValue = map[float64][]string{
	2392:    {"2392", "2,392.00", "2.392,00", "2 392,00", "2\u00A0392", "2\u202F392.0", "2\u2009392", "2'392.00", "2’392", "2.3920E+03"},
	72.01:   {"72,01", "+72.01", "72,01 p", "72.01 (e)", "72.01*", "'72,01", `="72.01"`},
	44:      {"€44.00", "44,00 €", "44,-", "44,– €", "EUR 44", "44 EUR/t", "44,00 €/100 kg", "US$44", "$ 44.00"},
	-0.25:   {"-0.25", "−0,25", "(0.25)", "0,25-", "-€0.25", "-.25"},
	0.425:   {"0.425", "0,425"},
	1234567: {"1,234,567", "1.234.567"},
}

var invalidNumberTexts = []string{
	"abc", "Inf", "0x10", "1_000", "12,34,56", "1.2.3", "1,23.45", "545'2", "545-4", "4 1/2", "12 34", "210-215",
	"1.2K", "about 200", "<5", "--5", "100kg", "2026-01-05", "31.12.2026", "1e999", "€44$",
}

var missingTexts = []string{
	"", ".", "..", "…", "-", "–", ":", ": c", "c", "x", "null", "NULL", "n/a", "N.A.", "NaN", "k.A.", "(D)",
	"#N/A", "#DIV/0!", "#VALUE!", "#REF!", "#NAME?", "#NV", "#WERT!",
}

func TestParseNumber_UnambiguousFormats(t *testing.T) {
	for expected, texts := range numberTextsByExpectedValue {
		for _, text := range texts {
			number, isNumber := notation.ParseNumber(text)
			assert.True(t, isNumber, text)
			for _, separator := range decimalSeparators {
				if value, isValid := number.Resolve(separator); isValid {
					assert.Equal(t, expected, value, text)
				}
			}
		}
	}
}

func TestParseNumber_KeepsBothDecimalSeparators(t *testing.T) {
	requireNumber(t, 4.1, "4.100", notation.DecimalPoint)
	requireNumber(t, 4100, "4.100", notation.DecimalComma)
}

func TestParseNumber_Percentage(t *testing.T) {
	requireNumber(t, 0.425, "42,5 %", notation.DecimalComma)
}

func TestParseNumber_RejectsInvalidText(t *testing.T) {
	for _, text := range invalidNumberTexts {
		_, isNumber := notation.ParseNumber(text)
		assert.False(t, isNumber || notation.IsMissing(text), text)
	}
}

func TestIsMissing_Placeholders(t *testing.T) {
	for _, text := range missingTexts {
		assert.True(t, notation.IsMissing(text), text)
	}
}

func FuzzParseNumber_ResultIsFiniteAndNotMissing(f *testing.F) {
	for _, texts := range numberTextsByExpectedValue {
		addSeeds(f, texts)
	}
	addSeeds(f, invalidNumberTexts)
	addSeeds(f, missingTexts)
	f.Fuzz(func(t *testing.T, text string) {
		number, isNumber := notation.ParseNumber(text)
		require.False(t, isNumber && notation.IsMissing(text))
		for _, separator := range decimalSeparators {
			value, _ := number.Resolve(separator)
			require.False(t, math.IsNaN(value) || math.IsInf(value, 0))
		}
	})
}

func FuzzParseNumber_RoundTrip(f *testing.F) {
	random := rand.New(rand.NewPCG(1, 1))
	for index := range generatedSeedCount {
		f.Add(int32(random.Uint32()) >> (index % 32))
	}
	separatorsByLocale := map[string]notation.DecimalSeparator{"en": ".", "de-CH": ".", "de": ",", "fr": ",", "sv": ","}
	f.Fuzz(func(t *testing.T, cents int32) {
		value := float64(cents) / 100
		for locale, separator := range separatorsByLocale {
			requireNumber(t, value, message.NewPrinter(language.MustParse(locale)).Sprintf("%.2f €", value), separator)
		}
	})
}

func requireNumber(t *testing.T, expected float64, text string, separator notation.DecimalSeparator) {
	t.Helper()
	number, _ := notation.ParseNumber(text)
	value, isValid := number.Resolve(separator)
	require.True(t, isValid, text)
	require.Equal(t, expected, value, text)
}
