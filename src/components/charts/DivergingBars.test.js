import { render, screen } from '@testing-library/react-native';

import DivergingBars from './DivergingBars';
import DriverBars from './DriverBars';

const ITEMS = [
  { label: 'Corn', value: 4 },
  { label: 'Oats', value: -1 },
];

it('grows bars from the centre, scaled to the largest magnitude', () => {
  render(<DivergingBars items={ITEMS} formatValue={String} />);
  const [corn, oats] = screen.getAllByTestId('bar-fill');
  expect(corn).toHaveStyle({ left: '50%', width: '50%' });
  expect(oats).toHaveStyle({ right: '50%', width: '12.5%' });
});

it('uses the whole track without isSigned', () => {
  render(
    <DivergingBars
      items={ITEMS.slice(0, 1)}
      formatValue={String}
      isSigned={false}
    />,
  );
  expect(screen.getByTestId('bar-fill')).toHaveStyle({ width: '100%' });
});

it('draws empty bars if all values are 0', () => {
  render(
    <DivergingBars
      items={[{ label: 'Corn', value: 0 }]}
      formatValue={String}
    />,
  );
  expect(screen.getByTestId('bar-fill')).toHaveStyle({ width: '0%' });
});

it('draws a driver on the fixed contribution scale and names its direction', () => {
  render(
    <DriverBars
      drivers={[{ name: 'Stocks', direction: 'down', contribution: -0.5 }]}
    />,
  );
  expect(screen.getByTestId('bar-fill')).toHaveStyle({ width: '25%' });
  expect(
    screen.getByLabelText('Stocks pushes the price down, −0.50'),
  ).toBeVisible();
});
