package interpret

import (
	"sheaf/server/internal/calendar"
	"sheaf/server/internal/oapi"
)

// Query is the structured form of a question. A zero field was not stated.
// Conversations store it as JSON, so the JSON names must not change.
type Query struct {
	Intent         oapi.Intent `json:"intent,omitempty"`
	CommodityCodes []string    `json:"commodityCodes,omitempty"`
	// IsGroup reports that CommodityCodes come from a group name such as "dairy".
	IsGroup      bool `json:"isGroup,omitempty"`
	HorizonWeeks int  `json:"horizonWeeks,omitempty"`
	// IsHorizonInMonths is the typed unit of the horizon, which "and 6?" refers to.
	IsHorizonInMonths bool    `json:"isHorizonInMonths,omitempty"`
	Period            *Period `json:"period,omitempty"`
	// IsPast reports that the question is about past prices, not the forecast.
	IsPast    bool      `json:"isPast,omitempty"`
	Threshold Threshold `json:"threshold,omitzero"`
	Driver    string    `json:"driver,omitempty"`
	ShockPct  *float64  `json:"shockPct,omitempty"`
	// ShockSign is 1 or -1 if a shock has a direction but no size yet.
	ShockSign  float64         `json:"shockSign,omitempty"`
	Years      int             `json:"years,omitempty"`
	Criterion  Criterion       `json:"criterion,omitempty"`
	Assessment oapi.Assessment `json:"assessment,omitempty"`
	// Quotation is the unit or currency in which the user wants to see prices.
	Quotation Quotation `json:"quotation,omitzero"`
	// SubjectCode is the commodity that the answer singled out, such as the
	// first of a ranking. A follow-up that needs one commodity refers to it.
	SubjectCode string `json:"subjectCode,omitempty"`
}

// Quotation is a unit or a currency without a price: "per kg", "in dollars".
type Quotation struct {
	Unit     oapi.Unit `json:"unit,omitempty"`
	Currency string    `json:"currency,omitempty"`
}

// Period is an inclusive range of dates.
type Period struct {
	Start calendar.Date `json:"start"`
	End   calendar.Date `json:"end"`
}

func newDayPeriod(date calendar.Date) Period { return Period{date, date} }

// SelectTargetDate returns the one date that represents the period: its
// midpoint, or its end if it includes today.
func (p Period) SelectTargetDate(today calendar.Date) calendar.Date {
	if p.Contains(today) {
		return p.End
	}
	return p.Start.AddDays(p.End.DaysSince(p.Start) / 2)
}

// IsSingleDay reports whether the period is one date.
func (p Period) IsSingleDay() bool { return p.Start == p.End }

// Contains reports whether date lies in the period.
func (p Period) Contains(date calendar.Date) bool {
	return !date.Before(p.Start) && !date.After(p.End)
}

// Threshold is the price level of a probability or advice question, as typed. At most
// one of Price, ChangePct and IsBudget is set.
type Threshold struct {
	Price    float64   `json:"price,omitempty"`
	Unit     oapi.Unit `json:"unit,omitempty"`
	Currency string    `json:"currency,omitempty"`
	// ChangePct states the level relative to the last price.
	ChangePct *float64 `json:"changePct,omitempty"`
	// IsBudget refers to the user's saved budget price.
	IsBudget bool `json:"isBudget,omitempty"`
	IsBelow  bool `json:"isBelow,omitempty"`
}

// Criterion is the aspect of prices that a question asks about.
type Criterion string

// The criteria. The zero value asks for an overview.
const (
	CriterionRise         Criterion = "rise"
	CriterionFall         Criterion = "fall"
	CriterionMovement     Criterion = "movement"
	CriterionUncertainty  Criterion = "uncertainty"
	CriterionStability    Criterion = "stability"
	CriterionExtremes     Criterion = "extremes"
	CriterionSpread       Criterion = "spread"
	CriterionAverage      Criterion = "average"
	CriterionLowestPrice  Criterion = "lowestPrice"
	CriterionHighestPrice Criterion = "highestPrice"
)

// IsPriceOrder reports whether the criterion compares price levels instead of changes.
func (c Criterion) IsPriceOrder() bool {
	return c == CriterionLowestPrice || c == CriterionHighestPrice
}

// ToInterpretation returns the part of the query that the API reports.
func (q Query) ToInterpretation(today calendar.Date) oapi.Interpretation {
	interpretation := oapi.Interpretation{
		Intent:            q.Intent,
		CommodityCodes:    append([]string{}, q.CommodityCodes...),
		HorizonWeeks:      omitZero(q.HorizonWeeks),
		ThresholdPrice:    omitZero(q.Threshold.Price),
		ThresholdUnit:     omitZero(q.Threshold.Unit),
		ThresholdCurrency: omitZero(q.Threshold.Currency),
		Driver:            omitZero(q.Driver),
		ShockPct:          q.ShockPct,
		Years:             omitZero(q.Years),
	}
	if q.Period != nil && (!q.IsPast || q.Period.IsSingleDay()) {
		interpretation.TargetDate = new(q.Period.SelectTargetDate(today))
	}
	if q.Intent == oapi.IntentProbability {
		interpretation.ComparisonOperator = new(oapi.InterpretationComparisonOperatorAbove)
		if q.Threshold.IsBelow {
			interpretation.ComparisonOperator = new(oapi.InterpretationComparisonOperatorBelow)
		}
	}
	return interpretation
}

func omitZero[T comparable](value T) *T {
	var zero T
	if value == zero {
		return nil
	}
	return &value
}
