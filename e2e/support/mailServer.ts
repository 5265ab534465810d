import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { expect } from '@playwright/test';
import { type ParsedMail, simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** An SMTP server on the loopback interface that keeps what it receives. */
export class MailServer {
  private readonly emails: { recipients: string[]; mail: ParsedMail }[] = [];

  private readonly server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, { envelope }, callback) => {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      simpleParser(stream).then((mail) => {
        this.emails.push({ recipients, mail });
        callback();
      }, callback);
    },
  });

  /** Listens on a free port. */
  async start(): Promise<void> {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
  }

  getUrl(): string {
    return `smtp://127.0.0.1:${(this.server.server.address() as AddressInfo).port}`;
  }

  stop(): Promise<void> {
    return new Promise((resolve) => this.server.close(resolve));
  }

  /** Returns the text of the first email to `recipient` whose subject contains `subject`. */
  async waitForEmail(recipient: string, subject: string): Promise<string> {
    const findText = () =>
      this.emails.find(
        ({ recipients, mail }) => recipients.includes(recipient) && mail.subject?.includes(subject),
      )?.mail.text;
    await expect.poll(findText, `email to ${recipient} with subject "${subject}"`).toBeDefined();
    return findText() ?? '';
  }
}
