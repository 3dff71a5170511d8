import { PassThrough } from 'node:stream';
import { createScriptedNotification } from '../../../dev/fakes/push';
import { TEST_LOGINS } from '../../../dev/testLogins';
import { createTestDevice } from '../../../dev/testing/createTestDevice';
import { cutAllConnections } from '../../../dev/testing/FakeXMLHttpRequest';
import { flushAsyncWork } from '../../../dev/testing/flushAsyncWork';
import { createEventStreamResponse } from '../../../dev/testing/responses';
import { getApiClient } from '../../api/apiClient';
import { createPushService } from './createPushService';
import { MIN_RETRY_DELAY_MS } from './maintainConnection';

const STREAM_ROUTE = 'GET /notifications/stream';

let device;
let notifier;
let streamBody;
let user;

/** Starts a new process on the test device, without registering. */
const launchService = () => {
  const services = device.createServices();
  const apiClient = getApiClient(services);
  const backgroundFetch = { start: jest.fn(), stop: jest.fn() };
  const push = createPushService({
    ...services,
    apiClient,
    notifier,
    platform: 'android',
    createBackgroundFetch: runTask =>
      Object.assign(backgroundFetch, { runTask }),
  });
  return { ...services, apiClient, backgroundFetch, push };
};

const launchAndRegister = async () => {
  const app = launchService();
  await flushAsyncWork(() => app.push.register(user.id));
  return app;
};

const sendOnStream = notification => {
  const { chunks } = createEventStreamResponse([
    ['notification', notification],
  ]);
  streamBody?.write(chunks.join(''));
};

/** Stores a notification that no open stream receives. */
const recordNotification = (scriptName = 'forecast') => {
  const { notifications } = device.server.state;
  notifications.push(
    createScriptedNotification(scriptName, { id: notifications.length + 1 }),
  );
  return notifications.at(-1);
};

const publishNotifications = (...scriptNames) =>
  flushAsyncWork(() =>
    scriptNames.map(name => recordNotification(name)).forEach(sendOnStream),
  );

const reconnectStream = async () => {
  await flushAsyncWork(cutAllConnections);
  await flushAsyncWork(() => jest.advanceTimersByTime(8 * MIN_RETRY_DELAY_MS));
};

const getDisplayedIds = () => notifier.display.mock.calls.map(([{ id }]) => id);

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick'] });
  device = await createTestDevice();
  streamBody = null;
  device.server.overrideRoute(STREAM_ROUTE, (_request, callStub) => {
    const response = callStub();
    streamBody = new PassThrough({ encoding: 'utf8' });
    streamBody.write(response.chunks.join(''));
    return { ...response, chunks: streamBody };
  });
  user = device.server.getUser(TEST_LOGINS.everything);
  notifier = {
    getPermission: jest.fn(async () => 'granted'),
    display: jest.fn(),
    cancelAll: jest.fn(),
  };
});

describe('registration', () => {
  test('sends one installation token across launches', async () => {
    await launchAndRegister();
    await launchAndRegister();
    const [first, second] = device.server.getRequests('PUT /devices');
    expect(first.body).toEqual({
      pushToken: expect.any(String),
      platform: 'android',
    });
    expect(second.body).toEqual(first.body);
  });

  test('is repeated after a network failure, without a crash report', async () => {
    device.server.setReachable(false);
    const app = await launchAndRegister();
    device.server.setReachable(true);
    await reconnectStream();
    expect(user.device).not.toBeNull();
    expect(app.crashReporter.getErrors()).toEqual([]);
  });

  test('unregister removes the device, the stream, the polls and displayed notifications', async () => {
    const app = await launchAndRegister();
    await flushAsyncWork(app.push.unregister);
    expect(user.device).toBeNull();
    expect(device.server.getRequests(STREAM_ROUTE)[0].isOpen()).toBe(false);
    expect(app.backgroundFetch.stop).toHaveBeenCalled();
    expect(notifier.cancelAll).toHaveBeenCalled();
  });

  test('unregister sends no request after a sign-out', async () => {
    const app = await launchAndRegister();
    await app.apiClient.endSession();
    await flushAsyncWork(app.push.unregister);
    expect(device.server.getRequests('DELETE /devices')).toEqual([]);
  });
});

describe('stream', () => {
  test.each([
    ['forecast', 'New forecast', 'Wheat'],
    ['forecastBatch', '2 new forecasts', 'Wheat, Cocoa'],
    ['briefing', 'New briefing for week 1', 'Wheat'],
  ])('displays a %s notification', async (scriptName, title, body) => {
    await launchAndRegister();
    await publishNotifications(scriptName);
    expect(notifier.display.mock.lastCall[0]).toMatchObject({ title, body });
  });

  test('replays no backlog at the first sign-in', async () => {
    recordNotification();
    await launchAndRegister();
    await publishNotifications('forecast');
    expect(getDisplayedIds()).toEqual(['2']);
  });

  test('does not resume at another user’s cursor', async () => {
    const app = await launchAndRegister();
    recordNotification();
    await flushAsyncWork(() => app.push.register('another-user'));
    expect(getDisplayedIds()).toEqual([]);
  });

  test('loses and repeats nothing across reconnects and launches', async () => {
    const app = await launchAndRegister();
    await publishNotifications('forecast');
    recordNotification();
    await reconnectStream();
    app.appState.setState('background');
    recordNotification();
    await launchAndRegister();
    expect(getDisplayedIds()).toEqual(['1', '2', '3']);
  });

  test('ignores a notification that the stream repeats', async () => {
    await launchAndRegister();
    const notification = recordNotification();
    await flushAsyncWork(() =>
      [notification, notification].forEach(sendOnStream),
    );
    expect(getDisplayedIds()).toEqual(['1']);
  });

  test('follows a server restored from a backup', async () => {
    recordNotification();
    recordNotification();
    await launchAndRegister();
    device.server.state.notifications = [];
    await reconnectStream();
    await publishNotifications('forecast');
    expect(getDisplayedIds()).toEqual(['1']);
  });

  test('repeats a failed display before any later notification', async () => {
    const app = await launchAndRegister();
    const error = new Error('display failed');
    notifier.display.mockRejectedValueOnce(error);
    await publishNotifications('forecast', 'briefing');
    await reconnectStream();
    expect(getDisplayedIds()).toEqual(['1', '1', '2']);
    expect(app.crashReporter.getErrors()).toEqual([error]);
  });

  test('calls onReceive but displays nothing without permission', async () => {
    notifier.getPermission.mockResolvedValue('denied');
    const listener = jest.fn();
    (await launchAndRegister()).push.onReceive(listener);
    await publishNotifications('forecast');
    expect(listener).toHaveBeenCalledTimes(1);
    expect(getDisplayedIds()).toEqual([]);
  });
});

describe('background poll', () => {
  const publishInBackground = async () => {
    const app = await launchAndRegister();
    app.appState.setState('background');
    recordNotification();
    return app;
  };

  test('is scheduled by register', async () => {
    const app = await launchAndRegister();
    expect(app.backgroundFetch.start).toHaveBeenCalled();
  });

  test('works in a headless process whose access token has expired', async () => {
    await publishInBackground();
    device.server.state.accessTokens.clear();
    await flushAsyncWork(launchService().backgroundFetch.runTask);
    await flushAsyncWork(launchService().backgroundFetch.runTask);
    expect(getDisplayedIds()).toEqual(['1']);
  });

  test('does not repeat what the stream delivers meanwhile', async () => {
    const app = await publishInBackground();
    const releaseResponse = device.server.delayRoute('GET /notifications');
    const poll = app.backgroundFetch.runTask();
    await flushAsyncWork();
    await flushAsyncWork(() => app.appState.setState('active'));
    releaseResponse();
    await poll;
    expect(getDisplayedIds()).toEqual(['1']);
  });

  test('displays nothing from a response that arrives after unregister', async () => {
    const app = await publishInBackground();
    const releaseResponse = device.server.delayRoute('GET /notifications');
    const poll = app.backgroundFetch.runTask();
    await flushAsyncWork(app.push.unregister);
    releaseResponse();
    await poll;
    expect(getDisplayedIds()).toEqual([]);
  });

  test('defers to the next poll while the keychain is locked', async () => {
    const app = await publishInBackground();
    jest
      .spyOn(app.secureStorage, 'getItem')
      .mockRejectedValueOnce({ code: '-25308' });
    await flushAsyncWork(app.backgroundFetch.runTask);
    expect(app.crashReporter.getErrors()).toEqual([]);
    await flushAsyncWork(app.backgroundFetch.runTask);
    expect(getDisplayedIds()).toEqual(['1']);
  });

  test('sends no request before a registration', async () => {
    await flushAsyncWork(launchService().backgroundFetch.runTask);
    expect(device.server.getRequests()).toEqual([]);
  });
});
