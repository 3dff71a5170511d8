import { fireEvent, screen } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';

import { flushAsyncWork } from '../../dev/testing/flushAsyncWork';
import {
  fillField,
  openTab,
  pressButton,
  pressControl,
} from '../../dev/testing/interactions';
import { renderApp } from '../../dev/testing/renderApp';
import { freezeClock } from '../forecasts/forecastSteps';

export const SHOCK_LABEL = 'Shock in percent';

const SLIDER_WIDTH = 2000;

export const openTool = async name => {
  await openTab('More');
  await pressButton(name);
};

export const launchTool = async (name, options) => {
  freezeClock();
  const app = await renderApp(options);
  await openTool(name);
  return app;
};

export const selectCommodity = async name => {
  await pressButton(/^Commodity,/);
  await pressControl('radio', name);
};

export const submitField = async (label, text, eventName = 'submitEditing') => {
  await fillField(label, text);
  fireEvent(screen.getByLabelText(label), eventName);
  await flushAsyncWork();
};

/** Starts a horizontal drag at `x`. Returns a function that releases it. */
export const startDrag = async (testId, x) => {
  const pan = createGestureController(`${testId}-pan`);
  await flushAsyncWork(() => {
    pan.begin({ x });
    pan.activate({ x });
  });
  return () => flushAsyncWork(() => pan.end({ x }));
};

export const startSliderDrag = (testId, widthRatio) => {
  fireEvent(screen.getByTestId(testId), 'layout', {
    nativeEvent: { layout: { width: SLIDER_WIDTH } },
  });
  return startDrag(testId, SLIDER_WIDTH * widthRatio);
};

export const listRequestBodies = ({ server }, path) =>
  server.getRequests(`POST ${path}`).map(({ body }) => body);

export const getResult = () => screen.getByTestId('tool-result');
