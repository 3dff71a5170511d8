package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestGCPercentFallsWithLiveMemoryWithinBounds(t *testing.T) {
	for liveBytes, expectedPercent := range map[uint64]int{0: 100, 10 << 20: 100, 40 << 20: 50, 4 << 30: 20} {
		assert.Equal(t, expectedPercent, computeGCPercent(liveBytes), "liveBytes=%d", liveBytes)
	}
}
