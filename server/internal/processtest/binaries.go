// Package processtest runs the built commands as real processes, outside the checkout.
package processtest

import (
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"testing"
)

const serverPackage = "sheaf/server/cmd/sheaf-server"

var binaryDirectory string

// RunWithBinaries builds sheaf-server and extraPackages into a temporary
// directory, and runs the tests. Call it from TestMain.
func RunWithBinaries(m *testing.M, extraPackages ...string) {
	var err error
	if binaryDirectory, err = os.MkdirTemp("", "sheaf-binaries"); err != nil {
		panic(err)
	}
	defer os.RemoveAll(binaryDirectory)
	args := append([]string{"build", "-o", binaryDirectory, serverPackage}, extraPackages...)
	if output, err := exec.Command("go", args...).CombinedOutput(); err != nil {
		panic(fmt.Sprintf("go build: %v\n%s", err, output))
	}
	m.Run()
}

// GetBinaryPath returns the path of a command that RunWithBinaries has built.
func GetBinaryPath(commandName string) string {
	return filepath.Join(binaryDirectory, commandName)
}
