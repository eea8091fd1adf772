import { describe, expect, test } from 'vitest';
import { uploadTestFile } from '../../../../test/factories/files';
import { setUpTestServer } from '../../../../test/server/harness';
import { createTestConversation } from '../../../../test/server/messaging-harness';

setUpTestServer();

describe('an attachment', () => {
  async function sendAttachment() {
    const testConversation = await createTestConversation();
    const { body: file } = await uploadTestFile(testConversation.adminClient);
    const { message } = await testConversation.sendAsAdmin({ body: '', attachmentUrl: file.url });
    return { ...testConversation, file, message };
  }

  test('needs no body, and the message describes it', async () => {
    const { file, message } = await sendAttachment();

    expect(message).toMatchObject({
      attachmentUrl: file.url,
      attachmentMime: 'image/png',
      attachmentName: 'photo.png',
      attachmentSize: file.size,
    });
  });

  test('is in the history as it was acknowledged', async () => {
    const { conversation, staffClient, message } = await sendAttachment();

    const { body } = await staffClient.get(`/conversations/${conversation.id}/messages`);

    expect(body.items).toEqual([message]);
  });

  test('is readable by a member and not by the owner', async () => {
    const { file, staffClient, ownerClient } = await sendAttachment();

    expect((await staffClient.get(file.url)).status).toBe(200);
    expect((await ownerClient.get(file.url)).status).toBe(403);
  });

  test('of a retry stays unattached', async () => {
    const { adminClient, staffClient, sendAsAdmin, message } = await sendAttachment();
    const { body: secondFile } = await uploadTestFile(adminClient);

    await sendAsAdmin({ clientMessageId: message.clientMessageId, attachmentUrl: secondFile.url });

    expect((await staffClient.get(secondFile.url)).status).toBe(403);
  });

  test("cannot be another user's upload", async () => {
    const { ownerClient, sendAsAdmin } = await createTestConversation();
    const { body: file } = await uploadTestFile(ownerClient);

    expect((await sendAsAdmin({ attachmentUrl: file.url })).error.code).toBe('file_unavailable');
  });
});
