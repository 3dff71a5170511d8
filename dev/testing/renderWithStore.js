import { render } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { flushAsyncWork } from './flushAsyncWork';

/** Renders a tree that contains a `StoreProvider`, and waits for its start-up. */
export const renderWithStore = async (element, options) => {
  const { rerender, unmount, UNSAFE_getByType } = render(element, options);
  await flushAsyncWork();
  return { rerender, unmount, store: UNSAFE_getByType(Provider).props.store };
};
