import { useTranslation } from 'react-i18next';

import AppText from '../../components/AppText';
import { formatPrice, formatPriceUnit, getDirection } from '../../format';

const describeCurrentYear = ({ current, avg, prices, currentYear }, t) => {
  if (current.length === 0) {
    return prices && t('noPrice', { year: currentYear });
  }
  const { week, value } = current.at(-1);
  const average = avg[week - 1].value;
  return average !== null && t(getDirection(value - average), { week });
};

/** States the base of the scale and the position of the current year. */
const CurveNote = ({ result, commodity, showsPrices }) => {
  const { t } = useTranslation('seasonal', { keyPrefix: 'notes' });
  const base = showsPrices
    ? t('prices', {
        price: formatPrice(result.prices.basePrice, commodity.priceDecimals),
        unit: formatPriceUnit(commodity),
      })
    : t('index');
  return (
    <AppText variant="caption" color="textSecondary">
      {[base, describeCurrentYear(result, t)].filter(Boolean).join(' ')}
    </AppText>
  );
};

export default CurveNote;
