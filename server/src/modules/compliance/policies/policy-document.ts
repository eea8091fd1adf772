import type {
  PolicyVersionDetail,
  TextBlock,
  TextSpan,
} from '@hearthline/contracts/compliance/policy-schemas';
import { formatDate } from '@hearthline/contracts/format';
import type { Content, ContentText, Decoration } from 'pdfmake/interfaces';
import { renderPdf } from '../../../infrastructure/pdf/render-pdf';
import { PDF_COLORS } from '../../../infrastructure/pdf/theme';
import type { WorkerTask } from '../../../infrastructure/worker-pool';

const LIST_INDENT = 22;
// pdfmake wraps an overlong word in quadratic time, so such a word gets zero-width break points.
const LONG_WORD_PART_PATTERN = /[^ \n]{200}(?=[^ \n])/gu;

export type PrintedPolicy = Pick<
  PolicyVersionDetail,
  'id' | 'title' | 'version' | 'publishedAt' | 'blocks'
>;

function buildSpan({ text, marks, href }: TextSpan): ContentText {
  const decoration: Decoration[] = [];
  if (href || marks.includes('underline')) decoration.push('underline');
  if (marks.includes('strike')) decoration.push('lineThrough');
  return {
    text: text.replace(LONG_WORD_PART_PATTERN, '$&\u200B'),
    decoration,
    italics: marks.includes('italic'),
    ...(marks.includes('bold') && { bold: true }),
    ...(href && { link: href, color: PDF_COLORS.primary }),
  };
}

function buildBlock({ type, listDepth, marker, spans }: TextBlock): Content {
  const text = { text: spans.map(buildSpan), style: type };
  if (listDepth === 0) return text;
  return {
    columns: [{ text: marker ?? '', width: listDepth * LIST_INDENT, alignment: 'right' }, text],
    columnGap: 6,
  };
}

export function describePublication({ version, publishedAt }: PrintedPolicy): string {
  return `Version ${version}${publishedAt ? ` · Published ${formatDate(publishedAt)}` : ''}`;
}

export function buildPolicyBody(policy: PrintedPolicy): Content[] {
  return [
    { text: describePublication(policy), style: 'subtitle' },
    ...policy.blocks.map(buildBlock),
  ];
}

export const renderPolicyTask: WorkerTask<
  { agencyName: string; policy: PrintedPolicy },
  Uint8Array
> = {
  name: 'render_policy',
  run: ({ agencyName, policy }) =>
    renderPdf({
      title: policy.title,
      author: agencyName,
      content: [{ text: policy.title, style: 'title' }, ...buildPolicyBody(policy)],
    }),
};
