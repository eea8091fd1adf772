import type { ColumnType } from 'kysely';

/** `timestamptz`. Read as ISO 8601 text, with the agency's offset in an agency transaction. */
export type Instant = ColumnType<string, Date | string, Date | string>;
