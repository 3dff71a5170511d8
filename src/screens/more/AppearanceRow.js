import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ListRow from '../../components/ListRow';
import OptionSheet from '../../components/OptionSheet';
import { useSetting } from '../../hooks/useSetting';

const APPEARANCES = [
  { value: 'system', icon: 'cellphone' },
  { value: 'light', icon: 'white-balance-sunny' },
  { value: 'dark', icon: 'weather-night' },
];

const AppearanceRow = () => {
  const { t } = useTranslation('more', { keyPrefix: 'appearance' });
  const [appearance, setAppearance] = useSetting('appearance');
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <ListRow
        icon="theme-light-dark"
        title={t('title')}
        subtitle={t(appearance)}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        title={t('title')}
        options={APPEARANCES.map(option => ({
          ...option,
          label: t(option.value),
        }))}
        value={appearance}
        onChange={setAppearance}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
};

export default AppearanceRow;
