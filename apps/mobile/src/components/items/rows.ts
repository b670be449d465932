import {
  browseFamilies,
  createSearch,
  holdingsOf,
  MAX_SEARCH_HITS,
  plural,
  type Catalogue,
  type Family,
  type InventoryEntry,
  type Item,
  type Trends,
  type ValueOrder,
} from '@evenhand/contracts';

export interface FamilyRow {
  family: Family;
  /** Left out, the row stands for the family's starting form, which is worked out when drawn. */
  item?: Item | null;
  alias?: string | null;
  /** How many the user owns or wants. */
  held?: number;
  showsWeek?: boolean;
}

export interface LabelRow {
  title: string;
  sortable: boolean;
}

export type Row = FamilyRow | LabelRow;

export const isFamilyRow = (row: Row | undefined): row is FamilyRow =>
  row !== undefined && 'family' in row;

/** What is being browsed. */
export type Shelf = 'all' | 'mine' | 'rising' | 'falling' | `category:${string}`;

export const itemOfRow = (catalogue: Catalogue, row: FamilyRow, now: number): Item | undefined =>
  row.item ?? catalogue.startingForm(row.family.id, now);

export function searchRows(catalogue: Catalogue, query: string): Row[] {
  const hits = createSearch(catalogue)(query);
  const title =
    hits.length < MAX_SEARCH_HITS ? plural(hits.length, 'match', 'matches') : 'Best matches';
  return section(title, hits);
}

interface Featured {
  recent: readonly string[];
  owned: readonly InventoryEntry[];
  wanted: readonly InventoryEntry[];
  trends: Trends;
}

const TRENDS_AT_A_GLANCE = 3;

/** The rows that come before those by value. */
export function featuredRows(catalogue: Catalogue, shelf: Shelf, featured: Featured): Row[] {
  const { recent, owned, wanted, trends } = featured;
  const about = (itemId: string, extra?: Partial<FamilyRow>) => {
    const item = catalogue.item(itemId);
    const family = item && catalogue.family(item.familyId);
    return family ? [{ family, item, ...extra }] : [];
  };
  const held = (title: string, entries: readonly InventoryEntry[]) =>
    section(
      title,
      holdingsOf(entries, catalogue).flatMap(({ itemId, quantity }) =>
        about(itemId, { held: quantity }),
      ),
    );
  const moved = (way: keyof Trends, most?: number) =>
    section(
      way === 'rising' ? 'Rising this week' : 'Falling this week',
      trends[way].slice(0, most).flatMap((id) => about(id, { showsWeek: true })),
    );

  if (shelf === 'mine') return [...held('Owned', owned), ...held('Wanted', wanted)];
  if (shelf === 'rising' || shelf === 'falling') return moved(shelf);
  if (shelf !== 'all') return [];
  return section(
    'Recent',
    recent.flatMap((id) => about(id)),
  ).concat(moved('rising', TRENDS_AT_A_GLANCE), moved('falling', TRENDS_AT_A_GLANCE));
}

export function rowsByValue(catalogue: Catalogue, shelf: Shelf, order: ValueOrder, now: number) {
  const category = shelf.startsWith('category:') ? shelf.slice('category:'.length) : null;
  if (category === null && shelf !== 'all') return [];
  const rows = browseFamilies(catalogue, { category, order }, now).map((family) => ({ family }));
  return section(category ?? 'All items', rows, true);
}

const section = (title: string, rows: FamilyRow[], sortable = false): Row[] =>
  rows.length > 0 ? [{ title, sortable }, ...rows] : [];
