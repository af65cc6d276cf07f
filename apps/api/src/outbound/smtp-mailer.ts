import { SECOND_MS } from '@portal/domain';
import { createTransport } from 'nodemailer';
import type { Logger } from 'pino';
import * as v from 'valibot';
import { LOOPBACK_HOST } from '../production-settings';
import type { Mailer } from './mailer';

const SMTP_TIMEOUT_MS = 15 * SECOND_MS;
const IMPLICIT_TLS_PORT = 465;
const SUBMISSION_PORT = 587;

/** RFC 5321's permanent replies about the mailbox itself. */
const RecipientRefusalSchema = v.object({
  command: v.literal('RCPT TO'),
  responseCode: v.picklist([501, 550, 551, 553]),
});

/** Ignores the query string, through which nodemailer's own URL parser lets TLS be disabled. */
export function buildTransportOptions(smtpUrl: string) {
  const { protocol, hostname, port, username, password } = new URL(smtpUrl);
  const isImplicitTls = protocol === 'smtps:';
  const isLoopback = LOOPBACK_HOST.test(hostname);
  return {
    host: hostname.replace(/^\[|\]$/g, ''),
    port: Number(port) || (isImplicitTls ? IMPLICIT_TLS_PORT : SUBMISSION_PORT),
    secure: isImplicitTls,
    requireTLS: !isLoopback,
    // A local relay commonly offers STARTTLS with a self-signed certificate.
    ignoreTLS: isLoopback,
    auth: username
      ? { user: decodeURIComponent(username), pass: decodeURIComponent(password) }
      : undefined,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  };
}

export function createSmtpMailer(smtpUrl: string, from: string, logger: Logger): Mailer {
  const transport = createTransport(buildTransportOptions(smtpUrl));
  return {
    async sendMail(mail) {
      try {
        await transport.sendMail({
          ...mail,
          from,
          headers: { 'Auto-Submitted': 'auto-generated' },
        });
      } catch (error) {
        if (!v.is(RecipientRefusalSchema, error)) throw error;
        logger.warn({ responseCode: error.responseCode }, 'mail recipient refused');
      }
    },
  };
}
