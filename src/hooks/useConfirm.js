import { NavigationContext } from '@react-navigation/native';
import { createContext, useCallback, useContext } from 'react';

export const DialogContext = createContext(null);

/**
 * Returns a function that opens the dialog of the nearest `OverlayHost` and
 * resolves to true only if the user confirms. The dialog is cancelled when the
 * calling screen loses focus, for example to a link.
 *
 * @returns {(options: {title: string, message: string, confirmLabel: string,
 *   cancelLabel?: string, icon?: string, isDestructive?: boolean}) => Promise<boolean>}
 */
export const useConfirm = () => {
  const { openDialog, closeDialog } = useContext(DialogContext);
  const navigation = useContext(NavigationContext);

  return useCallback(
    options => {
      const unsubscribe = navigation?.addListener('blur', () =>
        closeDialog(false),
      );
      return openDialog(options).finally(() => unsubscribe?.());
    },
    [closeDialog, navigation, openDialog],
  );
};
