import type { CategoryKind } from '@hearthline/contracts/finance/pnl-schemas';
import type { StatementAccount } from '../../finance/import/statement';
import { hasValues, type ReportRow } from './report-rows';
import {
  getLabelKey,
  getSectionKind,
  getTotalSubject,
  isCertainTotal,
  isDerivedLabel,
  isNetIncomeLabel,
  isRunningTotal,
} from './row-labels';

// Exports differ in how they indent, and some do not. All of them close a group with a total that
// names its heading, so the hierarchy is rebuilt from those totals.

const PATH_SEPARATOR = ':';

interface OutlineNode {
  row: ReportRow;
  key: string;
  /** Set once a total has closed the group that this row heads. */
  children?: OutlineNode[];
  /** A total without a heading. */
  isTotal?: boolean;
}

export interface ReportAccount extends StatementAccount {
  row: ReportRow;
}

function toCents(row: ReportRow): number[] {
  return row.amounts.map((cents) => cents ?? 0);
}

function listAmountRows(nodes: OutlineNode[]): number[][] {
  return nodes.flatMap(({ row, children = [], isTotal }) =>
    isTotal ? [] : [toCents(row), ...listAmountRows(children)],
  );
}

/** `laterTotalCount` is the number of totals with the same subject further down. */
function findHeading(
  nodes: OutlineNode[],
  subject: string,
  laterTotalCount: number,
): OutlineNode | undefined {
  const candidates = nodes.filter((node) => node.key === subject && !node.children);
  // A section often holds an account of its own name, which has a total only if it has sub-accounts.
  if (getSectionKind(subject)) return candidates[Math.min(laterTotalCount, candidates.length - 1)];
  return candidates.findLast((node) => node !== nodes.at(-1)) ?? candidates.at(-1);
}

function buildOutline(rows: ReportRow[]): OutlineNode[] {
  const subjects = rows.map((row) => getTotalSubject(row.label));
  const nodes: OutlineNode[] = [];
  for (const [index, row] of rows.entries()) {
    const key = getLabelKey(row.label);
    const subject = subjects[index];
    const laterSubjects = subjects.slice(index + 1);
    // "Total Care Software" is a heading if "Total for Total Care Software" follows.
    if (row.label !== '' && (subject === undefined || laterSubjects.includes(key))) {
      nodes.push({ row, key });
      continue;
    }

    const heading =
      subject &&
      findHeading(nodes, subject, laterSubjects.filter((other) => other === subject).length);
    if (heading) {
      heading.children = nodes.splice(nodes.indexOf(heading) + 1);
      // A collapsed group has its amounts only in its total.
      if (heading.children.length === 0 && !hasValues(heading.row))
        heading.row = { ...row, label: heading.row.label };
    } else {
      nodes.push({
        row,
        key,
        isTotal: isCertainTotal(row.label) || isRunningTotal(toCents(row), listAmountRows(nodes)),
      });
    }
  }
  return nodes;
}

function listNodeAccounts(
  { row, children = [], isTotal }: OutlineNode,
  parentPath: string[],
  sectionKind: CategoryKind | undefined,
): ReportAccount[] {
  if (isTotal) return [];
  // QuickBooks Desktop lists a parent's own amounts as "<parent> - Other".
  const path =
    row.label === `${parentPath.at(-1)} - Other` ? parentPath : [...parentPath, row.label];
  const account = {
    row,
    name: path.join(PATH_SEPARATOR),
    sectionKind: row.sectionKind ?? sectionKind,
  };
  return [account, ...children.flatMap((child) => listNodeAccounts(child, path, sectionKind))];
}

interface ReportOutline {
  /** The rows that are neither headings, totals nor derived. A name is a path without the section. */
  accounts: ReportAccount[];
  netIncomeRow: ReportRow | undefined;
}

export function readOutline(rows: ReportRow[]): ReportOutline {
  const accounts: ReportAccount[] = [];
  let netIncomeRow: ReportRow | undefined;
  /** The section whose heading has been read, and which no total has closed. */
  let openKind: CategoryKind | undefined;

  const nodes = buildOutline(rows);
  const lastValueNode = nodes.findLast((node) => node.children ?? hasValues(node.row));
  for (const node of nodes) {
    const { row, children } = node;
    const headingKind = getSectionKind(row.label);
    // Reports of nonprofits end in "Net Revenue"; anywhere else that is an account.
    const isFinalNetRevenue =
      node === lastValueNode &&
      node.key === 'net revenue' &&
      accounts.some(({ sectionKind }) => sectionKind === 'expense');

    if (node.isTotal && !isFinalNetRevenue) {
      const totalKind = getSectionKind(getTotalSubject(row.label) ?? '');
      if (!totalKind) continue;
      for (const account of accounts) account.sectionKind ??= totalKind;
      openKind = undefined;
    } else if (headingKind && children) {
      accounts.push(
        { row, name: row.label, sectionKind: headingKind },
        ...children.flatMap((child) => listNodeAccounts(child, [], headingKind)),
      );
      if (headingKind !== openKind) openKind = undefined;
    } else if (headingKind && !hasValues(row)) {
      openKind = headingKind;
    } else if (!children && (isDerivedLabel(row.label) || isFinalNetRevenue)) {
      if (hasValues(row) && (isNetIncomeLabel(row.label) || isFinalNetRevenue)) netIncomeRow = row;
      openKind = undefined;
    } else {
      openKind = row.sectionKind ?? openKind;
      accounts.push(...listNodeAccounts(node, [], openKind ?? headingKind));
    }
  }
  return { accounts: accounts.filter(({ row }) => hasValues(row)), netIncomeRow };
}
