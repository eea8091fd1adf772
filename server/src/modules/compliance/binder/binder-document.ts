import { STATE_NAMES } from '@hearthline/contracts/agencies/states';
import { NO_ITEMS_DUE_LABEL } from '@hearthline/contracts/compliance/vocabulary';
import { formatCount, formatDate, formatNumber } from '@hearthline/contracts/format';
import type { Content } from 'pdfmake/interfaces';
import { renderPdf } from '../../../infrastructure/pdf/render-pdf';
import { CONTENT_WIDTH, PDF_COLORS } from '../../../infrastructure/pdf/theme';
import type { WorkerTask } from '../../../infrastructure/worker-pool';
import { buildPolicyBody, type PrintedPolicy } from '../policies/policy-document';
import type { BinderData } from './binder-data';
import {
  buildCategoryTable,
  buildCredentialTable,
  buildObligationTable,
  buildPolicyTable,
} from './binder-tables';
import { buildExhibits, type Exhibit } from './exhibits';

function describeRange({ range }: BinderData): string {
  return `${formatDate(range.from)} – ${formatDate(range.to)}`;
}

function buildCover(data: BinderData): Content[] {
  return [
    { canvas: [{ type: 'rect', x: 0, y: 0, w: CONTENT_WIDTH, h: 6, color: PDF_COLORS.primary }] },
    { text: 'Survey Binder', style: 'title', marginTop: 110, marginBottom: 4 },
    { text: data.agency.name, style: 'headline', marginBottom: 10 },
    {
      text: `${STATE_NAMES[data.agency.state]} · ${describeRange(data)}`,
      fontSize: 13,
      marginBottom: 2,
    },
    { text: `Prepared by ${data.preparedByName} on ${formatDate(data.today)}`, style: 'subtitle' },
    { text: 'Contents', style: 'heading', marginTop: 70, marginBottom: 8 },
    { toc: { textMargin: [0, 3, 0, 3] }, fontSize: 12 },
  ];
}

function buildSection(title: string, subtitle: string, content: Content): Content[] {
  return [
    { text: title, style: 'title', tocItem: true, pageBreak: 'before' },
    { text: subtitle, style: 'subtitle' },
    content,
  ];
}

function buildFigure(value: string, label: string, color = PDF_COLORS.text): Content {
  return [
    { text: value, style: 'headline', color },
    { text: label, style: 'subtitle' },
  ];
}

function buildScorecard({ scorecard, overdueCount }: BinderData): Content[] {
  const scoreLabel = scorecard.dueCount === 0 ? NO_ITEMS_DUE_LABEL : 'On time';
  const columns = [
    buildFigure(`${scorecard.score}%`, scoreLabel, PDF_COLORS.primary),
    buildFigure(formatNumber(scorecard.dueCount), 'Due'),
    buildFigure(formatNumber(scorecard.onTimeCount), 'Done on time'),
    buildFigure(formatNumber(scorecard.lateCount), 'Done late'),
    buildFigure(
      formatNumber(overdueCount),
      'Overdue today',
      overdueCount > 0 ? PDF_COLORS.red : undefined,
    ),
  ];
  return [{ columns, marginBottom: 6 }, buildCategoryTable(scorecard)];
}

function buildPolicyPages(policy: PrintedPolicy): Content[] {
  return [
    { text: policy.title, id: policy.id, style: 'title', pageBreak: 'before' },
    ...buildPolicyBody(policy),
  ];
}

export const renderBinderTask: WorkerTask<{ data: BinderData; exhibits: Exhibit[] }, Uint8Array> = {
  name: 'render_survey_binder',
  async run({ data, exhibits }) {
    const { obligations, employees, policies, today } = data;
    const { readyEmployeeCount, employeeCount } = data.credentialReadiness;
    const evidence = await buildExhibits(exhibits);
    const readinessText = `${formatNumber(readyEmployeeCount)} of ${formatCount(employeeCount, 'employee')} who have or need a credential are up to date`;
    return renderPdf({
      title: `Survey Binder, ${describeRange(data)}`,
      author: data.agency.name,
      files: evidence.files,
      content: [
        buildCover(data),
        buildSection('Scorecard', `Obligations due ${describeRange(data)}`, buildScorecard(data)),
        buildSection(
          'Obligations',
          'Due in this period, or earlier and still overdue',
          buildObligationTable(obligations, exhibits),
        ),
        buildSection(
          'Employee credentials',
          `As of ${formatDate(today)} · ${readinessText}`,
          buildCredentialTable(employees, today),
        ),
        buildSection('Policies in force', `As of ${formatDate(today)}`, [
          buildPolicyTable(policies),
          policies.map(buildPolicyPages),
        ]),
        exhibits.length > 0
          ? buildSection('Evidence', formatCount(exhibits.length, 'exhibit'), evidence.content)
          : [],
      ],
    });
  },
};
