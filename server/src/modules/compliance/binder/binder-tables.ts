import { getInstantDate } from '@hearthline/contracts/calendar';
import type { Scorecard } from '@hearthline/contracts/compliance/dashboard-schemas';
import type { Obligation } from '@hearthline/contracts/compliance/obligation-schemas';
import { describeObligationStatus, isDoneLate } from '@hearthline/contracts/compliance/rules';
import { CATEGORY_LABELS } from '@hearthline/contracts/compliance/vocabulary';
import { getCredentialStatus } from '@hearthline/contracts/credentials/rules';
import { formatDate, formatEmployeeName } from '@hearthline/contracts/format';
import type { Content, TableCell } from 'pdfmake/interfaces';
import { buildTable } from '../../../infrastructure/pdf/table';
import { PDF_COLORS } from '../../../infrastructure/pdf/theme';
import { describePublication, type PrintedPolicy } from '../policies/policy-document';
import type { BinderEmployee } from './binder-data';
import type { Exhibit } from './exhibits';

const NOTHING_DUE_TEXT = 'No obligations were due in this period.';

const CREDENTIAL_STATUS_LABELS = {
  valid: 'Valid',
  expiring: 'Expiring',
  expired: 'Expired',
  missing: 'Missing',
};

const STATUS_COLORS = {
  open: PDF_COLORS.secondary,
  void: PDF_COLORS.secondary,
  done: PDF_COLORS.green,
  valid: PDF_COLORS.green,
  late: PDF_COLORS.amber,
  expiring: PDF_COLORS.amber,
  overdue: PDF_COLORS.red,
  expired: PDF_COLORS.red,
  missing: PDF_COLORS.red,
};

/** `content`, above those of the captions that apply. */
function addCaptions(content: Content, captions: (string | false | null)[]): Content {
  return [content, ...captions.flatMap((text) => (text ? { text, style: 'caption' } : []))];
}

export function buildCategoryTable({ categories }: Scorecard): Content {
  const rows = categories.map(({ category, onTimeCount, dueCount, score }) => [
    CATEGORY_LABELS[category],
    `${onTimeCount} of ${dueCount}`,
    { text: `${score}%`, bold: true },
  ]);
  return buildTable({ Category: 60, 'Done on time': 25, Score: 15 }, rows, NOTHING_DUE_TEXT);
}

function buildObligationRow(obligation: Obligation, exhibitLabel = 'On file'): TableCell[] {
  const { missedDueDate, completedOn, completedAt, evidenceFile } = obligation;
  const color = STATUS_COLORS[isDoneLate(obligation) ? 'late' : obligation.status];
  const isBackdated = completedAt !== null && getInstantDate(completedAt) !== completedOn;
  return [
    addCaptions(formatDate(obligation.dueDate), [
      missedDueDate && `First due ${formatDate(missedDueDate)}`,
    ]),
    addCaptions({ text: obligation.title, bold: true }, [
      obligation.requirementCode,
      `${CATEGORY_LABELS[obligation.category]} · ${obligation.ownerName}`,
    ]),
    addCaptions({ text: describeObligationStatus(obligation), bold: true, color }, [
      completedOn && formatDate(completedOn),
      obligation.completedByName,
      isBackdated && `Entered ${formatDate(completedAt)}`,
    ]),
    addCaptions(obligation.evidenceNote ?? '', [
      evidenceFile && `${exhibitLabel}: ${evidenceFile.name}`,
    ]),
  ];
}

export function buildObligationTable(obligations: Obligation[], exhibits: Exhibit[]): Content {
  const exhibitLabels = new Map(exhibits.map(({ obligation, label }) => [obligation.id, label]));
  const rows = obligations.map((obligation) =>
    buildObligationRow(obligation, exhibitLabels.get(obligation.id)),
  );
  return buildTable(
    { Due: 15, 'Obligation and citation': 35, Status: 20, Evidence: 30 },
    rows,
    NOTHING_DUE_TEXT,
  );
}

function buildEmployeeRows(
  { name, discipline, credentials }: BinderEmployee,
  today: string,
): TableCell[][] {
  const text = formatEmployeeName(name, discipline);
  if (credentials.length === 0) return [[{ text, bold: true }, 'None on file', '', '']];
  return credentials.map(({ type, expiresOn }, index) => {
    const status = getCredentialStatus(expiresOn, today);
    return [
      index === 0 ? { text, bold: true } : { text, color: PDF_COLORS.secondary },
      type,
      expiresOn ? formatDate(expiresOn) : '',
      { text: CREDENTIAL_STATUS_LABELS[status], bold: true, color: STATUS_COLORS[status] },
    ];
  });
}

export function buildCredentialTable(employees: BinderEmployee[], today: string): Content {
  const rows = employees.flatMap((employee) => buildEmployeeRows(employee, today));
  return buildTable(
    { Employee: 36, Credential: 34, Expires: 17, Status: 13 },
    rows,
    'The agency has no active employees.',
  );
}

export function buildPolicyTable(policies: PrintedPolicy[]): Content {
  const rows = policies.map((policy) => [
    { text: policy.title, bold: true },
    describePublication(policy),
    { pageReference: policy.id },
  ]);
  return buildTable({ Policy: 52, Version: 38, Page: 10 }, rows, 'No policy is published.');
}
