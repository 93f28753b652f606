export interface Email {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Rejects unless the mail server accepted `email`. */
  sendEmail(email: Email): Promise<void>;
}
