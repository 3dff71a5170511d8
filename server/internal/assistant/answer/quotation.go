package answer

import (
	"cmp"

	"sheaf/server/internal/analysis"
	"sheaf/server/internal/assistant/interpret"
	"sheaf/server/internal/format"
)

// requireConvertible reports whether prices of s convert to and from quotation,
// and otherwise says why they do not.
func (c *composer) requireConvertible(s subject, quotation interpret.Quotation) bool {
	if cmp.Or(quotation.Currency, s.Currency) != s.Currency {
		c.addSentence("%s, and I don’t convert to or from %s.", s.describeQuotation(), quotation.Currency)
		return false
	}
	_, isConvertible := analysis.ConvertPrice(1, cmp.Or(quotation.Unit, s.Unit), s.Unit)
	if !isConvertible {
		c.addSentence("%s, and I can’t convert a price per %s to or from that.", s.describeQuotation(), format.Unit(quotation.Unit))
	}
	return isConvertible
}

// describeQuotation returns "Wheat is quoted in EUR/t".
func (s subject) describeQuotation() string {
	return appendVerb(s.Name, "is", "are") + " quoted in " + s.formatUnit()
}

// addQuotation restates price in the unit that the question asks for, if that differs.
func (c *composer) addQuotation(s subject, priceName string, price float64) {
	unit := cmp.Or(c.query.Quotation.Unit, s.Unit)
	if c.requireConvertible(s, c.query.Quotation) && unit != s.Unit {
		converted, _ := analysis.ConvertPrice(analysis.Round(price, s.PriceDecimals), s.Unit, unit)
		c.addSentence("The %s equals %s.", priceName, emphasize(c.formatTypedPrice(converted, s, unit)))
	}
}

// convertThreshold returns the query's typed price in the unit of s. If it
// cannot be converted, it says why and reports false.
func (c *composer) convertThreshold(s subject) (float64, bool) {
	threshold := c.query.Threshold
	if !c.requireConvertible(s, interpret.Quotation{Unit: threshold.Unit, Currency: threshold.Currency}) {
		return 0, false
	}
	return analysis.ConvertPrice(threshold.Price, cmp.Or(threshold.Unit, s.Unit), s.Unit)
}
