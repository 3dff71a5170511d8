package importer

import (
	"cmp"
	"regexp"
	"slices"

	"golang.org/x/text/currency"

	"sheaf/server/internal/importer/notation"
	"sheaf/server/internal/importer/problem"
	"sheaf/server/internal/importer/table"
	"sheaf/server/internal/oapi"
)

// indexBasePattern matches the unit of a price index, such as "2015=100".
var indexBasePattern = regexp.MustCompile(`\d{4} ?= ?100\b`)

// priceLabel is a currency and a unit as a file states them. Either may be empty.
type priceLabel struct {
	currency, unit string
	location       problem.Location
}

func parsePriceLabel(text string, location problem.Location) priceLabel {
	return priceLabel{notation.FindCurrency(text), notation.FindUnit(text), location}
}

// findContradiction returns the part of the label that differs from the given
// currency and unit, or "".
func (l priceLabel) findContradiction(currencyCode string, unit oapi.Unit) string {
	if l.currency != "" && !slices.Contains(notation.ResolveCurrency(l.currency), currencyCode) {
		return l.currency
	}
	if l.unit != "" && !slices.Contains(notation.ResolveUnit(l.unit), unit) {
		return l.unit
	}
	return ""
}

// checkFileUnits refuses a file that states another unit or currency than the options.
func (r *priceReader) checkFileUnits(rows []table.Row, numbers []notation.Number) {
	options := r.priceOptions
	labels := r.listSeriesLabels(rows, numbers)
	if !slices.ContainsFunc(labels, func(label priceLabel) bool { return label.unit != "" }) {
		// Titles may describe other columns too, so one that agrees is enough.
		titleLabels := r.listTitleLabels()
		if !slices.ContainsFunc(titleLabels, func(label priceLabel) bool { return label.findContradiction(options.Currency, options.Unit) == "" }) {
			labels = append(labels, titleLabels...)
		}
	}
	for _, label := range labels {
		if stated := label.findContradiction(options.Currency, options.Unit); stated != "" {
			r.problems.Add(label.location, "%q contradicts --unit %s --currency %s, and prices are never converted; "+
				"correct the flags, or pass --ignore-file-units if the file is wrong", stated, options.Unit, options.Currency)
		}
	}
}

// listSeriesLabels returns the distinct labels in the price column, and in the
// unit and currency columns.
func (r *priceReader) listSeriesLabels(rows []table.Row, numbers []notation.Number) []priceLabel {
	var labels []priceLabel
	isListed := map[string]bool{"": true}
	addLabel := func(text string, c column, row table.Row) {
		if isListed[text] {
			return
		}
		isListed[text] = true
		label := parsePriceLabel(text, c.locateCell(row))
		if _, err := currency.ParseISO(text); err == nil && currencyNamePattern.MatchString(c.name) {
			label.currency = cmp.Or(label.currency, text)
		}
		if label.currency == "" && label.unit == "" {
			label.unit = indexBasePattern.FindString(text)
		}
		labels = append(labels, label)
	}

	for _, row := range r.headerRows {
		addLabel(r.valueColumn.getText(row), r.valueColumn, row)
	}
	labelColumns := slices.Concat(filterColumnsByName(r.columns, unitNamePattern), filterColumnsByName(r.columns, currencyNamePattern))
	for index, row := range rows {
		addLabel(numbers[index].Label, r.valueColumn, row)
		for _, c := range labelColumns {
			addLabel(c.getText(row), c, row)
		}
	}
	return labels
}

// listTitleLabels returns the labels such as "in EUR/100 kg" in titles and footnotes.
func (r *priceReader) listTitleLabels() []priceLabel {
	var labels []priceLabel
	for _, row := range slices.Concat(r.titleRows, r.annotationRows) {
		for index, cell := range row.Cells {
			if label := parsePriceLabel(cell.Text, r.sheet.LocateCell(row, index, "")); label.currency != "" && label.unit != "" {
				labels = append(labels, label)
			}
		}
	}
	return labels
}
