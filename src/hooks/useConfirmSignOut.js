import { useTranslation } from 'react-i18next';

import { useConfirm } from './useConfirm';
import { useSession } from './useSession';

/** Returns a function that asks for confirmation and then signs out. */
export const useConfirmSignOut = () => {
  const { t } = useTranslation();
  const requestConfirmation = useConfirm();
  const { signOut } = useSession();

  return async () => {
    const isConfirmed = await requestConfirmation({
      icon: 'logout',
      title: t('signOutDialog.title'),
      message: t('signOutDialog.message'),
      confirmLabel: t('actions.signOut'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await signOut();
    }
  };
};
