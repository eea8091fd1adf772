import { z } from 'zod';
import { FILE_MIME_TYPES } from './file-types';

/** The `url` that `POST /files` returned. A form holds an empty string during the upload. */
export const fileUrlSchema = z
  .string()
  .min(1, { error: 'Wait for the upload to finish, or remove the file', abort: true })
  .regex(/^\/files\/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/, 'Use a url from POST /files');

export const storedFileSchema = z.object({
  url: z.string().describe('A path on this server; a GET needs the bearer token'),
  mimeType: z.enum(FILE_MIME_TYPES),
  name: z.string(),
  size: z.number().describe('In bytes'),
});
export type StoredFile = z.infer<typeof storedFileSchema>;
