import { screen } from '@testing-library/react-native';

import { TEST_LOGINS } from '../../dev/testLogins';
import {
  launchTool,
  listRequestBodies,
  SHOCK_LABEL,
  submitField,
} from '../tools/toolSteps';

it('acceptance check 8: Reaction Lab validates input', async () => {
  const app = await launchTool('Reaction Lab', {
    login: TEST_LOGINS.noSeasonal,
  });
  app.server.clearRequests();

  await submitField(SHOCK_LABEL, '70');

  expect(screen.getByRole('alert')).toHaveTextContent(
    /Enter a number from −50 to \+50\./,
  );
  expect(listRequestBodies(app, '/reaction')).toEqual([]);
});

it.each([
  ['Seasonal Analysis', '/seasonal', TEST_LOGINS.noSeasonal],
  ['Reaction Lab', '/reaction', TEST_LOGINS.wheatAndCocoa],
])(
  'acceptance check 9: the screen of a locked %s is gated',
  async (name, path, login) => {
    const app = await launchTool(name, { login });

    expect(
      screen.getByRole('heading', { name: 'Not included in your access.' }),
    ).toBeVisible();
    expect(screen.queryByRole('button', { name: /^Commodity,/ })).toBeNull();
    expect(listRequestBodies(app, path)).toEqual([]);
  },
);
