package importer

import (
	"cmp"
	"fmt"
	"slices"
	"strings"
	"time"

	"sheaf/server/internal/importer/problem"
	"sheaf/server/internal/importer/table"
	"sheaf/server/internal/oapi"
)

var driverFormat = recordFormat{sheetFlag: "--drivers-sheet", fields: []recordField{
	commodityField,
	asOfField,
	{name: "driver", aliases: []string{"name", "drivername"}, isRequired: true},
	{name: "contribution", isRequired: true},
	{name: "direction"},
	{name: "elasticity"},
	{name: "half_life_weeks", aliases: []string{"halflife"}},
}}

var driverColumnsByProperty = map[string]string{
	"name": "driver", "contribution": "contribution", "direction": "direction",
	"elasticity": "elasticity", "halfLifeWeeks": "half_life_weeks",
}

func findDriverTable(forecastSheet *table.Sheet, options ForecastOptions) (*recordTable, error) {
	if options.OmitDrivers {
		return &recordTable{}, nil
	}
	path := cmp.Or(options.DriversPath, forecastSheet.Location.File)
	sheets, err := table.ReadSheets(path, options.DriversSheet, options.Encoding)
	if err != nil {
		return nil, err
	}
	isNamed := options.DriversPath != "" || options.DriversSheet != ""
	if !isNamed && !slices.ContainsFunc(driverFormat.matchHeaders(sheets), headerMatch.isComplete) {
		return nil, problem.New(problem.Location{File: path},
			"has no sheet with the columns commodity, driver and contribution; pass --drivers FILE, or --no-drivers")
	}
	return driverFormat.findTable(sheets)
}

func (r *forecastReader) readDrivers(records *recordTable) {
	records.checkRows(&r.problems, "commodity", "driver", "contribution")
	asOfTimes := r.readTimestamps(records.selectCells("as_of"))
	contributions := r.readNumbers(records.selectCells("contribution"), true)
	elasticities := r.readNumbers(records.selectCells("elasticity"), false)
	halfLives := r.readNumbers(records.selectCells("half_life_weeks"), false)

	for index, row := range records.rows {
		group := r.findDriverGroup(records, row, asOfTimes[index])
		if group == nil {
			continue
		}
		contribution := dereference(contributions[index])
		impliedDirection := oapi.DirectionUp
		if contribution < 0 {
			impliedDirection = oapi.DirectionDown
		}
		records.mapFields(r.sources, fmt.Sprintf("%s.drivers[%d]", group.field, len(group.input.Drivers)), row, driverColumnsByProperty)
		group.input.Drivers = append(group.input.Drivers, oapi.Driver{
			Name:          strings.Join(strings.Fields(records.getText(row, "driver")), " "),
			Direction:     cmp.Or(oapi.Direction(strings.ToLower(records.getText(row, "direction"))), impliedDirection),
			Contribution:  contribution,
			Elasticity:    elasticities[index],
			HalfLifeWeeks: halfLives[index],
		})
	}
}

// findDriverGroup returns the forecast of a driver's row, or reports why there is none.
func (r *forecastReader) findDriverGroup(records *recordTable, row table.Row, asOf *time.Time) *forecastGroup {
	code := getCommodityCode(records, row)
	if asOf != nil {
		group := r.groupsByKey[forecastKey{code, asOf.Unix()}]
		if group == nil {
			r.problems.Add(records.locateCell(row, "as_of"), "matches no forecast of %s", code)
		}
		return group
	}
	switch groups := filterSlice(r.groups, func(group *forecastGroup) bool { return group.input.CommodityCode == code }); len(groups) {
	case 1:
		return groups[0]
	case 0:
		r.problems.Add(records.locateCell(row, "commodity"), "has no forecast in %s", r.records.sheet.Location)
	default:
		r.problems.Add(records.locateCell(row, "commodity"), "has %d forecasts; fill the column as_of to choose one", len(groups))
	}
	return nil
}
