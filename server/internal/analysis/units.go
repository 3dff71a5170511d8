package analysis

import "github.com/shopspring/decimal"

// kilogramsPerUnit omits the bushel, which measures volume. cwt is the US
// hundredweight of 100 lb.
var kilogramsPerUnit = map[string]decimal.Decimal{
	"t":         decimal.RequireFromString("1000"),
	"100kg":     decimal.RequireFromString("100"),
	"kg":        decimal.RequireFromString("1"),
	"lb":        decimal.RequireFromString("0.45359237"),
	"cwt":       decimal.RequireFromString("45.359237"),
	"short_ton": decimal.RequireFromString("907.18474"),
}

// ConvertPrice converts a price per fromUnit to a price per toUnit. It reports
// false if the units differ and one of them is not a mass.
func ConvertPrice[Unit ~string](price float64, fromUnit, toUnit Unit) (float64, bool) {
	if fromUnit == toUnit {
		return price, true
	}
	fromKilograms, isFromMass := kilogramsPerUnit[string(fromUnit)]
	toKilograms, isToMass := kilogramsPerUnit[string(toUnit)]
	if !isFromMass || !isToMass {
		return 0, false
	}
	return decimal.NewFromFloat(price).Mul(toKilograms).Div(fromKilograms).InexactFloat64(), true
}

// GetVolumeUnit returns the unit in which a purchase is stated: tonnes for a
// metric priceUnit, otherwise priceUnit itself.
func GetVolumeUnit[Unit ~string](priceUnit Unit) Unit {
	if priceUnit == "100kg" || priceUnit == "kg" {
		return "t"
	}
	return priceUnit
}

// ComputeCost returns the cost of volume, given in GetVolumeUnit(priceUnit),
// rounded to whole currency units.
func ComputeCost[Unit ~string](price float64, priceUnit Unit, volume float64) float64 {
	// A price unit always converts to its own volume unit.
	unitPrice, _ := ConvertPrice(price, priceUnit, GetVolumeUnit(priceUnit))
	return decimal.NewFromFloat(unitPrice).Mul(decimal.NewFromFloat(volume)).Round(0).InexactFloat64()
}
