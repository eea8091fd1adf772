import type { AcknowledgeAlertBody, ClinicalAlert } from '@hearthline/contracts/clinical/schemas';
import type { UserContext } from '../../../infrastructure/context';
import { ConflictError } from '../../../infrastructure/errors';
import { publishChange } from '../../../infrastructure/realtime/changes';
import { recordAuditEvent } from '../../audit/service';
import { getAlert } from './alert-queries';
import { lockAgencyAlerts } from './record-findings';

export async function acknowledgeAlert(
  context: UserContext,
  alertId: string,
  { actionTaken, falseAlarm }: AcknowledgeAlertBody,
): Promise<ClinicalAlert> {
  await lockAgencyAlerts(context);
  const alert = await getAlert(context, alertId);
  const isRepeatedRequest =
    alert.acknowledgedBy === context.user.id &&
    (alert.actionTaken ?? '') === actionTaken &&
    alert.falseAlarm === falseAlarm;
  if (isRepeatedRequest) return alert;
  if (alert.acknowledgedBy) {
    throw new ConflictError(
      'already_acknowledged',
      `${alert.acknowledgedByName} has already acknowledged this alert`,
    );
  }

  await context.database
    .updateTable('clinicalAlerts')
    .set({
      closedAt: context.now,
      acknowledgedBy: context.user.id,
      actionTaken: context.cipher.encryptText(actionTaken || null),
      falseAlarm,
    })
    .where('id', '=', alertId)
    .execute();
  recordAuditEvent(context, {
    action: 'acknowledge',
    entity: 'clinical_alert',
    entityId: alertId,
    details: { clientId: alert.clientId, falseAlarm },
  });
  publishChange(context, 'clinicalAlerts');
  return getAlert(context, alertId);
}
