import type { InventoryEntry } from '@evenhand/contracts';
import * as z from 'zod';
import { readJson } from '@/lib/read-json';
import type { Device } from '@/ports/device';
import { fromRow, InventoryRow } from './inventory-rows';
import { type Head, slotPages, type Snapshot } from './layout';
import { MIGRATIONS, type StoredFields } from './migrations';
import { defaultUserData, FIELD_NAMES, Fields, type UserData } from './schema';

const AnyValue = z.unknown().refine((value) => value !== undefined);
const AnyList = z.custom<unknown[]>(Array.isArray);

/** Remembers whether anything that passed through it was unreadable. */
function createInspector() {
  const inspector = {
    whole: true,
    accept<T>(reading: { success: boolean; data?: T }): T | undefined {
      if (!reading.success) inspector.whole = false;
      return reading.data;
    },
  };
  return inspector;
}
type Inspector = ReturnType<typeof createInspector>;

/**
 * Reads all that can be read, with defaults for the rest, and says whether that was everything.
 * Fields that have not changed since `known` are taken from it.
 */
export async function readUserData(device: Device, head: Head, known?: Snapshot) {
  const inspector = createInspector();
  const stored = await readChanged(device, head, known?.head, inspector);
  const fields = checkFields(migrate(stored, head.version, inspector), inspector);
  const data: UserData = { ...(known?.data ?? defaultUserData(device.newId())), ...fields };
  return { data, whole: inspector.whole };
}

async function readChanged(
  device: Device,
  head: Head,
  known: Head | undefined,
  inspector: Inspector,
) {
  const store = slotPages(device, head.slot);
  const read = async <T>(pages: string[], schema: z.ZodType<T>) =>
    inspector.accept(readJson(await store.read(pages), schema));
  const readRows = async (pages: string[]) =>
    (await Promise.all(pages.map((page) => read([page], AnyList)))).flatMap((rows) => rows ?? []);

  const fields = Object.entries(head.pages)
    .filter(([name, pages]) => pages.join() !== known?.pages[name]?.join())
    .map(async ([name, pages]) => {
      const value = await (name === 'inventory' ? readRows(pages) : read(pages, AnyValue));
      return [name, value] as const;
    });
  return Object.fromEntries(await Promise.all(fields));
}

function migrate(stored: StoredFields, version: number, inspector: Inspector): StoredFields {
  try {
    return MIGRATIONS.slice(version - 1).reduce((fields, step) => step(fields), stored);
  } catch {
    inspector.whole = false;
    return {};
  }
}

function checkFields(stored: StoredFields, inspector: Inspector): Partial<UserData> {
  const fields: Partial<UserData> = {};
  for (const name of FIELD_NAMES.filter((name) => stored[name] !== undefined)) {
    const value = inspector.accept<unknown>(Fields.shape[name].safeParse(stored[name]));
    if (value !== undefined) Object.assign(fields, { [name]: value });
  }
  if (Array.isArray(stored.inventory)) fields.inventory = checkRows(stored.inventory, inspector);
  return fields;
}

function checkRows(rows: unknown[], inspector: Inspector): InventoryEntry[] {
  const entries: InventoryEntry[] = [];
  for (const stored of rows) {
    const row = inspector.accept(InventoryRow.safeParse(stored));
    if (row) entries.push(fromRow(row));
  }
  return entries;
}
