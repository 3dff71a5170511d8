import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';

import { pressButton, pressControl } from '../../dev/testing/interactions';
import { fonts } from '../../src/theme';
import {
  askQuestion,
  getAnswerText,
  getServerUser,
  listAskBodies,
  listQuestions,
  openAssistant,
  overrideEvent,
} from './assistantSteps';

const DISCLAIMER = 'Market analysis, not investment advice.';

const createSeries = (name, valuesByX) => ({
  name,
  points: Object.entries(valuesByX).map(([x, y]) => ({ x, y })),
});

const listBarLabels = () =>
  screen.getAllByTestId('bar').map(bar => bar.props.accessibilityLabel);

let app;

beforeEach(async () => {
  app = await openAssistant();
});

describe('an answer', () => {
  beforeEach(() => askQuestion());

  test('shows how the question was understood', () => {
    expect(screen.getByText('Corn · Forecast · 26 weeks')).toBeOnTheScreen();
  });

  test('sets its key figure in bold', () => {
    expect(screen.getByText(/^[\d.]+ EUR\/t$/)).toHaveStyle({
      fontFamily: fonts.bold,
    });
  });

  test('has selectable text', () => {
    expect(getAnswerText()).toHaveProp('selectable', true);
  });

  test('is announced without markup', () => {
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringMatching(/^Corn is forecast at [^*]+ investment advice\.$/),
    );
  });

  test('has a chart whose crosshair reads the history', () => {
    const pan = createGestureController('answer-line-chart-pan');

    act(() => {
      pan.begin({ x: 0 });
      pan.activate({ x: 0 });
    });

    expect(screen.getByTestId('chart-readout')).toHaveTextContent(/History/);
  });

  test('links to its forecast, from which Back returns to the thread', async () => {
    await pressControl('link', 'Latest corn forecast');
    expect(screen.getByTestId('fan-chart')).toHaveAccessibleName(/^Corn/);

    await pressButton('Back');

    expect(listQuestions()).toEqual(['chart corn path']);
  });
});

describe('a follow-up chip', () => {
  beforeEach(async () => {
    await askQuestion();
    await pressButton('Why?');
  });

  test('continues the conversation', () => {
    expect(listAskBodies(app)[1]).toMatchObject({
      question: 'Why?',
      conversationId: getServerUser(app).conversations[0].id,
    });
  });

  test('is replaced by the chips of the new answer', () => {
    expect(screen.getAllByTestId('suggestion')).toHaveLength(3);
  });

  test('gets an answer with its own disclaimer', () => {
    expect(screen.getAllByText(DISCLAIMER)).toHaveLength(2);
  });
});

test('an option of a clarifying question is sent as the reply', async () => {
  overrideEvent(app, 'done', { sources: [], suggestions: ['Oats', 'Rice'] });
  await askQuestion('drivers');

  await pressButton('Rice');

  expect(listQuestions()).toEqual(['drivers', 'Rice']);
});

test.each([
  ['an unknown type', { type: 'pie' }],
  ['no series', { series: [] }],
  ['a line over labels', { series: [createSeries('Corn', { May: 1 })] }],
  ['a text value', { series: [createSeries('Corn', { '2027-01-08': '1' })] }],
])('a chart with %s leaves the text only', async (_name, fields) => {
  overrideEvent(app, 'chart', fields);

  await askQuestion();

  expect(getAnswerText()).toHaveTextContent(/pushes it up most\.$/);
  expect(screen.queryByTestId('answer-chart')).toBeNull();
  expect(screen.queryByRole('alert')).toBeNull();
});

test.each([
  [
    'changes with their signs',
    { Wheat: 3.6, Cream: -7.6 },
    ['Wheat, +3.6%', 'Cream, −7.6%'],
  ],
  ['magnitudes without signs', { Cocoa: 26.6 }, ['Cocoa, 26.6%']],
])('a bar chart shows %s', async (_name, values, expectedLabels) => {
  overrideEvent(app, 'chart', {
    type: 'bar',
    unit: '%',
    valueDecimals: 1,
    series: [createSeries('Change', values)],
  });

  await askQuestion();

  expect(listBarLabels()).toEqual(expectedLabels);
});

test('the series of a bar chart share one scale and unit', async () => {
  overrideEvent(app, 'chart', {
    type: 'bar',
    series: [
      createSeries('Now', { Corn: 100 }),
      createSeries('July', { Corn: 200 }),
    ],
  });

  await askQuestion();

  expect(screen.getAllByTestId('bar-fill')[0]).toHaveStyle({ width: '50%' });
  expect(screen.getByText('Corn forecast, EUR/t')).toBeOnTheScreen();
});

test('an intent that the app does not know is answered', async () => {
  overrideEvent(app, 'start', { interpretation: { intent: 'budget' } });

  await askQuestion();

  expect(screen.getByTestId('answer-chart')).toBeOnTheScreen();
});
