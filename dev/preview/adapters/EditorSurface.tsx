export function EditorSurface(): null {
  return null;
}
