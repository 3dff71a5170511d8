import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import DataTable from '../../components/DataTable';
import { formatNumber, formatPrice } from '../../format';
import { spacing } from '../../theme';

/** Four columns fill the card of a 320-point screen. */
const MIN_COLUMN_WIDTH = 63.5;

const HorizonTable = ({ horizons, decimals }) => {
  const { t } = useTranslation('reaction');
  return (
    <DataTable
      columns={[
        { title: '' },
        { title: t('chart.baseline'), flex: 0.9 },
        { title: t('chart.shifted'), flex: 1.15 },
        { title: t('difference'), flex: 1.1 },
      ]}
      rows={horizons.map(({ horizonWeeks, baseline, shifted, difference }) => ({
        key: String(horizonWeeks),
        cells: [
          t('common:weeks', { count: horizonWeeks }),
          formatPrice(baseline, decimals),
          formatPrice(shifted, decimals),
          {
            text: formatNumber(difference, { decimals, signed: true }),
            isStrong: true,
          },
        ],
      }))}
      minColumnWidth={MIN_COLUMN_WIDTH}
      style={styles.table}
    />
  );
};

export default HorizonTable;

const styles = StyleSheet.create({
  table: { marginTop: spacing.sm, marginBottom: -spacing.xs },
});
