import { foldName, formOptions } from '@evenhand/contracts';
import fc from 'fast-check';

const FRAMES = [
  (give, get) => `${give} for ${get}`,
  (give, get) => `${give} for ${get} wfl`,
  (give, get) => `my ${give} for their ${get}, wfl?`,
  (give, get) => `their ${get} for my ${give}`,
  (give, get) => `W/F/L? me: ${give} them: ${get}`,
  (give, get) => `should i trade my ${give} for ${get}?`,
  (give, get) => `${give} -> ${get}`,
];
const JOINERS = [' + ', ', ', ' and ', ' & ', '+'];
const COUNTS = [
  (count, name) => `${count}x ${name}`,
  (count, name) => `${count} ${name}`,
  (count, name) => `${name} x${count}`,
];
const SLIPS = [
  (tail) => tail.slice(1),
  (tail) => tail.slice(1, 2) + tail[0] + tail.slice(2),
  (tail, letter) => letter + tail,
  (tail, letter) => letter + tail.slice(1),
];

/**
 * Seeded trades as people type them, each with the lines that it means. Of the items, a third have
 * a count, a quarter have a typo, and half of those with a nickname go by it.
 */
export function chatTrades(catalogue, { seed, count }) {
  const realNames = new Set([catalogue.names, ...catalogue.aliases.values()].flat().map(foldName));
  const families = catalogue.names.map((_, at) => catalogue.familyAt(at));
  const [numbers] = fc.sample(fc.infiniteStream(fc.noBias(fc.nat())), { seed, numRuns: 1 });
  const below = (limit) => numbers.next().value % limit;
  const oneOf = (options) => options[below(options.length)];

  /** A slip that spells another real name is no typo to any reader, so it is not made. */
  function withTypo(name) {
    const { index } = oneOf([...name.matchAll(/[a-z]/gi)]);
    const letter = oneOf('abcdefghijklmnopqrstuvwxyz');
    const typed = name.slice(0, index) + oneOf(SLIPS)(name.slice(index), letter);
    return realNames.has(foldName(typed)) ? withTypo(name) : typed;
  }

  function writeForm(form) {
    const options = formOptions(catalogue.game.formAxes, form);
    return below(4) === 0
      ? options.map(({ label }) => label).join(' ')
      : options.map(({ short }) => short).join('');
  }

  function mention(family, side) {
    const item = oneOf(catalogue.forms(family.id).filter(({ id }) => catalogue.sources(id).length));
    const called = family.aliases.length > 0 && below(2) ? oneOf(family.aliases) : family.name;
    const typed = called.length > 4 && below(4) === 0 ? withTypo(called) : called;
    const name = `${writeForm(item.form)} ${typed}`.trim();
    const quantity = below(3) === 0 ? 2 + below(8) : 1;
    return {
      text: quantity > 1 ? oneOf(COUNTS)(quantity, name) : name,
      line: { side, itemId: item.id, quantity },
    };
  }

  const priced = families.filter((_, at) => catalogue.worthAt(at) >= 0);
  function writeSide(side) {
    const picked = new Set(Array.from({ length: 1 + below(3) }, () => oneOf(priced)));
    const mentions = [...picked].map((family) => mention(family, side));
    return {
      text: mentions.map(({ text }) => text).join(oneOf(JOINERS)),
      lines: mentions.map(({ line }) => line),
    };
  }

  return Array.from({ length: count }, () => {
    const [give, get] = [writeSide('give'), writeSide('get')];
    const text = oneOf(FRAMES)(give.text, get.text);
    return { text: below(4) ? text.toLowerCase() : text, lines: [...give.lines, ...get.lines] };
  });
}
