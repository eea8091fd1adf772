import { z } from 'zod';
import { createRequiredTextSchema, jsonFieldSchema } from '../fields';
import { MAX_AMOUNT_CENTS } from '../money';
import { importOptionsSchema, importResultSchema } from '../sync/schemas';
import { addMonths } from './months';

const MAX_BUDGET_MONTH_COUNT = 12;

export const categoryNameSchema = createRequiredTextSchema(300, 'Enter a category');

export const categoryKindSchema = z.enum(['income', 'expense']);
export type CategoryKind = z.infer<typeof categoryKindSchema>;

const monthSchema = z
  .string()
  .regex(/^(19|20|21)\d{2}-(0[1-9]|1[0-2])$/, 'Use a month like 2026-10');

export const pnlQuerySchema = z.object({
  from: monthSchema.optional().describe('Defaults to `to`'),
  to: monthSchema.optional().describe('Defaults to the latest month with actuals'),
});
export type PnlQuery = z.infer<typeof pnlQuerySchema>;

const varianceSchema = z.object({
  actualCents: z.number(),
  budgetCents: z.number(),
  varianceCents: z.number(),
  variancePercent: z.number().nullable().describe('Null for a budget of 0'),
});
export type Variance = z.infer<typeof varianceSchema>;

const categoryVarianceSchema = varianceSchema.extend({
  category: z.string(),
  kind: categoryKindSchema,
});
export type CategoryVariance = z.infer<typeof categoryVarianceSchema>;

const pnlLineSchema = categoryVarianceSchema.extend({ month: z.string() });
export type PnlLine = z.infer<typeof pnlLineSchema>;

export const pnlSchema = z.object({
  from: z.string(),
  to: z.string(),
  lines: z.array(pnlLineSchema),
  netIncomeCents: z.number(),
  categories: z
    .array(categoryVarianceSchema)
    .describe('Summed over the months with actuals, largest variance first'),
  totals: z.object({ income: varianceSchema, expense: varianceSchema, netIncome: varianceSchema }),
  monthsWithoutActuals: z.array(z.string()).describe('In the range, and left out of its totals'),
  importedMonths: z.array(z.string()).describe('Every month with actuals, in the range or not'),
});
export type Pnl = z.infer<typeof pnlSchema>;

export const signedCentsSchema = z
  .int()
  .refine((cents) => Math.abs(cents) <= MAX_AMOUNT_CENTS, 'Use $10 million or less');

export const setBudgetBodySchema = z.object({
  category: categoryNameSchema,
  kind: categoryKindSchema.optional().describe('Changes the kind of the category in every month'),
  months: z
    .array(z.object({ month: monthSchema, budgetCents: signedCentsSchema }))
    .min(1)
    .max(MAX_BUDGET_MONTH_COUNT),
});
export type SetBudgetBody = z.infer<typeof setBudgetBodySchema>;

const PERCENT_MESSAGE = 'Enter a percentage from -100 to 500';
export const changePercentSchema = z
  .number(PERCENT_MESSAGE)
  .min(-100, PERCENT_MESSAGE)
  .max(500, PERCENT_MESSAGE);

export const copyBudgetBodySchema = z
  .object({
    from: monthSchema,
    to: monthSchema,
    sourceMonth: monthSchema.optional().describe('Defaults to the same month a year earlier'),
    changePercent: changePercentSchema,
  })
  .refine(({ from, to }) => from <= to && to < addMonths(from, MAX_BUDGET_MONTH_COUNT), {
    error: `from through to must span 1 to ${MAX_BUDGET_MONTH_COUNT} months`,
    path: ['to'],
  });
export type CopyBudgetBody = z.infer<typeof copyBudgetBodySchema>;

export const budgetResultSchema = z.object({ months: z.array(z.string()), lineCount: z.number() });
export type BudgetResult = z.infer<typeof budgetResultSchema>;

export const STATEMENT_KINDS = ['pnl', 'budget'] as const;
export type StatementKind = (typeof STATEMENT_KINDS)[number];

export const statementOptionsSchema = z.object({
  columnMapping: importOptionsSchema.shape.columnMapping,
  categoryKinds: jsonFieldSchema
    .pipe(z.record(z.string(), categoryKindSchema, 'Must be a JSON object'))
    .optional()
    .describe('JSON object: category name to "income" or "expense"'),
  expensesAreNegative: z
    .stringbool()
    .optional()
    .describe('Whether the file writes costs as negative amounts; detected by default'),
  acceptMismatch: z
    .stringbool()
    .optional()
    .describe('Import although net income differs from the report’s own'),
});
export type StatementOptions = z.output<typeof statementOptionsSchema>;

const categoryTotalSchema = z.object({
  category: z.string(),
  kind: categoryKindSchema,
  amountCents: z.number(),
});
export type CategoryTotal = z.infer<typeof categoryTotalSchema>;

export const statementSummarySchema = importResultSchema
  .pick({ validRowCount: true, errorCount: true, errors: true, notices: true })
  .extend({
    months: z.array(z.string()),
    categories: z.array(categoryTotalSchema),
    incomeCents: z.number(),
    expenseCents: z.number(),
    netIncomeCents: z.number(),
    netIncomeCheck: z.enum(['matches', 'differs', 'unavailable']),
    expensesAreNegative: z.boolean().nullable().describe('Null unless most expenses are negative'),
  });
export type StatementSummary = z.infer<typeof statementSummarySchema>;
