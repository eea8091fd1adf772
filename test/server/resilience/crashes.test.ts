import { beforeAll, expect, test } from 'vitest';
import { listRows, updateRow } from '../../factories/agencies';
import { createNote } from '../../factories/clinical';
import { uploadImport } from '../../factories/imports';
import { runScheduledJob } from '../../factories/jobs';
import {
  buildSendRequest,
  createDirectConversation,
  listNumberedBodies,
  listStoredMessages,
} from '../../factories/messaging';
import { MOCK_MODEL_SCORE } from '../../support/model-server-mock';
import { connectSocket, createTestAgency } from '../harness';
import {
  buildClientFile,
  holdDatabaseLock,
  setUpDeployment,
  waitForBlockedQueries,
  waitUntilPassing,
} from './production-harness';

const deployment = setUpDeployment();
let server;

beforeAll(async () => {
  server = await deployment.startProcess();
});

async function killAndReplaceServer() {
  await server.stop('SIGKILL');
  server = await deployment.startProcess();
}

test('after SIGKILL during sends, resending the unacknowledged messages stores each once, in order', async () => {
  const { agency, adminClient, staffClient } = await createTestAgency();
  const conversation = await createDirectConversation(agency, adminClient.user, staffClient.user);
  const bodies = listNumberedBodies(60);
  const unacknowledgedRequests = new Set(
    bodies.map((body) => buildSendRequest(conversation, { body })),
  );
  const { socket } = await connectSocket(adminClient, server.url);
  for (const request of unacknowledgedRequests) {
    socket.emit('message:send', request, () => {
      unacknowledgedRequests.delete(request);
      if (unacknowledgedRequests.size === 50) server.child.kill('SIGKILL');
    });
  }
  await waitUntilPassing(() => expect(socket.connected).toBe(false));
  await killAndReplaceServer();

  const { socket: newSocket } = await connectSocket(adminClient, server.url);
  for (const request of unacknowledgedRequests)
    await newSocket.emitWithAck('message:send', request);

  const messages = await listStoredMessages(agency, conversation);
  expect(messages.map(({ body }) => body)).toEqual(bodies);
});

test('SIGKILL during an import stores no row, so repeating the import creates them all', async () => {
  const { ownerClient } = await createTestAgency();
  const importClients = () =>
    uploadImport(server.createClient(ownerClient), 'clients', buildClientFile(3000));
  // An import records its run after writing its rows, so this lock stops it just before its commit.
  const releaseLock = await holdDatabaseLock('lock table import_runs');
  const interruptedImport = Promise.allSettled([importClients()]);
  await waitForBlockedQueries(1);

  await killAndReplaceServer();
  releaseLock();

  expect(await interruptedImport).toMatchObject([{ status: 'rejected' }]);
  expect(await importClients()).toMatchObject({ body: { createdCount: 3000, unchangedCount: 0 } });
});

test('after SIGKILL during scoring, the note is scored when its lease expires', async () => {
  const { agency } = await createTestAgency();
  const resumeReplies = deployment.modelServer.pauseReplies();
  const note = await createNote(agency);
  await waitUntilPassing(() => expect(deployment.modelServer.noteTexts).toHaveLength(1));
  await killAndReplaceServer();
  resumeReplies();

  await updateRow('notes', note.id, { nextAttemptAt: new Date() });
  await runScheduledJob(agency, 'resume_note_scoring');

  await waitUntilPassing(async () =>
    expect(await listRows(agency, 'notes')).toMatchObject([{ score: MOCK_MODEL_SCORE }]),
  );
});
