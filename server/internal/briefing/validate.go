package briefing

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"

	"sheaf/server/internal/apperror"
	"sheaf/server/internal/markdown"
	"sheaf/server/internal/oapi"
)

// parseContent validates input and converts it to the stored form.
func (s *Service) parseContent(ctx context.Context, input oapi.BriefingInput) (content, error) {
	commodities, err := s.market.ListAllCommodities(ctx)
	if err != nil {
		return content{}, err
	}
	var violations apperror.Violations
	if monday := input.WeekStart.WeekStart(); monday != input.WeekStart {
		violations.Add("weekStart", "%s is not a Monday; its week starts on %s", input.WeekStart, monday)
	}
	parsed := content{
		Overview: parseOverview(&violations, "overview", input.Overview),
		Dates:    parseKeyDates(&violations, "dates", input.Dates),
	}

	indexByCode := map[string]int{}
	for index, sectionInput := range input.Sections {
		field, code := fmt.Sprintf("sections[%d].", index), sectionInput.CommodityCode
		if !slices.ContainsFunc(commodities, func(commodity oapi.Commodity) bool { return commodity.Code == code }) {
			violations.Add(field+"commodityCode", "unknown commodity %q", code)
		} else if previousIndex, isDuplicate := indexByCode[code]; isDuplicate {
			violations.Add(field+"commodityCode", "%s duplicates sections[%d]", code, previousIndex)
		}
		indexByCode[code] = index
		sectionInput.Overview = parseOverview(&violations, field+"overview", sectionInput.Overview)
		parsed.Sections = append(parsed.Sections, section{
			CommodityCode:   code,
			Overview:        sectionInput.Overview,
			ForecastSummary: strings.TrimSpace(sectionInput.ForecastSummary),
			Dates:           parseKeyDates(&violations, field+"dates", sectionInput.Dates),
			Summary:         summarizeSection(sectionInput),
		})
	}

	if input.NewsIds != nil && len(*input.NewsIds) > 0 {
		parsed.NewsIDs = *input.NewsIds
	}
	knownNewsIDs, err := s.news.FindKnownIDs(ctx, parsed.NewsIDs)
	if err != nil {
		return content{}, err
	}
	validateNewsIDs(&violations, parsed.NewsIDs, knownNewsIDs)
	return parsed, violations.Err()
}

// validateNewsIDs accepts withdrawn items, so that a withdrawal does not block
// a repeat or a correction of the briefing. Readers do not get them.
func validateNewsIDs(violations *apperror.Violations, ids, knownIDs []uuid.UUID) {
	for index, id := range ids {
		if !slices.Contains(knownIDs, id) {
			violations.Add(fmt.Sprintf("newsIds[%d]", index), "news item %s is unknown", id)
		}
	}
}

func parseOverview(violations *apperror.Violations, field, source string) string {
	if err := markdown.CheckLimits(source); err != nil {
		violations.Add(field, "%v", err)
		return ""
	}
	return source
}

func parseKeyDates(violations *apperror.Violations, field string, inputs *oapi.KeyDateInputs) []oapi.KeyDateInput {
	if inputs == nil {
		return nil
	}
	var keyDates []oapi.KeyDateInput
	for index, input := range *inputs {
		if input.Label = strings.TrimSpace(input.Label); input.Label == "" {
			violations.Add(fmt.Sprintf("%s[%d].label", field, index), "is blank")
		}
		keyDates = append(keyDates, input)
	}
	return keyDates
}
