import { zAnswerSource } from '../../../api/generated/schemas';
import { getSourceRoute } from './sourceRoutes';

const SOURCE = {
  label: 'Headline',
  id: 'source-id',
  driver: 'Stocks',
  shockPct: -10,
  years: 5,
  commodityCode: 'CORN',
  url: 'https://example.com/a',
};

test.each([
  ['forecast', 'ForecastDetail', { forecastId: SOURCE.id }],
  ['accuracy', 'TrackRecord', { commodityCode: 'CORN' }],
  [
    'reaction',
    'ReactionLab',
    { commodityCode: 'CORN', driver: 'Stocks', shockPct: -10 },
  ],
  ['seasonal', 'SeasonalAnalysis', { commodityCode: 'CORN', years: 5 }],
  ['briefing', 'BriefingDetail', { briefingId: SOURCE.id }],
  ['key_dates', 'BriefingDetail', { briefingId: SOURCE.id, part: 'dates' }],
  ['news', 'Article', { url: SOURCE.url, title: 'Headline' }],
])('a %s source opens %s', (kind, name, params) => {
  expect(getSourceRoute({ ...SOURCE, kind })).toEqual({ name, params });
});

test('a forecast source without an id opens the latest forecast', () => {
  expect(
    getSourceRoute({ kind: 'forecast', commodityCode: 'CORN' }).params,
  ).toEqual({ commodityCode: 'CORN' });
});

test.each(zAnswerSource.shape.kind.options)(
  'a %s source with only a label has no route',
  kind => {
    expect(getSourceRoute({ kind, label: 'Headline' })).toBeNull();
  },
);
