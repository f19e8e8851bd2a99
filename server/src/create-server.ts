import 'reflect-metadata';
import helmet from '@fastify/helmet';
import { NestFactory } from '@nestjs/core';
import {
  FastifyAdapter,
  type NestFastifyApplication,
} from '@nestjs/platform-fastify';
import { LogController } from 'fastify';
import { AppModule } from './app.module';
import type { ServerDependencies } from './core.module';
import { ErrorFilter, sendError } from './http/error.filter';
import { logResponse } from './http/log-response';
import { createValidationPipe, limitBodyDepth } from './http/validation';

const MAX_BODY_BYTES = 1024 * 1024;

/** Creates the server without listening. The database must be migrated. */
export async function createServer(
  dependencies: ServerDependencies,
): Promise<NestFastifyApplication> {
  const { TRUSTED_PROXIES } = dependencies.config;
  const adapter = new FastifyAdapter({
    loggerInstance: dependencies.logger,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: TRUSTED_PROXIES.length > 0 ? TRUSTED_PROXIES : false,
    bodyLimit: MAX_BODY_BYTES,
    frameworkErrors: sendError,
  });
  adapter.getInstance().addHook('onRequest', (_request, reply, done) => {
    // Keeps personal data out of the HTTP caches of phones and proxies.
    reply.header('Cache-Control', 'no-store');
    done();
  });
  adapter.getInstance().addHook('preValidation', limitBodyDepth);
  adapter.getInstance().addHook('onResponse', logResponse);

  const server = await NestFactory.create<NestFastifyApplication>(
    AppModule.register(dependencies),
    adapter,
    { logger: false, abortOnError: false },
  );
  await server.register(helmet);
  server.useGlobalPipes(createValidationPipe());
  server.useGlobalFilters(new ErrorFilter());
  return server;
}
