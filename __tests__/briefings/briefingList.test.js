import { screen } from '@testing-library/react-native';

import { pressButton } from '../../dev/testing/interactions';
import { publishYearOfContent } from '../../dev/testing/publishYearOfContent';
import { createApiErrorResponse } from '../../dev/testing/responses';
import { pullToRefresh } from '../forecasts/forecastSteps';
import {
  launchOnBriefing,
  launchOnTab,
  listItemIds,
  reachListEnd,
} from './briefingSteps';

const launchOnList = options => launchOnTab('Briefings', options);
const getCards = () => screen.getAllByTestId('briefing-card');

test('lists ISO weeks with their dates, newest first, across a year boundary', async () => {
  await launchOnList();

  const [first, second, third] = getCards();
  expect(first).toHaveTextContent(/Week 14–10 Jan 2027/);
  expect(second).toHaveTextContent(/Week 5328 Dec 2026 – 3 Jan 2027/);
  expect(third).toHaveTextContent(/Week 5221–27 Dec 2026/);
});

test('shows the summary and the tags of the entitled sections', async () => {
  await launchOnList();

  expect(getCards()[0]).toHaveTextContent(
    /Export tenders lift wheat\. Cocoa arrivals improve\.WheatCocoa$/,
  );
});

test('reading a briefing clears its dot and lowers both counts', async () => {
  await launchOnBriefing();
  await pressButton('Back');

  expect(screen.getAllByLabelText('Unread')).toHaveLength(2);
  expect(screen.getByText('2 unread')).toBeOnTheScreen();
  expect(
    screen.getByRole('tab', { name: 'Briefings, 2 unread' }),
  ).toBeOnTheScreen();
});

test('marks all briefings as read', async () => {
  await launchOnList();

  await pressButton('Mark all as read');

  expect(screen.queryByLabelText('Unread')).toBeNull();
  expect(screen.getByRole('tab', { name: 'Briefings' })).toBeOnTheScreen();
});

test('offers notifications until the user answers', async () => {
  await launchOnList();

  await pressButton('Not now');

  expect(screen.queryByText('Not now')).toBeNull();
});

test('loads one page each time the end is reached, up to the last', async () => {
  const { server } = await launchOnList({ beforeLaunch: publishYearOfContent });
  server.clearRequests();

  await reachListEnd('briefing-list');
  expect(listItemIds('briefing-list')).toHaveLength(40);
  await reachListEnd('briefing-list');
  await reachListEnd('briefing-list');

  expect(listItemIds('briefing-list')).toHaveLength(52);
  expect(server.getRequests('GET /briefings')).toHaveLength(2);
});

test('pull to refresh shows the empty state once every briefing is withdrawn', async () => {
  const { server } = await launchOnList();
  server.state.briefings = [];

  await pullToRefresh('briefing-list');

  expect(screen.getByText('No briefings yet')).toBeOnTheScreen();
});

test('Retry loads the list after an error', async () => {
  let restoreRoute;
  await launchOnList({
    prepareServer: server => {
      restoreRoute = server.overrideRoute(
        'GET /briefings',
        createApiErrorResponse(500, 'internal'),
      );
    },
  });

  restoreRoute();
  await pressButton('Retry');

  expect(getCards()).toHaveLength(3);
});
