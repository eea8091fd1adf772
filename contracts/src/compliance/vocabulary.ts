export const RECURRENCES = [
  'none',
  'monthly',
  'quarterly',
  'semiannual',
  'annual',
  'biennial',
] as const;
export type Recurrence = (typeof RECURRENCES)[number];

export const RECURRENCE_LABELS: Record<Recurrence, string> = {
  none: 'Does not repeat',
  monthly: 'Monthly',
  quarterly: 'Quarterly',
  semiannual: 'Every 6 months',
  annual: 'Yearly',
  biennial: 'Every 2 years',
};

export const CATEGORY_LABELS = {
  general: 'General',
  background_checks: 'Background checks',
  client_rights: 'Client rights',
  clinical: 'Clinical care',
  emergency_preparedness: 'Emergency preparedness',
  employee_health: 'Employee health',
  governance: 'Governance',
  incident_reporting: 'Incident reporting',
  infection_control: 'Infection control',
  licensure: 'Licensing',
  personnel: 'Personnel',
  privacy_security: 'Privacy and security',
  quality: 'Quality',
  records: 'Records',
  supervision: 'Supervision',
  training: 'Training',
  workplace_safety: 'Workplace safety',
};
export type Category = keyof typeof CATEGORY_LABELS;
export const CATEGORIES = Object.keys(CATEGORY_LABELS) as Category[];

export const OBLIGATION_STATUSES = ['open', 'overdue', 'done', 'void'] as const;

export const LICENSE_TYPES = ['home_care', 'home_health', 'medicare'] as const;
export type LicenseType = (typeof LICENSE_TYPES)[number];

export const LICENSE_TYPE_LABELS: Record<LicenseType, string> = {
  home_care: 'Non-medical home care',
  home_health: 'Skilled home health',
  medicare: 'Medicare-certified',
};

export const POLICY_STATUSES = ['published', 'draft', 'archived'] as const;
export type PolicyStatus = (typeof POLICY_STATUSES)[number];

export const POLICY_STATUS_LABELS: Record<PolicyStatus, string> = {
  published: 'Published',
  draft: 'Draft',
  archived: 'Archived',
};

export const NO_ITEMS_DUE_LABEL = 'no items due';
export const VERIFY_LABEL = 'Verify against the regulation';
