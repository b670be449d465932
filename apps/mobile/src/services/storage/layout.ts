import * as z from 'zod';
import type { Device } from '@/ports/device';
import { pagesUnder } from './pages';
import type { UserData } from './schema';

export const HEAD_KEY = 'evenhand/user';
export const ASIDE_PREFIX = 'evenhand/aside/';
export const ROWS_PER_PAGE = 250;

/** Names the pages that hold each field. Writing it is what commits a change. */
export const Head = z.object({
  version: z.number().int().min(1),
  /** Pages of any other slot are never touched, which is how data is set aside. */
  slot: z.string(),
  pages: z.record(z.string(), z.array(z.string())),
});
export type Head = z.infer<typeof Head>;

/** The user's data, with the head that it was read from or written under. */
export interface Snapshot {
  head: Head;
  data: UserData;
}

export const slotPages = (device: Device, slot: string) =>
  pagesUnder(device, `${HEAD_KEY}/${slot}/`);
