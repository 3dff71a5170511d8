package main

import (
	"testing"

	"sheaf/server/internal/processtest"
)

func TestMain(m *testing.M) { processtest.RunWithBinaries(m) }
