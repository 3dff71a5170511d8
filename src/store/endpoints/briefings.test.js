import { launchStore } from '../../../dev/testing/launchStore';

test('a section keeps its text when its forecast has unordered bands', async () => {
  const app = await launchStore({
    beforeLaunch: ({ server }) => {
      server.state.forecasts[0].bands[0].p90 = 0.01;
    },
  });

  const { data } = app.getQuery(
    'getBriefing',
    app.server.state.briefings[0].id,
  );

  const [wheatSection, cornSection] = data.sections;
  expect(wheatSection.forecastSummary).toBe('Export tenders lift wheat.');
  expect(wheatSection).not.toHaveProperty('forecast');
  expect(cornSection.forecast.commodityCode).toBe('CORN');
});
