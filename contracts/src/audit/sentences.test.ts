import { expect, test } from 'vitest';
import { summarizeAuditDetails } from './details';
import { describeAuditEvent } from './sentences';
import { AUDIT_ACTIONS, AUDIT_ENTITIES } from './vocabulary';

function buildEvent(overrides) {
  return {
    actorType: 'user',
    actorName: 'Dana',
    action: 'update',
    entity: 'shift',
    entityId: 'id',
    recordName: null,
    details: {},
    detailNames: {},
    ...overrides,
  };
}

test('no action or entity leaves a placeholder or an identifier in its sentence', () => {
  const sentences = AUDIT_ACTIONS.flatMap((action) =>
    AUDIT_ENTITIES.map((entity) =>
      describeAuditEvent(buildEvent({ action, entity, recordName: 'Ruth' })),
    ),
  );

  expect(sentences.filter((sentence) => /[{}_]|undefined| $/.test(sentence))).toEqual([]);
});

test.each([
  [
    { action: 'view', entity: 'note', recordName: 'Ruth Vance' },
    'Dana opened a note about Ruth Vance',
  ],
  [{ action: 'leave', entity: 'conversation' }, 'Dana left a conversation'],
  [
    { actorType: 'api_key', actorName: 'EVV', action: 'import', entityId: null },
    'API key “EVV” imported shifts',
  ],
  [
    { actorName: '{record} $&', action: 'invite', entity: 'user', recordName: '{actor}' },
    '{record} $& invited {actor}',
  ],
])('describes %j', (overrides, expected) => {
  expect(describeAuditEvent(buildEvent(overrides))).toBe(expected);
});

test.each([
  [{ newRole: 'don', oldRole: 'staff' }, 'Role: Staff to Director of nursing'],
  [{ oldAmountCents: null, newAmountCents: 13_600 }, 'Amount: None to $136.00'],
  [{ createdCount: 1200, updatedCount: 0 }, 'Created: 1,200'],
  [{ dueDate: '2027-02-21' }, 'Due date: Feb 21, 2027'],
  [{ shiftId: 'id', type: 'missed_visit' }, 'Type: Missed visit'],
  [
    { setting: 'gpsMismatchFeet', oldValue: 500, newValue: 1000 },
    'GPS mismatch: 500 ft to 1,000 ft',
  ],
])('summarizes the details %j', (details, expected) => {
  expect(summarizeAuditDetails(buildEvent({ entity: 'agency', details }))).toBe(expected);
});
