import { zSeasonalRequest } from '../../api/generated/schemas';

export const MIN_YEAR_COUNT = zSeasonalRequest.shape.years.minValue;
export const MAX_YEAR_COUNT = zSeasonalRequest.shape.years.maxValue;
export const DEFAULT_YEAR_COUNT = 10;

/** A result from fewer years shows a caution. */
export const MIN_RELIABLE_YEAR_COUNT = 5;
