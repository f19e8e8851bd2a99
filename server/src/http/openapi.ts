import type { INestApplication } from '@nestjs/common';
import {
  DocumentBuilder,
  SwaggerModule,
  type OpenAPIObject,
} from '@nestjs/swagger';
import { errorBodySchema } from '@wardtally/domain';

const DESCRIPTION = [
  'Signed-in routes accept three optional headers:',
  '`Idempotency-Key` (a repeat gets the first response),',
  '`Time-Zone` (IANA name; defaults to the time zone of the program) and',
  '`Queued-Seconds` (the age of the request on the device; defaults to 0).',
].join(' ');

export function createOpenApiDocument(server: INestApplication): OpenAPIObject {
  const baseDocument = new DocumentBuilder()
    .setTitle('Wardtally API')
    .setDescription(DESCRIPTION)
    .setVersion('1')
    .addBearerAuth()
    .addGlobalResponse({
      status: 'default',
      description: 'Error',
      standardSchema: errorBodySchema,
    })
    .build();
  return SwaggerModule.createDocument(server, baseDocument);
}
