import { generateForecast } from './forecasts';
import { generateSampleData } from './generateSampleData';

const generateAt = timestamp =>
  generateSampleData({
    now: Date.parse(timestamp),
    articleBaseUrl: 'http://127.0.0.1',
  });

const { series, weeks } = generateAt('2027-01-09T12:00:00Z');

test('ends with the forecast of the last Friday', () => {
  expect(weeks).toHaveLength(80);
  expect(weeks.at(-1).date).toBe('2027-01-08');
});

test('keeps earlier weeks unchanged on a later start', () => {
  const laterWeeks = generateAt('2027-01-16T12:00:00Z').weeks;

  expect(laterWeeks.slice(0, -1)).toEqual(weeks.slice(1));
});

test('uses no price from the forecast date or later', () => {
  const { commodity, prices } = series[0];
  const { date, forecasts } = weeks[0];
  const earlierPrices = prices.filter(price => price.date < date);

  expect(generateForecast(commodity, earlierPrices, date)).toEqual(
    forecasts[0],
  );
});

test('repeats no headline within the published twelve weeks', () => {
  const headlines = weeks
    .slice(-12)
    .flatMap(week => week.news.map(item => item.headline));

  expect(new Set(headlines).size).toBe(150);
});
