import type { ReactNode } from 'react';

/** A browser needs no root for gestures or the keyboard, so their libraries stay out of the launch. */
export function InputRoot({ children }: { children: ReactNode }): ReactNode {
  return children;
}
