package importer

import (
	"slices"
	"strconv"

	"sheaf/server/internal/importer/problem"
	"sheaf/server/internal/importer/table"
)

// chooseDateColumn returns the column that reference names or, if that is empty,
// the only one that can hold the dates.
func (t *priceTable) chooseDateColumn(reference string) (column, error) {
	if reference != "" {
		return findColumn(t.columns, "--date-column", reference)
	}
	candidates := filterColumnsByName(t.columns, dateNamePattern)
	if len(candidates) == 0 {
		maxDateCount := slices.Max(t.profile.dateCounts)
		candidates = filterSlice(t.columns, func(c column) bool { return 2*t.profile.dateCounts[c.index] > maxDateCount })
		// A constant date is the time of the export or of the last update.
		candidates = preferItems(candidates, t.hasDifferentDates)
	}
	if len(candidates) != 1 {
		return column{}, problem.New(t.sheet.Location,
			"several columns could be the date; pass --date-column with one of: %s", formatChoices(candidates))
	}
	return candidates[0], nil
}

func (t *priceTable) hasDifferentDates(c column) bool {
	firstText := ""
	return slices.ContainsFunc(t.bodyRows, func(row table.Row) bool {
		cell := row.GetCell(c.index)
		if firstText == "" && cell.IsDate() {
			firstText = cell.Text
		}
		return cell.Text != firstText && cell.IsDate()
	})
}

// chooseValueColumn returns the column that reference names or, if that is empty,
// the only one that can hold the prices.
func (t *priceTable) chooseValueColumn(reference string, dateColumn column) (column, error) {
	if reference != "" {
		valueColumn, err := findColumn(t.columns, "--value-column", reference)
		if err == nil && valueColumn.index == dateColumn.index {
			err = problem.New(t.sheet.Location, "--value-column names the date column %s", dateColumn)
		}
		return valueColumn, err
	}
	candidates := filterSlice(t.columns, func(c column) bool {
		canHoldPrices := t.profile.numberCounts[c.index] > 0 || priceNamePattern.MatchString(c.name)
		return canHoldPrices && c.index != dateColumn.index && !nonPriceNamePattern.MatchString(c.name) && !t.isRowCounter(c, dateColumn)
	})
	if priceLike := filterColumnsByName(candidates, priceLikeNamePattern); len(priceLike) == 1 && priceNamePattern.MatchString(priceLike[0].name) {
		return priceLike[0], nil
	}
	switch len(candidates) {
	case 1:
		return candidates[0], nil
	case 0:
		return column{}, problem.New(t.sheet.Location,
			"no column looks like prices; pass --value-column with one of: %s", formatChoices(t.columns))
	default:
		return column{}, problem.New(t.sheet.Location,
			"several columns could be the price; pass --value-column with one of: %s", formatChoices(candidates))
	}
}

// isRowCounter reports whether c precedes the dates and numbers the rows from 0 or 1.
func (t *priceTable) isRowCounter(c, dateColumn column) bool {
	if c.index > dateColumn.index || len(t.bodyRows) < 2 {
		return false
	}
	start := slices.Index([]string{"0", "1"}, c.getText(t.bodyRows[0]))
	for index, row := range t.bodyRows {
		if start < 0 || c.getText(row) != strconv.Itoa(start+index) {
			return false
		}
	}
	return true
}
