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
  const listed = new Set(entries.map(({ listing }) => listing.familyNumber));
  const formerly = groupBy(absent, (listing) => listing.familyNumber);
  // A list that already has a record for a family means something else by a second one.
  const freeFor = ([{ record }]: Thing, named: FamilyRow[]) =>
    named.filter(
      ({ number }) =>
        !listed.has(number) && !formerly.get(number)?.every((old) => contradict(old, record)),
    );

  for (const [key, namesakes] of groupBy(entries, ({ record }) => record.key)) {
    if (!namesakes.some(isOpen)) continue;
    const things = toThings(namesakes);
    const named = book.named(key);
    for (const thing of named.length > 0 ? things : []) {
      const unique = things.length === 1 && named.length === 1;
      const free = freeFor(thing, named);
      const family = unique ? free[0] : mutualBest(thing, things, free, book);
      if (!family) continue;
      listed.add(family.number);
      for (const { listing } of thing) listing.familyNumber = family.number;
    }
    for (const thing of things)
      if (isOpen(thing[0])) leaveUnmatched(thing, freeFor(thing, named), book);
  }
}

/** A thing that might be one of these families waits. With none, it becomes a family of its own. */
function leaveUnmatched(thing: Thing, candidates: FamilyRow[], book: FamilyBook): void {
  const {
    record,
    listing: { sourceKey },
  } = thing[0];
  const own = candidates.length === 0 ? book.create(record, sourceKey) : null;
  for (const { listing } of thing) {
    listing.familyNumber = own;
    listing.candidates = own ? null : candidates.map(({ number }) => number);
  }
}

/** Gathers the unlinked records of one name. A further form of a linked record joins its family. */
function toThings(namesakes: Thing): Thing[] {
  if (namesakes.length === 1) return [namesakes];
  if (namesakes.length > MAX_NAMESAKES) {
    throw new Problem(
      'invalid',
      `Over ${MAX_NAMESAKES} items are named "${namesakes[0].record.name}".`,
    );
  }
  const linked = namesakes.filter(({ listing }) => listing.familyNumber !== null);
  const things = [...groupBy(linked, ({ listing }) => listing.familyNumber).values()];
  for (const entry of namesakes.filter(isOpen)) {
    const same =
      (trait: keyof Traits) =>
      ([{ record }]: Thing) =>
        traitKey(record[trait]) === traitKey(entry.record[trait]);
    const forms = [...entry.record.forms.keys()];
    const fitting = things
      .filter((thing) => !thing.some(({ record }) => forms.some((form) => record.forms.has(form))))
      .filter(same('category'));
    const home = sole(fitting) ?? sole(fitting.filter(same('rarity')));
    entry.listing.familyNumber = home?.[0].listing.familyNumber ?? null;
    if (home) home.push(entry);
    else things.push([entry]);
  }
  return things.filter(([first]) => isOpen(first));
}

/** The family that fits a thing better than any other does, and fits no other thing as well. */
function mutualBest(thing: Thing, rivals: Thing[], families: FamilyRow[], book: FamilyBook) {
  const family = best(families, (each) => fit(thing[0].record, each, book));
  return family && best(rivals, ([{ record }]) => fit(record, family, book)) === thing
    ? family
    : undefined;
}

function best<T>(options: T[], score: (option: T) => number): T | undefined {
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
