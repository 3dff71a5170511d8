package main

import (
	"bytes"
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/spf13/cobra"

	"sheaf/server/internal/importer"
	"sheaf/server/internal/oapi"
	"sheaf/server/internal/providerclient"
)

const jsonMediaType = "application/json"

func (a *application) newForecastsCommand() *cobra.Command {
	withdrawCommand := &cobra.Command{
		Use:     "withdraw ID",
		Short:   "Withdraw a forecast, which restores the previous one",
		Example: "  sheafctl forecasts withdraw 3f2b8c1e-7a54-4d09-9b6e-0c1d2e3f4a5b",
		Args:    requireArgs(cobra.ExactArgs(1)),
		RunE:    a.withClient(func(ctx context.Context, args []string) error { return a.withdrawForecast(ctx, args[0]) }),
	}
	return newGroupCommand("forecasts", "Publish, list and withdraw forecasts",
		a.newForecastsPublishCommand(), a.newForecastsListCommand(), withdrawCommand)
}

func (a *application) newForecastsPublishCommand() *cobra.Command {
	var options importer.ForecastOptions
	command := &cobra.Command{
		Use:   "publish FILE",
		Short: "Publish forecasts from a JSON file, a CSV file or an xlsx workbook",
		Long: `Publish forecasts from a JSON file, a CSV file or an xlsx workbook.

A table has one row per commodity and date. The drivers are a second sheet or file.
  Forecasts: commodity, as_of, unit, currency, last_price, date, p10, p25, p50, p75, p90
             and optionally last_price_date, horizons, analyst_note
  Drivers:   commodity, driver, contribution
             and optionally direction, elasticity, half_life_weeks, as_of`,
		Example: `  sheafctl forecasts publish forecasts.csv --drivers drivers.csv
  sheafctl forecasts publish forecasts.xlsx --as-of 2026-03-30 --dry-run
  sheafctl forecasts publish forecasts.json`,
		Args: requireArgs(cobra.ExactArgs(1)),
		RunE: a.withClient(func(ctx context.Context, args []string) error { return a.publishForecasts(ctx, args[0], options) }),
	}
	flags := command.Flags()
	flags.StringVar(&options.AsOf, "as-of", "", "`DATE` or timestamp of the forecasts, if the table has no column as_of")
	flags.StringVar(&options.DriversPath, "drivers", "", "`FILE` with the drivers, if they are not in the same workbook")
	flags.StringVar(&options.DriversSheet, "drivers-sheet", "", "`NAME` of the sheet with the drivers")
	flags.BoolVar(&options.OmitDrivers, "no-drivers", false, "publish the forecasts without drivers")
	command.MarkFlagsMutuallyExclusive("no-drivers", "drivers")
	command.MarkFlagsMutuallyExclusive("no-drivers", "drivers-sheet")
	addTableFlags(command, &options.Options)
	addTimeZoneFlag(command, &options.Options)
	addAllowOutliersFlag(command, &options.AllowOutliers)
	a.addDryRunFlag(command)
	return command
}

func (a *application) publishForecasts(ctx context.Context, path string, options importer.ForecastOptions) error {
	batch, err := importer.ReadForecasts(path, options)
	if err != nil {
		return err
	}
	a.printIgnoredColumns(batch)
	result, err := providerclient.Decode[oapi.ForecastBatchResult](
		a.client.PublishForecastsWithBody(ctx, &oapi.PublishForecastsParams{DryRun: &a.isDryRun}, jsonMediaType, bytes.NewReader(batch.Body)))
	if err != nil {
		return locateError(err, batch.Locate)
	}
	return a.printResult(result, formatTable([]string{"COMMODITY", "RESULT", "ID"}, result.Items, func(item oapi.ForecastBatchItem) []string {
		outcome := "unchanged"
		if item.IsNew {
			outcome = "published"
		}
		return []string{item.CommodityCode, outcome, item.ID.String()}
	}))
}

func (a *application) newForecastsListCommand() *cobra.Command {
	var code string
	var limit uint
	command := &cobra.Command{
		Use:     "list",
		Short:   "List the published forecasts, newest first",
		Example: "  sheafctl forecasts list --commodity WHEAT",
		Args:    cobra.NoArgs,
		RunE:    a.withClient(func(ctx context.Context, _ []string) error { return a.listForecasts(ctx, code, limit) }),
	}
	addCommodityFlag(command, &code)
	addLimitFlag(command, &limit)
	return command
}

func (a *application) listForecasts(ctx context.Context, code string, limit uint) error {
	forecasts, err := collectItems(a.client.IterateForecasts(ctx, code), limit, a.errorOutput)
	if err != nil {
		return err
	}
	header := []string{"COMMODITY", "AS OF", "LAST PRICE", "STATUS", "PUBLISHED", "ID"}
	return a.printResult(oapi.ForecastPublicationList{Items: forecasts}, formatTable(header, forecasts, func(forecast oapi.ForecastPublication) []string {
		return []string{
			forecast.CommodityCode, formatTimestamp(forecast.AsOf), formatNumber(forecast.LastPrice),
			string(forecast.Status), formatTimestamp(forecast.PublishedAt), forecast.ID.String(),
		}
	}))
}

func (a *application) withdrawForecast(ctx context.Context, idText string) error {
	id, err := uuid.Parse(idText)
	if err != nil {
		return fmt.Errorf(`%q is not a forecast id; "sheafctl forecasts list" shows the ids`, idText)
	}
	if err := providerclient.RequireNoContent(a.client.WithdrawForecast(ctx, id)); err != nil {
		return err
	}
	return a.printResult(idReport{id}, "Withdrew the forecast "+id.String())
}
