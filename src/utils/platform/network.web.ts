import type { Network } from '../../types/platform';

export const network: Network = {
  subscribe(listener) {
    const report = (): void => listener(navigator.onLine);
    const subscription = new AbortController();
    addEventListener('online', report, { signal: subscription.signal });
    addEventListener('offline', report, { signal: subscription.signal });
    report();
    return () => subscription.abort();
  },
};
