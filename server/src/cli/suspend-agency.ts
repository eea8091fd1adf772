import { Command } from 'commander';
import { z } from 'zod';
import { runAgencyTransaction } from '../infrastructure/database/transactions';
import type { Dependencies } from '../infrastructure/dependencies';
import { setAgencySuspended } from '../modules/agencies/service';
import { createCommandAction } from './command-action';
import { agencyIdSchema, getOperatorScope } from './operator-scope';

const optionsSchema = z.object({ agencyId: agencyIdSchema });

async function changeSuspension(
  dependencies: Dependencies,
  agencyId: string,
  { suspended }: { suspended: boolean },
): Promise<string> {
  const scope = await getOperatorScope(dependencies, agencyId);
  await runAgencyTransaction(scope, (context) => setAgencySuspended(context, suspended));
  return `${suspended ? 'Suspended' : 'Resumed'} ${scope.agency.name}`;
}

export const suspendAgencyCommand = new Command('suspend-agency')
  .description("Refuse an agency's users and API keys and stop its jobs; its data stays")
  .requiredOption('--agency-id <id>', 'id from list-agencies')
  .action(
    createCommandAction(optionsSchema, (dependencies, { agencyId }) =>
      changeSuspension(dependencies, agencyId, { suspended: true }),
    ),
  );

export const resumeAgencyCommand = new Command('resume-agency')
  .description("Restore a suspended agency's access")
  .requiredOption('--agency-id <id>', 'id from list-agencies')
  .action(
    createCommandAction(optionsSchema, (dependencies, { agencyId }) =>
      changeSuspension(dependencies, agencyId, { suspended: false }),
    ),
  );
