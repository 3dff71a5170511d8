import { useTranslation } from 'react-i18next';

import ListCard from '../../components/ListCard';
import SwitchRow from '../../components/SwitchRow';
import { useAppLockSetting } from '../../hooks/useAppLockSetting';
import { useNotificationSetting } from '../../hooks/useNotificationSetting';
import AppearanceRow from './AppearanceRow';

const SettingsCard = () => {
  const { t } = useTranslation('more');
  const appLock = useAppLockSetting();
  const notifications = useNotificationSetting();

  return (
    <ListCard>
      <SwitchRow
        icon="fingerprint"
        title={t('appLock')}
        subtitle={appLock.description}
        value={appLock.isEnabled}
        disabled={!appLock.isAvailable || appLock.isBusy}
        onValueChange={appLock.setEnabled}
      />
      <SwitchRow
        icon="bell-outline"
        title={t('notifications')}
        subtitle={notifications.description}
        value={notifications.isEnabled}
        onValueChange={notifications.setEnabled}
      />
      <AppearanceRow />
    </ListCard>
  );
};

export default SettingsCard;
