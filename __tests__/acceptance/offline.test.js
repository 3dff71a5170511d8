import { screen } from '@testing-library/react-native';
import { openTab } from '../../dev/testing/interactions';
import { renderApp } from '../../dev/testing/renderApp';
import { TEST_LOGINS } from '../../dev/testLogins';
import { openLatestBriefing } from '../briefings/briefingSteps';

const getBanner = () => screen.getByText(/^Offline – data as of .+\.$/);

test('acceptance check 5: offline cache works', async () => {
  const app = await renderApp({ login: TEST_LOGINS.wheatAndCocoa });

  await app.setAirplaneMode(true);
  await app.relaunch();

  expect(screen.getAllByTestId('forecast-row')).toHaveLength(2);
  expect(getBanner()).toBeOnTheScreen();

  await openTab('Briefings');
  expect(screen.getAllByTestId('briefing-card')).toHaveLength(3);
  expect(getBanner()).toBeOnTheScreen();

  await openLatestBriefing();
  expect(screen.getByText('two large export tenders')).toBeOnTheScreen();
  expect(getBanner()).toBeOnTheScreen();

  await openTab('News');
  expect(screen.getAllByTestId('news-card')).toHaveLength(4);
  expect(getBanner()).toBeOnTheScreen();

  await openTab('Assistant');
  expect(screen.getByLabelText('Your question')).toBeDisabled();
});
