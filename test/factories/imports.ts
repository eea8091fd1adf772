import { readFileSync } from 'node:fs';
import { createFileForm } from '../support/api-client';

export function readSampleFile(fileName) {
  return readFileSync(new URL(`../../dev/sample-files/${fileName}`, import.meta.url));
}

/** `contents` is bytes, text, or an array of lines. `kind` may end in `/preview`. */
export function uploadImport(client, kind, contents, fields = {}) {
  const file = Array.isArray(contents) ? contents.join('\n') : contents;
  return client.post(`/imports/${kind}`, createFileForm(file, 'upload.csv', fields));
}

export async function importSampleDirectory(client) {
  await uploadImport(client, 'employees', readSampleFile('caregivers-windows-1252.csv'));
  await uploadImport(client, 'clients', readSampleFile('clients.csv'));
}
