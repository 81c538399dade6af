import {
  type BandColors,
  type Colors,
  darkBands,
  darkColors,
  lightBands,
  lightColors,
} from './colors';

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Colors;
  bands: BandColors;
}

export const themes: Record<Theme['scheme'], Theme> = {
  light: { scheme: 'light', colors: lightColors, bands: lightBands },
  dark: { scheme: 'dark', colors: darkColors, bands: darkBands },
};
