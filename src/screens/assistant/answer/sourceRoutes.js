const createCommodityRoute = (name, { commodityCode }, otherParams) =>
  commodityCode && { name, params: { commodityCode, ...otherParams } };

const ROUTE_FACTORIES = {
  forecast: source =>
    source.id
      ? { name: 'ForecastDetail', params: { forecastId: source.id } }
      : createCommodityRoute('ForecastDetail', source),
  accuracy: source => createCommodityRoute('TrackRecord', source),
  reaction: source =>
    createCommodityRoute('ReactionLab', source, {
      driver: source.driver,
      shockPct: source.shockPct,
    }),
  seasonal: source =>
    createCommodityRoute('SeasonalAnalysis', source, { years: source.years }),
  briefing: ({ id }) =>
    id && { name: 'BriefingDetail', params: { briefingId: id } },
  key_dates: ({ id }) =>
    id && { name: 'BriefingDetail', params: { briefingId: id, part: 'dates' } },
  news: ({ url, label }) =>
    url && { name: 'Article', params: { url, title: label } },
};

/** Returns the route that shows `source`, or null if it lacks a field that the route needs. */
export const getSourceRoute = source =>
  ROUTE_FACTORIES[source.kind](source) || null;
