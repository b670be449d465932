/** Stored fields by name, as JSON. `inventory` is a list of rows. Any of them may be missing. */
export type StoredFields = Record<string, unknown>;
type Migration = (stored: StoredFields) => StoredFields;

/**
 * The first takes format 1 to format 2, and so on. Add one with every change to the stored
 * schema, and never edit one that has been released.
 */
export const MIGRATIONS: readonly Migration[] = [];

export const FORMAT_VERSION = MIGRATIONS.length + 1;
