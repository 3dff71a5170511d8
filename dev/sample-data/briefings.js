import { addDays, addWeeks, countDays, getWeekStart } from '../dates.js';
import { SAMPLE_COMMODITIES } from './commodities.js';
import { findStrongestDriver, formatDriverPhrase } from './drivers.js';

const MAX_STEADY_CHANGE_PCT = 0.3;
const UNIT_LABELS = { t: 't', kg: 'kg', '100kg': '100 kg' };
const GENERAL_EVENTS = [
  'Supply and demand report',
  'Central bank rate decision',
  'Food price index',
  'Monthly trade statistics',
];
const CATEGORY_EVENTS = {
  grains: { weekday: 2, label: 'Weekly grain export figures' },
  oilseeds: { weekday: 5, label: 'Oilseed crush statistics' },
  dairy: { weekday: 3, label: 'Dairy price quotations' },
  meat: { weekday: 4, label: 'Weekly slaughter figures' },
  softs: { weekday: 1, label: 'Cocoa port arrivals count' },
};

const formatDate = date =>
  new Date(date).toLocaleDateString('en-GB', {
    day: 'numeric',
    month: 'long',
    timeZone: 'UTC',
  });

const formatPrice = (value, { priceDecimals }) =>
  value.toLocaleString('en-GB', { minimumFractionDigits: priceDecimals });

const formatPriceWithUnit = (value, commodity) =>
  `${formatPrice(value, commodity)} ${commodity.currency}/${UNIT_LABELS[commodity.unit]}`;

const composeForecastSummary = (commodity, { path, lastPrice }) => {
  const { date, p50 } = path[3];
  const verb = ['ease to', 'hold at', 'rise to'][
    Math.sign(p50 - lastPrice) + 1
  ];
  return `We expect the price to ${verb} ${formatPriceWithUnit(p50, commodity)} by ${formatDate(date)}.`;
};

/** The briefing list shows these sentences, so `variantIndex` varies their wording. */
const composeLeadSentence = (commodity, { path, lastPrice }, variantIndex) => {
  const name = commodity.name.toLowerCase();
  const changePct = (path[3].p50 / lastPrice - 1) * 100;
  if (Math.abs(changePct) < MAX_STEADY_CHANGE_PCT) {
    return `The ${name} market looks steady.`;
  }
  const amount = `${Math.abs(changePct).toFixed(1)}%`;
  const [adjective, verb, noun] =
    changePct > 0 ? ['higher', 'firm', 'gain'] : ['lower', 'ease', 'decline'];
  const sentences = [
    `We see ${name} ${amount} ${adjective} in four weeks.`,
    `${commodity.name} should ${verb} by ${amount} over the coming month.`,
    `The four-week outlook for ${name} is a ${noun} of ${amount}.`,
  ];
  return sentences[variantIndex % sentences.length];
};

const composeDriverSentence = ({ drivers }) => {
  const { name, direction } = findStrongestDriver(drivers);
  const effect = direction === 'up' ? 'draw support' : 'are under pressure';
  return `Prices ${effect} from ${formatDriverPhrase(name)}.`;
};

const composeRangeSentence = (commodity, { bands }) => {
  const { date, p10, p90 } = bands[11];
  return `Our 80% range for ${formatDate(date)} is ${formatPrice(p10, commodity)} to ${formatPrice(p90, commodity)}.`;
};

const composeOverview = (commodity, forecast, news, variantIndex) => {
  const lastPrice = formatPriceWithUnit(forecast.lastPrice, commodity);
  const headlines = news
    .filter(item => item.commodityCodes.includes(commodity.code))
    .map(item => `- [${item.headline}](${item.url}). ${item.rationale}`);
  return [
    `${composeLeadSentence(commodity, forecast, variantIndex)} ${composeDriverSentence(forecast)} The last price was **${lastPrice}** on ${formatDate(forecast.lastPriceDate)}. ${composeRangeSentence(commodity, forecast)}`,
    ...headlines,
  ].join('\n\n');
};

// A general overview reaches every reader, so it names no commodity.
const GENERAL_OVERVIEWS = [
  'Buyers stayed **close to the spot market** ahead of next week’s supply and demand report. Forward cover is shorter than usual, so a surprise could move prices quickly.',
  'Currencies set the tone before the **rate decision**.\n\n| Background | This week |\n| --- | --- |\n| Ocean freight | Steady |\n| Road haulage | Tight |\n| Financing costs | Unchanged |',
  'Trade was **orderly**, and each market followed its own supply picture. Two things to watch:\n\n- how far processors extend their cover\n- next week’s food price index',
  'Contract talks for the next quarter are under way, and **bids and offers remain far apart**. Next week’s trade statistics will show which side has the better argument.',
];

/** Generates the BriefingInput of the week in which the forecasts were published. */
export const generateBriefing = (forecasts, publishedNews) => {
  const weekStart = getWeekStart(forecasts[0].asOf.slice(0, 10));
  const weekIndex = countDays('2000-01-03', weekStart) / 7;
  const variantIndex = weekIndex % GENERAL_EVENTS.length;
  const createKeyDate = ({ weekday, label }) => ({
    date: addDays(addWeeks(weekStart, 1), weekday - 1),
    label,
  });
  return {
    weekStart,
    overview: GENERAL_OVERVIEWS[variantIndex],
    dates: [createKeyDate({ weekday: 5, label: GENERAL_EVENTS[variantIndex] })],
    newsIds: publishedNews.map(({ id }) => id),
    sections: forecasts.map((forecast, index) => {
      const commodity = SAMPLE_COMMODITIES.find(
        ({ code }) => code === forecast.commodityCode,
      );
      return {
        commodityCode: commodity.code,
        overview: composeOverview(
          commodity,
          forecast,
          publishedNews,
          weekIndex + index,
        ),
        forecastSummary: composeForecastSummary(commodity, forecast),
        dates: [createKeyDate(CATEGORY_EVENTS[commodity.category])],
      };
    }),
  };
};
