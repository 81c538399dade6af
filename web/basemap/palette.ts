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
    water: '#0A1624',
    shore: '#1B2A3A',
    beyond: '#1C1F25',
    city: '#24282F',
    park: '#21372C',
    mainStreet: '#464D58',
    sideStreet: '#373D46',
    halo: '#1A1D22',
    placeLabel: '#C4C8D0',
    streetLabel: themes.dark.colors.muted,
    stationLabel: '#C3CEE4',
    parkLabel: '#8DB596',
    waterLabel: '#7797B5',
  },
};
