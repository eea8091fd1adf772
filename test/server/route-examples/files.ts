import { getFileId } from '@hearthline/contracts/files/routes';
import { PNG_BYTES, uploadTestFile } from '../../factories/files';
import { createFileForm } from '../../support/api-client';

export const examples = {
  'POST /files': () => ({ formData: createFileForm(PNG_BYTES, 'photo.png') }),
  'GET /files/:id': async ({ ownerClient }) => ({
    params: { id: getFileId((await uploadTestFile(ownerClient)).body.url) },
  }),
};
