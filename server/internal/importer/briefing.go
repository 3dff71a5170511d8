package importer

import (
	"errors"
	"fmt"
	"io"
	"regexp"
	"slices"
	"strings"

	"go.yaml.in/yaml/v3"

	"sheaf/server/internal/importer/notation"
	"sheaf/server/internal/importer/problem"
	"sheaf/server/internal/importer/table"
	"sheaf/server/internal/oapi"
)

var (
	// frontMatterPattern captures the YAML with its opening line, which keeps the line numbers.
	frontMatterPattern = regexp.MustCompile(`(?ms)\A(\s*^---[ \t]*\n.*?)^---[ \t]*$`)
	// goTypePattern matches the Go type names in the errors of the YAML decoder.
	goTypePattern = regexp.MustCompile(` (?:in type|into) \S+`)
)

// BriefingOptions hold what a briefing file refers to.
type BriefingOptions struct {
	Options
	Commodities []oapi.Commodity
	// FindNewsID resolves the URL or the id of a news item.
	FindNewsID func(reference string) (oapi.ID, error)
}

// Briefing is the request for a briefing file.
type Briefing struct {
	Input  oapi.BriefingInput
	Locate Locator
}

// frontMatter keeps its values as nodes, which know their line numbers.
type frontMatter struct {
	Week  yaml.Node      `yaml:"week"`
	Dates []keyDateEntry `yaml:"dates"`
	News  []yaml.Node    `yaml:"news"`
}

type keyDateEntry struct {
	Date      yaml.Node `yaml:"date"`
	Label     string    `yaml:"label"`
	Commodity string    `yaml:"commodity"`
}

type briefingReader struct {
	cellReader
	path        string
	commodities []oapi.Commodity
	input       oapi.BriefingInput
	sources     sourceMap
}

// ReadBriefing reads a markdown file with YAML front matter.
func ReadBriefing(path string, options BriefingOptions) (*Briefing, error) {
	text, err := readDecodableText(path, options.Encoding)
	if err != nil {
		return nil, err
	}
	matter, bodyOffset, err := parseFrontMatter(path, text)
	if err != nil {
		return nil, err
	}
	reader := briefingReader{cellReader: cellReader{options: options.Options}, path: path, commodities: options.Commodities, sources: sourceMap{}}
	reader.readBody(text[bodyOffset:], getLineNumber(text, bodyOffset))
	reader.readWeekAndKeyDates(matter)
	reader.readNewsIDs(matter.News, options.FindNewsID)
	if err := reader.problems.Err(); err != nil {
		return nil, err
	}
	locate := reader.sources.toLocator(path)
	// A preview request nests the input in the field "briefing".
	return &Briefing{reader.input, func(field string) problem.Location { return locate(strings.TrimPrefix(field, "briefing.")) }}, nil
}

func parseFrontMatter(path, text string) (matter frontMatter, bodyOffset int, err error) {
	location := problem.Location{File: path}
	match := frontMatterPattern.FindStringSubmatch(text)
	if match == nil {
		return matter, 0, problem.New(location, `must start with front matter between two "---" lines, such as "week: 2026-W14"`)
	}
	decoder := yaml.NewDecoder(strings.NewReader(match[1]))
	decoder.KnownFields(true)
	if err := decoder.Decode(&matter); err != nil && !errors.Is(err, io.EOF) {
		return matter, 0, problem.New(location, "the front matter takes week, a list of dates (date, label, commodity) and a list of news: %s",
			strings.Join(strings.Fields(goTypePattern.ReplaceAllString(err.Error(), "")), " "))
	}
	if matter.Week.IsZero() {
		return matter, 0, problem.New(location, `the front matter lacks the week, such as "week: 2026-W14"`)
	}
	return matter, len(match[0]), nil
}

func (r *briefingReader) locateNode(node yaml.Node) problem.Location {
	return problem.Location{File: r.path, Line: node.Line, Value: node.Value}
}

func (r *briefingReader) readWeekAndKeyDates(matter frontMatter) {
	nodes := append(mapSlice(matter.Dates, func(entry keyDateEntry) yaml.Node { return entry.Date }), matter.Week)
	for _, node := range nodes {
		if date, _ := notation.ParseDate(node.Value); date.IsMonth || notation.IsMissing(node.Value) {
			r.problems.Add(r.locateNode(node), "the week and each entry of dates need a day such as 2026-03-30, or a week such as 2026-W14")
		}
	}
	dates := r.readDates(cellRange{
		cells:  mapSlice(nodes, func(node yaml.Node) table.Cell { return table.Cell{Text: node.Value} }),
		locate: func(index int) problem.Location { return r.locateNode(nodes[index]) },
	})
	r.input.WeekStart, r.sources["weekStart"] = dereference(dates[len(matter.Dates)]), r.locateNode(matter.Week)
	for index, entry := range matter.Dates {
		r.addKeyDate(entry, oapi.KeyDateInput{Date: dereference(dates[index]), Label: entry.Label})
	}
}

func (r *briefingReader) addKeyDate(entry keyDateEntry, keyDate oapi.KeyDateInput) {
	location := problem.Location{File: r.path, Line: entry.Date.Line}
	appendDate := func(field string, keyDates *oapi.KeyDateInputs) *oapi.KeyDateInputs {
		r.sources[fmt.Sprintf("%s[%d]", field, len(dereference(keyDates)))] = location
		return new(append(dereference(keyDates), keyDate))
	}
	if entry.Commodity == "" {
		r.input.Dates = appendDate("dates", r.input.Dates)
		return
	}
	code := r.findCommodityCode(entry.Commodity)
	index := slices.IndexFunc(r.input.Sections, func(section oapi.BriefingSectionInput) bool { return section.CommodityCode == code })
	if index < 0 {
		r.problems.Add(location, "the commodity %q has no section in this briefing", entry.Commodity)
		return
	}
	section := &r.input.Sections[index]
	section.Dates = appendDate(fmt.Sprintf("sections[%d].dates", index), section.Dates)
}

func (r *briefingReader) readNewsIDs(nodes []yaml.Node, findNewsID func(string) (oapi.ID, error)) {
	ids := make([]oapi.ID, len(nodes))
	for index, node := range nodes {
		r.sources[fmt.Sprintf("newsIds[%d]", index)] = r.locateNode(node)
		var err error
		if ids[index], err = findNewsID(node.Value); err != nil {
			r.problems.Add(problem.Location{File: r.path, Line: node.Line}, "%v", err)
		}
	}
	r.input.NewsIds = &ids
}

// findCommodityCode accepts a commodity's code or name. It returns "" for other text.
func (r *briefingReader) findCommodityCode(text string) string {
	for _, commodity := range r.commodities {
		if name := normalizeName(text); name == normalizeName(commodity.Code) || name == normalizeName(commodity.Name) {
			return commodity.Code
		}
	}
	return ""
}
