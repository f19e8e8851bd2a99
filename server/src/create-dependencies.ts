import { SystemClock } from './adapters/clock';
import type { Directory } from './adapters/directory';
import { MailGatewaySmsSender } from './adapters/mail-gateway-sms-sender';
import { SmtpMailer } from './adapters/smtp-mailer';
import type { ServerConfig } from './config';
import type { ServerDependencies } from './core.module';
import { createRelyingParty } from './features/passkeys/relying-party';
import { createLogger } from './logger';

/** Builds the argument of createServer from the settings. */
export function createDependencies(
  config: ServerConfig,
  directory: Directory,
): ServerDependencies {
  const mailer = new SmtpMailer(config);
  return {
    config,
    directory,
    mailer,
    smsSender: config.SMS_GATEWAY_ADDRESS
      ? new MailGatewaySmsSender(mailer, config.SMS_GATEWAY_ADDRESS)
      : null,
    relyingParty: createRelyingParty(config),
    clock: new SystemClock(),
    logger: createLogger(config.LOG_LEVEL),
  };
}
