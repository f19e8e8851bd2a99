import { MailDev } from 'maildev';

/** Starts an SMTP server that delivers nothing, and a web page of its mail. */
export function startMailbox(
  smtpPort: number,
  webPort: number,
): ReturnType<MailDev['start']> {
  return new MailDev({
    smtp: smtpPort,
    web: webPort,
    ip: '127.0.0.1',
    webIp: '127.0.0.1',
    hideExtensions: ['STARTTLS'],
    silent: true,
  }).start();
}
