import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { ERROR_KIND } from '../api/ApiError';
import { formatDateTime, roundUpToMinute } from '../format';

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
        return t('errors.rateLimited.actionWithTime', {
          time: formatDateTime(roundUpToMinute(error.retryAt)),
        });
      }
      return t(`errors.${getErrorKey(error)}.action`);
    },
    [t],
  );
};
