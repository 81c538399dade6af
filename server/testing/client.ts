import { io, type Socket } from 'socket.io-client';

export interface Answer {
  status: number;
  // Tests assert on the wire format, whatever the types claim.
  // eslint-disable-next-line @typescript-eslint/no-explicit-any
  body: any;
  headers: Headers;
}

/** A socket that keeps everything it is sent. */
export class Listener {
  private readonly events: [name: string, payload: Answer['body']][] = [];

  constructor(readonly socket: Socket) {
    socket.onAny((name, payload) => this.events.push([name, payload]));
  }

  send(event: string, body: unknown): Promise<Answer['body']> {
    return this.socket.emitWithAck(event, body);
  }

  received(event: string): Answer['body'][] {
    return this.events.filter(([name]) => name === event).map(([, payload]) => payload);
  }

  /** A round trip, after which all that the server had already emitted has arrived. */
  async caughtUp(): Promise<this> {
    await this.send('leave line', { lineId: '00000000-0000-0000-0000-000000000000' });
    return this;
  }
}

/** Talks to a running server over real HTTP and WebSocket, as a guest or with a token. */
export class Client {
  constructor(
    private readonly url: () => string,
    readonly token?: string,
  ) {}

  async call(method: string, path: string, body?: unknown): Promise<Answer> {
    const response = await fetch(this.url() + path, {
      method,
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
      },
      body: body === undefined ? undefined : JSON.stringify(body),
    });
    const text = await response.text();
    return { status: response.status, body: text && JSON.parse(text), headers: response.headers };
  }

  get = (path: string) => this.call('GET', path);
  post = (path: string, body?: unknown) => this.call('POST', path, body);
  put = (path: string, body: unknown) => this.call('PUT', path, body);
  patch = (path: string, body: unknown) => this.call('PATCH', path, body);
  delete = (path: string) => this.call('DELETE', path);

  listen(): Promise<Listener> {
    const socket = io(this.url(), {
      transports: ['websocket'],
      auth: { token: this.token },
      forceNew: true,
      reconnection: false,
    });
    const listener = new Listener(socket);
    return new Promise((resolve, reject) => {
      socket.on('connect', () => resolve(listener)).on('connect_error', reject);
      // A refused socket closes its own transport just before it reports the refusal.
      socket.io.on('close', (reason) => reason !== 'forced close' && reject(new Error(reason)));
    });
  }
}

/** The body of an answer that must have succeeded. */
export async function ok(request: Promise<Answer>): Promise<Answer['body']> {
  const { status, body } = await request;
  if (status >= 300) throw new Error(`Answered ${status}: ${JSON.stringify(body)}`);
  return body;
}
