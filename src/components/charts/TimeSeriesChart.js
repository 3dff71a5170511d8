import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { maxFontScales, spacing, useTheme } from '../../theme';
import AppText from '../AppText';
import { MAX_AXIS_FONT_SCALE } from './AxisText';
import ChartCrosshair from './ChartCrosshair';
import ChartLegend from './ChartLegend';
import ChartPlot from './ChartPlot';
import { computeChartLayout } from './model/chartLayout';
import { computeReadoutLayout } from './model/readoutLayout';
import { hasValue } from './model/segments';
import { createSnapPoints } from './model/snapPoints';
import { applyBandStyles, applyLineStyles } from './seriesStyles';

/**
 * @typedef {object} Line
 * @property {string} id
 * @property {string} label
 * @property {{date: string, value: number | null, isAnchor?: boolean}[]} points
 *   In date order. A point with `isAnchor` is drawn but cannot be selected.
 * @property {'history' | 'median' | 'reference' | 'highlight'} [role] Sets the defaults of the fields below.
 * @property {string} [color] A key or a value of the theme's colours.
 * @property {boolean} [isDashed]
 * @property {boolean} [isScatter] Draws the dots and no line.
 * @property {boolean} [hasDots]
 * @property {boolean} [hasEndDot]
 * @property {boolean} [spansGaps] Connects points across missing dates, though not across nulls.
 *
 * @typedef {object} Band
 * @property {string} id
 * @property {string} label
 * @property {{date: string, low: number | null, high: number | null, isAnchor?: boolean}[]} points
 * @property {boolean} [spansGaps] True by default.
 */

const NO_BANDS = [];
/** Gutters, card padding and border; gives the width before the first layout event. */
const CARD_INSET = 4 * spacing.lg + 2;

const hasValues = series =>
  series.points.some(point => hasValue(point) && !point.isAnchor);

/**
 * Lines and bands over dates, with axes, legend, crosshair and readout. Memoize
 * `lines` and `bands`: the plot is redrawn when their identity changes.
 *
 * @param {object} props
 * @param {Line[]} props.lines The first is drawn on top.
 * @param {Band[]} [props.bands] Widest first.
 * @param {string} props.summary One sentence for screen readers.
 * @param {string} [props.title] Shown beside the date of the default readout.
 * @param {string} [props.dividerDate] A vertical line between past and future.
 * @param {{value: number, label: string}} [props.referenceLine]
 * @param {string} [props.defaultDate] The readout's date without a selection; otherwise the last.
 * @param {string} [props.startDate] Extends the date axis to the left.
 * @param {boolean} [props.showsYear] Whether month labels name a new year.
 * @param {(snapPoint: import('./model/snapPoints').SnapPoint) => React.ReactNode} [props.renderReadout]
 *   Replaces the readout. Its height must not depend on `snapPoint`.
 */
const TimeSeriesChart = ({
  lines,
  bands = NO_BANDS,
  summary,
  title,
  unit,
  decimals = 2,
  height = 220,
  dividerDate,
  referenceLine,
  defaultDate,
  startDate,
  showsYear = true,
  renderReadout,
  testID = 'chart',
}) => {
  const { t } = useTranslation('charts');
  const { colors } = useTheme();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(windowWidth - CARD_INSET);
  const referenceValue = referenceLine?.value;

  const model = useMemo(() => {
    const styledLines = applyLineStyles(lines, colors).filter(hasValues);
    const styledBands = applyBandStyles(bands.filter(hasValues), colors);
    const allSeries = [...styledLines, ...[...styledBands].reverse()];
    if (allSeries.length === 0) {
      return null;
    }
    const layout = computeChartLayout({
      points: allSeries.flatMap(series => series.points),
      includedDates: [startDate, dividerDate].filter(Boolean),
      fontScale: Math.min(fontScale, MAX_AXIS_FONT_SCALE),
      referenceValue,
      decimals,
      showsYear,
      width,
      height,
    });
    const snapPoints = createSnapPoints(allSeries, layout.getX);
    const readoutLayout = computeReadoutLayout({
      snapPoints,
      decimals,
      width,
      fontScale: Math.min(fontScale, maxFontScales.content),
    });
    return {
      styledLines,
      styledBands,
      allSeries,
      layout,
      snapPoints,
      readoutLayout,
    };
  }, [
    lines,
    bands,
    colors,
    startDate,
    dividerDate,
    fontScale,
    referenceValue,
    decimals,
    showsYear,
    width,
    height,
  ]);

  if (!model) {
    return (
      <AppText variant="bodySmall" color="textSecondary">
        {t('empty')}
      </AppText>
    );
  }

  // A screen that is hidden in its stack can report a width of 0.
  const handleLayout = ({ nativeEvent }) =>
    setWidth(Math.floor(nativeEvent.layout.width) || width);

  return (
    <View onLayout={handleLayout} style={styles.chart}>
      <ChartCrosshair
        layout={model.layout}
        snapPoints={model.snapPoints}
        defaultDate={defaultDate}
        decimals={decimals}
        summary={summary}
        title={title}
        readoutLayout={model.readoutLayout}
        renderReadout={renderReadout}
        testID={testID}
      >
        <ChartPlot
          layout={model.layout}
          lines={model.styledLines}
          bands={model.styledBands}
          unit={unit}
          decimals={decimals}
          dividerDate={dividerDate}
          referenceValue={referenceValue}
          referenceLabel={referenceLine?.label}
        />
      </ChartCrosshair>
      <ChartLegend allSeries={model.allSeries} />
    </View>
  );
};

export default TimeSeriesChart;

const styles = StyleSheet.create({
  chart: { alignSelf: 'stretch', gap: spacing.sm },
});
