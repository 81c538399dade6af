import type { ReactElement } from 'react';
import { Text, type TextStyle } from 'react-native';
import { waitFigure } from '../../utils/formatWait';
import { fonts } from '../theme/tokens';

export const BULLET_SIZE = 44;

interface Ink {
  /** The bullet's size. The text scales with this, and not with the system's text size. */
  size: number;
  color: string;
}

function type({ size, color }: Ink, points: number, fontFamily: string): TextStyle {
  const fontSize = (points * size) / BULLET_SIZE;
  const lineHeight = Math.round(fontSize + 1);
  return {
    color,
    fontFamily,
    fontSize,
    lineHeight,
    textAlign: 'center',
    includeFontPadding: false,
  };
}

/** A wait's figure over its unit. */
export function BulletFigure({ minutes, ...ink }: Ink & { minutes: number }): ReactElement {
  const { figure, unit } = waitFigure(minutes);
  return (
    <>
      <Text allowFontScaling={false} style={type(ink, 17, fonts.extrabold)}>
        {figure}
      </Text>
      <Text allowFontScaling={false} style={type(ink, 10, fonts.semibold)}>
        {unit}
      </Text>
    </>
  );
}

/** What a bullet says in place of a wait, one word to a line. */
export function BulletWords({ words, ...ink }: Ink & { words: string }): ReactElement {
  const longest = Math.max(...words.split(' ').map(({ length }) => length));
  const points = longest === 1 ? 16 : longest > 5 ? 10 : 11.5;
  return (
    <Text allowFontScaling={false} style={type(ink, points, fonts.semibold)}>
      {words.replace(' ', '\n')}
    </Text>
  );
}
