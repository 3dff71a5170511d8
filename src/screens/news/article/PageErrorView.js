import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import StateView from '../../../components/StateView';
import { useIsOffline } from '../../../hooks/useIsOffline';

const PageErrorView = ({ onRetry, onOpenExternally, onReturnToArticle }) => {
  const { t } = useTranslation('news');
  const isOffline = useIsOffline();
  const textKey = isOffline ? 'article.offline' : 'article.failed';
  return (
    <StateView
      icon={isOffline ? 'cloud-off-outline' : 'web-off'}
      title={t(`${textKey}.title`)}
      message={t(`${textKey}.message`)}
      actionLabel={t('common:actions.retry')}
      actionIcon="refresh"
      onAction={onRetry}
    >
      {!isOffline && (
        <Button
          variant="text"
          label={t('article.openExternally')}
          onPress={onOpenExternally}
        />
      )}
      {onReturnToArticle && (
        <Button
          variant="text"
          label={t('article.returnToArticle')}
          onPress={onReturnToArticle}
        />
      )}
    </StateView>
  );
};

export default PageErrorView;
