import { zCommodityCode, zId } from '../../api/generated/schemas';

const LINK_PATTERN =
  /^sheaf:\/\/(forecasts|briefings)(?:\/([^/?#]+))?\/?(?:[?#].*)?$/;

/** @typedef {{tab: string, screen: string, params?: object}} Destination */

const createForecastDestination = commodityCode =>
  commodityCode
    ? {
        tab: 'ForecastsTab',
        screen: 'ForecastDetail',
        params: { commodityCode },
      }
    : { tab: 'ForecastsTab', screen: 'ForecastList' };

const createBriefingDestination = briefingId =>
  briefingId
    ? { tab: 'BriefingsTab', screen: 'BriefingDetail', params: { briefingId } }
    : { tab: 'BriefingsTab', screen: 'BriefingList' };

const isAbsentOrValid = (schema, value) =>
  schema.optional().safeParse(value).success;

/** @returns {Destination | null} null if `url` is not a valid deep link */
export const parseLink = url => {
  const [, collection, identifier] = LINK_PATTERN.exec(url.toLowerCase()) ?? [];
  const commodityCode = identifier?.toUpperCase();
  if (
    collection === 'forecasts' &&
    isAbsentOrValid(zCommodityCode, commodityCode)
  ) {
    return createForecastDestination(commodityCode);
  }
  if (collection === 'briefings' && isAbsentOrValid(zId, identifier)) {
    return createBriefingDestination(identifier);
  }
  return null;
};

/** @returns {Destination} the item, or the list for several forecasts */
export const getNotificationDestination = ({
  kind,
  briefingId,
  commodityCodes,
}) =>
  kind === 'briefing'
    ? createBriefingDestination(briefingId)
    : createForecastDestination(
        commodityCodes.length === 1 ? commodityCodes[0] : undefined,
      );
