package account

import (
	"fmt"
	"slices"
	"strings"
	"unicode"

	"gorm.io/gorm"

	"sheaf/server/internal/apperror"
	"sheaf/server/internal/mail"
	"sheaf/server/internal/oapi"
)

// validateUserFields checks the rules that the contract cannot express.
func validateUserFields(db *gorm.DB, fields oapi.UserPatch) error {
	var commodityCodes []string
	if err := db.Table("commodities").Pluck("code", &commodityCodes).Error; err != nil {
		return err
	}

	var violations apperror.Violations
	if fields.Email != nil && !mail.IsAddress(normalizeEmail(*fields.Email)) {
		violations.Add("email", "%q is not an email address", *fields.Email)
	}
	if fields.DisplayName != nil && strings.TrimSpace(*fields.DisplayName) == "" {
		violations.Add("displayName", "must not be blank")
	}
	validateSingleLine(&violations, "displayName", fields.DisplayName)
	validateSingleLine(&violations, "company", fields.Company)
	validateEntitlements(&violations, "entitlements", fields.Entitlements, commodityCodes)
	validateEntitlements(&violations, "grant", fields.Grant, commodityCodes)
	validateEntitlements(&violations, "revoke", fields.Revoke, commodityCodes)
	return violations.Err()
}

func validateSingleLine(violations *apperror.Violations, field string, text *string) {
	if text != nil && strings.ContainsFunc(strings.TrimSpace(*text), unicode.IsControl) {
		violations.Add(field, "%q contains a control character", *text)
	}
}

func validateEntitlements(violations *apperror.Violations, field string, codes *[]string, commodityCodes []string) {
	if codes == nil {
		return
	}
	for index, code := range *codes {
		if !isToolEntitlement(code) && !slices.Contains(commodityCodes, code) {
			violations.Add(fmt.Sprintf("%s[%d]", field, index), "%q is not a commodity code, %s or %s",
				code, EntitlementReactionLab, EntitlementSeasonal)
		}
	}
}
