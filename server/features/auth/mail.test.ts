import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { afterAll, expect, it, onTestFinished, vi } from 'vitest';
import { freePort } from '../../../scripts/postgres';
import { smtpMailer } from '../../adapters/mailer';
import { ok } from '../../testing/client';
import { useCity } from '../../testing/testCity';

const port = await freePort();
const inbox: ParsedMail[] = [];
const mailServer = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  allowInsecureAuth: true,
  disableReverseLookup: true,
  onAuth: ({ username, password }, _, done) =>
    password === 'p@ss' ? done(null, { user: username }) : done(new Error('No')),
  onData: (stream, _, done) =>
    void simpleParser(stream).then((mail) => done(null, `${inbox.push(mail)}`)),
});
afterAll(() => new Promise<void>((closed) => mailServer.close(closed)));

const city = useCity({
  SMTP_URL: `smtp://lines:p%40ss@127.0.0.1:${port}`,
  MAIL_FROM: 'Lines <codes@example.com>',
  LOG_LEVEL: 'silent',
});

it('says so when the mail server is down, then delivers a working code as soon as it is up', async () => {
  const email = 'rider@example.com';
  expect(await city.guest.post('/auth/code', { email })).toMatchObject({
    status: 503,
    body: { message: 'We could not send the code. Try again shortly' },
  });

  await new Promise<void>((listening) => mailServer.listen(port, '127.0.0.1', listening));
  await ok(city.guest.post('/auth/code', { email }));
  expect(inbox).toMatchObject([
    { to: { text: email }, from: { value: [{ address: 'codes@example.com' }] } },
  ]);
  const [code] = /\d{6}/.exec(inbox[0]!.text!)!;
  expect((await ok(city.guest.post('/auth/verify', { email, code }))).user.email).toBe(email);
});

it('gives up on a mail server that hangs before the app gives up on us', async () => {
  const hanging = createServer();
  await once(hanging.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void (hanging.close(), vi.useRealTimers()));
  // Each step is allowed longer than the app waits, as several slow steps together would take.
  const url = `smtp://127.0.0.1:${(hanging.address() as AddressInfo).port}?greetingTimeout=60000`;

  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const sending = smtpMailer(url, 'codes@example.com').sendSignInCode('a@example.com', '1', 10);
  const [connection] = await once(hanging, 'connection');
  onTestFinished(() => connection.destroy());
  vi.advanceTimersByTime(8000);
  await expect(sending).rejects.toThrow('too slow');
});
