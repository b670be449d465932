import { expect, test } from 'vitest';
import { callerOf } from '../../src/lib/caller';
import { clientAddress } from '../../src/plugins/rate-limit';

test.each([
  ['192.0.2.7', ['192.0.2.7', '192.0.2.7:50312', '::ffff:192.0.2.7', '::FFFF:c000:207']],
  ['192.0.2.8', ['::ffff:192.0.2.8']],
  ['2001:db8:0:1::/64', ['2001:db8:0:1::1', '2001:0DB8:0000:0001:a:b:c:d', '2001:db8::1:2:3:4:5']],
  ['2001:db8:0:0::/64', ['2001:db8::1', '2001:db8::', '[2001:db8::2]:443', '2001:db8::3%eth0']],
  ['unknown', ['unknown']],
])('%s is one caller', (caller, addresses) => {
  expect(new Set(addresses.map(callerOf))).toEqual(new Set([caller]));
});

test('only the entries of X-Forwarded-For that trusted proxies added count', () => {
  const headers = new Headers({ 'x-forwarded-for': 'made up, 2001:db8::5, 192.0.2.2' });
  const behind = (PROXY_HOPS) =>
    clientAddress({ env: { PROXY_HOPS } }, { headers, ip: '192.0.2.1' });
  expect([0, 1, 2].map(behind)).toEqual(['192.0.2.1', '192.0.2.2', '2001:db8:0:0::/64']);
});
