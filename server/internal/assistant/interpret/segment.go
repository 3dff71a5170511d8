package interpret

import (
	"cmp"
	"slices"
)

const (
	requestWeight          = 1.0
	secondaryRequestWeight = 0.7
	preambleWeight         = 0.45
	backgroundWeight       = 0.3

	// minPreambleLength is the token count from which the start of a sentence
	// is separated from a request that follows in the same sentence.
	minPreambleLength = 5
	// maxUnsplitLength is the token count beyond which only the last clause of a
	// statement counts as the request.
	maxUnsplitLength   = 24
	maxSignatureLength = 4
)

// segment is a sentence or a clause with its influence on the interpretation.
type segment struct {
	tokens tokenList
	weight float64
}

// splitSegments separates the request from its background, and sorts the
// segments by descending weight, later ones first.
func splitSegments(tokens tokenList) []segment {
	sentences := splitSentences(removeCourtesies(tokens))
	hasRequest := slices.ContainsFunc(sentences, isRequest)
	var segments []segment
	weight := requestWeight
	hasCompleteQuestion := slices.ContainsFunc(sentences, func(s tokenList) bool { return isQuestion(s) && slices.ContainsFunc(s, isSubject) })
	for _, sentence := range slices.Backward(sentences) {
		isAside := hasCompleteQuestion && !isQuestion(sentence) && !slices.ContainsFunc(sentence, isSubject)
		if hasRequest && !isRequest(sentence) || isAside {
			segments = append(segments, segment{sentence, backgroundWeight})
			continue
		}
		start := findRequestStart(sentence)
		if !hasRequest && len(sentence) > maxUnsplitLength {
			start = findLastClauseStart(sentence)
		}
		segments = append(segments, segment{sentence[start:], weight})
		if start > 0 {
			segments = append(segments, segment{sentence[:start], weight * preambleWeight})
		}
		weight = secondaryRequestWeight
	}
	slices.SortStableFunc(segments, func(a, b segment) int { return cmp.Compare(b.weight, a.weight) })
	return segments
}

// removeCourtesies drops greetings, thanks and fillers, unless they are the
// whole message.
func removeCourtesies(tokens tokenList) tokenList {
	remaining := slices.DeleteFunc(slices.Clone(tokens), func(t token) bool { return t.hasConcept("courtesy") })
	if !hasAnyConcept(remaining) {
		return tokens
	}
	return remaining
}

// splitSentences omits short sentences without any concept, such as a
// signature, unless all are like that.
func splitSentences(tokens tokenList) []tokenList {
	var sentences []tokenList
	start, isMeaningful := 0, hasAnyConcept(tokens)
	for index, token := range tokens {
		if index == start && token.endsClause() {
			start++
		} else if token.endsSentence() || index == len(tokens)-1 {
			if sentence := tokens[start : index+1]; !isMeaningful || hasAnyConcept(sentence) || len(sentence) > maxSignatureLength {
				sentences = append(sentences, sentence)
			}
			start = index + 1
		}
	}
	return sentences
}

func hasAnyConcept(tokens tokenList) bool {
	return slices.ContainsFunc(tokens, func(t token) bool { return len(t.concepts) > 0 })
}

func isQuestion(sentence tokenList) bool { return sentence.at(len(sentence) - 1).is("?") }

func isRequest(sentence tokenList) bool {
	return isQuestion(sentence) || sentence.hasConcept("request") ||
		opensQuestion(sentence, sentence.skipWords(0, "so", "and", "but", "now", "just")) || findRequestStart(sentence) > 0
}

func opensQuestion(sentence tokenList, index int) bool {
	return sentence.at(index).hasConcept("question_word", "request", "display") || isAuxiliary(sentence.at(index))
}

func isAuxiliary(t token) bool {
	return t.is("is", "are", "was", "were", "do", "does", "did", "has", "have", "will", "would", "can", "could", "should", "shall")
}

// findRequestStart returns the index at which a request follows a preamble in
// the same sentence ("we buy a lot of oats so what is…"), or 0.
func findRequestStart(sentence tokenList) int {
	if opensQuestion(sentence, sentence.skipWords(0, "so", "and", "but", "now", "just", ",")) {
		return 0
	}
	for index := 1; index < len(sentence)-2; index++ {
		previous, current, next := sentence[index-1], sentence[index], sentence[index+1]
		isAfterBreak := previous.endsClause() || previous.is("so", "but")
		isInverted := current.hasConcept("question_word") && isAuxiliary(next) || isAuxiliary(current) && next.is("you", "we", "i", "there")
		if current.hasConcept("request") || isInverted || isAfterBreak && opensQuestion(sentence, index) {
			if index < minPreambleLength {
				return 0
			}
			return index
		}
	}
	return 0
}

func findLastClauseStart(sentence tokenList) int {
	start := len(sentence) - minPreambleLength
	for start > 0 && !sentence[start-1].endsClause() && !sentence[start-1].is("so", "but") {
		start--
	}
	return start
}
