import { gunzipSync } from 'node:zlib';
import { fastify } from 'fastify';
import { expect, it } from 'vitest';
import { seededRandom } from '../features/places/testing/slips';
import { gzipAside } from './gzipAside';

const random = seededRandom(1);
// Noise does not shrink, so the larger answers span several of zlib's chunks.
const NOISE = Buffer.from(Array.from({ length: 100_000 }, () => 256 * random()));

const app = fastify().get<{ Params: { size: string } }>(
  '/:size',
  { onSend: gzipAside },
  ({ params }) => NOISE.subarray(-params.size),
);
const ask = (size: number, encodings: string) =>
  app.inject({ url: `/${size}`, headers: { 'accept-encoding': encodings } });

it('gives each of many answers its own bytes, from new streams and from used ones', async () => {
  for (let round = 0; round < 3; round += 1) {
    const sizes = Array.from({ length: 80 }, () => 10_000 + Math.floor(90_000 * random()));
    await Promise.all(
      sizes.map(async (size) => {
        const { rawPayload, headers } = await ask(size, 'deflate, gzip');
        expect(headers).toMatchObject({ 'content-encoding': 'gzip', vary: 'accept-encoding' });
        expect(gunzipSync(rawPayload).equals(NOISE.subarray(-size))).toBe(true);
      }),
    );
  }
});

it.each(['', 'identity', 'gzip;q=0'])('leaves the answer alone for "%s"', async (encodings) => {
  const { rawPayload, headers } = await ask(20_000, encodings);
  expect([rawPayload.length, headers['content-encoding']]).toEqual([20_000, undefined]);
});
