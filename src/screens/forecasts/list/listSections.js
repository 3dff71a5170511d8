import { zCategory } from '../../../api/generated/schemas';

/** Commodity counts below which these controls are hidden. */
export const MIN_COUNT_FOR_ORDERING = 3;
export const MIN_COUNT_FOR_FILTERS = 6;

const compareNames = (first, second) =>
  first.commodity.name.localeCompare(second.commodity.name);

/** Each takes two `{commodity, forecast}` items. Ties keep the server's order. */
const COMPARATORS = {
  category: (first, second) =>
    zCategory.options.indexOf(first.commodity.category) -
    zCategory.options.indexOf(second.commodity.category),
  name: compareNames,
  rise: (first, second) =>
    second.forecast.pathChangePct - first.forecast.pathChangePct,
  fall: (first, second) =>
    first.forecast.pathChangePct - second.forecast.pathChangePct,
  updated: (first, second) =>
    Date.parse(second.forecast.asOf) - Date.parse(first.forecast.asOf),
};

export const SORT_ORDERS = Object.keys(COMPARATORS);

export const resolveSortOrder = storedOrder =>
  SORT_ORDERS.includes(storedOrder) ? storedOrder : 'category';

export const listCategories = items =>
  zCategory.options.filter(category =>
    items.some(({ commodity }) => commodity.category === category),
  );

const matchesSearch = ({ name, category }, searchText) =>
  searchText
    .toLowerCase()
    .split(/\s+/)
    .every(term => `${name} ${category}`.toLowerCase().includes(term));

/** Filters and sorts `items`, and groups them into non-empty sections, favourites first. */
export const createSections = ({
  items,
  favouriteCodes,
  category,
  searchText,
  sortOrder,
}) => {
  const visibleItems = items
    .filter(({ commodity }) => !category || commodity.category === category)
    .filter(({ commodity }) => matchesSearch(commodity, searchText))
    .sort(COMPARATORS[sortOrder]);
  const isFavourite = ({ commodity }) =>
    favouriteCodes.includes(commodity.code);
  return [
    { key: 'favourites', data: visibleItems.filter(isFavourite) },
    { key: 'markets', data: visibleItems.filter(item => !isFavourite(item)) },
  ].filter(({ data }) => data.length > 0);
};
