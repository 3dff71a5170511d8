import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useIsOffline } from '../hooks/useIsOffline';
import { sizes, useTheme } from '../theme';
import Notice from './Notice';

/** The end of an infinite `query`'s list, while older pages remain. */
const NextPageFooter = ({ query }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOffline = useIsOffline();

  if (!query.hasNextPage) {
    return null;
  }
  if (isOffline) {
    return <Notice icon="cloud-off-outline" message={t('nextPage.offline')} />;
  }
  if (query.isFetchNextPageError) {
    return (
      <Notice
        tone="error"
        message={t('nextPage.failed')}
        actionLabel={t('actions.retry')}
        onAction={query.fetchNextPage}
      />
    );
  }
  return (
    <ActivityIndicator
      aria-label={t('loading')}
      color={colors.primary}
      style={styles.spinner}
    />
  );
};

export default NextPageFooter;

const styles = StyleSheet.create({
  spinner: { height: sizes.touchTarget },
});
