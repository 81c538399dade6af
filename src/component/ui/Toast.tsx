import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { column, space } from '../theme/tokens';
import { Banner } from './Banner';
import type { Action } from './Button';
import { OverModals } from './OverModals';
import { Rise } from './Rise';
import { useAnnouncement } from './useAnnouncement';

const PLAIN_MS = 3500;
const WITH_ACTION_MS = 6000;
/** Clears a pinned question with its answers, and the buttons of a card above the tab bar. */
const CLEARANCE = 148;

interface Props {
  message: string;
  action?: Action;
  onDismiss: () => void;
}

/** Confirms the user's own action, then leaves. Give each toast its own `key`. */
export function Toast({ message, action, onDismiss }: Props): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const duration = action ? WITH_ACTION_MS : PLAIN_MS;
  const expire = useEffectEvent(onDismiss);
  useAnnouncement(message);
  useEffect(() => {
    const timer = setTimeout(() => expire(), duration);
    return () => clearTimeout(timer);
  }, [message, duration]);

  const actAndDismiss = action && {
    label: action.label,
    onPress: () => {
      onDismiss();
      action.onPress();
    },
  };
  return (
    <OverModals>
      <View
        collapsable={false}
        style={[
          styles.dock,
          action ? styles.tappable : styles.inert,
          { bottom: bottom + CLEARANCE },
        ]}
      >
        <Rise style={column}>
          <Banner floating message={message} action={actAndDismiss} />
        </Rise>
      </View>
    </OverModals>
  );
}

const styles = StyleSheet.create({
  dock: { position: 'absolute', left: space.lg, right: space.lg },
  tappable: { pointerEvents: 'box-none' },
  inert: { pointerEvents: 'none' },
});
