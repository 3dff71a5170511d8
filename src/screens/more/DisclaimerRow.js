import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import AppText from '../../components/AppText';
import BottomSheet from '../../components/BottomSheet';
import ListRow from '../../components/ListRow';

const DisclaimerRow = () => {
  const { t } = useTranslation('more');
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <ListRow
        icon="scale-balance"
        title={t('disclaimer.title')}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        title={t('disclaimer.title')}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      >
        <AppText variant="bodyStrong">{t('common:disclaimer')}</AppText>
        <AppText>{t('disclaimer.scope')}</AppText>
        <AppText>{t('disclaimer.uncertainty')}</AppText>
        <AppText>{t('disclaimer.responsibility')}</AppText>
      </BottomSheet>
    </>
  );
};

export default DisclaimerRow;
