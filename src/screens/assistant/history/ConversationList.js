import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';
import { groups } from 'victory-vendor/d3-array';

import NextPageFooter from '../../../components/NextPageFooter';
import OfflineBanner from '../../../components/OfflineBanner';
import SectionLabel from '../../../components/SectionLabel';
import StateView from '../../../components/StateView';
import { formatDayHeading } from '../../../format';
import { useNextPage } from '../../../hooks/useNextPage';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { flattenPages } from '../../../store/pagination';
import { spacing } from '../../../theme';
import CardCell from '../../../components/CardCell';
import ConversationRow from './ConversationRow';

const groupByDay = conversations =>
  groups(conversations, ({ updatedAt }) =>
    new Date(updatedAt).toDateString(),
  ).map(([key, data]) => ({ key, data }));

const ConversationList = ({ query, onOpen, onAsk }) => {
  const { t } = useTranslation('assistant');
  const refreshControl = useRefreshControl(query.refetch);
  const requestNextPage = useNextPage(query);

  return (
    <SectionList
      testID="conversation-list"
      sections={groupByDay(flattenPages(query.currentData))}
      renderSectionHeader={({ section }) => (
        <SectionLabel style={styles.day}>
          {formatDayHeading(section.data[0].updatedAt)}
        </SectionLabel>
      )}
      renderItem={({ item, index, section }) => (
        <CardCell index={index} count={section.data.length}>
          <ConversationRow conversation={item} onOpen={onOpen} />
        </CardCell>
      )}
      ListHeaderComponent={
        <OfflineBanner query={query} style={styles.spaced} />
      }
      ListEmptyComponent={
        query.isFetching || query.hasNextPage ? null : (
          <StateView
            icon="message-text-outline"
            title={t('history.empty.title')}
            message={t('history.empty.message')}
            actionLabel={t('history.empty.action')}
            onAction={onAsk}
            scrollEnabled={false}
          />
        )
      }
      ListFooterComponent={<NextPageFooter query={query} />}
      ListFooterComponentStyle={styles.spaced}
      onEndReached={requestNextPage}
      stickySectionHeadersEnabled={false}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    />
  );
};

export default ConversationList;

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.lg, paddingTop: 0 },
  day: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
  spaced: { marginTop: spacing.md },
});
