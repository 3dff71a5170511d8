import { screen } from '@testing-library/react-native';

import {
  openTab,
  pressButton,
  submitCredentials,
} from '../../dev/testing/interactions';
import { TEST_LOGINS } from '../../dev/testLogins';
import {
  advanceTime,
  ASK_ROUTE,
  askQuestion,
  getInput,
  getServerUser,
  listQuestions,
  openAssistant,
  returnToForeground,
  startOpenAnswer,
  typeQuestion,
} from './assistantSteps';

let app;

const signInAgain = async login => {
  await submitCredentials(login);
  await openTab('Assistant');
};

const revokeCorn = () => {
  getServerUser(app).entitlements = ['WHEAT'];
};

beforeEach(async () => {
  app = await openAssistant();
  await askQuestion();
});

test('sign-out closes the stream and clears the thread and the draft', async () => {
  await startOpenAnswer(app);
  await typeQuestion('our budget is 210');

  await openTab('More');
  await pressButton('Sign out');
  await pressButton('Sign out');
  await signInAgain(TEST_LOGINS.everything);

  expect(app.server.getRequests(ASK_ROUTE)[1].isOpen()).toBe(false);
  expect(listQuestions()).toEqual([]);
  expect(getInput()).toHaveDisplayValue('');
});

test.each([
  ['the same user keeps', TEST_LOGINS.everything, ['chart corn path']],
  ['another user does not see', TEST_LOGINS.noSeasonal, []],
])(
  'after the session expires, %s the thread',
  async (_name, login, expectedQuestions) => {
    app.server.state.accessTokens.clear();
    app.server.state.refreshTokens.clear();
    await returnToForeground(app);

    await signInAgain(login);

    expect(listQuestions()).toEqual(expectedQuestions);
  },
);

test('a revocation clears the thread, says why and keeps the draft', async () => {
  await typeQuestion('and wheat?');
  revokeCorn();

  await returnToForeground(app);

  expect(screen.queryByText(/corn/i)).toBeNull();
  expect(screen.getByText(/^Your access changed/)).toBeOnTheScreen();
  expect(getInput()).toHaveDisplayValue('and wheat?');
});

test('a revocation is noticed while the user only asks questions', async () => {
  revokeCorn();
  await advanceTime(11_000);

  await askQuestion('and wheat?');

  expect(screen.getByText(/^Your access changed/)).toBeOnTheScreen();
});
