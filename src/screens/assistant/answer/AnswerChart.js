import { StyleSheet, View } from 'react-native';

import Divider from '../../../components/Divider';
import { spacing } from '../../../theme';
import AnswerBarChart from './AnswerBarChart';
import AnswerLineChart from './AnswerLineChart';

const DEFAULT_DECIMALS = 2;

/** @param {{chart: import('../../../api/generated/types').ChartSpec}} props */
const AnswerChart = ({ chart }) => {
  const Chart = chart.type === 'bar' ? AnswerBarChart : AnswerLineChart;
  return (
    <View testID="answer-chart" style={styles.chart}>
      <Divider />
      <Chart chart={chart} decimals={chart.valueDecimals ?? DEFAULT_DECIMALS} />
    </View>
  );
};

export default AnswerChart;

const styles = StyleSheet.create({
  chart: { gap: spacing.sm, paddingVertical: 2 },
});
