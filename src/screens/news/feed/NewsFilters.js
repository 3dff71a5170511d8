import { useTranslation } from 'react-i18next';

import ChoiceChips from '../../../components/ChoiceChips';
import { ASSESSMENT_STYLES } from '../../../components/content/NewsCard';
import Notice from '../../../components/Notice';
import { useCommodities } from '../../../hooks/useCommodities';

/** The commodity chips and the active assessment. `onChange` receives the changed fields. */
const NewsFilters = ({ filter: { commodityCode, assessment }, onChange }) => {
  const { t } = useTranslation('news');
  const commodities = useCommodities();
  return (
    <>
      {commodities.length > 1 && (
        <ChoiceChips
          options={[
            { value: null, label: t('filters.allCommodities') },
            ...commodities.map(({ code, name }) => ({
              value: code,
              label: name,
            })),
          ]}
          value={commodityCode}
          onChange={value => onChange({ commodityCode: value })}
        />
      )}
      {assessment && (
        <Notice
          icon={ASSESSMENT_STYLES[assessment].icon}
          message={t(`filters.active.${assessment}`)}
          actionLabel={t('filters.clearAssessment')}
          onAction={() => onChange({ assessment: null })}
        />
      )}
    </>
  );
};

export default NewsFilters;
