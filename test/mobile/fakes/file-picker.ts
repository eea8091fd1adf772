export function createPickedFile(contents, name) {
  const blob = new File([contents], name);
  return { name, size: blob.size, blob, discard: jest.fn() };
}

/** A test sets what the user picks with `pickDocument.mockResolvedValue(createPickedFile(…))`. */
export function createFakeFilePicker() {
  return {
    pickDocument: jest.fn(async () => undefined),
    pickPhoto: jest.fn(async () => undefined),
    requestCameraPermission: jest.fn(async () => true),
    takePhoto: jest.fn(async () => undefined),
    openPermissionSettings: jest.fn(async () => undefined),
  };
}
