import { useTranslation } from 'react-i18next';

import { getErrorKey } from '../hooks/useErrorMessage';
import StateView from './StateView';

const STATES = {
  offline: { icon: 'cloud-off-outline', isRetryable: true },
  timeout: { icon: 'timer-sand', isRetryable: true },
  rateLimited: { icon: 'timer-sand', isRetryable: true },
  unexpected: { icon: 'alert-circle-outline', isRetryable: true },
  notEntitled: { icon: 'lock-outline', isRetryable: false },
  notFound: { icon: 'file-search-outline', isRetryable: false },
};

/** The state for an API `error`. `subject` completes "We couldn’t load …". */
const ErrorState = ({ error, subject, onRetry, ...stateViewProps }) => {
  const { t } = useTranslation();
  const key = getErrorKey(error);
  const { icon, isRetryable } = STATES[key];
  return (
    <StateView
      icon={icon}
      title={t(`errors.${key}.title`)}
      message={t(`errors.${key}.message`, {
        subject: subject ?? t('errors.defaultSubject'),
      })}
      actionLabel={t('actions.retry')}
      actionIcon="refresh"
      onAction={isRetryable ? onRetry : undefined}
      {...stateViewProps}
    />
  );
};

export default ErrorState;
