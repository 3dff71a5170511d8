import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { ERROR_KIND } from '../api/ApiError';
import { formatDateTime } from '../format';

const MINUTE_MS = 60_000;

const ERROR_KEYS = {
  [ERROR_KIND.network]: 'offline',
  [ERROR_KIND.timeout]: 'timeout',
  [ERROR_KIND.notEntitled]: 'notEntitled',
  [ERROR_KIND.notFound]: 'notFound',
  [ERROR_KIND.rateLimited]: 'rateLimited',
};

/** Returns the key of an API error under `errors` in the common namespace. */
export const getErrorKey = error => ERROR_KEYS[error.kind] ?? 'unexpected';

/** Returns a function that turns the API error of a failed action into a sentence. */
export const useErrorMessage = () => {
  const { t } = useTranslation();
  return useCallback(
    error => {
      if (error.kind === ERROR_KIND.rateLimited && error.retryAt) {
        // Rounds up, so that an attempt at the displayed minute is accepted.
        const retryAt = Math.ceil(error.retryAt / MINUTE_MS) * MINUTE_MS;
        return t('errors.rateLimited.actionWithTime', {
          time: formatDateTime(retryAt),
        });
      }
      return t(`errors.${getErrorKey(error)}.action`);
    },
    [t],
  );
};
