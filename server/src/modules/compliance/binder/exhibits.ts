import type { Obligation } from '@hearthline/contracts/compliance/obligation-schemas';
import type { StoredFile } from '@hearthline/contracts/files/schemas';
import { formatDate } from '@hearthline/contracts/format';
import type { Content, TDocumentDefinitions } from 'pdfmake/interfaces';
import { canRenderImage, toDataUrl } from '../../../infrastructure/pdf/images';
import { CONTENT_WIDTH } from '../../../infrastructure/pdf/theme';

const MAX_IMAGE_HEIGHT = 520;

/** An obligation's evidence file. */
export interface Exhibit {
  label: string;
  obligation: Obligation;
  file: StoredFile;
  bytes: Uint8Array;
}

/** A JPEG or PNG is printed. Any other file becomes an attachment of the PDF. */
export async function buildExhibits(
  exhibits: Exhibit[],
): Promise<{ content: Content[]; files: TDocumentDefinitions['files'] }> {
  const content: Content[] = [];
  const files: TDocumentDefinitions['files'] = {};
  for (const { label, obligation, file, bytes } of exhibits) {
    const dataUrl = toDataUrl(bytes, file.mimeType);
    const isPrinted = await canRenderImage(bytes, file.mimeType);
    if (!isPrinted) files[label] = { src: dataUrl, name: `${label} - ${file.name}` };
    content.push({
      unbreakable: true,
      stack: [
        { text: `${label}: ${obligation.title}`, style: 'subheading' },
        {
          text: `Due ${formatDate(obligation.dueDate)} · ${file.name}`,
          style: ['caption', 'paragraph'],
        },
        isPrinted
          ? { image: dataUrl, fit: [CONTENT_WIDTH, MAX_IMAGE_HEIGHT] }
          : 'This file is attached to the binder. Open it from your PDF reader’s attachments.',
      ],
      marginBottom: 12,
    });
  }
  return { content, files };
}
