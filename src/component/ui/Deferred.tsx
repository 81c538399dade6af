import { type ReactNode, useDeferredValue } from 'react';

/** Lets whatever changes with it be drawn first. React then updates the children in slices. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(children);
}
