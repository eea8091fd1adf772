export function createFakeFileSharing() {
  return { shareFile: jest.fn(async () => undefined), deleteSharedFiles: jest.fn() };
}
