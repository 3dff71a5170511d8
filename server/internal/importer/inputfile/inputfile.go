// Package inputfile reads files up to a size limit and decodes their text.
package inputfile

import (
	"cmp"
	"fmt"
	"io"
	"os"
	"strings"
	"unicode/utf8"

	"golang.org/x/text/encoding/htmlindex"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"

	"sheaf/server/internal/importer/problem"
)

// MaxByteCount is the size limit of a file.
const MaxByteCount = 20 << 20

// UndecodableMessage reports text for which IsUndecodable is true.
const UndecodableMessage = "contains a character that cannot be decoded; pass the file's encoding, such as --encoding windows-1252"

var lineEndingReplacer = strings.NewReplacer("\r\r\n", "\n", "\r\n", "\n", "\r", "\n")

// Read returns the content of the file at path.
func Read(path string) ([]byte, error) {
	file, err := os.Open(path)
	if err != nil {
		return nil, err
	}
	defer file.Close()

	content, err := io.ReadAll(io.LimitReader(file, MaxByteCount+1))
	switch {
	case err != nil:
		return nil, err
	case len(content) > MaxByteCount:
		return nil, problem.New(problem.Location{File: path}, "is larger than %d MB; split it", MaxByteCount>>20)
	case len(content) == 0:
		return nil, problem.New(problem.Location{File: path}, "is empty")
	}
	return content, nil
}

// ReadText reads and decodes the file at path.
func ReadText(path, encodingName string) (string, error) {
	content, err := Read(path)
	if err != nil {
		return "", err
	}
	return Decode(path, content, encodingName)
}

// Decode returns content as text with LF line endings. A byte order mark
// overrides encodingName, which defaults to UTF-8.
func Decode(path string, content []byte, encodingName string) (string, error) {
	encoding, err := htmlindex.Get(cmp.Or(encodingName, "utf-8"))
	if err != nil {
		return "", fmt.Errorf("--encoding %q is unknown; examples are windows-1252, iso-8859-15 and utf-16le", encodingName)
	}
	decoded, _, err := transform.Bytes(unicode.BOMOverride(encoding.NewDecoder()), content)
	if err != nil {
		return "", fmt.Errorf("decode %s: %w", path, err)
	}
	text := string(decoded)
	if strings.ContainsRune(text, 0) {
		return "", problem.New(problem.Location{File: path},
			"is not a text file; if it is UTF-16 without a byte order mark, pass --encoding utf-16le")
	}
	return lineEndingReplacer.Replace(text), nil
}

// IsUndecodable reports whether text contains U+FFFD or invalid UTF-8.
func IsUndecodable(text string) bool { return strings.ContainsRune(text, utf8.RuneError) }
