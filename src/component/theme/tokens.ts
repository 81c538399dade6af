import type { TextStyle, ViewStyle } from 'react-native';

/** Weight is chosen by family name, which is the one way that works on all three platforms. */
export const fonts = {
  regular: 'PublicSans-Regular',
  semibold: 'PublicSans-SemiBold',
  extrabold: 'PublicSans-ExtraBold',
} as const;

export const typography = {
  hero: { fontFamily: fonts.extrabold, fontSize: 56, lineHeight: 60, letterSpacing: -1.5 },
  title: { fontFamily: fonts.extrabold, fontSize: 28, lineHeight: 32, letterSpacing: -0.5 },
  subtitle: { fontFamily: fonts.extrabold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  heading: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  meta: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, huge: 48 } as const;

export const radius = { plate: 6, control: 12, card: 16, sheet: 24, round: 999 } as const;

export const size = {
  target: 48,
  mainButton: 56,
  content: 640,
  sidePanel: 400,
  wideScreen: 900,
} as const;

/** Only what floats over the map casts a shadow. On a dark map, its pale rim does that work. */
export const floating: ViewStyle = {
  boxShadow: '0 0 0 1px rgba(255, 255, 255, 0.24), 0 2px 10px rgba(15, 17, 20, 0.22)',
};

/** Centres content and keeps it readable on a wide screen. */
export const column: ViewStyle = { width: '100%', maxWidth: size.content, alignSelf: 'center' };
