import { useTranslation } from 'react-i18next';

import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import StateView from '../../components/StateView';
import { isWebUrl } from '../../format';
import Browser from './article/Browser';

/** Shows the web page of the param `url`, under the optional param `title`. */
const ArticleScreen = ({ navigation, route: { params } }) => {
  const { t } = useTranslation('news');
  return (
    <Screen>
      {isWebUrl(params.url) ? (
        <Browser key={params.url} article={params} />
      ) : (
        <>
          <ScreenHeader title={t('article.title')} onBack={navigation.goBack} />
          <StateView
            icon="link-variant-off"
            title={t('article.unsupported.title')}
            message={t('article.unsupported.message')}
          />
        </>
      )}
    </Screen>
  );
};

export default ArticleScreen;
