package interpret

import (
	"regexp"
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// token is a word, a number or a symbol, or the placeholder of an entity.
type token struct {
	text string
	stem string
	// concepts are keys of concepts.yaml. A placeholder is its own concept.
	concepts []string
	// entity is the parsed value of a placeholder, and nil otherwise.
	entity any
	// isUnknown marks a word that occurs in no vocabulary file or example.
	isUnknown bool
	// isInPhrase marks a word whose concepts come from a phrase of several words.
	isInPhrase bool
	// isRare marks an unknown word, or one that occurs in a single example.
	isRare bool
}

func newPlaceholder(name string, entity any) token {
	return token{text: name, stem: name, concepts: []string{name}, entity: entity}
}

func (t token) is(texts ...string) bool { return slices.Contains(texts, t.text) }

func (t token) hasConcept(concepts ...string) bool {
	return slices.ContainsFunc(t.concepts, func(concept string) bool {
		return slices.Contains(concepts, concept)
	})
}

func (t token) endsSentence() bool { return t.is(".", "?", "!", ";", "\n") }

func (t token) endsClause() bool { return t.endsSentence() || t.is(",", ":", "-") }

type tokenList []token

// at returns the token at index, or the zero token if index is out of range.
func (l tokenList) at(index int) token {
	if index < 0 || index >= len(l) {
		return token{}
	}
	return l[index]
}

// skipWords returns the first index from start whose token is none of texts.
func (l tokenList) skipWords(start int, texts ...string) int {
	for l.at(start).is(texts...) {
		start++
	}
	return start
}

func (l tokenList) hasConcept(concepts ...string) bool {
	return slices.ContainsFunc(l, func(t token) bool { return t.hasConcept(concepts...) })
}

func (l tokenList) hasWord(texts ...string) bool {
	return slices.ContainsFunc(l, func(t token) bool { return t.is(texts...) })
}

func (l tokenList) joinText() string {
	texts := make([]string, len(l))
	for index, token := range l {
		texts[index] = token.text
	}
	return strings.Join(texts, " ")
}

// matcher returns the replacement for tokens[start:end], or end == 0 if nothing
// matches at start.
type matcher func(tokens tokenList, start int) (replacement token, end int)

func (l tokenList) replaceMatches(match matcher) tokenList {
	replaced := make(tokenList, 0, len(l))
	for start := 0; start < len(l); {
		replacement, end := match(l, start)
		if end == 0 {
			replacement, end = l[start], start+1
		}
		replaced = append(replaced, replacement)
		start = end
	}
	return replaced
}

var (
	punctuationReplacer = strings.NewReplacer("’", "'", "`", "'", "−", "-", "–", "-", "—", " - ", "...", ",", "≥", ">", "≤", "<")
	contractionReplacer = strings.NewReplacer(
		"won't", "will not", "can't", "can not", "n't", " not", "'ll", " will", "'re", " are", "'ve", " have",
		"i'm", "i am", "'d ", " would ", "hat's", "hat is", "here's", "here is", "how's", "how is",
		"when's", "when is", "why's", "why is", "it's", "it is", "'s ", " ",
		"vs.", "vs ", "approx.", "approx ", "e.g.", "", "i.e.", "", "prev.", "prev ", "prob.", "prob ", "tl;dr", "tldr",
	)
	tokenPattern = regexp.MustCompile(strings.Join([]string{
		`\d{4}-\d\d-\d\d|\d\d?[./]\d\d?[./]\d{4}`, // numeric date
		`[pqh]\d\d?\b`,                          // quantile, quarter or half-year
		`[+-]?\d+(?:[.,']\d+| \d00\b| \d50\b)*`, // number
		`\pL+`,
		`[%€$£<>+/?!.,;:\n]|- `,
	}, "|"))
)

// splitWords returns the lower-case words, numbers and symbols of text, without
// accents and with contractions expanded.
func splitWords(text string) []string {
	folded := strings.Map(func(character rune) rune {
		if unicode.Is(unicode.Mn, character) {
			return -1
		}
		return unicode.ToLower(character)
	}, norm.NFKD.String(text))
	words := tokenPattern.FindAllString(contractionReplacer.Replace(punctuationReplacer.Replace(folded)), -1)
	for index, word := range words {
		words[index] = strings.ReplaceAll(word, " ", "")
	}
	return words
}
