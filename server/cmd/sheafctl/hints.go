package main

import "regexp"

// hintRules add the next step to errors whose source, such as the server, does
// not know sheafctl's commands.
var hintRules = []struct {
	messagePattern *regexp.Regexp
	hint           string
}{
	{
		regexp.MustCompile(`differs from the (?:unit|currency) of`),
		`prices are never converted; convert them in the file, or change the commodity with "sheafctl commodities set CODE --unit UNIT --currency CURRENCY"`,
	},
	{
		regexp.MustCompile(`while \w+ has prices or forecasts`),
		`convert your files to the current unit and currency, or add a second commodity with "sheafctl commodities set NEW_CODE"`,
	},
	{regexp.MustCompile(`: 0 is not greater than 0`), `if 0 stands for "no price" in a price history, pass --missing-value with the value as written`},
	{regexp.MustCompile(`is not a commodity(?:$|\n| code)|commodity \S+ not found`), `"sheafctl commodities list" shows the codes`},
	{regexp.MustCompile(`^code ".*" not found`), "a commodity code has only the letters A to Z, digits and underscores, such as FEED_BARLEY"},
	{regexp.MustCompile(`currency: .*regular expression`), "a currency is a code of three letters, such as EUR"},
	{regexp.MustCompile(`^forecast not found`), `"sheafctl forecasts list" shows the ids`},
	{regexp.MustCompile(`^no briefing is published`), `"sheafctl briefings list" shows the published weeks`},
	{regexp.MustCompile(`no published news item`), `"sheafctl news list" shows the published URLs`},
	{regexp.MustCompile(`^no user has`), `"sheafctl users list" shows the users`},
	{regexp.MustCompile(`user with the email .* already exists`), `"sheafctl users grant" and "sheafctl users revoke" change a user's entitlements`},
	{regexp.MustCompile(`^accepts \d+ arg\(s\), received [2-9]`), "put quotation marks around a file name or a value that contains spaces"},
	{regexp.MustCompile(`^(?:unknown (?:command|flag|shorthand flag)|required flag)`), "--help shows the commands, flags and examples"},
}

func findHints(message string) []string {
	var hints []string
	for _, rule := range hintRules {
		if rule.messagePattern.MatchString(message) {
			hints = append(hints, rule.hint)
		}
	}
	return hints
}
