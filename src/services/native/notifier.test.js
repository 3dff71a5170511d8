import { setImmediate } from 'node:timers/promises';
import { createFakeCrashReporter } from '../../../dev/fakes/crashReporter';
import { createFakeStorage } from '../../../dev/fakes/storage';

const CONTENT = {
  id: '7',
  title: 'New forecast',
  body: 'Wheat',
  timestamp: Date.UTC(2027, 0, 8),
  channelName: 'Forecasts and briefings',
  payload: { id: 7, commodityCodes: ['WHEAT'] },
};
const NOT_DETERMINED = -1;
const DENIED = 0;
const AUTHORIZED = 1;
const PROVISIONAL = 2;

/** Loads notifee's own JavaScript, with its validators, on a mock native module. */
const loadNotifier = ({
  os = 'android',
  version = 34,
  authorizationStatus = AUTHORIZED,
} = {}) => {
  jest.resetModules();
  const { NativeModules, Platform } = require('react-native');
  Object.defineProperties(Platform, {
    OS: { value: os },
    Version: { value: version },
  });
  const nativeModule = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createChannel: jest.fn(async () => {}),
    displayNotification: jest.fn(async () => {}),
    getInitialNotification: jest.fn(async () => null),
    getNotificationSettings: async () => ({ authorizationStatus }),
    requestPermission: async () => ({ authorizationStatus }),
  };
  NativeModules.NotifeeApiModule = nativeModule;

  const { default: notifee, EventType } = require('@notifee/react-native');
  jest.spyOn(notifee, 'onBackgroundEvent');
  jest.spyOn(notifee, 'onForegroundEvent');
  const notifier = require('./notifier').createNotifier({
    storage: createFakeStorage(),
    crashReporter: createFakeCrashReporter(),
  });

  const displayContent = async () => {
    await notifier.display(CONTENT);
    return nativeModule.displayNotification.mock.lastCall[0];
  };
  const emitEvent = (handlerName, typeName, notification) =>
    notifee[handlerName].mock.lastCall[0]({
      type: EventType[typeName],
      detail: { notification },
    });
  return { notifier, nativeModule, displayContent, emitEvent };
};

test.each([
  ['ios', '18.0', NOT_DETERMINED, 'undetermined'],
  ['ios', '18.0', DENIED, 'denied'],
  ['ios', '18.0', PROVISIONAL, 'granted'],
  ['android', 32, DENIED, 'denied'],
  ['android', 33, DENIED, 'undetermined'],
  ['android', 33, AUTHORIZED, 'granted'],
])(
  'on %s %s, authorizationStatus %i is %s',
  async (os, version, authorizationStatus, expected) => {
    const { notifier } = loadNotifier({ os, version, authorizationStatus });
    expect(await notifier.getPermission()).toBe(expected);
  },
);

test('remembers a refused request on Android', async () => {
  const { notifier } = loadNotifier({ authorizationStatus: DENIED });
  expect(await notifier.requestPermission()).toBe('denied');
  expect(await notifier.getPermission()).toBe('denied');
});

test.each(['android', 'ios'])(
  'displays a notification that notifee accepts on %s',
  async os => {
    const { displayContent } = loadNotifier({ os });
    expect(await displayContent()).toMatchObject({
      id: '7',
      title: 'New forecast',
      body: 'Wheat',
    });
  },
);

test('an Android notification has an existing channel and launches the app', async () => {
  const { displayContent, nativeModule } = loadNotifier();
  const { android } = await displayContent();
  expect(android.channelId).toBe(
    nativeModule.createChannel.mock.lastCall[0].id,
  );
  expect(android.pressAction.launchActivity).toBe('default');
});

test.each([
  ['onForegroundEvent', 'PRESS', [[CONTENT.payload]]],
  ['onBackgroundEvent', 'PRESS', [[CONTENT.payload]]],
  ['onBackgroundEvent', 'DISMISSED', []],
])('%s of type %s emits %j', async (handlerName, typeName, expectedCalls) => {
  const { notifier, displayContent, emitEvent } = loadNotifier();
  const listener = jest.fn();
  notifier.onPress(listener);
  await emitEvent(handlerName, typeName, await displayContent());
  expect(listener.mock.calls).toEqual(expectedCalls);
});

test.each([
  [true, false],
  [false, true],
  [true, true],
])(
  'emits a cold-start tap once (event: %s, initial notification: %s)',
  async (hasEvent, isInitial) => {
    const { notifier, nativeModule, displayContent, emitEvent } =
      loadNotifier();
    const notification = await displayContent();
    nativeModule.getInitialNotification.mockResolvedValue(
      isInitial ? { notification } : null,
    );
    if (hasEvent) {
      await emitEvent('onBackgroundEvent', 'PRESS', notification);
    }
    const listener = jest.fn();
    notifier.onPress(listener);
    await setImmediate();
    expect(listener.mock.calls).toEqual([[CONTENT.payload]]);
  },
);
