package briefing

import (
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"

	"sheaf/server/internal/account"
	"sheaf/server/internal/apperror"
	"sheaf/server/internal/calendar"
	"sheaf/server/internal/oapi"
)

var errNotFound = apperror.NotFound("briefing")

type briefing struct {
	ID             uuid.UUID
	WeekStart      calendar.Date
	PublishedAt    time.Time
	ForecastDate   calendar.Date
	Content        content        `gorm:"serializer:json"`
	CommodityCodes pq.StringArray `gorm:"type:text[]"`
	LastKeyDate    calendar.Date
	Upload         *upload `gorm:"serializer:json"`
	WithdrawnAt    *time.Time
}

// content, section and upload are stored as JSON: renaming a key needs a migration.
type content struct {
	Overview string              `json:"overview"`
	Dates    []oapi.KeyDateInput `json:"dates,omitempty"`
	NewsIDs  []uuid.UUID         `json:"newsIds,omitempty"`
	Sections []section           `json:"sections"`
}

type section struct {
	CommodityCode   string              `json:"commodityCode"`
	Overview        string              `json:"overview"`
	ForecastSummary string              `json:"forecastSummary"`
	Dates           []oapi.KeyDateInput `json:"dates,omitempty"`
	// Summary is plain text for lists, derived at publication.
	Summary string `json:"summary"`
}

// upload describes the provider's own PDF.
type upload struct {
	FileName string `json:"fileName"`
	FileHash string `json:"fileHash"`
	// SourceHash is the composition's sourceHash at the time of the upload.
	SourceHash string `json:"sourceHash"`
}

func (c content) getCommodityCodes() []string {
	codes := make([]string, len(c.Sections))
	for index, section := range c.Sections {
		codes[index] = section.CommodityCode
	}
	return codes
}

// getFullAccessPrincipal returns a reader who is entitled to all sections.
func (b briefing) getFullAccessPrincipal() account.Principal {
	return account.Principal{Entitlements: b.CommodityCodes}
}

// isPublished is false for the zero value and for a withdrawn briefing.
func (b briefing) isPublished() bool {
	return b.ID != uuid.Nil && b.WithdrawnAt == nil
}
