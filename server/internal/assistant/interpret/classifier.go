package interpret

import (
	"cmp"
	"maps"
	"math"
	"math/rand/v2"
	"slices"

	"sheaf/server/internal/oapi"
)

const (
	epochCount          = 12
	initialLearningRate = 4.0
	// dropoutRate is the share of features hidden in each training step, so
	// that no intent depends on a single word.
	dropoutRate = 0.5
	// minScale is the scale of a feature that all classes share, or that is untrained.
	minScale = 0.2
	// puritySmoothing lowers the scale of features that few examples have.
	puritySmoothing = 2.0
	// temperature divides the scores of a prediction. Without it, they are
	// overconfident, because training sees only the features that dropout retains.
	temperature = 1 / (1 - dropoutRate)
)

// intentFollowUp is the class of fragments such as "and corn?", which keep the
// previous question's intent.
const intentFollowUp oapi.Intent = "follow_up"

// classes has one entry per file in data/examples.
var classes = [...]oapi.Intent{
	oapi.IntentUnsupported, oapi.IntentForecast, oapi.IntentLastPrice, oapi.IntentHistory, oapi.IntentDrivers,
	oapi.IntentComparison, oapi.IntentRanking, oapi.IntentProbability, oapi.IntentRevision, oapi.IntentAccuracy,
	oapi.IntentReaction, oapi.IntentSeasonal, oapi.IntentNews, oapi.IntentBriefing, oapi.IntentKeyDates,
	oapi.IntentAdvice, oapi.IntentHelp, intentFollowUp,
}

type classScores [len(classes)]float64

// classifier is a multinomial logistic regression. It is immutable once trained.
type classifier struct {
	parametersByFeature map[string]*featureParameters
}

type featureParameters struct {
	weights classScores
	// scale is larger the more the feature is confined to one class.
	scale float64
}

type activeFeature struct {
	weights *classScores
	value   float64
}

type labeledFeatures struct {
	intent   oapi.Intent
	features featureVector
}

type prediction struct {
	intent      oapi.Intent
	probability float64
}

// trainClassifier runs stochastic gradient descent with a fixed seed, so every
// process obtains the same weights.
func trainClassifier(trainingSet []labeledFeatures) *classifier {
	c := &classifier{parametersByFeature: initializeParameters(trainingSet)}
	inputs := make([][]activeFeature, len(trainingSet))
	for index, sample := range trainingSet {
		inputs[index] = c.encodeFeatures(sample.features)
	}

	random := rand.New(rand.NewPCG(1, 1))
	var retained []activeFeature
	for epoch := range epochCount {
		learningRate := initialLearningRate * (1 - float64(epoch)/float64(epochCount))
		for _, index := range random.Perm(len(inputs)) {
			retained = retained[:0]
			for _, feature := range inputs[index] {
				if random.Float64() >= dropoutRate {
					retained = append(retained, feature)
				}
			}
			updateWeights(retained, trainingSet[index].intent, learningRate)
		}
	}
	return c
}

// initializeParameters scales each feature by the share of its most frequent
// class, so that "news" outweighs "for my markets".
func initializeParameters(trainingSet []labeledFeatures) map[string]*featureParameters {
	sumsByFeature := map[string]*classScores{}
	for _, sample := range trainingSet {
		classIndex := slices.Index(classes[:], sample.intent)
		for name, value := range sample.features {
			if sumsByFeature[name] == nil {
				sumsByFeature[name] = &classScores{}
			}
			sumsByFeature[name][classIndex] += value * value
		}
	}
	parameters := make(map[string]*featureParameters, len(sumsByFeature))
	for name, sums := range sumsByFeature {
		total := puritySmoothing
		for _, sum := range sums {
			total += sum
		}
		parameters[name] = &featureParameters{scale: minScale + slices.Max(sums[:])/total}
	}
	return parameters
}

func updateWeights(features []activeFeature, expected oapi.Intent, learningRate float64) {
	gradient := computeProbabilities(features, 1)
	gradient[slices.Index(classes[:], expected)]--
	for _, feature := range features {
		*feature.weights = addScaled(*feature.weights, gradient, -learningRate*feature.value)
	}
}

// predict returns all classes in descending order of probability.
func (c *classifier) predict(features featureVector) []prediction {
	predictions := make([]prediction, len(classes))
	for index, probability := range computeProbabilities(c.encodeFeatures(features), temperature) {
		predictions[index] = prediction{classes[index], probability}
	}
	slices.SortStableFunc(predictions, func(a, b prediction) int { return cmp.Compare(b.probability, a.probability) })
	return predictions
}

// encodeFeatures scales features to unit length. Untrained features count
// toward the length, so unfamiliar wording lowers the confidence.
func (c *classifier) encodeFeatures(features featureVector) []activeFeature {
	encoded, squareSum := make([]activeFeature, 0, len(features)), 0.0
	for _, name := range slices.Sorted(maps.Keys(features)) {
		value := features[name] * minScale
		if parameters := c.parametersByFeature[name]; parameters != nil {
			value = features[name] * parameters.scale
			encoded = append(encoded, activeFeature{&parameters.weights, value})
		}
		squareSum += value * value
	}
	for index := range encoded {
		encoded[index].value /= math.Sqrt(squareSum)
	}
	return encoded
}

func computeProbabilities(features []activeFeature, scoreDivisor float64) classScores {
	var scores classScores
	for _, feature := range features {
		scores = addScaled(scores, *feature.weights, feature.value)
	}
	sum := 0.0
	for index, score := range scores {
		scores[index] = math.Exp(score / scoreDivisor)
		sum += scores[index]
	}
	return addScaled(classScores{}, scores, 1/sum)
}

func addScaled(sum, addend classScores, factor float64) classScores {
	for index := range sum {
		sum[index] += addend[index] * factor
	}
	return sum
}
