import { renderPdf } from './render-pdf';

// A PNG is decoded in memory, at 4 bytes or more per pixel.
const MAX_PNG_PIXEL_COUNT = 25_000_000;
const PNG_WIDTH_OFFSET = 16;
const PNG_HEIGHT_OFFSET = 20;

export function toDataUrl(bytes: Uint8Array, mimeType: string): string {
  return `data:${mimeType};base64,${Buffer.from(bytes).toString('base64')}`;
}

function countPngPixels(bytes: Uint8Array): number {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  return view.getUint32(PNG_WIDTH_OFFSET) * view.getUint32(PNG_HEIGHT_OFFSET);
}

/** Renders the image alone, so that a damaged or unsupported file cannot fail a whole document. */
export async function canRenderImage(bytes: Uint8Array, mimeType: string): Promise<boolean> {
  try {
    if (mimeType === 'image/png' && countPngPixels(bytes) > MAX_PNG_PIXEL_COUNT) return false;
    await renderPdf({ title: '', author: '', content: { image: toDataUrl(bytes, mimeType) } });
    return true;
  } catch {
    return false;
  }
}
