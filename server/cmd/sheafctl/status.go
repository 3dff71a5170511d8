package main

import (
	"context"
	"fmt"
	"strconv"

	"github.com/spf13/cobra"

	"sheaf/server/internal/oapi"
	"sheaf/server/internal/providerclient"
)

func (a *application) newStatusCommand() *cobra.Command {
	return &cobra.Command{
		Use:     "status",
		Short:   "Show overdue forecasts, open deletion requests and failed jobs",
		Example: "  sheafctl status\n  sheafctl status --json",
		Args:    cobra.NoArgs,
		RunE: a.withClient(func(ctx context.Context, _ []string) error {
			status, err := providerclient.Decode[oapi.ProviderStatus](a.client.GetProviderStatus(ctx))
			if err != nil {
				return err
			}
			return a.printResult(status, formatStatus(status))
		}),
	}
}

func formatStatus(status oapi.ProviderStatus) string {
	forecasts := formatTable([]string{"COMMODITY", "LATEST FORECAST", "AGE (DAYS)"}, status.OverdueForecasts, func(forecast oapi.OverdueForecast) []string {
		if forecast.AsOf == nil || forecast.AgeDays == nil {
			return []string{forecast.CommodityCode, "none", ""}
		}
		return []string{forecast.CommodityCode, formatTimestamp(*forecast.AsOf), strconv.Itoa(*forecast.AgeDays)}
	})
	requests := formatTable([]string{"EMAIL", "REQUESTED", "AGE (DAYS)"}, status.DeletionRequests, func(request oapi.DeletionRequest) []string {
		return []string{request.Email, formatTimestamp(request.RequestedAt), strconv.Itoa(request.AgeDays)}
	})
	jobs := formatTable([]string{"KIND", "CREATED", "ATTEMPTS", "LAST ERROR"}, status.FailedJobs, func(job oapi.FailedJob) []string {
		return []string{job.Kind, formatTimestamp(job.CreatedAt), strconv.Itoa(job.AttemptCount), job.LastError}
	})
	return fmt.Sprintf("Overdue forecasts\n%s\n\nOpen deletion requests\n%s\n\nFailed jobs\n%s", forecasts, requests, jobs)
}
