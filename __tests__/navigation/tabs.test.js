import { screen } from '@testing-library/react-native';

import { flushAsyncWork } from '../../dev/testing/flushAsyncWork';
import { openTab, pressButton } from '../../dev/testing/interactions';
import { renderApp } from '../../dev/testing/renderApp';
import { TEST_LOGINS } from '../../dev/testLogins';

let app;

const openWheatLink = () =>
  flushAsyncWork(() => app.services.linking.emitUrl('sheaf://forecasts/WHEAT'));

beforeEach(async () => {
  app = await renderApp({ login: TEST_LOGINS.wheatAndCocoa });
});

it('keeps a detail screen while another tab is selected', async () => {
  await openWheatLink();

  await openTab('More');
  await openTab('Forecasts');

  expect(screen.getByRole('heading', { name: 'Wheat' })).toBeVisible();
});

it('returns to the root screen when the selected tab is pressed', async () => {
  await openWheatLink();

  await openTab('Forecasts');

  expect(
    await screen.findByRole('heading', { name: 'Forecasts' }),
  ).toBeVisible();
});

it.each([
  ['sheet', 'Appearance'],
  ['dialog', 'Request data deletion'],
])(
  'closes an open %s when a link leaves its screen',
  async (_kind, rowName) => {
    await openTab('More');
    await pressButton(rowName);

    await openWheatLink();

    expect(screen.getByRole('heading', { name: 'Wheat' })).toBeVisible();
  },
);
