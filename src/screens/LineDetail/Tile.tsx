import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '../../component/theme/tokens';
import { Card } from '../../component/ui/Card';
import { Icon } from '../../component/ui/Icon';
import { Text } from '../../component/ui/Text';
import { Touchable } from '../../component/ui/Touchable';

const STACK_FROM_FONT_SCALE = 1.3;

const useStacked = (): boolean => useWindowDimensions().fontScale >= STACK_FROM_FONT_SCALE;

/** Equal tiles side by side, stacked when the text is large. */
export function TileRow({ children }: { children: ReactNode }): ReactElement {
  const stacked = useStacked();
  return <View style={[styles.tiles, !stacked && styles.sideBySide]}>{children}</View>;
}

interface Props {
  question: string;
  children: ReactNode;
  /** Opens the screen with more detail. */
  onPress?: () => void;
  testID?: string;
}

/** One of the questions people ask about a line, over its answer. */
export function Tile({ question, children, onPress, testID }: Props): ReactElement {
  const frame = { testID, style: !useStacked() && styles.equal };
  const card = (
    <Card style={styles.card}>
      <View style={styles.question}>
        <Text variant="label" color="muted">
          {question}
        </Text>
        {onPress && <Icon name="chevron-forward" size={16} color="muted" />}
      </View>
      {children}
    </Card>
  );
  return onPress ? (
    <Touchable onPress={onPress} {...frame}>
      {card}
    </Touchable>
  ) : (
    <View accessible {...frame}>
      {card}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: space.md },
  sideBySide: { flexDirection: 'row' },
  equal: { flex: 1 },
  card: { flexGrow: 1, paddingRight: space.md },
  question: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
