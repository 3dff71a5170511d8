package analysis

import "math"

// Qualifier says whether a Probability is an estimate or a bound.
type Qualifier string

// The qualifiers of a Probability.
const (
	QualifierAbout Qualifier = "about"
	QualifierOver  Qualifier = "over"
	QualifierUnder Qualifier = "under"
)

const probabilityStepPct = 5

// Probability is a chance as it is reported: "about 35", "over 90" or "under 10".
type Probability struct {
	Qualifier Qualifier
	Percent   int
}

// ComputeProbabilityAbove returns the chance that the price on the date of
// point is above price. Outside P10–P90 it is only a bound.
func ComputeProbabilityAbove(point Point, price float64) Probability {
	switch {
	case price < point.P10:
		return Probability{QualifierOver, 90}
	case price > point.P90:
		return Probability{QualifierUnder, 10}
	}
	percent := removeFloatError(100 - interpolatePercentile(point, price))
	return Probability{QualifierAbout, probabilityStepPct * int(math.Round(percent/probabilityStepPct))}
}

// ComputeProbabilityBelow returns the complement of ComputeProbabilityAbove, so
// that the two always add up to 100.
func ComputeProbabilityBelow(point Point, price float64) Probability {
	above := ComputeProbabilityAbove(point, price)
	below := Probability{QualifierAbout, 100 - above.Percent}
	switch above.Qualifier {
	case QualifierOver:
		below.Qualifier = QualifierUnder
	case QualifierUnder:
		below.Qualifier = QualifierOver
	}
	return below
}

// interpolatePercentile returns the percentile of a price within P10–P90.
func interpolatePercentile(point Point, price float64) float64 {
	percentiles := []float64{10, 25, 50, 75, 90}
	quantiles := []float64{point.P10, point.P25, point.P50, point.P75, point.P90}

	lowerCount, equalCount := 0, 0
	for _, quantile := range quantiles {
		if quantile < price {
			lowerCount++
		} else if quantile == price {
			equalCount++
		}
	}
	if equalCount > 0 {
		return computeMean(percentiles[lowerCount : lowerCount+equalCount])
	}
	lower, upper := lowerCount-1, lowerCount
	fraction := (price - quantiles[lower]) / (quantiles[upper] - quantiles[lower])
	return percentiles[lower] + fraction*(percentiles[upper]-percentiles[lower])
}
