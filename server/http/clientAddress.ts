import type { IncomingMessage } from 'node:http';
import proxyAddr from '@fastify/proxy-addr';
import ipaddr from 'ipaddr.js';
import type { Config } from '../config';

const LOOPBACK = /^(::1$|(::ffff:)?127\.)/;
const IPV4 = /^(?:::ffff:)?([\d.]{7,15})$/;
const THIS_MACHINE = proxyAddr.compile('loopback');

/** Whether a peer's X-Forwarded-For is believed. By default, only a proxy on this machine's is. */
export function trustedProxies(setting: Config['TRUST_PROXY']): NonNullable<Config['TRUST_PROXY']> {
  return setting ?? THIS_MACHINE;
}

/**
 * What a request counts against: an IPv4 address, or the /64 that an IPv6 subscriber holds whole.
 * Null for this machine's own requests, which are limited only once TRUST_PROXY is set.
 */
export function clientAddress(
  request: IncomingMessage,
  trustProxy: Config['TRUST_PROXY'],
): string | null {
  // A connection that has already closed has no address.
  const peer = request.socket.remoteAddress ?? '';
  const isForwarded = !!request.headers['x-forwarded-for'];
  if (!trustProxy && !isForwarded && LOOPBACK.test(peer)) return null;
  const address = peer && isForwarded ? proxyAddr(request, trustedProxies(trustProxy)) : peer;
  const ipv4 = IPV4.exec(address)?.[1];
  if (ipv4) return ipv4;
  if (!ipaddr.IPv6.isValid(address)) return 'unknown';
  const network = ipaddr.IPv6.parse(address).parts.slice(0, 4);
  return `${network.map((part) => part.toString(16)).join(':')}::/64`;
}
