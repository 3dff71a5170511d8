package main

import (
	"fmt"
	"io"
	"iter"
	"strings"
	"time"

	"github.com/spf13/cobra"

	"sheaf/server/internal/calendar"
	"sheaf/server/internal/importer"
	"sheaf/server/internal/importer/notation"
	"sheaf/server/internal/oapi"
)

const defaultListLimit = 50

// addChoiceFlag adds a flag that accepts one of choices, in any letter case.
func addChoiceFlag[Choice ~string](command *cobra.Command, target *Choice, name, usage string, choices ...Choice) {
	command.Flags().Func(name, fmt.Sprintf("%s, one of %q", usage, choices), func(text string) error {
		for _, choice := range choices {
			if strings.EqualFold(text, string(choice)) {
				*target = choice
				return nil
			}
		}
		return fmt.Errorf("must be one of %q", choices)
	})
}

func addUnitFlag(command *cobra.Command, target *oapi.Unit) {
	addChoiceFlag(command, target, "unit", "`UNIT` that a price refers to",
		oapi.UnitT, oapi.UnitN100Kg, oapi.UnitKg, oapi.UnitLb, oapi.UnitCwt, oapi.UnitShortTon, oapi.UnitBu)
}

func addCurrencyFlag(command *cobra.Command, target *string) {
	command.Flags().Func("currency", "`CURRENCY` of the prices, such as EUR", func(text string) error {
		*target = strings.ToUpper(text)
		return nil
	})
}

func addCommodityFlag(command *cobra.Command, target *string) {
	command.Flags().Func("commodity", "commodity `CODE`, such as WHEAT", func(text string) error {
		*target = importer.NormalizeCommodityCode(text)
		return nil
	})
}

func addDateFlag(command *cobra.Command, target *calendar.Date, name, usage string) {
	command.Flags().Func(name, usage+", as `YYYY-MM-DD`", target.Bind)
}

func addDecimalSeparatorFlag(command *cobra.Command, target *notation.DecimalSeparator) {
	addChoiceFlag(command, target, "decimal-separator", "decimal `SEPARATOR`", notation.DecimalPoint, notation.DecimalComma)
}

// addTextFlags adds the flags that apply to every input file.
func addTextFlags(command *cobra.Command, options *importer.Options) {
	command.Flags().StringVar(&options.Encoding, "encoding", "", "`NAME` of the text encoding, such as windows-1252 (default utf-8)")
	addChoiceFlag(command, &options.DateOrder, "date-order", "`ORDER` of day, month and year",
		notation.DayFirst, notation.MonthFirst, notation.YearFirst)
}

// addTableFlags adds the flags that apply to CSV files and workbooks.
func addTableFlags(command *cobra.Command, options *importer.Options) {
	addTextFlags(command, options)
	addDecimalSeparatorFlag(command, &options.DecimalSeparator)
	command.Flags().StringVar(&options.Sheet, "sheet", "", "`NAME` of the workbook's sheet")
}

func addTimeZoneFlag(command *cobra.Command, options *importer.Options) {
	command.Flags().Func("time-zone", "`ZONE` of times without a UTC offset, such as Europe/Berlin", func(name string) (err error) {
		options.TimeZone, err = time.LoadLocation(name)
		return err
	})
}

func addAllowOutliersFlag(command *cobra.Command, target *bool) {
	command.Flags().BoolVar(target, "allow-outliers", false, "accept a price that is more than double or less than half of the previous one")
}

func (a *application) addDryRunFlag(command *cobra.Command) {
	command.Flags().BoolVar(&a.isDryRun, "dry-run", false, "check everything and show the result, but store nothing")
}

func addLimitFlag(command *cobra.Command, target *uint) {
	command.Flags().UintVar(target, "limit", defaultListLimit, "maximum `COUNT` of items; 0 lists all")
}

// collectItems returns the first limit items, or all if limit is 0. It tells
// noticeOutput if there are more.
func collectItems[Item any](sequence iter.Seq2[Item, error], limit uint, noticeOutput io.Writer) ([]Item, error) {
	items := []Item{}
	for item, err := range sequence {
		if err != nil {
			return nil, err
		}
		if limit > 0 && uint(len(items)) == limit {
			fmt.Fprintf(noticeOutput, "sheafctl: showing the newest %d; pass --limit 0 for all\n", limit)
			break
		}
		items = append(items, item)
	}
	return items, nil
}

func markFlagsRequired(command *cobra.Command, names ...string) {
	for _, name := range names {
		cobra.CheckErr(command.MarkFlagRequired(name))
		command.Flag(name).Usage += " (required)"
	}
}
