import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme/tokens';
import { type Action, Button } from './Button';

interface Props {
  secondary: Action;
  main: Action & Pick<ComponentProps<typeof Button>, 'variant' | 'busy'>;
}

/** Two equal buttons, with the main one under the right thumb. */
export function ButtonPair({ secondary, main }: Props): ReactElement {
  return (
    <View style={styles.pair}>
      <Button compact variant="secondary" style={styles.half} {...secondary} />
      <Button compact style={styles.half} {...main} />
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.sm },
  half: { flex: 1, paddingHorizontal: space.sm },
});
