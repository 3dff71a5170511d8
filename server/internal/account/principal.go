package account

import (
	"slices"

	"github.com/google/uuid"

	"sheaf/server/internal/apperror"
	"sheaf/server/internal/oapi"
)

// The entitlements that are not commodity codes.
const (
	EntitlementReactionLab = "reaction_lab"
	EntitlementSeasonal    = "seasonal"
)

// ErrNotEntitled reports content outside the principal's entitlements.
var ErrNotEntitled = apperror.New(oapi.ErrorCodeNotEntitled, "Not included in your access.")

// Principal is the authenticated user of a request, with the entitlements that
// the database held when the request arrived.
type Principal struct {
	UserID       uuid.UUID
	SessionID    uuid.UUID
	Entitlements []string
	// MarketVersion changes with every write to commodities, prices or forecasts.
	// Reading it with the entitlements saves cached routes a second query. It is
	// empty unless the principal comes from AuthenticateAccessToken.
	MarketVersion string
}

// HasEntitlement reports whether the principal holds code.
func (p Principal) HasEntitlement(code string) bool {
	return slices.Contains(p.Entitlements, code)
}

// RequireEntitlement returns ErrNotEntitled unless the principal holds all codes.
func (p Principal) RequireEntitlement(codes ...string) error {
	for _, code := range codes {
		if !p.HasEntitlement(code) {
			return ErrNotEntitled
		}
	}
	return nil
}

// CommodityCodes returns the entitled commodity codes. The result is never nil.
func (p Principal) CommodityCodes() []string {
	return slices.DeleteFunc(append([]string{}, p.Entitlements...), isToolEntitlement)
}

func isToolEntitlement(code string) bool {
	return code == EntitlementReactionLab || code == EntitlementSeasonal
}
