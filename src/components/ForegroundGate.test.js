import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { createFakeAppState } from '../../dev/fakes/appState';
import ForegroundGate from './ForegroundGate';

const renderGate = initialState => {
  const appState = createFakeAppState(initialState);
  render(
    <ForegroundGate appState={appState}>
      <Text>Content</Text>
    </ForegroundGate>,
  );
  return state => act(() => appState.setState(state));
};

test('mounts nothing until a background launch reaches the foreground', () => {
  const setAppState = renderGate('background');
  expect(screen.queryByText('Content')).toBeNull();
  setAppState('active');
  expect(screen.getByText('Content')).toBeVisible();
});

test('keeps its children mounted in the background', () => {
  const setAppState = renderGate('active');
  setAppState('background');
  expect(screen.getByText('Content')).toBeVisible();
});
