package main

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sheaf/server/internal/oapi"
)

const publishForecastTable = "forecasts publish forecasts.csv --drivers drivers.csv"

func TestForecastsPublish_RepeatIsIdempotent(t *testing.T) {
	f := newFixture(t)
	first := decodeResult[oapi.ForecastBatchResult](f, publishForecastTable).Items[0]
	f.Clock.Advance(48 * time.Hour)

	assert.Regexp(t, "WHEAT +unchanged +"+first.ID.String(), f.requireSuccess(publishForecastTable))
}

func TestForecastsPublish_LocatesServerProblemsInBothFiles(t *testing.T) {
	f := newFixture(t)
	f.writeFile("forecasts.csv", readFile(t, "forecasts.csv")+"CORN,,,,,2026-10-05,150,210,200,220,240\n")
	f.replaceInFile("drivers.csv", "0.42", "42")

	message := f.requireFailure(publishForecastTable)

	assert.Contains(t, message, "forecasts.csv, row 16: p25 (210) exceeds p50 (200)")
	assert.Contains(t, message, `drivers.csv, row 2, column C (contribution), value "42": 42 is outside the range -1 to 1`)
	assert.Equal(t, "None.\n", f.requireSuccess("forecasts list"))
}

func TestForecastsList_ReportsTruncation(t *testing.T) {
	f := newFixture(t)
	f.requireSuccess(publishForecastTable)

	_, output, errorOutput := f.runCommand("forecasts list --limit 1")

	assert.NotContains(t, output, "WHEAT")
	assert.Contains(t, errorOutput, "pass --limit 0 for all")
}

func TestForecastsWithdraw_ChangesTheStatus(t *testing.T) {
	f := newFixture(t)
	wheat := decodeResult[oapi.ForecastBatchResult](f, publishForecastTable).Items[0]

	f.requireSuccess("forecasts withdraw " + wheat.ID.String())

	forecasts := decodeResult[oapi.ForecastPublicationList](f, "forecasts list --commodity wheat").Items
	require.Len(t, forecasts, 1)
	assert.Equal(t, oapi.ForecastPublicationStatusWithdrawn, forecasts[0].Status)
}
