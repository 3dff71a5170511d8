import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import { formatContribution } from '../../../components/charts/DriverBars';
import { spacing } from '../../../theme';

const DriverChanges = ({ changes }) => {
  const { t } = useTranslation('forecasts');
  return (
    <View style={styles.list}>
      <AppText variant="caption" color="textSecondary">
        {t(
          changes.length > 0
            ? 'revision.changedDrivers'
            : 'revision.sameDrivers',
        )}
      </AppText>
      {changes.map(({ name, kind, previousContribution, contribution }) => (
        <View key={name} accessible style={styles.row}>
          <AppText variant="bodySmall" style={styles.name}>
            {name}
          </AppText>
          <AppText variant="label" tabular>
            {t(`revision.driverChange.${kind}`, {
              previous: formatContribution(previousContribution),
              current: formatContribution(contribution),
            })}
          </AppText>
        </View>
      ))}
    </View>
  );
};

export default DriverChanges;

const styles = StyleSheet.create({
  list: { gap: 6 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  name: { flexShrink: 1 },
});
