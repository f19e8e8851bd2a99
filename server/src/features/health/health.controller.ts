import { Controller, Get } from '@nestjs/common';
import { okSchema, type Ok } from '@wardtally/domain';
import { sql } from 'kysely';
import { Database } from '../../db/database';
import { Public } from '../../http/access';
import { Responds } from '../../http/responds';

@Controller('api/health')
export class HealthController {
  constructor(private readonly database: Database) {}

  @Get()
  @Public()
  @Responds(200, okSchema)
  async checkHealth(): Promise<Ok> {
    await sql`select 1`.execute(this.database);
    return { ok: true };
  }
}
