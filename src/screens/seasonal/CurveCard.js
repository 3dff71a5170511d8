import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Card from '../../components/Card';
import Chip from '../../components/Chip';
import ChipRow from '../../components/ChipRow';
import Notice from '../../components/Notice';
import SegmentedControl from '../../components/SegmentedControl';
import { spacing } from '../../theme';
import CurveNote from './CurveNote';
import Headline from './Headline';
import SeasonalChart from './SeasonalChart';
import { resolvePastYear } from './seasonalSeries';

/** `onOptionsChange` receives `{showsPrices}` or `{showsTrend}`. */
const CurveCard = ({
  result,
  commodity,
  prefersPrices,
  showsTrend,
  onOptionsChange,
}) => {
  const { t } = useTranslation('seasonal');
  const [selectedYear, setSelectedYear] = useState();
  const { currentYear, includedYears, prices } = result;
  const pastYear = resolvePastYear(result, selectedYear);
  const showsPrices = prefersPrices && Boolean(prices);

  return (
    <Card style={styles.card}>
      <Headline result={result} />
      <SeasonalChart
        result={result}
        commodity={commodity}
        showsPrices={showsPrices}
        showsTrend={showsTrend}
        pastYear={pastYear}
      />
      <View style={styles.options}>
        <ChipRow>
          <Chip
            icon="trending-up"
            label={t('chart.trend')}
            isSelected={showsTrend}
            onPress={() => onOptionsChange({ showsTrend: !showsTrend })}
          />
          {[...includedYears].reverse().map(year => (
            <Chip
              key={year}
              label={String(year)}
              isSelected={year === pastYear}
              onPress={() => setSelectedYear(year === pastYear ? null : year)}
            />
          ))}
        </ChipRow>
        {prices ? (
          <SegmentedControl
            label={t('scale.label')}
            options={[
              { value: false, label: t('scale.index') },
              { value: true, label: t('scale.prices') },
            ]}
            value={showsPrices}
            onChange={value => onOptionsChange({ showsPrices: value })}
          />
        ) : (
          <Notice
            message={t('notes.noBase', {
              year: currentYear,
              previousYear: currentYear - 1,
            })}
          />
        )}
        <CurveNote
          result={result}
          commodity={commodity}
          showsPrices={showsPrices}
        />
      </View>
    </Card>
  );
};

export default memo(CurveCard);

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  options: { gap: spacing.sm },
});
