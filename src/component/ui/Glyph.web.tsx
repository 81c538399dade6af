import glyphs from '@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json';
import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

interface Props extends TextProps {
  name: keyof typeof glyphs;
  size: number;
  color: string;
}

/** The library's own component `require`s react-native, which would put all of it in the launch. */
export function Glyph({ name, size, color, ...props }: Props): ReactElement {
  return (
    <Text style={[styles.glyph, { fontSize: size, color }]} {...props}>
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
}

const styles = StyleSheet.create({ glyph: { fontFamily: 'Ionicons', userSelect: 'none' } });
