import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import { flushAsyncWork } from '../../dev/testing/flushAsyncWork';
import { pressButton } from '../../dev/testing/interactions';
import { renderWithProviders } from '../../dev/testing/renderWithProviders';
import { useConfirm } from '../hooks/useConfirm';
import { useToast } from '../hooks/useToast';
import BottomSheet from './BottomSheet';
import Button from './Button';

const handleAnswer = jest.fn();
const backListeners = new Set();

const RemoveButton = () => {
  const requestConfirmation = useConfirm();
  const options = {
    title: 'Remove budget?',
    message: 'This is permanent.',
    confirmLabel: 'Confirm',
  };
  return (
    <Button
      label="Remove"
      onPress={() => requestConfirmation(options).then(handleAnswer)}
    />
  );
};

const TestScreen = () => {
  const [isVisible, setIsVisible] = useState(false);
  const showToast = useToast();
  return (
    <>
      <Button label="Open" onPress={() => setIsVisible(true)} />
      <BottomSheet
        title="Budget"
        isVisible={isVisible}
        onClose={() => setIsVisible(false)}
      >
        <Button
          label="Save"
          onPress={() => showToast({ message: 'Not saved.' })}
        />
        <RemoveButton />
      </BottomSheet>
    </>
  );
};

const pressAndroidBack = () =>
  flushAsyncWork(() =>
    Array.from(backListeners)
      .reverse()
      .some(listener => listener()),
  );

const dragSheet = translationY =>
  flushAsyncWork(() =>
    fireGestureHandler(getByGestureTestId('sheet-drag'), [
      { translationY, velocityY: 0 },
    ]),
  );

beforeEach(async () => {
  handleAnswer.mockClear();
  await renderWithProviders(<TestScreen />, { login: null });
  jest.replaceProperty(Platform, 'OS', 'android');
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_eventName, listener) => {
      backListeners.add(listener);
      return { remove: () => backListeners.delete(listener) };
    });
  await pressButton('Open');
});

describe('bottom sheet', () => {
  it('hides the screen from screen readers until it closes', async () => {
    expect(screen.queryByText('Open')).toBeNull();

    await pressButton('Close');

    expect(screen.getByText('Open')).toBeVisible();
    expect(
      screen.queryByText('Budget', { includeHiddenElements: true }),
    ).toBeNull();
  });

  it('closes on a tap on the backdrop', () => {
    fireEvent.press(
      screen.getByTestId('overlay-backdrop', { includeHiddenElements: true }),
    );

    expect(screen.queryByText('Budget')).toBeNull();
  });

  it('closes on Android back', async () => {
    await pressAndroidBack();

    expect(screen.queryByText('Budget')).toBeNull();
  });

  it('closes on a long downward drag', async () => {
    await dragSheet(120);

    expect(screen.queryByText('Budget')).toBeNull();
  });

  it('stays open after a short drag', async () => {
    await dragSheet(30);

    expect(screen.getByText('Budget')).toBeOnTheScreen();
  });
});

describe('dialog above a sheet', () => {
  beforeEach(() => pressButton('Remove'));

  it('is the only layer that screen readers reach', () => {
    expect(screen.getByRole('heading')).toHaveTextContent('Remove budget?');
    expect(screen.getAllByRole('button')).toHaveLength(2);
  });

  it.each([
    ['Confirm', true],
    ['Cancel', false],
  ])('resolves on %s to %s', async (label, expected) => {
    await pressButton(label);

    expect(handleAnswer.mock.calls).toEqual([[expected]]);
  });

  it('closes alone on Android back', async () => {
    await pressAndroidBack();

    expect(handleAnswer).toHaveBeenCalledWith(false);
    expect(screen.getByText('Budget')).toBeOnTheScreen();
  });
});

describe('toast above a sheet', () => {
  beforeEach(() => pressButton('Save'));

  it('reaches screen readers', () => {
    expect(screen.getByRole('alert')).toHaveTextContent('Not saved.');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Not saved.',
    );
  });

  it('disappears after its timeout', () => {
    act(() => jest.runOnlyPendingTimers());

    expect(screen.queryByText('Not saved.')).toBeNull();
  });
});
