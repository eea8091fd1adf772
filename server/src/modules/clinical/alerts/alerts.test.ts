import { DEFAULT_VITAL_THRESHOLDS } from '@hearthline/contracts/clinical/vitals';
import { describe, expect, test } from 'vitest';
import { updateRow } from '../../../../../test/factories/agencies';
import { createNote } from '../../../../../test/factories/clinical';
import { createClient } from '../../../../../test/factories/directory';
import { listPushes } from '../../../../../test/factories/notifications';
import { createTestAgency, setUpTestServer } from '../../../../../test/server/harness';

setUpTestServer();

const FALL_TEXT = 'Ate well. Found her on the floor by the bed. Lungs clear.';

async function listOpenAlerts(client) {
  return (await client.get('/clinical-alerts')).body.items;
}

describe('raising', () => {
  test('quotes the sentence with the evidence', async () => {
    const { agency, donClient } = await createTestAgency();

    await createNote(agency, { text: FALL_TEXT });

    expect(await listOpenAlerts(donClient)).toMatchObject([
      { kind: 'fall', severity: 'high', detail: 'Found her on the floor by the bed' },
    ]);
  });

  test('joins the client’s open alert of the same kind', async () => {
    const { agency, donClient } = await createTestAgency();
    const { clientId } = await createNote(agency, { text: FALL_TEXT, ageHours: 5 });

    await createNote(agency, { clientId, text: 'She fell again' });

    expect(await listOpenAlerts(donClient)).toMatchObject([
      { noteCount: 2, detail: 'She fell again' },
    ]);
  });

  test('opens one alert for notes that are saved at once', async () => {
    const { agency, donClient } = await createTestAgency();
    const { id: clientId } = await createClient(agency);

    await Promise.all([1, 2, 3].map(() => createNote(agency, { clientId, text: FALL_TEXT })));

    expect(await listOpenAlerts(donClient)).toMatchObject([{ noteCount: 3 }]);
  });

  test('opens an alert per medication, with its code and severity', async () => {
    const { agency, donClient } = await createTestAgency();
    const { clientId } = await createNote(agency, { text: 'Ran out of Lasix.' });

    await createNote(agency, { clientId, text: 'Missed two doses of Coumadin.' });

    expect(await listOpenAlerts(donClient)).toMatchObject([
      { severity: 'high', medicationRxcui: '11289' },
      { severity: 'medium', medicationRxcui: '4603' },
    ]);
  });

  test('opens no alert for a note more than 14 days old', async () => {
    const { agency, donClient } = await createTestAgency();

    await createNote(agency, { text: FALL_TEXT, ageHours: 14 * 24 + 1 });

    expect(await listOpenAlerts(donClient)).toEqual([]);
  });

  test('flags text that repeats the client’s previous note', async () => {
    const { agency } = await createTestAgency();
    const text =
      'Alert and oriented, lungs clear, no edema. Filled the planner for the week and reviewed her diet. BP';
    const { clientId } = await createNote(agency, { text: `${text} 120/70`, ageHours: 48 });

    const note = await createNote(agency, { clientId, text: `${text} 126/74` });

    expect(note.alerts).toMatchObject([{ kind: 'copied_note', severity: 'low' }]);
  });

  test('applies the agency’s vital limits', async () => {
    const { agency, donClient } = await createTestAgency();
    await donClient.put('/vital-thresholds', { ...DEFAULT_VITAL_THRESHOLDS, systolicHigh: 160 });

    const note = await createNote(agency, { text: 'BP 164/80' });

    expect(note.alerts).toMatchObject([{ title: 'High blood pressure' }]);
  });

  test('applies a client’s own vital limit to that client only', async () => {
    const { agency, donClient } = await createTestAgency();
    const { id: clientId } = await createClient(agency);
    await donClient.put(`/clients/${clientId}/vital-thresholds`, {
      ...DEFAULT_VITAL_THRESHOLDS,
      oxygenLow: 87,
    });

    await createNote(agency, { clientId, text: 'SpO2 89%' });
    const otherNote = await createNote(agency, { text: 'SpO2 89%' });

    expect(await listOpenAlerts(donClient)).toMatchObject([{ noteId: otherNote.id }]);
  });

  test('refuses a high limit that is not above its low limit', async () => {
    const { donClient } = await createTestAgency();

    const response = await donClient.put('/vital-thresholds', {
      ...DEFAULT_VITAL_THRESHOLDS,
      pulseHigh: 50,
    });

    expect(response).toMatchObject({ status: 400, body: { field: 'pulseHigh' } });
  });
});

describe('pushes', () => {
  test('go to the DON and not to the owner', async () => {
    const { agency, donClient, ownerClient } = await createTestAgency();

    await createNote(agency, { text: FALL_TEXT });

    expect(await listPushes(agency, donClient.user)).toMatchObject([{ priority: 'high' }]);
    expect(await listPushes(agency, ownerClient.user)).toEqual([]);
  });

  test('go to the owner when no DON is active', async () => {
    const { agency, donClient, ownerClient } = await createTestAgency();
    await updateRow('users', donClient.user.id, { active: false });

    await createNote(agency, { text: FALL_TEXT });

    expect(await listPushes(agency, ownerClient.user)).toHaveLength(1);
  });

  test('repeat for a high finding that joins an open alert', async () => {
    const { agency, donClient } = await createTestAgency();
    const { clientId } = await createNote(agency, { text: FALL_TEXT });
    await listPushes(agency, donClient.user);

    await createNote(agency, { clientId, text: 'She fell again' });

    expect(await listPushes(agency, donClient.user)).toHaveLength(2);
  });

  test('skip a note more than 3 days old', async () => {
    const { agency, donClient } = await createTestAgency();

    await createNote(agency, { text: FALL_TEXT, ageHours: 73 });

    expect(await listPushes(agency, donClient.user)).toEqual([]);
  });
});

describe('acknowledging', () => {
  async function createFallAlertPath(agency) {
    const { alerts } = await createNote(agency, { text: FALL_TEXT });
    return `/clinical-alerts/${alerts[0].id}/acknowledge`;
  }

  test('moves the alert to the closed list with the action taken', async () => {
    const { agency, donClient } = await createTestAgency();

    await donClient.post(await createFallAlertPath(agency), { actionTaken: 'Sent a nurse' });

    expect(await listOpenAlerts(donClient)).toEqual([]);
    expect((await donClient.get('/clinical-alerts?status=closed')).body.items).toMatchObject([
      { acknowledgedBy: donClient.user.id, actionTaken: 'Sent a nurse' },
    ]);
  });

  test('needs an action unless it is a false alarm', async () => {
    const { agency, donClient } = await createTestAgency();

    const response = await donClient.post(await createFallAlertPath(agency), {});

    expect(response).toMatchObject({ status: 400, body: { field: 'actionTaken' } });
  });

  test('does not overwrite another user’s acknowledgement', async () => {
    const { agency, donClient, ownerClient } = await createTestAgency();
    const path = await createFallAlertPath(agency);
    await donClient.post(path, { actionTaken: 'Sent a nurse' });

    expect((await ownerClient.post(path, { falseAlarm: true })).body.code).toBe(
      'already_acknowledged',
    );
  });
});

test('pages through open alerts by severity, then by client', async () => {
  const { agency, donClient } = await createTestAgency();
  const earlier = await createNote(agency, {
    text: 'She fell. Has chest pain. Wound has pus.',
    ageHours: 2,
  });
  const later = await createNote(agency, { text: FALL_TEXT });

  const { body: firstPage } = await donClient.get('/clinical-alerts?limit=2');
  const { body: secondPage } = await donClient.get(
    `/clinical-alerts?cursor=${firstPage.nextCursor}`,
  );

  expect(
    [...firstPage.items, ...secondPage.items].map(({ severity, noteId }) => [severity, noteId]),
  ).toEqual([
    ['high', later.id],
    ['high', earlier.id],
    ['high', earlier.id],
    ['medium', earlier.id],
  ]);
});

test('starts the summary with the most urgent client', async () => {
  const { agency, donClient } = await createTestAgency();
  const { id: clientId } = await createClient(agency, { name: 'Eleanor Vance' });
  await createNote(agency, { clientId, text: 'She fell. BP 84/50.', ageHours: 2 });
  await createNote(agency, { text: 'Wound has pus.' });

  expect((await donClient.get('/clinical-alert-summary')).body.text).toBe(
    'Start with Eleanor Vance: a fall and low blood pressure. 1 other patient needs follow-up: 1 with signs of wound infection.',
  );
});
