import {
  type BrowserContext,
  type BrowserContextOptions,
  test as base,
  expect,
} from '@playwright/test';
import { MIDTOWN, type Point } from '../../core/rules/geo';
import { AppPage } from './AppPage';
import { City, type Person } from './City';
import { ServerProcess } from './ServerProcess';

interface Visit extends BrowserContextOptions {
  /** A guest if left out. */
  as?: Person;
  /** Where the visitor stands: the test's spot if left out, and null with location denied. */
  at?: Point | null;
  /** Under /app/. Without one, the visitor skips the intro and lands on the map. */
  path?: string;
  /** Runs before the first page loads. */
  prepare?: (context: BrowserContext) => Promise<unknown>;
}

interface TestFixtures {
  /** A place in the city that this test has to itself. No line is live, but for a demo's. */
  spot: Point;
  /** Opens the app in a fresh browser. Any uncaught error or request to another host fails the test. */
  openApp: (visit?: Visit) => Promise<AppPage>;
}

interface WorkerFixtures {
  command: 'serve' | 'demo';
  server: ServerProcess;
  city: City;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  command: ['serve', { scope: 'worker', option: true }],

  server: [
    async ({ command }, use) => {
      const server = new ServerProcess({ command });
      await server.start();
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  city: [({ server }, use) => use(new City(server)), { scope: 'worker' }],

  spot: async ({ city, command }, use) =>
    use(command === 'demo' ? MIDTOWN : await city.startOver()),

  openApp: async ({ browser, server, spot }, use) => {
    const contexts: BrowserContext[] = [];
    const faults: string[] = [];
    const checkHost = (address: string): void => {
      const { host } = new URL(address);
      if (host && host !== new URL(server.url).host) faults.push(`Asked another host: ${address}`);
    };

    await use(async ({ as, at = spot, path, prepare, ...options } = {}) => {
      const localStorage = as ? [{ name: 'sessionToken', value: as.token }] : [];
      const context = await browser.newContext({
        baseURL: `${server.url}/app/`,
        storageState: { cookies: [], origins: [{ origin: server.url, localStorage }] },
        geolocation: at ? { latitude: at.lat, longitude: at.lon } : undefined,
        permissions: at ? ['geolocation'] : [],
        // The map then jumps instead of gliding, so a pin is never clicked while it moves.
        reducedMotion: 'reduce',
        ...options,
      });
      contexts.push(context);
      context.on('request', (request) => checkHost(request.url()));
      context.on('weberror', (fault) => faults.push(String(fault.error().stack)));
      await prepare?.(context);

      const app = new AppPage(await context.newPage(), server);
      app.page.on('websocket', (socket) => checkHost(socket.url()));
      await app.page.goto(path ?? '');
      if (path === undefined) await app.press('Skip');
      return app;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(faults).toEqual([]);
  },
});

export { expect };
