import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { DAY, HOUR, MINUTE } from '../../../core/time/durations';
import { ok } from '../../testing/client';
import { useCity } from '../../testing/testCity';

const city = useCity();
const newEmail = () => `${randomUUID()}@example.com`;
const ask = (email: string) => city.guest.post('/auth/code', { email });
const verify = (email: string, code = city.mailer.codes.get(email)) =>
  city.guest.post('/auth/verify', { email, code });
const wrongCode = (email: string) =>
  city.mailer.codes.get(email) === '000000' ? '000001' : '000000';

describe('signing in by e-mail', () => {
  it('creates an account, and finds it again in any case and with stray spaces', async () => {
    expect((await ask('jo.rider@example.com')).status).toBe(204);
    const first = await ok(verify('jo.rider@example.com'));
    expect(first.user.displayName).toMatch(/^\w+ \w+ \d+$/);
    expect(await ok(city.as(first.token).get('/me'))).toEqual(first.user);

    await ok(ask('  Jo.Rider@Example.COM '));
    const second = await ok(
      verify(' JO.RIDER@example.com', city.mailer.codes.get('jo.rider@example.com')),
    );
    expect(second.user.id).toBe(first.user.id);
  });

  it('stores neither the code nor the token', async () => {
    const email = newEmail();
    await ask(email);
    const codes = await city.context.db
      .selectFrom('signInCodes')
      .selectAll()
      .where('email', '=', email)
      .execute();
    expect(codes.flatMap(Object.values)).not.toContain(city.mailer.codes.get(email));
    const { token } = await ok(verify(email));
    expect(
      JSON.stringify(await city.context.db.selectFrom('sessions').selectAll().execute()),
    ).not.toContain(token);
  });

  it('accepts a code once, even from two requests at the same moment', async () => {
    const email = newEmail();
    await ask(email);
    const answers = await Promise.all([verify(email), verify(email)]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 400]);
  });

  it('refuses a code after ten minutes, and one that a newer code replaced', async () => {
    const email = newEmail();
    await ask(email);
    const replaced = city.mailer.codes.get(email);
    city.clock.advance(MINUTE);
    await ok(ask(email));
    expect(await verify(email, replaced)).toMatchObject({
      status: 400,
      body: { code: 'WRONG_CODE' },
    });
    city.clock.advance(10 * MINUTE + 1);
    expect((await verify(email)).body.code).toBe('WRONG_CODE');
  });

  it('allows five tries, however they are timed', async () => {
    const email = newEmail();
    await ask(email);
    await Promise.all(Array.from({ length: 5 }, () => verify(email, wrongCode(email))));
    expect((await verify(email)).body).toEqual({
      code: 'WRONG_CODE',
      message: 'Too many wrong tries. Ask for a new code',
    });
  });

  it('sends one code a minute and five an hour', async () => {
    const email = newEmail();
    await ask(email);
    const early = await ask(email);
    expect([early.status, early.headers.get('retry-after')]).toEqual([429, '60']);
    for (let sent = 1; sent < 5; sent += 1) {
      city.clock.advance(MINUTE);
      await ok(ask(email));
    }
    city.clock.advance(MINUTE);
    expect((await ask(email)).body.message).toBe('You can ask for another code in 55 min');
  });

  it('allows one try an hour after 25 wrong ones, which lets the owner in', async () => {
    const email = newEmail();
    for (let round = 0; round < 5; round += 1) {
      await ok(ask(email));
      await Promise.all(Array.from({ length: 5 }, () => verify(email, wrongCode(email))));
      city.clock.advance(MINUTE);
    }
    expect((await ask(email)).body.message).toBe('You can ask for another code in 59 min');
    city.clock.advance(59 * MINUTE);
    await ok(ask(email));
    await verify(email, wrongCode(email));
    expect((await verify(email)).body.message).toBe('Too many wrong tries. Ask for a new code');

    city.clock.advance(HOUR);
    await ok(ask(email));
    expect((await ok(verify(email))).user.email).toBe(email);
  });

  it.each(['', 'jo', 'a@b.com\nbcc: c@d.com', 'a@b.com, c@d.com', 7])(
    'refuses the address %j',
    async (email) => {
      const { status, body } = await city.guest.post('/auth/code', { email });
      expect([status, Object.keys(body.fields)]).toEqual([400, ['email']]);
    },
  );
});

describe('a session', () => {
  it('lasts 90 days from its last use', async () => {
    const person = await city.person();
    for (const idle of [89, 89]) {
      city.clock.advance(idle * DAY);
      expect((await person.get('/me')).status).toBe(200);
    }
    city.clock.advance(91 * DAY);
    expect(await person.get('/me')).toMatchObject({
      status: 401,
      body: { code: 'UNAUTHENTICATED' },
    });
  });

  it('ends at sign-out, with its socket, while reading still works', async () => {
    const [person, line] = [await city.person(), await city.line()];
    const { socket } = await person.listen();
    await ok(person.post('/auth/logout'));
    expect((await person.get('/me')).status).toBe(401);
    await expect.poll(() => socket.connected).toBe(false);
    await expect(person.listen()).rejects.toMatchObject({ data: { code: 'UNAUTHENTICATED' } });
    expect((await city.read(line, person)).viewer).toBeNull();
  });
});
