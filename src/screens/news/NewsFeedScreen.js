import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import OfflineBanner from '../../components/OfflineBanner';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { useNews } from '../../hooks/useNews';
import { useHasEntitlement } from '../../hooks/useSession';
import { flattenPages } from '../../store/pagination';
import { spacing } from '../../theme';
import AssessmentFilterButton from './feed/AssessmentFilterButton';
import NewsFilters from './feed/NewsFilters';
import NewsList from './feed/NewsList';
import NewsListSkeleton from './feed/NewsListSkeleton';

const NO_FILTER = { commodityCode: null, assessment: null };

/** The params `commodityCode` and `assessment` are the filter, so other screens can set it. */
const NewsFeedScreen = ({ navigation, route }) => {
  const { t } = useTranslation('news');
  const { commodityCode, assessment } = { ...NO_FILTER, ...route.params };
  const isEntitled = useHasEntitlement(commodityCode);
  const filter = {
    commodityCode: isEntitled ? commodityCode : null,
    assessment,
  };
  const query = useNews(filter);

  return (
    <Screen>
      <ScreenHeader
        title={t('common:tabs.news')}
        subtitle={t('feed.subtitle')}
        actions={
          <AssessmentFilterButton
            value={assessment}
            onChange={value => navigation.setParams({ assessment: value })}
          />
        }
      />
      <View style={styles.controls}>
        <OfflineBanner query={query} />
        <NewsFilters filter={filter} onChange={navigation.setParams} />
      </View>
      <QueryView
        query={query}
        subject={t('feed.subject')}
        skeleton={<NewsListSkeleton />}
      >
        {data => (
          <NewsList
            // Another filter starts at the top.
            key={`${filter.commodityCode} ${assessment}`}
            query={query}
            items={flattenPages(data)}
            isFiltered={Boolean(filter.commodityCode || assessment)}
            onClearFilter={() => navigation.setParams(NO_FILTER)}
          />
        )}
      </QueryView>
    </Screen>
  );
};

export default NewsFeedScreen;

const styles = StyleSheet.create({
  controls: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
});
