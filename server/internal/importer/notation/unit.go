package notation

import (
	"regexp"
	"slices"
	"strings"

	"sheaf/server/internal/oapi"
)

const (
	currencyExpression = `(?:us ?|r|ca?|au?|nz)\$|[€$£¥¢]|(?:us |euro ?)?cents?|usc|usx|gbx|ct|pence|ppl|euros?|(?:us )?dollars?|` +
		`eur|usd|gbp|chf|pln|dkk|sek|nok|czk|huf|ron|uah|rub|cad|aud|nzd|brl|ars|mxn|cny|jpy|inr|myr|thb|zar`
	unitExpression = `\d+ ?(?:kg|kilograms?|g|lbs?|ml)|(?:metric|short)[ _]ton(?:ne)?s?|tonne[ns]?|toneladas?|tons?|mt|dt|t|` +
		`kilogramm?s?|kilos?|kg|pounds?|lbs?|cwt|bushels?|bu|(?:100 ?)?(?:litres?|liters?|l)|hl|gallons?|bbl|head|` +
		`(?:troy )?oz|dozen|arrobas?|sacas?|litros?`
	perExpression = `(?: ?/ ?| (?:per|pro|je|par|por) )`
	// \b is ASCII-only in Go, and does not separate an underscore.
	wordStart = `(?:^|[^\pL])`
	wordEnd   = `(?:$|[^\pL])`
)

var (
	priceLabelPattern = regexp.MustCompile(`(?i)^(?:` + currencyExpression + `)(?: ?` + perExpression + `(?:` + unitExpression + `))?$`)
	// In "c/kg" and "p/kg", the letter stands for cents or pence.
	currencyPattern = regexp.MustCompile(`(?i)` + wordStart + `(?:(` + currencyExpression + `)|([cp])/(?:` + unitExpression + `))` + wordEnd)
	unitPattern     = regexp.MustCompile(`(?i)^\(?(` + unitExpression + `)\)?$|(?:` + perExpression + `|` +
		wordStart + `(?:` + currencyExpression + `) )(` + unitExpression + `)` + wordEnd)
	labelSuffixPattern = regexp.MustCompile(`(?i)(?:` + wordStart + `(?:in )?(?:` + currencyExpression + `)|` +
		perExpression + `(?:` + unitExpression + `))` + wordEnd + `.*`)

	dollarCodes = []string{"USD", "CAD", "AUD", "NZD", "ARS", "MXN"}
	// codesByCurrencyName has no entry for subunits such as cents, which match no code.
	codesByCurrencyName = map[string][]string{
		"€": {"EUR"}, "euro": {"EUR"}, "£": {"GBP"}, "¥": {"JPY", "CNY"},
		"$": dollarCodes, "dollar": dollarCodes, "us$": {"USD"}, "usdollar": {"USD"},
		"r$": {"BRL"}, "c$": {"CAD"}, "ca$": {"CAD"}, "a$": {"AUD"}, "au$": {"AUD"}, "nz$": {"NZD"},
	}
	namesByUnit = map[oapi.Unit][]string{
		oapi.UnitT:        {"t", "mt", "ton", "tonne", "tonnen", "tonelada", "metricton", "metrictonne", "1000kg", "1000kilogram"},
		oapi.UnitN100Kg:   {"100kg", "100kilogram", "dt"},
		oapi.UnitKg:       {"kg", "1kg", "kilo", "kilogram", "kilogramm"},
		oapi.UnitLb:       {"lb", "1lb", "pound"},
		oapi.UnitCwt:      {"cwt", "100lb"},
		oapi.UnitShortTon: {"shortton", "ton"},
		oapi.UnitBu:       {"bu", "bushel"},
	}
	wordSeparatorRemover = strings.NewReplacer(" ", "", "_", "")
)

// FindCurrency returns the first currency in text as it is written, or "".
func FindCurrency(text string) string { return findSubmatch(currencyPattern, text) }

// FindUnit returns the unit in text such as "EUR/100 kg" or "bushel" as it is written, or "".
func FindUnit(text string) string { return findSubmatch(unitPattern, text) }

func findSubmatch(pattern *regexp.Regexp, text string) string {
	match := pattern.FindStringSubmatch(strings.ReplaceAll(normalizeText(text), "_", " "))
	if match == nil {
		return ""
	}
	return strings.Join(match[1:], "")
}

// TrimPriceLabel removes the currency and unit from a header such as "Price in EUR/t".
func TrimPriceLabel(header string) string {
	return labelSuffixPattern.ReplaceAllString(normalizeText(header), "")
}

// ResolveCurrency returns the ISO 4217 codes that name can stand for. An unknown
// name is returned in upper case.
func ResolveCurrency(name string) []string {
	if codes, isKnown := codesByCurrencyName[toSingularKey(name)]; isKnown {
		return codes
	}
	// Exchanges write pence and US cents with a lower-case last letter.
	if name == "GBp" || name == "USd" {
		return []string{name}
	}
	return []string{strings.ToUpper(name)}
}

// ResolveUnit returns the units of the API that name can stand for.
func ResolveUnit(name string) []oapi.Unit {
	var units []oapi.Unit
	key := toSingularKey(name)
	for unit, names := range namesByUnit {
		if slices.Contains(names, key) {
			units = append(units, unit)
		}
	}
	return units
}

func toSingularKey(name string) string {
	return strings.TrimSuffix(wordSeparatorRemover.Replace(strings.ToLower(normalizeText(name))), "s")
}
