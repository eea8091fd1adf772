import {
  DEFAULT_VITAL_THRESHOLDS,
  type ThresholdSettings,
  type VitalThresholds,
} from '@hearthline/contracts/clinical/vitals';
import type { AgencyContext } from '../../infrastructure/context';
import { getChangedFields } from '../../infrastructure/imports/plans';
import { publishChange } from '../../infrastructure/realtime/changes';
import { recordAuditEvent } from '../audit/service';
import { requirePerson } from './people';

export async function getThresholdSettings({
  database,
  cipher,
}: AgencyContext): Promise<ThresholdSettings> {
  const rows = await database
    .selectFrom('vitalThresholds')
    .leftJoin('clients', 'clients.id', 'vitalThresholds.clientId')
    .select(['clientId', 'limits', 'clients.name'])
    .execute();
  const agencyRow = rows.find(({ clientId }) => clientId === null);
  const clients = rows.flatMap(({ clientId, name, limits }) =>
    clientId && name
      ? {
          clientId,
          clientName: cipher.decryptText(name),
          overrides: cipher.decryptJson<Partial<VitalThresholds>>(limits),
        }
      : [],
  );
  return {
    agency: agencyRow ? cipher.decryptJson(agencyRow.limits) : DEFAULT_VITAL_THRESHOLDS,
    clients: clients
      .filter(({ overrides }) => Object.keys(overrides).length > 0)
      .sort((a, b) => a.clientName.localeCompare(b.clientName)),
  };
}

async function saveLimits(
  context: AgencyContext,
  clientId: string | null,
  values: Partial<VitalThresholds>,
): Promise<ThresholdSettings> {
  const limits = context.cipher.encryptJson(values);
  await context.database
    .insertInto('vitalThresholds')
    .values({ clientId, limits })
    .onConflict((conflict) => conflict.columns(['agencyId', 'clientId']).doUpdateSet({ limits }))
    .execute();
  // A client's limits describe the client, so only the agency's go into the audit details.
  recordAuditEvent(context, {
    action: 'update',
    entity: 'vital_threshold',
    details: clientId ? { clientId } : values,
  });
  publishChange(context, 'clinicalSettings');
  return getThresholdSettings(context);
}

export function setAgencyThresholds(
  context: AgencyContext,
  thresholds: VitalThresholds,
): Promise<ThresholdSettings> {
  return saveLimits(context, null, thresholds);
}

export async function setClientThresholds(
  context: AgencyContext,
  clientId: string,
  thresholds: VitalThresholds,
): Promise<ThresholdSettings> {
  await requirePerson(context, 'clients', clientId);
  const { agency } = await getThresholdSettings(context);
  return saveLimits(context, clientId, getChangedFields<VitalThresholds>(agency, thresholds));
}
