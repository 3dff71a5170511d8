import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import AppText from '../../../components/AppText';
import Notice from '../../../components/Notice';
import { formatTime, roundUpToMinute } from '../../../format';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useIsOffline } from '../../../hooks/useIsOffline';
import {
  quotaExpired,
  selectQuota,
} from '../../../store/slices/assistantSlice';

const REMAINING_COUNT_TIMEOUT_MS = 60_000;
const MAX_VISIBLE_REMAINING_COUNT = 5;

/** The limit is a sliding window, so a remaining count is only valid briefly. */
const useQuota = () => {
  const dispatch = useDispatch();
  const quota = useSelector(selectQuota);
  // Restarts the timer, which on Android does not count the phone's sleep.
  const hasLimitEnded = useCurrentTime() >= quota?.retryAt;

  useEffect(() => {
    if (!quota) {
      return undefined;
    }
    const delayMs = quota.retryAt
      ? quota.retryAt - Date.now()
      : REMAINING_COUNT_TIMEOUT_MS;
    const timer = setTimeout(() => dispatch(quotaExpired()), delayMs);
    return () => clearTimeout(timer);
  }, [dispatch, hasLimitEnded, quota]);

  return quota ?? {};
};

/** Explains why no question can be sent, or warns that few are left. */
const ComposerStatus = () => {
  const { t } = useTranslation('assistant');
  const isOffline = useIsOffline();
  const { retryAt, remainingCount } = useQuota();
  const limitMessage =
    retryAt &&
    t('composer.limitReached', {
      time: formatTime(roundUpToMinute(retryAt)),
    });
  useAnnouncement(limitMessage);

  if (isOffline) {
    return (
      <Notice
        tone="warning"
        icon="cloud-off-outline"
        message={t('composer.offline')}
      />
    );
  }
  if (limitMessage) {
    return <Notice tone="warning" icon="timer-sand" message={limitMessage} />;
  }
  if (remainingCount <= MAX_VISIBLE_REMAINING_COUNT) {
    return (
      <AppText variant="caption" color="textSecondary" align="center">
        {remainingCount > 0
          ? t('composer.questionsLeft', { count: remainingCount })
          : t('composer.noQuestionsLeft')}
      </AppText>
    );
  }
  return null;
};

export default ComposerStatus;
