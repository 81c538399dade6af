import { readFileSync } from 'node:fs';
import type { ServerResponse } from 'node:http';
import { expect, it } from 'vitest';
import { scratchFiles } from '../testing/files';
import { startPortal } from '../testing/portal';
import { download, OfflineError } from './openData';

const file = scratchFiles();
const pausesMs = [1, 1, 1];

it('starts over after a server error, throttling and a broken download', async () => {
  const answers: ((response: ServerResponse) => void)[] = [
    (response) => response.writeHead(503).end(),
    (response) => response.writeHead(429, { 'retry-after': '0.02' }).end(),
    (response) => response.write('a longer first part', () => response.socket?.end()),
    (response) => response.end('whole'),
  ];
  const portal = await startPortal((_, response) => answers.shift()!(response));
  const path = file('');
  const retries: unknown[] = [];
  await download(portal.url, path, { pausesMs, onRetry: (...retry) => retries.push(retry) });

  expect(readFileSync(path, 'utf8')).toBe('whole');
  expect(retries).toEqual([
    [expect.stringContaining('503'), 1],
    [expect.stringContaining('429'), 20],
    [expect.stringContaining('broke off'), 1],
  ]);
});

it.each([
  [404, 1],
  [500, 4],
])('gives up on status %i after %i tries', async (status, tries) => {
  let requests = 0;
  const portal = await startPortal((_, response) => {
    requests++;
    response.writeHead(status).end();
  });
  await expect(download(portal.url, file(''), { pausesMs })).rejects.toThrow(`status ${status}`);
  expect(requests).toBe(tries);
});

it('gives up on a download that falls silent', async () => {
  const portal = await startPortal((_, response) => response.write('first part'));
  const stalled = download(portal.url, file(''), { pausesMs: [], maxSilenceMs: 100 });
  await expect(stalled).rejects.toThrow(/broke off|cannot be reached/);
});

it('says so when nothing answers', async () => {
  const portal = await startPortal(() => {});
  portal.stop();
  await expect(download(portal.url, file(''), { pausesMs })).rejects.toThrow(OfflineError);
});
