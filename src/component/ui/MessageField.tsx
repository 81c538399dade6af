import type { ComponentProps, ReactElement } from 'react';
import { Platform, type TextInputKeyPressEvent } from 'react-native';
import { Field } from './Field';

type Props = ComponentProps<typeof Field> & { onSend: () => void };

/** A chat's input. In a browser Enter sends, and Shift+Enter starts a new line. */
export function MessageField({ onSend, ...field }: Props): ReactElement {
  function sendOnEnter(event: TextInputKeyPressEvent): void {
    const pressed: { key: string; shiftKey?: boolean; isComposing?: boolean } = event.nativeEvent;
    if (pressed.key !== 'Enter' || pressed.shiftKey || pressed.isComposing) return;
    event.preventDefault();
    onSend();
  }
  return (
    <Field
      // Sending only queues a message, and locking the field would close the keyboard.
      neverLocks
      grows
      hideLabel
      onKeyPress={Platform.OS === 'web' ? sendOnEnter : undefined}
      {...field}
    />
  );
}
