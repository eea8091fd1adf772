export type FileStore = Record<string, never>;

export const fileStore: FileStore = {};
