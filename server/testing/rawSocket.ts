import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { get } from 'node:http';
import type { Socket } from 'node:net';
import { onTestFinished } from 'vitest';

/** Connects to Socket.IO as a guest that then stops reading, which no client library will do. */
export async function openRawSocket(url: string): Promise<Socket> {
  const request = get(`${url}/socket.io/?EIO=4&transport=websocket`, {
    headers: {
      connection: 'Upgrade',
      upgrade: 'websocket',
      'sec-websocket-version': '13',
      'sec-websocket-key': randomBytes(16).toString('base64'),
    },
  });
  const socket: Socket = (await once(request, 'upgrade'))[1];
  onTestFinished(() => void socket.destroy());
  socket.on('error', () => {}).write(textFrame('40'));
  while (!String((await once(socket, 'data'))[0]).includes('40{"sid"'));
  return socket.pause();
}

/** A short WebSocket frame, with a mask of zeros. */
export function textFrame(text: string): Buffer {
  return Buffer.concat([Buffer.from([0x81, 0x80 | text.length, 0, 0, 0, 0]), Buffer.from(text)]);
}
