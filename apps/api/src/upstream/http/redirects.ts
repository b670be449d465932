import { lookup } from 'node:dns/promises';
import { BlockList, isIP } from 'node:net';
import { webAddress } from '../fields';
import { readFailure, type Reply } from './request';

const REDIRECTS = new Set([301, 302, 303, 307, 308]);
const MAX_REDIRECTS = 5;

const PRIVATE_NETWORKS = new BlockList();
for (const [network, prefix] of Object.entries({
  '0.0.0.0': 8,
  '10.0.0.0': 8,
  '100.64.0.0': 10,
  '127.0.0.0': 8,
  '169.254.0.0': 16,
  '172.16.0.0': 12,
  '192.168.0.0': 16,
  '::': 127,
  'fc00::': 7,
  'fe80::': 10,
})) {
  PRIVATE_NETWORKS.addSubnet(network, prefix, familyOf(network));
}

function familyOf(address: string) {
  return isIP(address) === 6 ? 'ipv6' : 'ipv4';
}

/** Asks for an address with `send`, and again for each safe address that it is passed on to. */
export async function followRedirects(start: URL, send: (url: URL) => Promise<Reply>) {
  let url = start;
  for (let hops = 0; hops <= MAX_REDIRECTS; hops++) {
    const reply = await send(url);
    if (!REDIRECTS.has(reply.status)) return reply;
    const address = webAddress(reply.headers.get('location'), url.href);
    const next = address && new URL(address);
    if (!next || (next.origin !== url.origin && !(await isPublicSite(next)))) {
      throw readFailure(`${url.host} redirects to an address that is not a public https site.`);
    }
    url = next;
  }
  throw readFailure(`${start.host} redirects more than ${MAX_REDIRECTS} times.`);
}

/**
 * A list must not steer the worker into our own network. A name that changes its address after
 * this check gains nothing, as no machine of ours holds that name's certificate.
 */
async function isPublicSite({ protocol, port, hostname }: URL): Promise<boolean> {
  if (protocol !== 'https:' || port || isIP(hostname) || !hostname.includes('.')) return false;
  const found = await lookup(hostname, { all: true }).catch(() => []);
  const isPrivate = found.some(({ address }) => PRIVATE_NETWORKS.check(address, familyOf(address)));
  return found.length > 0 && !isPrivate;
}
