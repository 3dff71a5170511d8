import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import DataTable from './DataTable';

it('labels a row for screen readers with its column titles', () => {
  render(
    <DataTable
      columns={[{ title: '' }, { title: 'Baseline' }, { title: 'Difference' }]}
      rows={[
        {
          key: '4',
          cells: ['4 weeks', '233.53', { text: '+6.47', isStrong: true }],
        },
      ]}
    />,
  );

  expect(screen.getByRole('row')).toHaveAccessibleName(
    '4 weeks, Baseline 233.53, Difference +6.47',
  );
});

it.each([
  [1, 1],
  [2, 2],
])(
  'at font scale %d, shows a column title of two rows %d times',
  (fontScale, expectedCount) => {
    Dimensions.set({
      window: { width: 390, height: 844, scale: 3, fontScale },
    });
    render(
      <DataTable
        columns={[{ title: '' }, { title: 'Baseline' }]}
        rows={['4', '12'].map(key => ({ key, cells: [key, '233.53'] }))}
      />,
    );

    expect(screen.getAllByText('Baseline')).toHaveLength(expectedCount);
  },
);
