import type { Request } from 'express';
import ipaddr from 'ipaddr.js';

/** Returns the IPv4 address, or the /64 network of an IPv6 address, all of which one subscriber holds. */
export function getClientAddress({ ip = '' }: Request): string {
  if (!ipaddr.isValid(ip)) return ip;
  return ipaddr.process(ip).toByteArray().slice(0, 8).join('.');
}
