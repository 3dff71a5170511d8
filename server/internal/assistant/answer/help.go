package answer

import (
	"context"

	"sheaf/server/internal/assistant/interpret"
)

const abilitiesText = "I can show forecasts, prices and their history, explain drivers, compare and rank your markets, " +
	"and give the chance of a price level. I also know what changed, how accurate past forecasts were, " +
	"and the latest news, briefing and key dates."

// helpTexts has the answer for each help topic that does not depend on the user.
var helpTexts = map[string]string{
	"abilities": abilitiesText + " Every figure comes from your provider’s data.",
	"greeting":  "Hello. " + abilitiesText,
	"thanks":    "You’re welcome. Ask whenever you need another figure.",
	"quantiles": "**P10** is the price that the market has a 10% chance of being below on a date, and **P90** the one it has a 90% chance of being below. " +
		"So the price should end between them 8 times in 10, and between **P25** and **P75** 5 times in 10.",
	"median": "The **median**, or P50, is the middle of the forecast: the price is as likely to end above it as below it. " +
		"The median path joins those values week by week.",
	"fan_chart": "A **fan chart** shows past prices, then the median forecast with two shaded bands. " +
		"The price should end inside the darker band (P25–P75) 5 times in 10, and inside the lighter one (P10–P90) 8 times in 10. " +
		"The wider the fan, the more uncertain the forecast.",
	"assessment": "**Bullish** points to higher prices, **bearish** to lower prices, and **neutral** to no clear effect. " +
		"For a buyer, bullish news means that costs may rise.",
	"driver": "A **driver** is a factor behind a forecast, such as stocks or export demand. " +
		"Its **contribution** runs from −1 to +1: the sign shows whether it pushes the price down or up, and the size how strongly.",
	"elasticity": "The **elasticity** says by how many percent the price moves in the end when a driver moves by 1%. " +
		"The **half-life** is the number of weeks until half of that effect has arrived.",
	"error": "The **track record** compares past forecasts with the prices that followed. " +
		"The **average error** (MAPE) is the mean gap between the median and the actual price, in percent, and is shown beside the error of assuming no change. " +
		"**Coverage** counts how often the price ended inside each band.",
	"horizon":     "The **horizon** is how far a forecast looks ahead, in weeks from the date of the forecast. The longer it is, the wider the range.",
	"path_change": "The **path change** is the difference between the last price and the median forecast in 4 weeks, in percent. It is the figure beside each market in the forecast list.",
	"revision":    "A **revision** is the change from the previous forecast to the latest one. Both are compared for the same future date.",
	"reaction": "The **Reaction Lab** shows how a forecast shifts if one driver changes by up to 50%. " +
		"That change is the **shock**, and the unchanged forecast is the **baseline**.",
	"seasonal": "**Seasonality** is the pattern that a price tends to repeat each year. " +
		"Seasonal Analysis averages 3 to 15 past years, each as an index on which the December before is 100, and removes the trend to find the usual low and high.",
	"spread":      "A **spread** is the difference between two prices in the same unit. It widens when they move apart and narrows when they move together.",
	"hedge":       "To **hedge** is to fix a price ahead of time, for example with a forward contract or futures. It protects against a bad move and gives up the gain from a good one.",
	"volatility":  "**Volatility** is how strongly a price swings. The more volatile a market, the wider the bands of its forecast.",
	"spot":        "A **spot price** is the price for prompt delivery. The **last price** here is the latest one that your provider published, not a live quote.",
	"probability": "A **probability** here is the chance that the price is above or below a level on one date. It is read from the forecast’s bands and rounded to 5%.",
	"data_source": "All prices, forecasts, news and briefings are published by your provider. I only read them, and each answer links to its source and names its date.",
}

func (c *composer) composeHelp(context.Context) error {
	text, isKnown := helpTexts[c.result.HelpTopic]
	switch {
	case isKnown:
		c.addSentence("%s", text)
	case c.result.HelpTopic == "markets" && len(c.entitled) > 0:
		c.addSentence("Your access includes %s. Your provider can add other markets.", joinNames(c.entitled))
	case c.result.HelpTopic == interpret.HelpTopicUnknownTerm:
		c.addSentence("I don’t have an explanation of that term. I can explain the ones in this app, such as P10, median, driver or bullish.")
	default:
		c.addSentence("%s", helpTexts["abilities"])
	}
	c.suggestStarters()
	return nil
}
