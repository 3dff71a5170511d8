package importer

import (
	"regexp"
	"slices"

	"sheaf/server/internal/importer/table"
)

// These patterns match the result of toBaseName.
var (
	dateNamePattern  = regexp.MustCompile(`^(?:date|datum|fecha|observationdate|tradedate|pricedate|handelstag)$`)
	yearNamePattern  = regexp.MustCompile(`^(?:year|jahr|année|año)$`)
	monthNamePattern = regexp.MustCompile(`^(?:months?|monate?|mois|mes)$`)
	dayNamePattern   = regexp.MustCompile(`^(?:day|tag|jour|día)$`)
	weekNamePattern  = regexp.MustCompile(`^(?:(?:year|iso|calendar)?week|(?:kalender)?woche|kw|semaine|semana)$`)
	// periodNamePattern matches a heading such as "Q1 2026" or "KW 5".
	periodNamePattern = regexp.MustCompile(`^\d*(?:q|quarter|quartal|week|woche|kw|year|jahr)\d*$`)

	// priceNamePattern matches a header that says nothing but "price".
	priceNamePattern     = regexp.MustCompile(`^(?:prices?|preise?|precio|prix|kurs|values?|obsvalue|wert|valeur|valor)$`)
	priceLikeNamePattern = regexp.MustCompile(`price|preis|precio|prix|kurs|value|wert|close|schluss|settle|last|bid|ask|spot`)
	nonPriceNamePattern  = regexp.MustCompile(`%|volum|openinterest|^(?:net)?(?:change|chg)|änderung|^(?:vol|oi|umsatz|menge|quantity|qty|count|` +
		`anzahl|year|jahr|quarter|quartal|month|monat|week(?:number|no)?|woche|kw|day|tag|id|no|nr|row|decimals|unitmult)$|code$`)

	unitNamePattern      = regexp.MustCompile(`^(?:(?:price|value)?units?|unit(?:of)?measure|uom|(?:preis|maß|mengen)?einheit|unidad)$`)
	currencyNamePattern  = regexp.MustCompile(`^(?:currency(?:code)?|ccy|währung|waehrung|moneda)$`)
	commodityNamePattern = regexp.MustCompile(`^commodity(?:code)?$`)
	// seriesNamePattern matches the columns that separate the series of a long-format file.
	seriesNamePattern = regexp.MustCompile(`^(?:commodity|product|series|item|market|country|region|geo|memberstate|refarea|grade|variety|` +
		`produkt|ware|erzeugnis|markt|land|sorte)(?:code|key|name|id)?$`)
)

// These patterns match the text of a cell.
var (
	commentPattern = regexp.MustCompile(`(?i)^(?:#(?:$|[^\pL#]|\pL+ )|[*©]|//|\(?\d\) |` +
		`(?:source|quelle|notes?|hinweis|copyright|generated|exported|erstellt|stand|page|seite)\b)`)
	// notePattern also matches text such as "Unit: EUR/t".
	notePattern    = regexp.MustCompile(commentPattern.String() + `|^\pL[\pL ]*:`)
	summaryPattern = regexp.MustCompile(`(?i)^(?:(?:grand |sub|annual |yearly |monthly |jahres|monats|zwischen|\d{4} )?` +
		`(?:totals?|sum|summe|gesamt(?:ergebnis|summe)?|insgesamt|average|avg|mean|median|mittel(?:wert)?|durchschnitt|` +
		`min(?:imum)?|max(?:imum)?|highest|lowest|count|anzahl|change|veränderung)\b|(?:marketing year|annual)$|[ø%])`)
)

// findAnnotationIndex returns the index of the row's first filled cell if that
// starts a comment, a footnote or a total. Otherwise it returns -1.
func findAnnotationIndex(row table.Row) int {
	index := slices.IndexFunc(row.Cells, table.Cell.HasText)
	if text := row.Cells[index].Text; notePattern.MatchString(text) || summaryPattern.MatchString(text) {
		return index
	}
	return -1
}
