import type { TextBlock, TextSpan } from '@hearthline/contracts/compliance/policy-schemas';
import type { Element, Root, RootContent } from 'hast';

export const LINK_PROTOCOLS = ['http', 'https', 'mailto', 'tel'];

const MARKS: Record<string, TextSpan['marks'][number]> = {
  b: 'bold',
  strong: 'bold',
  i: 'italic',
  em: 'italic',
  u: 'underline',
  s: 'strike',
  strike: 'strike',
  del: 'strike',
};
const HEADING_TYPES: Record<string, TextBlock['type']> = {
  h1: 'heading',
  h2: 'subheading',
  h3: 'subheading',
  h4: 'subheading',
  h5: 'subheading',
  h6: 'subheading',
};
const BLOCK_TAG_NAMES = [
  ...Object.keys(HEADING_TYPES),
  'p',
  'div',
  'section',
  'blockquote',
  'dt',
  'dd',
  'ul',
  'ol',
  'li',
  'table',
  'tr',
];
const CELL_TAG_NAMES = ['td', 'th'];
export const SUPPORTED_TAG_NAMES = [
  ...BLOCK_TAG_NAMES,
  ...CELL_TAG_NAMES,
  ...Object.keys(MARKS),
  'a',
  'br',
];

const CELL_SEPARATOR = ' | ';
// Deeper lists are indented no further, which leaves room for their text.
const MAX_LIST_DEPTH = 5;

/** What a node inherits from its ancestors. */
interface Formatting extends Omit<TextSpan, 'text'>, Pick<TextBlock, 'type' | 'listDepth'> {
  /** Shared by the items of the nearest list, if that is numbered. */
  counter?: { nextNumber: number };
}

interface Output {
  blocks: TextBlock[];
  /** The block that inline text continues. */
  openBlock?: TextBlock;
  /** The marker of a list item whose first text has not been reached. */
  pendingMarker?: string;
}

function applyElement(inherited: Formatting, { tagName, properties }: Element): Formatting {
  const formatting = { ...inherited, type: HEADING_TYPES[tagName] ?? inherited.type };
  const mark = MARKS[tagName];
  if (mark) formatting.marks = [...new Set([...inherited.marks, mark])];

  const href = String(properties.href);
  if (LINK_PROTOCOLS.some((protocol) => href.startsWith(`${protocol}:`))) formatting.href = href;

  if (tagName === 'ul' || tagName === 'ol') {
    formatting.listDepth = Math.min(inherited.listDepth + 1, MAX_LIST_DEPTH);
    formatting.counter =
      tagName === 'ol' ? { nextNumber: Number(properties.start) || 1 } : undefined;
  }
  return formatting;
}

function appendText(
  output: Output,
  text: string,
  { type, listDepth, marks, href }: Formatting,
): void {
  if (!output.openBlock) {
    if (!text.trim()) return;
    output.openBlock = { type, listDepth, marker: output.pendingMarker, spans: [] };
    output.blocks.push(output.openBlock);
    output.pendingMarker = undefined;
  }
  const { spans } = output.openBlock;
  const isAfterWhitespace = /[ \n]/.test(spans.at(-1)?.text.at(-1) ?? ' ');
  const visibleText = isAfterWhitespace ? text.replace(/^ /, '') : text;
  if (visibleText) spans.push({ text: visibleText, marks, href });
}

function closeBlock(output: Output): void {
  const spans = output.openBlock?.spans ?? [];
  while (spans.at(-1)?.text.trim() === '') spans.pop();
  output.openBlock = undefined;
}

function appendNode(output: Output, node: RootContent, inherited: Formatting): void {
  if (node.type === 'text') appendText(output, node.value.replace(/[ \t\r\n]+/g, ' '), inherited);
  if (node.type !== 'element') return;

  const { tagName } = node;
  const isBlock = BLOCK_TAG_NAMES.includes(tagName);
  if (isBlock) closeBlock(output);
  if (tagName === 'br') appendText(output, '\n', inherited);
  if (tagName === 'li')
    output.pendingMarker = inherited.counter ? `${inherited.counter.nextNumber++}.` : '•';
  if (CELL_TAG_NAMES.includes(tagName) && output.openBlock)
    appendText(output, CELL_SEPARATOR, inherited);

  const formatting = applyElement(inherited, node);
  for (const child of node.children) appendNode(output, child, formatting);

  if (isBlock) closeBlock(output);
  if (tagName === 'li') output.pendingMarker = undefined;
}

/** Flattens sanitized HTML into the blocks that the reader and the PDF both draw. */
export function convertToBlocks(tree: Root): TextBlock[] {
  const output: Output = { blocks: [] };
  for (const node of tree.children)
    appendNode(output, node, { type: 'paragraph', listDepth: 0, marks: [] });
  closeBlock(output);
  return output.blocks;
}
