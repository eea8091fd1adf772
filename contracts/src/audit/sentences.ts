import { ACTION_TEXTS, SENTENCE_OVERRIDES } from './action-texts';
import { ENTITY_TEXTS } from './entity-texts';
import type { AuditEvent } from './schemas';

/** One pass, so that a placeholder inside a value stays text. */
function fillTemplate(template: string, values: Record<string, string>): string {
  return template.replace(/\{(\w+)\}/g, (_match, name: string) => values[name] ?? '');
}

export function describeActor({ actorType, actorName }: AuditEvent): string {
  switch (actorType) {
    case 'user':
      return actorName ?? 'A user';
    case 'api_key':
      return `API key “${actorName}”`;
    case 'job':
      return 'Hearthline';
    case 'operator':
      return 'The provider';
  }
}

function describeRecord({ entity, entityId, recordName }: AuditEvent): string {
  const { singular, plural, named } = ENTITY_TEXTS[entity];
  if (named && recordName) return fillTemplate(named, { name: recordName });
  return entityId ? singular : plural;
}

/** "Dana Whitfield changed the role of Marcus Bell". */
export function describeAuditEvent(event: AuditEvent): string {
  const template =
    SENTENCE_OVERRIDES[`${event.action} ${event.entity}`] ?? ACTION_TEXTS[event.action].sentence;
  return fillTemplate(template, { actor: describeActor(event), record: describeRecord(event) });
}
