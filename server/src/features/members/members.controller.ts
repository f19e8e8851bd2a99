import { Body, Controller, Get, Post } from '@nestjs/common';
import {
  enrolmentRequestSchema,
  enrolmentResponseSchema,
  programMemberPageSchema,
  type EnrolmentRequest,
  type EnrolmentResponse,
  type Page,
  type ProgramMember,
} from '@wardtally/domain';
import { Database } from '../../db/database';
import { Roles } from '../../http/access';
import { Context, type RequestContext } from '../../http/request-context';
import { Responds } from '../../http/responds';
import { EnrolmentService } from './enrolment.service';
import { listActiveMembers } from './members.queries';

@Controller('api/members')
@Roles('coordinator')
export class MembersController {
  constructor(
    private readonly database: Database,
    private readonly enrolment: EnrolmentService,
  ) {}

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

  @Post()
  @Responds(200, enrolmentResponseSchema)
  enrolMembers(
    @Context() context: RequestContext,
    @Body({ schema: enrolmentRequestSchema }) body: EnrolmentRequest,
  ): Promise<EnrolmentResponse> {
    return this.enrolment.enrolMembers(context, body);
  }
}
