import { addDays, formatIsoDate } from '../dates.js';
import { SAMPLE_COMMODITIES } from './commodities.js';
import { generateForecast, listForecastDates } from './forecasts.js';
import { generateNews } from './news.js';
import { generatePrices } from './prices.js';

/** Generates all sample data up to `now`. The same date always gives the same values. */
export const generateSampleData = ({ now, articleBaseUrl }) => {
  const yesterday = addDays(formatIsoDate(now), -1);
  const series = SAMPLE_COMMODITIES.map(commodity => ({
    commodity,
    prices: generatePrices(commodity, yesterday),
  }));
  const weeks = listForecastDates(now).map(date => {
    const forecasts = series.map(({ commodity, prices }) =>
      generateForecast(commodity, prices, date),
    );
    return { date, forecasts, news: generateNews(forecasts, articleBaseUrl) };
  });
  return { series, weeks };
};
