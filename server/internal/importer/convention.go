package importer

import "sheaf/server/internal/importer/problem"

// resolvable is a notation.Date or a notation.Number.
type resolvable[Choice ~string, Value comparable] interface {
	Resolve(Choice) (Value, bool)
	IsValid() bool
}

// convention is the date order or the decimal separator of a column.
type convention[Choice ~string] struct {
	flag  string
	value Choice
	// evidence is the cell that determined value. It is nil if flag did.
	evidence *problem.Location
}

// inferConvention sets target to the choice that more of the items require. If no
// item requires either choice, it sets first and returns the index of an item
// whose value depends on the choice. Otherwise it returns -1.
func inferConvention[Choice ~string, Value comparable, Item resolvable[Choice, Value]](
	target *convention[Choice], source cellRange, items []Item, first, second Choice,
) int {
	ambiguousIndex := -1
	counts, firstIndexes := map[Choice]int{}, map[Choice]int{}
	addEvidence := func(choice Choice, index int) {
		if counts[choice]++; counts[choice] == 1 {
			firstIndexes[choice] = index
		}
	}
	for index, item := range items {
		firstValue, isFirstValid := item.Resolve(first)
		secondValue, isSecondValid := item.Resolve(second)
		switch {
		case isFirstValid && !isSecondValid:
			addEvidence(first, index)
		case isSecondValid && !isFirstValid:
			addEvidence(second, index)
		case isFirstValid && firstValue != secondValue && ambiguousIndex < 0:
			ambiguousIndex = index
		}
	}

	target.value = first
	if counts[second] > counts[first] {
		target.value = second
	}
	if counts[target.value] == 0 {
		return ambiguousIndex
	}
	target.evidence = new(source.locate(firstIndexes[target.value]))
	return -1
}

// applyConvention returns the value of each item, and reports those that
// contradict chosen.
func applyConvention[Choice ~string, Value comparable, Item resolvable[Choice, Value]](
	problems *problem.List, chosen convention[Choice], source cellRange, items []Item,
) []*Value {
	values := make([]*Value, len(items))
	for index, item := range items {
		if !item.IsValid() {
			continue
		}
		if value, isValid := item.Resolve(chosen.value); isValid {
			values[index] = &value
		} else if evidence := chosen.evidence; evidence != nil {
			problems.Add(source.locate(index), "needs another %s than %q in row %d; write the whole column in one format",
				chosen.flag, evidence.Value, max(evidence.Row, evidence.Line))
		} else {
			problems.Add(source.locate(index), "is not valid with %s %q", chosen.flag, chosen.value)
		}
	}
	return values
}
