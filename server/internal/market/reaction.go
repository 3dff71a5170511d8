package market

import (
	"context"
	"math"

	"sheaf/server/internal/account"
	"sheaf/server/internal/analysis"
	"sheaf/server/internal/apperror"
	"sheaf/server/internal/calendar"
	"sheaf/server/internal/oapi"
)

// MaxShockPct is the largest absolute shock that ComputeReaction accepts.
const MaxShockPct = 50

// ComputeReaction shifts a commodity's latest forecast by a shock to one driver.
func (s *Service) ComputeReaction(ctx context.Context, principal account.Principal, request oapi.ReactionRequest) (oapi.ReactionResult, error) {
	if err := principal.RequireEntitlement(account.EntitlementReactionLab); err != nil {
		return oapi.ReactionResult{}, err
	}
	commodity, err := s.loadEntitledCommodity(ctx, principal, request.CommodityCode)
	if err != nil {
		return oapi.ReactionResult{}, err
	}
	if math.Abs(request.ShockPct) > MaxShockPct {
		return oapi.ReactionResult{}, apperror.InvalidField("shockPct", "%s is outside the range %d to %d",
			formatNumber(request.ShockPct), -MaxShockPct, MaxShockPct)
	}
	forecasts, err := s.findLatestForecasts(ctx, commodity)
	if err != nil {
		return oapi.ReactionResult{}, err
	}
	if len(forecasts) == 0 {
		return oapi.ReactionResult{}, apperror.NotFound("forecast for " + commodity.Code)
	}
	return reactionModel{commodity.Commodity, forecasts[0]}.computeResult(request)
}

// reactionModel applies shocks to one forecast.
type reactionModel struct {
	commodity oapi.Commodity
	forecast  oapi.Forecast
}

func (m reactionModel) computeResult(request oapi.ReactionRequest) (oapi.ReactionResult, error) {
	forecast := m.forecast
	driverIndex := findDriverIndex(forecast.Drivers, request.Driver)
	if driverIndex < 0 {
		return oapi.ReactionResult{}, apperror.InvalidField("driver",
			"%q is not a driver of the latest %s forecast", request.Driver, forecast.CommodityCode)
	}
	driver := forecast.Drivers[driverIndex]
	shock, hasParameters := newShock(driver, request.ShockPct)
	if !hasParameters {
		return oapi.ReactionResult{}, apperror.InvalidField("driver",
			"%q cannot be shocked without elasticity and halfLifeWeeks", driver.Name)
	}
	return oapi.ReactionResult{
		CommodityCode: forecast.CommodityCode,
		ForecastID:    forecast.ID,
		AsOfDate:      forecast.AsOfDate,
		LastPrice:     forecast.LastPrice,
		Driver:        driver.Name,
		ShockPct:      shock.Percent,
		Elasticity:    shock.Elasticity,
		HalfLifeWeeks: shock.HalfLifeWeeks,
		FullEffectPct: shock.ComputeFullEffectPct(),
		Baseline:      forecast.Path,
		Bands:         forecast.Bands,
		Shifted: mapSlice(forecast.Path, func(point oapi.PathPoint) oapi.PathPoint {
			point.P50 = shock.ShiftPrice(point.P50, point.Date.DaysSince(forecast.AsOfDate))
			return point
		}),
		Horizons: mapSlice(forecast.HorizonPoints, func(point oapi.HorizonPoint) oapi.ReactionHorizon {
			return m.computeHorizon(shock, point, request.Volume)
		}),
		PathEffects: mapSlice(forecast.Path, func(point oapi.PathPoint) oapi.PathEffect {
			return oapi.PathEffect{Date: point.Date, DifferencePct: m.computeEffect(shock, point.Date, point.P50).DifferencePct}
		}),
		DriverEffects: m.computeDriverEffects(math.Abs(shock.Percent)),
		Volume:        request.Volume,
		VolumeUnit:    analysis.GetVolumeUnit(m.commodity.Unit),
	}, nil
}

func (m reactionModel) computeHorizon(shock analysis.Shock, point oapi.HorizonPoint, volume *float64) oapi.ReactionHorizon {
	effect := m.computeEffect(shock, point.Date, point.P50)
	horizon := oapi.ReactionHorizon{
		HorizonWeeks:  point.HorizonWeeks,
		Date:          point.Date,
		Baseline:      effect.Baseline,
		Shifted:       effect.Shifted,
		Difference:    effect.Difference,
		DifferencePct: effect.DifferencePct,
	}
	if volume != nil {
		// The volume would multiply the rounding error of the prices in effect.
		shiftedPrice := shock.ShiftPrice(point.P50, point.Date.DaysSince(m.forecast.AsOfDate))
		baselineCost := analysis.ComputeCost(point.P50, m.commodity.Unit, *volume)
		shiftedCost := analysis.ComputeCost(shiftedPrice, m.commodity.Unit, *volume)
		horizon.Cost = &oapi.CostImpact{Baseline: baselineCost, Shifted: shiftedCost, Difference: shiftedCost - baselineCost}
	}
	return horizon
}

func (m reactionModel) computeDriverEffects(magnitudePct float64) []oapi.DriverEffect {
	effects := []oapi.DriverEffect{}
	for _, driver := range m.forecast.Drivers {
		rise, hasParameters := newShock(driver, magnitudePct)
		if !hasParameters {
			continue
		}
		fall := rise
		fall.Percent = -magnitudePct
		for _, point := range m.forecast.HorizonPoints {
			effects = append(effects, oapi.DriverEffect{
				Driver:        driver.Name,
				HorizonWeeks:  point.HorizonWeeks,
				RiseEffectPct: m.computeEffect(rise, point.Date, point.P50).DifferencePct,
				FallEffectPct: m.computeEffect(fall, point.Date, point.P50).DifferencePct,
			})
		}
	}
	return effects
}

func (m reactionModel) computeEffect(shock analysis.Shock, date calendar.Date, baseline float64) analysis.Effect {
	return shock.ComputeEffect(baseline, date.DaysSince(m.forecast.AsOfDate), m.commodity.PriceDecimals)
}

func newShock(driver oapi.Driver, percent float64) (analysis.Shock, bool) {
	if driver.Elasticity == nil || driver.HalfLifeWeeks == nil {
		return analysis.Shock{}, false
	}
	return analysis.Shock{Percent: percent, Elasticity: *driver.Elasticity, HalfLifeWeeks: *driver.HalfLifeWeeks}, true
}
