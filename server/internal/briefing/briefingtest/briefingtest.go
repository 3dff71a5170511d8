// Package briefingtest builds valid provider input for tests.
package briefingtest

import (
	"sheaf/server/internal/calendar"
	"sheaf/server/internal/oapi"
)

// UploadedPDF passes the validation of an upload.
const UploadedPDF = "%PDF-1.4\n% The provider's own layout.\n%%EOF\n"

// NewBriefing returns a briefing with a general date on Wednesday. Each section
// has a date on Friday, and its commodity code in all of its texts.
func NewBriefing(weekStart calendar.Date, commodityCodes ...string) oapi.BriefingInput {
	input := oapi.BriefingInput{
		WeekStart: weekStart,
		Overview:  "Freight rates **eased** this week.",
		Dates:     &oapi.KeyDateInputs{{Date: weekStart.AddDays(2), Label: "Central bank meeting"}},
	}
	for _, code := range commodityCodes {
		input.Sections = append(input.Sections, oapi.BriefingSectionInput{
			CommodityCode:   code,
			Overview:        code + " is **firmer**. Stocks are ample.",
			ForecastSummary: code + " should rise.",
			Dates:           &oapi.KeyDateInputs{{Date: weekStart.AddDays(4), Label: code + " report"}},
		})
	}
	return input
}
