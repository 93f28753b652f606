import { createTransport } from 'nodemailer';
import type { Email, Mailer } from './mailer';

interface SmtpSettings {
  /** For example "smtps://user:password@smtp.example.com". */
  url: string;
  fromAddress: string;
}

export class SmtpMailer implements Mailer {
  /** `getSettings` is a function because a secret is readable only during a request. */
  constructor(private readonly getSettings: () => SmtpSettings) {}

  async sendEmail({ to, subject, text }: Email): Promise<void> {
    const { url, fromAddress } = this.getSettings();
    await createTransport(url).sendMail({
      from: { name: 'Sorrel', address: fromAddress },
      to,
      subject,
      text,
    });
  }
}
