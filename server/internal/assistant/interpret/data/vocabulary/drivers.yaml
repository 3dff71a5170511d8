# Driver topics. A phrase matches a published driver whose name has a phrase of the same topic.
energy: energy, energy costs, energy prices, energy bill, gas, gas prices, gas costs, natural gas, nat gas, natgas, ttf, electricity, electricity prices, power prices, power costs, fuel, fuel costs, fuel prices, diesel, petrol, oil, oil prices, crude, crude oil, brent, brent crude, wti, power bills, gas bills, electricity bills, electricity costs, heating costs, drying costs, utilities, lng, cost of energy, price of energy, price of gas, price of oil
export: exports, export demand, export sales, export volumes, export orders, export business, export pace, foreign demand, overseas demand, overseas sales, overseas buying, international demand, demand from abroad, demand for exports, chinese demand, chinese buying, shipments abroad, foreign buying, foreign sales, sales abroad, world demand, global demand, export interest, export appetite, export programme, third country demand, external demand
stocks: stocks, stock levels, ending stocks, inventory, inventory levels, carryout, carry out, carryover, stockpiles, reserves, storage levels, in storage, warehouse stocks, closing stocks, end stocks, stocks to use, stock position, carry over
euro: euro, eur, euro exchange rate, euro rate, exchange rate, eurusd, eur/usd, eur usd, euro dollar, euro/dollar, fx, forex, currency, single currency, common currency, value of the euro, course of euro, euro course
dollar: dollar, usd, sterling
crop: crop, crop size, yield, harvest size, production, output, the harvest
area: planted area, acreage, plantings, sowings
feed: feed costs, feed prices, feed demand
import: imports
slaughter: slaughter, slaughter numbers, slaughterings, kill numbers
crush: crush, crush volume, crush margins
milk_supply: milk supply, milk deliveries, milk production, milk output, milk collection, deliveries
freight: freight, freight rates, freight costs, shipping costs, transport costs
fertilizer: fertiliser, fertilizer, fertiliser costs, fertilizer costs
labor: wages, labour costs, labor costs
interest: interest rates
supply: supply
demand: demand, consumption
