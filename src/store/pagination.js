/** The `infiniteQueryOptions` of a list that has a `nextCursor`. */
export const CURSOR_PAGINATION = {
  initialPageParam: null,
  getNextPageParam: page => page.nextCursor,
};

/** Returns infinite query data with `transformItems` applied to each page. */
export const mapPageItems = (data, transformItems) => ({
  ...data,
  pages: data.pages.map(page => ({
    ...page,
    items: transformItems(page.items),
  })),
});

/** Returns the items of all pages. An item that moved between pages appears once. */
export const flattenPages = ({ pages }) => [
  ...new Map(
    pages.flatMap(page => page.items).map(item => [item.id, item]),
  ).values(),
];
