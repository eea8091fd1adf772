import { z } from 'zod';

/**
 * Checks a response against its schema and drops undeclared fields. The type provider's serializer
 * does the same through `encode`, which bypasses zod's compiled parser.
 */
export function compileSerializer({ schema }: { schema: z.ZodType }): (data: unknown) => string {
  const compiledSchema = z.compile(schema);
  return (data) => JSON.stringify(compiledSchema.parse(data));
}
