package news

import (
	"fmt"
	"net/url"
	"reflect"
	"slices"
	"strings"
	"time"
	"unicode"

	"sheaf/server/internal/apperror"
	"sheaf/server/internal/oapi"
)

const (
	// maxURLByteCount keeps a URL within the size of a PostgreSQL index entry.
	maxURLByteCount = 2000
	// maxClockSkew is how far the publisher's clock may be ahead of the server's.
	maxClockSkew = 5 * time.Minute
)

func validateItems(items []oapi.NewsItemInput, knownCodes []string, now time.Time) error {
	var violations apperror.Violations
	indexByURL := make(map[string]int, len(items))
	for index, item := range items {
		field := fmt.Sprintf("items[%d].", index)
		for _, text := range []struct{ name, value string }{
			{"headline", item.Headline}, {"source", item.Source}, {"rationale", item.Rationale},
		} {
			if strings.TrimSpace(text.value) == "" {
				violations.Add(field+text.name, "is blank")
			}
		}

		if firstIndex, isDuplicate := indexByURL[item.URL]; !isDuplicate {
			indexByURL[item.URL] = index
			validateURL(&violations, field+"url", item.URL)
		} else if !reflect.DeepEqual(toRow(item), toRow(items[firstIndex])) {
			violations.Add(field+"url", "is also the url of items[%d], which has other content", firstIndex)
		}

		if item.PublishedAt.After(now.Add(maxClockSkew)) {
			violations.Add(field+"publishedAt", "%s is in the future", item.PublishedAt.Format(time.RFC3339))
		} else if item.PublishedAt.Unix() < 0 {
			violations.Add(field+"publishedAt", "%s is before 1970", item.PublishedAt.Format(time.RFC3339))
		}

		for codeIndex, code := range item.CommodityCodes {
			codeField := fmt.Sprintf("%scommodityCodes[%d]", field, codeIndex)
			if !slices.Contains(knownCodes, code) {
				violations.Add(codeField, "unknown commodity %q", code)
			} else if slices.Contains(item.CommodityCodes[:codeIndex], code) {
				violations.Add(codeField, "duplicate commodity %q", code)
			}
		}
	}
	return violations.Err()
}

func validateURL(violations *apperror.Violations, field, rawURL string) {
	parsedURL, err := url.Parse(rawURL)
	switch {
	case len(rawURL) > maxURLByteCount:
		violations.Add(field, "has %d bytes; the limit is %d", len(rawURL), maxURLByteCount)
	case err != nil, parsedURL.Scheme != "http" && parsedURL.Scheme != "https", parsedURL.Hostname() == "",
		strings.ContainsFunc(rawURL, unicode.IsSpace):
		violations.Add(field, "%q is not an http or https URL", rawURL)
	case parsedURL.User != nil:
		violations.Add(field, "contains a user name or password")
	}
}
