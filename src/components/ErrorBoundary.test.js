import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { renderWithProviders } from '../../dev/testing/renderWithProviders';
import ErrorBoundary from './ErrorBoundary';

test('reports a rendering error and restarts its children', async () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const error = new Error('render failed');
  let shouldThrow = true;
  const Content = () => {
    if (shouldThrow) {
      throw error;
    }
    return <Text>Content</Text>;
  };

  const app = await renderWithProviders(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );
  expect(app.services.crashReporter.getErrors()).toEqual([error]);

  shouldThrow = false;
  fireEvent.press(screen.getByRole('button', { name: 'Restart' }));
  expect(screen.getByText('Content')).toBeVisible();
});
