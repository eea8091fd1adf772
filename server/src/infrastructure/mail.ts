import { createTransport } from 'nodemailer';
import type { Logger } from 'pino';
import { RequestError } from './errors';
import { isLoopbackHost } from './network';

const SMTP_TIMEOUT_MS = 8000;

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Rejects with a 503 `RequestError` when the SMTP server does not accept the mail. */
  sendMail(mail: Mail): Promise<void>;
}

export function createMailer(smtpUrl: string, from: string, logger: Logger): Mailer {
  // nodemailer reads its transport options from the query string.
  const url = new URL(smtpUrl);
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    url.searchParams.set(option, String(SMTP_TIMEOUT_MS));
  }
  const isLoopback = isLoopbackHost(url.hostname);
  url.searchParams.set('requireTLS', String(!isLoopback));
  url.searchParams.set('ignoreTLS', String(isLoopback));
  const transport = createTransport(url.href);

  return {
    async sendMail(mail): Promise<void> {
      try {
        await transport.sendMail({ from, ...mail });
      } catch (error) {
        logger.warn({ err: error }, 'SMTP delivery failed');
        throw new RequestError(
          503,
          'mail_unavailable',
          'We couldn’t send the email. Try again in a moment.',
        );
      }
    },
  };
}
