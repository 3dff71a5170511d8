package format

import (
	"sheaf/server/internal/calendar"
	"sheaf/server/internal/oapi"
)

// Unit renders a quantity unit: "t", "100 kg", "short ton".
func Unit(unit oapi.Unit) string {
	switch unit {
	case oapi.UnitN100Kg:
		return "100 kg"
	case oapi.UnitShortTon:
		return "short ton"
	default:
		return string(unit)
	}
}

// PriceUnit renders the unit of a price: "EUR/100 kg".
func PriceUnit(currency string, unit oapi.Unit) string {
	return currency + "/" + Unit(unit)
}

// Date renders a date with its year: "29 Mar 2026".
func Date(date calendar.Date) string { return date.Time().Format("2 Jan 2006") }

// LongDate renders a date with the full month name: "29 March 2026".
func LongDate(date calendar.Date) string { return date.Time().Format("2 January 2006") }

// ShortDate renders a date without its year: "29 Mar".
func ShortDate(date calendar.Date) string { return date.Time().Format("2 Jan") }
