package briefing

import (
	"context"
	"slices"
	"strings"

	"sheaf/server/internal/account"
	"sheaf/server/internal/oapi"
)

// ListKeyDates returns the general and entitled dates from today on, soonest
// first. A date that several briefings list refers to the newest of them.
func (s *Service) ListKeyDates(ctx context.Context, principal account.Principal) ([]oapi.KeyDate, error) {
	today := s.getToday()
	rows, err := fetchBriefings(s.selectEntitled(ctx, principal).Where("last_key_date >= ?", today))
	if err != nil {
		return nil, err
	}
	return slices.DeleteFunc(collectKeyDates(principal, rows...), func(keyDate oapi.KeyDate) bool {
		return keyDate.Date.Before(today)
	}), nil
}

// collectKeyDates returns the general and entitled dates of rows, soonest first.
// Entries with the same date and label are merged.
func collectKeyDates(principal account.Principal, rows ...briefing) []oapi.KeyDate {
	keyDates := []oapi.KeyDate{}
	indexByInput := map[oapi.KeyDateInput]int{}
	addDates := func(row briefing, inputs []oapi.KeyDateInput, commodityCodes []string) {
		for _, input := range inputs {
			key := oapi.KeyDateInput{Date: input.Date, Label: strings.ToLower(input.Label)}
			if index, isDuplicate := indexByInput[key]; isDuplicate {
				keyDates[index].CommodityCodes = mergeCommodityCodes(keyDates[index].CommodityCodes, commodityCodes)
				continue
			}
			indexByInput[key] = len(keyDates)
			keyDates = append(keyDates, oapi.KeyDate{
				BriefingID: row.ID, Date: input.Date, Label: input.Label, CommodityCodes: commodityCodes,
			})
		}
	}
	for _, row := range rows {
		addDates(row, row.Content.Dates, []string{})
		for _, section := range filterEntitledSections(principal, row) {
			addDates(row, section.Dates, []string{section.CommodityCode})
		}
	}
	slices.SortStableFunc(keyDates, func(first, second oapi.KeyDate) int { return first.Date.Compare(second.Date) })
	return keyDates
}

// mergeCommodityCodes returns the union of the codes. A general date, which has
// no codes, stays general.
func mergeCommodityCodes(codes, addedCodes []string) []string {
	if len(codes) == 0 || len(addedCodes) == 0 {
		return []string{}
	}
	merged := slices.Clone(codes)
	for _, code := range addedCodes {
		if !slices.Contains(merged, code) {
			merged = append(merged, code)
		}
	}
	return merged
}
