import { type Theme, themes } from '../../src/component/theme/theme';

const light = {
  water: '#BFD4E2',
  shore: '#A9C2D4',
  beyond: '#E2E0DA',
  city: themes.light.colors.sunken,
  park: '#CFDEC0',
  mainStreet: '#FFFFFF',
  sideStreet: '#FAF9F5',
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
    water: '#0C1622',
    shore: '#1B2A3A',
    beyond: '#191C21',
    city: '#21252B',
    park: '#1F3028',
    mainStreet: '#3E444E',
    sideStreet: '#31363E',
    halo: '#1A1D22',
    placeLabel: '#C4C8D0',
    streetLabel: themes.dark.colors.muted,
    stationLabel: '#C3CEE4',
    parkLabel: '#8DB596',
    waterLabel: '#7797B5',
  },
};
