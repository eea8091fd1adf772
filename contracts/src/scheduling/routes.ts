import { z } from 'zod';
import { createPageSchema, dateSchema, idParamsSchema, pageQuerySchema } from '../fields';
import { defineRoute } from '../routes';
import {
  daySummarySchema,
  resolveExceptionBodySchema,
  shiftDetailSchema,
  shiftExceptionSchema,
  shiftListQuerySchema,
  shiftSchema,
  upcomingShiftQuerySchema,
} from './schemas';

export const schedulingRoutes = {
  listShifts: defineRoute({
    method: 'GET',
    path: '/shifts',
    summary: 'List the shifts that start on a date, by start time',
    permission: 'shifts.manage',
    resources: ['shifts', 'directory'],
    query: shiftListQuerySchema,
    response: createPageSchema(shiftSchema),
  }),
  listUpcomingShifts: defineRoute({
    method: 'GET',
    path: '/upcoming-shifts',
    summary: 'List the shifts that have not ended and are not cancelled, by start time',
    permission: 'shifts.manage',
    resources: ['shifts', 'directory'],
    query: upcomingShiftQuerySchema,
    response: createPageSchema(shiftSchema),
  }),
  listOpenShifts: defineRoute({
    method: 'GET',
    path: '/open-shifts',
    summary: 'List the open shifts of the 28 days from today, by start time',
    permission: 'shifts.manage',
    resources: ['shifts', 'directory'],
    query: pageQuerySchema,
    response: createPageSchema(shiftSchema),
  }),
  getShiftWeek: defineRoute({
    method: 'GET',
    path: '/shift-week',
    summary: 'Get the counts and fill rate of each day in the week that contains a date',
    permission: 'shifts.manage',
    resources: ['shifts'],
    query: z.object({ date: dateSchema.optional() }),
    response: z.object({ days: z.array(daySummarySchema) }),
  }),
  getShift: defineRoute({
    method: 'GET',
    path: '/shifts/:id',
    summary: 'Get a shift with its clock times and exceptions',
    permission: 'shifts.manage',
    resources: ['shifts', 'directory'],
    params: idParamsSchema,
    response: shiftDetailSchema,
  }),
  processShift: defineRoute({
    method: 'POST',
    path: '/shifts/:id/process',
    summary: 'Mark a completed shift without open exceptions as processed',
    permission: 'shifts.manage',
    resources: ['shifts'],
    params: idParamsSchema,
    response: shiftDetailSchema,
  }),
  resolveException: defineRoute({
    method: 'POST',
    path: '/exceptions/:id/resolve',
    summary: 'Resolve a shift exception with a note',
    permission: 'shifts.manage',
    resources: ['shifts'],
    params: idParamsSchema,
    body: resolveExceptionBodySchema,
    response: shiftExceptionSchema,
  }),
};
