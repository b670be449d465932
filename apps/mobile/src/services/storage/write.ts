import type { InventoryEntry } from '@evenhand/contracts';
import * as z from 'zod';
import { chunk } from '@/lib/chunk';
import { readJson } from '@/lib/read-json';
import type { Device } from '@/ports/device';
import { InventoryRow, toRow } from './inventory-rows';
import { Head, HEAD_KEY, ROWS_PER_PAGE, slotPages, type Snapshot } from './layout';
import { FORMAT_VERSION } from './migrations';
import { splitText } from './pages';
import { FIELD_NAMES, Fields, type UserData } from './schema';

/** A page that is already stored, or the text of one that is not. */
type PlannedPage = { page: string } | { text: string };
type Plan = [field: string, pages: PlannedPage[]][];

const InventoryRows = z.array(InventoryRow);

/** Works out what differs from `before`. Throws on data that could not be read back. */
export function planWrite(data: UserData, before?: Snapshot): Plan {
  const fields: Plan = FIELD_NAMES.map((name) => {
    const stored = before?.data[name] === data[name] && before?.head.pages[name];
    if (stored) return [name, stored.map((page) => ({ page }))];
    const json = JSON.stringify(Fields.shape[name].parse(data[name]));
    return [name, splitText(json).map((text) => ({ text }))];
  });
  return [...fields, ['inventory', planInventory(data.inventory, before)]];
}

function planInventory(inventory: InventoryEntry[], before?: Snapshot): PlannedPage[] {
  const stored = before?.head.pages.inventory ?? [];
  if (inventory === before?.data.inventory) return stored.map((page) => ({ page }));
  const earlier = chunk(before?.data.inventory ?? [], ROWS_PER_PAGE);
  return chunk(inventory, ROWS_PER_PAGE).map((entries, at) => {
    const [page, old] = [stored[at], earlier[at]];
    const same =
      old?.length === entries.length && entries.every((entry, row) => entry === old[row]);
    return page && same
      ? { page }
      : { text: JSON.stringify(InventoryRows.parse(entries.map(toRow))) };
  });
}

/** Writes the new pages and then the head, and clears up whichever version lost. */
export async function commit(device: Device, plan: Plan, before: Head): Promise<Head> {
  const store = slotPages(device, before.slot);
  const head: Head = { version: FORMAT_VERSION, slot: before.slot, pages: {} };
  try {
    for (const [field, planned] of plan) {
      const pages: string[] = (head.pages[field] = []);
      for (const next of planned) {
        pages.push('page' in next ? next.page : await store.add(next.text));
      }
    }
    await device.storage.setItem(HEAD_KEY, JSON.stringify(head));
  } catch (error) {
    // A head whose write reports failure may yet have landed, and would need its pages.
    const landed = readJson(await device.storage.getItem(HEAD_KEY), Head).data ?? before;
    await store.keepOnly([...pagesOf(before), ...pagesOf(landed)]);
    throw error;
  }
  await store.keepOnly(pagesOf(head));
  return head;
}

const pagesOf = (head: Head) => Object.values(head.pages).flat();
