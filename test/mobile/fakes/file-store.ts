/** `files` holds the stored bytes by file name. */
export function createFakeFileStore() {
  const files = new Map();
  return {
    files,
    writeFile: async (fileName, bytes) => void files.set(fileName, bytes),
    async readFile(fileName) {
      if (!files.has(fileName)) throw new Error(`The file store has no file named ${fileName}`);
      return files.get(fileName);
    },
    deleteFile: async (fileName) => void files.delete(fileName),
    deleteAllFiles: async () => files.clear(),
  };
}
