package briefing

import (
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
	"slices"
	"time"

	"golang.org/x/sync/singleflight"
)

// fileCache is a directory of immutable files with least-recently-used eviction.
// Several processes may share the directory.
type fileCache struct {
	directory    string
	maxByteCount int64
	creations    singleflight.Group
}

// getOrCreateFile returns the path of fileName. Concurrent calls for a missing
// file share one call of createContent.
func (c *fileCache) getOrCreateFile(fileName string, createContent func() ([]byte, error)) (string, error) {
	path := filepath.Join(c.directory, fileName)
	_, err, _ := c.creations.Do(fileName, func() (any, error) {
		// The modification time records the last use.
		if err := os.Chtimes(path, time.Time{}, time.Now()); !errors.Is(err, fs.ErrNotExist) {
			return nil, err
		}
		data, err := createContent()
		if err != nil {
			return nil, err
		}
		if err := c.evictFiles(c.maxByteCount - int64(len(data))); err != nil {
			return nil, err
		}
		return nil, writeFileAtomically(path, data)
	})
	if err != nil {
		return "", fmt.Errorf("cache file %s: %w", fileName, err)
	}
	return path, nil
}

// evictFiles keeps the most recently used files that fit retainedByteCount.
func (c *fileCache) evictFiles(retainedByteCount int64) error {
	entries, err := os.ReadDir(c.directory)
	if err != nil && !errors.Is(err, fs.ErrNotExist) {
		return err
	}
	var files []fs.FileInfo
	for _, entry := range entries {
		// Info fails for a file that another process has just evicted.
		if file, err := entry.Info(); err == nil {
			files = append(files, file)
		}
	}
	slices.SortFunc(files, func(first, second fs.FileInfo) int { return second.ModTime().Compare(first.ModTime()) })
	for _, file := range files {
		if retainedByteCount -= file.Size(); retainedByteCount >= 0 {
			continue
		}
		if err := os.Remove(filepath.Join(c.directory, file.Name())); err != nil && !errors.Is(err, fs.ErrNotExist) {
			return err
		}
	}
	return nil
}

// writeFileAtomically creates path such that no reader sees a partial file.
func writeFileAtomically(path string, data []byte) error {
	if err := os.MkdirAll(filepath.Dir(path), 0o750); err != nil {
		return err
	}
	temporaryFile, err := os.CreateTemp(filepath.Dir(path), "*.tmp")
	if err != nil {
		return err
	}
	defer os.Remove(temporaryFile.Name())
	_, err = temporaryFile.Write(data)
	if err := errors.Join(err, temporaryFile.Sync(), temporaryFile.Close()); err != nil {
		return err
	}
	return os.Rename(temporaryFile.Name(), path)
}
