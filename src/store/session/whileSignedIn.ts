import type { Service } from '../store';

/** Starts a service at each sign-in and stops it when that session ends. */
export function whileSignedIn(service: Service): Service {
  return (store) => {
    let userId: string | undefined;
    let stop: (() => void) | undefined;

    function reconcile(): void {
      const current = store.getState().session.user?.id;
      if (current === userId) return;
      userId = current;
      stop?.();
      stop = current ? service(store) : undefined;
    }

    const unsubscribe = store.subscribe(reconcile);
    reconcile();
    return () => {
      unsubscribe();
      stop?.();
    };
  };
}
