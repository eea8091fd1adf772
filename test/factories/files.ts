import { createFileForm } from '../support/api-client';

/** A valid image of one pixel. */
export const PNG_BYTES = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);

/** Returns the response of `POST /files`. */
export function uploadTestFile(client, contents = PNG_BYTES, fileName = 'photo.png') {
  return client.post('/files', createFileForm(contents, fileName));
}
