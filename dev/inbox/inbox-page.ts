import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { ReceivedMail, SmtpInbox } from './smtp-inbox';

function formatMail({ receivedAt, to, subject, text }: ReceivedMail): string {
  return `To: ${to}\nSubject: ${subject}\nDate: ${new Date(receivedAt).toLocaleString()}\n\n${text}`;
}

/** Lists the inbox's mail as plain text, newest first, on loopback only. */
export async function startInboxPage(inbox: SmtpInbox, port: number): Promise<Server> {
  const server = createServer((_request, response) => {
    response.writeHead(200, { 'content-type': 'text/plain; charset=utf-8' });
    response.end(
      inbox.mails
        .toReversed()
        .map(formatMail)
        .join(`\n${'─'.repeat(72)}\n\n`) || 'No mail yet.',
    );
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return server;
}
