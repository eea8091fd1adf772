export type EditorSurfaceProps = object;

export function EditorSurface(): null {
  return null;
}
