import { screen } from '@testing-library/react-native';
import { flushAsyncWork } from '../../dev/testing/flushAsyncWork';
import { pressButton } from '../../dev/testing/interactions';
import { renderWithProviders } from '../../dev/testing/renderWithProviders';
import NotificationPrompt from './NotificationPrompt';

const renderPrompt = () => renderWithProviders(<NotificationPrompt />);
const queryPrompt = () => screen.queryByRole('button', { name: 'Notify me' });

test('opens the system dialog only when the user accepts', async () => {
  const { push } = (await renderPrompt()).services;
  expect(push.getPermissionRequestCount()).toBe(0);
  await pressButton('Notify me');
  expect(push.getPermissionRequestCount()).toBe(1);
  expect(queryPrompt()).toBeNull();
});

test('stays dismissed after a relaunch', async () => {
  const app = await renderPrompt();
  await pressButton('Not now');
  await app.relaunch();
  expect(queryPrompt()).toBeNull();
});

test('disappears when another screen obtains the permission', async () => {
  const { push } = (await renderPrompt()).services;
  await flushAsyncWork(push.requestPermission);
  expect(queryPrompt()).toBeNull();
});
