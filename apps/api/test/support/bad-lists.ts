import fc from 'fast-check';
import { generalReader } from '../../src/upstream/readers/general';
import { spoiledJson, spoiledText } from './bad-input';
import { AMVGG_PET, ELVEBREDD_RECORDS, SAMPLES, SHIPPED_LISTS } from './list-samples';

const SHEETS = {
  values: [
    'id,name,value,form,aliases,category,rarity,demand,image_url,measured_at',
    't1,Tide,1.5k,permanent,wave,Fruits,Rare,High,https://list.example/tide.png,2027-01-01',
    'p2,Pebble,20,glowing,rock,Fruits,Common,Low,,2026-12-30T10:00Z',
  ],
  codes: ['code,reward,status,first_seen', 'HELLO,5 gems,active,2026-12-01', 'BYE,Hat,expired,'],
  stock: ['name,shop,price', 'Tide,normal,5000', 'Pebble,mirage,1.5k'],
};
/** The records that the samples of web pages embed, which their readers also take bare. */
const EMBEDDED = { elvebredd: ELVEBREDD_RECORDS.slice(0, 3), amvgg: [AMVGG_PET] };

const sheets = Object.entries(SHEETS).map(([kind, lines]) => {
  const [header, ...rows] = lines.map((line) => line.split(','));
  return {
    id: `${kind}-sheet`,
    game: SHIPPED_LISTS.find(({ reader }) => reader.kind === 'stock').game,
    urls: [],
    reader: generalReader(kind),
    sample: `${lines.join('\n')}\n`,
    json: rows.map((row) => Object.fromEntries(row.map((cell, at) => [header[at], cell]))),
  };
});

/** Every reader, with a text that it accepts. */
export const LISTS = SHIPPED_LISTS.map((list) => {
  const sample = SAMPLES[list.id];
  return { ...list, sample, json: /^[[{]/.test(sample) ? JSON.parse(sample) : EMBEDDED[list.id] };
}).concat(sheets);

export const spoiledList = ({ sample, json }) =>
  json ? fc.oneof(spoiledText(sample), spoiledJson(json), spoiledJson(json)) : spoiledText(sample);

/** Reads a text, and gives any failure other than a refusal. */
export function failureOf({ reader, game, urls }, text) {
  try {
    reader.read(text, { formAxes: game.formAxes, url: urls[0] });
  } catch (error) {
    if (error.name !== 'Problem') return `${error} from ${JSON.stringify(text.slice(0, 1000))}`;
  }
  return undefined;
}
