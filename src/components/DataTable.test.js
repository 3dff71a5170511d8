import { render, screen } from '@testing-library/react-native';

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
