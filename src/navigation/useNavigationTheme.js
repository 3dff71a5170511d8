import { DefaultTheme } from '@react-navigation/native';
import { useMemo } from 'react';

import { useTheme } from '../theme';

/** The colours that React Navigation draws behind screens during a transition. */
export const useNavigationTheme = () => {
  const { colors, isDark } = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.border,
        notification: colors.accent,
      },
    }),
    [colors, isDark],
  );
};
