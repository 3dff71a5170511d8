import { AppState, Linking, NativeModules, Platform } from 'react-native';
import HapticFeedback from 'react-native-haptic-feedback';
import { appState } from './appState';
import { haptics } from './haptics';
import { linking } from './linking';
import { readLocale } from './locale';
import { privacyScreen } from './privacyScreen';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('react-native-localize', () => ({
  getNumberFormatSettings: () => ({
    decimalSeparator: ',',
    groupingSeparator: '.',
  }),
  uses24HourClock: () => true,
}));

test.each([
  ['appState', appState, AppState, 'background', 'background'],
  [
    'linking',
    linking,
    Linking,
    { url: 'sheaf://forecasts' },
    'sheaf://forecasts',
  ],
])(
  '%s forwards events until unsubscribed',
  (_name, adapter, emitter, event, expectedValue) => {
    const subscription = { remove: jest.fn() };
    emitter.addEventListener.mockReturnValue(subscription);
    const listener = jest.fn();

    const unsubscribe = adapter.subscribe(listener);
    emitter.addEventListener.mock.lastCall[1](event);
    unsubscribe();

    expect(listener).toHaveBeenCalledWith(expectedValue);
    expect(subscription.remove).toHaveBeenCalled();
  },
);

test('readLocale returns the separators and the clock format', () => {
  expect(readLocale()).toEqual({
    decimalSeparator: ',',
    groupingSeparator: '.',
    uses24HourClock: true,
  });
});

test('haptics maps its types to the library’s', () => {
  ['selection', 'success', 'error'].forEach(type => haptics.trigger(type));
  expect(HapticFeedback.trigger.mock.calls.flat()).toEqual([
    'selection',
    'notificationSuccess',
    'notificationError',
  ]);
});

test.each([
  ['android', 'setAppSwitcherHidden'],
  ['ios', 'dismissShareSheet'],
])('privacyScreen on %s calls only the native method %s', (os, methodName) => {
  jest.replaceProperty(Platform, 'OS', os);
  NativeModules.PrivacyScreen = { [methodName]: jest.fn() };
  privacyScreen.setAppSwitcherHidden(true);
  privacyScreen.dismissShareSheet();
  expect(NativeModules.PrivacyScreen[methodName]).toHaveBeenCalledTimes(1);
});
