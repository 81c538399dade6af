import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../ui/Text';

interface Props {
  value: string | number;
  /** With its leading space, if it takes one: " min", "%". */
  unit: string;
  muted?: boolean;
}

/** The big number of a screen, read as one phrase with its unit. */
export function HeroFigure({ value, unit, muted = false }: Props): ReactElement {
  const color = muted ? 'muted' : 'text';
  return (
    <Text variant="hero" color={color} style={String(value).length > 2 && styles.narrow}>
      {value}
      <Text variant="heading" color={color} style={styles.unit}>
        {unit}
      </Text>
    </Text>
  );
}

const styles = StyleSheet.create({
  // Three digits and a unit have to fit half of a small phone.
  narrow: { fontSize: 46 },
  // A nested line height would override the figure's own on the phone.
  unit: { letterSpacing: 0, lineHeight: undefined },
});
