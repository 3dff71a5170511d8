import { screen } from '@testing-library/react-native';
import fc from 'fast-check';

import { renderWithProviders } from '../../../../dev/testing/renderWithProviders';
import { chartOrNullSchema } from '../../../api/schemas';
import AnswerChart from './AnswerChart';

const dates = fc
  .date({
    min: new Date('1990-01-01'),
    max: new Date('2060-01-01'),
    noInvalidDate: true,
  })
  .map(date => date.toISOString().slice(0, 10));

const values = fc.integer({ min: -1e8, max: 1e8 }).map(value => value / 1e4);

const bandPoints = fc.tuple(dates, values, values).map(([x, ...bounds]) => ({
  x,
  low: Math.min(...bounds),
  high: Math.max(...bounds),
}));

const series = fc.record({
  name: fc.string(),
  role: fc.constantFrom(
    undefined,
    'history',
    'median',
    'reference',
    'highlight',
  ),
  points: fc.array(fc.record({ x: dates, y: values }), { minLength: 1 }),
});

const charts = fc.record(
  {
    type: fc.constantFrom('line', 'bar'),
    title: fc.string(),
    series: fc.array(series, { minLength: 1, maxLength: 4 }),
    bands: fc.array(
      fc.record({ name: fc.string(), points: fc.array(bandPoints) }),
      { maxLength: 3 },
    ),
    unit: fc.constantFrom('', '%', 'EUR/t'),
    valueDecimals: fc.nat(4),
    dividerDate: dates,
  },
  { requiredKeys: ['type', 'title', 'series'] },
);

test('draws any valid chart spec with finite geometry', async () => {
  const { rerender } = await renderWithProviders(<></>);

  fc.assert(
    fc.property(charts, chart => {
      rerender(<AnswerChart chart={chartOrNullSchema.parse(chart)} />);

      const geometry = screen
        .getByTestId('answer-chart')
        .findAll(node => typeof node.type === 'string')
        .map(
          ({ props }) =>
            `${props.d} ${props.cx} ${props.cy} ${JSON.stringify(props.style)}`,
        );
      expect(screen.getAllByTestId(/^(chart-line-|bar$)/)).not.toHaveLength(0);
      expect(geometry.join()).not.toMatch(/NaN|Infinity/);
    }),
    { seed: 1, numRuns: 40 },
  );
});
