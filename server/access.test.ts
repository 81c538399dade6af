import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import type { Point } from '../core/rules/geo';
import { toIso } from '../core/time/durations';
import { plan, review, say, target } from './testing/actions';
import { ok, type Client } from './testing/client';
import { useCity, type Person } from './testing/testCity';

const city = useCity();
const ROLES = ['guest', 'stranger', 'owner', 'suspended', 'moderator'] as const;

const finishAt = ({ lat, lon }: Point) => ({ waitedMin: 12, lat, lon });

/** One of everything, all made by one owner. */
async function buildWorld() {
  const [owner, other] = [await city.person(), await city.person()];
  const [line, otherLine] = [await city.line({}, owner), await city.line({}, other)];
  const otherMessage = await say(other, otherLine, 'Hello');
  await ok(city.report(otherLine, { waitMin: 5 }, owner));
  return {
    owner,
    line,
    otherLine,
    otherMessage,
    finish: await ok(owner.post(`/lines/${otherLine.id}/finishes`, finishAt(otherLine))),
    review: await ok(review(owner, line)),
    message: await say(owner, line, 'Hello'),
    ask: await ok(owner.post('/asks', { lat: otherLine.lat, lon: otherLine.lon })),
    event: await city.event({}, owner),
    itinerary: await ok(plan(owner, [])),
    block: await ok(owner.post('/blocks', target('message', otherMessage))),
  };
}
type World = Awaited<ReturnType<typeof buildWorld>>;

/** The suspended user is the owner, so that suspension alone is what refuses them. */
async function actAs(
  role: (typeof ROLES)[number],
  { owner, message }: World,
): Promise<Client | Person> {
  if (role === 'suspended')
    await ok(
      (await city.moderator()).post('/moderation', {
        action: 'suspend',
        ...target('message', message),
      }),
    );
  if (role === 'owner' || role === 'suspended') return owner;
  return role === 'guest' ? city.guest : role === 'stranger' ? city.person() : city.moderator();
}

// What the guest, the stranger, the owner, the suspended owner and the moderator are answered.
const [YES, SIGN_IN, NO, UNSEEN] = ['ok', 'UNAUTHENTICATED', 'FORBIDDEN', 'NOT_FOUND'];
const PUBLIC = [YES, YES, YES, YES, YES];
const MEMBERS = [SIGN_IN, YES, YES, YES, YES];
const CONTRIBUTORS = [SIGN_IN, YES, YES, NO, YES];
const AUTHOR = [SIGN_IN, NO, YES, NO, NO];
const PRIVATE_READ = [SIGN_IN, UNSEEN, YES, YES, UNSEEN];
const PRIVATE_WRITE = [SIGN_IN, UNSEEN, YES, NO, UNSEEN];
const MODERATORS = [SIGN_IN, NO, NO, NO, YES];
const refusedAlike = (code: string) => ROLES.map(() => code);

type Call = (world: World) => { id?: string; query?: string; body?: unknown };
const plain: Call = () => ({});
const on =
  (thing: Exclude<keyof World, 'owner'>, body?: unknown): Call =>
  (world) => ({ id: world[thing].id, body });
const query =
  (text: string): Call =>
  () => ({ query: text });
const flagOther: Call = ({ otherLine }) => ({
  body: { ...target('line', otherLine), reason: 'spam' },
});

const TABLE: [call: string, expected: string[], describe: Call][] = [
  ['GET /health', PUBLIC, plain],
  ['GET /config', PUBLIC, plain],
  ['POST /auth/code', PUBLIC, () => ({ body: { email: `${randomUUID()}@example.com` } })],
  [
    'POST /auth/verify',
    refusedAlike('WRONG_CODE'),
    () => ({ body: { email: 'nobody@example.com', code: '123456' } }),
  ],
  ['POST /auth/apple', refusedAlike(UNSEEN), () => ({ body: { identityToken: 'a', nonce: 'b' } })],
  ['POST /auth/google', refusedAlike(UNSEEN), () => ({ body: { identityToken: 'a' } })],
  ['POST /auth/logout', MEMBERS, plain],
  ['GET /me', MEMBERS, plain],
  ['PATCH /me', CONTRIBUTORS, () => ({ body: { displayName: 'New name' } })],
  ['DELETE /me', MEMBERS, plain],
  ['GET /accounts/{id}', PUBLIC, ({ owner }) => ({ id: owner.id })],
  ['GET /me/lines', MEMBERS, plain],
  ['GET /me/reviews', MEMBERS, plain],
  ['GET /places', PUBLIC, query('q=pizza')],
  ['GET /spots', PUBLIC, query('lat=40.72&lon=-73.99')],
  ['GET /places/{id}', PUBLIC, ({ line }) => ({ id: line.place.id })],
  ['GET /places/{id}/lines', PUBLIC, ({ line }) => ({ id: line.place.id })],
  ['GET /lines', PUBLIC, query('bbox=-75,40,-73,41')],
  ['GET /lines/search', PUBLIC, query('q=croissant')],
  ['POST /lines', CONTRIBUTORS, () => ({ body: city.newLine() })],
  ['GET /lines/{id}', PUBLIC, on('line')],
  ['PATCH /lines/{id}', AUTHOR, on('line', { title: 'New title' })],
  ['DELETE /lines/{id}', AUTHOR, on('line')],
  ['POST /lines/{id}/end', AUTHOR, on('line')],
  ['GET /lines/{id}/forecast', PUBLIC, on('line')],
  [
    'POST /lines/{id}/reports',
    [SIGN_IN, YES, 'RATE_LIMITED', NO, YES],
    ({ line: { id, lat, lon } }) => ({ id, body: { waitMin: 5, lat, lon } }),
  ],
  [
    'PATCH /reports/{id}',
    AUTHOR,
    ({ line }) => ({ id: line.reports[0]!.id, body: { waitMin: 5 } }),
  ],
  ['DELETE /reports/{id}', AUTHOR, ({ line }) => ({ id: line.reports[0]!.id })],
  ['GET /lines/{id}/pace', PUBLIC, on('line')],
  [
    'POST /lines/{id}/finishes',
    CONTRIBUTORS,
    ({ line }) => ({ id: line.id, body: finishAt(line) }),
  ],
  ['DELETE /finishes/{id}', AUTHOR, ({ finish }) => ({ id: finish.finishId })],
  ['GET /asks', PUBLIC, query('bbox=-75,40,-73,41')],
  ['POST /asks', CONTRIBUTORS, ({ line }) => ({ body: { lineId: line.id } })],
  [
    'POST /asks/{id}/answer',
    CONTRIBUTORS,
    ({ ask, otherLine: { id, lat, lon } }) => ({ id: ask.id, body: { lineId: id, lat, lon } }),
  ],
  ['DELETE /asks/{id}', CONTRIBUTORS, on('ask')],
  ['GET /lines/{id}/reviews', PUBLIC, on('line')],
  [
    'POST /reviews',
    [SIGN_IN, 'NOT_ELIGIBLE', YES, NO, 'NOT_ELIGIBLE'],
    ({ otherLine }) => ({
      body: { lineId: otherLine.id, stars: 3, worthIt: true, actualWaitMin: 5 },
    }),
  ],
  ['PATCH /reviews/{id}', AUTHOR, on('review', { stars: 1 })],
  ['DELETE /reviews/{id}', AUTHOR, on('review')],
  ['GET /lines/{id}/messages', PUBLIC, on('line')],
  ['PATCH /messages/{id}', AUTHOR, on('message', { text: 'Changed' })],
  ['DELETE /messages/{id}', AUTHOR, on('message')],
  ['GET /saved', MEMBERS, plain],
  ['GET /saved/usual', MEMBERS, () => ({ query: `at=${toIso(city.clock.now())}` })],
  ['PUT /saved', CONTRIBUTORS, ({ line }) => ({ body: { ...target('line', line), saved: true } })],
  ['GET /notifications', MEMBERS, plain],
  ['POST /notifications/read', MEMBERS, () => ({ body: { upToId: randomUUID() } })],
  ['POST /alerts/token', MEMBERS, plain],
  ['GET /alerts', refusedAlike(SIGN_IN), plain],
  ['GET /events', PUBLIC, query('day=2027-01-15')],
  ['GET /events/live', PUBLIC, query('bbox=-75,40,-73,41')],
  ['POST /events', CONTRIBUTORS, () => ({ body: city.newEvent() })],
  ['GET /events/{id}', PUBLIC, on('event')],
  ['PATCH /events/{id}', AUTHOR, on('event', { title: 'New title' })],
  ['DELETE /events/{id}', AUTHOR, on('event')],
  ['GET /itineraries', MEMBERS, plain],
  ['GET /itineraries/{id}', PRIVATE_READ, on('itinerary')],
  [
    'PUT /itineraries/{id}',
    PRIVATE_WRITE,
    on('itinerary', { name: 'Taken', date: '2027-01-16', stops: [], version: 1 }),
  ],
  ['DELETE /itineraries/{id}', PRIVATE_WRITE, on('itinerary')],
  ['POST /flags', CONTRIBUTORS, flagOther],
  ['GET /moderation', MODERATORS, plain],
  [
    'GET /moderation/item',
    MODERATORS,
    ({ line }) => ({ query: `targetType=line&targetId=${line.id}` }),
  ],
  [
    'POST /moderation',
    MODERATORS,
    ({ otherLine }) => ({ body: { action: 'hide', ...target('line', otherLine) } }),
  ],
  ['GET /suspensions', MODERATORS, plain],
  ['DELETE /suspensions/{id}', [SIGN_IN, NO, NO, NO, UNSEEN], on('line')],
  ['GET /blocks', MEMBERS, plain],
  ['POST /blocks', CONTRIBUTORS, ({ otherMessage }) => ({ body: target('message', otherMessage) })],
  ['DELETE /blocks/{id}', PRIVATE_WRITE, on('block')],
  ['SOCKET watch', PUBLIC, () => ({ body: { bbox: [-75, 40, -73, 41] } })],
  ['SOCKET join line', PUBLIC, ({ line }) => ({ body: { lineId: line.id } })],
  ['SOCKET leave line', PUBLIC, ({ line }) => ({ body: { lineId: line.id } })],
  [
    'SOCKET message',
    CONTRIBUTORS,
    ({ line }) => ({ body: { id: randomUUID(), lineId: line.id, text: 'Hi' } }),
  ],
  ['SOCKET flag', CONTRIBUTORS, flagOther],
];

async function perform(actor: Client, call: string, { id = '', query, body }: ReturnType<Call>) {
  const [, method, name] = /^(\w+) (.*)$/.exec(call)!;
  if (method !== 'SOCKET')
    return (await actor.call(method!, name!.replace('{id}', id) + (query ? `?${query}` : ''), body))
      .body;
  const listener = await actor.listen();
  return listener.send(name!, body).finally(() => listener.socket.close());
}

/** Calls that destroy what a later one needs get a world of their own. */
const isDestructive = (call: string) => /^DELETE|logout|\/end$|POST \/moderation/.test(call);

it.each(ROLES.map((role, column) => [role, column] as const))(
  'answers every call as it should for the %s',
  async (role, column) => {
    const enter = async () => {
      const world = await buildWorld();
      return { world, actor: await actAs(role, world) };
    };
    const shared = await enter();
    const outcomes: Record<string, string> = {};
    for (const [call, , describe] of TABLE) {
      const { world, actor } = isDestructive(call) ? await enter() : shared;
      const answer = await perform(actor, call, describe(world));
      outcomes[call] = answer.code ?? YES;
      if (actor !== world.owner) {
        for (const secret of [world.owner.id, world.owner.email, world.itinerary.id])
          expect(JSON.stringify(answer), call).not.toContain(secret);
      }
    }
    expect(outcomes).toEqual(
      Object.fromEntries(TABLE.map(([call, expected]) => [call, expected[column]])),
    );
  },
);

it('has a row for every documented route', async () => {
  const { paths } = await ok(city.guest.get('/openapi.json'));
  const documented = Object.entries<object>(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
  );
  expect(
    TABLE.map(([call]) => call)
      .filter((call) => !call.startsWith('SOCKET'))
      .sort(),
  ).toEqual(documented.sort());
});
