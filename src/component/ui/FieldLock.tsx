import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useCallback,
  useState,
} from 'react';

type Lock = (saving: Promise<unknown>) => Promise<void>;

const LockContext = createContext<Lock>(async (saving) => void (await saving));
const IsLockedContext = createContext(false);

/** Makes the fields inside it read-only during a save, since what was typed then would be left behind. */
export function FieldLock({ children }: { children: ReactNode }): ReactElement {
  const [saves, setSaves] = useState(0);
  const lock = useCallback<Lock>(async (saving) => {
    setSaves((count) => count + 1);
    await saving.finally(() => setSaves((count) => count - 1));
  }, []);
  return (
    <LockContext value={lock}>
      <IsLockedContext value={saves > 0}>{children}</IsLockedContext>
    </LockContext>
  );
}

export const useLockFields = (): Lock => use(LockContext);
export const useAreFieldsLocked = (): boolean => use(IsLockedContext);
