# Replacements by the exact phrases that they replace, applied before any other analysis.
what is: whats, wats, wots, what s, wht is
what: wat, wot, wut, wht
where is: wheres
how is: hows
how: hw
why: y is, wy, how come, for what reason, for which reason, how comes, how comes it, how is it that, to what is due, how does it come, where does it come by, whereby
when is: whens
i am: im
i have: ive
do not: dont
does not: doesnt
did not: didnt
have not: havent
can not: cant, cannot
you: u
your: ur
are: r
the: teh, hte
and: adn, n
for: fro, fr
about: abt, re, regarding, concerning
going to: gonna
want to: wanna
give me: gimme
please: pls, plz, plse
thanks: thx, tks, thnx, ty, tnx
versus: vs, v, verses
with: w/
forecast: fc, fcst, fcast, f/c, four cast, for cast, fore cast, 4cast
outlook: out look
price: px, prize, prise
prices: prizes
change: chg, chng
average: avg
previous: prev
history: hist
probability: prob, proba, probs
forward: fwd
next: nxt
high low: hi/lo, hi lo, hilo
'%': percent, per cent, pct, pc, procent, prozent, percents, percentage points
week: wk
weeks: wks, weaks
month: mo, mth, mnth
months: mos, mths, mnths
quarter: qtr
year: yr
years: yrs
2 weeks: fortnight, a fortnight, a couple of weeks, couple of weeks, couple weeks
2 months: a couple of months, couple of months, couple months, 60 days
2 years: a couple of years, couple of years
3 months: 90 days, ninety days, quarter of a year, a quarter of a year, quarter year, trimester
6 months: half a year, half year, a half year, halfyear, half of year, half of a year, one half year, semester, half an year, 1/2 year, 1/2 a year, 180 days, one hundred eighty days, one hundred and eighty days, half yearly
10 years: decade, a decade, one decade
15 years: a decade and a half, decade and a half
18 months: a year and a half
1 month ahead: month ahead, a month ahead, one month ahead, 1 month ahead
1 quarter ahead: quarter ahead, a quarter ahead, one quarter ahead, 1 quarter ahead
1 day ago: yesterday, yday
1 year ago: this time last year, same time last year, same week last year, same period last year, same month last year, a year before, twelve months earlier, same day last year, same point last year
change last 1 year: yoy, y/y, year on year, year over year
change last 1 month: m/m, month on month, month over month
change last 1 week: w/w, week on week, week over week
since 1 january: ytd, year to date, so far this year, this year so far
start of this year: start of the year, beginning of the year, start of year, beginning of year, begin of the year, begin of year, turn of the year, new year day
end of this year: year end, yearend, end of the year, end of year, eoy, rest of the year
end of this month: month end, end of the month, end of month, eom
end of this quarter: quarter end, end of the quarter, end of quarter, end the quarter
25 december: christmas, xmas
april: apr, easter
january: jan
february: feb
march: mar
june: jun
july: jul, midsummer
august: aug
september: sep, sept
october: oct
november: nov
december: dec
in autumn: in the fall, in fall
q1: first quarter, 1st quarter
q2: second quarter, 2nd quarter
q3: third quarter, 3rd quarter
q4: fourth quarter, 4th quarter
h1: first half of the year, first half year, first half
h2: second half of the year, second half year, second half
one hundred: a hundred
one thousand: a thousand
a third: one third
a fifth: one fifth
a tenth: one tenth
by: by about, by around, by roughly, by approximately, by another, by say, by some
falls 50 %: halves, halve, halved, halving, cut in half, half as high, half as much, half as big
rises 100 %: doubles, doubled, doubling, to double, twice as high, twice as expensive, twice as much, x 2, 2 x, twofold, two fold
rises 200 %: triples, tripled
per quintal: per 100 kg, / 100 kg, per 100 kilos, per 100 kilo, per 100 kilograms, per hundred kilos, per hundred kilo, per hundred kg, per hundred kilograms, a hundred kilos, for 100 kg, 100 kg, 100 kilos
asf fever: swine fever, african swine fever, swine flu
dessert: ice cream
stockpile: stock up, stocking up, build stock, build stocks, build inventory, build up stock, build up stocks
main: top 3, top 5, top three, top five, top 2, top two, top 10, top ten
factory: dairy plant, dairy company, cheese factory, cheese plant, meat plant, meat processor, meat factory, cereal factory, cereal plant, dairy farm, pig farm, dairy farmer, pig farmer, poultry farm, dairy cooperative, meat company, meat processing
product: breakfast cereal, breakfast cereals, cereal bars, cereal bar, pig feed, cattle feed, dairy feed, poultry feed, milk chocolate, ready meals, dairy cows, dairy herd, dairy ration, pig ration, pig rations, dairy rations
soymeal and rapemeal: soybean and rapeseed meal, soy and rape meal, soya and rape meal, soy and rapeseed meal, soya and rapeseed meal
rapemeal and soymeal: rapeseed and soybean meal, rape and soy meal, rape and soya meal, rapeseed and soya meal
rapeseed and rapemeal: rapeseed and its meal, rapeseed and the meal, rape seed and meal, rapeseed and meal, canola and its meal, canola seed and meal
next 4 weeks: next for weeks
in 4 weeks: in for weeks
in 2 months: in to months
should: shld, shd, shud
would: wld, wud
tomorrow: tmrw, tmr
today: 2day, tdy, tday
p10: p ten, p 10
p90: p ninety, p 90
p50: p fifty, p 50
p25: p twenty five, p 25
p75: p seventy five, p 75
6 weeks: a month and a half, month and a half
twelve: a dozen, dozen
from abroad: from turkey, in turkey, to turkey
wheat forecast: wht fcst, wht forecast
dairy news: diary news
dairy prices: diary prices
dairy forecast: diary forecast
dairy outlook: diary outlook
buy now or: by now or
buy or: by or
rises: grind higher, grinds higher, grinding higher
falls: grind lower, grinds lower, grinding lower, draw of, comes off, dries up, dry up
what has got: what is got
exports: exportation, exportations
imports: importation, importations
20 years: two decades, 2 decades
next 2 weeks: next fortnight, coming fortnight
because: cos, coz, cuz, bc
before: b 4
what do you: whaddya, what ya
let me: lemme
do not know: dunno
level: lvl
drop: drp
news: actualities, nws
hipro: hi pro 48, hipro 48
rapeseed: 00 rapeseed, double zero rapeseed
young bulls: r 3 young bulls, young bulls r 3
the main: the two or three, the three or four
down since last month: down on the month
up since last month: up on the month
