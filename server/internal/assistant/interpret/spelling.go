package interpret

import (
	"cmp"
	"math/bits"
	"slices"
	"strings"

	"github.com/hbollon/go-edlib"
)

const (
	minLengthForOneEdit      = 4
	minLengthForTwoEdits     = 7
	lettersPerRespellingEdit = 3
	minSplitLength           = 2
	minFrequentPriority      = 30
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
	if len(word) < minLengthForOneEdit || s.isKnown(word) || s.isKnown(strings.TrimSuffix(word, "s")) || !isAlphabetic(word) ||
		s.isInDictionary(word) || slices.Contains(publishedWords, word) {
		return []string{word}
	}
	if nearest := cmp.Or(s.findRespelling(word), s.findNearestWord(word, publishedWords, 1)); nearest != "" {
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

// findRespelling returns a known word with the same set of letters, or "". Swapped
// and doubled letters are the most frequent typos: "wiat" is "wait", not "what".
func (s *speller) findRespelling(word string) string {
	return s.findCandidate(word, len(word)/lettersPerRespellingEdit, 0)
}

// findNearestWord returns a word within maxDistance edits, or "". It prefers publishedWords.
func (s *speller) findNearestWord(word string, publishedWords []string, maxDistance int) string {
	if index := slices.IndexFunc(publishedWords, func(other string) bool { return isWithinDistance(word, other, maxDistance) }); index >= 0 {
		return publishedWords[index]
	}
	// One edit changes at most two bits of the mask, which excludes most candidates cheaply.
	return s.findCandidate(word, maxDistance, 2*maxDistance)
}

// findCandidate returns the word of the highest priority within maxDistance
// edits whose letter mask differs in at most maxMaskDistance bits, or "".
func (s *speller) findCandidate(word string, maxDistance, maxMaskDistance int) string {
	var best spellingCandidate
	letterMask := computeLetterMask(word)
	for _, candidate := range s.candidates {
		if bits.OnesCount32(letterMask^candidate.letterMask) <= maxMaskDistance &&
			candidate.priority > best.priority && isWithinDistance(word, candidate.word, maxDistance) {
			best = candidate
		}
	}
	return best.word
}

func isWithinDistance(word, other string, maxDistance int) bool {
	return max(len(other)-len(word), len(word)-len(other)) <= maxDistance && edlib.OSADamerauLevenshteinDistance(word, other) <= maxDistance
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
	isEnglish := vocabulary.speller.isInDictionary(word) || vocabulary.speller.isInDictionary(strings.TrimSuffix(word, "s"))
	return isEnglish && !slices.Contains(concepts, "region")
}
