import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { Message } from '@hearthline/contracts/messaging/schemas';
import type { UserScope } from '@hearthline/server/infrastructure/context';
import { runAgencyTransaction } from '@hearthline/server/infrastructure/database/transactions';
import type { Dependencies } from '@hearthline/server/infrastructure/dependencies';
import { renderPdf } from '@hearthline/server/infrastructure/pdf/render-pdf';
import { storeGeneratedFile } from '@hearthline/server/modules/files/uploads';
import { createConversation } from '@hearthline/server/modules/messaging/conversations';
import { markRead } from '@hearthline/server/modules/messaging/receipts';
import { sendMessage } from '@hearthline/server/modules/messaging/send-message';
import { Resvg } from '@resvg/resvg-js';
import { addMinutes, subMinutes } from 'date-fns';
import { DEMO_CONVERSATIONS, type DemoConversation, type DemoMessage } from './conversations';
import { DEMO_AGENCY } from './logins';
import { runAsUser } from './users';

const PDF_LINES: Record<string, string[]> = {
  'Medication list.pdf': ['Warfarin 5 mg, every evening', 'Metoprolol 25 mg, twice a day'],
  'On-call rotation.pdf': ['Weeks 1 and 3: Grace Kim', 'Weeks 2 and 4: Luis Ortega'],
};

async function renderAttachment(fileName: string): Promise<Uint8Array> {
  const lines = PDF_LINES[fileName];
  if (lines) {
    const title = fileName.replace('.pdf', '');
    return renderPdf({
      title,
      author: DEMO_AGENCY.name,
      content: [{ text: title, style: 'title' }, { ul: lines }],
    });
  }
  const svg = await readFile(new URL('./pill-organizer.svg', import.meta.url));
  return new Resvg(svg, { font: { loadSystemFonts: false } }).render().asPng();
}

function loadUserScope(dependencies: Dependencies, firstName: string): Promise<UserScope> {
  const email = `${firstName.toLowerCase()}@bluebonnet.example`;
  return runAsUser(dependencies, { email }, async ({ agency, actor, user, sessionId }) => ({
    dependencies,
    agency,
    actor,
    user,
    sessionId,
  }));
}

async function sendDemoMessage(
  dependencies: Dependencies,
  conversationId: string,
  { sender, minutesAgo, body = '', stat = false, fileName }: DemoMessage,
): Promise<Message> {
  const scope = await loadUserScope(dependencies, sender);
  const file = fileName
    ? await storeGeneratedFile(scope, fileName, await renderAttachment(fileName))
    : undefined;
  const request = {
    conversationId,
    clientMessageId: randomUUID(),
    body,
    stat,
    attachmentUrl: file?.url,
  };
  return runAgencyTransaction(scope, (context) =>
    sendMessage({ ...context, now: subMinutes(context.now, minutesAgo) }, request),
  );
}

function readMessages(scope: UserScope, messages: Message[]): Promise<void> {
  return runAgencyTransaction(scope, async (context) => {
    for (const { id, conversationId, sequenceNumber, sentAt } of messages) {
      await markRead(
        { ...context, now: addMinutes(sentAt, 1) },
        { conversationId, sequenceNumber, statMessageId: id },
      );
    }
  });
}

async function seedConversation(
  dependencies: Dependencies,
  { name, members, messages, unreadCounts = {} }: DemoConversation,
): Promise<void> {
  const scopes = await Promise.all(members.map((member) => loadUserScope(dependencies, member)));
  const memberIds = scopes.map(({ user }) => user.id);
  const creatorScope = await loadUserScope(dependencies, members[0]);
  const { id } = await runAgencyTransaction(creatorScope, (context) =>
    createConversation(
      context,
      name ? { type: 'group', name, memberIds } : { type: 'direct', memberIds },
    ),
  );

  const sentMessages: Message[] = [];
  for (const message of messages)
    sentMessages.push(await sendDemoMessage(dependencies, id, message));
  for (const member of members) {
    const readCount = messages.length - (unreadCounts[member] ?? 0);
    await readMessages(await loadUserScope(dependencies, member), sentMessages.slice(0, readCount));
  }
}

export async function seedMessaging(dependencies: Dependencies): Promise<void> {
  await Promise.all(
    DEMO_CONVERSATIONS.map((conversation) => seedConversation(dependencies, conversation)),
  );
}
