import type { ImportKind } from '@hearthline/contracts/sync/kinds';
import type { IconName } from '../../design-system/Icon';
import type { ImportTip } from './ImportIntro';

interface ImportKindGuide {
  icon: IconName;
  summary: string;
  requiredColumns: string;
  optionalColumns: string;
  /** What `removeAbsent` does, as a verb. */
  removeAbsentVerb?: string;
  /** Offered after the import, while the agency is being set up. */
  nextKind?: ImportKind;
}

export const IMPORT_KIND_GUIDES: Record<ImportKind, ImportKindGuide> = {
  employees: {
    icon: 'account-group-outline',
    summary: 'Your caregiver and nurse roster',
    requiredColumns: 'Name and discipline',
    optionalColumns: 'ID, phone, email and status',
    removeAbsentVerb: 'Deactivate',
    nextKind: 'clients',
  },
  clients: {
    icon: 'account-heart-outline',
    summary: 'The people you care for',
    requiredColumns: 'Name',
    optionalColumns: 'ID, status and home coordinates',
    removeAbsentVerb: 'Discharge',
    nextKind: 'shifts',
  },
  shifts: {
    icon: 'calendar-clock-outline',
    summary: 'Visits and clock times',
    requiredColumns: 'Client, date, start and end',
    optionalColumns: 'Shift ID, employee, clock times, rate, payer and cancellations',
    removeAbsentVerb: 'Cancel',
  },
  availability: {
    icon: 'calendar-account-outline',
    summary: 'When each employee can work',
    requiredColumns: 'Employee, weekday, start and end',
    optionalColumns: 'Employee ID',
  },
  credentials: {
    icon: 'card-account-details-outline',
    summary: 'Licenses and certificates',
    requiredColumns: 'Employee, type and expiry date',
    optionalColumns: 'Number and issue date',
  },
  notes: {
    icon: 'file-document-outline',
    summary: 'Nursing and aide visit notes',
    requiredColumns: 'Client, employee, date and note text',
    optionalColumns: 'Note ID and time',
  },
  revenue: {
    icon: 'chart-bar',
    summary: 'Amounts from your billing system',
    requiredColumns: 'Date and amount',
    optionalColumns: 'Source or payer',
    removeAbsentVerb: 'Remove',
  },
};

export function listImportTips(kind: ImportKind): ImportTip[] {
  const { requiredColumns, optionalColumns } = IMPORT_KIND_GUIDES[kind];
  return [
    { icon: 'table-check', title: 'Columns it needs', text: requiredColumns },
    { icon: 'table-plus', title: 'Columns it can use', text: optionalColumns },
    {
      icon: 'shield-lock-outline',
      title: 'Nothing else is stored',
      text: 'Other columns, like an SSN, are ignored',
    },
  ];
}
