# Group names by their members: categories or commodity codes, separated by spaces.
grains: grains, cereals, grain complex, feed grains
oilseeds: oilseeds, oil seeds, oilseed complex
dairy: dairy, dairy products, milk products, dairy complex, diary products, diary markets, diary complex
meat: meat, livestock, red meat, animal proteins
softs: softs, soft commodities
MOZZARELLA GOUDA: cheese
SOYBEAN_MEAL RAPESEED_MEAL: meals, protein meals, oilmeals, oil meals, oilseed meals, feed proteins
