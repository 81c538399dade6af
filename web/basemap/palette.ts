import { type Theme, themes } from '../../src/component/theme/theme';

const light = {
  water: '#BFD4E2',
  shore: '#A9C2D4',
  beyond: '#DFDDD7',
  city: '#EAE6DD',
  park: '#CFDEC0',
  mainStreet: '#FFFFFF',
  sideStreet: '#FBFAF7',
  halo: themes.light.colors.bg,
  placeLabel: '#454A53',
  streetLabel: themes.light.colors.muted,
  stationLabel: '#2F3A4F',
  parkLabel: '#3F6139',
  waterLabel: '#3A5A75',
};

export type Palette = typeof light;

/** Quieter than any wait colour, so that the pins are always the loudest thing on the map. */
export const palettes: Record<Theme['scheme'], Palette> = {
  light,
  dark: {
    water: '#13243A',
    shore: '#1D3450',
    beyond: '#0B0C0F',
    city: '#111317',
    park: '#16291F',
    mainStreet: '#343A44',
    sideStreet: '#262B32',
    halo: '#111317',
    placeLabel: '#C4C8D0',
    streetLabel: themes.dark.colors.muted,
    stationLabel: '#C3CEE4',
    parkLabel: '#8DB596',
    waterLabel: '#86A6C6',
  },
};
