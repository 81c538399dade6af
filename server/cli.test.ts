import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { connect, createServer, type AddressInfo } from 'node:net';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { version } from '../package.json';
import { freePort } from '../scripts/postgres';
import { Client, ok } from './testing/client';
import { CliProcess, runCli } from './testing/cliProcess';
import { openRawSocket } from './testing/rawSocket';
import { scratchFolder } from './testing/scratchFolder';
import { createTestDatabase, POSTGRES_URL } from './testing/testDatabase';

// A test here may start three processes, each of which compiles the server.
vi.setConfig({ testTimeout: 180_000 });

async function newDatabase() {
  const database = await createTestDatabase();
  onTestFinished(() => database.remove());
  return database.settings;
}

async function serve(env: Record<string, string>) {
  const server = new CliProcess(['serve', '--port', '0'], { env });
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  const url = await server.url();
  return { server, url, guest: new Client(() => url) };
}

/** Accepts connections and says nothing. */
async function silentServer() {
  const server = createServer((socket) => socket.on('error', () => {}));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  return { server, port: (server.address() as AddressInfo).port };
}

async function failure(args: string[], env: Record<string, string> = {}) {
  const { code, stdout, stderr } = await runCli(args, {
    env: { DATA_DIR: scratchFolder(), ...env },
  });
  expect([code, stdout]).toEqual([1, '']);
  return stderr;
}

describe.skipIf(POSTGRES_URL)('before any database is open', () => {
  it('gives its help and its version', async () => {
    const [help, told] = await Promise.all([runCli(['--help']), runCli(['--version'])]);
    for (const name of ['serve', 'demo', 'places', 'moderator', 'backup', 'restore'])
      expect(help.stdout).toMatch(new RegExp(`^  ${name} `, 'm'));
    expect([help.code, told.code, told.stdout]).toEqual([0, 0, `${version}\n`]);
  });

  it('names each bad setting', async () => {
    expect(await failure(['serve', '--port', '70000'], { SMTP_URL: 'mail.example.com' })).toBe(
      'PORT must be a port number from 0 to 65535; SMTP_URL must start with smtp:// or smtps://.\n',
    );
  });

  it('will not print sign-in codes in production', async () => {
    expect(await failure(['serve'], { NODE_ENV: 'production' })).toMatch(/^Set SMTP_URL: .*\n$/);
  });

  it('warns in production that the terms name nobody, even if it cannot start', async () => {
    const env = {
      NODE_ENV: 'production',
      SMTP_URL: 'smtp://127.0.0.1',
      OPERATOR_NAME: 'Lines LLC',
    };
    const database = `postgres://127.0.0.1:${await freePort()}/city`;
    expect(await failure(['serve', '--database-url', database], env)).toMatch(
      /^WARNING: set SUPPORT_EMAIL\. /,
    );
  });

  it('says that the database is unreachable, without its password', async () => {
    const address = `127.0.0.1:${await freePort()}`;
    expect(
      await failure(['serve', '--database-url', `postgres://city:secret@${address}/city`]),
    ).toBe(`The database cannot be reached: connect ECONNREFUSED ${address}.\n`);
  });

  it('says when the data folder is not one', async () => {
    const file = join(scratchFolder(), 'file');
    writeFileSync(file, '');
    expect(await failure(['moderator', 'add', 'a@example.com', '--data', file])).toMatch(
      /^The data folder .*\.\n$/,
    );
  });
});

it('says that the port is in use', async () => {
  const { port } = await silentServer();
  expect(await failure(['serve', '--port', `${port}`], await newDatabase())).toBe(
    `127.0.0.1:${port} is already in use: choose another port.\n`,
  );
});

it('shows a code only on its own output, and takes commands while it runs', async () => {
  const env = await newDatabase();
  const { server, url, guest } = await serve({ ...env, LOG_LEVEL: 'debug' });
  const email = 'ada@example.com';
  await ok(guest.post('/auth/code', { email }));
  expect((await guest.get(`/demo/code?email=${email}`)).status).toBe(404);
  const code = await server.read(/^Sign-in code for ada@example.com: (\d{6})$/m);
  const { token } = await ok(guest.post('/auth/verify', { email, code }));
  const ada = new Client(() => url, token);
  await ok(ada.get('/places?q=bagel&lat=40.71234&lon=-73.95678'));

  expect((await runCli(['moderator', 'add', email], { env })).stdout).toBe(
    `${email} is now a moderator.\n`,
  );
  await expect
    .poll(async () => (await ada.get('/moderation')).status, { timeout: 20_000 })
    .toBe(200);
  expect(await failure(['moderator', 'add', 'nobody@example.com'], env)).toMatch(
    /^[^\n]*nobody@example.com[^\n]*\n$/,
  );
  await runCli(['account', 'delete', email], { env });
  await expect.poll(async () => (await ada.get('/me')).status, { timeout: 20_000 }).toBe(401);

  expect(await server.stop()).toBe(0);
  const logged = server.stderr
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(logged).toContainEqual(expect.objectContaining({ route: '/places', status: 200 }));
  for (const secret of [email, `"${code}"`, token, '40.71234', 'bagel'])
    expect(server.stderr).not.toContain(secret);
});

it.skipIf(POSTGRES_URL)(
  'finishes requests when told to stop, but lets no client hold it up',
  async () => {
    const mail = await silentServer();
    const SMTP_URL = `smtp://127.0.0.1:${mail.port}?greetingTimeout=600000&socketTimeout=600000`;
    const { server, url, guest } = await serve({ ...(await newDatabase()), SMTP_URL });

    const stuckSignIn = guest
      .post('/auth/code', { email: 'ada@example.com' })
      .catch(() => 'cut off');
    await once(mail.server, 'connection');
    await openRawSocket(url);
    const upload = connect(Number(new URL(url).port), '127.0.0.1').setEncoding('utf8');
    upload.write(
      'POST /auth/verify HTTP/1.1\r\nHost: a\r\nContent-Type: application/json\r\nContent-Length: 2\r\nExpect: 100-continue\r\n\r\n',
    );
    await once(upload, 'data');

    const exited = server.stop();
    await expect
      .poll(() => guest.get('/health').catch(() => 'closed'), { timeout: 4000 })
      .toBe('closed');
    upload.write('{}');
    expect((await once(upload, 'data'))[0]).toContain('VALIDATION');
    // Running into the last deadline would give 1.
    expect([await exited, await stuckSignIn]).toEqual([0, 'cut off']);
  },
);
