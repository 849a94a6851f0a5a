import type { FastifyInstance } from 'fastify';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { StandInOptions } from '../options';
import { mailboxPage, type Mail } from './page';

const KEPT = 200;
const MAX_BYTES = 10 * 1024 * 1024;

/**
 * Stands in for a mail service: it takes SMTP on loopback and delivers nothing. `/mailbox` shows
 * what it took, and `/mail?to=` gives the same as JSON, newest first.
 */
export async function mailStandIn(app: FastifyInstance, { settings }: StandInOptions) {
  const smtpPort = Number(new URL(settings.mail.smtpUrl).port);
  const mailbox: Mail[] = [];

  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    size: MAX_BYTES,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then((mail) => {
        mailbox.unshift({
          messageId: mail.messageId ?? '',
          to: envelope.rcptTo.map(({ address }) => address).join(', '),
          from: mail.from?.text ?? '',
          subject: mail.subject ?? '',
          text: mail.text ?? '',
          at: new Date().toISOString(),
        });
        mailbox.splice(KEPT);
        done();
      }, done);
    },
  });
  await new Promise<void>((resolve, reject) => {
    // The listener stays, so that a client which drops its connection does not end the process.
    smtp.on('error', reject).listen(smtpPort, '127.0.0.1', resolve);
  });
  app.addHook('onClose', (_app, done) => smtp.close(done));

  app.get<{ Querystring: { to?: string } }>('/mail', async ({ query: { to } }) => ({
    data: mailbox.filter((mail) => !to || mail.to.toLowerCase() === String(to).toLowerCase()),
  }));
  app.get('/mailbox', (_request, reply) =>
    reply.type('text/html; charset=utf-8').send(mailboxPage(mailbox)),
  );
}
