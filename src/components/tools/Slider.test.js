import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';

import { renderWithProviders } from '../../../dev/testing/renderWithProviders';
import Slider from './Slider';

/** With a thumb of 28 points, the value 0 is at `CENTRE_X` and one point is one unit. */
const WIDTH = 128;
const CENTRE_X = WIDTH / 2;

const ControlledSlider = ({ value, ...sliderProps }) => {
  const [draggedValue, setDraggedValue] = useState(null);
  return (
    <Slider
      testID="slider"
      min={-50}
      max={50}
      step={5}
      origin={0}
      value={draggedValue ?? value}
      onDrag={setDraggedValue}
      {...sliderProps}
    />
  );
};

const renderSlider = async props => {
  const onChange = jest.fn();
  const { services } = await renderWithProviders(
    <ControlledSlider value={0} onChange={onChange} {...props} />,
  );
  act(() =>
    screen
      .getByTestId('slider')
      .props.onLayout({ nativeEvent: { layout: { width: WIDTH } } }),
  );
  return { onChange, haptics: services.haptics };
};

const performGesture = (name, offsets, ending = 'end') => {
  const gesture = createGestureController(`slider-${name}`);
  const events = offsets.map(offset => ({ x: CENTRE_X + offset }));
  act(() => gesture.begin(events[0]));
  act(() => gesture.activate(events[0]));
  events.slice(1).forEach(event => act(() => gesture.update(event)));
  act(() => gesture[ending](events.at(-1)));
};

const performAction = actionName =>
  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName },
  });

it.each([
  [25, { left: '50%', right: '25%' }],
  [-25, { left: '25%', right: '50%' }],
])('fills from the origin to %d', async (value, expectedStyle) => {
  await renderSlider({ value });
  expect(screen.getByTestId('slider-fill')).toHaveStyle(expectedStyle);
});

it('triggers one haptic per step and one change per drag', async () => {
  const { onChange, haptics } = await renderSlider();
  performGesture('pan', [4, 5, 6, 9, 11]);
  expect(haptics.getTriggeredTypes()).toHaveLength(2);
  expect(onChange.mock.calls).toEqual([[10]]);
});

it('clamps a drag beyond the track', async () => {
  const { onChange } = await renderSlider();
  performGesture('pan', [-10, -300]);
  expect(onChange).toHaveBeenCalledWith(-50);
});

it('reverts a cancelled drag', async () => {
  const { onChange } = await renderSlider();
  performGesture('pan', [30], 'cancel');
  expect(onChange).not.toHaveBeenCalled();
  expect(screen.getByTestId('slider-fill')).toHaveStyle({ right: '50%' });
});

it('selects the step nearest to a tap', async () => {
  const { onChange } = await renderSlider();
  performGesture('tap', [-33]);
  expect(onChange).toHaveBeenCalledWith(-35);
});

it.each([
  ['increment', 10, 15],
  ['increment', 12.5, 15],
  ['decrement', 12.5, 10],
  ['decrement', -50, -50],
])(
  'applies a screen reader’s %s to %d',
  async (actionName, value, expected) => {
    const { onChange } = await renderSlider({ value });
    performAction(actionName);
    expect(onChange).toHaveBeenCalledWith(expected);
  },
);

it('ignores a screen reader’s action while disabled', async () => {
  const { onChange } = await renderSlider({ disabled: true });
  performAction('increment');
  expect(onChange).not.toHaveBeenCalled();
});
