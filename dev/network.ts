import type { networkInterfaces } from 'node:os';

const VIRTUAL_INTERFACE_PATTERN = /^(docker|br-|bridge|veth|virbr|vmnet|vboxnet|utun|tun|tap|wg|tailscale)/i;

/** Returns the IPv4 address at which a phone on the same network is most likely to reach this machine. */
export function findLanAddress(interfaces: ReturnType<typeof networkInterfaces>): string {
  const addresses = Object.entries(interfaces)
    .filter(([name]) => !VIRTUAL_INTERFACE_PATTERN.test(name))
    .flatMap(([, interfaceAddresses]) => interfaceAddresses ?? []);
  return addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? 'localhost';
}
