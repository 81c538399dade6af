import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '../theme/tokens';
import { Chip } from './Chip';
import type { IconName } from './Icon';

export interface ChipOption<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface Props<Value> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly ChipOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** Wraps onto more lines, for forms. Otherwise the row scrolls and brings its own gutter. */
  wrap?: boolean;
  floating?: boolean;
  /** Independent chips that scroll ahead of the choices. */
  leading?: ReactNode;
}

/** One choice among a few. */
export function ChipRow<Value>({
  label,
  options,
  value,
  onChange,
  wrap = false,
  floating,
  leading,
}: Props<Value>): ReactElement {
  const choices = (
    <View role="radiogroup" aria-label={label} style={[styles.row, wrap && styles.wrap]}>
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          floating={floating}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  if (wrap) return choices;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={[styles.row, styles.gutter]}
    >
      {leading}
      {choices}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', columnGap: space.sm },
  wrap: { flexWrap: 'wrap' },
  scroller: { flexGrow: 0, flexShrink: 0 },
  gutter: { paddingHorizontal: space.lg, paddingBottom: space.xs },
});
