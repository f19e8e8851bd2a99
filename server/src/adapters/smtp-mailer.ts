import { createTransport, type Transporter } from 'nodemailer';
import type { ServerConfig } from '../config';
import { Mailer, MailUnavailableError, type MailMessage } from './mailer';

const TIMEOUT_MS = 8000;

export class SmtpMailer extends Mailer {
  private readonly transport: Transporter;

  constructor(config: Pick<ServerConfig, 'SMTP_URL' | 'MAIL_FROM'>) {
    super();
    const url = new URL(config.SMTP_URL);
    const credentials = url.username
      ? {
          user: decodeURIComponent(url.username),
          pass: decodeURIComponent(url.password),
        }
      : undefined;
    this.transport = createTransport(
      {
        host: url.hostname,
        port: url.port ? Number(url.port) : undefined,
        secure: url.protocol === 'smtps:',
        auth: credentials,
        // Otherwise credentials go in cleartext if STARTTLS is not offered.
        requireTLS: credentials !== undefined,
        connectionTimeout: TIMEOUT_MS,
        greetingTimeout: TIMEOUT_MS,
        socketTimeout: TIMEOUT_MS,
      },
      { from: { name: 'Wardtally', address: config.MAIL_FROM } },
    );
  }

  /** Connects and authenticates without sending a message. */
  async verifyConnection(): Promise<void> {
    await this.transport.verify();
  }

  async sendMail({ to, subject, text }: MailMessage): Promise<void> {
    try {
      await this.transport.sendMail({
        to: { name: '', address: to },
        subject,
        text,
      });
    } catch (cause) {
      throw new MailUnavailableError('SMTP delivery failed', { cause });
    }
  }
}
