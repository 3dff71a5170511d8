import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import { formatRecentDate } from '../../../format';
import { sizes } from '../../../theme';
import Metric from '../Metric';
import {
  BREAKPOINTS,
  useIsNarrowerThan,
} from '../../../hooks/useIsNarrowerThan';

/** The chance of a price above the budget or, without a `probability`, the `placeholder` text. */
const BudgetChance = ({ probability, placeholder }) => {
  const { t } = useTranslation('forecasts');
  const isNarrow = useIsNarrowerThan(BREAKPOINTS.regularPhone);
  return (
    <View aria-live="polite" style={styles.container}>
      {probability ? (
        <Metric
          value={t(`budget.chance.${probability.qualifier}`, {
            pct: probability.probabilityAbovePct,
          })}
          caption={t(
            isNarrow ? 'budget.twoLineChanceCaption' : 'budget.chanceCaption',
            {
              date: formatRecentDate(probability.date),
            },
          )}
        />
      ) : (
        <AppText variant="caption" color="textSecondary">
          {placeholder}
        </AppText>
      )}
    </View>
  );
};

export default BudgetChance;

const styles = StyleSheet.create({
  container: { minHeight: sizes.control, justifyContent: 'center' },
});
