import { generateKeyPairSync, hash, type KeyObject, randomUUID, sign, verify } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import type { Provider } from '../../../../core/contract/identity';

/** The nonce that the app's stand-in for Apple's sheet returns. */
export const NONCE = 'raw-nonce';

const APPLE = 'https://appleid.apple.com';
const BUNDLE_ID = 'app.nyclinetracker';
const CLIENT_ID = 'web-client.apps.googleusercontent.com';
const usualClaims = {
  apple: { iss: APPLE, aud: BUNDLE_ID, nonce: hash('sha256', NONCE, 'hex') },
  google: { iss: 'https://accounts.google.com', aud: CLIENT_ID },
};

export const newSigningKey = () => generateKeyPairSync('rsa', { modulusLength: 2048 });
export const encodePart = (part: object) => Buffer.from(JSON.stringify(part)).toString('base64url');
const decodePart = (part = '') => JSON.parse(Buffer.from(part, 'base64url').toString());

/**
 * Apple's and Google's endpoints on a local port, written from their documentation. It signs and
 * checks with `node:crypto`, so that it shares no code with the server under test.
 */
export class ProviderServer {
  /** Filled in by `start`, for the server under test. */
  readonly settings: Record<string, string> = {};
  readonly keys = { apple: newSigningKey(), google: newSigningKey() };
  /** Authorization codes not yet used, and whose they are. */
  readonly codes = new Map<string, string>();
  readonly refreshTokens: string[] = [];
  readonly revoked: string[] = [];
  isDown = false;
  private readonly teamKey = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  private readonly server = createServer(async (request, response) => {
    const [status, body] = await this.answer(request);
    response.writeHead(status).end(JSON.stringify(body));
  });

  constructor(private readonly now: () => number) {}

  async start() {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    const url = `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
    Object.assign(this.settings, {
      APPLE_ID_URL: url,
      APPLE_TEAM_ID: 'TEAM123456',
      APPLE_KEY_ID: 'KEY1234567',
      APPLE_PRIVATE_KEY: this.teamKey.privateKey.export({ type: 'pkcs8', format: 'pem' }),
      APPLE_TOKEN_SECRET: randomUUID(),
      GOOGLE_KEYS_URL: `${url}/oauth2/v3/certs`,
      GOOGLE_WEB_CLIENT_ID: CLIENT_ID,
    });
  }

  async stop() {
    this.server.close().closeAllConnections();
    await once(this.server, 'close');
  }

  /** A good token for a new person, valid for ten minutes, unless told otherwise. */
  token(
    provider: Provider,
    claims: object = {},
    {
      key = this.keys[provider].privateKey,
      kid = provider,
    }: { key?: KeyObject; kid?: string } = {},
  ) {
    const iat = Math.floor(this.now() / 1000);
    const own = { sub: randomUUID(), jti: randomUUID(), iat, exp: iat + 600, ...claims };
    const signed = [
      { alg: 'RS256', kid },
      { ...usualClaims[provider], ...own },
    ]
      .map(encodePart)
      .join('.');
    return `${signed}.${sign('sha256', Buffer.from(signed), key).toString('base64url')}`;
  }

  private async answer(request: IncomingMessage): Promise<[status: number, body?: object]> {
    const route = `${request.method} ${request.url}`;
    if (this.isDown) return [503];
    if (route === 'GET /auth/keys') return [200, this.keySet('apple')];
    if (route === 'GET /oauth2/v3/certs') return [200, this.keySet('google')];

    const form = Object.fromEntries(new URLSearchParams(await text(request)));
    if (!this.isOurClient(form)) return [400, { error: 'invalid_client' }];
    if (route === 'POST /auth/revoke' && form.token && form.token_type_hint === 'refresh_token') {
      this.revoked.push(form.token);
      return [200];
    }
    if (route !== 'POST /auth/token' || form.grant_type !== 'authorization_code') {
      return [400, { error: 'invalid_request' }];
    }
    const sub = this.codes.get(form.code!);
    if (!this.codes.delete(form.code!)) return [400, { error: 'invalid_grant' }];
    const refreshToken = randomUUID();
    this.refreshTokens.push(refreshToken);
    return [200, { refresh_token: refreshToken, id_token: this.token('apple', { sub }) }];
  }

  /** The key in use comes second, so that only its `kid` can pick it out. */
  private keySet(provider: Provider) {
    const other = provider === 'apple' ? 'google' : 'apple';
    const publish = (name: Provider, kid: string) => {
      const jwk = this.keys[name].publicKey.export({ format: 'jwk' });
      return { ...jwk, kid, alg: 'RS256', use: 'sig' };
    };
    return { keys: [publish(other, 'retired'), publish(provider, provider)] };
  }

  private isOurClient({ client_id, client_secret }: Record<string, string>) {
    if (client_id !== BUNDLE_ID || !client_secret) return false;
    const [header, payload, signature = ''] = client_secret.split('.');
    const [{ alg, kid }, { iss, sub, aud, iat, exp }] = [header, payload].map(decodePart);
    const { APPLE_KEY_ID, APPLE_TEAM_ID } = this.settings;
    const key = { key: this.teamKey.publicKey, dsaEncoding: 'ieee-p1363' } as const;
    return (
      [alg, kid, iss, sub, aud].join() ===
        ['ES256', APPLE_KEY_ID, APPLE_TEAM_ID, BUNDLE_ID, APPLE].join() &&
      iat * 1000 <= this.now() &&
      exp * 1000 > this.now() &&
      verify(
        'sha256',
        Buffer.from(`${header}.${payload}`),
        key,
        Buffer.from(signature, 'base64url'),
      )
    );
  }
}
