package interpret

// trie maps phrases to values.
type trie[V any] struct {
	children map[string]*trie[V]
	values   []V
}

func (t *trie[V]) insert(keys []string, value V) {
	node := t
	for _, key := range keys {
		if node.children == nil {
			node.children = map[string]*trie[V]{}
		}
		if node.children[key] == nil {
			node.children[key] = &trie[V]{}
		}
		node = node.children[key]
	}
	node.values = append(node.values, value)
}

// matchStems returns the values of the longest phrase that equals the stems of
// tokens[start:end], or end == 0 if there is none.
func (t *trie[V]) matchStems(tokens tokenList, start int) (values []V, end int) {
	return t.matchLongest(start, func(index int) string { return tokens.at(index).stem })
}

// matchTexts is matchStems for the exact word forms.
func (t *trie[V]) matchTexts(tokens tokenList, start int) (values []V, end int) {
	return t.matchLongest(start, func(index int) string { return tokens.at(index).text })
}

func (t *trie[V]) matchLongest(start int, getKey func(index int) string) (values []V, end int) {
	node := t
	for index := start; ; index++ {
		if node = node.children[getKey(index)]; node == nil {
			return values, end
		}
		if len(node.values) > 0 {
			values, end = node.values, index+1
		}
	}
}
