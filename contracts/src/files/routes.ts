import { z } from 'zod';
import { binaryResponseSchema, idParamsSchema } from '../fields';
import { defineRoute } from '../routes';
import { storedFileSchema } from './schemas';

const FILE_URL_PREFIX = '/files/';

export function buildFileUrl(fileId: string): string {
  return FILE_URL_PREFIX + fileId;
}

export function getFileId(fileUrl: string): string {
  return fileUrl.slice(FILE_URL_PREFIX.length);
}

export const fileRoutes = {
  uploadFile: defineRoute({
    method: 'POST',
    path: '/files',
    summary: 'Upload a JPEG, PNG, HEIC or PDF file of up to 20 MB, to attach to a record',
    permission: 'account.use',
    resources: [],
    multipartFields: z.object({}),
    response: storedFileSchema,
  }),
  downloadFile: defineRoute({
    method: 'GET',
    path: '/files/:id',
    summary: 'Download a file, if the caller may see the record that it is attached to',
    permission: 'account.use',
    resources: [],
    params: idParamsSchema,
    response: binaryResponseSchema,
  }),
};
