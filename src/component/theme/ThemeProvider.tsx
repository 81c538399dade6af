import { createContext, type ReactElement, type ReactNode, useContext } from 'react';
import { useColorScheme } from 'react-native';
import { type Theme, themes } from './theme';

const ThemeContext = createContext(themes.light);

interface Props {
  /** Overrides the device's setting. */
  scheme?: Theme['scheme'];
  children: ReactNode;
}

export function ThemeProvider({ scheme, children }: Props): ReactElement {
  const deviceScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return <ThemeContext value={themes[scheme ?? deviceScheme]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
