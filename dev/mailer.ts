import type { Mail, Mailer } from '../apps/api/src/outbound/mailer';

/** A stand-in that contacts nothing. It passes each mail to `onMail`. */
export function createLocalMailer(onMail: (mail: Mail) => void): Mailer {
  return {
    sendMail(mail) {
      onMail(mail);
      return Promise.resolve();
    },
  };
}

/** Writes to standard error, because `npm run dev` hides the servers' standard output. */
export function printMail({ to, subject, text }: Mail): void {
  process.stderr.write(`\nMail (not sent) to ${to}: ${subject}\n${text.replace(/^/gm, '  ')}\n\n`);
}
