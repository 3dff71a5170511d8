package interpret

import (
	"slices"
	"strings"

	"sheaf/server/internal/oapi"
)

const (
	commodityPlaceholder = "@commodity"
	groupPlaceholder     = "@group"
	driverPlaceholder    = "@driver"
)

type nameKind int

const (
	nameCommodity nameKind = iota
	nameGroup
	nameDriver
	nameUncovered
)

// name is the meaning of a phrase. Depending on kind, key is a commodity code,
// a group's categories or codes, or a driver topic (empty for a published driver).
type name struct {
	kind nameKind
	key  string
}

// commodityEntity is a commodity or a group. An uncovered commodity has no codes.
type commodityEntity struct {
	text string
	// key is equal for all synonyms.
	key     string
	codes   []string
	isGroup bool
}

// driverEntity holds the stems and the driver topics of a phrase.
type driverEntity struct {
	text  string
	terms []string
}

// marketIndex adds the names that the provider publishes to the vocabulary.
type marketIndex struct {
	vocabulary *vocabulary
	markets    []Market
	names      trie[name]
	// newWords are the words of published names that the vocabulary lacks.
	newWords []string
	// previous is the query of the conversation's previous question.
	previous Query
}

func (v *vocabulary) indexMarkets(markets []Market, previous Query) *marketIndex {
	index := &marketIndex{vocabulary: v, markets: markets, previous: previous}
	previousName := findMarket(markets, previous.CommodityCodes).Name
	for _, market := range markets {
		tokens := v.tokenizeName(market.Name)
		index.addName(tokens, name{nameCommodity, market.Code})
		index.addName(v.tokenizeName(market.Code), name{nameCommodity, market.Code})
		// After a question about "Rapeseed", "the meal" is "Rapeseed meal".
		if suffix, extendsPrevious := strings.CutPrefix(market.Name, previousName+" "); extendsPrevious {
			index.addName(v.tokenizeName(suffix), name{nameCommodity, market.Code})
		}
		// Once "Feed barley" is published, "barley" is no longer uncovered.
		lastWord := tokens[max(0, len(tokens)-1):]
		if names, end := v.names.matchStems(lastWord, 0); end > 0 && names[0].kind == nameUncovered {
			index.addName(lastWord, name{nameCommodity, market.Code})
		}
	}
	for _, driverName := range listDriverNames(markets, nil) {
		index.addName(v.tokenizeName(driverName), name{kind: nameDriver})
	}
	return index
}

// tokenizeName returns the tokens of a published name, which callers must not modify.
func (v *vocabulary) tokenizeName(publishedName string) tokenList {
	if cached, isCached := v.tokensByPublishedName.Load(publishedName); isCached {
		return cached.(tokenList)
	}
	tokens := v.applyRewrites(v.newTokens(splitWords(publishedName)))
	v.tokensByPublishedName.Store(publishedName, tokens)
	return tokens
}

func (m *marketIndex) addName(tokens tokenList, meaning name) {
	var stems []string
	for _, token := range tokens {
		stems = append(stems, token.stem)
		if token.isUnknown {
			m.newWords = append(m.newWords, token.text)
		}
	}
	m.names.insert(stems, meaning)
}

// matchName matches the longest name; of two equally long ones, the published one.
func (m *marketIndex) matchName(tokens tokenList, start int) (token, int) {
	names, end := m.names.matchStems(tokens, start)
	if knownNames, knownEnd := m.vocabulary.names.matchStems(tokens, start); knownEnd > end {
		names, end = knownNames, knownEnd
	}
	if end == 0 {
		return token{}, 0
	}
	if names[0].kind == nameCommodity && isDerivedProduct(tokens, end) {
		names, end = []name{{kind: nameUncovered}}, end+1
	}
	text := tokens[start:end].joinText()
	switch names[0].kind {
	case nameDriver:
		// A driver named "Seasonality" must not hide that word from other questions.
		isCueWord := names[0].key == "" && !slices.ContainsFunc(tokens[start:end], func(t token) bool { return len(t.concepts) == 0 })
		expectsDriver := m.previous.Intent == oapi.IntentReaction && m.previous.Driver == ""
		if isCueWord && !expectsDriver && !mentionsShock(tokens) {
			return token{}, 0
		}
		driver := newPlaceholder(driverPlaceholder, driverEntity{text, m.vocabulary.listDriverTerms(tokens[start:end])})
		if tokens[start:end].hasConcept("harvest") {
			driver.concepts = append(driver.concepts, "harvest") // It is also a season.
		}
		return driver, end
	case nameGroup:
		return newPlaceholder(groupPlaceholder, commodityEntity{text, names[0].key, m.listCodes(names[0].key), true}), end
	case nameCommodity:
		return newPlaceholder(commodityPlaceholder, commodityEntity{text, names[0].key, m.listCodes(names[0].key), false}), end
	default:
		return newPlaceholder(commodityPlaceholder, commodityEntity{text: text, key: text}), end
	}
}

func mentionsShock(tokens tokenList) bool {
	return slices.ContainsFunc(tokens, func(t token) bool { return t.is("%") || t.hasConcept("condition", "simulate") })
}

// matchNameExceptCurrency leaves "euro" alone, which is a driver only outside a price.
func (m *marketIndex) matchNameExceptCurrency(tokens tokenList, start int) (token, int) {
	replacement, end := m.matchName(tokens, start)
	if _, currencyEnd := m.vocabulary.currencies.matchStems(tokens, start); currencyEnd == end {
		return token{}, 0
	}
	return replacement, end
}

// listCodes returns the published commodities whose code or category is one of
// the space-separated members.
func (m *marketIndex) listCodes(members string) []string {
	var codes []string
	for member := range strings.FieldsSeq(members) {
		for _, market := range m.markets {
			if market.Code == member || string(market.Category) == member {
				codes = append(codes, market.Code)
			}
		}
	}
	return codes
}

// listDriverNames returns the distinct drivers of the commodities in codes, or
// of all markets if codes is empty.
func listDriverNames(markets []Market, codes []string) []string {
	var driverNames []string
	for _, market := range markets {
		if len(codes) == 0 || slices.Contains(codes, market.Code) {
			driverNames = appendDistinct(driverNames, market.DriverNames...)
		}
	}
	return driverNames
}

func appendDistinct(list []string, values ...string) []string {
	for _, value := range values {
		if !slices.Contains(list, value) {
			list = append(list, value)
		}
	}
	return list
}
