import type { EntryKind } from '@evenhand/contracts';
import type { Format } from '@/lib/format';

export const KIND_NAMES: Record<EntryKind, string> = { owned: 'Owned', wanted: 'Wanted' };

export const countItems = (count: number, format: Format, noun = 'item'): string =>
  `${format.full(count)} ${noun}${count === 1 ? '' : 's'}`;
