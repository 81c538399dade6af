import type { BrowserContext, WebSocketRoute } from '@playwright/test';
import { Viewer } from '../bench/viral/viewer';
import { RECONNECTION } from '../core/contract/reconnection';
import { say } from './support/chat';
import { expect, test } from './support/fixtures';

const VISITS = [
  { who: 'a guest on Line detail', screen: 'detail', subpath: '', isSignedIn: false },
  { who: 'a member in the chat', screen: 'chat', subpath: '/chat', isSignedIn: true },
] as const;

/** Notes the app's calls. Its socket waits for `admit`, which fixes the order of its first calls. */
function wiretap() {
  const calls: string[] = [];
  const sockets: WebSocketRoute[] = [];
  let admit!: () => void;
  const admitted = new Promise<void>((resolve) => (admit = resolve));
  async function prepare(context: BrowserContext) {
    await context.clock.install();
    context.on('request', (request) => {
      const { pathname, search } = new URL(request.url());
      if (['fetch', 'xhr'].includes(request.resourceType()) && !pathname.startsWith('/app/'))
        calls.push(`${request.method()} ${pathname}${search}`);
    });
    await context.routeWebSocket(/socket\.io/, async (client) => {
      await admitted;
      const server = client.connectToServer();
      sockets.push(client, server);
      client.onMessage((frame) => {
        calls.push(...(/^42\d*\["(.+?)"/.exec(String(frame))?.slice(1) ?? []));
        server.send(frame);
      });
    });
  }
  const cut = () => Promise.all(sockets.splice(0).map((socket) => socket.close()));
  return { calls, prepare, admit, cut };
}

for (const { who, screen, subpath, isSignedIn } of VISITS) {
  test(`the benchmark's viewer makes the app's calls: ${who}`, async ({
    city,
    server,
    spot,
    openApp,
  }) => {
    const line = await city.createLine(spot);
    const as = isSignedIn ? await city.person() : undefined;
    const neighbour = await city.person();
    const tap = wiretap();
    const path = `line/${line.id}${subpath}`;
    const app = await openApp({ as, path, prepare: tap.prepare, serviceWorkers: 'block' });
    const expectLoaded = () => expect(app.text(line.title).first()).toBeVisible();

    const calls: string[] = [];
    const viewer = new Viewer(
      { url: server.url, lineId: line.id, screen, token: as?.token, address: '198.51.100.1' },
      { onCall: (call) => calls.push(call), onNews: () => {} },
    );
    const expectSameCalls = () => expect.poll(() => tap.calls.toSorted()).toEqual(calls.toSorted());
    /** Line detail shows the new wait, and the chat shows a message that quotes it. */
    async function reportAndSee(waitMin: number) {
      const { version, headlineMin } = await city.report(line, waitMin);
      await expect.poll(() => viewer.isLive && viewer.version).toBe(version);
      await say(city, neighbour, line, `${headlineMin} min now`);
      await expect(app.text(new RegExp(`^${headlineMin}\\b`)).first()).toBeVisible();
      await app.page.clock.runFor(RECONNECTION.fetchWithin);
    }

    // A first launch also has to learn who the user is, so the second one is compared.
    await expectLoaded();
    await app.page.goto('about:blank');
    tap.calls.length = 0;
    await app.page.goto(path, { waitUntil: 'networkidle' });
    try {
      await viewer.open();
      await expectLoaded();
      tap.admit();
      await expectSameCalls();

      await reportAndSee(40);
      await expectSameCalls();

      viewer.loseSocket();
      await tap.cut();
      await reportAndSee(45);
      await expectSameCalls();
    } finally {
      viewer.leave();
    }
  });
}
