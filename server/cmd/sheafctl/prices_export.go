package main

import (
	"bytes"
	"context"
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"os"
	"path/filepath"
	"strings"

	"github.com/spf13/cobra"
	"github.com/xuri/excelize/v2"

	"sheaf/server/internal/importer/notation"
	"sheaf/server/internal/oapi"
	"sheaf/server/internal/providerclient"
)

const (
	outputFileMode    = 0o644
	exportColumnWidth = 16
)

var exportHeader = []string{"date", "value", "commodity", "unit", "currency"}

type exportOptions struct {
	commodityCode    string
	outputPath       string
	decimalSeparator notation.DecimalSeparator
}

func (a *application) newPricesExportCommand() *cobra.Command {
	options := exportOptions{decimalSeparator: notation.DecimalPoint}
	command := &cobra.Command{
		Use:   "export",
		Short: "Write all prices of a commodity as CSV, xlsx or JSON",
		Example: `  sheafctl prices export --commodity WHEAT --output wheat.xlsx
  sheafctl prices export --commodity WHEAT --decimal-separator "," --output wheat.csv`,
		Args: cobra.NoArgs,
		RunE: a.withClient(func(ctx context.Context, _ []string) error { return a.exportPrices(ctx, options) }),
	}
	addCommodityFlag(command, &options.commodityCode)
	markFlagsRequired(command, "commodity")
	command.Flags().StringVarP(&options.outputPath, "output", "o", "", "`FILE` to write; a workbook if it ends in .xlsx (default standard output)")
	addDecimalSeparatorFlag(command, &options.decimalSeparator)
	return command
}

func (a *application) exportPrices(ctx context.Context, options exportOptions) error {
	commodities, err := a.listCommodities(ctx)
	if err != nil {
		return err
	}
	commodity, err := findCommodity(commodities, options.commodityCode)
	if err != nil {
		return err
	}
	prices, err := providerclient.Decode[oapi.PriceList](a.client.ListPrices(ctx, commodity.Code))
	if err != nil {
		return err
	}

	var content bytes.Buffer
	switch {
	case strings.EqualFold(filepath.Ext(options.outputPath), ".xlsx"):
		err = writePriceWorkbook(&content, commodity, prices.Items)
	case a.isJSON:
		err = writeJSON(&content, prices)
	default:
		err = writePriceCSV(&content, commodity, prices.Items, options.decimalSeparator)
	}
	if err != nil {
		return err
	}
	if options.outputPath == "" {
		_, err = content.WriteTo(a.output)
		return err
	}
	return a.writeOutputFile(options.outputPath, content.Bytes())
}

func (a *application) writeOutputFile(path string, content []byte) error {
	if err := os.WriteFile(path, content, outputFileMode); err != nil {
		return err
	}
	return a.printResult(map[string]string{"file": path}, "Wrote "+path)
}

func writePriceCSV(output io.Writer, commodity oapi.Commodity, prices []oapi.PricePoint, separator notation.DecimalSeparator) error {
	writer := csv.NewWriter(output)
	if separator == notation.DecimalComma {
		writer.Comma = ';'
	}
	records := [][]string{exportHeader}
	for _, price := range prices {
		records = append(records, []string{
			price.Date.String(), formatExportedPrice(price.Value, separator),
			escapeCell(commodity.Code), escapeCell(string(commodity.Unit)), escapeCell(commodity.Currency),
		})
	}
	return writer.WriteAll(records)
}

// formatExportedPrice writes 4.125 as 4.1250, which no locale reads as 4125.
func formatExportedPrice(value float64, separator notation.DecimalSeparator) string {
	text := formatNumber(value)
	if _, fraction, _ := strings.Cut(text, "."); len(fraction) == 3 {
		text += "0"
	}
	return strings.Replace(text, ".", string(separator), 1)
}

// writePriceWorkbook stores text in string cells, which are never evaluated.
func writePriceWorkbook(output io.Writer, commodity oapi.Commodity, prices []oapi.PricePoint) error {
	file := excelize.NewFile()
	defer file.Close()
	sheetName := file.GetSheetName(0)
	dateStyle, err := file.NewStyle(&excelize.Style{CustomNumFmt: new("yyyy-mm-dd")})
	if err != nil {
		return err
	}
	for index, price := range prices {
		row := []any{price.Date.Time(), price.Value, commodity.Code, string(commodity.Unit), commodity.Currency}
		if err := file.SetSheetRow(sheetName, fmt.Sprintf("A%d", index+2), &row); err != nil {
			return err
		}
	}
	return errors.Join(
		file.SetSheetRow(sheetName, "A1", &exportHeader),
		file.SetColStyle(sheetName, "A", dateStyle),
		file.SetColWidth(sheetName, "A", "C", exportColumnWidth),
		file.Write(output),
	)
}
