package importer

import (
	"encoding/json"
	"errors"
	"maps"
	"path/filepath"
	"strings"

	"sheaf/server/internal/importer/inputfile"
	"sheaf/server/internal/importer/problem"
)

func isJSONFile(path string) bool { return strings.EqualFold(filepath.Ext(path), ".json") }

// readJSONBatch reads a request body, its array listName alone, or one item of
// that array. It adds overrides to the body.
func readJSONBatch(path, encodingName, listName string, overrides map[string]any) (*Batch, error) {
	text, err := readDecodableText(path, encodingName)
	if err != nil {
		return nil, err
	}
	var document any
	if err := json.Unmarshal([]byte(text), &document); err != nil {
		location := problem.Location{File: path}
		if syntaxError, hasOffset := errors.AsType[*json.SyntaxError](err); hasOffset {
			location.Line = getLineNumber(text, max(int(syntaxError.Offset)-1, 0))
		}
		return nil, problem.New(location, "is not valid JSON: %v", err)
	}

	body, isObject := document.(map[string]any)
	if !isObject {
		body = map[string]any{listName: document}
	} else if _, hasList := body[listName]; !hasList {
		body = map[string]any{listName: []any{document}}
	}
	maps.Copy(body, overrides)
	return newBatch(path, body, nil, nil)
}

func newBatch(path string, body any, sources sourceMap, ignoredColumns []string) (*Batch, error) {
	encoded, err := json.Marshal(body)
	if err != nil {
		return nil, err
	}
	return &Batch{Body: encoded, Locate: sources.toLocator(path), IgnoredColumns: ignoredColumns}, nil
}

// readDecodableText reads a file whose whole text is published.
func readDecodableText(path, encodingName string) (string, error) {
	text, err := inputfile.ReadText(path, encodingName)
	if err != nil {
		return "", err
	}
	var problems problem.List
	for index, line := range strings.Split(text, "\n") {
		if inputfile.IsUndecodable(line) {
			problems.Add(problem.Location{File: path, Line: index + 1, Value: problem.Truncate(line)}, inputfile.UndecodableMessage)
		}
	}
	return text, problems.Err()
}

func getLineNumber(text string, offset int) int { return strings.Count(text[:offset], "\n") + 1 }
