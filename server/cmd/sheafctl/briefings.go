package main

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/spf13/cobra"

	"sheaf/server/internal/importer"
	"sheaf/server/internal/importer/notation"
	"sheaf/server/internal/oapi"
	"sheaf/server/internal/providerclient"
)

func (a *application) newBriefingsCommand() *cobra.Command {
	listCommand := &cobra.Command{
		Use:     "list",
		Short:   "List the published briefings, newest first",
		Example: "  sheafctl briefings list",
		Args:    cobra.NoArgs,
		RunE:    a.withClient(func(ctx context.Context, _ []string) error { return a.listBriefings(ctx) }),
	}
	withdrawCommand := &cobra.Command{
		Use:   "withdraw WEEK|ID",
		Short: "Withdraw a briefing",
		Example: `  sheafctl briefings withdraw 2026-W14
  sheafctl briefings withdraw 2026-03-30`,
		Args: requireArgs(cobra.ExactArgs(1)),
		RunE: a.withClient(func(ctx context.Context, args []string) error { return a.withdrawBriefing(ctx, args[0]) }),
	}
	return newGroupCommand("briefings", "Preview, publish and withdraw weekly briefings",
		a.newBriefingsPublishCommand(), a.newBriefingsPreviewCommand(), a.newBriefingsUploadCommand(), listCommand, withdrawCommand)
}

func (a *application) newBriefingsPublishCommand() *cobra.Command {
	var options importer.Options
	command := &cobra.Command{
		Use:   "publish FILE",
		Short: "Publish or replace a week's briefing from a markdown file",
		Long: `Publish or replace a week's briefing from a markdown file:

  ---
  week: 2026-W14
  dates:
    - { date: 2026-04-09, label: Export figures, commodity: WHEAT }
  news:
    - https://news.example.com/wheat-tenders
  ---
  Text for all readers.

  ## Wheat
  Text for the readers who are entitled to wheat.

  ### Forecast
  A short summary of the forecast.`,
		Example: "  sheafctl briefings publish briefing.md",
		Args:    requireArgs(cobra.ExactArgs(1)),
		RunE:    a.withClient(func(ctx context.Context, args []string) error { return a.publishBriefing(ctx, args[0], options) }),
	}
	addTextFlags(command, &options)
	a.addDryRunFlag(command)
	return command
}

func (a *application) readBriefing(ctx context.Context, path string, options importer.Options) (*importer.Briefing, error) {
	commodities, err := a.listCommodities(ctx)
	if err != nil {
		return nil, err
	}
	return importer.ReadBriefing(path, importer.BriefingOptions{
		Options:     options,
		Commodities: commodities,
		FindNewsID:  func(reference string) (oapi.ID, error) { return a.client.FindNewsID(ctx, reference) },
	})
}

func (a *application) publishBriefing(ctx context.Context, path string, options importer.Options) error {
	briefing, err := a.readBriefing(ctx, path, options)
	if err != nil {
		return err
	}
	publication, err := providerclient.Decode[oapi.BriefingPublication](
		a.client.PublishBriefing(ctx, &oapi.PublishBriefingParams{DryRun: &a.isDryRun}, briefing.Input))
	if err != nil {
		return locateError(err, briefing.Locate)
	}
	return a.printResult(publication, formatBriefings(publication))
}

func (a *application) listBriefings(ctx context.Context) error {
	briefings, err := providerclient.Decode[oapi.BriefingPublicationList](a.client.ListBriefingPublications(ctx))
	if err != nil {
		return err
	}
	return a.printResult(briefings, formatBriefings(briefings.Items...))
}

func (a *application) withdrawBriefing(ctx context.Context, reference string) error {
	id, err := a.findBriefingID(ctx, reference)
	if err != nil {
		return err
	}
	if err := providerclient.RequireNoContent(a.client.WithdrawBriefing(ctx, id)); err != nil {
		return err
	}
	return a.printResult(idReport{id}, "Withdrew the briefing "+reference)
}

// findBriefingID resolves an id, an ISO week or any date in the week.
func (a *application) findBriefingID(ctx context.Context, reference string) (oapi.ID, error) {
	if id, err := uuid.Parse(reference); err == nil {
		return id, nil
	}
	parsed, _ := notation.ParseDate(reference)
	date, isValid := parsed.Resolve(notation.DayFirst)
	if !isValid || parsed.IsMonth || parsed.NeedsDateOrder() {
		return oapi.ID{}, fmt.Errorf("%q is not a week such as 2026-W14, a date such as 2026-03-30, or an id", reference)
	}
	return a.client.FindBriefingID(ctx, date)
}

func formatBriefings(briefings ...oapi.BriefingPublication) string {
	header := []string{"WEEK", "MONDAY", "PUBLISHED", "PDF", "SECTIONS"}
	return formatTable(header, briefings, func(briefing oapi.BriefingPublication) []string {
		isoYear, isoWeek := briefing.WeekStart.ISOWeek()
		pdfOrigin := "generated"
		if briefing.HasUploadedPdf {
			pdfOrigin = "uploaded"
		}
		return []string{
			fmt.Sprintf("%d-W%02d", isoYear, isoWeek), briefing.WeekStart.String(),
			formatTimestamp(briefing.PublishedAt), pdfOrigin, strings.Join(briefing.CommodityCodes, ","),
		}
	})
}
