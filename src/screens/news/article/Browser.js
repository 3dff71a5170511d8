import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import HeaderProgressBar from '../../../components/HeaderProgressBar';
import IconButton from '../../../components/IconButton';
import ScreenHeader from '../../../components/ScreenHeader';
import { formatHost } from '../../../format';
import { useAndroidBack } from '../../../hooks/useAndroidBack';
import { useToast } from '../../../hooks/useToast';
import { useServices } from '../../../services/ServicesContext';
import PageErrorView from './PageErrorView';
import RestrictedWebView from './RestrictedWebView';

const INITIAL_PROGRESS = 0.1;

/** `startUrl` is the web view's source; `url` follows its navigations. */
const createPage = url => ({
  startUrl: url,
  url,
  title: '',
  canGoBack: false,
  progress: INITIAL_PROGRESS,
  hasFailed: false,
});

/** @param {{article: {url: string, title?: string}}} props */
const Browser = ({ article }) => {
  const { t } = useTranslation('news');
  const { linking } = useServices();
  const navigation = useNavigation();
  const showToast = useToast();
  const webViewRef = useRef(null);
  const [page, setPage] = useState(createPage(article.url));

  const hasHistory = page.canGoBack && !page.hasFailed;
  const showPreviousPage = () => webViewRef.current.goBack();
  useAndroidBack(useIsFocused() && hasHistory, showPreviousPage);

  const isFirstPage = page.startUrl === article.url && !page.canGoBack;
  const openExternally = () =>
    linking.openUrl(page.url).catch(() =>
      showToast({
        tone: 'error',
        message: t('article.openExternallyFailed'),
      }),
    );

  return (
    <>
      <ScreenHeader
        title={
          (isFirstPage && article.title) || page.title || t('article.title')
        }
        subtitle={formatHost(page.url)}
        onBack={hasHistory ? showPreviousPage : navigation.goBack}
        actions={
          <>
            <IconButton
              icon="open-in-new"
              label={t('article.openExternally')}
              onPress={openExternally}
            />
            {hasHistory && (
              <IconButton
                icon="close"
                label={t('common:actions.close')}
                onPress={() => navigation.goBack()}
              />
            )}
          </>
        }
      >
        {page.progress < 1 && !page.hasFailed && (
          <HeaderProgressBar progress={page.progress} />
        )}
      </ScreenHeader>
      {page.hasFailed ? (
        <PageErrorView
          onRetry={() => setPage(createPage(page.url))}
          onOpenExternally={openExternally}
          onReturnToArticle={
            page.url === article.url
              ? undefined
              : () => setPage(createPage(article.url))
          }
        />
      ) : (
        <RestrictedWebView
          ref={webViewRef}
          url={page.startUrl}
          onPageChange={fields =>
            setPage(current => ({ ...current, ...fields }))
          }
          onOpenWindow={url => navigation.push('Article', { url })}
        />
      )}
    </>
  );
};

export default Browser;
