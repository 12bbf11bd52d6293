import { createTransport } from 'nodemailer';

interface EmailMessage {
  /** Stays the same across retries, so that a mail client can drop a duplicate. */
  id: string;
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  send(message: EmailMessage): Promise<void>;
  close(): void;
}

/** `smtpUrl` is `smtp://` or `smtps://`, with credentials if the server needs them. */
export function createSmtpMailer(smtpUrl: string, sender: { name: string; address: string }): Mailer {
  const transport = createTransport({ url: smtpUrl, pool: true, connectionTimeout: 15_000, socketTimeout: 60_000 });
  const senderDomain = sender.address.slice(sender.address.lastIndexOf('@') + 1);
  return {
    async send({ id, ...message }) {
      await transport.sendMail({ ...message, from: sender, messageId: `<${id}@${senderDomain}>` });
    },
    close: () => transport.close(),
  };
}
