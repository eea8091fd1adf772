import { Command } from 'commander';
import { sql } from 'kysely';
import { z } from 'zod';
import { runSystemTransaction } from '../infrastructure/database/transactions';
import type { Dependencies } from '../infrastructure/dependencies';
import { createCommandAction } from './command-action';

const HEADERS = ['ID', 'NAME', 'STATE', 'TIME ZONE', 'STATUS', 'USERS', 'OWNERS'];

function formatTable(rows: string[][]): string {
  const widths = HEADERS.map((_header, index) =>
    Math.max(...rows.map((row) => row[index]?.length ?? 0)),
  );
  const formatRow = (row: string[]): string =>
    row.map((cell, index) => cell.padEnd(widths[index] ?? 0)).join('  ');
  return rows.map((row) => formatRow(row).trimEnd()).join('\n');
}

async function describeAgencies(dependencies: Dependencies): Promise<string> {
  const agencies = await runSystemTransaction(dependencies, (database) =>
    database
      .selectFrom('agencies')
      .leftJoin('users', (join) =>
        join.onRef('users.agencyId', '=', 'agencies.id').on('users.active', '=', true),
      )
      .select(['agencies.id', 'name', 'state', 'timezone', 'suspended'])
      .select([
        sql<number>`count(users.id)`.as('userCount'),
        sql<string | null>`string_agg(email, ',' order by email) filter (where role = 'owner')`.as(
          'ownerEmails',
        ),
      ])
      .groupBy('agencies.id')
      .orderBy('name')
      .execute(),
  );
  const rows = agencies.map((agency) => [
    agency.id,
    agency.name,
    agency.state,
    agency.timezone,
    agency.suspended ? 'suspended' : 'active',
    String(agency.userCount),
    agency.ownerEmails ?? '',
  ]);
  return formatTable([HEADERS, ...rows]);
}

export const listAgenciesCommand = new Command('list-agencies')
  .description('List every agency with its id, status and owners')
  .action(createCommandAction(z.object({}), describeAgencies));
