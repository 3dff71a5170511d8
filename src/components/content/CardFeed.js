import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { useNextPage } from '../../hooks/useNextPage';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { spacing } from '../../theme';
import NextPageFooter from '../NextPageFooter';

/** A tab's list of cards, which loads the pages of the infinite `query`. */
const CardFeed = ({ query, contentContainerStyle, ...flatListProps }) => {
  const listRef = useRef(null);
  useScrollToTop(listRef);
  const loadNextPage = useNextPage(query);
  // A pull happens at the top, so it need not wait for the older pages.
  const refreshControl = useRefreshControl(() =>
    query.refetch({ refetchCachedPages: false }),
  );

  return (
    <FlatList
      ref={listRef}
      onEndReached={loadNextPage}
      ListFooterComponent={<NextPageFooter query={query} />}
      refreshControl={refreshControl}
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...flatListProps}
    />
  );
};

export default CardFeed;

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
});
