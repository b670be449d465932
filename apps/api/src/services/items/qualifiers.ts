import type { FamilyRow } from '../../db/schema/items';
import { groupBy } from '../../lib/group';
import { nameKey, traitKey } from './names';

/** What tells each family from others of its name, by family number: "Godly knife", or "#2". */
export function qualifiersOf(families: readonly FamilyRow[]): Map<number, string> {
  const qualifiers = new Map<number, string>();
  for (const namesakes of groupBy(families, ({ name }) => nameKey(name)).values()) {
    if (namesakes.length === 1) continue;
    const telling = (['rarity', 'category'] as const).filter(
      (trait) => new Set(namesakes.map((family) => traitKey(family[trait]))).size > 1,
    );
    const labelOf = (family: FamilyRow) =>
      [...new Set(telling.flatMap((trait) => family[trait]?.toLowerCase() ?? []))].join(' ');
    for (const [label, alike] of groupBy(namesakes, labelOf)) {
      alike.forEach(({ number }, at) => {
        const text = alike.length === 1 && label ? label : `${label} #${at + 1}`.trim();
        qualifiers.set(number, text.charAt(0).toUpperCase() + text.slice(1));
      });
    }
  }
  return qualifiers;
}
