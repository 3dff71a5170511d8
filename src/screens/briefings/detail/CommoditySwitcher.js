import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import AppText from '../../../components/AppText';
import { getCommodityIconName } from '../../../components/commodityIcons';
import OptionSheet from '../../../components/OptionSheet';
import HeadingButton from './HeadingButton';

/** Names the selected section and offers the others. `onChange` receives a commodity code. */
const CommoditySwitcher = ({ sections, selectedSection, onChange }) => {
  const { t } = useTranslation('briefings');
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  if (sections.length === 1) {
    return (
      <AppText variant="caption" color="textSecondary">
        {selectedSection.name}
      </AppText>
    );
  }
  return (
    <>
      <HeadingButton
        label={selectedSection.name}
        aria-label={t('detail.selectedCommodity', {
          name: selectedSection.name,
        })}
        icon="chevron-down"
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        title={t('detail.commodity')}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        options={sections.map(({ commodityCode, name, commodity }) => ({
          value: commodityCode,
          label: name,
          icon: commodity && getCommodityIconName(commodity),
        }))}
        value={selectedSection.commodityCode}
        onChange={onChange}
      />
    </>
  );
};

export default CommoditySwitcher;
