import fc from 'fast-check';
import { catalogueOf, judge } from './catalogue';

/** Judged trades over a small catalogue. Items are often disputed, and often on both sides. */
export function trades({ figures, spare = 0 }) {
  const count = fc.oneof(fc.constant(0), fc.integer({ min: 1, max: 4 }));
  return fc
    .record({
      items: fc.array(fc.record({ figures, give: count, get: count }), {
        minLength: 2,
        maxLength: 6,
      }),
      others: fc.array(figures, { minLength: spare, maxLength: spare }),
      marginPct: fc.constantFrom(0, 2.5, 5, 5, 5, 30, 100),
    })
    .map(({ items, others, marginPct }) => {
      const byName = (values) =>
        Object.fromEntries(values.map((value, at) => [`Pet ${at}`, value]));
      const column = (key) => items.map((item) => item[key]);
      const catalogue = catalogueOf(byName([...column('figures'), ...others]), { marginPct });
      return {
        catalogue,
        judgement: judge(catalogue, byName(column('give')), byName(column('get'))),
      };
    })
    .filter(({ judgement }) => judgement !== null);
}
