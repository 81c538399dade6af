import type { IncomingMessage } from 'node:http';
import { expect, it } from 'vitest';
import { parseConfig } from '../config';
import { clientAddress } from './clientAddress';

it.each([
  // peer, X-Forwarded-For, TRUST_PROXY, counted against
  ['127.0.0.1', '203.0.113.9', '', '203.0.113.9'],
  ['::1', '192.0.2.1, 203.0.113.9', '', '203.0.113.9'],
  ['127.0.0.1', '127.0.0.1', '', '127.0.0.1'],
  ['127.0.0.1', '203.0.113.9', '10.0.0.0/8', '127.0.0.1'],
  ['::1', '', '', null],
  ['::ffff:198.51.100.7', '203.0.113.9', '', '198.51.100.7'],
  ['198.51.100.7', '127.0.0.1', '', '198.51.100.7'],
  ['198.51.100.7', '203.0.113.9', 'loopback', '198.51.100.7'],
  ['127.0.0.1', '', 'loopback', '127.0.0.1'],
  ['127.0.0.1', '192.0.2.1, 203.0.113.9', 'loopback', '203.0.113.9'],
  ['10.0.0.2', '192.0.2.1, 203.0.113.9, 10.1.0.1', 'loopback, 10.0.0.0/8', '203.0.113.9'],
  ['2001:db8:0:7:1:2:3:4', '', '', '2001:db8:0:7::/64'],
  ['127.0.0.1', '2001:DB8::7:0:0:0:9', 'loopback', '2001:db8:0:7::/64'],
  ['127.0.0.1', 'nonsense', 'loopback', 'unknown'],
  [undefined, '', 'loopback', 'unknown'],
])(
  'counts %s forwarding "%s", trusting "%s", as %s',
  (remoteAddress, forwarded, TRUST_PROXY, expected) => {
    const request = { socket: { remoteAddress }, headers: { 'x-forwarded-for': forwarded } };
    const config = parseConfig({ TRUST_PROXY });
    expect(clientAddress(request as unknown as IncomingMessage, config.TRUST_PROXY)).toBe(expected);
  },
);

it('refuses to trust everyone', () => {
  expect(() => parseConfig({ TRUST_PROXY: 'true' })).toThrow('TRUST_PROXY must list addresses');
});
