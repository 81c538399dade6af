import { createHmac, randomUUID } from 'node:crypto';
import { afterAll, afterEach, beforeAll, describe, expect, it } from 'vitest';
import type { Provider } from '../../../core/contract/identity';
import { DAY, MINUTE } from '../../../core/time/durations';
import { deleteAccountTask } from '../../commands/account';
import { parseConfig } from '../../config';
import { createLogger } from '../../log';
import { review } from '../../testing/actions';
import { ok } from '../../testing/client';
import { boxAround, useCity, type TestCity } from '../../testing/testCity';
import { createProviders } from './providers';
import { encodePart, newSigningKey, NONCE, ProviderServer } from './testing/ProviderServer';

const providers = new ProviderServer(() => city.clock.now());
beforeAll(() => providers.start());
afterAll(() => providers.stop());
afterEach(() => void (providers.isDown = false));
const city: TestCity = useCity(providers.settings, { log: createLogger('silent') });

const signIn = (provider: Provider, identityToken: string, fields = {}) =>
  city.guest.post(`/auth/${provider}`, { identityToken, nonce: NONCE, ...fields });
const signInAs = (provider: Provider, claims: object, fields = {}) =>
  ok(signIn(provider, providers.token(provider, claims), fields));
const rowsOf = (table: 'users' | 'sessions' | 'identities' | 'spentIdentityTokens') =>
  city.context.db.selectFrom(table).selectAll().execute();
const REFUSED = { status: 400, body: { code: 'BAD_IDENTITY' } };

describe.each(['apple', 'google'] as const)('%s', (provider) => {
  const other = provider === 'apple' ? 'google' : 'apple';
  const token = (...changes: [claims?: object, signer?: object]) =>
    providers.token(provider, ...changes);

  it('makes one account for a person, however many sign-ins arrive together', async () => {
    const sub = randomUUID();
    const sessions = await Promise.all([1, 2, 3].map(() => signInAs(provider, { sub })));
    const users = await Promise.all(sessions.map(({ token }) => ok(city.as(token).get('/me'))));
    expect(new Set(users.map(({ id }) => id)).size).toBe(1);
    expect(users[0]).toMatchObject({ provider, email: null });
    expect((await signInAs(other, { sub })).user.id).not.toBe(users[0].id);
  });

  it('never joins accounts that share an address, whichever came first', async () => {
    const [earlier, email] = [await city.person(), `${randomUUID()}@example.com`];
    const { user } = await signInAs(provider, { email: earlier.email, email_verified: true });
    expect(user.id).not.toBe(earlier.id);

    const first = await signInAs(provider, { email, email_verified: true });
    await ok(city.guest.post('/auth/code', { email }));
    const code = city.mailer.codes.get(email);
    const later = await ok(city.guest.post('/auth/verify', { email, code }));
    expect(later.user).toMatchObject({ email, provider: null });
    expect(later.user.id).not.toBe(first.user.id);
  });

  it('can be deleted by the operator, who names the address and the provider', async () => {
    const byCode = await city.person();
    const { token } = await signInAs(provider, { email: byCode.email, email_verified: true });
    const remove = (named: Provider) =>
      deleteAccountTask.run(city.context, { email: byCode.email, provider: named }, () => {});
    await expect(remove(other)).rejects.toThrow('has no');
    await remove(provider);
    expect((await city.as(token).get('/me')).status).toBe(401);
    expect((await byCode.get('/me')).status).toBe(200);
  });

  it('is one person with the mailbox that its token vouches for, and after signing up again', async () => {
    const [sub, owner, line] = [randomUUID(), await city.person(), await city.line()];
    const email = owner.email.replace('@', '+phone@');
    const enter = async (claims = {}) =>
      city.as((await signInAs(provider, { sub, ...claims })).token);
    const item = { targetType: 'line', targetId: line.id };
    const moderator = await city.moderator();
    const voices = async () => [
      (await city.read(line)).reporterCount,
      (await ok(moderator.get(`/moderation/item?${new URLSearchParams(item)}`))).flags.length,
      (await ok(city.guest.get(`/asks?bbox=${boxAround(line).join()}`))).asks[0].askerCount,
      (await city.read(line)).worthUpToMin,
    ];
    // Two more reviewers are needed to say what wait the line is worth.
    for (let others = 0; others < 3; others++) await ok(review(await city.reporter(line), line));
    for (const account of [owner, await enter({ email, email_verified: 'false' })]) {
      await ok(city.report(line, { waitMin: 5 }, account));
      await ok(account.post('/flags', { ...item, reason: 'spam' }));
      await ok(account.post('/asks', { lat: line.lat, lon: line.lon }));
      await ok(review(account, line));
    }
    expect(await voices()).toEqual([6, 2, 2, 30]);
    const account = await enter({ email, email_verified: true });
    expect(await voices()).toEqual([5, 1, 1, null]);

    const own = await city.line({}, owner);
    await ok(moderator.post('/moderation', { ...item, targetId: own.id, action: 'suspend' }));
    for (const leaver of [account, owner]) await ok(leaver.delete('/me'));
    expect((await ok((await enter()).get('/me'))).suspended).toBe(true);
  });

  it.each<[string, () => string]>([
    ['a forged signature', () => token({}, { key: newSigningKey().privateKey })],
    ['an unknown key', () => token({}, { kid: 'unknown' })],
    ["another key's id", () => token({}, { kid: 'retired' })],
    ['no key id', () => token().replace(/^[^.]+/, encodePart({ alg: 'RS256' }))],
    ['altered claims', () => token().replace(/\..+\./, `.${token().split('.')[1]}.`)],
    ['no signature', () => `${encodePart({ alg: 'none' })}.${token().split('.')[1]}.`],
    ['the public key used as a shared secret', signedWithPublicKey],
    ['another issuer', () => token({ iss: 'https://example.com' })],
    ["another app's audience", () => token({ aud: 'app.other' })],
    ["the other provider's token", () => providers.token(other)],
    ['an expiry of now', () => token({ exp: city.clock.now() / 1000 })],
    ['no expiry', () => token({ exp: undefined })],
    ['no subject', () => token({ sub: undefined })],
    ['text that is no token', () => 'hello'],
  ])('refuses %s, and stores nothing', async (_, make) => {
    const before = [await rowsOf('users'), await rowsOf('sessions')];
    expect(await signIn(provider, make())).toMatchObject(REFUSED);
    expect([await rowsOf('users'), await rowsOf('sessions')]).toEqual(before);
  });

  function signedWithPublicKey() {
    const signed = `${encodePart({ alg: 'HS256', kid: provider })}.${token().split('.')[1]}`;
    const secret = providers.keys[provider].publicKey.export({ type: 'spki', format: 'pem' });
    return `${signed}.${createHmac('sha256', secret).update(signed).digest('base64url')}`;
  }

  it('accepts a token once, in any spelling, and forgets it after its expiry', async () => {
    const once = token();
    const answers = await Promise.all([1, 2, 3].map(() => signIn(provider, once)));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 400, 400]);

    // The last character of a 256-byte signature has four bits to spare.
    const respelled = once.replace(/.$/, (last) => String.fromCharCode(last.charCodeAt(0) + 1));
    await city.pass(9 * MINUTE);
    for (const copy of [once, respelled])
      expect(await signIn(provider, copy)).toMatchObject(REFUSED);

    await city.pass(DAY);
    expect(await rowsOf('spentIdentityTokens')).toEqual([]);
    expect(await signIn(provider, once)).toMatchObject(REFUSED);
  });
});

it("accepts both of Google's spellings of its issuer", async () => {
  expect((await signInAs('google', { iss: 'accounts.google.com' })).user.provider).toBe('google');
});

it("needs the nonce whose hash is in Apple's token", async () => {
  const token = providers.token('apple');
  const { nonce: hashed } = JSON.parse(Buffer.from(token.split('.')[1]!, 'base64url').toString());
  for (const answer of [
    await signIn('apple', token, { nonce: 'another' }),
    await signIn('apple', token, { nonce: hashed }),
    await signIn('apple', providers.token('apple', { nonce: undefined })),
  ]) {
    expect(answer).toMatchObject(REFUSED);
  }
  expect((await signIn('apple', token, { nonce: undefined })).body.code).toBe('VALIDATION');
  expect((await signIn('apple', token)).status).toBe(200);
});

describe('deleting an Apple account', () => {
  function signInWithCode(sub: string, codeOwner = sub) {
    const authorizationCode = randomUUID();
    providers.codes.set(authorizationCode, codeOwner);
    return signInAs('apple', { sub }, { authorizationCode });
  }

  it('revokes the refresh token, which was kept encrypted and outlived an outage', async () => {
    const sub = randomUUID();
    const { user } = await signInWithCode(sub);
    const refreshToken = providers.refreshTokens.at(-1)!;
    expect(JSON.stringify(await rowsOf('identities'))).not.toContain(refreshToken);

    providers.isDown = true;
    const { token } = await signInWithCode(sub);
    providers.isDown = false;
    await ok(city.as(token).delete('/me'));

    expect(providers.revoked.splice(0)).toEqual([refreshToken]);
    expect(JSON.stringify(await rowsOf('identities'))).not.toContain(sub);
    expect((await signInAs('apple', { sub })).user.id).not.toBe(user.id);
  });

  it('goes ahead while Apple is down', async () => {
    const leaver = city.as((await signInWithCode(randomUUID())).token);
    providers.isDown = true;
    expect((await leaver.delete('/me')).status).toBe(204);
    expect((await leaver.get('/me')).status).toBe(401);
  });

  it("leaves someone else's sign-in alone, even if their code was sent", async () => {
    const { token } = await signInWithCode(randomUUID(), 'someone else');
    await ok(city.as(token).delete('/me'));
    expect(providers.revoked).toEqual([]);
  });
});

describe('set-up', () => {
  const providersWith = (changes: Record<string, string>) =>
    createProviders(parseConfig({ ...providers.settings, ...changes }), city.context);

  it('blames an outage on the provider, and takes the same token afterwards', async () => {
    city.context.providers = providersWith({});
    const token = providers.token('google');
    providers.isDown = true;
    expect(await signIn('google', token)).toMatchObject({
      status: 503,
      body: { message: 'We could not reach Google. Try again shortly' },
    });
    providers.isDown = false;
    expect((await signIn('google', token)).status).toBe(200);
  });

  it.each([
    [{ APPLE_KEY_ID: '' }, 'APPLE_PRIVATE_KEY also needs APPLE_KEY_ID'],
    [{ APPLE_PRIVATE_KEY: 'AuthKey.p8' }, 'APPLE_PRIVATE_KEY must be the text of the .p8 file'],
    [{ APPLE_TOKEN_SECRET: 'secret' }, 'APPLE_TOKEN_SECRET must be at least 32'],
  ])('does not start with %o', (changes, message) => {
    expect(() => providersWith(changes)).toThrow(message);
  });

  it('offers only the providers that are configured', async () => {
    const offered = async () => (await ok(city.guest.get('/config'))).providers;
    expect(await offered()).toEqual({ apple: true, google: true });

    Object.assign(providers.settings, { APPLE_PRIVATE_KEY: '', GOOGLE_WEB_CLIENT_ID: '' });
    await city.restart();
    expect(await offered()).toEqual({ apple: false, google: false });
    for (const provider of ['apple', 'google'] as const)
      expect((await signIn(provider, providers.token(provider))).status).toBe(404);
  });
});
