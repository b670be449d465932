import type { FamilyRow, ListingRow } from '../../db/schema/items';
import { groupBy, sole } from '../../lib/group';
import { Problem } from '../../lib/problem';
import type { FamilyBook } from '../items/family-book';
import { contradict, traitKey, TRAITS, type Traits } from '../items/names';
import type { ListRecord } from './records';

const MAX_NAMESAKES = 100;

/** A record with its listing as it will be stored and, unless it is new, as it was. */
export interface Entry {
  record: ListRecord;
  listing: ListingRow;
  before: ListingRow | undefined;
}

/** The records that make up one family. Some lists give each form a record of its own. */
type Thing = [Entry, ...Entry[]];

const isOpen = ({ listing }: Entry) => listing.familyNumber === null && listing.candidates === null;

/** Gives each new listing a family, or else the candidates among which the curator must choose. */
export function linkEntries(
  entries: readonly Entry[],
  absent: readonly ListingRow[],
  book: FamilyBook,
): void {
  if (!entries.some(isOpen)) return;
  const taken = new Set(entries.map(({ listing }) => listing.familyNumber));
  const formerly = groupBy(absent, (listing) => listing.familyNumber);
  // A list that already has a record for a family means something else by a second one.
  const mayBe = (record: ListRecord, { number }: FamilyRow) =>
    !taken.has(number) && !formerly.get(number)?.every((old) => contradict(old, record));
  const rarityClashes = rarityClashTest(entries, book);

  for (const [key, namesakes] of groupBy(entries, ({ record }) => record.key)) {
    if (!namesakes.some(isOpen)) continue;
    const things = openThings(namesakes);
    const families = book.named(key);
    const candidatesFor = (thing: Thing) => families.filter((each) => mayBe(thing[0].record, each));
    const isUnique = things.length === 1 && families.length <= 1;

    for (const thing of things) {
      const candidates = candidatesFor(thing);
      const family = isUnique ? candidates[0] : mutualBest(thing, things, candidates, book);
      if (!family || rarityClashes(thing[0].record, family)) continue;
      taken.add(family.number);
      link(thing, family.number);
    }
    for (const thing of things) {
      if (isOpen(thing[0])) settleUnmatched(thing, candidatesFor(thing), book);
    }
  }
}

/**
 * Lists have their own words for rarities. But where the list and the game both use both words,
 * a vintage Cowboy and a rare one may well be two things.
 */
function rarityClashTest(entries: readonly Entry[], book: FamilyBook) {
  const words = new Set(entries.map(({ record }) => record.rarity));
  const listUses = new Set([...words].map(traitKey));
  return ({ rarity }: Traits, family: Traits): boolean =>
    contradict({ rarity }, family) &&
    listUses.has(traitKey(family.rarity)) &&
    Boolean(book.spelling('rarity', rarity));
}

function link(thing: Thing, familyNumber: number): void {
  for (const { listing } of thing) listing.familyNumber = familyNumber;
}

/** A thing that might be one of these families waits. With none, it becomes a family of its own. */
function settleUnmatched(thing: Thing, candidates: FamilyRow[], book: FamilyBook): void {
  if (candidates.length === 0) {
    link(thing, book.create(thing[0].record, thing[0].listing.sourceKey));
  } else {
    for (const { listing } of thing) listing.candidates = candidates.map(({ number }) => number);
  }
}

/** Gathers the unlinked records of one name. A further form of a linked record joins its family. */
function openThings(namesakes: Thing): Thing[] {
  if (namesakes.length === 1) return [namesakes];
  if (namesakes.length > MAX_NAMESAKES) {
    const { name } = namesakes[0].record;
    throw new Problem('invalid', `Over ${MAX_NAMESAKES} items are named "${name}".`);
  }
  const linked = namesakes.filter(({ listing }) => listing.familyNumber !== null);
  const things = [...groupBy(linked, ({ listing }) => listing.familyNumber).values()];
  for (const entry of namesakes.filter(isOpen)) {
    const thing = thingToJoin(entry.record, things);
    if (thing) {
      entry.listing.familyNumber = thing[0].listing.familyNumber;
      thing.push(entry);
    } else {
      things.push([entry]);
    }
  }
  return things.filter(([first]) => isOpen(first));
}

/** The only thing that has a record's category, or failing that its rarity too, and lacks its forms. */
function thingToJoin(record: ListRecord, things: Thing[]): Thing | undefined {
  const forms = [...record.forms.keys()];
  const lacksForms = (entry: Entry) => !forms.some((form) => entry.record.forms.has(form));
  const sharing = (trait: keyof Traits) => (thing: Thing) =>
    traitKey(thing[0].record[trait]) === traitKey(record[trait]);
  const fitting = things.filter((thing) => thing.every(lacksForms)).filter(sharing('category'));
  return sole(fitting) ?? sole(fitting.filter(sharing('rarity')));
}

/** The family that fits a thing better than any other does, and fits no other thing as well. */
function mutualBest(thing: Thing, rivals: Thing[], families: FamilyRow[], book: FamilyBook) {
  const family = soleBest(families, (each) => fit(thing[0].record, each, book));
  if (!family) return undefined;
  const bestRival = soleBest(rivals, (rival) => fit(rival[0].record, family, book));
  return bestRival === thing ? family : undefined;
}

/** The option that scores above 0 and above every other. */
function soleBest<T>(options: T[], score: (option: T) => number): T | undefined {
  const scores = options.map(score);
  const top = Math.max(1, ...scores);
  return sole(options.filter((_, at) => scores[at] === top));
}

/** How many traits agree. A word that the game uses for other things rules the family out. */
function fit(record: Traits, family: Traits, book: FamilyBook): number {
  const given = TRAITS.filter((trait) => record[trait] && family[trait]);
  const differing = given.filter((trait) => traitKey(record[trait]) !== traitKey(family[trait]));
  const ruledOut = differing.some((trait) => book.spelling(trait, record[trait]));
  return ruledOut ? 0 : given.length - differing.length;
}
