# Driver topics. A phrase matches a published driver whose name has a phrase of the same topic.
energy: energy, energy costs, energy prices, energy bill, gas, gas prices, gas costs, natural gas, nat gas, natgas, ttf, electricity, electricity prices, power prices, power costs, fuel, fuel costs, fuel prices, diesel, petrol, oil, oil prices, crude, crude oil, brent, brent crude, wti
export: exports, export demand, export sales, export volumes, export orders, export business, export pace, foreign demand, overseas demand, overseas sales, overseas buying, international demand, demand from abroad, demand for exports, chinese demand, chinese buying
stocks: stocks, stock levels, ending stocks, inventory, inventory levels, carryout, carry out, carryover, stockpiles, reserves, storage levels
euro: euro, eur, euro exchange rate, euro rate, exchange rate, eurusd, eur/usd, eur usd, euro dollar, euro/dollar, fx, forex, currency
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
