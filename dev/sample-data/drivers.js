// Columns: name, elasticity, half-life in weeks, headline kind, headline subject.
// Holiday demand has no half-life, so Reaction Lab shows it as unavailable.
const DRIVER_ROWS = {
  WHEAT: [
    ['Export demand', 0.45, 4, 'demand', 'EU wheat exports'],
    ['Energy costs', 0.15, 16, 'cost', 'Fertiliser and drying costs'],
    ['Stocks', -0.8, 6, 'supply', 'EU wheat stocks'],
  ],
  CORN: [
    ['Ukraine exports', -0.4, 3, 'supply', 'Ukrainian corn shipments'],
    ['EU yield', -0.9, 5, 'crop', 'EU corn yield estimate'],
    ['Feed demand', 0.5, 4, 'demand', 'Feed mill corn orders'],
    ['Energy costs', 0.2, 18, 'cost', 'Corn drying costs'],
  ],
  OATS: [
    ['Nordic crop', -0.9, 5, 'crop', 'Nordic oat crop estimate'],
    ['Canadian crop', -0.4, 6, 'crop', 'Canadian oat crop estimate'],
    ['Milling demand', 0.5, 4, 'demand', 'Oat mill purchases'],
  ],
  RICE: [
    ['Planted area', -0.7, 6, 'crop', 'Italian rice area estimate'],
    ['Asian imports', -0.4, 5, 'supply', 'EU rice imports from Asia'],
    ['Thai price', 0.5, 2, 'linked', 'Thai rice quotes'],
  ],
  SOYBEAN_MEAL: [
    ['South American crop', -1.1, 4, 'crop', 'Brazilian soy crop estimate'],
    ['Crush volume', -0.5, 3, 'supply', 'Argentine soy crush'],
    ['Euro exchange rate', -0.9, 1, 'currency', 'Soy importers see euro'],
  ],
  RAPESEED: [
    ['EU crop', -0.8, 5, 'crop', 'EU rapeseed crop estimate'],
    ['Vegetable oil prices', 0.7, 2, 'linked', 'Vegetable oil prices'],
    ['Crude oil', 0.3, 2, 'linked', 'Crude oil and biodiesel prices'],
  ],
  RAPESEED_MEAL: [
    ['Crush volume', -0.6, 3, 'supply', 'EU rapeseed crush'],
    ['Feed demand', 0.5, 4, 'demand', 'Cattle feed orders'],
    ['Protein prices', 0.8, 2, 'linked', 'Protein feed prices'],
  ],
  RAW_MILK: [
    ['Deliveries', -1.1, 6, 'supply', 'EU milk deliveries'],
    ['Butter price', 0.3, 2, 'linked', 'Block butter prices'],
    ['Feed costs', 0.2, 26, 'cost', 'Dairy ration costs'],
  ],
  MOZZARELLA: [
    ['Milk supply', -1, 5, 'supply', 'Milk intake at mozzarella plants'],
    ['Food service demand', 0.6, 3, 'demand', 'Pizza chain cheese orders'],
    ['Export demand', 0.4, 4, 'demand', 'Mozzarella exports to Asia'],
  ],
  GOUDA: [
    ['Milk supply', -0.9, 6, 'supply', 'Dutch milk intake'],
    ['Stocks', -0.5, 4, 'supply', 'Gouda stocks in ripening stores'],
    ['Retail demand', 0.6, 5, 'demand', 'Supermarket gouda orders'],
  ],
  MILK_POWDER: [
    ['Milk supply', -0.9, 5, 'supply', 'Skim milk sent for drying'],
    ['Export demand', 0.6, 3, 'demand', 'Milk powder exports'],
    ['Euro exchange rate', -0.6, 2, 'currency', 'Powder exporters see euro'],
  ],
  CREAM: [
    ['Butter price', 0.9, 1, 'linked', 'Spot butter quotes'],
    ['Milk supply', -1.2, 2, 'supply', 'Spot cream volumes'],
    ['Holiday demand', 0.4, undefined, 'demand', 'Holiday cream orders'],
  ],
  PORK: [
    ['Slaughter numbers', -1.2, 3, 'supply', 'German pig slaughter'],
    ['Export demand', 0.4, 5, 'demand', 'Pork exports to Asia'],
    ['Feed costs', 0.25, 24, 'cost', 'Pig feed costs'],
  ],
  BEEF: [
    ['Slaughter numbers', -0.8, 4, 'supply', 'Young bull slaughter'],
    ['Imports', -0.3, 6, 'supply', 'Beef imports from South America'],
    ['Retail demand', 0.5, 5, 'demand', 'Retail beef sales'],
  ],
  COCOA: [
    ['Port arrivals', -1.1, 2, 'supply', 'Ivorian cocoa port arrivals'],
    ['Grindings', 0.9, 4, 'demand', 'European cocoa grindings'],
    ['Stocks', -0.6, 5, 'supply', 'Certified cocoa stocks'],
  ],
};

export const listDriverParameters = commodityCode =>
  DRIVER_ROWS[commodityCode].map(
    ([name, elasticity, halfLifeWeeks, kind, subject]) => ({
      name,
      elasticity,
      halfLifeWeeks,
      kind,
      subject,
    }),
  );

/** Returns the driver with the largest absolute contribution. */
export const findStrongestDriver = drivers =>
  drivers.reduce((strongest, driver) =>
    Math.abs(driver.contribution) > Math.abs(strongest.contribution)
      ? driver
      : strongest,
  );

const PROPER_NAME_PATTERN = /^(Asian|Canadian|EU|Nordic|South|Thai|Ukraine) /;

/** Returns a driver's name as it is written inside a sentence. */
export const formatDriverPhrase = name => {
  const phrase = PROPER_NAME_PATTERN.test(name) ? name : name.toLowerCase();
  return /(area|crop|price|rate|yield)$/.test(name) ? `the ${phrase}` : phrase;
};
