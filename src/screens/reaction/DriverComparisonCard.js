import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import DivergingBars from '../../components/charts/DivergingBars';
import { formatDate, formatPercent } from '../../format';
import { spacing } from '../../theme';
import { formatExactNumber } from './shock';

const EFFECT_FIELDS = ['riseEffectPct', 'fallEffectPct'];

const getMagnitude = effect =>
  Math.max(...EFFECT_FIELDS.map(field => Math.abs(effect[field])));

/** Each driver's effect at `horizon`, strongest first, with all bars on one scale. */
const DriverComparisonCard = ({ result, horizon }) => {
  const { t } = useTranslation('reaction');
  const shock = formatExactNumber(Math.abs(result.shockPct));
  const effects = result.driverEffects
    .filter(({ horizonWeeks }) => horizonWeeks === horizon.horizonWeeks)
    .sort((first, second) => getMagnitude(second) - getMagnitude(first));

  const renderBars = field => (
    <View key={field} style={styles.group}>
      <AppText variant="label" color="textSecondary">
        {t(`comparison.${field}`, { shock })}
      </AppText>
      <DivergingBars
        testID={`${field}-bar`}
        items={effects.map(effect => ({
          label: effect.driver,
          value: effect[field],
        }))}
        maxMagnitude={Math.max(...effects.map(getMagnitude))}
        formatValue={formatPercent}
      />
    </View>
  );

  return (
    <Card
      title={t('comparison.title')}
      trailing={t('horizonDate', { date: formatDate(horizon.date) })}
    >
      {result.shockPct === 0 ? (
        <AppText variant="bodySmall" color="textSecondary">
          {t('comparison.noShock')}
        </AppText>
      ) : (
        <View style={styles.groups}>{EFFECT_FIELDS.map(renderBars)}</View>
      )}
    </Card>
  );
};

export default memo(DriverComparisonCard);

const styles = StyleSheet.create({
  groups: { gap: spacing.lg },
  group: { gap: spacing.sm },
});
