import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import {
  Animated,
  PanResponder,
  type PanResponderGestureState,
  ScrollView,
  View,
  type ViewStyle,
} from 'react-native';
import { cancelPress } from '../../utils/platform/cancelPress';
import { useLatestCallback } from '../../utils/useLatestCallback';
import { makeStyles } from '../theme/makeStyles';
import { column, floating, radius, size, space } from '../theme/tokens';
import { glide } from './glide';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const DRAG_STARTS_AFTER = 8;
/** A drag that is let go counts as carrying on for this long. */
const COAST_MS = 200;
/** How far it must then have gone to open or close the sheet. */
const COMMIT_DISTANCE = 56;

export interface SheetHeights {
  peek: number;
  full: number;
}

interface Props {
  title: string;
  heights: SheetHeights;
  expanded: boolean;
  onExpandedChange: (expanded: boolean) => void;
  children: ReactNode;
  testID?: string;
}

/** A sheet that stays on the screen's lower edge. Drag it, or tap its title, to see all of it. */
export function PullUpSheet(props: Props): ReactElement {
  const { title, heights, expanded, onExpandedChange, children, testID } = props;
  const styles = useStyles();
  const scroller = useRef<ScrollView>(null);
  const resting = expanded ? heights.full : heights.peek;
  const [height] = useState(() => new Animated.Value(resting));
  useEffect(() => glide(height, resting, false), [height, resting]);
  useEffect(() => {
    if (!expanded) scroller.current?.scrollTo({ y: 0, animated: false });
  }, [expanded]);

  const follow = useLatestCallback(({ dy }: PanResponderGestureState) =>
    height.setValue(Math.min(heights.full, Math.max(heights.peek, resting - dy))),
  );
  const settle = useLatestCallback(({ dy, vy }: PanResponderGestureState) => {
    const downward = dy + vy * COAST_MS;
    if ((expanded ? downward : -downward) > COMMIT_DISTANCE) onExpandedChange(!expanded);
    else glide(height, resting, false);
  });
  const [{ panHandlers }] = useState(() =>
    PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_, { dy }) => Math.abs(dy) > DRAG_STARTS_AFTER,
      onPanResponderGrant: cancelPress,
      onPanResponderTerminationRequest: () => false,
      onPanResponderMove: (_, drag) => follow(drag),
      onPanResponderRelease: (_, drag) => settle(drag),
      onPanResponderTerminate: (_, drag) => settle(drag),
    }),
  );

  // Closed, all of it can be dragged. Open, only the title can, and the rest scrolls.
  return (
    <Animated.View
      testID={testID}
      style={[styles.sheet, { height }]}
      {...(!expanded && panHandlers)}
    >
      <View style={heldByGesture} {...(expanded && panHandlers)}>
        <Touchable
          aria-label={title}
          aria-expanded={expanded}
          onPress={() => onExpandedChange(!expanded)}
          style={styles.header}
        >
          <View style={styles.grip} />
          <Text
            aria-live="polite"
            variant="heading"
            maxFontSizeMultiplier={1.5}
            style={styles.title}
          >
            {title}
          </Text>
          <Icon name={expanded ? 'chevron-down' : 'chevron-up'} size={20} color="muted" />
        </Touchable>
      </View>
      <ScrollView ref={scroller} scrollEnabled={expanded} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
    </Animated.View>
  );
}

/** Keeps a browser from taking the drag for itself. React Native's types do not know the property. */
const heldByGesture = { touchAction: 'none' } as ViewStyle;

const useStyles = makeStyles(({ colors }) => ({
  sheet: {
    ...column,
    ...floating,
    userSelect: 'none',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  header: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingTop: space.lg,
    paddingBottom: space.xs,
    paddingHorizontal: space.lg,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  grip: {
    position: 'absolute',
    top: 6,
    left: '50%',
    marginLeft: -18,
    width: 36,
    height: 4,
    borderRadius: radius.round,
    backgroundColor: colors.outline,
    opacity: 0.5,
  },
  title: { flex: 1 },
  content: { paddingHorizontal: space.lg, paddingBottom: space.lg },
}));
