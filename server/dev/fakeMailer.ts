import type { Mailer, MailMessage } from '../src/shared/mail/Mailer.js';

export interface FakeMailer extends Mailer {
  sentMessages: MailMessage[];
}

/** Records each message and passes it to `onMessage` instead of sending it. */
export function createFakeMailer(onMessage?: (message: MailMessage) => void): FakeMailer {
  const sentMessages: MailMessage[] = [];
  return {
    sentMessages,
    async sendMail(message) {
      sentMessages.push(message);
      onMessage?.(message);
    },
  };
}

export function printMail({ to, subject, text }: MailMessage): void {
  console.log(`\nMail to ${to}: ${subject}\n\n${text}\n`);
}
