package analysis

import (
	"sort"

	"sheaf/server/internal/calendar"
)

// MaxPriceAgeDays is how long an observation is carried forward into a gap.
const MaxPriceAgeDays = 31

// Observation is the price that was recorded on a date.
type Observation struct {
	Date  calendar.Date
	Value float64
}

// Series holds observations in ascending order of their distinct dates.
type Series []Observation

// SelectRange returns the observations dated from..to, both included. The
// result shares memory with the series.
func (s Series) SelectRange(from, to calendar.Date) Series {
	upToEnd := s[:s.countUpTo(to)]
	return upToEnd[upToEnd.countUpTo(from.AddDays(-1)):]
}

// FindLatest returns the latest observation on or before date, of any age.
func (s Series) FindLatest(date calendar.Date) (Observation, bool) {
	count := s.countUpTo(date)
	if count == 0 {
		return Observation{}, false
	}
	return s[count-1], true
}

// FindNext returns the earliest observation after date.
func (s Series) FindNext(date calendar.Date) (Observation, bool) {
	count := s.countUpTo(date)
	if count == len(s) {
		return Observation{}, false
	}
	return s[count], true
}

// FindPriceOn returns the latest observation on or before date that is at most
// MaxPriceAgeDays old. There is none after the last observation of the series.
func (s Series) FindPriceOn(date calendar.Date) (Observation, bool) {
	latest, found := s.FindLatest(date)
	if !found || date.DaysSince(latest.Date) > MaxPriceAgeDays || date.After(s[len(s)-1].Date) {
		return Observation{}, false
	}
	return latest, true
}

// SampleWeekly returns the last observation of each ISO week that has one.
func (s Series) SampleWeekly() Series {
	var weekly Series
	for index, observation := range s {
		if index == len(s)-1 || s[index+1].Date.WeekStart() != observation.Date.WeekStart() {
			weekly = append(weekly, observation)
		}
	}
	return weekly
}

// IsOutlier reports whether price is more than double or less than half of reference.
func IsOutlier(reference, price float64) bool {
	return price > 2*reference || price < reference/2
}

func (s Series) countUpTo(date calendar.Date) int {
	return sort.Search(len(s), func(index int) bool { return s[index].Date.After(date) })
}

// findMeanPrice returns the mean of the observations dated from..to.
func (s Series) findMeanPrice(from, to calendar.Date) (float64, bool) {
	selected := s.SelectRange(from, to)
	if len(selected) == 0 {
		return 0, false
	}
	sum := 0.0
	for _, observation := range selected {
		sum += observation.Value
	}
	return sum / float64(len(selected)), true
}
