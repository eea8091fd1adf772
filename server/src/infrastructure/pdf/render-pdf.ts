import { createRequire } from 'node:module';
import type { TDocumentDefinitions } from 'pdfmake/interfaces';
import { PAGE_MARGIN, PDF_COLORS, PDF_STYLES } from './theme';

const { resolve: resolveModulePath } = createRequire(import.meta.url);

const FONT_PATHS = {
  normal: resolveModulePath('pdfmake/fonts/Roboto/Roboto-Regular.ttf'),
  bold: resolveModulePath('pdfmake/fonts/Roboto/Roboto-Medium.ttf'),
  italics: resolveModulePath('pdfmake/fonts/Roboto/Roboto-Italic.ttf'),
  bolditalics: resolveModulePath('pdfmake/fonts/Roboto/Roboto-MediumItalic.ttf'),
};

interface PdfDocument extends Pick<TDocumentDefinitions, 'content' | 'files'> {
  title: string;
  author: string;
}

/** CPU-bound: call it from a worker task. */
export async function renderPdf({ title, author, ...document }: PdfDocument): Promise<Uint8Array> {
  // Loaded on first use: it is large, and most threads never render.
  const { default: pdfmake } = await import('pdfmake');
  pdfmake.setFonts({ Roboto: FONT_PATHS });
  // A document can load its fonts, and no other file or URL.
  pdfmake.setLocalAccessPolicy((path) => Object.values(FONT_PATHS).includes(path));
  pdfmake.setUrlAccessPolicy(() => false);

  return pdfmake
    .createPdf({
      ...document,
      info: { title, author, creator: 'Hearthline' },
      language: 'en-US',
      pageSize: 'LETTER',
      pageMargins: PAGE_MARGIN,
      defaultStyle: { fontSize: 10.5, lineHeight: 1.2, color: PDF_COLORS.text },
      styles: PDF_STYLES,
      footer: (pageNumber, pageCount) => ({
        style: 'caption',
        margin: [PAGE_MARGIN, 16, PAGE_MARGIN, 0],
        columns: [
          `${author} · ${title}`,
          { text: `Page ${pageNumber} of ${pageCount}`, width: 90, alignment: 'right' },
        ],
      }),
    })
    .getBuffer();
}
