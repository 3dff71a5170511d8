package notification

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sheaf/server/internal/account"
	"sheaf/server/internal/account/accounttest"
	"sheaf/server/internal/apperror"
	"sheaf/server/internal/oapi"
)

func (f fixture) registerDevice(principal account.Principal, pushToken string) oapi.DeviceRegistration {
	registration, err := f.service.RegisterDevice(f.t.Context(), principal, oapi.DeviceInput{PushToken: pushToken, Platform: oapi.PlatformAndroid})
	require.NoError(f.t, err)
	return registration
}

func (f fixture) listDevices() []oapi.DeviceRegistration {
	var devices []oapi.DeviceRegistration
	require.NoError(f.t, f.db.Table("devices").Find(&devices).Error)
	return devices
}

func TestRegisterDevice_ReplacesTokenOfSession(t *testing.T) {
	f := newFixture(t)
	f.registerDevice(f.reader, "first")

	registration := f.registerDevice(f.reader, "second")

	assert.Equal(t, []oapi.DeviceRegistration{registration}, f.listDevices())
}

func TestRegisterDevice_MovesTokenToLatestSession(t *testing.T) {
	f := newFixture(t)
	f.registerDevice(f.reader, "installation")

	registration := f.registerDevice(accounttest.CreatePrincipal(t, f.db), "installation")

	assert.Equal(t, []oapi.DeviceRegistration{registration}, f.listDevices())
}

func TestUnregisterDevice_KeepsDevicesOfOtherSessions(t *testing.T) {
	f := newFixture(t)
	f.registerDevice(f.reader, "first")
	otherRegistration := f.registerDevice(accounttest.CreatePrincipal(t, f.db), "second")

	require.NoError(t, f.service.UnregisterDevice(t.Context(), f.reader))

	assert.Equal(t, []oapi.DeviceRegistration{otherRegistration}, f.listDevices())
}

func TestRegisterDevice_EndsWithSession(t *testing.T) {
	for name, statement := range map[string]string{"logout": "DELETE FROM sessions", "revocation": "UPDATE sessions SET revoked_at = now()"} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			f.registerDevice(f.reader, "first")

			f.executeSQL(statement)
			_, err := f.service.RegisterDevice(t.Context(), f.reader, oapi.DeviceInput{PushToken: "second", Platform: oapi.PlatformIos})

			assert.Equal(t, oapi.ErrorCodeUnauthenticated, apperror.CodeOf(err))
			assert.Empty(t, f.listDevices())
		})
	}
}
