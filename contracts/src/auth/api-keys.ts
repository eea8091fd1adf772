import { z } from 'zod';
import {
  createPageSchema,
  createRequiredTextSchema,
  emptyResponseSchema,
  idParamsSchema,
} from '../fields';
import { defineRoute } from '../routes';

export const newApiKeySchema = z.object({
  name: createRequiredTextSchema(60, 'Name the system that will use this key'),
});

const apiKeySchema = z.object({
  id: z.string(),
  name: z.string(),
  keySuffix: z.string().describe("The key's last characters, which tell keys apart"),
  createdAt: z.string(),
  lastUsedAt: z.string().nullable(),
});
export type ApiKey = z.infer<typeof apiKeySchema>;

const createdApiKeySchema = apiKeySchema.extend({
  key: z.string().describe('The bearer token. No other response contains it'),
});
export type CreatedApiKey = z.infer<typeof createdApiKeySchema>;

export const apiKeyRoutes = {
  listApiKeys: defineRoute({
    method: 'GET',
    path: '/api-keys',
    summary: 'List all API keys that are not revoked, oldest first',
    permission: 'agency.manage',
    resources: ['apiKeys'],
    response: createPageSchema(apiKeySchema),
  }),
  createApiKey: defineRoute({
    method: 'POST',
    path: '/api-keys',
    summary: 'Create an API key for the sync routes',
    permission: 'agency.manage',
    resources: ['apiKeys'],
    body: newApiKeySchema,
    response: createdApiKeySchema,
  }),
  revokeApiKey: defineRoute({
    method: 'DELETE',
    path: '/api-keys/:id',
    summary: 'Revoke an API key',
    permission: 'agency.manage',
    resources: ['apiKeys'],
    params: idParamsSchema,
    response: emptyResponseSchema,
  }),
};
