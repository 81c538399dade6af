import { describe, expect, it } from 'vitest';
import { alertPollSchema } from '../../../core/contract/notifications';
import { DAY, HOUR, MINUTE } from '../../../core/time/durations';
import { SESSION_LIFETIME } from '../../records/people/sessions';
import { save } from '../../testing/actions';
import { ok, type Client } from '../../testing/client';
import { useCity } from '../../testing/testCity';

const city = useCity();

const phoneOf = async (person: Client) => city.as((await ok(person.post('/alerts/token'))).token);
const statusOf = async (phone: Client) => (await phone.get('/alerts')).status;

/** Someone who waits for a 25-minute line to come under 15, and the polls of their phone. */
async function waiting() {
  const [line, person] = [await city.line({ waitMin: 25 }), await city.person()];
  await ok(save(person, line, { alertUnderMin: 15 }));
  const phone = await phoneOf(person);
  let after = 0;
  async function poll() {
    const answer = alertPollSchema.parse(await ok(phone.get(`/alerts?after=${after}`)));
    after = answer.nextAfter;
    return answer.notifications.map(({ text }) => text);
  }
  async function moveWaitTo(waitMin: number) {
    city.clock.advance(HOUR + MINUTE);
    await ok(city.report(line, { waitMin }));
    await city.context.alerts.drain();
  }
  return { line, person, phone, poll, moveWaitTo };
}

describe('a poll', () => {
  it("brings only its owner's alerts, and passes one once no older one can still commit", async () => {
    const { poll, moveWaitTo } = await waiting();
    expect(await poll()).toEqual([]);
    await moveWaitTo(10);
    expect(await (await waiting()).poll()).toEqual([]);
    expect(await poll()).toEqual(['The wait is 10 min, under your 15']);
    city.clock.advance(MINUTE);
    expect(await poll()).toHaveLength(1);
    expect(await poll()).toEqual([]);
  });

  it('leaves out an alert that no longer holds, until it holds again', async () => {
    const { person, poll, moveWaitTo } = await waiting();
    await moveWaitTo(10);
    await moveWaitTo(15);
    expect(await poll()).toEqual([]);
    await moveWaitTo(5);
    expect(await city.inbox(person)).toHaveLength(1);
    expect(await poll()).toEqual(['The wait is 5 min, under your 15']);
    expect(await poll()).toEqual([]);
  });

  it('leaves out what was read, and marks nothing as read', async () => {
    const { person, poll, moveWaitTo } = await waiting();
    await moveWaitTo(10);
    expect(await poll()).toHaveLength(1);
    const [alert] = await city.inbox(person);
    expect(alert!.read).toBe(false);
    await ok(person.post('/notifications/read', { upToId: alert!.id }));
    expect(await poll()).toEqual([]);
  });

  it('starts over from a marker that a restored database never gave, and refuses a malformed one', async () => {
    const { phone, moveWaitTo } = await waiting();
    await moveWaitTo(10);
    expect((await ok(phone.get('/alerts?after=1000000'))).notifications).toHaveLength(1);
    for (const after of ['-1', '1.5', 'soon', '1e99'])
      expect((await phone.get(`/alerts?after=${after}`)).body.code).toBe('VALIDATION');
  });
});

describe('an alerts token', () => {
  it('is no session, and a session is no alerts token', async () => {
    const { line, person, phone } = await waiting();
    const answers = await Promise.all([
      person.get('/alerts'),
      phone.get('/me'),
      phone.get('/notifications'),
      phone.post('/alerts/token'),
      save(phone, line),
    ]);
    expect(answers.map(({ status }) => status)).toEqual([401, 401, 401, 401, 401]);
    await expect(phone.listen()).rejects.toThrow();
  });

  it.each([
    ['a newer one', (person: Client) => person.post('/alerts/token')],
    ['signing out', (person: Client) => person.post('/auth/logout')],
    ['deleting the account', (person: Client) => person.delete('/me')],
  ])('is ended by %s', async (_, end) => {
    const person = await city.person();
    const phone = await phoneOf(person);
    expect(await statusOf(phone)).toBe(200);
    await ok(end(person));
    expect(await statusOf(phone)).toBe(401);
  });

  it("outlives a sign-out on the account's other phone", async () => {
    const person = await city.person();
    const elsewhere = await city.signUp(person.email);
    const phone = await phoneOf(person);
    await phoneOf(elsewhere);
    await ok(elsewhere.post('/auth/logout'));
    expect(await statusOf(phone)).toBe(200);
  });

  it('ends with an unused session, however often it polls', async () => {
    const phone = await phoneOf(await city.person());
    city.clock.advance(SESSION_LIFETIME - DAY);
    expect(await statusOf(phone)).toBe(200);
    city.clock.advance(2 * DAY);
    expect(await statusOf(phone)).toBe(401);
  });
});
