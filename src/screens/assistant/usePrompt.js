import { useTranslation } from 'react-i18next';

import { formatInlineName } from '../../format';
import { useCommodity } from '../../hooks/useCommodities';

/** Returns "Ask about wheat", or "Ask about your markets" without a `commodityCode`. */
export const usePrompt = commodityCode => {
  const { t } = useTranslation('assistant');
  const commodity = useCommodity(commodityCode);
  return commodity
    ? t('welcome.commodityTitle', { name: formatInlineName(commodity) })
    : t('welcome.title');
};
