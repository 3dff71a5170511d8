import { screen } from '@testing-library/react-native';
import { renderApp } from '../../dev/testing/renderApp';
import { TEST_LOGINS } from '../../dev/testLogins';

const getBanner = () => screen.getByText(/^Offline – data as of .+\.$/);

test('acceptance check 5: offline cache works', async () => {
  const app = await renderApp({ login: TEST_LOGINS.wheatAndCocoa });

  await app.setAirplaneMode(true);
  await app.relaunch();

  expect(screen.getAllByTestId('forecast-row')).toHaveLength(2);
  expect(getBanner()).toBeOnTheScreen();
});
