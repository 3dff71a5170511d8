import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import CardFeed from '../../../components/content/CardFeed';
import NewsCard from '../../../components/content/NewsCard';
import SectionLabel from '../../../components/SectionLabel';
import StateView from '../../../components/StateView';
import { formatDayHeading } from '../../../format';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { spacing } from '../../../theme';

/** Items that arrive above do not move the ones in view, except at the top. */
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 40 };

const NewsList = ({ query, items, isFiltered, onClearFilter }) => {
  const { t } = useTranslation('news');
  const now = useCurrentTime();

  const formatDay = ({ publishedAt }) => formatDayHeading(publishedAt, now);
  const renderItem = ({ item, index }) => {
    const day = formatDay(item);
    const isFirstOfDay = index === 0 || day !== formatDay(items[index - 1]);
    return (
      <View style={styles.item}>
        {isFirstOfDay && <SectionLabel style={styles.day}>{day}</SectionLabel>}
        <NewsCard item={item} />
      </View>
    );
  };

  const emptyState = isFiltered ? (
    <StateView
      icon="filter-variant"
      title={t('feed.noMatch.title')}
      message={t('feed.noMatch.message')}
      actionLabel={t('feed.noMatch.action')}
      onAction={onClearFilter}
      scrollEnabled={false}
    />
  ) : (
    <StateView
      icon="newspaper-variant-outline"
      title={t('feed.empty.title')}
      message={t('feed.empty.message')}
      scrollEnabled={false}
    />
  );

  return (
    <CardFeed
      testID="news-list"
      query={query}
      data={items}
      renderItem={renderItem}
      ListEmptyComponent={emptyState}
      maintainVisibleContentPosition={SCROLL_ANCHOR}
    />
  );
};

export default NewsList;

const styles = StyleSheet.create({
  item: { paddingBottom: spacing.md },
  day: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
