package market

import (
	lru "github.com/hashicorp/golang-lru/v2"
)

// contentVersion identifies one state of one commodity with its prices and
// forecasts. Every write replaces it in the database.
type contentVersion string

// cache is a bounded LRU cache. Unless a value is immutable, its key contains a
// version that was current when the request arrived, so a write by any server
// process makes the outdated entries unreachable.
type cache[Key comparable, Value any] struct {
	*lru.Cache[Key, Value]
}

func newCache[Key comparable, Value any](size int) cache[Key, Value] {
	entries, err := lru.New[Key, Value](size)
	if err != nil {
		panic(err) // size is not positive.
	}
	return cache[Key, Value]{entries}
}

func (c cache[Key, Value]) getOrLoad(key Key, load func() (Value, error)) (Value, error) {
	if value, found := c.Get(key); found {
		return value, nil
	}
	value, err := load()
	if err == nil {
		c.Add(key, value)
	}
	return value, err
}
