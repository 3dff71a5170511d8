import { createContext, useContext } from 'react';

export const ConfirmContext = createContext(null);

/**
 * Returns a function that opens the dialog of the nearest `OverlayHost` and
 * resolves to true only if the user confirms.
 *
 * @returns {(options: {title: string, message: string, confirmLabel: string,
 *   cancelLabel?: string, icon?: string, isDestructive?: boolean}) => Promise<boolean>}
 */
export const useConfirm = () => useContext(ConfirmContext);
