import type { AuditEntity } from './vocabulary';

interface EntityText {
  label: string;
  /** For an event about one record whose name is not available. */
  singular: string;
  /** For an event without an `entityId`. */
  plural: string;
  /** A template with the placeholder `{name}`. */
  named?: string;
}

export const ENTITY_TEXTS: Record<AuditEntity, EntityText> = {
  agency: { label: 'Agency', singular: 'the agency', plural: 'the agency' },
  user: { label: 'User', singular: 'a user', plural: 'users', named: '{name}' },
  session: { label: 'Session', singular: 'a session', plural: 'sessions' },
  device: { label: 'Phone', singular: 'a phone', plural: 'phones' },
  api_key: {
    label: 'API key',
    singular: 'an API key',
    plural: 'API keys',
    named: 'the API key “{name}”',
  },
  route: { label: 'Request', singular: 'a request', plural: 'requests' },
  audit_log: { label: 'Audit log', singular: 'the audit log', plural: 'the audit log' },
  notification: { label: 'Notification', singular: 'a notification', plural: 'notifications' },
  push_token: {
    label: 'Push notifications',
    singular: 'push notifications on a phone',
    plural: 'push notifications on a phone',
  },
  file: { label: 'File', singular: 'a file', plural: 'files' },
  employee: {
    label: 'Employee',
    singular: 'an employee',
    plural: 'employees',
    named: 'employee {name}',
  },
  client: { label: 'Client', singular: 'a client', plural: 'clients', named: 'client {name}' },
  credential: {
    label: 'Credential',
    singular: 'a credential',
    plural: 'credentials',
    named: 'a credential of {name}',
  },
  credential_requirement: {
    label: 'Required credentials',
    singular: 'the required credentials',
    plural: 'the required credentials',
  },
  availability: {
    label: 'Availability',
    singular: 'an employee’s availability',
    plural: 'availability',
    named: 'the availability of {name}',
  },
  shift: { label: 'Shift', singular: 'a shift', plural: 'shifts', named: 'the shift for {name}' },
  exception: {
    label: 'Shift exception',
    singular: 'a shift exception',
    plural: 'shift exceptions',
    named: 'an exception for {name}',
  },
  conversation: {
    label: 'Conversation',
    singular: 'a conversation',
    plural: 'conversations',
    named: 'the conversation “{name}”',
  },
  message: { label: 'Message', singular: 'a message', plural: 'messages' },
  note: { label: 'Note', singular: 'a note', plural: 'notes', named: 'a note about {name}' },
  clinical_alert: {
    label: 'Clinical alert',
    singular: 'a clinical alert',
    plural: 'clinical alerts',
    named: 'an alert about {name}',
  },
  care_metric: { label: 'Care metric', singular: 'a care metric', plural: 'care metrics' },
  vital_threshold: {
    label: 'Vital sign limits',
    singular: 'the vital sign limits',
    plural: 'the vital sign limits',
  },
  revenue: { label: 'Revenue', singular: 'revenue', plural: 'revenue' },
  pnl: { label: 'P&L', singular: 'the P&L', plural: 'the P&L' },
  budget: { label: 'Budget', singular: 'the budget', plural: 'the budget' },
  policy: {
    label: 'Policy',
    singular: 'a policy',
    plural: 'policies',
    named: 'the policy “{name}”',
  },
  obligation: {
    label: 'Obligation',
    singular: 'an obligation',
    plural: 'obligations',
    named: 'the obligation “{name}”',
  },
  requirement: {
    label: 'State requirement',
    singular: 'a requirement',
    plural: 'requirements',
    named: 'the requirement “{name}”',
  },
  survey_binder: {
    label: 'Survey binder',
    singular: 'the survey binder',
    plural: 'the survey binder',
  },
  fhir_source: {
    label: 'FHIR connection',
    singular: 'the FHIR connection',
    plural: 'the FHIR connection',
  },
};
