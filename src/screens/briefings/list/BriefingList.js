import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import CardFeed from '../../../components/content/CardFeed';
import NotificationPrompt from '../../../components/NotificationPrompt';
import OfflineBanner from '../../../components/OfflineBanner';
import StateView from '../../../components/StateView';
import { spacing } from '../../../theme';
import BriefingCard from './BriefingCard';

const BriefingList = ({ query, briefings }) => {
  const { t } = useTranslation('briefings');
  return (
    <CardFeed
      testID="briefing-list"
      query={query}
      data={briefings}
      renderItem={({ item }) => (
        <BriefingCard briefing={item} style={styles.item} />
      )}
      ListHeaderComponent={
        <>
          <OfflineBanner query={query} style={styles.item} />
          <NotificationPrompt style={styles.item} />
        </>
      }
      ListEmptyComponent={
        <StateView
          icon="file-document-outline"
          title={t('list.empty.title')}
          message={t('list.empty.message')}
          scrollEnabled={false}
        />
      }
      contentContainerStyle={styles.content}
    />
  );
};

export default BriefingList;

const styles = StyleSheet.create({
  content: { paddingTop: spacing.lg },
  item: { marginBottom: spacing.md },
});
