import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import FakeLinearGradient from '../../dev/fakes/FakeLinearGradient';
import { renderWithProviders } from '../../dev/testing/renderWithProviders';
import AppText from './AppText';
import HeaderGradient from './HeaderGradient';

const PADDED_STYLE = { paddingTop: 47 };

it('passes neither padding nor children to the native gradient', async () => {
  await renderWithProviders(
    <HeaderGradient style={PADDED_STYLE}>
      <AppText>Sheaf</AppText>
    </HeaderGradient>,
    { login: null },
  );

  const { style, children } = screen.UNSAFE_getByType(FakeLinearGradient).props;
  expect(style).toBe(StyleSheet.absoluteFill);
  expect(children).toBeUndefined();
});
