import type { PolicyContent } from '@hearthline/contracts/compliance/policy-schemas';
import type { Parents, Root } from 'hast';
import rehypeParse from 'rehype-parse';
import rehypeSanitize, { type Options as SanitizeSchema } from 'rehype-sanitize';
import rehypeStringify from 'rehype-stringify';
import { unified } from 'unified';
import { ValidationError } from '../../../infrastructure/errors';
import type { WorkerTask } from '../../../infrastructure/worker-pool';
import { convertToBlocks, LINK_PROTOCOLS, SUPPORTED_TAG_NAMES } from './text-blocks';

const MAX_NESTING_DEPTH = 200;
const NESTING_MESSAGE =
  'This text has too many layers of formatting. Paste it again as plain text.';
const TAG_PATTERN = /<(\/?)([a-z][^\s/<>]*)/gi;
const UNCLOSED_TAG_NAMES = [
  'br',
  'hr',
  'img',
  'meta',
  'link',
  'col',
  'input',
  'wbr',
  'p',
  'li',
  'tr',
  'td',
  'th',
];

const SANITIZE_SCHEMA: SanitizeSchema = {
  tagNames: SUPPORTED_TAG_NAMES,
  attributes: { a: ['href'], ol: ['start'] },
  protocols: { href: LINK_PROTOCOLS },
  // Any other unsupported element is replaced by its children.
  strip: ['script', 'style', 'title', 'xml', 'iframe', 'object', 'noscript', 'template', 'svg'],
};

/** Word processors paste bold as a style, and Google Docs wraps all its text in a `<b>` that is not bold. */
function convertFontWeights(parent: Parents): void {
  for (const child of parent.children) {
    if (child.type !== 'element') continue;
    const style = String(child.properties.style);
    if (child.tagName === 'span' && /(^|[;\s])font-weight:\s*(bold|[6-9]00)/.test(style))
      child.tagName = 'b';
    if (child.tagName === 'b' && /(^|[;\s])font-weight:\s*(normal|400)/.test(style))
      child.tagName = 'span';
    convertFontWeights(child);
  }
}

const processor = unified()
  .use(rehypeParse, { fragment: true })
  .use(() => (tree: Root) => convertFontWeights(tree))
  .use(rehypeSanitize, SANITIZE_SCHEMA)
  .use(rehypeStringify);

/** Parsing time grows with the square of the nesting depth, so the depth is estimated first. */
function requireShallowNesting(html: string): void {
  const openTagNames: string[] = [];
  for (const [, slash, name = ''] of html.toLowerCase().matchAll(TAG_PATTERN)) {
    if (UNCLOSED_TAG_NAMES.includes(name)) continue;
    if (!slash) openTagNames.push(name);
    else if (openTagNames.includes(name)) openTagNames.splice(openTagNames.lastIndexOf(name), 1);
    if (openTagNames.length > MAX_NESTING_DEPTH) throw new ValidationError(NESTING_MESSAGE, 'html');
  }
}

export const sanitizePolicyTask: WorkerTask<string, PolicyContent> = {
  name: 'sanitize_policy',
  run(html) {
    requireShallowNesting(html);
    const tree = processor.runSync(processor.parse(html));
    return { html: processor.stringify(tree), blocks: convertToBlocks(tree) };
  },
};
