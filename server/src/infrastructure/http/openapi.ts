import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';

/** Must be called before the routes are registered. */
export async function registerOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Hearthline API', version: '1.0.0' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform(document) {
      // A handler reads a multipart body as a stream, so its schema is in the document only.
      const multipartFields = document.route.config?.definition?.multipartFields;
      if (!multipartFields) return jsonSchemaTransform(document);
      const body = multipartFields.extend({ file: z.file() });
      const schema = { ...document.schema, consumes: ['multipart/form-data'], body };
      return jsonSchemaTransform({ ...document, schema });
    },
  });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
}
