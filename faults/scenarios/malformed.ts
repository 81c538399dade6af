import assert from 'node:assert/strict';
import { sql } from 'kysely';
import { LIMITS } from '../../core/contract/limits';
import { ok, type Listener } from '../../server/testing/client';
import { Inputs } from '../malformed/inputs';
import { malformedRequest, operationsOf, sendRaw, type Contract } from '../malformed/requests';
import { Crowd } from '../support/crowd';
import { HEAP_CAP_MB, megabytes } from '../support/instance';
import { withDatabase, type Store } from '../support/lab';
import type { Scenario } from '../support/scenario';

const RESIDENT_CAP_MB = 512;
const SOCKET_SHARE = 5;
const TOPICS = ['lines', 'reports', 'reviews', 'messages', 'events', 'itineraries'];
/** These end the caller's session when they succeed, so each is sent by someone new. */
const FAREWELLS = ['DELETE /me', 'POST /auth/logout'];
/** Frames that are not Socket.IO packets, or that promise attachments and never send them. */
const BROKEN_FRAMES = [
  '',
  '2',
  '2{',
  '2[]',
  '2[1]',
  '2["error"]',
  '2["disconnect"]',
  '9',
  '0/x,',
  '0[]',
  '31[',
  '599999-["watch"]',
  '51-["watch",{"_placeholder":true,"num":"splice"}]',
  'x'.repeat(LIMITS.bodyBytes + 1),
];

/** Every route and socket event in the server's own OpenAPI document, with spoiled input. */
export const malformed: Scenario = async ({ lab, size, random }) => {
  const city = await lab.city('PostgreSQL');
  const server = await lab.serve(city.store);
  const crowd = new Crowd(city, [server]);
  await crowd.openLines(5);
  crowd.start({ workers: 4 });
  await crowd.progress(100);
  await crowd.stop();

  const contract = (await ok(server.guest.get('/openapi.json'))) as Contract;
  const operations = operationsOf(contract);
  const events = Object.entries(contract['x-socket-events']);
  const inputs = new Inputs(random, await storedIds(city.store));
  const [moderator, ...members] = city.tokens;
  const authors = members.splice(0, 100);
  const failures: string[] = [];
  let accepted = 0;

  async function sendRequest(): Promise<void> {
    const operation = random.pick(operations);
    const name = `${operation.method} ${operation.path}`;
    const usual = operation.path === '/moderation' ? moderator : random.pick(authors);
    const token = FAREWELLS.includes(name) ? members.pop() : random.oneIn(20) ? undefined : usual;
    const request = malformedRequest(operation, token, inputs, random);
    const { status, body } = await sendRaw(server.url, request);
    if (status < 300) accepted += 1;
    else if (status >= 500 || !/^{"code":"[A-Z_]+","message":"/.test(body))
      failures.push(`${status} ${body} for ${JSON.stringify(request).slice(0, 600)}`);
  }

  let listener: Listener | undefined;
  async function sendEvent(): Promise<void> {
    listener ??= await server.as(random.pick(authors)).listen();
    if (random.oneIn(10)) {
      listener.socket.io.engine.write(random.pick(BROKEN_FRAMES));
      listener.socket.close();
      listener = undefined;
      return;
    }
    const [event, schema] = random.pick(events);
    const body = inputs.spoil(inputs.plausible(schema, 'lines'));
    const answer = await listener.send(random.oneIn(20) ? `${event}s` : event, body);
    if (!answer.code) accepted += 1;
    else if (answer.code === 'INTERNAL' || answer.code === 'UNAVAILABLE')
      failures.push(`${answer.code} for ${event} ${JSON.stringify(body).slice(0, 600)}`);
  }

  // Some changes leave the input valid, and those do not count.
  for (let sent = 0; sent - accepted < size.malformed; sent += 1)
    await (sent % SOCKET_SHARE === 0 ? sendEvent() : sendRequest());
  listener?.socket.close();

  assert.deepEqual(failures, [], `${failures.join('\n')}\n${server.process.stderr}`);
  assert.equal(server.process.stderr, '');
  await ok(server.guest.get('/health'));
  const peak = megabytes((await server.memory()).peakRss);
  assert(peak <= RESIDENT_CAP_MB, `The server grew to ${peak} MB`);
  return `${size.malformed} malformed and ${accepted} odd but valid, sent to ${operations.length} routes and ${events.length} events; no 5xx; peak ${peak} MB resident with the heap capped at ${HEAP_CAP_MB} MB`;
};

function storedIds(store: Store): Promise<Record<string, string[]>> {
  return withDatabase(store, async (db) => {
    const ids: Record<string, string[]> = {};
    for (const table of TOPICS) {
      const { rows } = await sql<{ id: string }>`select id from ${sql.id(table)}`.execute(db);
      ids[table] = rows.map(({ id }) => id);
    }
    return ids;
  });
}
