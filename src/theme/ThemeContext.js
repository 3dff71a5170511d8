import { createContext, useContext, useEffect } from 'react';
import { Appearance, useColorScheme } from 'react-native';

import { darkColors, lightColors } from './colors';

const lightTheme = {
  isDark: false,
  colors: lightColors,
  cardShadow: '0 2px 8px rgba(30, 58, 24, 0.06)',
};

const darkTheme = {
  isDark: true,
  colors: darkColors,
  cardShadow: '0 2px 8px rgba(0, 0, 0, 0.2)',
};

const styleCaches = new Map([
  [lightTheme, new WeakMap()],
  [darkTheme, new WeakMap()],
]);

const ThemeContext = createContext(lightTheme);

/** @param {{appearance?: 'system' | 'light' | 'dark'}} props */
export const ThemeProvider = ({ appearance = 'system', children }) => {
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;

  // Applies the choice to native surfaces such as the keyboard and share sheet.
  useEffect(() => {
    Appearance.setColorScheme(
      appearance === 'system' ? 'unspecified' : appearance,
    );
  }, [appearance]);

  return (
    <ThemeContext value={scheme === 'dark' ? darkTheme : lightTheme}>
      {children}
    </ThemeContext>
  );
};

export const useTheme = () => useContext(ThemeContext);

/** Returns `createStyles(theme)`, computed once per theme for all instances. */
export const useThemedStyles = createStyles => {
  const theme = useTheme();
  const cache = styleCaches.get(theme);
  if (!cache.has(createStyles)) {
    cache.set(createStyles, createStyles(theme));
  }
  return cache.get(createStyles);
};
