import { isIPv6 } from 'node:net';

const WITH_PORT = /^\[(.*)\](?::\d+)?$|^([\d.]+):\d+$/;

/**
 * Who an address stands for. A home or a phone is given a whole IPv6 /64 and may use any address
 * in it, some proxies add the port, and a socket that takes both kinds spells IPv4 as IPv6.
 */
export function callerOf(given: string): string {
  const [address = ''] = given.replace(WITH_PORT, '$1$2').split('%');
  if (!isIPv6(address)) return address;
  const groups = groupsOf(address);
  if (!groups.join(':').startsWith('0:0:0:0:0:ffff:'))
    return `${groups.slice(0, 4).join(':')}::/64`;
  const ipv4 = groups.slice(6).map((group) => group.padStart(4, '0'));
  return Buffer.from(ipv4.join(''), 'hex').join('.');
}

/** All eight groups, in the one spelling that the URL parser gives them. */
function groupsOf(address: string): string[] {
  const halves = new URL(`http://[${address}]`).hostname.split('::');
  const [before = [], after = []] = halves.map((half): string[] => half.match(/\w+/g) ?? []);
  return [...before, ...Array<string>(8 - before.length - after.length).fill('0'), ...after];
}
