package notification

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestListNotifications_AppliesCurrentEntitlements(t *testing.T) {
	f := newFixture(t)
	f.recordPublication("WHEAT", "CORN")
	f.recordPublication("WHEAT")

	f.setEntitlements("CORN")

	list := f.listNotifications(new(0))
	require.Len(t, list.Items, 1)
	assert.Equal(t, []string{"Corn"}, list.Items[0].CommodityNames)
	assert.Equal(t, 2, list.LatestID)
}

func TestListNotifications_NamesEachCommodityOnce(t *testing.T) {
	f := newFixture(t)
	f.recordPublication("CORN", "WHEAT", "CORN")

	assert.Equal(t, []string{"WHEAT", "CORN"}, f.listNotifications(nil).Items[0].CommodityCodes)
}

func TestListNotifications_ReturnsMostRecentWithoutAfterID(t *testing.T) {
	f := newFixture(t)
	f.recordWheatPublications(recentNotificationCount + 5)

	list := f.listNotifications(nil)

	assert.Equal(t, makeIDRange(6, recentNotificationCount+5), getIDs(list.Items))
	assert.Equal(t, recentNotificationCount+5, list.LatestID)
}

func TestListNotifications_ContinuesFromLatestIDAfterFullBatch(t *testing.T) {
	f := newFixture(t)
	f.recordWheatPublications(maxBatchSize + 5)

	firstList := f.listNotifications(new(0))
	secondList := f.listNotifications(&firstList.LatestID)

	assert.Equal(t, makeIDRange(1, maxBatchSize), getIDs(firstList.Items))
	assert.Equal(t, makeIDRange(maxBatchSize+1, maxBatchSize+5), getIDs(secondList.Items))
}

func TestListNotifications_ResetsAfterIDBeyondLatestID(t *testing.T) {
	f := newFixture(t)
	f.recordPublication("WHEAT")

	assert.Equal(t, 1, f.listNotifications(new(500)).LatestID)
}
