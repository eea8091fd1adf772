import { Resvg } from '@resvg/resvg-js';

const GAP = 12;
const PNG_WIDTH_OFFSET = 16;
const PNG_HEIGHT_OFFSET = 20;

/** One PNG with the given PNGs side by side. */
export function joinImages(images: Buffer[]): Buffer {
  const elements: string[] = [];
  let x = GAP;
  let maxHeight = 0;
  for (const image of images) {
    const width = image.readUInt32BE(PNG_WIDTH_OFFSET);
    const height = image.readUInt32BE(PNG_HEIGHT_OFFSET);
    const href = `data:image/png;base64,${image.toString('base64')}`;
    elements.push(
      `<image x="${x}" y="${GAP}" width="${width}" height="${height}" href="${href}"/>`,
    );
    x += width + GAP;
    maxHeight = Math.max(maxHeight, height);
  }

  const size = `width="${x}" height="${maxHeight + 2 * GAP}"`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" ${size}>${elements.join('')}</svg>`;
  return new Resvg(svg, { background: '#C9CEDD', font: { loadSystemFonts: false } })
    .render()
    .asPng();
}
