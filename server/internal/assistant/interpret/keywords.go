package interpret

import (
	"slices"
	"strings"
)

// Keywords are the words of a question that name an event or a news topic,
// such as "WASDE" or "swine fever".
type Keywords []string

func (p parsedText) findKeywords() Keywords {
	var keywords Keywords
	request := p.getRequest()
	for index, token := range request {
		if driver, isDriver := token.entity.(driverEntity); isDriver {
			keywords = append(keywords, strings.Fields(strings.TrimPrefix(driver.text, "the "))[0])
		} else if token.hasConcept("named_event", "news_topic") || token.isUnknown && request.at(index-1).is("about", "on", "from", "in", "next") {
			keywords = append(keywords, token.text)
		}
	}
	return keywords
}

// Match reports whether text contains one of the keywords, in any inflection.
func (k Keywords) Match(text string) bool {
	vocabulary := loadModel().vocabulary
	textStems := vocabulary.stemWords(splitWords(text))
	return slices.ContainsFunc(vocabulary.stemWords(k), func(stem string) bool { return slices.Contains(textStems, stem) })
}
