import { type ReactElement, useEffect, useRef } from 'react';
import {
  type LayoutChangeEvent,
  Platform,
  ScrollView,
  type ScrollViewProps,
  TextInput,
  View,
} from 'react-native';
import { space } from '../theme/tokens';

/** Leaves room for the error under a field. */
const MARGIN = space.xxl;

interface Props extends ScrollViewProps {
  /** The content returns to its top whenever this changes. */
  topKey?: unknown;
}

/** A scroller that keeps the field being typed in visible when the keyboard squeezes it. */
export function FormScroll({ topKey, children, ...props }: Props): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const offset = useRef(0);

  useEffect(() => {
    if (topKey !== undefined) scroller.current?.scrollTo({ y: 0, animated: false });
  }, [topKey]);

  function revealFocusedField({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (!content.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      content.current,
      (_x, y, _width, height) => {
        const needed = Math.min(y, y + height + MARGIN - layout.height);
        if (needed > offset.current) scroller.current?.scrollTo({ y: needed, animated: false });
      },
    );
  }

  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y)}
      // Android and browsers do this by themselves.
      onLayout={Platform.OS === 'ios' ? revealFocusedField : undefined}
      {...props}
    >
      <View ref={content} collapsable={false} style={{ flexGrow: 1 }}>
        {children}
      </View>
    </ScrollView>
  );
}
