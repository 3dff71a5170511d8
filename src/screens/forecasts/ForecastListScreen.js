import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import { useLatestForecasts } from '../../hooks/useLatestForecasts';
import { usePreference } from '../../hooks/usePreference';
import ForecastListHeader from './list/ForecastListHeader';
import ForecastSectionList from './list/ForecastSectionList';
import { resolveSortOrder } from './list/listSections';

const ForecastListScreen = () => {
  const { t } = useTranslation('forecasts');
  const query = useLatestForecasts();
  const [storedSortOrder, setSortOrder] = usePreference('forecastSort');
  const [searchText, setSearchText] = useState(null);
  const sortOrder = resolveSortOrder(storedSortOrder);

  return (
    <Screen>
      <ForecastListHeader
        items={query.data}
        searchText={searchText}
        onSearchTextChange={setSearchText}
        sortOrder={sortOrder}
        onSortOrderChange={setSortOrder}
      />
      <QueryView query={query} subject={t('list.subject')}>
        {items => (
          <ForecastSectionList
            query={query}
            items={items}
            searchText={searchText ?? ''}
            sortOrder={sortOrder}
            onClearSearch={() => setSearchText(null)}
          />
        )}
      </QueryView>
    </Screen>
  );
};

export default ForecastListScreen;
