/** Plain text only, so that user input in it is never interpreted as markup. */
export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export class MailUnavailableError extends Error {}

export abstract class Mailer {
  /** Rejects with MailUnavailableError unless the message was accepted. */
  abstract sendMail(message: MailMessage): Promise<void>;
}
