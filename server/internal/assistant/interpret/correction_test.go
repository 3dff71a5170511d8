package interpret

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestParseQuestion_SelfCorrectionEqualsPlainQuestion(t *testing.T) {
	for plain, corrected := range map[string]string{
		"show the oats forecast":       "show the rice, sorry, the oats forecast",
		"oats price today":             "rice er oats price today",
		"chance corn is above €220":    "chance corn is above €210, no, 220",
		"chance corn is below 190":     "chance corn is above, I mean below 190",
		"corn if stocks fall 10%":      "corn if stocks rise sorry fall 10%",
		"corn if energy rises 15%":     "corn if energy rises ten, no, fifteen percent",
		"compare wheat, corn and oats": "compare wheat, um, corn and oats",
	} {
		assert.Equal(t, parseQuery(plain), parseQuery(corrected), corrected)
	}
}
