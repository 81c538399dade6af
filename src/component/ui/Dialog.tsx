import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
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
  return (
    <Overlay visible={visible} label={title} onClose={onCancel}>
      <View style={styles.stage}>
        <Card style={styles.dialog}>
          <Text role="heading" aria-level={2} variant="subtitle">
            {title}
          </Text>
          {!!message && <Text color="muted">{message}</Text>}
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
    width: '100%',
    maxWidth: size.sidePanel,
    paddingHorizontal: space.xl,
    paddingVertical: space.xl,
    gap: space.sm,
    borderRadius: radius.sheet,
  },
  buttons: { marginTop: space.md },
});
