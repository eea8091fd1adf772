import type { RowError } from '@hearthline/contracts/sync/schemas';
import { iterateBatches } from '../batches';

const MAX_QUOTED_LENGTH = 60;

/** Rejects one row of an import or one record of a sync. Its message is shown to the user. */
export class InvalidRowError extends Error {}

export interface SourceRow<Values> {
  /** The row's number in its file, or the record's index in its sync request. */
  rowNumber: number;
  values: Values;
}

export function quoteValue(value: string | number): string {
  const text = String(value);
  return `“${text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text}”`;
}

/** Converts each row. One for which `convert` throws `InvalidRowError` goes to `errors` instead. */
export async function convertRows<Input, Output>(
  rows: readonly SourceRow<Input>[],
  errors: RowError[],
  convert: (values: Input, rowNumber: number) => Output,
): Promise<SourceRow<Output>[]> {
  const convertedRows: SourceRow<Output>[] = [];
  for await (const batch of iterateBatches(rows)) {
    for (const { rowNumber, values } of batch) {
      try {
        convertedRows.push({ rowNumber, values: convert(values, rowNumber) });
      } catch (error) {
        if (!(error instanceof InvalidRowError)) throw error;
        errors.push({ rowNumber, message: error.message });
      }
    }
  }
  return convertedRows;
}
