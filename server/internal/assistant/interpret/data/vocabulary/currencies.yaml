# Currency names by ISO 4217 code.
EUR: €, eur, euro
USD: $, usd, dollar, us dollar, us $, bucks
GBP: £, gbp, pound, pounds sterling, sterling, quid
CHF: chf, franc, swiss franc
PLN: pln, zloty, zł, zl, złoty, zlotych
CAD: cad, canadian dollar
DKK: dkk, krone, kroner
SEK: sek, krona, kronor
JPY: jpy, yen
NOK: nok
CZK: czk, koruna
HUF: huf, forint
RON: ron, lei
UAH: uah, hryvnia
AUD: aud, australian dollar
NZD: nzd, new zealand dollar
BRL: brl, reais
CNY: cny, rmb, yuan
INR: inr, rupee
