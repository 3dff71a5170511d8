import { screen } from '@testing-library/react-native';

import { createFakeLinking } from '../../dev/fakes/linking';
import { createId } from '../../dev/stub-server/fixtures/ids';
import { flushAsyncWork } from '../../dev/testing/flushAsyncWork';
import { pressButton } from '../../dev/testing/interactions';
import { renderApp } from '../../dev/testing/renderApp';
import { freezeClock } from '../forecasts/forecastSteps';
import { launchOnBriefing, launchOnTab } from './briefingSteps';

const WEEK_53_ID = createId('briefing', 1);
const WEEK_53_URL = `sheaf://briefings/${WEEK_53_ID}`;

const getTitle = () => screen.getAllByRole('heading')[0];

const openWeek53Link = async ({ services }) => {
  await flushAsyncWork(() => services.linking.emitUrl(WEEK_53_URL));
  await flushAsyncWork();
};

test('a link opens the briefing from a cold start, above the list', async () => {
  freezeClock();
  await renderApp({ services: { linking: createFakeLinking(WEEK_53_URL) } });
  expect(await screen.findByText('two large export tenders')).toBeOnTheScreen();
  expect(getTitle()).toHaveTextContent('Week 53');

  await pressButton('Back');

  expect(getTitle()).toHaveTextContent('Briefings');
});

test('a link opens over another briefing', async () => {
  await openWeek53Link(await launchOnBriefing());

  expect(getTitle()).toHaveTextContent('Week 53');
});

test('a tapped notification opens the briefing and marks it as read', async () => {
  const { services } = await launchOnTab('News');

  await flushAsyncWork(() =>
    services.push.emitOpen('briefing', { briefingId: WEEK_53_ID }),
  );

  expect(getTitle()).toHaveTextContent('Week 53');
  expect(screen.getByRole('tab', { name: /2 unread/ })).toBeSelected();
});

test('a link to a withdrawn briefing says so, and offers no Share', async () => {
  const app = await launchOnTab('News', {
    prepareServer: ({ state }) => state.briefings.splice(1, 1),
  });

  await openWeek53Link(app);

  expect(screen.getByText('No longer available')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Share')).toBeNull();
});
