import * as z from 'zod';
import { categoryName } from '../formats/labels';
import {
  listPrice,
  listText,
  parseJson,
  pricedReading,
  readRecords,
  RecordName,
} from '../formats/records';
import type { Reader, ValueRow } from '../rows';

export const TIERS = 12;
export const COLOURS = 6;

const Reply = z.object({ status: z.literal('ok'), data: z.array(z.unknown()) });
const Trait = z.union([z.number(), z.boolean(), z.string().max(40), z.null()]);
const Entry = z.looseObject({
  category: z.string().regex(/^[\w ]{1,30}$/),
  configData: z.object({ id: RecordName }).catchall(Trait),
});

const numbered = (key: string, option: string, count: number) =>
  Array.from({ length: count }, (_, at) => [`${key} ${at + 1}`, `${option}${at + 1}`] as const);

/** The form option for each `configData` entry, in the order of the game's axes. */
const OPTIONS = new Map<string, string>([
  ['pt 1', 'golden'],
  ['pt 2', 'rainbow'],
  ['sh true', 'shiny'],
  ...numbered('tn', 'tier', TIERS),
  ...numbered('cv', 'colour', COLOURS),
]);
/** Towers and crop seeds spell the same forms with `vr`. */
const VARIANT_OPTIONS = new Map([
  ['vr Gold', 'golden'],
  ['vr Rainbow', 'rainbow'],
  ['vr Shiny', 'shiny'],
  ['vr GoldShiny', 'golden-shiny'],
  ['vr RainbowShiny', 'rainbow-shiny'],
]);
const USES_VARIANTS = new Set(['Tower', 'CropSeed']);
/** The feed calls a Lucky Potion just "Lucky". */
const SAID_WITH_CATEGORY = new Set(['Booth', 'Charm', 'Enchant', 'Hoverboard', 'Potion', 'Seed']);

export const bigGames = {
  kind: 'values',
  read(text) {
    const { records, warnings } = readRecords(parseJson(text, Reply).data, Entry);
    return pricedReading(records.map(toRow), warnings);
  },
} satisfies Reader;

/** A row's identity is all of its `configData`, so a trait that is no known form joins its name. */
function toRow({
  category,
  configData: { id, ...config },
  value,
}: z.infer<typeof Entry>): ValueRow {
  const options = USES_VARIANTS.has(category) ? VARIANT_OPTIONS : OPTIONS;
  const traits = Object.entries(config).map(([key, setting]) => `${key} ${setting}`);
  const unknown = traits.filter((trait) => !options.has(trait)).sort();
  const name = unknown.length > 0 ? listText(`${id} (${unknown.join(', ')})`) : id;
  const known = [...options.keys()].filter((trait) => traits.includes(trait));
  return {
    externalId: `${category}:${name}`,
    name,
    form: known.map((trait) => options.get(trait)).join('-'),
    value: listPrice(value),
    category: categoryName(category),
    aliases: SAID_WITH_CATEGORY.has(category) ? [`${id} ${category}`] : undefined,
  };
}
