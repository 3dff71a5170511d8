package notation_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"sheaf/server/internal/importer/notation"
)

func TestFindCurrencyAndUnit_Headers(t *testing.T) {
	for text, expected := range map[string][2]string{
		"in EUR/100 kg":          {"EUR", "100 kg"},
		"($/mt)":                 {"$", "mt"},
		"price_usd_per_bushel":   {"usd", "bushel"},
		"price_eur_t":            {"eur", "t"},
		"Preis in Euro je Tonne": {"Euro", "Tonne"},
		"US cents/lb":            {"US cents", "lb"},
		"À vista R$":             {"R$", ""},
		"90 KG":                  {"", "90 KG"},
		"Pigs (p/kg)":            {"p", "kg"},
		"euros par tonne":        {"euros", "tonne"},
		"tonelada":               {"", "tonelada"},
		"European product":       {"", ""},
		"High/Low":               {"", ""},
	} {
		assert.Equal(t, expected, [2]string{notation.FindCurrency(text), notation.FindUnit(text)}, text)
	}
}
