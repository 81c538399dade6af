import { type ReactElement, type ReactNode, useState } from 'react';
import { FieldLock } from '../../component/ui/FieldLock';
import { useAppSelector } from '../../store/hooks';

/** Starts its screen afresh when the account that used it leaves the phone, with all it had typed. */
function ForOneAccount({ children }: { children: ReactNode }): ReactElement {
  const userId = useAppSelector(({ session }) => session.user?.id);
  const ownerId = useAppSelector(({ session }) => session.ownerId);
  const [{ usedBy, key }, setUse] = useState({ usedBy: userId, key: 0 });
  if (usedBy && usedBy !== ownerId) setUse({ usedBy: userId, key: key + 1 });
  else if (userId && !usedBy) setUse({ usedBy: userId, key });
  return <FieldLock key={key}>{children}</FieldLock>;
}

/** Sign-in is where the account changes. The others hold no typed text, and are slow to start again. */
const SHARED_ROUTES = ['SignIn', 'Tabs', 'Map'];

/** What every navigator wraps its screens in. */
export function screenLayout({
  route,
  children,
}: {
  route: { name: string };
  children: ReactElement;
}): ReactElement {
  return SHARED_ROUTES.includes(route.name) ? children : <ForOneAccount>{children}</ForOneAccount>;
}
