# Unit names by price unit. rewrites.yaml turns "100 kg" into "quintal".
t: t, mt, tonne, ton, metric ton, metric tonne
100kg: quintal, dt
kg: kg, kilo, kilogram, kilogramme
lb: lb, lbs, pound
cwt: cwt, hundredweight
short_ton: short ton
bu: bu, bushel
