import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { AboveKeyboardProps } from './AboveKeyboard';

/** The browser makes room for its own keyboard. */
export function AboveKeyboard({ style, children }: AboveKeyboardProps): ReactElement {
  return <View style={style}>{children}</View>;
}
