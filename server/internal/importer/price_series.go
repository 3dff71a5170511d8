package importer

import (
	"fmt"
	"slices"
	"strconv"
	"strings"

	"sheaf/server/internal/importer/problem"
	"sheaf/server/internal/importer/table"
)

// rowFilter holds the accepted values of each filtered column, by column index.
type rowFilter map[int][]string

func parseRowFilter(t *priceTable, expressions []string) (rowFilter, error) {
	filter := rowFilter{}
	for _, expression := range expressions {
		reference, value, isValid := strings.Cut(expression, "=")
		if !isValid {
			return nil, fmt.Errorf("--filter %q is not in the form COLUMN=VALUE", expression)
		}
		filtered, err := findColumn(t.columns, "--filter", strings.TrimSpace(reference))
		if err != nil {
			return nil, err
		}
		value = strings.TrimSpace(value)
		if values := listDistinctValues(filtered, t.bodyRows); !containsFold(values, value) {
			return nil, problem.New(t.sheet.Location, "column %s has no value %q; pass --filter with one of: %s",
				filtered, value, formatChoices(values))
		}
		filter[filtered.index] = append(filter[filtered.index], value)
	}
	return filter, nil
}

func (f rowFilter) matches(row table.Row) bool {
	for columnIndex, values := range f {
		if !containsFold(values, row.GetCell(columnIndex).Text) {
			return false
		}
	}
	return true
}

// checkSingleSeries refuses rows of several series or of another commodity, which
// need not share a date. A filter on the column confirms its values.
func (r *priceReader) checkSingleSeries(rows []table.Row, filter rowFilter) error {
	for _, c := range filterColumnsByName(r.columns, seriesNamePattern) {
		if filter[c.index] != nil || c.index == r.valueColumn.index || c.index == r.dateColumn.index {
			continue
		}
		values := listDistinctValues(c, rows)
		if len(values) > 1 && !filter.joinsSeries() {
			return problem.New(r.sheet.Location, "column %s names several series: %s; choose one, such as %s",
				c, formatChoices(values), formatFilter(c, values[0]))
		}
		code := r.priceOptions.CommodityCode
		if len(values) == 1 && commodityNamePattern.MatchString(c.name) && r.isOtherCommodity(values[0]) {
			return problem.New(r.sheet.Location, "column %s names %s, but --commodity is %s; pass %s if that is intended",
				c, values[0], code, formatFilter(c, values[0]))
		}
	}
	return nil
}

// joinsSeries reports whether the filter accepts several values of one column.
func (f rowFilter) joinsSeries() bool {
	for _, values := range f {
		if len(values) > 1 {
			return true
		}
	}
	return false
}

func (r *priceReader) isOtherCommodity(text string) bool {
	code := NormalizeCommodityCode(text)
	return code != r.priceOptions.CommodityCode && slices.Contains(r.priceOptions.KnownCommodityCodes, code)
}

// suggestFilter names a text column that separates two rows of one date, or returns "".
func (r *priceReader) suggestFilter(first, second table.Row) string {
	for _, c := range r.columns {
		if cell := first.GetCell(c.index); cell.HasText() && cell.Text != c.getText(second) && !cell.IsNumber() && c.index != r.dateColumn.index {
			return "; if the file has several series, choose one, such as " + formatFilter(c, cell.Text)
		}
	}
	return ""
}

func formatFilter(c column, value string) string {
	return "--filter " + strconv.Quote(c.sheet.FormatColumn(c.index)+"="+value)
}

// listDistinctValues ignores letter case and empty cells.
func listDistinctValues(c column, rows []table.Row) []string {
	var values []string
	isListed := map[string]bool{"": true}
	for _, row := range rows {
		if key := strings.ToLower(c.getText(row)); !isListed[key] {
			isListed[key] = true
			values = append(values, c.getText(row))
		}
	}
	return values
}

func containsFold(values []string, text string) bool {
	return slices.ContainsFunc(values, func(value string) bool { return strings.EqualFold(value, text) })
}
