import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Notice from '../../../components/Notice';
import { useCommodities } from '../../../hooks/useCommodities';

/** Accounts for the entitled commodities that `items` lacks. */
const MissingForecastsNotice = ({ items }) => {
  const { t } = useTranslation('forecasts');
  const [showsNames, setShowsNames] = useState(false);
  const names = useCommodities()
    .filter(
      ({ code }) => !items.some(({ commodity }) => commodity.code === code),
    )
    .map(({ name }) => name);

  if (names.length === 0) {
    return null;
  }
  return showsNames ? (
    <Notice message={t('list.missingNames', { names: names.join(', ') })} />
  ) : (
    <Notice
      message={t('list.missing', { count: names.length })}
      actionLabel={t('list.showMissing')}
      onAction={() => setShowsNames(true)}
    />
  );
};

export default MissingForecastsNotice;
