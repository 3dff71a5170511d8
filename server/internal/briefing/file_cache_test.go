package briefing

import (
	"os"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"
)

func createTenBytes() ([]byte, error) { return []byte("0123456789"), nil }

func TestFileCache_CreatesFileOnceForConcurrentCalls(t *testing.T) {
	cache := fileCache{directory: t.TempDir(), maxByteCount: 100}
	var creationCount atomic.Int32

	var readers errgroup.Group
	for range 20 {
		readers.Go(func() error {
			_, err := cache.getOrCreateFile("a", func() ([]byte, error) {
				creationCount.Add(1)
				return createTenBytes()
			})
			return err
		})
	}

	require.NoError(t, readers.Wait())
	assert.EqualValues(t, 1, creationCount.Load())
}

func TestFileCache_EvictsLeastRecentlyUsedFile(t *testing.T) {
	cache := fileCache{directory: t.TempDir(), maxByteCount: 30}
	useFile := func(fileName string) string {
		path, err := cache.getOrCreateFile(fileName, createTenBytes)
		require.NoError(t, err)
		return path
	}
	for index, fileName := range []string{"a", "b", "c"} {
		require.NoError(t, os.Chtimes(useFile(fileName), time.Time{}, time.Date(2020, 1, 1+index, 0, 0, 0, 0, time.UTC)))
	}

	useFile("a")
	useFile("d")

	assert.Equal(t, []string{"a", "c", "d"}, listFileNames(t, cache.directory))
}

func TestFileCache_StoresNothingIfCreationFails(t *testing.T) {
	cache := fileCache{directory: t.TempDir(), maxByteCount: 100}

	_, err := cache.getOrCreateFile("a", func() ([]byte, error) { return []byte("partial"), assert.AnError })

	assert.ErrorIs(t, err, assert.AnError)
	assert.Empty(t, listFileNames(t, cache.directory))
}
