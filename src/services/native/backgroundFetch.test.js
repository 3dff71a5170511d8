import BackgroundFetch from 'react-native-background-fetch';
import { createBackgroundFetch } from './backgroundFetch';

jest.mock('react-native-background-fetch', () => ({
  STATUS_DENIED: 1,
  STATUS_AVAILABLE: 2,
  configure: jest.fn(),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
  status: jest.fn(),
}));

const task = jest.fn(async () => {});

const runHeadlessTask = event =>
  BackgroundFetch.registerHeadlessTask.mock.lastCall[0](event);

const startWithStatus = status => {
  BackgroundFetch.status.mockResolvedValue(status);
  return createBackgroundFetch(task).start();
};

beforeEach(() => jest.clearAllMocks());

test('keeps polling after termination and reboot', async () => {
  await startWithStatus(BackgroundFetch.STATUS_AVAILABLE);
  expect(BackgroundFetch.configure.mock.lastCall[0]).toMatchObject({
    stopOnTerminate: false,
    startOnBoot: true,
    enableHeadless: true,
  });
});

test('finishes a fetch event only after the task', async () => {
  await startWithStatus(BackgroundFetch.STATUS_AVAILABLE);
  const [, handleEvent] = BackgroundFetch.configure.mock.lastCall;
  const result = handleEvent('task-1');
  expect(BackgroundFetch.finish).not.toHaveBeenCalled();
  await result;
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
});

test('does not configure while Background App Refresh is off', async () => {
  await startWithStatus(BackgroundFetch.STATUS_DENIED);
  expect(BackgroundFetch.configure).not.toHaveBeenCalled();
});

test.each([
  [false, 1],
  [true, 0],
])(
  'a headless event with timeout %s runs the task %i times and finishes',
  async (timeout, expectedRunCount) => {
    createBackgroundFetch(task);
    await runHeadlessTask({ taskId: 'task-1', timeout });
    expect(task).toHaveBeenCalledTimes(expectedRunCount);
    expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
  },
);
