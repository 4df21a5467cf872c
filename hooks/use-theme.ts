import {
  StyleSheet,
  useColorScheme,
  type ImageStyle,
  type TextStyle,
  type ViewStyle,
} from 'react-native';

import { DARK_THEME, LIGHT_THEME, type Theme } from '@/constants/theme';

type NamedStyles = Record<string, ViewStyle | TextStyle | ImageStyle>;

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}

/** Builds the styles once for each colour scheme, and returns a hook that selects between them. */
export function createThemedStyles<const Styles extends NamedStyles>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(createStyles(LIGHT_THEME));
  const darkStyles = StyleSheet.create(createStyles(DARK_THEME));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
