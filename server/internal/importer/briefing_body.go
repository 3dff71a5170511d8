package importer

import (
	"fmt"
	"slices"
	"strings"

	"github.com/yuin/goldmark/ast"

	"sheaf/server/internal/importer/problem"
	"sheaf/server/internal/markdown"
	"sheaf/server/internal/oapi"
)

const (
	sectionHeadingLevel  = 2
	forecastHeadingLevel = 3
)

var forecastHeadingNames = []string{"forecast", "forecastsummary", "prognose"}

// heading is a markdown heading. Its offsets enclose its whole lines.
type heading struct {
	level                  int
	text                   string
	startOffset, endOffset int
	location               problem.Location
}

// readBody splits body at its level-2 headings. Each of them must name a commodity
// and no other heading may, because text under an unrecognized heading would reach
// the readers of the previous section.
func (r *briefingReader) readBody(body string, firstLineNumber int) {
	target, offset := &r.input.Overview, 0
	// flushText adds the text up to endOffset to the current target.
	flushText := func(endOffset, nextOffset int) {
		*target = strings.Trim(*target+"\n\n"+strings.TrimRight(strings.TrimLeft(body[offset:endOffset], "\n"), " \t\n"), "\n")
		offset = nextOffset
	}
	var sections []*oapi.BriefingSectionInput
	var section *oapi.BriefingSectionInput

	for _, current := range r.locateHeadings(body, firstLineNumber) {
		location := current.location
		switch code := r.findCommodityCode(current.text); {
		case current.level == sectionHeadingLevel && code == "":
			r.problems.Add(location, `a "##" heading must name a commodity; use "###" for other headings. The commodities are: %s`,
				formatChoices(mapSlice(r.commodities, func(commodity oapi.Commodity) string { return commodity.Name })))
		case current.level == sectionHeadingLevel:
			flushText(current.startOffset, current.endOffset)
			r.sources[fmt.Sprintf("sections[%d]", len(sections))] = location
			section = &oapi.BriefingSectionInput{CommodityCode: code}
			sections, target = append(sections, section), &section.Overview
		case code != "" && (section == nil || code != section.CommodityCode):
			r.problems.Add(location, `start the section of a commodity with "## %s"`, current.text)
		case section != nil && slices.Contains(forecastHeadingNames, normalizeName(current.text)):
			flushText(current.startOffset, current.endOffset)
			r.sources[fmt.Sprintf("sections[%d].forecastSummary", len(sections)-1)] = location
			target = &section.ForecastSummary
		case section != nil && current.level <= forecastHeadingLevel:
			flushText(current.startOffset, current.startOffset)
			target = &section.Overview
		}
	}
	flushText(len(body), len(body))

	if len(sections) == 0 {
		r.problems.Add(problem.Location{File: r.path}, `has no section; start one with a heading such as "## Wheat"`)
	}
	r.input.Sections = mapSlice(sections, dereference)
}

// locateHeadings returns the headings in order. It reports a line such as "##Corn",
// which is meant to start a section but is not a heading.
func (r *briefingReader) locateHeadings(body string, firstLineNumber int) []heading {
	var headings []heading
	headingsByOffset, offset := parseHeadings(body), 0
	for index, line := range strings.SplitAfter(body, "\n") {
		location := problem.Location{File: r.path, Line: firstLineNumber + index, Value: strings.TrimSpace(line)}
		if current, isHeading := headingsByOffset[offset]; isHeading {
			current.location = location
			headings = append(headings, current)
		} else if strings.HasPrefix(location.Value, "#") && r.findCommodityCode(line) != "" {
			r.problems.Add(location, `is not a heading; write "##" and a plain space at the start of the line, outside of a code block`)
		}
		offset += len(line)
	}
	return headings
}

// parseHeadings returns the headings by startOffset. It omits empty ones, and those
// in code blocks, lists and quotations.
func parseHeadings(body string) map[int]heading {
	headings := map[int]heading{}
	source := []byte(body)
	for node := markdown.Parse(source).FirstChild(); node != nil; node = node.NextSibling() {
		parsed, isHeading := node.(*ast.Heading)
		if !isHeading || parsed.Lines().Len() == 0 {
			continue
		}
		lines := parsed.Lines()
		textOffset := lines.At(0).Start
		startOffset := strings.LastIndexByte(body[:textOffset], '\n') + 1
		endOffset := findNextLine(body, lines.At(lines.Len()-1).Start)
		if isUnderlined := !strings.Contains(body[startOffset:textOffset], "#"); isUnderlined {
			endOffset = findNextLine(body, endOffset)
		}
		text := strings.TrimSpace(string(lines.Value(source)))
		headings[startOffset] = heading{level: parsed.Level, text: text, startOffset: startOffset, endOffset: endOffset}
	}
	return headings
}

func findNextLine(text string, offset int) int {
	_, rest, _ := strings.Cut(text[offset:], "\n")
	return len(text) - len(rest)
}
