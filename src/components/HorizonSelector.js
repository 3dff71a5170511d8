import { useTranslation } from 'react-i18next';

import SegmentedControl from './SegmentedControl';

/** Renders nothing if `horizons` leaves no choice. */
const HorizonSelector = ({ horizons, ...controlProps }) => {
  const { t } = useTranslation('forecasts');
  if (horizons.length < 2) {
    return null;
  }
  return (
    <SegmentedControl
      label={t('horizon')}
      options={[...horizons]
        .sort((first, second) => first - second)
        .map(count => ({ value: count, label: t('common:weeks', { count }) }))}
      {...controlProps}
    />
  );
};

export default HorizonSelector;
