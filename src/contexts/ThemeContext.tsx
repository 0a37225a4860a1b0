import { createContext, type PropsWithChildren, type ReactElement, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { type Colors, darkColors, lightColors } from '@/theme/colors';

export const ThemeContext = createContext<Colors>(lightColors);

/** Provides the palette that matches the system's color scheme. */
export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const colors = useColorScheme() === 'dark' ? darkColors : lightColors;
  return <ThemeContext value={colors}>{children}</ThemeContext>;
}

export function useColors(): Colors {
  return useContext(ThemeContext);
}

/** Returns a hook for the style sheet that `getStyles` defines. It is built once per palette. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  getStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByPalette = new Map<Colors, Styles>();

  function getCachedStyles(colors: Colors): Styles {
    const styles = stylesByPalette.get(colors) ?? StyleSheet.create(getStyles(colors));
    stylesByPalette.set(colors, styles);
    return styles;
  }

  return function useStyles() {
    return getCachedStyles(useColors());
  };
}
