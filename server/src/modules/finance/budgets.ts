import { randomUUID } from 'node:crypto';
import { sumBy } from '@hearthline/contracts/collections';
import { formatMonthList } from '@hearthline/contracts/finance/labels';
import { addMonths, listMonths } from '@hearthline/contracts/finance/months';
import type {
  BudgetResult,
  CopyBudgetBody,
  SetBudgetBody,
} from '@hearthline/contracts/finance/pnl-schemas';
import { applyPercentChange } from '@hearthline/contracts/finance/rules';
import type { AgencyContext } from '../../infrastructure/context';
import { ConflictError } from '../../infrastructure/errors';
import { recordAuditEvent } from '../audit/service';
import { inferCategoryKind } from './category-kinds';
import {
  getCategoryKey,
  listCategories,
  listStoredLines,
  lockPnl,
  saveCategories,
  saveLineChanges,
} from './pnl-storage';

export async function setBudget(
  context: AgencyContext,
  body: SetBudgetBody,
): Promise<BudgetResult> {
  await lockPnl(context);
  const categoryKey = getCategoryKey(body.category);
  const categories = await listCategories(context);
  const totalCents = sumBy(body.months, (line) => line.budgetCents);
  const category = categories.find(({ name }) => getCategoryKey(name) === categoryKey) ?? {
    id: randomUUID(),
    name: body.category,
    kind: inferCategoryKind(body.category, totalCents),
    sectionKind: null,
  };
  const kind = body.kind ?? category.kind;
  const months = [...new Set(body.months.map((line) => line.month))];

  await saveCategories(context, [{ ...category, kind }]);
  await saveLineChanges(
    context,
    body.months.map((line) => ({ ...line, categoryId: category.id })),
  );
  recordAuditEvent(context, {
    action: 'update',
    entity: 'budget',
    entityId: category.id,
    details: { months: formatMonthList(months), kind },
  });
  return { months, lineCount: months.length };
}

/** A category without an actual in the source month keeps its budget. */
export async function copyBudgetFromActuals(
  context: AgencyContext,
  body: CopyBudgetBody,
): Promise<BudgetResult> {
  await lockPnl(context);
  const getSourceMonth = (month: string): string => body.sourceMonth ?? addMonths(month, -12);
  const targetMonths = listMonths(body);
  const sourceMonths = targetMonths.map(getSourceMonth);
  const sourceLines = await listStoredLines(context, sourceMonths);
  const changes = targetMonths.flatMap((month) =>
    sourceLines.flatMap(({ month: lineMonth, categoryId, actualCents }) =>
      lineMonth === getSourceMonth(month) && actualCents !== null
        ? { month, categoryId, budgetCents: applyPercentChange(actualCents, body.changePercent) }
        : [],
    ),
  );
  if (changes.length === 0) {
    throw new ConflictError(
      'no_actuals',
      `There are no actuals for ${formatMonthList(sourceMonths)}`,
      'sourceMonth',
    );
  }

  await saveLineChanges(context, changes);
  recordAuditEvent(context, {
    action: 'update',
    entity: 'budget',
    details: { ...body, lineCount: changes.length },
  });
  return { months: [...new Set(changes.map((change) => change.month))], lineCount: changes.length };
}
