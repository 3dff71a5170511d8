package answer

import (
	"context"
	"slices"
)

func (c *composer) composeUnsupported(context.Context) error {
	if c.result.IsCommand {
		c.addSentence("I only answer questions, so I can’t set an alert or change anything for you. You can set a budget price on each market’s forecast screen.")
		c.suggestStarters()
		return nil
	}
	if c.result.UncoveredName != "" {
		c.addSentence("Your provider doesn’t cover %s, so I have no figures for that.", c.result.UncoveredName)
		if len(c.entitled) > 0 {
			c.askQuestion("Would one of your markets help instead?", mapSlice(c.entitled, subject.getName)...)
		}
		return nil
	}
	var options []string
	for _, intent := range c.result.Candidates {
		if question, exists := questionsByIntent[intent]; exists && !slices.Contains(options, question) {
			options = append(options, question)
		}
	}
	if len(options) > 0 {
		c.askQuestion("I’m not sure that I understood. Do you mean one of these, or could you put it another way?", options...)
		return nil
	}
	c.addSentence("I didn’t understand that as a question about your markets. %s", abilitiesText)
	c.suggestStarters()
	return nil
}
