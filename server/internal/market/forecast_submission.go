package market

import (
	"encoding/json"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"sheaf/server/internal/analysis"
	"sheaf/server/internal/calendar"
	"sheaf/server/internal/oapi"
)

const historyWeeks = 104

// submission is one forecast of a batch, in canonical form.
type submission struct {
	// field is the forecast's name in error details.
	field string
	// row lacks History and LastPriceDate until complete is called.
	row           forecastRow
	history       []submittedPrice
	lastPriceDate *calendar.Date
}

// asOfKey identifies the forecasts that are corrections of each other.
type asOfKey struct {
	commodityCode string
	unixMicro     int64
}

func (row forecastRow) getAsOfKey() asOfKey { return asOfKey{row.CommodityCode, row.AsOf.UnixMicro()} }

// parseSubmissions adds the violations of inputs to validator. If there are none,
// it returns one submission per input.
func parseSubmissions(validator *validator, inputs []oapi.ForecastInput, commodities []commodityRow) ([]*submission, error) {
	var submissions []*submission
	firstByKey := make(map[asOfKey]*submission)
	for index, input := range inputs {
		field := formatItemField("forecasts", index)
		commodityIndex := slices.IndexFunc(commodities, func(row commodityRow) bool { return row.Code == input.CommodityCode })
		if commodityIndex < 0 {
			validator.Add(field+".commodityCode", "%s is not a commodity", input.CommodityCode)
			continue
		}
		if !validator.checkForecast(field, input, commodities[commodityIndex].Commodity) {
			continue
		}

		current := &submission{field: field, row: newForecastRow(input, validator.now), lastPriceDate: input.LastPriceDate}
		if input.History != nil {
			current.history = validator.checkSeries(field+".history", *input.History)
		}
		if err := current.setContentHash(); err != nil {
			return nil, err
		}
		if first := firstByKey[current.row.getAsOfKey()]; first == nil {
			firstByKey[current.row.getAsOfKey()] = current
		} else if first.row.ContentHash != current.row.ContentHash {
			validator.Add(field, "differs from %s, which has the same commodityCode (%s) and asOf (%s)",
				first.field, input.CommodityCode, input.AsOf.Format(time.RFC3339))
		}
		submissions = append(submissions, current)
	}
	return submissions, nil
}

func newForecastRow(input oapi.ForecastInput, publishedAt time.Time) forecastRow {
	row := forecastRow{
		ID:            uuid.New(),
		CommodityCode: input.CommodityCode,
		// PostgreSQL stores microseconds.
		AsOf:        input.AsOf.UTC().Truncate(time.Microsecond),
		AsOfDate:    calendar.DateOf(input.AsOf),
		PublishedAt: publishedAt,
		LastPrice:   input.LastPrice,
		Horizons:    slices.Compact(slices.Sorted(slices.Values(input.Horizons))),
		Path:        slices.SortedFunc(slices.Values(input.Path), func(a, b oapi.PathPoint) int { return a.Date.Compare(b.Date) }),
		Bands:       slices.SortedFunc(slices.Values(input.Bands), func(a, b oapi.BandPoint) int { return a.Date.Compare(b.Date) }),
		Drivers: mapSlice(input.Drivers, func(driver oapi.Driver) oapi.Driver {
			driver.Name = strings.TrimSpace(driver.Name)
			return driver
		}),
	}
	if input.AnalystNote != nil {
		if note := strings.TrimSpace(*input.AnalystNote); note != "" {
			row.AnalystNote = &note
		}
	}
	return row
}

// setContentHash hashes only what was submitted, so a repeat is recognized after
// the price series has changed. Hashes are stored: keep the encoding stable.
func (s *submission) setContentHash() error {
	row := &s.row
	content, err := json.Marshal([]any{
		row.CommodityCode, row.AsOf.UnixMicro(), row.AsOfDate, row.LastPrice, s.lastPriceDate, row.Horizons,
		row.Path, row.Bands, row.Drivers, toPricePoints(toSeries(s.history)), row.AnalystNote,
	})
	if err != nil {
		return fmt.Errorf("encode %s: %w", s.field, err)
	}
	row.ContentHash = computeDigest(content)
	return nil
}

// complete sets the fields that default to the stored series, and checks the
// submitted prices for outliers.
func (s *submission) complete(validator *validator, stored analysis.Series) {
	row := &s.row
	source := stored
	if len(s.history) > 0 {
		source = toSeries(s.history)
		validator.checkSeriesOutliers(s.field+".history", s.history, nil)
	}
	history := source.SelectRange(getHistoryStartDate(row.AsOfDate), row.AsOfDate).SampleWeekly()
	row.History = toPricePoints(history[max(len(history)-historyWeeks, 0):])

	row.LastPriceDate = row.AsOfDate
	if s.lastPriceDate != nil {
		row.LastPriceDate = *s.lastPriceDate
	} else if latest, found := history.FindLatest(row.AsOfDate); found && latest.Value == row.LastPrice {
		row.LastPriceDate = latest.Date
	}

	lastPrice := analysis.Observation{Date: row.LastPriceDate, Value: row.LastPrice}
	for _, series := range []analysis.Series{stored, source} {
		if latest, found := series.FindLatest(lastPrice.Date); found && !validator.checkOutlier(s.field+".lastPrice", lastPrice, latest) {
			return
		}
	}
}

func getHistoryStartDate(asOfDate calendar.Date) calendar.Date {
	return asOfDate.AddWeeks(-historyWeeks).AddDays(1)
}
