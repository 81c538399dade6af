import { type ReactNode, useDeferredValue } from 'react';

interface Props {
  children: ReactNode;
  /** Holds the children's room until then. */
  placeholder?: ReactNode;
}

/** Lets whatever mounts with it be drawn first. The children follow at once. */
export function AfterFirstFrame({ children, placeholder = null }: Props): ReactNode {
  return useDeferredValue(true, false) ? children : placeholder;
}
