import { useTranslation } from 'react-i18next';
import { useServices } from '../services/ServicesContext';
import { useSetting } from './useSetting';
import { useSystemSetting } from './useSystemSetting';

/** The notifications switch: the user's choice combined with the OS permission. */
export const useNotificationSetting = () => {
  const { t } = useTranslation('notifications');
  const { push, linking } = useServices();
  const [isSettingOn, setIsSettingOn] = useSetting('areNotificationsEnabled');
  const [permission, setPermission] = useSystemSetting(push.getPermission);

  const setEnabled = async shouldEnable => {
    setIsSettingOn(shouldEnable);
    if (shouldEnable && permission === 'denied') {
      // The system dialog does not appear again after a refusal.
      await linking.openSettings();
    } else if (shouldEnable) {
      setPermission(await push.requestPermission());
    }
  };

  return {
    isEnabled: isSettingOn && permission === 'granted',
    canRequestPermission: permission === 'undetermined',
    description: t(
      permission === 'denied' ? 'setting.denied' : 'setting.description',
    ),
    setEnabled,
  };
};
