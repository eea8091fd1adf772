import { z } from 'zod';
import { sumBy } from '../collections';
import { createPageSchema, idParamsSchema, pageQuerySchema, searchSchema } from '../fields';
import { formatDuration } from '../format';
import { defineRoute } from '../routes';
import { formatMinuteRange, WEEKDAY_NAMES } from './labels';

export const MINUTES_PER_DAY = 1440;
export const MAX_BLOCK_COUNT = 84;

const WEEKDAY_MESSAGE = 'The weekday must be 0 (Sunday) to 6 (Saturday)';
const MINUTE_MESSAGE = `A time must be a whole number of minutes from 0 to ${MINUTES_PER_DAY}`;

const weekdaySchema = z.int(WEEKDAY_MESSAGE).min(0, WEEKDAY_MESSAGE).max(6, WEEKDAY_MESSAGE);
const minuteSchema = z
  .int(MINUTE_MESSAGE)
  .min(0, MINUTE_MESSAGE)
  .max(MINUTES_PER_DAY, MINUTE_MESSAGE);

export const availabilityBlockSchema = z
  .object({ weekday: weekdaySchema, startMin: minuteSchema, endMin: minuteSchema })
  .refine((block) => block.endMin > block.startMin, {
    path: ['endMin'],
    error: 'The end must be after the start. Split overnight hours at midnight.',
  });
export type AvailabilityBlock = z.infer<typeof availabilityBlockSchema>;

export function sumBlockMinutes(blocks: AvailabilityBlock[]): number {
  return sumBy(blocks, (block) => block.endMin - block.startMin);
}

export function describeWeeklyHours(blocks: AvailabilityBlock[]): string {
  return blocks.length > 0 ? `${formatDuration(sumBlockMinutes(blocks))} a week` : 'No hours set';
}

/** The reason why `block` cannot join `otherBlocks`, if there is one. */
export function findOverlapError(
  block: AvailabilityBlock,
  otherBlocks: AvailabilityBlock[],
): string | undefined {
  const overlapping = otherBlocks.find(
    (other) =>
      other.weekday === block.weekday &&
      other.startMin < block.endMin &&
      block.startMin < other.endMin,
  );
  return (
    overlapping && `Overlaps ${WEEKDAY_NAMES[block.weekday]} ${formatMinuteRange(overlapping)}`
  );
}

export const availabilityBodySchema = z.object({
  blocks: z
    .array(availabilityBlockSchema)
    .max(MAX_BLOCK_COUNT, { error: `Use at most ${MAX_BLOCK_COUNT} blocks`, abort: true })
    .superRefine((blocks, context) => {
      blocks.forEach((block, index) => {
        const message = findOverlapError(block, blocks.slice(0, index));
        if (message) context.addIssue({ code: 'custom', path: [index, 'startMin'], message });
      });
    }),
});

const employeeAvailabilitySchema = z.object({
  id: z.string().describe("The employee's id"),
  name: z.string(),
  discipline: z.string(),
  blocks: z.array(availabilityBlockSchema),
});
export type EmployeeAvailability = z.infer<typeof employeeAvailabilitySchema>;

const availabilityQuerySchema = pageQuerySchema.extend({
  search: searchSchema.optional(),
  weekday: z.coerce.number<number>().pipe(weekdaySchema).optional(),
});
export type AvailabilityQuery = z.output<typeof availabilityQuerySchema>;

const patternCellSchema = z.object({
  weekday: z.number(),
  hour: z.number(),
  filledHours: z.number().describe('The total over all weeks'),
  unfilledHours: z.number().describe('The total over all weeks'),
});
export type PatternCell = z.infer<typeof patternCellSchema>;

const shiftPatternSchema = z.object({
  fromDate: z.string(),
  toDate: z.string(),
  weekCount: z.number().describe('The weeks from the first one that has a shift'),
  cells: z.array(patternCellSchema).describe('Only the hours that have a shift'),
});
export type ShiftPattern = z.infer<typeof shiftPatternSchema>;

export const availabilityRoutes = {
  listAvailability: defineRoute({
    method: 'GET',
    path: '/availability',
    summary: 'List active employees with their weekly blocks, by name',
    permission: 'shifts.manage',
    resources: ['availability', 'directory'],
    query: availabilityQuerySchema,
    response: createPageSchema(employeeAvailabilitySchema),
  }),
  getAvailability: defineRoute({
    method: 'GET',
    path: '/employees/:id/availability',
    summary: "Get an employee's weekly blocks",
    permission: 'shifts.manage',
    resources: ['availability', 'directory'],
    params: idParamsSchema,
    response: employeeAvailabilitySchema,
  }),
  setAvailability: defineRoute({
    method: 'PUT',
    path: '/employees/:id/availability',
    summary: "Replace an employee's weekly blocks",
    permission: 'shifts.manage',
    resources: ['availability'],
    params: idParamsSchema,
    body: availabilityBodySchema,
    response: employeeAvailabilitySchema,
  }),
  getShiftPattern: defineRoute({
    method: 'GET',
    path: '/shift-pattern',
    summary: 'Get filled and unfilled hours by weekday and hour over the last 8 full weeks',
    permission: 'shifts.manage',
    resources: ['shifts'],
    response: shiftPatternSchema,
  }),
};
