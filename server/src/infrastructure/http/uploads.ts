import type { FastifyRequest } from 'fastify';
import type { z } from 'zod';
import { IncompleteUploadError, ValidationError } from '../errors';

interface Upload<Fields> {
  bytes: Buffer;
  fileName: string;
  fields: Fields;
}

/** Reads a multipart request into memory. Its parts may come in any order. */
export async function readUpload<Fields>(
  request: FastifyRequest,
  fieldsSchema: z.ZodType<Fields>,
): Promise<Upload<Fields>> {
  if (!request.isMultipart())
    throw new ValidationError('Send the file as multipart/form-data', 'file');

  let file: Omit<Upload<Fields>, 'fields'> | undefined;
  const rawFields = new Map<string, unknown>();
  try {
    for await (const part of request.parts()) {
      if (part.type === 'file') file = { bytes: await part.toBuffer(), fileName: part.filename };
      else rawFields.set(part.fieldname, part.value);
    }
  } catch (error) {
    const isLimitError = error instanceof Error && 'statusCode' in error;
    throw isLimitError ? error : new IncompleteUploadError();
  }
  if (!file) throw new ValidationError('The request has no file part', 'file');

  const result = fieldsSchema.safeParse(Object.fromEntries(rawFields));
  if (result.success) return { ...file, fields: result.data };
  const field = result.error.issues[0]?.path.join('.');
  throw new ValidationError(`${field}: ${result.error.issues[0]?.message}`, field);
}
