package importer_test

import (
	"encoding/json"
	"fmt"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"sheaf/server/internal/importer"
	"sheaf/server/internal/oapi"
)

// expectedSeries is what most price fixtures hold.
var expectedSeries = map[string]float64{"2026-12-24": 2392.5, "2026-12-31": 2401}

func writeFile(t *testing.T, name, content string) string {
	t.Helper()
	path := filepath.Join(t.TempDir(), name)
	require.NoError(t, os.WriteFile(path, []byte(content), 0o600))
	return path
}

// addSheet creates the sheet unless it exists, and fills it from A1.
func addSheet(t *testing.T, file *excelize.File, name string, rows ...[]any) {
	t.Helper()
	_, err := file.NewSheet(name)
	require.NoError(t, err)
	for index, row := range rows {
		require.NoError(t, file.SetSheetRow(name, fmt.Sprintf("A%d", index+1), &row))
	}
}

func saveWorkbook(t *testing.T, file *excelize.File) string {
	t.Helper()
	path := filepath.Join(t.TempDir(), "book.xlsx")
	require.NoError(t, file.SaveAs(path))
	return path
}

// readPrices reads wheat in EUR/t.
func readPrices(path string, options importer.PriceOptions) (*importer.Prices, error) {
	options.CommodityCode, options.KnownCommodityCodes = "WHEAT", []string{"WHEAT", "CORN"}
	options.Unit, options.Currency = oapi.UnitT, "EUR"
	return importer.ReadPrices(path, options)
}

func readSeries(t *testing.T, path string, options importer.PriceOptions) map[string]float64 {
	t.Helper()
	prices, err := readPrices(path, options)
	require.NoError(t, err)
	series := map[string]float64{}
	for _, point := range prices.Batch.Prices {
		series[point.Date.String()] = point.Value
	}
	return series
}

func decodeBody[Body any](t *testing.T, batch *importer.Batch) (body Body) {
	t.Helper()
	require.NoError(t, json.Unmarshal(batch.Body, &body))
	return body
}
