import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer, type AddressInfo, type Socket } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { ok, type Answer } from '../../server/testing/client';
import type { Scenario } from '../support/scenario';

const EMAIL = 'rider@example.com';

/** A mail server that hangs up, then one that says nothing, then one that works. */
export const deadMail: Scenario = async ({ lab }) => {
  const mails: string[] = [];
  const working = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onData: (mail, _, done) => void text(mail).then((body) => mails.push(body) && done()),
  });
  let answer = (socket: Socket): unknown => socket.destroy();
  const port = createServer((socket) => answer(socket.on('error', () => {})));
  await once(port.listen(0, '127.0.0.1'), 'listening');

  try {
    const { store } = await lab.city('PostgreSQL');
    const SMTP_URL = `smtp://127.0.0.1:${(port.address() as AddressInfo).port}?greetingTimeout=1500`;
    const { guest, process: server } = await lab.serve(store, { SMTP_URL });
    const askForCode = (): Promise<Answer> => guest.post('/auth/code', { email: EMAIL });
    const refusal = {
      code: 'UNAVAILABLE',
      message: 'We could not send the code. Try again shortly',
    };

    assert.deepEqual((await askForCode()).body, refusal);
    answer = (socket) => socket.resume();
    const [silent] = await Promise.all([askForCode(), ok(guest.get('/health'))]);
    assert.deepEqual(silent.body, refusal);

    // The failures did not count against the address, so there is no minute to wait.
    answer = (socket) => working.server.emit('connection', socket);
    await ok(askForCode());
    const code = /Enter (\d{6})/.exec(mails.join())?.[1];
    await ok(guest.post('/auth/verify', { email: EMAIL, code }));
    assert(!(server.stdout + server.stderr).includes(EMAIL), 'The log names the address');
    return 'two clear refusals, then a sign-in as soon as mail worked';
  } finally {
    port.close();
  }
};
