import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Text } from 'react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { Circle, Path } from 'react-native-svg';
import { Curve } from 'victory-native';

import { renderWithProviders } from '../../../dev/testing/renderWithProviders';
import TimeSeriesChart from './TimeSeriesChart';

const DATES = ['2026-03-08', '2026-03-15', '2026-03-22', '2026-03-29'];

const createLine = (id, values) => ({
  id,
  label: id,
  points: values.map((value, index) => ({ date: DATES[index], value })),
});

const renderChart = props =>
  renderWithProviders(
    <TimeSeriesChart
      lines={[createLine('Corn', [200, 210, 205, 220])]}
      unit="EUR/t"
      summary="Corn rose."
      {...props}
    />,
  );

const startDrag = x => {
  const pan = createGestureController('chart-pan');
  act(() => {
    pan.begin({ x });
    pan.activate({ x });
  });
  return pan;
};

const tapChart = x => {
  const tap = createGestureController('chart-tap');
  act(() => {
    tap.begin({ x });
    tap.activate({ x });
    tap.end({ x });
  });
};

const getReadout = () => screen.getByTestId('chart-readout');

describe('drawing', () => {
  it('draws a point before a null as a dot, and the rest as a line', async () => {
    await renderChart({ lines: [createLine('Corn', [200, null, 205, 220])] });
    const line = within(screen.getByTestId('chart-line-Corn'));
    expect(line.UNSAFE_getAllByType(Circle)).toHaveLength(1);
    expect(line.UNSAFE_getByType(Path).props.d).toMatch(/^M[\d.,]+L[\d.,]+$/);
  });

  it('gives six lines six colours', async () => {
    await renderChart({
      lines: [...'ABCDEF'].map(id => createLine(id, [1, 2])),
    });
    const colors = screen
      .UNSAFE_getAllByType(Curve)
      .map(curve => curve.props.style.stroke);
    expect(new Set(colors).size).toBe(6);
  });

  it('leaves a line without values out of the legend', async () => {
    await renderChart({
      lines: [createLine('Corn', [1, 2]), createLine('Oats', [null])],
    });
    expect(screen.getByTestId('chart-legend')).toHaveTextContent('Corn');
  });

  it('shows a message if no series has values', async () => {
    await renderChart({ lines: [createLine('Corn', [])] });
    expect(screen.getByText('There are no prices to draw yet.')).toBeVisible();
  });

  it('fits the plot to the measured width', async () => {
    await renderChart();
    fireEvent(screen.getByTestId('chart'), 'layout', {
      nativeEvent: { layout: { width: 250 } },
    });
    const lastX = screen.UNSAFE_getByType(Curve).props.scale.x(DATES[3]);
    expect(lastX).toBeGreaterThan(200);
    expect(lastX).toBeLessThan(250);
  });
});

describe('crosshair', () => {
  it('reads the last date without a selection', async () => {
    await renderChart();
    expect(getReadout()).toHaveTextContent('29 Mar 2026Corn220.00');
    expect(screen.queryByTestId('chart-crosshair')).toBeNull();
  });

  it('shows the title before the date', async () => {
    await renderChart({ title: 'Prices' });
    expect(getReadout()).toHaveTextContent(/^Prices29 Mar 2026/);
  });

  it('snaps to the nearest point during a drag', async () => {
    await renderChart();
    startDrag(20);
    expect(getReadout()).toHaveTextContent('8 Mar 2026Corn200.00');
    expect(screen.getByTestId('chart-crosshair')).toBeVisible();
  });

  it('disappears when the drag ends', async () => {
    await renderChart();
    const pan = startDrag(20);
    act(() => pan.end());
    expect(screen.queryByTestId('chart-crosshair')).toBeNull();
  });

  it('triggers one haptic tick per selected point', async () => {
    const { services } = await renderChart();
    const trigger = jest.spyOn(services.haptics, 'trigger');
    const pan = startDrag(20);
    [21, 22, 240, 241].forEach(x => act(() => pan.update({ x })));
    expect(trigger.mock.calls).toEqual([['selection'], ['selection']]);
  });

  it('does not re-render the series during a drag', async () => {
    await renderChart();
    const propsBeforeDrag = screen.UNSAFE_getByType(Curve).props;
    const pan = startDrag(20);
    act(() => pan.update({ x: 240 }));
    expect(screen.UNSAFE_getByType(Curve).props).toBe(propsBeforeDrag);
  });

  it('stays after a tap until the next tap', async () => {
    await renderChart();
    tapChart(20);
    expect(getReadout()).toHaveTextContent(/^8 Mar/);
    tapChart(240);
    expect(getReadout()).toHaveTextContent(/^29 Mar/);
  });

  it('keeps the selected date when the series change', async () => {
    const { rerender } = await renderChart();
    tapChart(20);
    rerender(
      <TimeSeriesChart
        lines={[createLine('Oats', [150, 160])]}
        summary="Oats rose."
      />,
    );
    expect(getReadout()).toHaveTextContent('8 Mar 2026Oats150.00');
  });

  it('passes the points of defaultDate to renderReadout', async () => {
    await renderChart({
      defaultDate: DATES[1],
      renderReadout: ({ points }) => <Text>Value {points.Corn.value}</Text>,
    });
    expect(screen.getByText('Value 210')).toBeVisible();
  });
});

describe('screen reader', () => {
  it.each([
    ['decrement', '22 March 2026, Corn 205.00'],
    ['increment', '29 March 2026, Corn 220.00'],
  ])('%s from the last point reads "%s"', async (actionName, text) => {
    await renderChart();
    const chart = screen.getByRole('adjustable', { name: 'Corn rose.' });
    fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName } });
    expect(chart).toHaveAccessibilityValue({ text });
  });
});
