import { perServer, type Context } from '../context';

const TIMEOUT_MS = 10_000;

const transportOf = perServer(async ({ settings }) => {
  const { createTransport } = await import('nodemailer');
  return createTransport({
    url: settings.mail.smtpUrl,
    dnsTimeout: TIMEOUT_MS,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
});

/** Plain text only, so nothing that a user typed can become markup. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
}

/** Resolves with false when the recipient is refused for good, and rejects when a retry may help. */
export async function sendMail(ctx: Context, { to, subject, text }: Mail, id: string) {
  const { publicUrl, mail } = ctx.settings;
  try {
    const transport = await transportOf(ctx);
    await transport.sendMail({
      from: mail.from,
      // As an object it is one address, whatever commas it holds.
      to: { name: '', address: to.trim() },
      subject,
      text,
      // The same on a retry, so a mailbox shows the mail once.
      messageId: `<${id}@${new URL(publicUrl).hostname}>`,
    });
    return true;
  } catch (error) {
    const { code, command, responseCode = 0 } = error as Record<string, string & number>;
    if (command === 'RCPT TO' && responseCode >= 500) return false;
    // The server's own words quote the address, and this message is logged.
    throw new Error(`SMTP failed: ${code} ${responseCode}`);
  }
}
