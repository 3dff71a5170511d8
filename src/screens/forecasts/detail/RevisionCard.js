import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import DataTable from '../../../components/DataTable';
import Divider from '../../../components/Divider';
import ListRow from '../../../components/ListRow';
import SwitchRow from '../../../components/SwitchRow';
import {
  formatDate,
  formatPercent,
  formatPrice,
  formatRecentDate,
  getDirection,
} from '../../../format';
import { getToneColors, spacing, useTheme } from '../../../theme';
import AnalystNote from './AnalystNote';
import DriverChanges from './DriverChanges';

const MedianChanges = ({ forecast: { revision, asOfDate }, decimals }) => {
  const { t } = useTranslation('forecasts');
  const { colors } = useTheme();

  if (revision.changes.length === 0) {
    return (
      <AppText variant="bodySmall" color="textSecondary">
        {t('revision.noCommonDates')}
      </AppText>
    );
  }
  return (
    <DataTable
      columns={[
        { title: t('revision.medianFor'), flex: 1.1 },
        { title: formatDate(revision.previousAsOfDate) },
        { title: formatDate(asOfDate) },
        { title: t('revision.change') },
      ]}
      rows={revision.changes.map(({ date, previousP50, p50, changePct }) => ({
        key: date,
        cells: [
          formatDate(date),
          formatPrice(previousP50, decimals),
          formatPrice(p50, decimals),
          {
            text: formatPercent(changePct),
            color: getToneColors(colors, getDirection(changePct)).foreground,
            isStrong: true,
          },
        ],
      }))}
    />
  );
};

const RevisionCard = ({
  commodity,
  forecast,
  showsPreviousMedian,
  onPreviousMedianChange,
}) => {
  const { t } = useTranslation('forecasts');
  const navigation = useNavigation();
  const { revision, analystNote } = forecast;

  if (!revision) {
    return (
      <Card title={t('revision.first.title')}>
        <View style={styles.sections}>
          <AppText variant="bodySmall" color="textSecondary">
            {t('revision.first.message')}
          </AppText>
          <AnalystNote text={analystNote} />
        </View>
      </Card>
    );
  }

  return (
    <Card title={t('revision.title')} style={styles.cardWithRows}>
      <View style={styles.sections}>
        <MedianChanges forecast={forecast} decimals={commodity.priceDecimals} />
        <DriverChanges changes={revision.driverChanges} />
        <AnalystNote text={analystNote} />
      </View>
      <View style={styles.rows}>
        {revision.changes.length > 0 && (
          <>
            <SwitchRow
              title={t('revision.showPreviousMedian')}
              value={showsPreviousMedian}
              onValueChange={onPreviousMedianChange}
            />
            <Divider />
          </>
        )}
        <ListRow
          title={t('revision.openPrevious', {
            date: formatRecentDate(revision.previousAsOfDate),
          })}
          onPress={() =>
            navigation.push('ForecastDetail', {
              forecastId: revision.previousForecastId,
            })
          }
        />
      </View>
    </Card>
  );
};

export default RevisionCard;

const styles = StyleSheet.create({
  cardWithRows: { paddingBottom: 2 },
  sections: { gap: spacing.md },
  rows: { marginTop: spacing.xs },
});
