import { addDays, countDays } from '../dates.js';
import { listDriverParameters } from './drivers.js';
import { NEUTRAL_RATIONALES, NEWS_PHRASES } from './newsPhrases.js';
import { getInteger } from './random.js';

const SOURCES = ['Sample Wire', 'Sample Journal', 'Example Trade Daily'];
const NEUTRAL_CONTRIBUTION_LIMIT = 0.1;
// Each commodity has no news in one week of this many.
const QUIET_WEEK_INTERVAL = 6;
const MINUTE_MS = 60 * 1000;

const selectCyclically = (items, index) => items[index % items.length];

const assessDriver = ({ contribution }, elasticity) => {
  if (Math.abs(contribution) < NEUTRAL_CONTRIBUTION_LIMIT) {
    return { assessment: 'neutral', movement: 'steady' };
  }
  return {
    assessment: contribution > 0 ? 'bullish' : 'bearish',
    movement: contribution * elasticity > 0 ? 'rises' : 'falls',
  };
};

const generateNewsItem = (forecast, sequenceNumber, articleBaseUrl) => {
  const { commodityCode, drivers } = forecast;
  const asOfDate = forecast.asOf.slice(0, 10);
  const slug = `${commodityCode.toLowerCase()}-${asOfDate}`;
  const { kind, subject, elasticity } = selectCyclically(
    listDriverParameters(commodityCode),
    sequenceNumber,
  );
  const { assessment, movement } = assessDriver(
    selectCyclically(drivers, sequenceNumber),
    elasticity,
  );
  const { predicates, rationales } = NEWS_PHRASES[kind];
  const predicate = selectCyclically(
    predicates[movement],
    Math.floor(sequenceNumber / drivers.length),
  );
  const publicationDate = addDays(asOfDate, -getInteger(`${slug}:day`, 0, 4));
  const minuteOfDay = getInteger(
    `${slug}:minute`,
    5 * 60,
    (publicationDate === asOfDate ? 7 : 17) * 60,
  );
  return {
    headline: `${subject} ${predicate.replace('#', getInteger(slug, 2, 7))}`,
    source: selectCyclically(SOURCES, getInteger(`${slug}:source`, 0, 99)),
    publishedAt: new Date(
      Date.parse(publicationDate) + minuteOfDay * MINUTE_MS,
    ).toISOString(),
    url: `${articleBaseUrl}/articles/${slug}`,
    commodityCodes: [commodityCode],
    assessment,
    rationale: selectCyclically(
      rationales[movement] ?? NEUTRAL_RATIONALES,
      sequenceNumber,
    ),
  };
};

/** Generates one week's news. Each item agrees with one driver of that week's forecast. */
export const generateNews = (forecasts, articleBaseUrl) =>
  forecasts.flatMap((forecast, commodityIndex) => {
    const weekNumber = Math.floor(countDays('2000-01-01', forecast.asOf) / 7);
    const sequenceNumber = weekNumber + commodityIndex;
    return sequenceNumber % QUIET_WEEK_INTERVAL === 0
      ? []
      : [generateNewsItem(forecast, sequenceNumber, articleBaseUrl)];
  });
