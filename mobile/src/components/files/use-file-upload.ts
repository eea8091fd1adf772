import { errorResponseSchema } from '@hearthline/contracts/fields';
import { fileRoutes } from '@hearthline/contracts/files/routes';
import { storedFileSchema, type StoredFile } from '@hearthline/contracts/files/schemas';
import { useCallback } from 'react';
import { useEnvironment } from '../../context/environment';
import { useSession } from '../../context/session';
import type { UploadOptions } from '../../device/file-uploader';
import { ApiError, ConnectionError } from '../../services/api-client';
import type { LocalFile } from './local-file';

type FileContents = Pick<LocalFile, 'name' | 'bytes'>;

/** Rejects with `ApiError` or `ConnectionError`, as the API client does. */
export type UploadFile = (file: FileContents, options?: UploadOptions) => Promise<StoredFile>;

/** React Native's `FormData` can send a file only from disk, so the body is encoded here. */
function encodeMultipartBody(
  { name, bytes }: FileContents,
  boundary: string,
): Uint8Array<ArrayBuffer> {
  const fileName = name.replace(/["\\/\r\n]/g, '_');
  const header = new TextEncoder().encode(
    `--${boundary}\r\nContent-Disposition: form-data; name="file"; filename="${fileName}"\r\n\r\n`,
  );
  const footer = new TextEncoder().encode(`\r\n--${boundary}--\r\n`);
  const body = new Uint8Array(header.length + bytes.length + footer.length);
  body.set(header);
  body.set(bytes, header.length);
  body.set(footer, header.length + bytes.length);
  return body;
}

/** The returned function changes only with the session. */
export function useFileUpload(): UploadFile {
  const { adapters, apiUrl } = useEnvironment();
  const { session, expireSession } = useSession();
  const token = session?.token;

  return useCallback(
    async (file, options) => {
      const boundary = `hearthline-${Math.random().toString(36).slice(2)}`;
      const response = await adapters.fileUploader
        .postBytes({
          ...options,
          url: apiUrl + fileRoutes.uploadFile.path,
          headers: {
            authorization: `Bearer ${token}`,
            'content-type': `multipart/form-data; boundary=${boundary}`,
          },
          body: encodeMultipartBody(file, boundary),
        })
        .catch(() => {
          throw new ConnectionError();
        });

      const { data: storedFile } = storedFileSchema.safeParse(response.body);
      if (storedFile) return storedFile;
      const { data: errorResponse } = errorResponseSchema.safeParse(response.body);
      if (!errorResponse) throw new ConnectionError();
      if (errorResponse.code === 'unauthenticated') expireSession();
      throw new ApiError(response.status, errorResponse);
    },
    [adapters, apiUrl, token, expireSession],
  );
}
