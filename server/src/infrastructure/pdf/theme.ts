import type { StyleDictionary } from 'pdfmake/interfaces';

export const PDF_COLORS = {
  text: '#111C33',
  secondary: '#4A566D',
  primary: '#2B3899',
  hairline: '#E1E6EF',
  recessed: '#EEF1F7',
  red: '#B01C24',
  amber: '#8A4B08',
  green: '#166534',
};

// Lengths are in points, on US Letter paper.
export const PAGE_MARGIN = 54;
export const CONTENT_WIDTH = 612 - 2 * PAGE_MARGIN;

export const PDF_STYLES: StyleDictionary = {
  headline: { fontSize: 28, bold: true, lineHeight: 1.05 },
  title: { fontSize: 20, bold: true, color: PDF_COLORS.primary },
  subtitle: { color: PDF_COLORS.secondary, marginBottom: 14 },
  heading: { fontSize: 15, bold: true, marginTop: 12, marginBottom: 4 },
  subheading: { fontSize: 12, bold: true, marginTop: 8, marginBottom: 3 },
  paragraph: { marginBottom: 5 },
  caption: { fontSize: 8.5, color: PDF_COLORS.secondary },
};
