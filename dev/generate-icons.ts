import { readFileSync, writeFileSync } from 'node:fs';
import { Resvg } from '@resvg/resvg-js';

const ASSETS_URL = new URL('../mobile/assets/', import.meta.url);

const mark = readFileSync(new URL('mark.svg', ASSETS_URL), 'utf8');
const foreground = mark.replace(/<rect [^>]*>/, '');

function setViewBox(svg: string, viewBox: string): string {
  return svg.replace(/viewBox="[^"]*"/, `viewBox="${viewBox}"`);
}

const ICONS = [
  { fileName: 'icon.png', width: 1024, svg: mark },
  // Android masks all but the middle two thirds of an adaptive icon.
  {
    fileName: 'adaptive-icon.png',
    width: 1024,
    svg: setViewBox(foreground, '-200 -200 1424 1424'),
  },
  { fileName: 'splash-icon.png', width: 1024, svg: setViewBox(foreground, '-64 -64 1152 1152') },
  // Android draws a notification icon in one color.
  {
    fileName: 'notification-icon.png',
    width: 96,
    svg: setViewBox(foreground.replace('#F5A524', '#FFFFFF'), '180 166 680 680'),
  },
];

for (const { fileName, width, svg } of ICONS) {
  const image = new Resvg(svg, { fitTo: { mode: 'width', value: width } }).render();
  writeFileSync(new URL(fileName, ASSETS_URL), image.asPng());
}
