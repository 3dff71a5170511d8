# Currency names by ISO 4217 code.
EUR: €, eur, euro
USD: $, usd, dollar, us dollar, us $, bucks
GBP: £, gbp, pound, pounds sterling, sterling, quid
CHF: chf, franc, swiss franc
PLN: pln, zloty
CAD: cad, canadian dollar
DKK: dkk
SEK: sek
JPY: jpy, yen
