import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../services/ServicesContext';
import { useSetting } from './useSetting';
import { useSystemSetting } from './useSystemSetting';
import { useToast } from './useToast';

/** The app lock's switch. Turning it on requires one successful prompt. */
export const useAppLockSetting = () => {
  const { t } = useTranslation('lock');
  const { deviceAuth, crashReporter } = useServices();
  const showToast = useToast();
  const [isEnabled, setIsEnabled] = useSetting('isAppLockEnabled');
  const [method] = useSystemSetting(deviceAuth.getMethod);
  const [isBusy, setIsBusy] = useState(false);

  const enableLock = async () => {
    setIsBusy(true);
    const outcome = await deviceAuth.enroll(t('enablePrompt'));
    setIsBusy(false);
    if (outcome === 'success') {
      setIsEnabled(true);
    } else if (outcome !== 'cancelled') {
      showToast({ message: t('outcomes.failed'), tone: 'error' });
    }
  };

  const disableLock = () => {
    setIsEnabled(false);
    return deviceAuth.unenroll().catch(crashReporter.captureError);
  };

  return {
    isEnabled,
    isAvailable: isEnabled || method !== 'none',
    isBusy,
    description: t(`setting.${method ?? 'passcode'}`),
    setEnabled: shouldEnable => (shouldEnable ? enableLock() : disableLock()),
  };
};
