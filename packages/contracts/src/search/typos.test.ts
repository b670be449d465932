import fc from 'fast-check';
import { expect, test } from 'vitest';
import { nearlyEquals, nearlyStarts } from './typos';

const LETTERS = ['a', 'b', 'c'];
const word = fc.string({ unit: fc.constantFrom(...LETTERS), minLength: 1, maxLength: 6 });

function everySlip(text) {
  return Array.from({ length: text.length + 1 }, (_, at) => {
    const [head, tail] = [text.slice(0, at), text.slice(at)];
    return [
      head + tail.slice(1),
      head + tail.slice(1, 2) + tail.slice(0, 1) + tail.slice(2),
      ...LETTERS.flatMap((letter) => [head + letter + tail, head + letter + tail.slice(1)]),
    ];
  }).flat();
}

test('agrees with trying every slip in turn', () => {
  const property = fc.property(word, word, (typed, name) => {
    const slips = everySlip(typed);
    expect(nearlyEquals(typed, name)).toBe(slips.includes(name));
    expect(nearlyStarts(typed, name)).toBe(slips.some((slip) => name.startsWith(slip)));
  });
  fc.assert(property, { seed: 1, numRuns: 3000 });
});
