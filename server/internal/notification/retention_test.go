package notification

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestDeleteExpiredNotifications_KeepsLast60Days(t *testing.T) {
	f := newFixture(t)
	f.recordWheatPublications(2)
	f.executeSQL("UPDATE notifications SET created_at = now() - interval '61 days' WHERE id = 1")
	f.executeSQL("UPDATE notifications SET created_at = now() - interval '59 days' WHERE id = 2")

	require.NoError(t, f.service.DeleteExpiredNotifications(t.Context()))

	assert.Equal(t, []int{2}, getIDs(f.listNotifications(new(0)).Items))
}
