import { z } from 'zod';
import type { AgencyScope } from '../infrastructure/context';
import { runSystemTransaction } from '../infrastructure/database/transactions';
import type { Dependencies } from '../infrastructure/dependencies';
import { NotFoundError } from '../infrastructure/errors';

export const agencyIdSchema = z.uuid('must be an id that list-agencies prints');

export async function getOperatorScope(
  dependencies: Dependencies,
  agencyId: string,
): Promise<AgencyScope> {
  const agency = await runSystemTransaction(dependencies, (database) =>
    database
      .selectFrom('agencies')
      .select(['id', 'name', 'state', 'timezone'])
      .where('id', '=', agencyId)
      .executeTakeFirst(),
  );
  if (!agency) throw new NotFoundError(`Agency ${agencyId}`);
  return { dependencies, agency, actor: { type: 'operator' } };
}
