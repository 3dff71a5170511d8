import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../theme';
import ChartAxes from './ChartAxes';
import ChartBand from './ChartBand';
import ChartLine from './ChartLine';
import ChartReferenceLine from './ChartReferenceLine';

/** The static layer of a chart: everything that the crosshair does not change. */
const ChartPlot = ({
  layout,
  lines,
  bands,
  unit,
  decimals,
  dividerDate,
  referenceValue,
  referenceLabel,
}) => {
  const { colors } = useTheme();
  return (
    <View style={styles.plot}>
      <Svg width={layout.width} height={layout.height}>
        <Path
          d={layout.valueLabels
            .map(({ y }) => `M0,${y}H${layout.right}`)
            .join('')}
          stroke={colors.border}
        />
        {bands.map(band => (
          <ChartBand key={band.id} band={band} layout={layout} />
        ))}
        {dividerDate && (
          <Path
            d={`M${layout.getX(dividerDate)},0V${layout.bottom}`}
            stroke={colors.textSecondary}
            strokeDasharray="2 3"
          />
        )}
        {[...lines].reverse().map(line => (
          <ChartLine key={line.id} line={line} layout={layout} />
        ))}
      </Svg>
      <ChartAxes layout={layout} unit={unit} dividerDate={dividerDate} />
      {referenceValue !== undefined && (
        <ChartReferenceLine
          layout={layout}
          value={referenceValue}
          label={referenceLabel}
          decimals={decimals}
        />
      )}
    </View>
  );
};

export default memo(ChartPlot);

const styles = StyleSheet.create({
  plot: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
