package main

import (
	"fmt"
	"maps"
	"slices"
	"sync"
)

// counter counts events by description, from many goroutines.
type counter struct {
	mutex  sync.Mutex
	counts map[string]int
}

func newCounter() *counter { return &counter{counts: map[string]int{}} }

func (c *counter) add(description string) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.counts[description]++
}

func (c *counter) print() {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	for _, description := range slices.Sorted(maps.Keys(c.counts)) {
		fmt.Printf("%7d  %s\n", c.counts[description], description)
	}
}
