import { constants, createGzip, type Gzip, type ZlibReset } from 'node:zlib';
import type { FastifyReply, FastifyRequest } from 'fastify';

/** Higher levels save a few percent of an answer's bytes, for much more time. */
export const GZIP_LEVEL = 1;
/** A smaller answer is gzipped sooner than it is handed to another thread. */
const MIN_BYTES = 8 * 1024;
/** Each holds about 300 kB. */
const MAX_IDLE = 64;
const ASKS_FOR_GZIP = /(^|,) *gzip *(,|$)/;

/** A zlib stream that makes a whole gzip file of each write. Setting one up is slow, so it is kept. */
class Gzipper {
  private readonly chunks: Buffer[] = [];
  // Node resets a gzip stream as it does a deflate one, but its types leave that out.
  private readonly stream = createGzip({ level: GZIP_LEVEL, flush: constants.Z_FINISH }) as Gzip &
    ZlibReset;

  constructor() {
    this.stream.on('data', (chunk: Buffer) => this.chunks.push(chunk));
  }

  async gzip(bytes: Buffer): Promise<Buffer> {
    await new Promise((resolve, reject) => this.stream.once('error', reject).write(bytes, resolve));
    this.stream.removeAllListeners('error').reset();
    return Buffer.concat(this.chunks.splice(0));
  }
}

const idle: Gzipper[] = [];

async function gzipOnThreadPool(bytes: Buffer): Promise<Buffer> {
  const gzipper = idle.pop() ?? new Gzipper();
  const gzipped = await gzipper.gzip(bytes);
  if (idle.length < MAX_IDLE) idle.push(gzipper);
  return gzipped;
}

/**
 * An `onSend` hook for the map view. `@fastify/compress` would gzip it on the event loop, which
 * takes twice as long as making it. The plugin passes on what is gzipped here.
 */
export async function gzipAside(
  { headers }: FastifyRequest,
  reply: FastifyReply,
  body: unknown,
): Promise<unknown> {
  const isLarge = Buffer.isBuffer(body) && body.length >= MIN_BYTES;
  if (!isLarge || !ASKS_FOR_GZIP.test(headers['accept-encoding'] ?? '')) return body;
  const gzipped = await gzipOnThreadPool(body);
  reply.header('content-encoding', 'gzip').header('vary', 'accept-encoding');
  return gzipped;
}
