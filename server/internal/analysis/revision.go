package analysis

import (
	"slices"
	"strings"
)

// contributionDecimals is the displayed precision. A smaller change would read
// "from 0.40 to 0.40".
const contributionDecimals = 2

// Driver is a named contribution to a forecast.
type Driver struct {
	Name         string
	Contribution float64
}

// DriverChange is a driver that differs between two forecasts.
// PreviousContribution is nil if it appeared, and Contribution is nil if it left.
type DriverChange struct {
	Name                 string
	PreviousContribution *float64
	Contribution         *float64
}

// CompareDrivers returns the drivers that appeared or changed, in the order of
// current, followed by those that left. Names match case-insensitively.
func CompareDrivers(previous, current []Driver) []DriverChange {
	var changes []DriverChange
	for _, driver := range current {
		previousContribution := findContribution(previous, driver.Name)
		if previousContribution == nil || ComputeDifference(*previousContribution, driver.Contribution, contributionDecimals) != 0 {
			changes = append(changes, DriverChange{driver.Name, previousContribution, new(driver.Contribution)})
		}
	}
	for _, driver := range previous {
		if findContribution(current, driver.Name) == nil {
			changes = append(changes, DriverChange{driver.Name, new(driver.Contribution), nil})
		}
	}
	return changes
}

func findContribution(drivers []Driver, name string) *float64 {
	index := slices.IndexFunc(drivers, func(driver Driver) bool { return strings.EqualFold(driver.Name, name) })
	if index < 0 {
		return nil
	}
	return new(drivers[index].Contribution)
}
