import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '../../component/theme/tokens';
import { Card } from '../../component/ui/Card';
import { Text } from '../../component/ui/Text';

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
  testID?: string;
}

/** One of the questions people ask about a line, over its answer. */
export function Tile({ question, children, testID }: Props): ReactElement {
  const stacked = useStacked();
  return (
    <Card accessible testID={testID} style={!stacked && styles.equal}>
      <Text variant="label" color="muted">
        {question}
      </Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: space.md },
  sideBySide: { flexDirection: 'row' },
  equal: { flex: 1 },
});
