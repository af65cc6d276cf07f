import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { createLogger } from '../../src/logger';
import { buildTransportOptions, createSmtpMailer } from '../../src/outbound/smtp-mailer';

const MAIL = { to: 'elena@example.com', subject: 'Confirm your address', text: 'ABCD-2345' };

/** Starts an SMTP server on a loopback port until the test ends. */
async function startMailServer(options = {}, urlPrefix = 'smtp://') {
  const receivedMails = [];
  const server = new SMTPServer({
    authOptional: true,
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth: ({ username, password }, _session, done) =>
      done(null, { user: { username, password } }),
    async onData(stream, { user, envelope }, done) {
      receivedMails.push({ user, recipients: envelope.rcptTo, source: await text(stream) });
      done();
    },
    ...options,
  });
  // A client that refuses the certificate aborts the handshake.
  server.on('error', () => undefined);
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => server.close());

  const logLines = [];
  const logger = createLogger('info', { write: (line) => logLines.push(line) });
  const url = `${urlPrefix}127.0.0.1:${listener.address().port}`;
  const mailer = createSmtpMailer(url, 'Portal <portal@example.org>', logger);
  return { mailer, receivedMails, logLines };
}

function refuseRecipients(responseCode) {
  return {
    onRcptTo: ({ address }, _session, done) =>
      done(Object.assign(new Error(address), { responseCode })),
  };
}

test('a mail arrives with its sender, subject and text', async () => {
  const { mailer, receivedMails } = await startMailServer();

  await mailer.sendMail(MAIL);

  expect(receivedMails).toMatchObject([{ recipients: [{ address: MAIL.to }] }]);
  expect(receivedMails[0].source.split('\r\n')).toEqual(
    expect.arrayContaining([
      'From: Portal <portal@example.org>',
      `Subject: ${MAIL.subject}`,
      MAIL.text,
    ]),
  );
});

test('credentials in the URL are percent-decoded', async () => {
  const { mailer, receivedMails } = await startMailServer({}, 'smtp://a%40b:p%2Fw@');

  await mailer.sendMail(MAIL);

  expect(receivedMails[0].user).toEqual({ username: 'a@b', password: 'p/w' });
});

test('a temporary refusal rejects, so that the job is retried', async () => {
  const { mailer } = await startMailServer(refuseRecipients(451));

  await expect(mailer.sendMail(MAIL)).rejects.toMatchObject({ responseCode: 451 });
});

test('an unknown mailbox is logged without its address, and not retried', async () => {
  const { mailer, logLines } = await startMailServer(refuseRecipients(550));

  await mailer.sendMail(MAIL);

  expect(logLines.join()).toContain('mail recipient refused');
  expect(logLines.join()).not.toContain(MAIL.to);
});

test('an untrusted certificate is refused', async () => {
  const { mailer } = await startMailServer({ secure: true }, 'smtps://');

  await expect(mailer.sendMail(MAIL)).rejects.toThrow(/certificate/);
});

test.for([
  'smtp://mail.example.org',
  'smtp://mail.example.org?requireTLS=false&ignoreTLS=true',
  'smtp://127.0.0.1.example.org',
])('%s requires TLS', (url) => {
  expect(buildTransportOptions(url)).toMatchObject({ requireTLS: true, ignoreTLS: false });
});
