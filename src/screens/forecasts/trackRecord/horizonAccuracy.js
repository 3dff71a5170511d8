import { i18n } from '../../../i18n';

/** Fewer outcomes are too few to judge. */
export const MIN_OUTCOME_COUNT = 8;

/** Returns the entry for `horizonWeeks`, or an empty one if the server scored none. */
export const getHorizonAccuracy = (accuracy, horizonWeeks) =>
  accuracy.horizons.find(horizon => horizon.horizonWeeks === horizonWeeks) ?? {
    horizonWeeks,
    outcomeCount: 0,
    outcomes: [],
  };

export const hasOutcomes = accuracy =>
  accuracy.horizons.some(({ outcomeCount }) => outcomeCount > 0);

/** "40 forecasts, 12 weeks ahead" */
export const describeScope = ({ outcomeCount, horizonWeeks }) =>
  i18n.t('forecasts:trackRecord.scope', {
    count: outcomeCount,
    horizon: i18n.t('common:weeks', { count: horizonWeeks }),
  });
