// The server's own limit for one request.
const UPLOAD_TIMEOUT_MS = 5 * 60_000;

export interface UploadOptions {
  /** Receives 0 to 1. */
  onProgress?(fraction: number): void;
  signal?: AbortSignal;
}

interface UploadRequest extends UploadOptions {
  url: string;
  headers: Record<string, string>;
  body: Uint8Array<ArrayBuffer>;
}

export interface FileUploader {
  /** Resolves to any HTTP response, with its JSON body, and rejects when there is none. */
  postBytes(request: UploadRequest): Promise<{ status: number; body: unknown }>;
}

/** fetch reports no upload progress, and expo-file-system's upload needs an unencrypted file. */
export const fileUploader: FileUploader = {
  postBytes: ({ url, headers, body, onProgress, signal }) =>
    new Promise((resolve, reject) => {
      const request = new XMLHttpRequest();
      request.open('POST', url);
      request.responseType = 'json';
      request.timeout = UPLOAD_TIMEOUT_MS;
      for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
      request.upload.onprogress = ({ loaded }) => onProgress?.(loaded / body.length);
      request.onload = () => resolve({ status: request.status, body: request.response });
      for (const eventName of ['error', 'timeout', 'abort']) {
        request.addEventListener(eventName, () =>
          reject(new Error(`Upload ended with ${eventName}`)),
        );
      }
      signal?.addEventListener('abort', () => request.abort());
      request.send(body);
    }),
};
