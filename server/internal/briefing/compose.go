package briefing

import (
	"context"
	"crypto/sha256"
	"encoding/hex"
	"encoding/json"
	"fmt"
	"regexp"
	"slices"
	"strings"

	"github.com/google/uuid"

	"sheaf/server/internal/account"
	"sheaf/server/internal/market"
	"sheaf/server/internal/news"
	"sheaf/server/internal/oapi"
	"sheaf/server/internal/pdf"
)

const hashByteCount = 16

var markdownSyntaxPattern = regexp.MustCompile("[\\\\`*_~#<>&\\[\\]]")

// composition is a briefing as one reader sees it.
type composition struct {
	briefing    oapi.Briefing
	commodities map[string]oapi.Commodity
	// sourceHash identifies the content, forecasts and news. It is the same for
	// all readers who are entitled to all sections.
	sourceHash string
	// upload is nil unless this reader gets the provider's own PDF.
	upload *upload
}

// composer holds what a reader's briefings refer to.
type composer struct {
	principal   account.Principal
	commodities map[string]oapi.Commodity
	forecasts   map[market.ForecastKey]oapi.Forecast
	// newsItems is not filtered by entitlements.
	newsItems []oapi.NewsItem
}

func (s *Service) composeByID(ctx context.Context, principal account.Principal, id uuid.UUID) (composition, error) {
	row, err := s.fetchBriefing(ctx, id)
	if err != nil {
		return composition{}, err
	}
	return s.composeOne(ctx, principal, row)
}

func (s *Service) composeOne(ctx context.Context, principal account.Principal, row briefing) (composition, error) {
	if !slices.ContainsFunc(row.CommodityCodes, principal.HasEntitlement) {
		return composition{}, account.ErrNotEntitled
	}
	compositions, err := s.composeAll(ctx, principal, []briefing{row})
	if err != nil {
		return composition{}, err
	}
	return compositions[0], nil
}

// composeAll runs the same number of queries for any number of rows.
func (s *Service) composeAll(ctx context.Context, principal account.Principal, rows []briefing) ([]composition, error) {
	var forecastKeys []market.ForecastKey
	var newsIDs []uuid.UUID
	for _, row := range rows {
		newsIDs = append(newsIDs, row.Content.NewsIDs...)
		for _, code := range row.CommodityCodes {
			forecastKeys = append(forecastKeys, market.ForecastKey{CommodityCode: code, Date: row.ForecastDate})
		}
	}
	commodities, err := s.market.ListCommodities(ctx, principal)
	if err != nil {
		return nil, err
	}
	composer := composer{principal: principal, commodities: map[string]oapi.Commodity{}}
	for _, commodity := range commodities {
		composer.commodities[commodity.Code] = commodity
	}
	if composer.forecasts, err = s.market.FindForecastsOnDates(ctx, principal, forecastKeys); err != nil {
		return nil, err
	}
	if composer.newsItems, err = s.news.FindItems(ctx, newsIDs); err != nil {
		return nil, err
	}

	compositions := make([]composition, len(rows))
	for index, row := range rows {
		if compositions[index], err = composer.composeRow(row); err != nil {
			return nil, err
		}
	}
	return compositions, nil
}

func (c composer) composeRow(row briefing) (composition, error) {
	newsItems := slices.DeleteFunc(slices.Clone(c.newsItems), func(item oapi.NewsItem) bool {
		return !slices.Contains(row.Content.NewsIDs, item.ID)
	})
	result := composition{briefing: c.buildBriefing(row, news.FilterEntitled(c.principal, newsItems))}
	result.commodities = c.selectCommodities(result.briefing)

	// A forecast is immutable, so its id identifies its chart and drivers.
	forecastIDs := make([]uuid.UUID, len(result.briefing.CommodityCodes))
	for index, section := range *result.briefing.Sections {
		if section.Forecast != nil {
			forecastIDs[index] = section.Forecast.ID
		}
	}
	var err error
	if result.sourceHash, err = hashJSON(row.Content, forecastIDs, newsItems); err != nil {
		return composition{}, err
	}
	var uploadHash string
	hasFullAccess := len(result.briefing.CommodityCodes) == len(row.CommodityCodes)
	if hasFullAccess && row.Upload != nil && row.Upload.SourceHash == result.sourceHash {
		result.upload, uploadHash = row.Upload, row.Upload.FileHash
	}

	// Sections adds only forecast fields that the PDF omits, such as IsSuperseded.
	versioned := result.briefing
	versioned.Sections = nil
	result.briefing.ContentVersion, err = hashJSON(pdf.LayoutVersion, versioned, forecastIDs, result.commodities, uploadHash)
	return result, err
}

func (c composer) buildBriefing(row briefing, newsItems []oapi.NewsItem) oapi.Briefing {
	entitledSections := filterEntitledSections(c.principal, row)
	result := oapi.Briefing{
		ID:              row.ID,
		WeekStart:       row.WeekStart,
		PublishedAt:     row.PublishedAt,
		Summary:         joinSummaries(entitledSections),
		GeneralOverview: row.Content.Overview,
		Drivers:         []oapi.BriefingDriver{},
		Dates:           collectKeyDates(c.principal, row),
		NewsIds:         []uuid.UUID{},
		PdfURL:          fmt.Sprintf("/briefings/%s/pdf", row.ID),
		Sections:        &[]oapi.BriefingSection{},
		News:            &newsItems,
	}
	result.IsoYear, result.IsoWeek = row.WeekStart.ISOWeek()
	for _, item := range newsItems {
		result.NewsIds = append(result.NewsIds, item.ID)
	}

	overviewParts := []string{row.Content.Overview}
	var forecastSummaries []string
	for _, section := range entitledSections {
		code := section.CommodityCode
		composed := oapi.BriefingSection{CommodityCode: code, Overview: section.Overview, ForecastSummary: section.ForecastSummary}
		if forecast, isFound := c.forecasts[market.ForecastKey{CommodityCode: code, Date: row.ForecastDate}]; isFound {
			composed.Forecast = &forecast
			for _, driver := range forecast.Drivers {
				result.Drivers = append(result.Drivers, oapi.BriefingDriver{
					CommodityCode: code, Name: driver.Name, Direction: driver.Direction, Contribution: driver.Contribution,
				})
			}
		}
		*result.Sections = append(*result.Sections, composed)
		result.CommodityCodes = append(result.CommodityCodes, code)

		name := c.commodities[code].Name
		overviewParts = append(overviewParts, "## "+markdownSyntaxPattern.ReplaceAllString(name, `\$0`), section.Overview)
		if section.ForecastSummary != "" {
			forecastSummaries = append(forecastSummaries, name+": "+section.ForecastSummary)
		}
	}
	result.Overview = strings.Trim(strings.Join(overviewParts, "\n\n"), "\n")
	result.ForecastSummary = strings.Join(forecastSummaries, "\n")
	return result
}

// selectCommodities returns the commodities that the sections and news name.
func (c composer) selectCommodities(composed oapi.Briefing) map[string]oapi.Commodity {
	codes := slices.Clone(composed.CommodityCodes)
	for _, item := range *composed.News {
		codes = append(codes, item.CommodityCodes...)
	}
	commodities := map[string]oapi.Commodity{}
	for _, code := range codes {
		commodities[code] = c.commodities[code]
	}
	return commodities
}

func filterEntitledSections(principal account.Principal, row briefing) []section {
	return slices.DeleteFunc(slices.Clone(row.Content.Sections), func(section section) bool {
		return !principal.HasEntitlement(section.CommodityCode)
	})
}

func hashJSON(values ...any) (string, error) {
	encoded, err := json.Marshal(values)
	if err != nil {
		return "", fmt.Errorf("encode hash input: %w", err)
	}
	return hashBytes(encoded), nil
}

func hashBytes(data []byte) string {
	digest := sha256.Sum256(data)
	return hex.EncodeToString(digest[:hashByteCount])
}
