import { useTranslation } from 'react-i18next';

import StateView from '../../components/StateView';
import { MAX_YEAR_COUNT, MIN_YEAR_COUNT } from './yearLimits';

const InsufficientHistoryView = ({
  commodity,
  yearCount,
  onYearCountChange,
}) => {
  const { t } = useTranslation('seasonal', {
    keyPrefix: 'insufficientHistory',
  });
  const canExtend = yearCount < MAX_YEAR_COUNT;
  const reason = t('reason', {
    name: commodity.name,
    minCount: MIN_YEAR_COUNT,
    count: yearCount,
  });
  return (
    <StateView
      icon="calendar-remove-outline"
      title={t('title')}
      message={`${reason} ${t(canExtend ? 'extend' : 'change')}`}
      actionLabel={t('action', { count: MAX_YEAR_COUNT })}
      onAction={canExtend ? () => onYearCountChange(MAX_YEAR_COUNT) : undefined}
      scrollEnabled={false}
    />
  );
};

export default InsufficientHistoryView;
