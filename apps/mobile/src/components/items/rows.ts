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

export interface Browsing {
  shelf: Shelf;
  order: ValueOrder;
  recent: readonly string[];
  owned: readonly InventoryEntry[];
  wanted: readonly InventoryEntry[];
  trends: Trends;
}

const TRENDS_AT_A_GLANCE = 3;

export function browseRows(catalogue: Catalogue, browsing: Browsing, now: number): Row[] {
  const { shelf, order, recent, owned, wanted, trends } = browsing;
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
  const byValue = (category: string | null) =>
    section(
      category ?? 'All items',
      browseFamilies(catalogue, { category, order }, now).map((family) => ({ family })),
      true,
    );

  if (shelf === 'mine') return [...held('Owned', owned), ...held('Wanted', wanted)];
  if (shelf === 'rising' || shelf === 'falling') return moved(shelf);
  if (shelf !== 'all') return byValue(shelf.slice('category:'.length));
  return section(
    'Recent',
    recent.flatMap((id) => about(id)),
  ).concat(
    moved('rising', TRENDS_AT_A_GLANCE),
    moved('falling', TRENDS_AT_A_GLANCE),
    byValue(null),
  );
}

const section = (title: string, rows: FamilyRow[], sortable = false): Row[] =>
  rows.length > 0 ? [{ title, sortable }, ...rows] : [];
