# Phrases by help topic. The answer package has one text per key.
greeting: hello, hi, hey, good morning, good afternoon, good evening, morning, hallo, buongiorno, ciao, bonjour, guten tag, guten morgen, goedemorgen, hoi, hej, dzien dobry, czesc, hola, buenos dias, buenas tardes
thanks: thanks, thank, cheers, bye, goodbye, great, perfect, got it, understood, appreciated, helpful, merci, danke, ta, grazie, gracias, bedankt, dziekuje, never mind, nevermind, forget it
abilities: can you do, can i ask, you help, capabilities, you able, you answer
quantiles: p10, p90, p25, p75, percentile, quantile, 80 % range
median: p50, median, central path
fan_chart: fan, band, shaded, shading, cone, confidence interval, range
assessment: bullish, bearish, neutral, assessment
driver: driver, contribution, drivers
elasticity: elasticity, half life
error: mape, naive, coverage, track record, average error, backtest
horizon: horizon, far ahead, far out
path_change: path change, 4 week change
revision: revision
reaction: reaction lab, shock, baseline
seasonal: seasonal, seasonality, detrended, index
spread: spread
hedge: hedge, forward contract, futures
volatility: volatility
spot: spot, last price
probability: probability
data_source: come from, data source, your sources, how often, who makes, get your data
markets: which commodities, what commodities, which markets, what markets, which products, you cover, my access
