import { connect } from 'node:net';
import fc from 'fast-check';
import { badText, spoiledJson, spoiledText } from './bad-input';

const HEADERS = [
  ['accept-encoding', 'authorization', 'content-encoding', 'content-type', 'cookie', 'expect'],
  ['host', 'if-none-match', 'origin', 'range', 'transfer-encoding', 'x-forwarded-for'],
].flat();
const METHODS = ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'OPTIONS', 'TRACE'];

const badAddressPart = fc.oneof(
  { weight: 3, arbitrary: badText.map((text) => encodeURIComponent(text.toWellFormed())) },
  {
    weight: 1,
    arbitrary: fc.constantFrom('%', '%zz', '%ff', '%c0%80', '%ed%a0%80', '%e2%82', '#'),
  },
  { weight: 1, arbitrary: fc.constantFrom('é', '\\', '..', '[1,2]', '{"a":1}', 'a&__proto__=1') },
);

export const operationsOf = (document) =>
  Object.entries(document.paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({
      parameters: [],
      ...operation,
      path,
      method: method.toUpperCase(),
    })),
  );

/** Values that fit a JSON Schema. `known` gives, by name, those that must name something real. */
function fitting(schema, name, known) {
  if (name in known) return fc.constant(known[name]);
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.format === 'date-time') return fc.constant('2027-01-02T03:04:05Z');
  if (schema.format === 'uuid') return fc.uuid();
  if (schema.pattern) return fc.stringMatching(new RegExp(schema.pattern), { size: 'xsmall' });
  const field = ([key, part]) => [key, fitting(part, key, known)];
  return {
    string: () => fc.string({ minLength: schema.minLength }),
    boolean: () => fc.boolean(),
    integer: () => fc.integer({ min: schema.minimum, max: schema.maximum }),
    array: () => fc.array(fitting(schema.items, '', known), { minLength: 1, maxLength: 3 }),
    object: () => fc.record(Object.fromEntries(Object.entries(schema.properties).map(field))),
  }[schema.type]();
}

/** Requests that an OpenAPI operation should accept. A path's id is known by its first folder. */
export function goodRequests({ method, path, parameters, requestBody }, known) {
  const value = ({ name, schema, in: place }) =>
    fitting(schema, place === 'path' ? `/${path.split('/')[1]}` : name, known);
  const bodySchema = requestBody?.content['application/json'].schema;
  return fc
    .record({
      values: fc.record(Object.fromEntries(parameters.map((each) => [each.name, value(each)]))),
      body: bodySchema ? fitting(bodySchema, '', known).map(JSON.stringify) : fc.constant(''),
    })
    .map((request) => ({ ...request, method, path }));
}

/** A good request with one thing wrong, so that it gets as far into the server as it can. */
export function spoiledRequest(good) {
  const names = [...Object.keys(good.values), 'other'];
  const bodies = good.body
    ? [spoiledText(good.body), ...Array(5).fill(spoiledJson(JSON.parse(good.body)))]
    : [];
  return fc
    .oneof(
      ...names.map((name) =>
        badAddressPart.map((bad) => ({ values: { ...good.values, [name]: bad } })),
      ),
      ...bodies.map((body) => fc.record({ body })),
      fc.record({ method: fc.constantFrom(good.method, ...METHODS), body: fc.uint8Array() }),
      fc
        .tuple(fc.constantFrom(...HEADERS), badText)
        .map(([name, bad]) => ({ headers: { [name]: bad } })),
    )
    .map((change) => ({ ...good, ...change }));
}

/** Writes a request to our own server byte by byte, since `fetch` would refuse or mend it. */
export function sendRaw(port, { method = 'GET', path, values = {}, headers, body = '' }) {
  const query = Object.entries(values).filter(([name]) => !path.includes(`{${name}}`));
  const target = [
    path.replace(/\{(\w+)\}/g, (_, name) => values[name]),
    query.map((pair) => pair.join('=')).join('&'),
  ];
  const fields = Object.entries({
    host: `127.0.0.1:${port}`,
    'content-length': Buffer.byteLength(body),
    'content-type': 'application/json',
    ...headers,
  }).map((pair) => pair.join(': '));
  const start = `${method} ${target.filter(Boolean).join('?')} HTTP/1.1`;
  const head = [start, 'connection: close', ...fields, '', ''].join('\r\n');

  return new Promise((resolve) => {
    const chunks = [];
    connect(port, '127.0.0.1')
      .on('data', (chunk) => chunks.push(chunk))
      .on('error', () => undefined)
      .on('close', () => {
        const text = Buffer.concat(chunks).toString();
        resolve({ status: Number(text.slice(9, 12)), text });
      })
      .write(Buffer.concat([Buffer.from(head), Buffer.from(body)]));
  });
}
