import { useTranslation } from 'react-i18next';

import Notice from '../../../components/Notice';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useAskQuestion } from '../useAskQuestion';

/** Says why an answer failed or that it was stopped, and offers Retry. */
const IncompleteNotice = ({ answer: { error, question, requestId } }) => {
  const { t } = useTranslation('assistant');
  const getErrorMessage = useErrorMessage();
  const { askQuestion, canRetry } = useAskQuestion();
  return (
    <Notice
      tone={error ? 'error' : 'info'}
      message={
        error
          ? t(`answer.errors.${error.kind}`, {
              defaultValue: getErrorMessage(error),
            })
          : t('answer.stopped')
      }
      actionLabel={t('common:actions.retry')}
      onAction={canRetry ? () => askQuestion(question, requestId) : undefined}
    />
  );
};

export default IncompleteNotice;
