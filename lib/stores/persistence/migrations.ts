/** Everything that is stored, by name, as parsed JSON. */
export type StoredValues = ReadonlyMap<string, unknown>;

export type Migration = (values: StoredValues) => StoredValues;

/**
 * The first entry takes format 1 to format 2, and so on, so the current format is one more than
 * their count. Append only. A new field that has a default in its schema needs no migration.
 */
export const MIGRATIONS: readonly Migration[] = [];
