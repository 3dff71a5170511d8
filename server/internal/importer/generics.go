package importer

func mapSlice[Input, Output any](inputs []Input, convert func(Input) Output) []Output {
	outputs := make([]Output, len(inputs))
	for index, input := range inputs {
		outputs[index] = convert(input)
	}
	return outputs
}

func filterSlice[Item any](items []Item, isIncluded func(Item) bool) []Item {
	var included []Item
	for _, item := range items {
		if isIncluded(item) {
			included = append(included, item)
		}
	}
	return included
}

// preferItems returns the preferred items, or all of them if there is none.
func preferItems[Item any](items []Item, isPreferred func(Item) bool) []Item {
	if preferred := filterSlice(items, isPreferred); len(preferred) > 0 {
		return preferred
	}
	return items
}

// getSoleItem returns fallback unless items has exactly one item.
func getSoleItem[Item any](items []Item, fallback Item) Item {
	if len(items) == 1 {
		return items[0]
	}
	return fallback
}

// dereference returns the zero value for nil.
func dereference[Value any](pointer *Value) (value Value) {
	if pointer != nil {
		value = *pointer
	}
	return value
}
