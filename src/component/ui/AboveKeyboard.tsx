import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

export interface AboveKeyboardProps {
  /** How much of its bottom is only padding, and may hide behind the keyboard. */
  slack?: number;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Gives up the room that the keyboard takes. */
export function AboveKeyboard({ slack = 0, ...props }: AboveKeyboardProps): ReactElement {
  return <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-slack} {...props} />;
}
