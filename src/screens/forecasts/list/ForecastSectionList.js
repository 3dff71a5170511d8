import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import Disclaimer from '../../../components/Disclaimer';
import OfflineBanner from '../../../components/OfflineBanner';
import SectionLabel from '../../../components/SectionLabel';
import StateView from '../../../components/StateView';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useFavourites } from '../../../hooks/usePreference';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { spacing } from '../../../theme';
import CardCell from '../../../components/CardCell';
import CategoryChips from './CategoryChips';
import ForecastRow from './ForecastRow';
import {
  createSections,
  listCategories,
  MIN_COUNT_FOR_FILTERS,
} from './listSections';
import MissingForecastsNotice from './MissingForecastsNotice';

/** Enough rows and section headers to fill the tallest phone. */
const INITIAL_CELL_COUNT = 20;

const ForecastSectionList = ({
  query,
  items,
  searchText,
  sortOrder,
  onClearSearch,
}) => {
  const { t } = useTranslation('forecasts');
  const { favouriteCodes } = useFavourites();
  const refreshControl = useRefreshControl(query.refetch);
  const now = useCurrentTime();
  const [selectedCategory, setSelectedCategory] = useState(null);
  const listRef = useRef(null);
  useScrollToTop(listRef);

  // A search covers all categories.
  const categories =
    !searchText && items.length >= MIN_COUNT_FOR_FILTERS
      ? listCategories(items)
      : [];
  const category = categories.includes(selectedCategory)
    ? selectedCategory
    : null;
  const sections = createSections({
    items,
    favouriteCodes,
    category,
    searchText,
    sortOrder,
  });

  const emptyState =
    items.length === 0 ? (
      <StateView
        icon="chart-timeline-variant"
        title={t('list.empty.title')}
        message={t('list.empty.message')}
        scrollEnabled={false}
      />
    ) : (
      <StateView
        icon="magnify"
        title={t('list.noMatch.title')}
        message={t('list.noMatch.message')}
        actionLabel={t('list.noMatch.action')}
        onAction={onClearSearch}
        scrollEnabled={false}
      />
    );

  return (
    <SectionList
      ref={listRef}
      testID="forecast-list"
      sections={sections}
      keyExtractor={({ commodity }) => commodity.code}
      renderItem={({ item, index, section }) => (
        <CardCell index={index} count={section.data.length}>
          <ForecastRow
            commodity={item.commodity}
            forecast={item.forecast}
            now={now}
          />
        </CardCell>
      )}
      renderSectionHeader={({ section }) => (
        <SectionLabel
          trailing={section === sections[0] && t('list.columns')}
          style={[
            styles.sectionLabel,
            section !== sections[0] && styles.laterSectionLabel,
          ]}
        >
          {t(`list.sections.${section.key}`)}
        </SectionLabel>
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          <OfflineBanner query={query} />
          {categories.length > 1 && (
            <CategoryChips
              categories={categories}
              value={category}
              onChange={setSelectedCategory}
            />
          )}
        </View>
      }
      ListEmptyComponent={emptyState}
      ListFooterComponent={
        sections.length > 0 ? (
          <View style={styles.footer}>
            <MissingForecastsNotice items={items} />
            <Disclaimer />
          </View>
        ) : null
      }
      initialNumToRender={INITIAL_CELL_COUNT}
      stickySectionHeadersEnabled={false}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    />
  );
};

export default ForecastSectionList;

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.lg, paddingTop: spacing.md },
  header: { gap: spacing.sm },
  sectionLabel: { paddingVertical: spacing.sm },
  laterSectionLabel: { paddingTop: spacing.lg },
  footer: { gap: spacing.md, paddingTop: spacing.md },
});
