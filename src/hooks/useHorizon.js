import { usePreference } from './usePreference';

const DEFAULT_HORIZON_WEEKS = 12;

/**
 * Returns `[horizonWeeks, setHorizonWeeks]`. The choice is shared by all
 * forecasts; where `horizons` lacks it, the longest one applies.
 */
export const useHorizon = horizons => {
  const [storedWeeks, setHorizonWeeks] = usePreference('horizonWeeks');
  const preferredWeeks = storedWeeks ?? DEFAULT_HORIZON_WEEKS;
  return [
    horizons.includes(preferredWeeks) ? preferredWeeks : Math.max(...horizons),
    setHorizonWeeks,
  ];
};
