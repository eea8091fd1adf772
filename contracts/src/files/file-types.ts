export const FILE_MIME_TYPES = [
  'image/jpeg',
  'image/png',
  'image/heic',
  'application/pdf',
] as const;
export type FileMimeType = (typeof FILE_MIME_TYPES)[number];

export const UNSUPPORTED_FILE_MESSAGE = 'Only JPEG, PNG, HEIC and PDF files can be attached';

/** The number of leading bytes that `detectMimeType` reads. */
export const SIGNATURE_BYTES = 12;

// Matched against the leading bytes as Latin-1 text.
const SIGNATURES: Record<FileMimeType, RegExp> = {
  'image/jpeg': /^\xFF\xD8\xFF/,
  'image/png': /^\x89PNG\r\n/,
  'image/heic': /^[^]{4}ftyp(heic|heix|mif1)/,
  'application/pdf': /^%PDF-/,
};

/** Undefined for an unsupported type. The phone and the server apply the same check. */
export function detectMimeType(bytes: Uint8Array): FileMimeType | undefined {
  const signature = String.fromCharCode(...bytes.subarray(0, SIGNATURE_BYTES));
  return FILE_MIME_TYPES.find((mimeType) => SIGNATURES[mimeType].test(signature));
}
