import type { Palette } from '../../../design-system/palette';
import { spacing, typography } from '../../../design-system/tokens';
import type { EditorSurfaceProps } from '../../../device/EditorSurface';

/** Gives the editor's page the reader's look, so that what is typed is what is published. */
export function buildEditorStyle(
  palette: Palette,
  fontScale: number,
): EditorSurfaceProps['editorStyle'] {
  const getFontCss = ({
    fontSize,
    lineHeight,
    fontWeight,
  }: (typeof typography)[keyof typeof typography]): string =>
    `font-size: ${fontSize * fontScale}px; line-height: ${lineHeight * fontScale}px; font-weight: ${fontWeight};`;
  return {
    backgroundColor: palette.card,
    color: palette.text,
    caretColor: palette.primary,
    placeholderColor: palette.secondary,
    contentCSSText: `font-family: -apple-system, Roboto, sans-serif; padding: ${spacing.lg}px; ${getFontCss(typography.body)}`,
    // The server removes pasted images, fonts and colors, so the editor does not show them either.
    cssText: `
      #content h1 { ${getFontCss(typography.heading)} }
      #content :is(h2, h3, h4, h5, h6) { ${getFontCss(typography.bodyStrong)} }
      #content :is(h1, h2, h3, h4, h5, h6) { margin: ${spacing.lg}px 0 0; }
      #content :is(p, div, li) { margin: ${spacing.sm}px 0 0; }
      #content :is(ul, ol) { margin: 0; padding-left: ${spacing.xl + spacing.sm}px; }
      #content > :first-child { margin-top: 0; }
      #content :is(img, video) { display: none; }
      #content [style] { color: inherit !important; background: none !important; font-family: inherit !important; }
      #content :is(span, p, div, li)[style] { font-size: inherit !important; }
      #content a[href] { color: ${palette.primary} !important; pointer-events: none; }
    `,
  };
}
