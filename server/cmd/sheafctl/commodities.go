package main

import (
	"cmp"
	"context"
	"fmt"
	"strconv"
	"strings"

	"github.com/spf13/cobra"

	"sheaf/server/internal/importer"
	"sheaf/server/internal/oapi"
	"sheaf/server/internal/providerclient"
)

const defaultPriceDecimals = 2

func (a *application) newCommoditiesCommand() *cobra.Command {
	listCommand := &cobra.Command{
		Use:     "list",
		Short:   "List the commodities with their units",
		Example: "  sheafctl commodities list",
		Args:    cobra.NoArgs,
		RunE: a.withClient(func(ctx context.Context, _ []string) error {
			commodities, err := a.listCommodities(ctx)
			if err != nil {
				return err
			}
			return a.printResult(oapi.CommodityList{Items: commodities}, formatCommodities(commodities...))
		}),
	}
	return newGroupCommand("commodities", "List, change and add commodities", listCommand, a.newCommoditiesSetCommand())
}

func (a *application) newCommoditiesSetCommand() *cobra.Command {
	var input oapi.CommodityInput
	command := &cobra.Command{
		Use:   "set CODE",
		Short: "Change the given settings of a commodity, or add a commodity",
		Example: `  sheafctl commodities set GOUDA --unit 100kg --benchmark "EU average, ex works"
  sheafctl commodities set BARLEY --name Barley --category grains --unit t --currency EUR`,
		Args: requireArgs(cobra.ExactArgs(1)),
	}
	flags := command.Flags()
	command.RunE = a.withClient(func(ctx context.Context, args []string) error {
		return a.saveCommodity(ctx, importer.NormalizeCommodityCode(args[0]), input, flags.Changed)
	})
	flags.StringVar(&input.Name, "name", "", "`NAME` that clients see")
	flags.StringVar(&input.Benchmark, "benchmark", "", "`TEXT` that tells clients which price this is")
	flags.IntVar(&input.PriceDecimals, "price-decimals", defaultPriceDecimals, "`COUNT` of decimals that clients see")
	addUnitFlag(command, &input.Unit)
	addCurrencyFlag(command, &input.Currency)
	addChoiceFlag(command, &input.Category, "category", "`CATEGORY`",
		oapi.CategoryGrains, oapi.CategoryOilseeds, oapi.CategoryDairy, oapi.CategoryMeat, oapi.CategorySofts)
	a.addDryRunFlag(command)
	return command
}

// saveCommodity keeps the stored value of each setting whose flag is not set.
func (a *application) saveCommodity(ctx context.Context, code string, input oapi.CommodityInput, isFlagSet func(name string) bool) error {
	commodities, err := a.listCommodities(ctx)
	if err != nil {
		return err
	}
	if stored, err := findCommodity(commodities, code); err == nil {
		input.Name, input.Category = cmp.Or(input.Name, stored.Name), cmp.Or(input.Category, stored.Category)
		input.Unit, input.Currency = cmp.Or(input.Unit, stored.Unit), cmp.Or(input.Currency, stored.Currency)
		if !isFlagSet("benchmark") {
			input.Benchmark = stored.Benchmark
		}
		if !isFlagSet("price-decimals") {
			input.PriceDecimals = stored.PriceDecimals
		}
	} else if input.Name == "" || input.Category == "" || input.Unit == "" || input.Currency == "" {
		return fmt.Errorf("%w. To add it, pass --name, --category, --unit and --currency", err)
	}
	saved, err := providerclient.Decode[oapi.Commodity](a.client.SaveCommodity(ctx, code, &oapi.SaveCommodityParams{DryRun: &a.isDryRun}, input))
	if err != nil {
		return err
	}
	return a.printResult(saved, formatCommodities(saved))
}

func (a *application) listCommodities(ctx context.Context) ([]oapi.Commodity, error) {
	commodities, err := providerclient.Decode[oapi.CommodityList](a.client.ListAllCommodities(ctx))
	return commodities.Items, err
}

func findCommodity(commodities []oapi.Commodity, code string) (oapi.Commodity, error) {
	for _, commodity := range commodities {
		if commodity.Code == code {
			return commodity, nil
		}
	}
	return oapi.Commodity{}, fmt.Errorf("%q is not a commodity; the codes are %s", code, strings.Join(listCommodityCodes(commodities), ", "))
}

func listCommodityCodes(commodities []oapi.Commodity) []string {
	codes := make([]string, len(commodities))
	for index, commodity := range commodities {
		codes[index] = commodity.Code
	}
	return codes
}

func formatCommodities(commodities ...oapi.Commodity) string {
	header := []string{"CODE", "NAME", "CATEGORY", "CURRENCY", "UNIT", "DECIMALS", "BENCHMARK"}
	return formatTable(header, commodities, func(commodity oapi.Commodity) []string {
		return []string{
			commodity.Code, commodity.Name, string(commodity.Category), commodity.Currency,
			string(commodity.Unit), strconv.Itoa(commodity.PriceDecimals), commodity.Benchmark,
		}
	})
}
