package account_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"sheaf/server/internal/account"
)

func TestRequireEntitlementRequiresAllCodes(t *testing.T) {
	principal := account.Principal{Entitlements: []string{"WHEAT", "seasonal"}}

	assert.NoError(t, principal.RequireEntitlement("WHEAT", "seasonal"))
	assert.ErrorIs(t, principal.RequireEntitlement("WHEAT", "reaction_lab"), account.ErrNotEntitled)
}

func TestCommodityCodesOmitsToolsWithoutChangingPrincipal(t *testing.T) {
	principal := account.Principal{Entitlements: []string{"reaction_lab", "WHEAT", "seasonal"}}

	assert.Equal(t, []string{"WHEAT"}, principal.CommodityCodes())
	assert.Equal(t, []string{"reaction_lab", "WHEAT", "seasonal"}, principal.Entitlements)
}

func TestCommodityCodesIsNotNilWithoutEntitlements(t *testing.T) {
	assert.Equal(t, []string{}, account.Principal{}.CommodityCodes())
}
