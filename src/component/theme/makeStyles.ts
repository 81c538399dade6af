import { StyleSheet } from 'react-native';
import type { Theme } from './theme';
import { useTheme } from './ThemeProvider';

/** Returns a hook for a style sheet that is built once per theme. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const sheets: Partial<Record<Theme['scheme'], Styles>> = {};
  return function useStyles() {
    const theme = useTheme();
    return (sheets[theme.scheme] ??= StyleSheet.create(build(theme)));
  };
}
