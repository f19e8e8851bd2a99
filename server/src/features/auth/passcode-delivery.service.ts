import { Inject, Injectable } from '@nestjs/common';
import {
  ApiError,
  PASSCODE_TTL_MINUTES,
  type PasscodeChannel,
} from '@wardtally/domain';
import type { DirectoryAccount } from '../../adapters/directory';
import { Mailer } from '../../adapters/mailer';
import { normalizeMobileNumber, SmsSender } from '../../adapters/sms-sender';

type PasscodeSender = (passcode: string) => Promise<void>;

/** Fits into one SMS of 160 characters. */
function buildPasscodeText(passcode: string): string {
  return [
    `Your Wardtally passcode is ${passcode}.`,
    `It works once, for ${PASSCODE_TTL_MINUTES} minutes. If you did not ask for it, ignore this message.`,
  ].join('\n\n');
}

/** Sends passcodes only to the address or number that the directory holds. */
@Injectable()
export class PasscodeDeliveryService {
  constructor(
    private readonly mailer: Mailer,
    @Inject(SmsSender) private readonly smsSender: SmsSender | null,
  ) {}

  listChannels(): PasscodeChannel[] {
    return this.smsSender ? ['email', 'sms'] : ['email'];
  }

  /** Throws a 422 if `account` cannot be reached through `channel`. */
  createSender(
    account: DirectoryAccount,
    channel: PasscodeChannel,
  ): PasscodeSender {
    return channel === 'sms'
      ? this.createSmsSender(account)
      : this.createMailSender(account);
  }

  private createMailSender({ email }: DirectoryAccount): PasscodeSender {
    return passcode =>
      this.mailer.sendMail({
        to: email,
        subject: 'Your Wardtally passcode',
        text: buildPasscodeText(passcode),
      });
  }

  private createSmsSender({ mobileNumber }: DirectoryAccount): PasscodeSender {
    const { smsSender } = this;
    if (!smsSender) {
      throw new ApiError(
        422,
        'sms_not_configured',
        'Your institution does not send passcodes by text message. Use email instead.',
      );
    }
    const to = mobileNumber && normalizeMobileNumber(mobileNumber);
    if (!to) {
      throw new ApiError(
        422,
        'no_mobile_number',
        'The institution system has no mobile number for you. Use email instead.',
      );
    }
    return passcode =>
      smsSender.sendSms({ to, text: buildPasscodeText(passcode) });
  }
}
