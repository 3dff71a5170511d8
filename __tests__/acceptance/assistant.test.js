import { screen } from '@testing-library/react-native';

import { emitReducedMotion } from '../../dev/testing/emitReducedMotion';
import { REVEAL_INTERVAL_MS } from '../../src/store/assistant/textPacer';
import {
  advanceTime,
  askQuestion,
  getAnswerText,
  openAssistant,
} from '../assistant/assistantSteps';

test('acceptance check 7: assistant draws a chart', async () => {
  emitReducedMotion(false);
  await openAssistant();

  await askQuestion('chart corn path');
  await advanceTime(3 * REVEAL_INTERVAL_MS);

  expect(getAnswerText()).toHaveTextContent(/^Corn is forecast[^%]*$/);
  expect(screen.queryByTestId('answer-chart')).toBeNull();

  await advanceTime(1000);

  expect(getAnswerText()).toHaveTextContent(
    /80% range .+ pushes it up most\.$/,
  );
  expect(
    screen.getByLabelText(/^Corn forecast: a line chart of History, Median/),
  ).toBeOnTheScreen();
  expect(screen.getAllByTestId(/^chart-line-/)).toHaveLength(2);
  expect(screen.getAllByTestId(/^chart-band-/)).toHaveLength(2);
});
