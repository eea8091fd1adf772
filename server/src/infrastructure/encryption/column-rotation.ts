import { setTimeout as delay } from 'node:timers/promises';
import { sql, type RawBuilder } from 'kysely';
import { runSystemTransaction } from '../database/transactions';
import type { Dependencies } from '../dependencies';
import { ConflictError } from '../errors';
import type { Cipher } from './cipher';

/** A batch covers this many 8 KB table pages, so that its row locks are brief. */
const BATCH_PAGE_COUNT = 32;
const MAX_PASS_COUNT = 60;
const PASS_DELAY_MS = 1000;

/** Both names are quoted by PostgreSQL. */
interface EncryptedColumn {
  tableName: string;
  columnName: string;
}

async function listEncryptedColumns({ database }: Dependencies): Promise<EncryptedColumn[]> {
  const { rows } = await sql<EncryptedColumn>`
    select attrelid::regclass::text as table_name, quote_ident(attname) as column_name
    from pg_attribute join pg_class on pg_class.oid = attrelid
    where atttypid = 'encrypted_value'::regtype and relkind = 'r'
    order by table_name, column_name
  `.execute(database);
  return rows;
}

/** An encrypted value starts with the id of its key. */
function matchOldKey(cipher: Cipher, { columnName }: EncryptedColumn): RawBuilder<boolean> {
  const keyId = Buffer.from(cipher.currentKeyId, 'hex');
  return sql`substring(${sql.raw(columnName)} for ${sql.lit(keyId.length)}) <> ${keyId}`;
}

async function listOutdatedColumns(dependencies: Dependencies): Promise<EncryptedColumn[]> {
  const outdatedColumns: EncryptedColumn[] = [];
  for (const column of await listEncryptedColumns(dependencies)) {
    const { rows } = await sql`
      select 1 from ${sql.raw(column.tableName)}
      where ${matchOldKey(dependencies.cipher, column)} limit 1
    `.execute(dependencies.database);
    if (rows.length > 0) outdatedColumns.push(column);
  }
  return outdatedColumns;
}

/**
 * Addresses rows by `ctid`, which every table has and which is stable while the row is locked.
 * Skipping locked rows means that a batch never waits, so it cannot deadlock with a request.
 */
function reencryptBatch(
  dependencies: Dependencies,
  column: EncryptedColumn,
  pageIndex: number,
): Promise<number> {
  const { cipher } = dependencies;
  const table = sql.raw(column.tableName);
  const value = sql.raw(column.columnName);
  const [start, end] = [pageIndex, pageIndex + BATCH_PAGE_COUNT].map((index) => `(${index},0)`);
  const isInBatch = sql`ctid >= ${start}::tid and ctid < ${end}::tid`;

  return runSystemTransaction(dependencies, async (database) => {
    const { rows } = await sql<{ ctid: string; oldValue: Buffer }>`
      select ctid, ${value} as old_value from ${table}
      where ${isInBatch} and ${matchOldKey(cipher, column)}
      for no key update skip locked
    `.execute(database);
    if (rows.length === 0) return 0;

    const rowIds = rows.map((row) => row.ctid);
    const newValues = rows.map((row) => cipher.encryptBytes(cipher.decryptBytes(row.oldValue)));
    await sql`
      update ${table} set ${value} = batch.new_value
      from unnest(${rowIds}::tid[], ${newValues}::bytea[]) as batch (row_id, new_value)
      where ${isInBatch} and ctid = batch.row_id
    `.execute(database);
    return rows.length;
  });
}

async function reencryptColumn(
  dependencies: Dependencies,
  column: EncryptedColumn,
): Promise<number> {
  const { rows } = await sql<{ pageCount: number }>`
    select pg_relation_size(${column.tableName}::regclass)
      / current_setting('block_size')::integer as page_count
  `.execute(dependencies.database);
  const pageCount = rows[0]?.pageCount ?? 0;

  let valueCount = 0;
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += BATCH_PAGE_COUNT) {
    valueCount += await reencryptBatch(dependencies, column, pageIndex);
  }
  return valueCount;
}

/**
 * Re-encrypts every `encrypted_value` that has an old key, and returns their count. A pass misses
 * rows that a request has locked or moved, so passes repeat until none is left.
 */
export async function reencryptColumns(dependencies: Dependencies): Promise<number> {
  let valueCount = 0;
  for (let passIndex = 0; passIndex < MAX_PASS_COUNT; passIndex++) {
    const columns = await listOutdatedColumns(dependencies);
    if (columns.length === 0) return valueCount;

    if (passIndex > 0) await delay(PASS_DELAY_MS);
    for (const column of columns) valueCount += await reencryptColumn(dependencies, column);
  }
  throw new ConflictError(
    'rotation_incomplete',
    `Values with an old key remain after ${MAX_PASS_COUNT} passes. ` +
      'Keep every key in ENCRYPTION_KEYS and run rotate-keys again.',
  );
}
