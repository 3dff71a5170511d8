import { screen } from '@testing-library/react-native';

import { openTab, pressButton } from '../../dev/testing/interactions';
import { TEST_LOGINS } from '../../dev/testLogins';
import {
  askQuestion,
  getServerUser,
  listAskBodies,
  listQuestions,
  openAssistant,
  returnToForeground,
} from './assistantSteps';

const listStarters = () =>
  screen.getAllByTestId('starter').map(row => row.props.accessibilityLabel);

const askFromForecast = async commodityName => {
  await openTab('Forecasts');
  await pressButton(new RegExp(`^${commodityName},`));
  await pressButton('Ask');
};

test('starters name only the user’s commodities', async () => {
  await openAssistant({ login: TEST_LOGINS.wheatAndCocoa });

  expect(listStarters()).toEqual([
    'Chart wheat path',
    'Which market rises most?',
    'Compare wheat and cocoa',
    'What’s due this week?',
  ]);
});

test('a user with one commodity is offered no comparison or ranking', async () => {
  const app = await openAssistant();
  getServerUser(app).entitlements = ['RAW_MILK'];

  await returnToForeground(app);

  expect(listStarters()).toEqual([
    'Chart raw milk path',
    'What’s due this week?',
    'What drives raw milk?',
    'What changed for raw milk?',
  ]);
});

test('starters prefer a favourite', async () => {
  await openAssistant();
  await openTab('Forecasts');
  await pressButton(/^Rapeseed,/);
  await pressButton('Add to favourites');

  await openTab('Assistant');

  expect(listStarters()).toContain('Compare rapeseed and soybean meal');
});

test('a starter is sent when pressed', async () => {
  await openAssistant();

  await pressButton('Chart wheat path');

  expect(listQuestions()).toEqual(['Chart wheat path']);
});

describe('Ask on a forecast', () => {
  test.each([
    [
      'both tools',
      TEST_LOGINS.everything,
      [expect.stringMatching(/ \+10% for wheat$/), 'Seasonal pattern of wheat'],
    ],
    [
      'no tool',
      TEST_LOGINS.wheatAndCocoa,
      ['What changed for wheat?', 'Any news on wheat?'],
    ],
  ])(
    'offers starters that suit access to %s',
    async (_name, login, expectedStarters) => {
      await openAssistant({ login });

      await askFromForecast('Wheat');

      expect(listStarters()).toEqual([
        'Chart wheat path',
        'What drives wheat?',
        ...expectedStarters,
      ]);
    },
  );

  test('starts a conversation about that commodity', async () => {
    const app = await openAssistant();
    await askQuestion();

    await askFromForecast('Oats');
    await askQuestion('why?');

    expect(listAskBodies(app)[1]).toMatchObject({
      contextCommodityCode: 'OATS',
    });
    expect(listAskBodies(app)[1]).not.toHaveProperty('conversationId');
  });

  test('works again for the same commodity', async () => {
    await openAssistant();
    await askFromForecast('Oats');
    await askQuestion('why?');

    await openTab('Forecasts');
    await pressButton('Ask');

    expect(
      screen.getByRole('heading', { name: 'Ask about oats' }),
    ).toBeOnTheScreen();
  });
});
