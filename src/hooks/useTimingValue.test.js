import { act, renderHook } from '@testing-library/react-native';

import { emitReducedMotion } from '../../dev/testing/emitReducedMotion';
import { useTimingValue } from './useTimingValue';

const startTransition = ({ isMotionReduced }) => {
  const onFinish = jest.fn();
  emitReducedMotion(isMotionReduced);
  renderHook(() => useTimingValue(1, { initialValue: 0, onFinish }));
  return onFinish;
};

beforeEach(() => jest.useFakeTimers());

it('finishes after the animation', () => {
  const onFinish = startTransition({ isMotionReduced: false });
  expect(onFinish).not.toHaveBeenCalled();

  act(() => jest.runAllTimers());

  expect(onFinish).toHaveBeenCalledTimes(1);
});

it('finishes immediately under reduced motion', () => {
  expect(startTransition({ isMotionReduced: true })).toHaveBeenCalledTimes(1);
});
