export interface Colors {
  bg: string;
  surface: string;
  sunken: string;
  text: string;
  muted: string;
  outline: string;
  hairline: string;
  accent: string;
  onAccent: string;
  accentSoft: string;
  danger: string;
  dangerSoft: string;
  sign: string;
  onSign: string;
  onSignMuted: string;
  onSignAccent: string;
  scrim: string;
}

export type ColorName = keyof Colors;

export type BandColors = Record<
  'short' | 'medium' | 'long' | 'stale',
  { fill: string; label: string }
>;

const onSign = { onSign: '#FFFFFF', onSignMuted: '#B9BDC5', onSignAccent: '#8FB0FF' };

export const lightColors: Colors = {
  bg: '#F6F4EF',
  surface: '#FFFFFF',
  sunken: '#ECE9E1',
  text: '#14161A',
  muted: '#565B64',
  outline: '#7C818A',
  hairline: '#DCD8CE',
  accent: '#1447C8',
  onAccent: '#FFFFFF',
  accentSoft: '#E4EBFC',
  danger: '#B3141F',
  dangerSoft: '#FBE9E7',
  sign: '#14161A',
  scrim: 'rgba(15, 17, 20, 0.55)',
  ...onSign,
};

export const darkColors: Colors = {
  bg: '#0F1114',
  surface: '#1A1D22',
  sunken: '#262A31',
  text: '#F4F3EF',
  muted: '#A6ABB5',
  outline: '#7E848F',
  hairline: '#30343C',
  accent: '#8FB0FF',
  onAccent: '#0F1114',
  accentSoft: '#1C2947',
  danger: '#FF8A85',
  dangerSoft: '#3A1D1F',
  sign: '#000000',
  scrim: 'rgba(0, 0, 0, 0.7)',
  ...onSign,
};

export const lightBands: BandColors = {
  short: { fill: '#0B7F56', label: '#FFFFFF' },
  medium: { fill: '#FFB81C', label: '#14161A' },
  long: { fill: '#B3141F', label: '#FFFFFF' },
  stale: { fill: '#D5D7DB', label: '#3F444C' },
};

export const darkBands: BandColors = {
  short: { fill: '#3DD6A0', label: '#0F1114' },
  medium: { fill: '#FFC53D', label: '#0F1114' },
  long: { fill: '#D92D35', label: '#FFFFFF' },
  stale: { fill: '#454A53', label: '#E4E6EA' },
};
