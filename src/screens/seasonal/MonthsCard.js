import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import ChangePill from '../../components/ChangePill';
import Divider from '../../components/Divider';
import ListRow from '../../components/ListRow';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing } from '../../theme';
import MonthCell from './MonthCell';
import { getMonthName } from './monthName';

const HALF_YEAR_MONTH_COUNT = 6;

const MonthsCard = ({ months }) => {
  const { t } = useTranslation('seasonal', { keyPrefix: 'months' });
  const [selectedIndex, setSelectedIndex] = useState(new Date().getMonth());
  const isLargeText = useIsLargeText();
  const selectedMonth = months[selectedIndex];
  // Two rows make each cell as wide as a touch target.
  const rows = [
    months.slice(0, HALF_YEAR_MONTH_COUNT),
    months.slice(HALF_YEAR_MONTH_COUNT),
  ];
  const hasUniformYearCount = months.every(
    ({ yearCount }) => yearCount === months[0].yearCount,
  );

  const describeRises = ({ riseCount, yearCount }) =>
    yearCount > 0 ? t('rises', { riseCount, count: yearCount }) : t('noData');

  return (
    <Card
      title={t('title')}
      trailing={
        hasUniformYearCount
          ? t('legendWithCount', { count: months[0].yearCount })
          : t('legend')
      }
    >
      {rows.map(row => (
        <View key={row[0].month} style={styles.row}>
          {row.map(item => (
            <MonthCell
              key={item.month}
              statistics={item}
              description={describeRises(item)}
              showsYearCount={!hasUniformYearCount}
              isSelected={item === selectedMonth}
              onPress={() => setSelectedIndex(months.indexOf(item))}
            />
          ))}
        </View>
      ))}
      <Divider style={styles.divider} />
      <ListRow
        testID="month-detail"
        title={getMonthName(selectedMonth.month)}
        subtitle={describeRises(selectedMonth)}
        trailing={
          selectedMonth.meanChangePct !== null && (
            <View
              style={isLargeText ? styles.stackedMeanChange : styles.meanChange}
            >
              <ChangePill value={selectedMonth.meanChangePct} />
              <AppText variant="caption" color="textSecondary">
                {t('meanChange')}
              </AppText>
            </View>
          )
        }
        style={[styles.detail, isLargeText && styles.stackedDetail]}
      />
    </Card>
  );
};

export default memo(MonthsCard);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -5, marginBottom: 5 },
  divider: { marginTop: spacing.sm },
  detail: { paddingBottom: 0 },
  stackedDetail: { flexWrap: 'wrap' },
  stackedMeanChange: { width: '100%', alignItems: 'flex-start', gap: 2 },
  meanChange: { alignItems: 'flex-end', gap: 2 },
});
