import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Notice from '../../../components/Notice';
import { formatPercent, roundDecimal } from '../../../format';
import { spacing } from '../../../theme';
import Columns from '../Columns';
import Metric from '../Metric';
import {
  BREAKPOINTS,
  useIsNarrowerThan,
} from '../../../hooks/useIsNarrowerThan';
import { MIN_OUTCOME_COUNT } from './horizonAccuracy';
import OutcomeStrip from './OutcomeStrip';

const formatError = errorPct => formatPercent(errorPct, { signed: false });

const AccuracyMetrics = ({ horizon, isDetailed }) => {
  const { t } = useTranslation('forecasts', { keyPrefix: 'trackRecord' });
  const isNarrow = useIsNarrowerThan(BREAKPOINTS.regularPhone);
  const formatCoverage = insideCount =>
    t('coverage', { insideCount, outcomeCount: horizon.outcomeCount });
  const outerCoverage = formatCoverage(horizon.p10P90CoverageCount);
  const error = t('error', { error: formatError(horizon.mapePct) });
  const naiveError = formatError(horizon.naiveMapePct);

  return (
    <>
      {isDetailed ? (
        <>
          <Columns>
            <Metric value={outerCoverage} caption={t('outerCoverageDetail')} />
            <Metric
              value={formatCoverage(horizon.p25P75CoverageCount)}
              caption={t('innerCoverageDetail')}
            />
          </Columns>
          <Columns>
            <Metric value={error} caption={t('errorDetail')} />
            <Metric
              value={t('error', { error: naiveError })}
              caption={t('naiveErrorDetail')}
            />
          </Columns>
        </>
      ) : (
        <Columns>
          <Metric
            value={outerCoverage}
            caption={t(isNarrow ? 'shortOuterCoverage' : 'outerCoverage')}
          />
          <Metric
            value={error}
            caption={t(isNarrow ? 'shortNaiveError' : 'naiveError', {
              error: naiveError,
            })}
          />
        </Columns>
      )}
      {roundDecimal(horizon.mapePct, 1) >
        roundDecimal(horizon.naiveMapePct, 1) && (
        <Notice tone="warning" message={t('worseThanNaive')} />
      )}
    </>
  );
};

/** The scores of one `horizon` of `accuracy`, with the caveats that apply to them. */
const AccuracySummary = ({ accuracy, horizon, isDetailed = false }) => {
  const { t } = useTranslation('forecasts', { keyPrefix: 'trackRecord' });
  const caveats = [
    accuracy.backfilledCount > 0 &&
      t('backfilled', { count: accuracy.backfilledCount }),
    accuracy.withdrawnCount > 0 &&
      t('withdrawn', { count: accuracy.withdrawnCount }),
  ].filter(Boolean);

  return (
    <View style={styles.summary}>
      <OutcomeStrip outcomes={horizon.outcomes} />
      {horizon.outcomeCount >= MIN_OUTCOME_COUNT ? (
        <AccuracyMetrics horizon={horizon} isDetailed={isDetailed} />
      ) : (
        <View accessible>
          <AppText variant="bodyStrong">{t('tooFew.title')}</AppText>
          <AppText variant="bodySmall" color="textSecondary">
            {t('tooFew.message', {
              count: horizon.outcomeCount,
              minCount: MIN_OUTCOME_COUNT,
            })}
          </AppText>
        </View>
      )}
      {(isDetailed || caveats.length > 0) && (
        <AppText variant="caption" color="textSecondary">
          {caveats.join(' ') || t('noCaveats')}
        </AppText>
      )}
    </View>
  );
};

export default AccuracySummary;

const styles = StyleSheet.create({
  summary: { gap: spacing.md, marginTop: 2 },
});
