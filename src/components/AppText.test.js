import { render, screen } from '@testing-library/react-native';

import AppText from './AppText';

it.each([
  [1, 1, 19],
  [2, 1.5, 55],
])(
  'makes fitted text of %d lines at scale %d taller than those lines',
  (lineCount, maxScale, expectedHeight) => {
    render(
      <AppText
        variant="label"
        adjustsFontSizeToFit
        numberOfLines={lineCount}
        maxFontSizeMultiplier={maxScale}
      >
        228.50
      </AppText>,
    );

    expect(screen.getByText('228.50')).toHaveStyle({
      minHeight: expectedHeight,
    });
  },
);
