import {
  exceptionThresholdsSchema,
  type ExceptionThresholds,
} from '@hearthline/contracts/agencies/schemas';
import type { AgencyContext } from '../../infrastructure/context';
import { publishChange } from '../../infrastructure/realtime/changes';
import { recordAuditEvent } from '../audit/service';

const THRESHOLD_NAMES = exceptionThresholdsSchema.keyof().options;

export function getExceptionThresholds(context: AgencyContext): Promise<ExceptionThresholds> {
  return context.database.selectFrom('agencies').select(THRESHOLD_NAMES).executeTakeFirstOrThrow();
}

export async function saveExceptionThresholds(
  context: AgencyContext,
  changes: Partial<ExceptionThresholds>,
): Promise<ExceptionThresholds> {
  const oldThresholds = await getExceptionThresholds(context);
  const thresholds = { ...oldThresholds, ...changes };
  await context.database
    .updateTable('agencies')
    .set(thresholds)
    .where('id', '=', context.agency.id)
    .execute();

  for (const setting of THRESHOLD_NAMES) {
    if (thresholds[setting] === oldThresholds[setting]) continue;
    recordAuditEvent(context, {
      action: 'update',
      entity: 'agency',
      entityId: context.agency.id,
      details: { setting, oldValue: oldThresholds[setting], newValue: thresholds[setting] },
    });
  }
  publishChange(context, 'agency');
  return thresholds;
}
