package market

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"sheaf/server/internal/account"
	"sheaf/server/internal/analysis"
	"sheaf/server/internal/oapi"
)

type budgetRow struct {
	UserID        uuid.UUID `gorm:"primaryKey"`
	CommodityCode string    `gorm:"primaryKey"`
	Price         float64
}

func (budgetRow) TableName() string { return "budgets" }

// ListBudgets returns the user's budgets for entitled commodities. The budget of
// a revoked commodity is kept, and returns with the entitlement.
func (s *Service) ListBudgets(ctx context.Context, principal account.Principal) ([]oapi.Budget, error) {
	var rows []budgetRow
	err := s.db.WithContext(ctx).
		Where("user_id = ? AND commodity_code IN ?", principal.UserID, principal.CommodityCodes()).
		Order("commodity_code").Find(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("load budgets: %w", err)
	}
	forecasts, err := s.ListLatestForecasts(ctx, principal)
	if err != nil {
		return nil, err
	}
	return mapSlice(rows, func(row budgetRow) oapi.Budget { return row.toBudget(forecasts) }), nil
}

// SaveBudget sets the user's budget price for a commodity.
func (s *Service) SaveBudget(ctx context.Context, principal account.Principal, code string, price float64) (oapi.Budget, error) {
	commodity, err := s.loadEntitledCommodity(ctx, principal, code)
	if err != nil {
		return oapi.Budget{}, err
	}
	if validator := newValidator(s.now(), nil); !validator.checkPrice("price", price) {
		return oapi.Budget{}, validator.Err()
	}
	row := budgetRow{UserID: principal.UserID, CommodityCode: code, Price: price}
	if err := s.db.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&row).Error; err != nil {
		return oapi.Budget{}, fmt.Errorf("save budget for %s: %w", code, err)
	}
	forecasts, err := s.findLatestForecasts(ctx, commodity)
	return row.toBudget(forecasts), err
}

// DeleteBudget removes the user's budget price for a commodity, if there is one.
func (s *Service) DeleteBudget(ctx context.Context, principal account.Principal, code string) error {
	if err := principal.RequireEntitlement(code); err != nil {
		return err
	}
	err := s.db.WithContext(ctx).Delete(&budgetRow{}, "user_id = ? AND commodity_code = ?", principal.UserID, code).Error
	if err != nil {
		return fmt.Errorf("delete budget for %s: %w", code, err)
	}
	return nil
}

// convertBudgets restates a commodity's budgets in its new unit. It deletes
// those that have no equivalent, since they would be misread.
func convertBudgets(tx *gorm.DB, stored, changed oapi.Commodity) error {
	budgets := tx.Model(&budgetRow{}).Where("commodity_code = ?", stored.Code)
	factor, isConvertible := analysis.ConvertPrice(1, stored.Unit, changed.Unit)
	if isConvertible && stored.Currency == changed.Currency {
		budgets = budgets.Update("price", gorm.Expr("price::numeric * ?::numeric", factor))
	} else {
		budgets = budgets.Delete(&budgetRow{})
	}
	if budgets.Error != nil {
		return fmt.Errorf("convert budgets for %s: %w", stored.Code, budgets.Error)
	}
	return nil
}

func (row budgetRow) toBudget(latestForecasts []oapi.Forecast) oapi.Budget {
	budget := oapi.Budget{CommodityCode: row.CommodityCode, Price: row.Price, Probabilities: []oapi.BudgetProbability{}}
	for _, forecast := range latestForecasts {
		if forecast.CommodityCode == row.CommodityCode {
			budget.ForecastID = new(forecast.ID)
			budget.Probabilities = mapSlice(forecast.HorizonPoints, row.computeProbability)
		}
	}
	return budget
}

func (row budgetRow) computeProbability(point oapi.HorizonPoint) oapi.BudgetProbability {
	quantiles := analysis.Point{P10: point.P10, P25: point.P25, P50: point.P50, P75: point.P75, P90: point.P90}
	probability := analysis.ComputeProbabilityAbove(quantiles, row.Price)
	return oapi.BudgetProbability{
		HorizonWeeks:        point.HorizonWeeks,
		Date:                point.Date,
		Qualifier:           oapi.BudgetProbabilityQualifier(probability.Qualifier),
		ProbabilityAbovePct: probability.Percent,
	}
}
