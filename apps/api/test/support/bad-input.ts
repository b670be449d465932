import fc from 'fast-check';

export const BAD_TEXTS = [
  [
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    'a\udc00',
    '\ufeff',
    '\u202eevil',
    '\x1b[2J\x1b]0;x\x07',
    '\x9b2J',
  ],
  ['\r\nx: y', '\n', '\t', '"', "'", '\\', '\\u0000', ',', ';', '{', '[', '<', '&#0;', '&#xd800;'],
  ['__proto__', 'constructor', 'toString', 'null', 'NULL', '{a,b}', '$1', '$&', '%s', '../..', '*'],
  ["'); delete from games; --", '<script>alert(1)</script>', 'javascript:alert(1)', '=1+1'],
  [
    'NaN',
    'Infinity',
    '-0',
    '-1',
    '0',
    '1.5',
    '1e999',
    '1e-999',
    '1e15',
    '1e-9',
    '0x10',
    '٣',
    '1,5',
  ],
  ['2147483648', '9007199254740991', '9'.repeat(400), 'demo_999999999', 'demo_99999999999'],
  ['0000-01-01T00:00:00+23:59', '9999-12-31T23:59:59-23:59', '2027-02-30', '1970-01-01T00:00:00Z'],
  ['+275760-09-13T00:00:00Z', '2000-01-01', '2999-12-31', '2026-12-31T24:00:00Z', '1999999999999'],
  ['😀', 'ﷺ'.repeat(30), 'İ'.repeat(40), `a${'😀'.repeat(29)}`, `a${'😀'.repeat(200)}`],
  [`a${'\u0301'.repeat(100)}`, 'a'.repeat(3000), `${'a-'.repeat(1500)}!`, `${' '.repeat(3000)}x`],
].flat();

const BAD_JSON = [
  ['null', 'true', '[]', '{}', '[null]', '[[]]', '{"__proto__":{"a":1}}', '{"toString":1}'],
  ['0', '-0', '-1', '1.5', '1e999', '-1e999', '1e-320', '1e15', '2147483648', '9007199254740993'],
  ['['.repeat(20_000) + ']'.repeat(20_000), `${'{"a":'.repeat(20_000)}1${'}'.repeat(20_000)}`],
].flat();

export const badText = fc.oneof(
  { weight: 9, arbitrary: fc.constantFrom(...BAD_TEXTS) },
  { weight: 1, arbitrary: fc.string({ unit: 'binary' }) },
);

/** The same cases on every run. FUZZ_SEED picks others, and FUZZ_TIMES multiplies their number. */
export const casesOf = (arbitrary, count) =>
  fc.sample(fc.noBias(arbitrary), {
    seed: Number(process.env.FUZZ_SEED ?? 1),
    numRuns: count * Number(process.env.FUZZ_TIMES ?? 1),
  });

/** A value as JSON text, with one of its parts replaced by a bad one. */
export function spoiledJson(value) {
  let parts = 0;
  JSON.stringify(value, (_key, part) => (parts++, part));
  const bad = fc.oneof(badText.map(JSON.stringify), fc.constantFrom(...BAD_JSON));
  return fc.tuple(fc.nat(parts - 1), bad).map(([place, text]) => {
    let at = 0;
    const marked = JSON.stringify(value, (_key, part) => (at++ === place ? '<here>' : part));
    return marked.replace('"<here>"', () => text);
  });
}

/** A text with one word replaced, something put in anywhere, or its end cut off. */
export function spoiledText(text) {
  const words = [...text.matchAll(/[\w.:-]+/g)].map(({ index, 0: word }) => [index, word.length]);
  const span = fc.oneof(
    { weight: 3, arbitrary: fc.constantFrom(...words) },
    { weight: 1, arbitrary: fc.tuple(fc.nat(text.length), fc.constantFrom(0, 1, 30, Infinity)) },
  );
  return fc
    .tuple(span, badText)
    .map(([[at, length], bad]) => text.slice(0, at) + bad + text.slice(at + length));
}
