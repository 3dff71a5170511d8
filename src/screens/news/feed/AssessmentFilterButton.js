import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ASSESSMENT_STYLES } from '../../../components/content/NewsCard';
import IconButton from '../../../components/IconButton';
import OptionSheet from '../../../components/OptionSheet';

/** A `value` of null selects all assessments. */
const AssessmentFilterButton = ({ value, onChange }) => {
  const { t } = useTranslation('news');
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const options = [
    {
      value: null,
      label: t('filters.allAssessments'),
      icon: 'newspaper-variant-outline',
    },
    ...Object.entries(ASSESSMENT_STYLES).map(([assessment, { icon }]) => ({
      value: assessment,
      label: t(`assessments.${assessment}`),
      subtitle: t(`filters.meanings.${assessment}`),
      icon,
    })),
  ];

  return (
    <>
      <IconButton
        icon="filter-variant"
        label={t('filters.assessment')}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        title={t('filters.assessment')}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        options={options}
        value={value}
        onChange={onChange}
      />
    </>
  );
};

export default AssessmentFilterButton;
