package main

import (
	"bytes"
	"context"
	"strings"

	"github.com/spf13/cobra"

	"sheaf/server/internal/importer"
	"sheaf/server/internal/importer/problem"
	"sheaf/server/internal/oapi"
	"sheaf/server/internal/providerclient"
)

func (a *application) newNewsCommand() *cobra.Command {
	withdrawCommand := &cobra.Command{
		Use:     "withdraw URL|ID",
		Short:   "Withdraw a news item",
		Example: "  sheafctl news withdraw https://news.example.com/wheat-tenders",
		Args:    requireArgs(cobra.ExactArgs(1)),
		RunE:    a.withClient(func(ctx context.Context, args []string) error { return a.withdrawNewsItem(ctx, args[0]) }),
	}
	return newGroupCommand("news", "Publish, list and withdraw news", a.newNewsPublishCommand(), a.newNewsListCommand(), withdrawCommand)
}

func (a *application) newNewsPublishCommand() *cobra.Command {
	var options importer.Options
	command := &cobra.Command{
		Use:   "publish FILE",
		Short: "Publish news from a JSON file, a CSV file or an xlsx workbook",
		Long: `Publish news from a JSON file, a CSV file or an xlsx workbook.

A table has the columns published_at, headline, source, url, commodities,
assessment and rationale. An item replaces the one with the same url.`,
		Example: `  sheafctl news publish news.csv
  sheafctl news publish news.xlsx --time-zone Europe/Berlin --dry-run`,
		Args: requireArgs(cobra.ExactArgs(1)),
		RunE: a.withClient(func(ctx context.Context, args []string) error { return a.publishNews(ctx, args[0], options) }),
	}
	addTableFlags(command, &options)
	addTimeZoneFlag(command, &options)
	a.addDryRunFlag(command)
	return command
}

func (a *application) publishNews(ctx context.Context, path string, options importer.Options) error {
	batch, err := importer.ReadNews(path, options)
	if err != nil {
		return err
	}
	a.printIgnoredColumns(batch)
	news, err := providerclient.Decode[oapi.NewsList](
		a.client.PublishNewsWithBody(ctx, &oapi.PublishNewsParams{DryRun: &a.isDryRun}, jsonMediaType, bytes.NewReader(batch.Body)))
	if err != nil {
		return locateError(err, batch.Locate)
	}
	return a.printNews(news.Items)
}

func (a *application) newNewsListCommand() *cobra.Command {
	var limit uint
	command := &cobra.Command{
		Use:     "list",
		Short:   "List the published news, newest first",
		Example: "  sheafctl news list --limit 10",
		Args:    cobra.NoArgs,
		RunE: a.withClient(func(ctx context.Context, _ []string) error {
			items, err := collectItems(a.client.IterateNews(ctx), limit, a.errorOutput)
			if err != nil {
				return err
			}
			return a.printNews(items)
		}),
	}
	addLimitFlag(command, &limit)
	return command
}

func (a *application) withdrawNewsItem(ctx context.Context, reference string) error {
	id, err := a.client.FindNewsID(ctx, reference)
	if err != nil {
		return err
	}
	if err := providerclient.RequireNoContent(a.client.WithdrawNewsItem(ctx, id)); err != nil {
		return err
	}
	return a.printResult(idReport{id}, "Withdrew the news item "+reference)
}

func (a *application) printNews(items []oapi.NewsItem) error {
	header := []string{"PUBLISHED", "COMMODITIES", "ASSESSMENT", "HEADLINE", "URL"}
	return a.printResult(oapi.NewsList{Items: items}, formatTable(header, items, func(item oapi.NewsItem) []string {
		return []string{
			formatTimestamp(item.PublishedAt), strings.Join(item.CommodityCodes, ","),
			string(item.Assessment), problem.Truncate(item.Headline), item.URL,
		}
	}))
}
