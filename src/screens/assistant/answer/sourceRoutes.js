const createCommodityRoute = (name, { commodityCode }) =>
  commodityCode && { name, params: { commodityCode } };

const ROUTE_FACTORIES = {
  forecast: source =>
    source.id
      ? { name: 'ForecastDetail', params: { forecastId: source.id } }
      : createCommodityRoute('ForecastDetail', source),
  accuracy: source => createCommodityRoute('TrackRecord', source),
  reaction: source => createCommodityRoute('ReactionLab', source),
  seasonal: source => createCommodityRoute('SeasonalAnalysis', source),
  briefing: ({ id }) =>
    id && { name: 'BriefingDetail', params: { briefingId: id } },
  news: ({ url, label }) =>
    url && { name: 'Article', params: { url, title: label } },
};

/** Returns the route that shows `source`, or null if it lacks a field that the route needs. */
export const getSourceRoute = source =>
  ROUTE_FACTORIES[source.kind](source) || null;
