import type { FileStore } from '@hearthline/mobile/src/device/file-store';

const CACHE_NAME = 'file-store';

/** The browser's Cache Storage stands in for the document directory. */
export const fileStore: FileStore = {
  async writeFile(fileName, bytes) {
    const cache = await caches.open(CACHE_NAME);
    await cache.put(`/${fileName}`, new Response(bytes));
  },
  async readFile(fileName) {
    const response = await caches.match(`/${fileName}`, { cacheName: CACHE_NAME });
    if (!response) throw new Error(`The file store has no file named ${fileName}`);
    return new Uint8Array(await response.arrayBuffer());
  },
  async deleteFile(fileName) {
    const cache = await caches.open(CACHE_NAME);
    await cache.delete(`/${fileName}`);
  },
  async deleteAllFiles() {
    await caches.delete(CACHE_NAME);
  },
};
