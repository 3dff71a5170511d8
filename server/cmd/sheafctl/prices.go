package main

import (
	"context"
	"fmt"
	"strconv"
	"strings"

	"github.com/spf13/cobra"

	"sheaf/server/internal/format"
	"sheaf/server/internal/importer"
	"sheaf/server/internal/oapi"
	"sheaf/server/internal/providerclient"
)

// importReport is the result of "prices import".
type importReport struct {
	oapi.PriceBatchResult
	CommodityCode string               `json:"commodityCode"`
	SkippedCount  int                  `json:"skippedCount"`
	Skipped       importer.SkippedRows `json:"skipped"`
}

func (a *application) newPricesCommand() *cobra.Command {
	return newGroupCommand("prices", "Import, export and delete price history",
		a.newPricesImportCommand(), a.newPricesExportCommand(), a.newPricesDeleteCommand())
}

func (a *application) newPricesImportCommand() *cobra.Command {
	var options importer.PriceOptions
	command := &cobra.Command{
		Use:   "import FILE",
		Short: "Add or correct prices from a CSV file or an xlsx workbook",
		Example: `  sheafctl prices import wheat.csv --commodity WHEAT --unit t --currency EUR
  sheafctl prices import dairy.xlsx --commodity GOUDA --unit t --currency EUR --sheet Weekly --value-column Gouda --dry-run
  sheafctl prices import markets.csv --commodity CORN --unit t --currency EUR --filter product=Maize`,
		Args: requireArgs(cobra.ExactArgs(1)),
		RunE: a.withClient(func(ctx context.Context, args []string) error { return a.importPrices(ctx, args[0], options) }),
	}
	addCommodityFlag(command, &options.CommodityCode)
	addUnitFlag(command, &options.Unit)
	addCurrencyFlag(command, &options.Currency)
	markFlagsRequired(command, "commodity", "unit", "currency")
	addTableFlags(command, &options.Options)
	flags := command.Flags()
	flags.StringVar(&options.DateColumn, "date-column", "", "`COLUMN` of the dates, by header or letter")
	flags.StringVar(&options.ValueColumn, "value-column", "", "`COLUMN` of the prices, by header or letter")
	flags.StringArrayVar(&options.Filters, "filter", nil, "read only the rows where `COLUMN=VALUE`; can be repeated")
	flags.StringArrayVar(&options.MissingValues, "missing-value", nil, "other `TEXT` that stands for a missing price; can be repeated")
	flags.BoolVar(&options.IgnoreFileUnits, "ignore-file-units", false, "import although the file states another unit or currency")
	addAllowOutliersFlag(command, &options.AllowOutliers)
	a.addDryRunFlag(command)
	return command
}

func (a *application) importPrices(ctx context.Context, path string, options importer.PriceOptions) error {
	commodities, err := a.listCommodities(ctx)
	if err != nil {
		return err
	}
	if _, err := findCommodity(commodities, options.CommodityCode); err != nil {
		return err
	}
	options.KnownCommodityCodes = listCommodityCodes(commodities)
	prices, err := importer.ReadPrices(path, options)
	if err != nil {
		return err
	}
	result, err := providerclient.Decode[oapi.PriceBatchResult](
		a.client.PublishPrices(ctx, options.CommodityCode, &oapi.PublishPricesParams{DryRun: &a.isDryRun}, prices.Batch))
	if err != nil {
		return locateError(err, prices.Locate)
	}

	source := fmt.Sprintf("dates in %s, prices in %s", prices.DateColumn, prices.ValueColumn)
	if prices.Sheet != "" {
		source = fmt.Sprintf("sheet %q, %s", prices.Sheet, source)
	}
	return a.printResult(importReport{result, options.CommodityCode, prices.Skipped.CountAll(), prices.Skipped}, alignRows([][]string{
		{"Commodity", options.CommodityCode},
		{"Read from", source},
		{"Added", strconv.Itoa(result.AddedCount)},
		{"Changed", strconv.Itoa(result.ChangedCount)},
		{"Unchanged", strconv.Itoa(result.UnchangedCount)},
		{"Skipped", formatSkippedRows(prices.Skipped)},
		{"Dates", fmt.Sprintf("%s to %s", result.FirstDate, result.LastDate)},
		{"Last price", formatNumber(result.LastPrice) + " " + format.PriceUnit(options.Currency, options.Unit)},
	}))
}

func formatSkippedRows(skipped importer.SkippedRows) string {
	var reasons []string
	addReason := func(rowCount int, reason string) {
		if rowCount > 0 {
			reasons = append(reasons, fmt.Sprintf("%s: %d", reason, rowCount))
		}
	}
	addReason(skipped.MissingValueCount, "no price")
	addReason(skipped.DuplicateCount, "repeated")
	addReason(skipped.FilteredCount, "filtered out")
	addReason(skipped.AnnotationCount, "notes, totals or headers")
	if len(reasons) == 0 {
		return "0"
	}
	return fmt.Sprintf("%d (%s)", skipped.CountAll(), strings.Join(reasons, "; "))
}

func (a *application) newPricesDeleteCommand() *cobra.Command {
	var code string
	var isConfirmed bool
	params := oapi.DeletePricesParams{From: new(oapi.Date), To: new(oapi.Date), DryRun: &a.isDryRun}
	command := &cobra.Command{
		Use:     "delete",
		Short:   "Delete the prices of a date range",
		Example: "  sheafctl prices delete --commodity WHEAT --from 2026-01-01 --to 2026-01-31",
		Args:    cobra.NoArgs,
		RunE: a.withClient(func(ctx context.Context, _ []string) error {
			if !isConfirmed && !a.isDryRun {
				if err := a.requireConfirmation(fmt.Sprintf("Delete the prices of %s from %s to %s?", code, params.From, params.To)); err != nil {
					return err
				}
			}
			result, err := providerclient.Decode[oapi.PriceDeletionResult](a.client.DeletePrices(ctx, code, &params))
			if err != nil {
				return err
			}
			return a.printResult(result, fmt.Sprintf("Deleted prices of %s: %d", code, result.DeletedCount))
		}),
	}
	addCommodityFlag(command, &code)
	addDateFlag(command, params.From, "from", "first date to delete")
	addDateFlag(command, params.To, "to", "last date to delete")
	markFlagsRequired(command, "commodity", "from", "to")
	addYesFlag(command, &isConfirmed)
	a.addDryRunFlag(command)
	return command
}
