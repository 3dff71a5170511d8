package main

import (
	"context"
	"runtime/debug"
	"runtime/metrics"
	"time"
)

const (
	gcHeadroomBytes  = 20 << 20
	minGCPercent     = 20
	maxGCPercent     = 100
	gcUpdateInterval = 100 * time.Millisecond
)

// limitHeapGrowth lowers the GC percentage as memory use rises, until ctx is done.
// Go's constant 100 doubles the memory of every open stream, while a constant
// low value collects a small heap too often.
func limitHeapGrowth(ctx context.Context) {
	samples := []metrics.Sample{{Name: "/gc/heap/live:bytes"}, {Name: "/memory/classes/heap/stacks:bytes"}}
	currentPercent := maxGCPercent
	for ; ctx.Err() == nil; time.Sleep(gcUpdateInterval) {
		metrics.Read(samples)
		if percent := computeGCPercent(samples[0].Value.Uint64() + samples[1].Value.Uint64()); percent != currentPercent {
			debug.SetGCPercent(percent)
			currentPercent = percent
		}
	}
}

func computeGCPercent(liveBytes uint64) int {
	percent := 100 * gcHeadroomBytes / max(liveBytes, 1)
	return int(min(max(percent, minGCPercent), maxGCPercent))
}
