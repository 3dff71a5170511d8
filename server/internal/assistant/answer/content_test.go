package answer_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"sheaf/server/internal/briefing/briefingtest"
	"sheaf/server/internal/news/newstest"
	"sheaf/server/internal/oapi"
)

func newNewsFixture(t *testing.T) *fixture {
	f := newFixture(t)
	bearish := newstest.NewItem("Drought ends", testTime.AddDate(0, 0, -1), "WHEAT")
	bearish.Assessment, bearish.Rationale = oapi.AssessmentBearish, "Yields recover."
	f.publishNews(newstest.NewItem("Tender announced", testTime, "WHEAT"), bearish, newstest.NewItem("Sowing starts", testTime, "CORN"))
	return f
}

func TestNews_ListsItemsWithLinks(t *testing.T) {
	composed := newNewsFixture(t).askQuestions("wheat news")

	assert.Equal(t, "Your provider rates the latest 2 items on wheat as **1 bullish** and **1 bearish**. The newest:\n"+
		"• **Tender announced** (Test Wire, 30 March). Bullish: Demand draws down stocks.\n"+
		"• **Drought ends** (Test Wire, 29 March). Bearish: Yields recover.", composed.Text)
	assert.Equal(t, "https://news.example.com/Drought%20ends", *composed.Sources[1].URL)
}

func TestNews_FiltersByAssessmentTopicAndDate(t *testing.T) {
	f := newNewsFixture(t)

	for _, question := range []string{"bearish news", "any news about the drought?", "news from yesterday"} {
		if sources := f.askQuestions(question).Sources; assert.Len(t, sources, 1, question) {
			assert.Equal(t, "Drought ends", sources[0].Label)
		}
	}
}

func TestNews_SaysWhenTopicIsAbsent(t *testing.T) {
	assert.Contains(t, newNewsFixture(t).askQuestions("any news about tariffs?").Text, "I found nothing on that topic in the recent news.")
}

func TestBriefing_QuotesNamedSection(t *testing.T) {
	f := newFixture(t)
	publication := f.publishBriefing(briefingtest.NewBriefing(testToday, "WHEAT", "CORN"))

	composed := f.askQuestions("what does the briefing say about corn and oats")

	assert.Equal(t, "The briefing for **week 14** (from 30 March) says:\n"+
		"• **Corn**: CORN is firmer. Stocks are ample. CORN should rise.\n\nIt has no section on oats.", composed.Text)
	assert.Equal(t, &publication.ID, composed.Sources[0].ID)
}

func TestBriefing_SelectsWeek(t *testing.T) {
	f := newFixture(t)
	for ageWeeks := range 3 {
		f.publishBriefing(briefingtest.NewBriefing(testToday.AddWeeks(-ageWeeks), "WHEAT"))
	}

	for question, expected := range map[string]string{
		"this week's briefing": "Briefing · Week 14", "briefing highlights for Friday's meeting": "Briefing · Week 14",
		"last week's briefing": "Briefing · Week 13", "briefing for week 12": "Briefing · Week 12",
	} {
		assert.Equal(t, expected, f.askQuestions(question).Label, question)
	}
}

func TestKeyDates_FiltersByCommodityPeriodAndName(t *testing.T) {
	f := newFixture(t)
	input := briefingtest.NewBriefing(testToday, "WHEAT", "CORN")
	input.Dates = &oapi.KeyDateInputs{{Date: testToday.AddDays(10), Label: "WASDE"}}
	f.publishBriefing(input)

	for question, expected := range map[string]string{
		"wheat key dates":            "Coming up for wheat:\n• **Fri 3 April**: WHEAT report\n• **Thu 9 April**: WASDE",
		"when is the next WASDE?":    "I found 1 matching date in the briefings:\n• **Thu 9 April**: WASDE",
		"key dates for oats in June": "Nothing is listed for June 2026. These are coming up for oats:\n• **Thu 9 April**: WASDE",
		"corn key dates this week":   "Coming up for corn, 30 March to 5 April:\n• **Fri 3 April**: CORN report",
	} {
		assert.Equal(t, expected, f.askQuestions(question).Text)
	}
}
