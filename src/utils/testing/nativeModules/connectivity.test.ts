import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import axios from 'axios';
import { Server } from 'socket.io';
import { io } from 'socket.io-client';
import { device } from './device';

const http = createServer((_request, response) => response.end('{"up":true}'));
const sockets = new Server(http, { serveClient: false });
let url: string;

beforeAll(async () => {
  await once(http.listen(0, '127.0.0.1'), 'listening');
  url = `http://127.0.0.1:${(http.address() as AddressInfo).port}`;
});
afterAll(() => sockets.close());

test('axios reaches a real server only while the device is online', async () => {
  expect((await axios.get(url)).data).toEqual({ up: true });
  device.setOnline(false);
  await expect(axios.get(url)).rejects.toMatchObject({ code: 'ERR_NETWORK' });
});

test('a socket drops in airplane mode and comes back after it', async () => {
  const socket = io(url, { transports: ['websocket'], reconnectionDelay: 10 });
  const next = (event: string) => new Promise((resolve) => socket.once(event, resolve));
  await next('connect');
  device.setOnline(false);
  await next('connect_error');
  expect(socket.connected).toBe(false);
  device.setOnline(true);
  await next('connect');
  expect(socket.connected).toBe(true);
  socket.close();
});
