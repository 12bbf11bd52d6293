import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { getPort } from './getPort';

export interface ReceivedEmail {
  messageId: string;
  to: string;
  subject: string;
  text: string;
  html: string;
  receivedAt: string;
}

/** A local SMTP server that keeps what it receives in memory. */
export class SmtpInbox {
  /** While true, every message is refused with a temporary failure. */
  isRefusing = false;
  /** Empty until `start` resolves. */
  url = '';
  private readonly emails: ReceivedEmail[] = [];
  private readonly server = new SMTPServer({
    authOptional: true,
    // The library's bundled certificate has expired.
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, _session, callback) => {
      buffer(stream)
        .then((message) => this.receive(message))
        .then(() => callback(), callback);
    },
  });

  /** Listens on a free port and returns the `smtp://` URL. */
  async start(): Promise<string> {
    const listener = this.server.listen(0, '127.0.0.1');
    await once(listener, 'listening');
    // A sender that disconnects in the middle of a message causes an 'error' event, and sends the message again.
    this.server.on('error', () => undefined);
    this.url = `smtp://127.0.0.1:${getPort(listener)}`;
    return this.url;
  }

  close(): Promise<void> {
    return new Promise((resolve) => this.server.close(resolve));
  }

  clear(): void {
    this.emails.length = 0;
  }

  /** Newest first. */
  listEmails(to?: string): ReceivedEmail[] {
    return this.emails.filter((email) => to === undefined || email.to === to.trim().toLowerCase());
  }

  private async receive(message: Buffer): Promise<void> {
    if (this.isRefusing) {
      throw Object.assign(new Error('inbox is refusing messages'), { responseCode: 451 });
    }
    const { messageId = '', to, subject = '', text = '', html = '' } = await PostalMime.parse(message);
    const receivedAt = new Date().toISOString();
    this.emails.unshift({ messageId, to: to?.[0]?.address ?? '', subject, text, html, receivedAt });
  }
}
