import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import IconButton from '../../../components/IconButton';
import OptionSheet from '../../../components/OptionSheet';
import ScreenHeader from '../../../components/ScreenHeader';
import TextField from '../../../components/TextField';
import { useAndroidBack } from '../../../hooks/useAndroidBack';
import { spacing } from '../../../theme';
import {
  BREAKPOINTS,
  useIsNarrowerThan,
} from '../../../hooks/useIsNarrowerThan';
import {
  MIN_COUNT_FOR_FILTERS,
  MIN_COUNT_FOR_ORDERING,
  SORT_ORDERS,
} from './listSections';

/** `searchText` is null while the search field is closed. */
const ForecastListHeader = ({
  items = [],
  searchText,
  onSearchTextChange,
  sortOrder,
  onSortOrderChange,
}) => {
  const { t } = useTranslation('forecasts');
  const [isSortSheetVisible, setIsSortSheetVisible] = useState(false);
  const isSearching = searchText !== null;
  useAndroidBack(useIsFocused() && isSearching, () => onSearchTextChange(null));

  const isNarrow = useIsNarrowerThan(BREAKPOINTS.regularPhone);
  const subtitle = t(isNarrow ? 'list.shortSubtitle' : 'list.subtitle', {
    count: items.length,
    riseCount: items.filter(({ forecast }) => forecast.pathChangePct > 0)
      .length,
  });

  return (
    <>
      <ScreenHeader
        title={t('common:tabs.forecasts')}
        subtitle={items.length > 0 && subtitle}
        actions={
          <>
            {(isSearching || items.length >= MIN_COUNT_FOR_FILTERS) && (
              <IconButton
                icon={isSearching ? 'close' : 'magnify'}
                label={t(isSearching ? 'list.closeSearch' : 'list.search')}
                onPress={() => onSearchTextChange(isSearching ? null : '')}
              />
            )}
            {items.length >= MIN_COUNT_FOR_ORDERING && (
              <IconButton
                icon="sort-variant"
                label={t('list.sort')}
                onPress={() => setIsSortSheetVisible(true)}
              />
            )}
          </>
        }
      >
        {isSearching && (
          <TextField
            autoFocus
            autoCorrect={false}
            autoCapitalize="none"
            returnKeyType="search"
            icon="magnify"
            aria-label={t('list.searchField')}
            placeholder={t('list.searchField')}
            value={searchText}
            onChangeText={onSearchTextChange}
            style={styles.searchField}
          />
        )}
      </ScreenHeader>
      <OptionSheet
        title={t('list.sortTitle')}
        isVisible={isSortSheetVisible}
        onClose={() => setIsSortSheetVisible(false)}
        options={SORT_ORDERS.map(value => ({
          value,
          label: t(`sortOrders.${value}`),
        }))}
        value={sortOrder}
        onChange={onSortOrderChange}
      />
    </>
  );
};

export default ForecastListHeader;

const styles = StyleSheet.create({
  searchField: { marginTop: spacing.md },
});
