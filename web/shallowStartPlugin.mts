import type { Plugin } from 'vite';

/**
 * Starts the app from a small function, and makes each module a function of its own, as Metro does.
 * With DevTools or a test driver attached, V8 parses every function on the stack again for its first
 * stack trace. At the top level that is the whole app, which doubles the time that it takes to run.
 */
export function shallowStartPlugin(): Plugin {
  return {
    name: 'shallow start',
    apply: 'build',
    load: {
      filter: { id: /\/web\/main\.ts$/ },
      handler: () => `queueMicrotask(() => require('./main.ts?itself'));`,
    },
  };
}
