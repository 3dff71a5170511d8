import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Notice from '../../components/Notice';
import Tag from '../../components/Tag';
import { formatPercent } from '../../format';
import { spacing } from '../../theme';
import { getMonthName } from './monthName';
import { MIN_RELIABLE_YEAR_COUNT } from './yearLimits';

const Headline = ({ result: { pattern, includedYears, years } }) => {
  const { t } = useTranslation('seasonal');
  const count = includedYears.length;
  return (
    <View style={styles.headline}>
      {count < years && (
        <Tag
          tone="accent"
          icon="calendar-alert-outline"
          label={t('years.available', { count, requestedCount: years })}
          style={styles.availability}
        />
      )}
      <AppText role="heading" variant="cardTitle">
        {t(pattern.isClear ? 'headline.clear' : 'headline.unclear', {
          lowMonth: getMonthName(pattern.lowMonth),
          highMonth: getMonthName(pattern.highMonth),
        })}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {t('headline.evidence', {
          amplitude: formatPercent(pattern.amplitudePct, { signed: false }),
          consistentYearCount: pattern.consistentYearCount,
          comparedYearCount: pattern.comparedYearCount,
        })}
      </AppText>
      {count < MIN_RELIABLE_YEAR_COUNT && (
        <Notice
          tone="warning"
          message={t('years.caution', { count })}
          style={styles.caution}
        />
      )}
    </View>
  );
};

export default Headline;

const styles = StyleSheet.create({
  headline: { gap: spacing.xs },
  availability: { alignSelf: 'flex-start', marginBottom: spacing.xs },
  caution: { marginTop: spacing.xs },
});
