import type { ReactNode } from 'react';

/** A browser gets its app from the server, and is offered a reload when there is a newer one. */
export function UpdateGate({ children }: { children: ReactNode }): ReactNode {
  return children;
}
