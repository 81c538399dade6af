import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { sql } from 'kysely';
import { beforeAll, describe, expect, it } from 'vitest';
import { LIMITS } from '../core/contract/limits';
import { parseConfig } from './config';
import { createLogger } from './log';
import { ok } from './testing/client';
import { useCity } from './testing/testCity';

const FINGERPRINT = Array(32).fill('A1').join(':');

const city = useCity({
  APPLE_TEAM_ID: 'TEAM123456',
  ANDROID_CERT_SHA256: `${FINGERPRINT}, ${FINGERPRINT.toLowerCase()}`,
  METRICS_PORT: '0',
  MAP_STYLE_URL: 'http://tiles.test:81/style.json',
  IP_REQUESTS_PER_MINUTE: '1',
});
const get = (path: string, init?: RequestInit) => fetch(city.server.url + path, init);

describe('the browser app', () => {
  beforeAll(() => {
    const root = join(city.database.settings.DATA_DIR, 'web');
    mkdirSync(join(root, 'assets'), { recursive: true });
    writeFileSync(join(root, 'index.html'), 'the app');
    writeFileSync(join(root, 'assets/main-1a2b.js'), 'plain');
    writeFileSync(join(root, 'assets/main-1a2b.js.gz'), gzipSync('packed ahead'));
  });

  it.each(['/', '/app/', '/app/line/123'])(
    'opens at %s, under a content security policy',
    async (path) => {
      const page = await get(path);
      expect([await page.text(), page.headers.get('cache-control')]).toEqual([
        'the app',
        'no-cache',
      ]);
      expect(page.headers.get('content-security-policy')!.split(';')).toEqual(
        expect.arrayContaining([
          "default-src 'self'",
          "frame-ancestors 'none'",
          "connect-src 'self' http://tiles.test:81 https:",
        ]),
      );
    },
  );

  it.each([
    ['gzip', 'packed ahead'],
    ['identity', 'plain'],
  ])('gives a client that accepts %s the file made for it', async (encoding, text) => {
    const file = await get('/app/assets/main-1a2b.js', {
      headers: { 'accept-encoding': encoding },
    });
    expect([await file.text(), file.headers.get('vary')]).toEqual([
      text,
      expect.stringMatching(/accept-encoding/i),
    ]);
    expect(file.headers.get('content-type')).toContain('javascript');
  });

  it('caches hashed files for good, and serves nothing outside its folder', async () => {
    expect((await get('/app/assets/main-1a2b.js')).headers.get('cache-control')).toContain(
      'immutable',
    );
    for (const path of ['/app/assets/gone.js', '/app/..%2fdatabase/postgresql.conf'])
      expect((await get(path)).ok).toBe(false);
  });
});

describe('links that open the phone app', () => {
  it('are declared to iOS', async () => {
    const { body, headers } = await city.guest.get('/.well-known/apple-app-site-association');
    expect(headers.get('content-type')).toContain('application/json');
    const [{ appIDs, components }] = body.applinks.details;
    expect(appIDs).toEqual(['TEAM123456.app.nyclinetracker']);
    expect(components).toEqual([{ '/': '/app/line/*' }, { '/': '/app/event/*' }]);
  });

  it('are declared to Android for each signing key', async () => {
    const [{ target }] = await ok(city.guest.get('/.well-known/assetlinks.json'));
    expect(target).toEqual({
      namespace: 'android_app',
      package_name: 'app.nyclinetracker',
      sha256_cert_fingerprints: [FINGERPRINT, FINGERPRINT],
    });
    expect(() => parseConfig({ ANDROID_CERT_SHA256: 'A1:A1' })).toThrow(/must list SHA-256/);
  });
});

describe('the API', () => {
  it('is never cached or sniffed', async () => {
    const { headers } = await city.guest.get('/me');
    expect([headers.get('cache-control'), headers.get('x-content-type-options')]).toEqual([
      'no-store',
      'nosniff',
    ]);
  });

  it('refuses a body that is too large', async () => {
    const { body } = await city.guest.post('/auth/code', { email: 'x'.repeat(LIMITS.bodyBytes) });
    expect(body.code).toBe('TOO_LARGE');
  });

  it('takes a JSON content type with no body', async () => {
    const headers = {
      authorization: `Bearer ${(await city.person()).token}`,
      'content-type': 'application/json',
    };
    expect((await get('/auth/logout', { method: 'POST', headers })).status).toBe(204);
  });

  it('reads a body only as JSON', async () => {
    const answer = await get('/auth/code', { method: 'POST', body: '{"email":"a@example.com"}' });
    expect(await answer.json()).toMatchObject({
      message: 'Send a valid request, with any body as JSON',
    });
  });

  it('describes itself from the contract', async () => {
    const document = await ok(city.guest.get('/openapi.json'));
    const { post } = document.paths['/lines/{id}/reports'];
    expect(post.requestBody.content['application/json'].schema).toMatchObject({
      required: ['lat', 'lon'],
      properties: { lat: { minimum: -90 } },
    });
    expect([Object.keys(post.responses), post.security]).toEqual([
      ['200', '201', 'default'],
      [{ session: [] }],
    ]);
    expect(document['x-socket-events'].message.properties.text.maxLength).toBe(LIMITS.message.max);
    expect(Object.keys(document.paths).filter((path) => /^\/(app|docs|$)/.test(path))).toEqual([]);
    expect(await (await get('/docs')).text()).toContain('<title>Nyc Line Tracker API</title>');
  });
});

it('serves metrics by route pattern, on their own port only', async () => {
  const line = await city.line();
  await city.read(line);
  const metrics = await (await fetch(city.server.metricsUrl!)).text();
  expect(metrics).toContain(
    'nlt_request_seconds_count{method="GET",route="/lines/:id",status="200"} 1',
  );
  expect(metrics).toContain('nlt_in_step 1');
  expect(metrics).not.toContain(line.id);
  expect((await get('/metrics')).status).toBe(404);
});

it("logs a database error without the row's values", async () => {
  const { email, id } = await city.person();
  const lines: string[] = [];
  const log = createLogger('error', { write: (line) => lines.push(line) });
  for (const statement of [
    sql`select ${email}::int`,
    sql`update users set role = null where id = ${id}`,
  ])
    await statement.execute(city.context.db).catch((err) => log.error({ err }, 'Failed'));
  expect(lines.map((line) => JSON.parse(line).err.code)).toEqual(['22P02', '23502']);
  expect(lines.join()).not.toContain(email);
});
