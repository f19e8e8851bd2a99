import {
  Global,
  Module,
  type DynamicModule,
  type OnApplicationShutdown,
  type Provider,
} from '@nestjs/common';
import { Pool } from 'pg';
import type { Logger } from 'pino';
import { Clock } from './adapters/clock';
import { Directory } from './adapters/directory';
import { Mailer } from './adapters/mailer';
import { SmsSender } from './adapters/sms-sender';
import { CONFIG, type ServerConfig } from './config';
import { createPool, Database } from './db/database';
import {
  RELYING_PARTY,
  type RelyingParty,
} from './features/passkeys/relying-party';
import { WriteService } from './http/write.service';
import { LOGGER } from './logger';
import { MailWorker } from './mail/mail.worker';
import { SignedLinksService } from './pages/signed-links.service';

export interface ServerDependencies {
  config: ServerConfig;
  logger: Logger;
  clock: Clock;
  directory: Directory;
  mailer: Mailer;
  /** Null if the institution has no SMS gateway. */
  smsSender: SmsSender | null;
  relyingParty: RelyingParty;
}

/** Provides the dependencies that every feature module can inject. */
@Global()
@Module({})
export class CoreModule implements OnApplicationShutdown {
  constructor(private readonly pool: Pool) {}

  static register(dependencies: ServerDependencies): DynamicModule {
    const pool = createPool(dependencies.config.DATABASE_URL);
    const providers: Provider[] = [
      { provide: CONFIG, useValue: dependencies.config },
      { provide: LOGGER, useValue: dependencies.logger },
      { provide: Clock, useValue: dependencies.clock },
      { provide: Directory, useValue: dependencies.directory },
      { provide: Mailer, useValue: dependencies.mailer },
      { provide: SmsSender, useValue: dependencies.smsSender },
      { provide: RELYING_PARTY, useValue: dependencies.relyingParty },
      { provide: Pool, useValue: pool },
      { provide: Database, useValue: new Database(pool) },
      MailWorker,
      SignedLinksService,
      WriteService,
    ];
    return { module: CoreModule, providers, exports: providers };
  }

  /** Nest calls this hook after the HTTP server has drained. */
  async onApplicationShutdown(): Promise<void> {
    await this.pool.end();
  }
}
