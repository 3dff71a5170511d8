import { screen, within } from '@testing-library/react-native';
import { DeviceEventEmitter, KeyboardAvoidingView } from 'react-native';

import { flushAsyncWork } from '../../dev/testing/flushAsyncWork';
import { pressButton } from '../../dev/testing/interactions';
import { createApiErrorResponse } from '../../dev/testing/responses';
import {
  advanceTime,
  ASK_ROUTE,
  askQuestion,
  getButton,
  getInput,
  listAskBodies,
  listQuestions,
  openAssistant,
  overrideEvent,
  typeQuestion,
} from './assistantSteps';

const RETRY_AFTER_MS = 900_000;
const GERMAN_NUMBER_FORMAT = { decimalSeparator: ',', groupingSeparator: '.' };

let app;

const rejectWithLimit = () =>
  app.server.overrideRoute(
    ASK_ROUTE,
    createApiErrorResponse(429, 'rate_limited'),
  );

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 8, 12, 0, 30) });
  app = await openAssistant({
    services: { locale: { ...GERMAN_NUMBER_FORMAT, uses24HourClock: true } },
  });
});

test('a question is sent trimmed, with the phone’s number format', async () => {
  await askQuestion('  chart corn path\n');

  expect(listAskBodies(app)).toEqual([
    {
      question: 'chart corn path',
      requestId: expect.any(String),
      numberFormat: GERMAN_NUMBER_FORMAT,
    },
  ]);
  expect(getInput()).toHaveDisplayValue('');
});

test('a blank question cannot be sent', async () => {
  await typeQuestion(' \n ');

  expect(getButton('Send')).toBeDisabled();
});

test('the input is inside a view that the keyboard pads', () => {
  const container = screen
    .UNSAFE_getAllByType(KeyboardAvoidingView)
    .find(view => within(view).queryByLabelText('Your question'));

  expect(container.props.behavior).toBe('padding');
});

test('follow-up chips yield their row to the keyboard', async () => {
  await askQuestion();
  expect(getButton('Why?')).toBeOnTheScreen();

  await flushAsyncWork(() => DeviceEventEmitter.emit('keyboardWillShow', {}));

  expect(screen.queryByTestId('suggestion')).toBeNull();
});

describe('the length limit', () => {
  test('has a counter from 1,800 characters', async () => {
    await typeQuestion('a'.repeat(1799));
    expect(screen.queryByText(/\/ 2\.000/)).toBeNull();

    await typeQuestion('a'.repeat(1800));

    expect(screen.getByText('1.800 / 2.000')).toBeOnTheScreen();
  });

  test('counts code points', async () => {
    await askQuestion('🌾'.repeat(2000));

    expect(listAskBodies(app)[0].question).toBe('🌾'.repeat(2000));
  });

  test('keeps longer text whole and refuses to send it', async () => {
    await typeQuestion('€'.repeat(2001));

    expect(getInput()).toHaveDisplayValue('€'.repeat(2001));
    expect(getInput()).not.toHaveProp('maxLength');
    expect(
      screen.getByText('Shorten your question to send it.'),
    ).toBeOnTheScreen();
    expect(getButton('Send')).toBeDisabled();
  });
});

describe('the hourly limit', () => {
  test('names the first whole minute at which it has lifted', async () => {
    rejectWithLimit();

    await askQuestion();

    expect(
      screen.getByText('Question limit reached. Ask again at 12:16.'),
    ).toBeOnTheScreen();
    expect(getButton('Send')).toBeDisabled();
  });

  test('keeps the question, which can be sent when it lifts', async () => {
    const restoreRoute = rejectWithLimit();
    await askQuestion();
    restoreRoute();

    await advanceTime(RETRY_AFTER_MS);
    await pressButton('Send');

    expect(listQuestions()).toEqual(['chart corn path']);
    expect(screen.queryByText(/limit reached/)).toBeNull();
  });

  test('lifts on resume if its time passed while timers were suspended', async () => {
    rejectWithLimit();
    await askQuestion();

    await app.setAppState('background');
    jest.setSystemTime(Date.now() + RETRY_AFTER_MS);
    await app.setAppState('active');
    await advanceTime(0);

    expect(getButton('Send')).toBeEnabled();
  });

  test('does not overwrite another draft', async () => {
    rejectWithLimit();
    await typeQuestion('and cocoa');

    await pressButton('Chart wheat path');

    expect(getInput()).toHaveDisplayValue('and cocoa');
    expect(listQuestions()).toEqual(['Chart wheat path']);
  });

  test.each([
    [2, '2 questions left this hour'],
    [0, 'That was your last question for now'],
  ])(
    'warns for a minute when %i questions are left',
    async (remainingQuestionCount, expectedText) => {
      overrideEvent(app, 'done', { remainingQuestionCount });
      await askQuestion();
      expect(screen.getByText(expectedText)).toBeOnTheScreen();

      await advanceTime(60_000);

      expect(screen.queryByText(expectedText)).toBeNull();
    },
  );
});

describe('offline', () => {
  beforeEach(async () => {
    await typeQuestion('chart corn');
    await app.setAirplaneMode(true);
  });

  test('every way to ask is disabled, with the reason', () => {
    expect(getInput()).toBeDisabled();
    expect(getButton('Send')).toBeDisabled();
    expect(getButton('Chart wheat path')).toBeDisabled();
    expect(
      screen.getByText(/the assistant needs a connection/),
    ).toBeOnTheScreen();
  });

  test('the draft can be sent after reconnecting', async () => {
    await app.setAirplaneMode(false);

    await pressButton('Send');

    expect(listQuestions()).toEqual(['chart corn']);
  });
});
