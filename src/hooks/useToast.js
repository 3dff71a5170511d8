import { createContext, useContext } from 'react';

export const ToastContext = createContext(null);

/** @returns {(toast: {message: string, tone?: 'error' | 'success' | 'info'}) => void} */
export const useToast = () => useContext(ToastContext);
