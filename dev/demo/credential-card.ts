import { createRequire } from 'node:module';
import { formatDate } from '@hearthline/contracts/format';
import { Resvg } from '@resvg/resvg-js';

const FONT_PATH = createRequire(import.meta.url).resolve('pdfmake/fonts/Roboto/Roboto-Medium.ttf');

/** A PNG of an invented certificate, in place of a photo of one. */
export function renderCredentialCard(holderName: string, type: string, expiresOn: string): Buffer {
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="1080" height="720" font-family="Roboto">
      <rect width="1080" height="720" fill="#B9A48A"/>
      <g transform="rotate(-2 540 360)">
        <rect x="96" y="92" width="900" height="560" rx="32" fill="#8F7C66"/>
        <rect x="90" y="80" width="900" height="560" rx="32" fill="#FBFAF6"/>
        <path d="M90 230V112a32 32 0 0 1 32-32h836a32 32 0 0 1 32 32v118z" fill="#14616B"/>
        <path d="M168 115h28v26h26v28h-26v26h-28v-26h-26v-28h26z" fill="#FFFFFF"/>
        <text x="256" y="174" font-size="54" fill="#FFFFFF">${type}</text>
        <text x="142" y="320" font-size="28" fill="#6B7280">ISSUED TO</text>
        <text x="142" y="392" font-size="68" fill="#1F2937">${holderName}</text>
        <text x="142" y="476" font-size="28" fill="#6B7280">VALID THROUGH</text>
        <text x="142" y="528" font-size="44" fill="#1F2937">${formatDate(expiresOn)}</text>
        <text x="142" y="602" font-size="24" fill="#6B7280">Sample document</text>
        <circle cx="860" cy="510" r="72" fill="none" stroke="#C9A227" stroke-width="14"/>
        <path d="M826 512l24 24 46-50" fill="none" stroke="#C9A227" stroke-width="14"/>
      </g>
    </svg>`;
  return new Resvg(svg, { font: { fontFiles: [FONT_PATH], loadSystemFonts: false } })
    .render()
    .asPng();
}
