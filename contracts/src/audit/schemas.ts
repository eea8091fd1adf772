import { z } from 'zod';
import { getInstantDate } from '../calendar';
import { dateSchema, idSchema, instantSchema, pageQuerySchema } from '../fields';
import { AUDIT_ACTIONS, AUDIT_ENTITIES } from './vocabulary';

export const auditEventSchema = z.object({
  id: z.number(),
  agencyId: z.string(),
  at: z.string(),
  actorType: z.enum(['user', 'api_key', 'job', 'operator']),
  userId: z.string().nullable(),
  actorName: z.string().nullable().describe('The name of the user, the API key or the job'),
  action: z.enum(AUDIT_ACTIONS),
  entity: z.enum(AUDIT_ENTITIES),
  entityId: z.string().nullable(),
  recordName: z.string().nullable().describe('Null where the caller may not see the record'),
  details: z.record(z.string(), z.unknown()),
  detailNames: z.record(z.string(), z.string()).describe('The names of the ids in `details`'),
  reason: z.string().nullable(),
});
export type AuditEvent = z.infer<typeof auditEventSchema>;

const boundSchema = z.union([dateSchema, instantSchema], 'Enter a date, or a time with its offset');

export function isDateBound(bound: string): boolean {
  return !bound.includes('T');
}

function isOrdered({ from, to }: { from?: string; to?: string }): boolean {
  if (!from || !to) return true;
  if (isDateBound(from) || isDateBound(to)) return getInstantDate(from) <= getInstantDate(to);
  return Date.parse(from) <= Date.parse(to);
}

export const auditFilterSchema = z
  .object({
    userId: idSchema.optional(),
    action: z.enum(AUDIT_ACTIONS).optional(),
    entity: z.enum(AUDIT_ENTITIES).optional(),
    from: boundSchema.optional().describe("The first instant, or date in the agency's time zone"),
    to: boundSchema.optional().describe('The last instant or date, inclusive'),
  })
  .refine(isOrdered, {
    path: ['to'],
    error: 'Choose a date on or after the start date',
  });
export type AuditFilter = z.infer<typeof auditFilterSchema>;

export const auditListQuerySchema = auditFilterSchema.safeExtend(pageQuerySchema.shape);
export type AuditListQuery = z.output<typeof auditListQuerySchema>;
