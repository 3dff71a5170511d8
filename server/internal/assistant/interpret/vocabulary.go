package interpret

import (
	"embed"
	"fmt"
	"iter"
	"maps"
	"slices"
	"strings"
	"sync"
	"unicode"

	"github.com/kljensen/snowball/english"
	"go.yaml.in/yaml/v3"
)

//go:embed data/vocabulary data/examples data/distractors.txt data/dictionary/*.txt
var dataFiles embed.FS

// Each occurrence of a word in the data files adds to its priority. Of two words
// that are equally near to a typo, the higher sum wins.
const (
	examplePriority    = 1
	vocabularyPriority = 5
	commodityPriority  = 100
)

// vocabulary holds the files of data/vocabulary. Once loaded, it is safe for concurrent use.
type vocabulary struct {
	// stems has an entry for every word of the vocabulary files and examples.
	stems map[string]string
	// stemPriorities also covers the common English words.
	stemPriorities map[string]int
	speller        *speller
	rewrites       trie[[]string]
	concepts       trie[string]
	helpTopics     trie[string]
	currencies     trie[string]
	units          trie[string]
	names          trie[name]

	tokensByPublishedName sync.Map
}

func loadVocabulary(examples []example) *vocabulary {
	v := &vocabulary{
		stems: map[string]string{}, stemPriorities: map[string]int{},
		speller: newSpeller(readDataFile("dictionary/words.txt")),
	}
	for _, words := range readPhrases("unstemmed") {
		v.stems[words[0]] = words[0]
	}
	for replacement, words := range readPhrases("rewrites") {
		v.addWords(words, vocabularyPriority)
		v.rewrites.insert(words, splitWords(replacement))
	}
	for fileName, index := range map[string]*trie[string]{
		"concepts": &v.concepts, "help_topics": &v.helpTopics, "currencies": &v.currencies, "units": &v.units,
	} {
		for key, words := range readPhrases(fileName) {
			index.insert(v.addWords(words, vocabularyPriority), key)
		}
	}
	v.addNames("commodities", nameCommodity, commodityPriority)
	v.addNames("groups", nameGroup, commodityPriority)
	v.addNames("drivers", nameDriver, vocabularyPriority)
	v.addNames("uncovered", nameUncovered, vocabularyPriority)
	for _, stem := range v.stemWords(strings.Fields(readDataFile("dictionary/common_words.txt"))) {
		v.stemPriorities[stem] += vocabularyPriority
	}
	for _, example := range examples {
		v.addWords(example.words, examplePriority)
	}
	return v
}

func (v *vocabulary) addNames(fileName string, kind nameKind, priority int) {
	for key, words := range readPhrases(fileName) {
		v.names.insert(v.addWords(words, priority), name{kind, key})
	}
}

// addWords registers words as known and returns their stems.
func (v *vocabulary) addWords(words []string, priority int) []string {
	stems := v.stemWords(words)
	for index, word := range words {
		v.stems[word] = stems[index]
		v.stemPriorities[stems[index]] += priority
		if isAlphabetic(word) {
			v.speller.addWord(word, priority)
		}
	}
	return stems
}

func (v *vocabulary) stemWords(words []string) []string {
	stems := make([]string, len(words))
	for index, word := range words {
		stems[index] = v.newToken(word).stem
	}
	return stems
}

func (v *vocabulary) newToken(word string) token {
	if stem, isKnown := v.stems[word]; isKnown {
		return token{text: word, stem: stem}
	}
	return token{text: word, stem: english.Stem(word, false), isUnknown: isAlphabetic(word)}
}

func isAlphabetic(word string) bool {
	return !strings.ContainsFunc(word, func(character rune) bool { return !unicode.IsLetter(character) })
}

// readPhrases yields the key and the words of each phrase in a vocabulary
// file, which maps keys to comma-separated phrases.
func readPhrases(fileName string) iter.Seq2[string, []string] {
	var phrasesByKey map[string]string
	if err := yaml.Unmarshal([]byte(readDataFile("vocabulary/"+fileName+".yaml")), &phrasesByKey); err != nil {
		panic(fmt.Errorf("parse embedded vocabulary file %q: %w", fileName, err))
	}
	return func(yield func(string, []string) bool) {
		for _, key := range slices.Sorted(maps.Keys(phrasesByKey)) {
			for phrase := range strings.SplitSeq(phrasesByKey[key], ",") {
				if !yield(key, splitWords(phrase)) {
					return
				}
			}
		}
	}
}

func readDataFile(path string) string {
	content, err := dataFiles.ReadFile("data/" + path)
	if err != nil {
		panic(fmt.Errorf("read embedded file: %w", err))
	}
	return string(content)
}
