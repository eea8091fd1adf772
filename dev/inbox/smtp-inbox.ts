import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  receivedAt: string;
  signInCode: string | undefined;
  setupToken: string | undefined;
}

export interface SmtpInbox {
  url: string;
  /** Oldest first. */
  mails: ReceivedMail[];
  findLatestMail(to: string): ReceivedMail | undefined;
  close(): Promise<void>;
}

interface SmtpInboxOptions {
  port?: number;
  onMail?: (mail: ReceivedMail) => void;
}

/** A loopback SMTP server that keeps what it receives in memory. */
export async function startSmtpInbox({
  port = 0,
  onMail,
}: SmtpInboxOptions = {}): Promise<SmtpInbox> {
  const mails: ReceivedMail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, done): void {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        const mail = {
          to: session.envelope.rcptTo[0]?.address ?? '',
          subject,
          text,
          receivedAt: new Date().toISOString(),
          signInCode: /code is (\d{6})/.exec(text)?.[1],
          setupToken: /setup\?token=(\S+)/.exec(text)?.[1],
        };
        mails.push(mail);
        onMail?.(mail);
        done();
      }, done);
    },
  });
  const listener = smtpServer.listen(port, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    mails,
    findLatestMail: (to) => mails.findLast((mail) => mail.to === to),
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
