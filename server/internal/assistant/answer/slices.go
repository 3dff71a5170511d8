package answer

import (
	"cmp"
	"slices"
)

func mapSlice[T, R any](items []T, convert func(T) R) []R {
	converted := make([]R, 0, len(items))
	for _, item := range items {
		converted = append(converted, convert(item))
	}
	return converted
}

func filterSlice[T any](items []T, keep func(T) bool) []T {
	return slices.DeleteFunc(slices.Clone(items), func(item T) bool { return !keep(item) })
}

// findInSlice returns the first item that matches, or nil.
func findInSlice[T any](items []T, matches func(T) bool) *T {
	if index := slices.IndexFunc(items, matches); index >= 0 {
		return &items[index]
	}
	return nil
}

// sortDescending returns a sorted copy, since items may belong to a shared cache.
func sortDescending[T any](items []T, getKey func(T) float64) []T {
	return slices.SortedStableFunc(slices.Values(items), func(a, b T) int { return cmp.Compare(getKey(b), getKey(a)) })
}

func takeFirst[T any](items []T, maxCount int) []T { return items[:min(len(items), maxCount)] }

func getLast[T any](items []T) T { return items[len(items)-1] }
