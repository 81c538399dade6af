import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, size, space } from '../theme/tokens';
import { ButtonPair } from './ButtonPair';
import { Card } from './Card';
import { FieldError } from './FieldError';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface Props {
  visible?: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  busy?: boolean;
  /** Why the confirmed action failed. */
  error?: string | null;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before something that can't be undone. */
export function Dialog({
  visible = true,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive = false,
  busy,
  error,
  onConfirm,
  onCancel,
}: Props): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay visible={visible} label={title} onClose={onCancel}>
      <View style={[styles.stage, { marginTop: top, marginBottom: bottom }]}>
        <Card style={styles.dialog}>
          <ScrollView style={styles.scroller} contentContainerStyle={styles.words}>
            <Text role="heading" aria-level={2} variant="subtitle">
              {title}
            </Text>
            {!!message && <Text color="muted">{message}</Text>}
          </ScrollView>
          <FieldError message={error} />
          <View style={styles.buttons}>
            <ButtonPair
              secondary={{ label: cancelLabel, onPress: onCancel }}
              main={{
                label: confirmLabel,
                variant: destructive ? 'danger' : 'primary',
                busy,
                onPress: onConfirm,
              }}
            />
          </View>
        </Card>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xl,
    pointerEvents: 'box-none',
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: size.sidePanel,
    paddingHorizontal: space.xl,
    paddingVertical: space.xl,
    gap: space.sm,
    borderRadius: radius.sheet,
  },
  scroller: { flexGrow: 0 },
  words: { gap: space.sm },
  buttons: { marginTop: space.md },
});
