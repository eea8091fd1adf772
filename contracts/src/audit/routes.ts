import { binaryResponseSchema, createPageSchema } from '../fields';
import { defineRoute } from '../routes';
import { auditEventSchema, auditFilterSchema, auditListQuerySchema } from './schemas';

export const auditRoutes = {
  listAuditEvents: defineRoute({
    method: 'GET',
    path: '/audit-events',
    summary: 'List audit events, newest first',
    permission: 'audit.read',
    resources: ['auditEvents', 'users', 'agency', 'apiKeys'],
    query: auditListQuerySchema,
    response: createPageSchema(auditEventSchema),
  }),
  exportAuditEvents: defineRoute({
    method: 'POST',
    path: '/audit-events/export',
    summary: 'Export the matching audit events as CSV',
    permission: 'audit.read',
    resources: ['auditEvents'],
    body: auditFilterSchema,
    response: binaryResponseSchema,
  }),
};
