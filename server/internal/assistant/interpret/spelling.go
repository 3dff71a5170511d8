package interpret

import (
	"math/bits"
	"slices"
	"strings"

	"github.com/hbollon/go-edlib"
)

const (
	minLengthForOneEdit  = 4
	minLengthForTwoEdits = 7
	minSplitLength       = 2
	minFrequentPriority  = 30
)

// speller corrects typos to known words. It never changes a dictionary word,
// so "price" cannot become "rice", nor "goats" "oats".
type speller struct {
	sortedDictionary []string
	candidates       []spellingCandidate
	candidateIndexes map[string]int
}

type spellingCandidate struct {
	word       string
	letterMask uint32
	priority   int
}

func newSpeller(dictionary string) *speller {
	words := strings.Fields(dictionary)
	slices.Sort(words)
	return &speller{sortedDictionary: words, candidateIndexes: map[string]int{}}
}

func (s *speller) addWord(word string, priority int) {
	if _, exists := s.candidateIndexes[word]; !exists {
		s.candidateIndexes[word] = len(s.candidates)
		s.candidates = append(s.candidates, spellingCandidate{word: word, letterMask: computeLetterMask(word)})
	}
	s.candidates[s.candidateIndexes[word]].priority += priority
}

// correctWord returns the nearest known or published word, or two words if a
// space is missing, or else word itself.
func (s *speller) correctWord(word string, publishedWords []string) []string {
	if len(word) < minLengthForOneEdit || s.isKnown(word) || !isAlphabetic(word) ||
		s.isInDictionary(word) || slices.Contains(publishedWords, word) {
		return []string{word}
	}
	if nearest := s.findNearestWord(word, publishedWords, 1); nearest != "" {
		return []string{nearest}
	}
	for index := minSplitLength; index <= len(word)-minSplitLength; index++ {
		if s.isFrequent(word[:index]) && s.isFrequent(word[index:]) {
			return []string{word[:index], word[index:]}
		}
	}
	if len(word) >= minLengthForTwoEdits {
		if nearest := s.findNearestWord(word, publishedWords, 2); nearest != "" && nearest[0] == word[0] {
			return []string{nearest}
		}
	}
	return []string{word}
}

func (s *speller) isInDictionary(word string) bool {
	_, isFound := slices.BinarySearch(s.sortedDictionary, word)
	return isFound
}

func (s *speller) isKnown(word string) bool {
	_, exists := s.candidateIndexes[word]
	return exists
}

func (s *speller) isFrequent(word string) bool {
	return s.isKnown(word) && s.candidates[s.candidateIndexes[word]].priority >= minFrequentPriority
}

// findNearestWord returns the word of the highest priority within maxDistance
// edits, or "". Published words have the highest priority.
func (s *speller) findNearestWord(word string, publishedWords []string, maxDistance int) string {
	isNear := func(other string) bool {
		return max(len(other)-len(word), len(word)-len(other)) <= maxDistance &&
			edlib.OSADamerauLevenshteinDistance(word, other) <= maxDistance
	}
	if index := slices.IndexFunc(publishedWords, isNear); index >= 0 {
		return publishedWords[index]
	}
	var best spellingCandidate
	letterMask := computeLetterMask(word)
	for _, candidate := range s.candidates {
		// One edit changes at most two bits of the mask, which excludes most candidates cheaply.
		canBeNear := bits.OnesCount32(letterMask^candidate.letterMask) <= 2*maxDistance
		if canBeNear && candidate.priority > best.priority && isNear(candidate.word) {
			best = candidate
		}
	}
	return best.word
}

func computeLetterMask(word string) (mask uint32) {
	for _, letter := range word {
		mask |= 1 << (letter % 32)
	}
	return mask
}

// IsOrdinaryWord reports whether the lower-case word is English and not also the name of a region.
func IsOrdinaryWord(word string) bool {
	vocabulary := loadModel().vocabulary
	concepts, _ := vocabulary.concepts.matchStems(vocabulary.newTokens([]string{word}), 0)
	return vocabulary.speller.isInDictionary(word) && !slices.Contains(concepts, "region")
}
