import type { Catalogue } from '../catalogue';
import { foldWords, type Family, type Item } from '../core';
import { itemInForm, readingsOf, readOptions, type Reading } from './form-words';
import { FIT, scanAsTyped, scanInitials, scanTypos } from './matching';
import { spellingsOf, type Owner, type Spellings } from './spellings';

export const MAX_SEARCH_HITS = 60;
export const MAX_QUERY_LENGTH = 100;

export interface SearchHit {
  family: Family;
  /** The nickname that matched, where it fitted better than the name. */
  alias: string | null;
  /** The form that the query named, as in "nfr frost". */
  item: Item | null;
}

interface Match extends Owner {
  fit: number;
  reading: Reading;
}

/** With this many hits as typed, the query is not taken to hold a typo. */
const ENOUGH_HITS = 3;

/** Search over a catalogue: one hit per family, the best fit first and then the most valuable. */
export function createSearch(catalogue: Catalogue) {
  const spellings = spellingsOf(catalogue);
  return (query: string, limit = MAX_SEARCH_HITS): SearchHit[] => {
    const folded = foldWords(query.slice(0, MAX_QUERY_LENGTH));
    if (folded === '') return [];
    const readings = readingsOf(catalogue.game.formAxes, folded.split(' '));
    const ranks: Match[][] = [];
    collect(ranks, spellings, readings, scanAsTyped);
    collect(ranks, spellings, readings, scanInitials);
    const hits = bestHits(catalogue, ranks, limit);
    if (hits.length >= Math.min(limit, ENOUGH_HITS)) return hits;
    collect(ranks, spellings, readings, scanTypos);
    ranks.push(allInForm(catalogue, folded));
    return bestHits(catalogue, ranks, limit);
  };
}

function collect(
  ranks: Match[][],
  spellings: Spellings,
  readings: Reading[],
  scan: typeof scanAsTyped,
) {
  for (const reading of readings) {
    scan(spellings, reading.name, (at, fit) => {
      const { position, alias } = spellings.ownerAt(at);
      const match = { position, alias, fit, reading };
      (ranks[rankOf(match)] ??= []).push(match);
    });
  }
}

/** "nfr", before any name has been typed. */
function allInForm(catalogue: Catalogue, folded: string): Match[] {
  const optionIds = readOptions(catalogue.game.formAxes, folded.replaceAll(' ', ''));
  if (!optionIds) return [];
  const reading = { name: [], optionIds, formFollows: false };
  return catalogue.names.map((_, position) => ({
    position,
    alias: null,
    fit: FIT.formAlone,
    reading,
  }));
}

/** At an equal fit, words taken as a name beat words taken as a form, and a name a nickname. */
function rankOf({ fit, reading, alias }: Match): number {
  // "frost f" is more often on its way to "frost fury" than a Frost Dragon that flies.
  const level = reading.formFollows ? Math.max(fit, FIT.wordStarts) : fit;
  return level * 4 + (reading.optionIds.length > 0 ? 2 : 0) + (alias === null ? 0 : 1);
}

function bestHits(catalogue: Catalogue, ranks: Match[][], limit: number): SearchHit[] {
  const hits = new Map<number, SearchHit>();
  // A whole name that lacks the form asked for is still shown, after those that have it.
  const formless = new Map<number, SearchHit>();
  for (const matches of Object.values(ranks)) {
    for (const { position, alias, fit, reading } of dearestFirst(catalogue, matches)) {
      if (hits.has(position)) continue;
      const family = catalogue.familyAt(position);
      const formNamed = reading.optionIds.length > 0;
      const item = (formNamed && itemInForm(catalogue, family.id, reading.optionIds)) || null;
      if (item || !formNamed) hits.set(position, { family, alias, item });
      else if (fit === FIT.exact) formless.set(position, { family, alias, item });
      if (hits.size >= limit) return [...hits.values()];
    }
  }
  const rest = [...formless].flatMap(([position, hit]) => (hits.has(position) ? [] : hit));
  return [...hits.values(), ...rest].slice(0, limit);
}

const dearestFirst = (catalogue: Catalogue, matches: Match[]): Match[] =>
  matches
    .map((match) => ({ match, worth: catalogue.worthAt(match.position) }))
    .sort((a, b) => b.worth - a.worth)
    .map(({ match }) => match);
