import type { IncomingMessage } from 'node:http';
import { sql } from 'kysely';
import { Refusal } from '../../core/contract/errors';
import { HOUR, MINUTE, SECOND } from '../../core/time/durations';
import type { AppContext } from '../context';
import { clientAddress, trustedProxies } from './clientAddress';

/** What one IP address may ask for. A null address is never limited. */
export class AddressLimits {
  private readonly requests = new Map<string, number>();
  private readonly sockets = new Map<string, number>();
  private minuteStart = 0;
  private hasWarnedOfProxy = false;

  constructor(private readonly context: Pick<AppContext, 'clock' | 'config' | 'db' | 'log'>) {}

  addressOf(request: IncomingMessage): string | null {
    const { config, log } = this.context;
    const isIgnoredProxy =
      !this.hasWarnedOfProxy &&
      request.headers['x-forwarded-for'] &&
      !trustedProxies(config.TRUST_PROXY)(request.socket.remoteAddress ?? '', 0);
    if (isIgnoredProxy) {
      this.hasWarnedOfProxy = true;
      log.warn('X-Forwarded-For is ignored. If a proxy sent it, add its address to TRUST_PROXY');
    }
    return clientAddress(request, config.TRUST_PROXY);
  }

  /** Counted in memory: this guards one instance's processor, and must cost it next to nothing. */
  countRequest(address: string | null): Refusal | undefined {
    if (address === null) return undefined;
    const now = this.context.clock.now();
    const minuteStart = now - (now % MINUTE);
    if (minuteStart !== this.minuteStart) this.requests.clear();
    this.minuteStart = minuteStart;

    const count = (this.requests.get(address) ?? 0) + 1;
    this.requests.set(address, count);
    if (count <= this.context.config.IP_REQUESTS_PER_MINUTE) return undefined;
    return tooMany(
      'Too many requests from your network. Wait a moment',
      minuteStart + MINUTE - now,
    );
  }

  /** Counted in the database: each sends an e-mail, whichever instance is asked. */
  async countCodeRequest(address: string | null): Promise<void> {
    if (address === null) return;
    const { clock, config, db } = this.context;
    const now = clock.now();
    const hourStart = now - (now % HOUR);
    const counted = await db
      .insertInto('codeRequests')
      .values({ address, hourStart, count: 1 })
      .onConflict((conflict) =>
        conflict
          .columns(['hourStart', 'address'])
          .doUpdateSet({ count: sql`"codeRequests".count + 1` })
          .where('codeRequests.count', '<', config.IP_CODES_PER_HOUR),
      )
      .returning('count')
      .executeTakeFirst();
    if (counted) return;
    throw tooMany('Too many codes were sent to your network. Try later', hourStart + HOUR - now);
  }

  /** Takes one of the address's places until the connection closes, if one is free. */
  admitSocket(request: IncomingMessage): boolean {
    const address = this.addressOf(request);
    if (address === null) return true;
    if (request.socket.destroyed || this.countRequest(address)) return false;
    const open = this.sockets.get(address) ?? 0;
    if (open >= this.context.config.IP_SOCKETS) return false;

    this.sockets.set(address, open + 1);
    request.socket.once('close', () => {
      const left = (this.sockets.get(address) ?? 1) - 1;
      if (left > 0) this.sockets.set(address, left);
      else this.sockets.delete(address);
    });
    return true;
  }
}

function tooMany(message: string, wait: number): Refusal {
  return new Refusal('RATE_LIMITED', { message, retryAfterSec: Math.ceil(wait / SECOND) });
}
