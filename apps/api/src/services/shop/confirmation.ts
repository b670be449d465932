import { rotationAt, type ShopSchedule } from '@evenhand/contracts';
import type { ReadingRow, ShopRow, Stock } from '../../db/schema/shops';

/** Equal for two stocks of the same things, whatever their order, spelling or prices. */
export type Fingerprint = (stock: Stock) => string;

type History = Pick<ShopRow, 'stock' | 'observedAt' | 'earlierStock'>;
type Reading = Omit<ReadingRow, 'shopKey' | 'sourceKey'>;

export const inSameRotation = (schedule: ShopSchedule, a: Date | null, b: Date): boolean =>
  a !== null && rotationAt(schedule, +a).startsAt === rotationAt(schedule, +b).startsAt;

/** The last stock that a shop or a feed had before the rotation that holds `at`. */
export const stockBefore = (schedule: ShopSchedule, history: History, at: Date): Stock =>
  inSameRotation(schedule, history.observedAt, at) ? history.earlierStock : history.stock;

/**
 * Feeds lag and freeze, and none says so. A reading is therefore a vote for its rotation only if
 * it differs from what that feed last showed before it, and from the stock confirmed before it.
 */
export function takeReading(
  shop: ShopRow,
  last: Reading | undefined,
  { stock, observedAt }: Pick<Reading, 'stock' | 'observedAt'>,
  fingerprint: Fingerprint,
): { reading: Reading; isNews: boolean } {
  const confirmed = stockBefore(shop, shop, observedAt);
  // A new feed may be frozen already, so it has to change once. A new shop has no better source.
  const unproven = confirmed.length > 0 ? stock : [];
  const earlierStock = last ? stockBefore(shop, last, observedAt) : unproven;
  const isNews = ![earlierStock, confirmed].map(fingerprint).includes(fingerprint(stock));
  const standing = last && inSameRotation(shop, last.observedAt, observedAt) ? last.vote : null;
  return { reading: { stock, observedAt, earlierStock, vote: isNews ? stock : standing }, isNews };
}

/** The stock with most votes. They come in the curator's order, which settles a tie. */
export function winningStock(votes: Stock[], fingerprint: Fingerprint): Stock | undefined {
  const prints = votes.map(fingerprint);
  const backing = prints.map((print) => prints.filter((other) => other === print).length);
  return votes[backing.indexOf(Math.max(...backing))];
}
