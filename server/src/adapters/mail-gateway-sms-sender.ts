import type { Mailer } from './mailer';
import { SmsSender, type SmsMessage } from './sms-sender';

export const NUMBER_PLACEHOLDER = '{number}';

/** Sends through the institution's mail-to-SMS gateway. */
export class MailGatewaySmsSender extends SmsSender {
  constructor(
    private readonly mailer: Mailer,
    private readonly addressTemplate: string,
  ) {
    super();
  }

  sendSms({ to, text }: SmsMessage): Promise<void> {
    return this.mailer.sendMail({
      to: this.addressTemplate.replace(NUMBER_PLACEHOLDER, to),
      // Short, because some gateways put the subject before the text.
      subject: 'Wardtally',
      text,
    });
  }
}
