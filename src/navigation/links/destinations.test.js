import { getNotificationDestination, parseLink } from './destinations';

const BRIEFING_ID = '3f2b8c1e-5d4a-4b6f-9a7c-1e2d3c4b5a69';

test.each([
  ['sheaf://forecasts/WHEAT', 'ForecastDetail', { commodityCode: 'WHEAT' }],
  [
    'Sheaf://forecasts/raw_milk/?source=mail',
    'ForecastDetail',
    { commodityCode: 'RAW_MILK' },
  ],
  ['sheaf://forecasts', 'ForecastList', undefined],
  [
    `sheaf://briefings/${BRIEFING_ID.toUpperCase()}`,
    'BriefingDetail',
    { briefingId: BRIEFING_ID },
  ],
  ['sheaf://briefings/', 'BriefingList', undefined],
])('%s opens %s', (url, expectedScreen, expectedParams) => {
  const { screen, params } = parseLink(url);
  expect([screen, params]).toEqual([expectedScreen, expectedParams]);
});

test.each([
  'https://forecasts/WHEAT',
  'sheaf://news',
  'sheaf://forecasts/WHEAT/extra',
  'sheaf://forecasts/%E0%A4%A',
  'sheaf://briefings/3f2b8c1e',
  'sheaf://briefings/..%2Fme',
])('%s is invalid', url => {
  expect(parseLink(url)).toBeNull();
});

test('a briefing notification has the destination of its link', () => {
  expect(
    getNotificationDestination({ kind: 'briefing', briefingId: BRIEFING_ID }),
  ).toEqual(parseLink(`sheaf://briefings/${BRIEFING_ID}`));
});
