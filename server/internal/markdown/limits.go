package markdown

import (
	"fmt"
	"regexp"
	"strings"
)

const (
	// maxTableColumnCount bounds the syntax tree, in which every row of a table
	// has as many cells as its header.
	maxTableColumnCount = 30
	// The parsing time is quadratic in the nesting depth and in the number of
	// delimiters in a block.
	maxNestingDepth   = 20
	maxDelimiterCount = 2000
)

var (
	// excessiveNestingPattern matches more than maxNestingDepth quote and list markers.
	excessiveNestingPattern = regexp.MustCompile(fmt.Sprintf(`^(?:\s*(?:>|[-+*]\s|\d+[.)]\s)){%d}`, maxNestingDepth+1))
	delimiterPattern        = regexp.MustCompile(`[*_~]+|\[`)
)

// CheckLimits returns an error if source is too complex to parse quickly. It
// runs in linear time.
func CheckLimits(source string) error {
	var delimiterCount int
	for line := range strings.Lines(source) {
		delimiterCount += len(delimiterPattern.FindAllStringIndex(line, maxDelimiterCount+1))
		switch {
		case strings.Trim(line, " \t\r\n") == "":
			delimiterCount = 0
		case strings.Count(strings.Trim(line, "| \t\r\n"), "|") >= maxTableColumnCount:
			return fmt.Errorf("has a table with more than %d columns", maxTableColumnCount)
		case excessiveNestingPattern.MatchString(line):
			return fmt.Errorf("nests lists or quotes more than %d levels deep", maxNestingDepth)
		case delimiterCount > maxDelimiterCount:
			return fmt.Errorf("has more than %d emphasis and link delimiters without a blank line", maxDelimiterCount)
		}
	}
	return nil
}
