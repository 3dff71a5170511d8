import { screen } from '@testing-library/react-native';

import { pressButton } from '../../dev/testing/interactions';
import { renderWithProviders } from '../../dev/testing/renderWithProviders';
import { ERROR_KIND } from '../api/ApiError';
import AppText from './AppText';
import OfflineBanner from './OfflineBanner';
import QueryView from './QueryView';

const LOADED_QUERY = {
  data: 'Wheat',
  currentData: 'Wheat',
  fulfilledTimeStamp: new Date(2027, 0, 9, 8, 12).getTime(),
};

const renderQuery = query =>
  renderWithProviders(
    <>
      <OfflineBanner query={query} />
      <QueryView query={query} subject="your forecasts">
        {name => <AppText>{name}</AppText>}
      </QueryView>
    </>,
    { login: null },
  );

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 9, 12) }));

it('shows a skeleton instead of the data of a previous argument', async () => {
  await renderQuery({ data: 'Corn', isFetching: true });

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  expect(screen.queryByText('Corn')).toBeNull();
});

it.each([
  [ERROR_KIND.network, 'You’re offline'],
  [ERROR_KIND.timeout, 'This is taking too long'],
  [ERROR_KIND.rateLimited, 'Too many requests'],
  [ERROR_KIND.server, 'Something went wrong'],
])('offers Retry after a %s error', async (kind, expectedTitle) => {
  const refetch = jest.fn();
  await renderQuery({ error: { kind }, refetch });

  await pressButton('Retry');

  expect(screen.getByRole('heading')).toHaveTextContent(expectedTitle);
  expect(refetch).toHaveBeenCalledTimes(1);
});

it.each([
  [ERROR_KIND.notEntitled, 'Not included in your access.'],
  [ERROR_KIND.notFound, 'No longer available'],
])('offers no Retry after a %s error', async (kind, expectedTitle) => {
  await renderQuery({ currentData: null, error: { kind }, refetch: jest.fn() });

  expect(screen.getByRole('heading')).toHaveTextContent(expectedTitle);
  expect(screen.queryByRole('button')).toBeNull();
});

it('keeps the content without a banner during a refresh', async () => {
  await renderQuery({ ...LOADED_QUERY, isFetching: true });

  expect(screen.getByText('Wheat')).toBeVisible();
  expect(screen.queryByText(/data as of/)).toBeNull();
});

it('keeps the content and shows its time after a failed refresh', async () => {
  await renderQuery({ ...LOADED_QUERY, error: { kind: ERROR_KIND.timeout } });

  expect(screen.getByText('Wheat')).toBeVisible();
  expect(
    screen.getByText('Couldn’t refresh – data as of 08:12.'),
  ).toBeVisible();
});

it('shows the time of the content while offline', async () => {
  const app = await renderQuery(LOADED_QUERY);

  await app.setAirplaneMode(true);

  expect(screen.getByText('Offline – data as of 08:12.')).toBeVisible();
});
