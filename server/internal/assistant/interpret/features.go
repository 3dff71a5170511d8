package interpret

import (
	"slices"
	"strconv"
)

// Relative feature values, selected by cross-validation over the example templates.
const (
	wordScale        = 1.7
	phraseWordScale  = 0.7
	bigramScale      = 0.9
	conceptScale     = 1.6
	conceptPairScale = 0.7
	rareWordScale    = 1.2
	structureScale   = 1.2
)

// featureVector maps feature names to values.
type featureVector map[string]float64

func (f featureVector) add(name string, value float64) { f[name] = max(f[name], value) }

func extractFeatures(parsed parsedText) featureVector {
	features := featureVector{}
	conceptWeights := featureVector{}
	for index, segment := range parsed.segments {
		segment.weight = adjustWeight(segment.weight, parsed.getRequest())
		previous := token{stem: "^"}
		for _, token := range segment.tokens {
			if token.endsClause() || token.is("the") && !previous.is("is", "are") { // "What is the P90?" differs from "what is P90?".
				continue
			}
			if token.isInPhrase { // "Up to date" says little about dates.
				features.add(token.stem, segment.weight*phraseWordScale)
			} else {
				features.add(token.stem, segment.weight*wordScale)
			}
			features.add(previous.stem+" "+token.stem, segment.weight*bigramScale)
			features.add(getWordClass(previous)+" "+getWordClass(token), segment.weight*bigramScale)
			for _, concept := range token.concepts {
				conceptWeights.add(concept, segment.weight)
			}
			if token.isRare && index == 0 {
				conceptWeights.add("rare_word", segment.weight*rareWordScale/conceptScale)
			}
			previous = token
		}
		features.add(previous.stem+" $", segment.weight*bigramScale)
	}
	for _, property := range describeStructure(parsed) {
		conceptWeights.add(property, structureScale/conceptScale)
	}
	for concept, weight := range conceptWeights {
		features.add("#"+concept, weight*conceptScale)
		for other, otherWeight := range conceptWeights {
			if concept < other {
				features.add("#"+concept+"&"+other, min(weight, otherWeight)*conceptPairScale)
			}
		}
	}
	return features
}

// adjustWeight raises the background of "is that true?", and lowers that of a
// request that names its own subject.
func adjustWeight(weight float64, request tokenList) float64 {
	switch {
	case request.hasConcept("verify"):
		return max(weight, secondaryRequestWeight)
	case request.hasConcept(commodityPlaceholder, groupPlaceholder, "all_markets") && !request.hasConcept("pronoun"):
		return weight * weight
	default:
		return weight
	}
}

func getWordClass(t token) string {
	switch {
	case len(t.concepts) > 0:
		return "#" + t.concepts[0]
	case t.isRare:
		return "#rare_word"
	default:
		return t.stem
	}
}

// describeStructure returns properties of the whole question that no single
// token shows.
func describeStructure(parsed parsedText) []string {
	var subjects []string
	for _, commodity := range listEntities[commodityEntity](parsed.findSubjects()) {
		subjects = appendDistinct(subjects, commodity.key)
	}
	properties := []string{"subject_count_" + strconv.Itoa(min(len(subjects), 2))}
	if parsed.findSegment(percentPlaceholder).hasConcept(driverPlaceholder) {
		properties = append(properties, "shock")
	}
	if parsed.hasConcept(pricePlaceholder, numberPlaceholder) && parsed.getRequest().hasConcept("above", "below", "reach", "chance") {
		properties = append(properties, "threshold")
	}
	isFragment := !slices.ContainsFunc(parsed.segments, func(s segment) bool {
		return slices.ContainsFunc(s.tokens, func(t token) bool {
			return t.entity == nil && !t.endsClause() && !t.hasConcept("continuation") && !t.is("the", "a", "for", "in", "on", "over", "at", "of", "next")
		})
	})
	if isFragment {
		properties = append(properties, "fragment")
	}
	return properties
}
