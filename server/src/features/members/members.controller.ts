import { Controller, Get } from '@nestjs/common';
import {
  programMemberPageSchema,
  type Page,
  type ProgramMember,
} from '@wardtally/domain';
import { Database } from '../../db/database';
import { Roles } from '../../http/access';
import { Context, type RequestContext } from '../../http/request-context';
import { Responds } from '../../http/responds';
import { listActiveMembers } from './members.queries';

@Controller('api/members')
@Roles('coordinator')
export class MembersController {
  constructor(private readonly database: Database) {}

  @Get()
  @Responds(200, programMemberPageSchema)
  async listMembers(
    @Context() { user }: RequestContext,
  ): Promise<Page<ProgramMember>> {
    return {
      items: await listActiveMembers(this.database, user.programId),
      nextCursor: null,
    };
  }
}
