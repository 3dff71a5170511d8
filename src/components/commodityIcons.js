const ICONS_BY_CODE = {
  WHEAT: 'barley',
  CORN: 'corn',
  OATS: 'grass',
  RICE: 'rice',
  SOYBEAN_MEAL: 'sprout',
  RAPESEED: 'flower',
  RAPESEED_MEAL: 'grain',
  RAW_MILK: 'cow',
  MOZZARELLA: 'pizza',
  GOUDA: 'cheese',
  MILK_POWDER: 'sack',
  CREAM: 'cup',
  PORK: 'pig',
  BEEF: 'food-steak',
  COCOA: 'seed',
};

const ICONS_BY_CATEGORY = {
  grains: 'barley',
  oilseeds: 'sprout',
  dairy: 'cow',
  meat: 'food-steak',
  softs: 'seed',
};

/** A commodity that the provider adds later gets the icon of its category. */
export const getCommodityIconName = ({ code, category }) =>
  ICONS_BY_CODE[code] ?? ICONS_BY_CATEGORY[category] ?? 'chart-line';
