package market

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/lib/pq"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"sheaf/server/internal/account"
	"sheaf/server/internal/apperror"
	"sheaf/server/internal/database"
	"sheaf/server/internal/oapi"
)

type commodityRow struct {
	oapi.Commodity
	ContentVersion contentVersion `gorm:"->"`
}

func (commodityRow) TableName() string { return "commodities" }

func (row commodityRow) toCommodity() oapi.Commodity { return row.Commodity }

// ListCommodities returns the entitled commodities in display order.
func (s *Service) ListCommodities(ctx context.Context, principal account.Principal) ([]oapi.Commodity, error) {
	rows, err := s.loadEntitledCommodities(ctx, principal)
	return mapSlice(rows, commodityRow.toCommodity), err
}

// ListAllCommodities returns the whole catalogue in display order.
func (s *Service) ListAllCommodities(ctx context.Context) ([]oapi.Commodity, error) {
	rows, err := loadCommodities(s.db.WithContext(ctx))
	return mapSlice(rows, commodityRow.toCommodity), err
}

// SaveCommodity creates or changes a commodity. Its unit and currency are fixed
// while it has prices or forecasts that are not withdrawn.
func (s *Service) SaveCommodity(ctx context.Context, code string, input oapi.CommodityInput, isDryRun bool) (oapi.Commodity, error) {
	row := commodityRow{Commodity: oapi.Commodity{
		Code:          code,
		Name:          strings.TrimSpace(input.Name),
		Unit:          input.Unit,
		Currency:      input.Currency,
		Category:      input.Category,
		PriceDecimals: input.PriceDecimals,
		Benchmark:     strings.TrimSpace(input.Benchmark),
	}}
	if row.Name == "" {
		return oapi.Commodity{}, apperror.InvalidField("name", "must not be blank")
	}
	err := database.RunTransaction(ctx, s.db, isDryRun, func(tx *gorm.DB) error {
		if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&row).Error; err != nil {
			return fmt.Errorf("insert commodity %s: %w", code, err)
		}
		stored, err := lockCommodity(tx, code)
		if err != nil {
			return err
		}
		if stored.Unit != row.Unit || stored.Currency != row.Currency {
			if err := changeUnit(tx, stored, row.Commodity); err != nil {
				return err
			}
		}
		if err := tx.Select("*").Omit("code").Where("code = ?", code).Updates(&row).Error; err != nil {
			return fmt.Errorf("update commodity %s: %w", code, err)
		}
		return replaceContentVersions(tx, code)
	})
	return row.Commodity, err
}

// changeUnit refuses the change while published values depend on the stored unit.
func changeUnit(tx *gorm.DB, stored, changed oapi.Commodity) error {
	var hasContent bool
	err := tx.Raw(`
		SELECT EXISTS (SELECT FROM prices WHERE commodity_code = ?)
			OR EXISTS (SELECT FROM forecasts WHERE commodity_code = ? AND withdrawn_at IS NULL)`,
		stored.Code, stored.Code).Scan(&hasContent).Error
	if err != nil {
		return fmt.Errorf("find content of commodity %s: %w", stored.Code, err)
	}
	if !hasContent {
		return convertBudgets(tx, stored, changed)
	}
	const message = "cannot change from %s to %s while %s has prices or forecasts"
	var violations apperror.Violations
	if stored.Unit != changed.Unit {
		violations.Add("unit", message, stored.Unit, changed.Unit, stored.Code)
	}
	if stored.Currency != changed.Currency {
		violations.Add("currency", message, stored.Currency, changed.Currency, stored.Code)
	}
	return violations.Err()
}

// loadCatalogue returns all commodities, at least as recent as principal.
func (s *Service) loadCatalogue(ctx context.Context, principal account.Principal) ([]commodityRow, error) {
	loadRows := func() ([]commodityRow, error) { return loadCommodities(s.db.WithContext(ctx)) }
	if principal.MarketVersion == "" {
		return loadRows()
	}
	return s.catalogueCache.getOrLoad(principal.MarketVersion, loadRows)
}

func (s *Service) loadEntitledCommodities(ctx context.Context, principal account.Principal) ([]commodityRow, error) {
	rows, err := s.loadCatalogue(ctx, principal)
	return slices.DeleteFunc(slices.Clone(rows), func(row commodityRow) bool { return !principal.HasEntitlement(row.Code) }), err
}

func (s *Service) loadEntitledCommodity(ctx context.Context, principal account.Principal, code string) (commodityRow, error) {
	if err := principal.RequireEntitlement(code); err != nil {
		return commodityRow{}, err
	}
	rows, err := s.loadCatalogue(ctx, principal)
	if err != nil {
		return commodityRow{}, err
	}
	return selectCommodity(rows, code)
}

func loadCommodities(query *gorm.DB) ([]commodityRow, error) {
	var rows []commodityRow
	if err := query.Order("display_order").Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("load commodities: %w", err)
	}
	return rows, nil
}

func loadCommodity(query *gorm.DB, code string) (commodityRow, error) {
	rows, err := loadCommodities(query.Where("code = ?", code))
	if err != nil {
		return commodityRow{}, err
	}
	return selectCommodity(rows, code)
}

func selectCommodity(rows []commodityRow, code string) (commodityRow, error) {
	for _, row := range rows {
		if row.Code == code {
			return row, nil
		}
	}
	return commodityRow{}, apperror.NotFound("commodity " + code)
}

func filterByCodes(query *gorm.DB, codes []string) *gorm.DB {
	return query.Where("code = ANY(?)", pq.StringArray(codes))
}

// writeLock serializes the writers of a commodity without blocking inserts that
// reference it. Rows are locked in display order, which rules out deadlocks.
var writeLock = clause.Locking{Strength: "NO KEY UPDATE"}

func lockCommodity(tx *gorm.DB, code string) (oapi.Commodity, error) {
	row, err := loadCommodity(tx.Clauses(writeLock), code)
	return row.Commodity, err
}

func lockCommodities(tx *gorm.DB, codes []string) ([]commodityRow, error) {
	return loadCommodities(filterByCodes(tx.Clauses(writeLock), codes))
}

// replaceContentVersions invalidates everything that is cached for the commodities.
func replaceContentVersions(tx *gorm.DB, codes ...string) error {
	err := filterByCodes(tx.Table("commodities"), codes).Update("content_version", gorm.Expr("DEFAULT")).Error
	if err != nil {
		return fmt.Errorf("replace content versions: %w", err)
	}
	return nil
}
