import { createTransport } from 'nodemailer';

import type { Config } from '../config/config.js';
import type { Mailer } from './Mailer.js';

export function createSmtpMailer(config: Config): Mailer {
  const transport = createTransport(config.SMTP_URL);
  const from = { name: 'Brickorbit', address: config.MAIL_FROM ?? config.SUPPORT_EMAIL };
  return {
    async sendMail(message) {
      await transport.sendMail({ from, ...message });
    },
  };
}
