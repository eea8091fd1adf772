import { buffer as readAllBytes } from 'node:stream/consumers';
import type { DateRange } from '@hearthline/contracts/calendar';
import type { Obligation } from '@hearthline/contracts/compliance/obligation-schemas';
import { getFileId } from '@hearthline/contracts/files/routes';
import type { UserScope } from '../../../infrastructure/context';
import { runAgencyTransaction } from '../../../infrastructure/database/transactions';
import {
  getStoragePath,
  readDecryptedChunks,
} from '../../../infrastructure/storage/encrypted-files';
import { recordAuditEvent } from '../../audit/service';
import { loadBinderData } from './binder-data';
import { renderBinderTask } from './binder-document';
import type { Exhibit } from './exhibits';

/** The phone holds the whole binder in memory. A file past this total is named but not included. */
const MAX_EXHIBIT_BYTES = 40 * 1024 * 1024;

async function loadExhibits(scope: UserScope, obligations: Obligation[]): Promise<Exhibit[]> {
  const exhibits: Exhibit[] = [];
  let byteCount = 0;
  for (const obligation of obligations) {
    const file = obligation.evidenceFile;
    if (!file || byteCount + file.size > MAX_EXHIBIT_BYTES) continue;
    byteCount += file.size;
    const path = getStoragePath(scope, getFileId(file.url));
    const bytes = await readAllBytes(readDecryptedChunks(scope.dependencies.cipher, path));
    exhibits.push({ label: `Exhibit ${exhibits.length + 1}`, obligation, file, bytes });
  }
  return exhibits;
}

export async function exportSurveyBinder(scope: UserScope, range: DateRange): Promise<Uint8Array> {
  const data = await runAgencyTransaction(scope, async (context) => {
    recordAuditEvent(context, {
      action: 'export',
      entity: 'survey_binder',
      details: { ...range },
    });
    return loadBinderData(context, range);
  });
  const exhibits = await loadExhibits(scope, data.obligations);
  return scope.dependencies.workerPool.runTask(scope.agency.id, renderBinderTask, {
    data,
    exhibits,
  });
}
