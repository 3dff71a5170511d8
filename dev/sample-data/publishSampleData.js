import { formatIsoDate, getWeekStart } from '../dates.js';
import { TEST_LOGINS } from '../testLogins.js';
import { generateBriefing } from './briefings.js';
import { createCommodityInput } from './commodities.js';

const BRIEFING_COUNT = 12;

const publishUsers = async callProvider => {
  const { items } = await callProvider('GET', '/users');
  const missingLogins = Object.values(TEST_LOGINS).filter(
    login => !items.some(user => user.email === login.email),
  );
  await Promise.all(
    missingLogins.map(login => callProvider('POST', '/users', login)),
  );
};

const publishSeries = async (callProvider, { commodity, prices }) => {
  const { code, unit, currency } = commodity;
  await callProvider(
    'PUT',
    `/commodities/${code}`,
    createCommodityInput(commodity),
  );
  const { items } = await callProvider('GET', `/commodities/${code}/prices`);
  const lastStoredDate = items.at(-1)?.date ?? '';
  const newPrices = prices.filter(({ date }) => date > lastStoredDate);
  if (newPrices.length > 0) {
    await callProvider('POST', `/commodities/${code}/prices`, {
      unit,
      currency,
      prices: newPrices,
    });
  }
};

const publishForecasts = async (callProvider, weeks) => {
  const { items } = await callProvider('GET', '/forecasts');
  const lastStoredDate = items.length > 0 ? formatIsoDate(items[0].asOf) : '';
  const forecasts = weeks
    .filter(({ date }) => date > lastStoredDate)
    .flatMap(week => week.forecasts);
  if (forecasts.length > 0) {
    await callProvider('POST', '/forecasts', { forecasts });
  }
};

const publishBriefings = async (callProvider, weeks) => {
  const { items } = await callProvider('GET', '/briefings');
  const storedWeekStarts = items.map(({ weekStart }) => weekStart);
  for (const { date, forecasts, news } of weeks.slice(-BRIEFING_COUNT)) {
    if (!storedWeekStarts.includes(getWeekStart(date))) {
      const publishedNews = await callProvider('POST', '/news', {
        items: news,
      });
      await callProvider(
        'POST',
        '/briefings',
        generateBriefing(forecasts, publishedNews.items),
      );
    }
  }
};

/** Publishes the test logins and the part of the sample data that the server lacks. */
export const publishSampleData = async (callProvider, { series, weeks }) => {
  await publishUsers(callProvider);
  for (const commoditySeries of series) {
    await publishSeries(callProvider, commoditySeries);
  }
  await publishForecasts(callProvider, weeks);
  await publishBriefings(callProvider, weeks);
};
