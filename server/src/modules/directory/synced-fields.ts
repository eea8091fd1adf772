import { ConflictError } from '../../infrastructure/errors';

/** Rejects a change to one of `readOnlyFields`. A request may repeat such a field's stored value. */
export function requireUnchangedFields<Field extends string>(
  readOnlyFields: readonly Field[],
  stored: Record<NoInfer<Field>, unknown>,
  changes: Partial<Record<NoInfer<Field>, unknown>>,
): void {
  const changedField = readOnlyFields.find(
    (field) => changes[field] !== undefined && changes[field] !== stored[field],
  );
  if (changedField) {
    throw new ConflictError(
      'read_only_field',
      'This is synced from your agency’s system. Change it there.',
      changedField,
    );
  }
}
