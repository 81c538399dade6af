import { type ReactElement, type ReactNode, useRef } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { makeStyles } from '../theme/makeStyles';
import { radius, space } from '../theme/tokens';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** How far left a card must go, so that a slanted scroll removes nothing. */
const THRESHOLD = 110;

interface Props {
  onRemove: () => void;
  children: ReactNode;
}

/** Removes a card that is swiped left. Offer a button for the same. */
export function SwipeToRemove({ onRemove, children }: Props): ReactElement {
  const styles = useStyles();
  const swipeable = useRef<SwipeableMethods>(null);
  return (
    <Swipeable
      ref={swipeable}
      rightThreshold={THRESHOLD}
      dragOffsetFromRightEdge={20}
      overshootRight={false}
      containerStyle={styles.card}
      onSwipeableOpen={onRemove}
      renderRightActions={() => (
        <View aria-hidden style={styles.under}>
          <Icon name="trash-outline" color="onAccent" />
          <Text variant="label" color="onAccent">
            Remove
          </Text>
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { borderRadius: radius.card },
  under: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.sm,
    paddingRight: space.xl,
    backgroundColor: colors.danger,
  },
}));
