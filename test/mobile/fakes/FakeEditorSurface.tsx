export function FakeEditorSurface() {
  return null;
}
