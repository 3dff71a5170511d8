import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Divider from '../../../components/Divider';
import { spacing } from '../../../theme';
import AnswerBarChart, { PERCENT_UNIT } from './AnswerBarChart';
import AnswerLineChart from './AnswerLineChart';

const DEFAULT_DECIMALS = 2;

/** @param {{chart: import('../../../api/generated/types').ChartSpec}} props */
const AnswerChart = ({ chart }) => {
  const { t } = useTranslation('assistant');
  const { type, title, unit, valueDecimals = DEFAULT_DECIMALS } = chart;
  const Chart = type === 'bar' ? AnswerBarChart : AnswerLineChart;
  // A line chart has its unit on the axis, and a percentage on each value.
  const hasUnitInTitle = type === 'bar' && unit && unit !== PERCENT_UNIT;

  return (
    <View testID="answer-chart" style={styles.chart}>
      <Divider />
      <AppText variant="label" color="textSecondary">
        {hasUnitInTitle ? t('chart.titleWithUnit', { title, unit }) : title}
      </AppText>
      <Chart chart={chart} decimals={valueDecimals} />
    </View>
  );
};

export default AnswerChart;

const styles = StyleSheet.create({
  chart: { gap: spacing.sm, paddingVertical: 2 },
});
