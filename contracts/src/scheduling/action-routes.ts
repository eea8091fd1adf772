import { z } from 'zod';
import { createPageSchema, idParamsSchema, pageQuerySchema } from '../fields';
import { defineRoute } from '../routes';
import {
  assignBodySchema,
  cancelBodySchema,
  candidateQuerySchema,
  candidateSchema,
  clockTimesBodySchema,
  createShiftBodySchema,
  queueViewSchema,
  reasonBodySchema,
  setAmountBodySchema,
  shiftIdsBodySchema,
} from './action-schemas';
import { shiftDetailSchema, shiftSchema } from './schemas';

const SHIFT_WRITE = { method: 'POST', permission: 'shifts.manage', resources: ['shifts'] } as const;
const SINGLE_SHIFT_WRITE = { ...SHIFT_WRITE, params: idParamsSchema, response: shiftDetailSchema };
const shiftCountSchema = z.object({ shiftCount: z.number() });

export const shiftActionRoutes = {
  createShift: defineRoute({
    ...SHIFT_WRITE,
    path: '/shifts',
    summary: 'Add a shift, once or weekly, and return the first',
    body: createShiftBodySchema,
    response: shiftDetailSchema.extend(shiftCountSchema.shape),
  }),
  listCandidates: defineRoute({
    method: 'GET',
    path: '/shifts/:id/candidates',
    summary: 'List the employees who are free for a shift, best first',
    permission: 'shifts.manage',
    resources: ['shifts', 'availability', 'credentials', 'directory'],
    params: idParamsSchema,
    query: candidateQuerySchema,
    response: createPageSchema(candidateSchema),
  }),
  assignShift: defineRoute({
    ...SINGLE_SHIFT_WRITE,
    path: '/shifts/:id/assign',
    summary: 'Assign an employee to an open shift',
    body: assignBodySchema,
  }),
  unassignShift: defineRoute({
    ...SINGLE_SHIFT_WRITE,
    path: '/shifts/:id/unassign',
    summary: 'Remove the employee from a shift without a clock-in',
  }),
  cancelShift: defineRoute({
    ...SINGLE_SHIFT_WRITE,
    path: '/shifts/:id/cancel',
    summary: 'Cancel a shift without a clock-in',
    body: cancelBodySchema,
  }),
  restoreShift: defineRoute({
    ...SINGLE_SHIFT_WRITE,
    path: '/shifts/:id/restore',
    summary: 'Restore a cancelled shift as an open shift',
  }),
  correctClockTimes: defineRoute({
    ...SINGLE_SHIFT_WRITE,
    path: '/shifts/:id/clock-times',
    summary: "Correct a shift's clock-in and clock-out",
    body: clockTimesBodySchema,
  }),
  setShiftAmount: defineRoute({
    ...SINGLE_SHIFT_WRITE,
    path: '/shifts/:id/amount',
    summary: "Set or adjust a shift's amount",
    permission: 'revenue.read',
    body: setAmountBodySchema,
  }),
  reopenShift: defineRoute({
    ...SINGLE_SHIFT_WRITE,
    path: '/shifts/:id/reopen',
    summary: 'Return a processed shift to completed',
    permission: 'revenue.read',
    body: reasonBodySchema,
  }),
  completeShifts: defineRoute({
    ...SHIFT_WRITE,
    path: '/shifts/complete',
    summary: 'Fill in the missing clock times of past shifts from their schedule',
    body: shiftIdsBodySchema,
    response: shiftCountSchema,
  }),
  processReadyShifts: defineRoute({
    ...SHIFT_WRITE,
    path: '/shifts/process',
    summary: 'Process every completed shift that has no open exception',
    response: shiftCountSchema,
  }),
  listQueuedShifts: defineRoute({
    method: 'GET',
    path: '/shift-queue',
    summary: 'List the shifts that wait for an admin, oldest first',
    permission: 'shifts.manage',
    resources: ['shifts', 'directory'],
    query: pageQuerySchema.extend({ view: queueViewSchema.default('exceptions') }),
    response: createPageSchema(shiftSchema),
  }),
  getQueueCounts: defineRoute({
    method: 'GET',
    path: '/shift-queue/counts',
    summary: 'Count the shifts in each view of the queue',
    permission: 'shifts.manage',
    resources: ['shifts'],
    response: z.record(queueViewSchema, z.number()),
  }),
};
